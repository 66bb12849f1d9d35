import { getRow, hasProAccess, type PlanPeriod } from '@nowlane/core';
import { fetchEntitlement } from '../../api/entitlement';
import type { Account } from '../../store/account';
import { selectAccountContext, type AccountState } from '../../store/accountStore';
import { readDeviceValue, type DeviceValue } from '../../store/deviceValues';

/** The server's latest answer, persisted so that a paid plan holds offline. */
const CACHED_ENTITLEMENT: DeviceValue<PlanPeriod | null> = {
  key: 'entitlement',
  defaultValue: null,
};

/** Returns the user's trial until the server has answered once. */
export function selectEntitlement(state: AccountState): PlanPeriod {
  const { rows, userId } = selectAccountContext(state);
  return (
    readDeviceValue(state.deviceValues, CACHED_ENTITLEMENT) ?? {
      plan: 'trial',
      activeUntil: getRow(rows, 'user', userId)?.trialEndsAt ?? null,
    }
  );
}

export function selectHasPro(state: AccountState): boolean {
  return hasProAccess(selectEntitlement(state), state.status.nowMs);
}

export function cacheEntitlement(account: Account, { plan, activeUntil }: PlanPeriod): void {
  account.setDeviceValue(CACHED_ENTITLEMENT, { plan, activeUntil });
}

/** Keeps the cached value if the request fails. */
export function refreshEntitlement(account: Account): void {
  fetchEntitlement(account.http).then(
    (entitlement) => cacheEntitlement(account, entitlement),
    () => undefined,
  );
}

/** Refreshes at launch, whenever the live channel connects, and when the server reports a change. */
export function startEntitlementRefresh(account: Account): () => void {
  refreshEntitlement(account);
  return account.liveChannel.subscribe(({ type }) => {
    if (type === 'ready' || type === 'entitlement') refreshEntitlement(account);
  });
}
