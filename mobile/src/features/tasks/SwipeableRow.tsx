import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useBrowserDragGuard } from '../../components/drag/useBrowserDragGuard';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { DURATIONS_MS, getToneColors, playHaptic, SPACING, useTheme } from '../../theme';

const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 88;

export type SwipeDirection = 'left' | 'right';
export type SwipeAction = { icon: IconName; label: string; tone: 'accent' | 'success' };

/** `isArmed` is true while releasing would run the action. */
type SwipeState = { direction: SwipeDirection; isArmed: boolean };

type SwipeableRowProps = {
  disabled: boolean;
  getAction: (direction: SwipeDirection) => SwipeAction;
  onSwipe: (direction: SwipeDirection) => void;
  children: ReactNode;
};

function getSwipeState(offsetX: number): SwipeState {
  'worklet';
  return {
    direction: offsetX > 0 ? 'right' : 'left',
    isArmed: Math.abs(offsetX) >= TRIGGER_DISTANCE,
  };
}

function SwipeBackground({
  icon,
  label,
  tone,
  direction,
  isArmed,
}: SwipeAction & SwipeState): ReactNode {
  const { colors } = useTheme();
  const color = isArmed ? 'onAccent' : tone;
  const backgroundColor = isArmed ? colors[tone] : getToneColors(colors, tone).backgroundColor;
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
  const viewRef = useRef<View>(null);
  const offsetX = useSharedValue(0);
  const hasSwipeStarted = useSharedValue(false);
  const [swipe, setSwipe] = useState<SwipeState | null>(null);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  useBrowserDragGuard(viewRef, hasSwipeStarted);

  const gesture = useMemo(() => {
    function showSwipeState(state: SwipeState): void {
      if (state.isArmed) playHaptic('light');
      setSwipe(state);
    }

    return Gesture.Pan()
      .enabled(!disabled)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => hasSwipeStarted.set(true))
      .onUpdate(({ translationX }) => {
        const previous = offsetX.get() === 0 ? null : getSwipeState(offsetX.get());
        const next = getSwipeState(translationX);
        offsetX.set(translationX);
        if (next.direction !== previous?.direction || next.isArmed !== previous.isArmed)
          scheduleOnRN(showSwipeState, next);
      })
      .onEnd(({ translationX }, success) => {
        const { direction, isArmed } = getSwipeState(translationX);
        if (success && isArmed) scheduleOnRN(onSwipe, direction);
        offsetX.set(
          withTiming(0, { duration: DURATIONS_MS.short }, (isFinished) => {
            if (!isFinished) return;
            hasSwipeStarted.set(false);
            scheduleOnRN(setSwipe, null);
          }),
        );
      });
  }, [disabled, hasSwipeStarted, offsetX, onSwipe]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={viewRef} collapsable={false}>
        {swipe && <SwipeBackground {...getAction(swipe.direction)} {...swipe} />}
        <Animated.View style={[swipe && { backgroundColor: colors.surface }, offsetStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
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
