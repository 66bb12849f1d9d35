import type { ProFeature } from '@nowlane/core';
import { useCallback } from 'react';
import { navigationRef } from '../../config/navigationRef';
import { useAccount, useAccountState } from '../../store/hooks';
import { selectHasPro } from './entitlementCache';

export type ProGate = {
  hasPro: boolean;
  /**
   * Runs `onGranted` at once, or opens the paywall and runs it after a purchase. The paywall is a
   * screen, so a caller inside a sheet must close the sheet when `hasPro` is false.
   */
  requirePro: (feature: ProFeature, onGranted?: () => void) => void;
};

// Route parameters must be serializable, so they cannot contain the callback.
let pendingCallback: (() => void) | undefined;

/** Returns and clears the `onGranted` of the call that opened the paywall. */
export function takePendingCallback(): (() => void) | undefined {
  const callback = pendingCallback;
  pendingCallback = undefined;
  return callback;
}

export function useProGate(): ProGate {
  const { store } = useAccount();
  const hasPro = useAccountState(selectHasPro);
  const requirePro = useCallback<ProGate['requirePro']>(
    (feature, onGranted) => {
      if (selectHasPro(store.getState())) return onGranted?.();
      pendingCallback = onGranted;
      navigationRef.navigate('Paywall', { feature });
    },
    [store],
  );
  return { hasPro, requirePro };
}
