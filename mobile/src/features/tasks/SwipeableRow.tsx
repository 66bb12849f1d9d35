import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getToneColors, playHaptic, SPACING, useTheme } from '../../theme';
import { SwipeGesture } from './SwipeGesture';
import { TRIGGER_DISTANCE, type SwipeDirection, type SwipeState } from './swipeState';

export type SwipeAction = { icon: IconName; label: string; tone: 'accent' | 'success' };

type SwipeableRowProps = {
  disabled: boolean;
  getAction: (direction: SwipeDirection) => SwipeAction;
  onSwipe: (direction: SwipeDirection) => void;
  children: ReactNode;
};

function SwipeBackground({
  icon,
  label,
  tone,
  direction,
  isPastThreshold,
}: SwipeAction & SwipeState): ReactNode {
  const { colors } = useTheme();
  const color = isPastThreshold ? 'onAccent' : tone;
  const backgroundColor = isPastThreshold
    ? colors[tone]
    : getToneColors(colors, tone).backgroundColor;
  const alignItems = direction === 'right' ? 'flex-start' : 'flex-end';
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor, alignItems }]}>
      <View style={styles.action}>
        <Icon name={icon} color={color} />
        <Text variant="small" weight="bold" color={color} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Runs an action when the row is released beyond `TRIGGER_DISTANCE`. It never stays open. */
export function SwipeableRow({
  disabled,
  getAction,
  onSwipe,
  children,
}: SwipeableRowProps): ReactNode {
  const { colors } = useTheme();
  const [swipe, setSwipe] = useState<SwipeState | null>(null);

  const showSwipeState = useCallback((state: SwipeState | null) => {
    if (state?.isPastThreshold) playHaptic('light');
    setSwipe(state);
  }, []);

  const runSwipeAction = useCallback(
    ({ direction, isPastThreshold }: SwipeState) => {
      if (isPastThreshold) onSwipe(direction);
    },
    [onSwipe],
  );

  return (
    <SwipeGesture
      disabled={disabled}
      background={swipe && <SwipeBackground {...getAction(swipe.direction)} {...swipe} />}
      onStateChange={showSwipeState}
      onRelease={runSwipeAction}
    >
      <View collapsable={false} style={swipe && { backgroundColor: colors.surface }}>
        {children}
      </View>
    </SwipeGesture>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    width: TRIGGER_DISTANCE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
