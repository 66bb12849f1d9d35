import { useMemo } from 'react';
import { SCREEN_PADDING } from '../theme';
import { useBottomInset } from './BottomInsetContext';

/** Returns the `contentContainerStyle` of a list in `<Screen scrollable={false} padded={false}>`. */
export function useScrollContentStyle(): { paddingHorizontal: number; paddingBottom: number } {
  const bottomInset = useBottomInset();
  return useMemo(
    () => ({ paddingHorizontal: SCREEN_PADDING, paddingBottom: bottomInset + SCREEN_PADDING }),
    [bottomInset],
  );
}
