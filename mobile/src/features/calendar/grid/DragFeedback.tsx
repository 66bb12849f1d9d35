import { createSpan, MINUTES_PER_DAY } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useFormatter } from '../../../i18n';
import { BORDER_WIDTH, RADII, SPACING, useTheme } from '../../../theme';
import { useDragState, useGrid } from './gridContext';
import type { DragState } from './gridController';
import { BLOCK_RADIUS } from './gridMetrics';
import { GridText } from './GridText';

const MIN_PREVIEW_WIDTH = 124;
const MIN_PREVIEW_HEIGHT = 26;
const MAX_PREVIEW_HEIGHT = 220;
/** Keeps the time label of a resize clear of the finger. */
const RESIZE_LABEL_OFFSET = 24;

/** Marks the snapped slot within the scrolling content. */
export function DropIndicator(): ReactNode {
  const { colors } = useTheme();
  const { minuteHeight, gutterWidth, columnWidth } = useGrid();
  const slot = useDragState((state) => state?.slot);
  if (!slot) return null;

  const startMin = Math.max(0, slot.startMin);
  const endMin = Math.min(MINUTES_PER_DAY, slot.startMin + slot.durationMin);
  return (
    <View
      style={[
        styles.indicator,
        {
          top: startMin * minuteHeight,
          left: gutterWidth + slot.dateIndex * columnWidth,
          width: columnWidth - 2,
          height: Math.max(0, endMin - startMin) * minuteHeight,
          backgroundColor: colors.accentBackground,
          borderColor: colors.accentBorder,
        },
      ]}
    />
  );
}

function FloatingCard({ item, slot, previewOffset }: DragState): ReactNode {
  const { colors, floatingShadow } = useTheme();
  const { formatTimeRange } = useFormatter();
  const { pointer, columnWidth, minuteHeight, scale, width: gridWidth } = useGrid();
  const width = Math.max(columnWidth - 2, MIN_PREVIEW_WIDTH * scale);
  const height = Math.min(MAX_PREVIEW_HEIGHT, item.durationMin * minuteHeight);
  const offsetY = previewOffset.y + (item.mode === 'resize' ? RESIZE_LABEL_OFFSET : 0);
  const span = slot && createSpan(slot.startAt, slot.durationMin);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    const translateX = Math.max(0, Math.min(gridWidth - width, x - previewOffset.x));
    return { transform: [{ translateX }, { translateY: y - offsetY }] };
  });

  return (
    <Animated.View testID="drag-preview" style={[styles.preview, { width }, positionStyle]}>
      {span && (
        <View style={[styles.timeLabel, { backgroundColor: colors.accent, top: -24 * scale }]}>
          <GridText color="onAccent" weight="bold">
            {formatTimeRange(span.startAt, span.endAt)}
          </GridText>
        </View>
      )}
      {item.mode === 'move' && (
        <View
          style={[
            styles.card,
            { height, minHeight: MIN_PREVIEW_HEIGHT * scale, boxShadow: floatingShadow },
            { backgroundColor: colors.surface, borderColor: colors.accent },
          ]}
        >
          <GridText variant="label" numberOfLines={height > 2 * MIN_PREVIEW_HEIGHT * scale ? 2 : 1}>
            {item.title}
          </GridText>
        </View>
      )}
    </Animated.View>
  );
}

/** Follows the pointer above the grid, its header and its footer. */
export function DragPreview(): ReactNode {
  const state = useDragState((current) => current);
  return state && <FloatingCard {...state} />;
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    borderWidth: BORDER_WIDTH,
    borderRadius: BLOCK_RADIUS,
    pointerEvents: 'none',
  },
  preview: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  timeLabel: {
    position: 'absolute',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.full,
  },
  card: {
    paddingHorizontal: SPACING.sm,
    paddingTop: 3,
    borderWidth: BORDER_WIDTH,
    borderRadius: BLOCK_RADIUS,
  },
});
