import { MINUTE_MS } from '@nowlane/core';
import { AppState } from 'react-native';
import type { Account } from '../store/account';
import { statusChanged } from '../store/status';

/** Advances the time that queries see at each minute boundary, which also rolls the day over. */
export function startMinuteClock({ store }: Account): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function advanceClock(): void {
    const nowMs = Date.now();
    store.dispatch(statusChanged({ nowMs }));
    clearTimeout(timer);
    timer = setTimeout(advanceClock, MINUTE_MS - (nowMs % MINUTE_MS));
  }

  advanceClock();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', advanceClock);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
