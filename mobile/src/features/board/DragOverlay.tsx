import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Dot } from '../../components/Dot';
import type { Point } from '../../components/drag/geometry';
import { RADII, useTheme } from '../../theme';
import { BoardCardContent } from './BoardCard';
import type { BoardDrag, DraggedCard } from './boardDrag';
import { CARD_GAP } from './boardGeometry';

const INDICATOR_HEIGHT = 3;
const INDICATOR_END_SIZE = 9;

type DragPositions = {
  /** In window coordinates. */
  pointer: SharedValue<Point>;
  /** Relative to the board. */
  dropPoint: SharedValue<Point>;
};

function DragPreview({
  card,
  pointer,
  dropPoint,
}: DragPositions & { card: DraggedCard }): ReactNode {
  const { colors, floatingShadow } = useTheme();
  const { task, width, grabOffset, origin } = card;
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - origin.x - grabOffset.x },
      { translateY: pointer.get().y - origin.y - grabOffset.y },
    ],
  }));
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dropPoint.get().x }, { translateY: dropPoint.get().y }],
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View
        testID="drop-indicator"
        style={[styles.indicator, { width, backgroundColor: colors.accent }, indicatorStyle]}
      >
        <Dot color={colors.accent} size={INDICATOR_END_SIZE} />
        <Dot color={colors.accent} size={INDICATOR_END_SIZE} />
      </Animated.View>
      <Animated.View style={[styles.preview, { width }, cardStyle]}>
        <BoardCardContent
          task={task}
          variant="accent"
          style={[styles.card, { boxShadow: floatingShadow }]}
        />
      </Animated.View>
    </View>
  );
}

/** Draws the dragged card and the position at which it would drop. */
export function DragOverlay({
  drag,
  ...positions
}: DragPositions & { drag: BoardDrag }): ReactNode {
  const card = useSyncExternalStore(drag.subscribe, drag.getDraggedCard);
  return card && <DragPreview card={card} {...positions} />;
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  indicator: {
    position: 'absolute',
    top: -INDICATOR_HEIGHT / 2,
    height: INDICATOR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.full,
  },
  preview: { position: 'absolute', top: CARD_GAP / 2 },
  // The card is narrower than the indicator, so it never hides the drop position.
  card: { transform: [{ scale: 0.86 }, { rotate: '2deg' }] },
});
