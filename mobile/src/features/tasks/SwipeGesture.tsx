import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS } from '../../theme';
import {
  ACTIVATION_DISTANCE,
  getSwipeState,
  hasSwipeStateChanged,
  type SwipeGestureProps,
} from './swipeState';

export function SwipeGesture({
  disabled,
  background,
  onStateChange,
  onRelease,
  children,
}: SwipeGestureProps): ReactNode {
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(!disabled)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
          if (hasSwipeStateChanged(offsetX.get(), translationX))
            scheduleOnRN(onStateChange, getSwipeState(translationX));
          offsetX.set(translationX);
        })
        .onEnd(({ translationX }, success) => {
          if (success) scheduleOnRN(onRelease, getSwipeState(translationX));
          offsetX.set(
            withTiming(0, { duration: DURATIONS_MS.short }, (isFinished) => {
              if (isFinished) scheduleOnRN(onStateChange, null);
            }),
          );
        }),
    [disabled, offsetX, onRelease, onStateChange],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        {background}
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
