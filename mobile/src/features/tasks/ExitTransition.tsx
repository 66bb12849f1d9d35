import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Animated, StyleSheet, type View } from 'react-native';
import { measureView } from '../../components/drag/geometry';
import { DURATIONS_MS, EASE_OUT, useTheme } from '../../theme';

/** Leaves time to see the checkmark and the struck-through title. */
const DELAY_MS = DURATIONS_MS.medium;
const COLLAPSE_DURATION_MS = DURATIONS_MS.short;

export const EXIT_DURATION_MS = DELAY_MS + COLLAPSE_DURATION_MS;

type ExitTransitionProps = { isExiting: boolean; children: ReactNode };

/** Fades and collapses a row. An exiting row ignores presses, so a double tap cannot reopen it. */
export function ExitTransition({ isExiting, children }: ExitTransitionProps): ReactNode {
  const { reduceMotion } = useTheme();
  const viewRef = useRef<View>(null);
  const progress = useMemo(() => (isExiting ? new Animated.Value(1) : null), [isExiting]);
  const exitStyle = useMemo(
    () =>
      progress && [
        styles.exiting,
        { opacity: progress },
        !reduceMotion && {
          height: Animated.multiply(progress, measureView(viewRef.current).height),
        },
      ],
    [progress, reduceMotion],
  );

  useEffect(() => {
    if (!progress) return;
    const animation = Animated.timing(progress, {
      toValue: 0,
      delay: DELAY_MS,
      duration: COLLAPSE_DURATION_MS,
      easing: EASE_OUT,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return (
    <Animated.View ref={viewRef} style={exitStyle}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ exiting: { overflow: 'hidden', pointerEvents: 'none' } });
