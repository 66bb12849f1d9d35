import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height, from the bottom edge of the window, that floating bars cover. */
export const BottomInsetContext = createContext(0);

/** Returns the height at the bottom of the window that content must clear, safe area included. */
export function useBottomInset(): number {
  return Math.max(useContext(BottomInsetContext), useSafeAreaInsets().bottom);
}
