import { useEffect, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

/**
 * Stops the browser from scrolling during a touch drag and from sending a click after a drag. On
 * iOS and Android, an active gesture cancels both by itself.
 */
export function useBrowserDragGuard(
  viewRef: RefObject<View | null>,
  hasDragStarted: SharedValue<boolean>,
): void {
  useEffect(() => {
    const element: unknown = viewRef.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;

    function preventScroll(event: TouchEvent): void {
      if (hasDragStarted.get() && event.cancelable) event.preventDefault();
    }

    function suppressClick(event: MouseEvent): void {
      // `detail` is 0 for a click from the keyboard or assistive technology.
      if (hasDragStarted.get() && event.detail > 0) event.stopPropagation();
    }

    const controller = new AbortController();
    const { signal } = controller;
    element.addEventListener('touchmove', preventScroll, { passive: false, signal });
    element.addEventListener('click', suppressClick, { capture: true, signal });
    return () => controller.abort();
  }, [viewRef, hasDragStarted]);
}
