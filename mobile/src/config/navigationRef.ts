import { createNavigationContainerRef, findFocusedRoute } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isDetailRoute, type NamedRoute, type StackParamList } from './routes';

/** For code outside a screen. Screens use `useNavigation`. */
export const navigationRef = createNavigationContainerRef<StackParamList>();

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

/** Subscribes to a value that `getValue` derives from the navigation state. */
export function useNavigationValue<T>(getValue: () => T): T {
  return useSyncExternalStore(subscribeToNavigation, getValue);
}

/** Returns the focused tab or stack screen. */
export function getCurrentRoute(): NamedRoute | undefined {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
}

/** Like `getCurrentRoute`, but for Task detail it returns the screen that opened the task. */
export function getMainRoute(): (NamedRoute & { key?: string }) | undefined {
  if (!navigationRef.isReady()) return undefined;
  const route = navigationRef.getRootState()?.routes.findLast((other) => !isDetailRoute(other));
  return route?.state ? findFocusedRoute(route.state) : route;
}

export function useCurrentRouteName(): string | undefined {
  return useNavigationValue(() => getCurrentRoute()?.name);
}

export function useMainRouteName(): string {
  return useNavigationValue(() => getMainRoute()?.name ?? 'Today');
}
