import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

/** Keeps the screen on until the returned function is called. */
export type AcquireWakeLock = () => () => void;

let lockCount = 0;

/** A request can be refused, as in battery saver mode; the screen then sleeps as usual. */
export function acquireWakeLock(): () => void {
  const tag = `wakeLock${++lockCount}`;
  let activation: Promise<void>;

  function activateLock(): void {
    activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  }

  activateLock();
  // A browser releases the lock whenever the page is hidden.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') activateLock();
  });
  return () => {
    subscription.remove();
    activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}
