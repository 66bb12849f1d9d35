import type { Entitlement, PaidPlan } from '@nowlane/core';
import { fetchPlanOffers, redeemReceipt } from '@nowlane/mobile/src/api/entitlement';
import { createApiBilling, type Billing } from '@nowlane/mobile/src/services/billing';
import type { Account } from '@nowlane/mobile/src/store/account';
import type { DeviceValue } from '@nowlane/mobile/src/store/deviceValues';

const STORE_DELAY_MS = 600;
const SLOW_STORE_DELAY_MS = 20_000;

export const PURCHASE_COMMANDS = ['Pay', 'Fail', 'Cancel', 'Slow', 'Off'] as const;

export const PURCHASE_COMMAND: DeviceValue<(typeof PURCHASE_COMMANDS)[number]> = {
  key: 'devPurchaseCommand',
  defaultValue: 'Pay',
};

/** A store that obeys `PURCHASE_COMMAND` and always restores a lifetime purchase. */
export function createFakeBilling(account: Account): Billing {
  function redeemPlan(plan: PaidPlan): Promise<Entitlement> {
    return redeemReceipt(account.http, `fake:${plan}:${Date.now()}:${account.userId}`);
  }

  return {
    ...createApiBilling(account),
    async getPlans() {
      const offers = await fetchPlanOffers(account.http);
      const isPurchasable = account.getDeviceValue(PURCHASE_COMMAND) !== 'Off';
      return offers.map((offer) => ({ ...offer, isPurchasable }));
    },
    async purchase(planId) {
      const command = account.getDeviceValue(PURCHASE_COMMAND);
      const delayMs = command === 'Slow' ? SLOW_STORE_DELAY_MS : STORE_DELAY_MS;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (command === 'Fail') return { status: 'declined' };
      if (command === 'Cancel') return { status: 'cancelled' };
      return { status: 'purchased', entitlement: await redeemPlan(planId) };
    },
    restore: () => redeemPlan('lifetime'),
  };
}
