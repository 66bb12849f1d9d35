import { AppState } from 'react-native';
import type { Account } from '../store/account';
import type { AccountEffect } from '../store/accountManager';
import { selectAccountContext } from '../store/accountStore';
import { subscribeToState } from '../store/subscribeToState';

/** Keeps the work out of the frames that show an edit, and merges a burst of edits into one run. */
const RECONCILE_DELAY_MS = 400;

/** State outside the app, such as the OS's scheduled notifications, that is derived from rows. */
export type ReconcileTarget = {
  applyState: (account: Account) => Promise<void>;
  /** Runs when the account closes. */
  clearState: () => Promise<void>;
};

export type Reconciler = {
  /** Reconciles after row changes, once a minute, and when the app enters or leaves the foreground. */
  startReconciling: AccountEffect;
  /** Resolves when the target matches the current rows. A background task awaits it. */
  reconcileNow: () => Promise<void>;
};

/** Runs one operation on `target` at a time, also across a change of account. */
export function createReconciler(target: ReconcileTarget): Reconciler {
  let currentAccount: Account | null = null;
  let lastOperation = Promise.resolve();
  let isRunQueued = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function enqueueOperation(runOperation: () => Promise<void>): void {
    // The next run repeats whatever failed.
    lastOperation = lastOperation
      .then(runOperation)
      .catch((error: unknown) => console.warn('Reconciliation failed', error));
  }

  function reconcileNow(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (!isRunQueued) {
      isRunQueued = true;
      enqueueOperation(async () => {
        isRunQueued = false;
        if (currentAccount?.store.getState().replica.isInitialized) {
          await target.applyState(currentAccount);
        }
      });
    }
    return lastOperation;
  }

  function scheduleRun(): void {
    // Timers do not fire in the background.
    if (AppState.currentState === 'background') void reconcileNow();
    else timer ??= setTimeout(reconcileNow, RECONCILE_DELAY_MS);
  }

  function startReconciling(account: Account): () => void {
    currentAccount = account;
    const unsubscribeStore = subscribeToState(account.store, selectAccountContext, scheduleRun);
    const appStateSubscription = AppState.addEventListener('change', reconcileNow);
    scheduleRun();
    return () => {
      currentAccount = null;
      isRunQueued = false;
      unsubscribeStore();
      appStateSubscription.remove();
      enqueueOperation(target.clearState);
    };
  }

  return { startReconciling, reconcileNow };
}
