import type { RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

/**
 * An Android sheet is a window of its own. An input that is focused before that window gets a caret
 * but no keyboard, and React Native has no event for the window's focus.
 */
const ANDROID_WINDOW_FOCUS_DELAY_MS = 150;

/** Focuses an input in a sheet that has just opened or been uncovered. Returns the function that cancels. */
export function scheduleInputFocus(inputRef: RefObject<TextInput | null>): () => void {
  function focusInput(): void {
    inputRef.current?.focus();
  }

  if (Platform.OS === 'android') {
    const timeout = setTimeout(focusInput, ANDROID_WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }
  const frameId = requestAnimationFrame(focusInput);
  return () => cancelAnimationFrame(frameId);
}
