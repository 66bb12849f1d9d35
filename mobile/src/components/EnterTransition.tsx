import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { DURATIONS_MS, EASE_OUT, HAS_NATIVE_DRIVER, useTheme } from '../theme';

type EnterTransitionProps = ViewProps & {
  /** The initial vertical translation; ignored under Reduce Motion. */
  offsetY?: number;
};

/** A view that fades and slides in when it mounts. It is interactive from the first frame. */
export function EnterTransition({ offsetY = 0, style, ...props }: EnterTransitionProps): ReactNode {
  const startY = useTheme().reduceMotion ? 0 : offsetY;
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = useMemo(
    () => progress.interpolate({ inputRange: [0, 1], outputRange: [startY, 0] }),
    [progress, startY],
  );

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATIONS_MS.short,
      easing: EASE_OUT,
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return (
    <Animated.View {...props} style={[style, { opacity: progress, transform: [{ translateY }] }]} />
  );
}
