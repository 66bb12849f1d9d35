import type { Account } from '../store/account';
import type { AccountManager } from '../store/accountManager';
import { createReconciler, type Reconciler, type ReconcileTarget } from './reconciler';

/** All reconcilers of the app. An event from the OS updates every target before it ends. */
export type ReconcilerGroup = {
  addTarget: (target: ReconcileTarget) => Reconciler;
  /** Applies an event for which the OS woke the app. Resolves with whether the sync succeeded. */
  handleOsEvent: (applyEvent?: (account: Account) => unknown) => Promise<boolean>;
};

export function createReconcilerGroup(accountManager: AccountManager): ReconcilerGroup {
  const reconcilers: Reconciler[] = [];

  async function reconcileAndFlush(account: Account): Promise<void> {
    await Promise.all(reconcilers.map(({ reconcileNow }) => reconcileNow()));
    await account.flushStore();
  }

  return {
    addTarget(target) {
      const reconciler = createReconciler(target);
      reconcilers.push(reconciler);
      accountManager.addAccountEffect(reconciler.startReconciling);
      return reconciler;
    },
    async handleOsEvent(applyEvent) {
      const account = await accountManager.waitForAccount();
      if (!account) return false;
      await applyEvent?.(account);
      // The OS can end the process at any time, so the local result is stored before the sync.
      await reconcileAndFlush(account);
      const isSynced = await account.requestSync();
      await reconcileAndFlush(account);
      return isSynced;
    },
  };
}
