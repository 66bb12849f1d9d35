import { useMemo } from 'react';
import { SCREEN_PADDING } from '../theme';
import { useBottomInset } from './BottomInsetContext';

type ScrollContentStyle = { flexGrow: number; paddingHorizontal: number; paddingBottom: number };

/** Returns the `contentContainerStyle` of a list in `<Screen scrollable={false} padded={false}>`. */
export function useScrollContentStyle(): ScrollContentStyle {
  const bottomInset = useBottomInset();
  return useMemo(
    () => ({
      // Centres an `EmptyState`.
      flexGrow: 1,
      paddingHorizontal: SCREEN_PADDING,
      paddingBottom: bottomInset + SCREEN_PADDING,
    }),
    [bottomInset],
  );
}
