import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

type SwipeAreaProps = {
  /** `direction` is 1 for a swipe to the left, which leads to later dates. */
  onSwipe?: (direction: -1 | 1) => void;
  children: ReactNode;
};

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(onSwipe !== undefined)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onEnd(({ translationX }, success) => {
      if (success && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        onSwipe?.(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, flexDirection: 'row' },
});
