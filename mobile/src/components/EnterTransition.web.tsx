import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { DURATIONS_MS, useTheme } from '../theme';

/** Uses the Web Animations API, which runs off the main thread while the content renders. */
export function EnterTransition({
  offsetY = 0,
  ...props
}: ViewProps & { offsetY?: number }): ReactNode {
  const [startY] = useState(useTheme().reduceMotion ? 0 : offsetY);
  const elementRef = useRef<View & HTMLElement>(null);

  useLayoutEffect(() => {
    elementRef.current?.animate(
      { opacity: [0, 1, 1], transform: [`translateY(${startY}px)`, 'none'] },
      { duration: DURATIONS_MS.short, easing: 'cubic-bezier(0.33, 1, 0.68, 1)' },
    );
  }, [startY]);

  return <View {...props} ref={elementRef} />;
}
