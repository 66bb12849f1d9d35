import { createNavigationContainerRef } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { StackParamList } from './routes';

/** For code outside a screen. Screens use `useNavigation`. */
export const navigationRef = createNavigationContainerRef<StackParamList>();

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

function getCurrentRouteName(): string | undefined {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
}

/** Returns the name of the focused tab or stack screen. */
export function useCurrentRouteName(): string | undefined {
  return useSyncExternalStore(subscribeToNavigation, getCurrentRouteName);
}
