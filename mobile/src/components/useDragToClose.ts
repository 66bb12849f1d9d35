import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';
import { DURATIONS_MS, EASE_OUT, HAS_NATIVE_DRIVER } from '../theme';

const CLOSE_DISTANCE = 96;
const FLICK_DISTANCE = 32;
const FLICK_DURATION_MS = 200;

type DragToClose = { offsetY: Animated.Value; responderProps: ViewProps };

/**
 * `offsetY` follows a downward drag, and a long drag or a flick calls `onClose`. It uses the
 * responder system, which keeps Gesture Handler and Reanimated out of the start bundle.
 */
export function useDragToClose(onClose: () => void): DragToClose {
  const [offsetY] = useState(() => new Animated.Value(0));
  const startRef = useRef({ pageY: 0, timestamp: 0 });

  function getDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - startRef.current.pageY);
  }

  function resetOffset(): void {
    Animated.timing(offsetY, {
      toValue: 0,
      duration: DURATIONS_MS.short,
      easing: EASE_OUT,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }

  return {
    offsetY,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderGrant({ nativeEvent: { pageY, timestamp } }) {
        startRef.current = { pageY, timestamp };
      },
      onResponderMove: (event) => offsetY.setValue(getDistance(event)),
      onResponderRelease(event) {
        const isFlick =
          event.nativeEvent.timestamp - startRef.current.timestamp < FLICK_DURATION_MS;
        if (getDistance(event) >= (isFlick ? FLICK_DISTANCE : CLOSE_DISTANCE)) onClose();
        // Also after `onClose`, which can keep the sheet open.
        resetOffset();
      },
      onResponderTerminate: resetOffset,
    },
  };
}
