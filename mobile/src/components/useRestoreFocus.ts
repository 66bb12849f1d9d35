import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * On unmount, returns the browser's focus to the element that had it before the first render.
 * react-native-web's `Modal` records that element too late when a child has `autoFocus`.
 */
export function useRestoreFocus(): void {
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));

  useEffect(
    () => () => {
      if (opener && opener instanceof HTMLElement && document.activeElement === document.body) {
        opener.focus({ preventScroll: true });
      }
    },
    [opener],
  );
}
