import { getRow, hasProAccess, type Entitlement } from '@nowlane/core';
import type { Services } from '../../services/services';
import type { Account } from '../../store/account';
import { selectAccountContext, type AccountState } from '../../store/accountStore';
import { readDeviceValue, type DeviceValue } from '../../store/deviceValues';

/** The server's latest answer, persisted so that a paid plan holds offline. */
const CACHED_ENTITLEMENT: DeviceValue<Entitlement | null> = {
  key: 'entitlement',
  defaultValue: null,
};

/** Returns the user's trial until the server has answered once. */
export function selectEntitlement(state: AccountState): Entitlement {
  const { rows, userId } = selectAccountContext(state);
  return (
    readDeviceValue(state.deviceValues, CACHED_ENTITLEMENT) ?? {
      userId,
      plan: 'trial',
      source: 'trial',
      activeUntil: getRow(rows, 'user', userId)?.trialEndsAt ?? null,
    }
  );
}

export function selectHasPro(state: AccountState): boolean {
  return hasProAccess(selectEntitlement(state), state.status.nowMs);
}

export function cacheEntitlement(account: Account, entitlement: Entitlement): void {
  account.setDeviceValue(CACHED_ENTITLEMENT, entitlement);
}

export function startEntitlementCache(account: Account, { createBilling }: Services): () => void {
  return createBilling(account).onEntitlementChange((entitlement) =>
    cacheEntitlement(account, entitlement),
  );
}
