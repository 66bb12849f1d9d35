import type { Entitlement, PaidPlan, PlanOffer } from '@nowlane/core';
import { fetchEntitlement, fetchPlanOffers } from '../api/entitlement';
import type { Account } from '../store/account';

export type StoreOffer = PlanOffer & { isPurchasable: boolean };

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' | 'declined' | 'unavailable' };

/** Every entitlement is the server's. A store's implementation gets it with `redeemReceipt`. */
export type Billing = {
  getPlans: () => Promise<StoreOffer[]>;
  purchase: (planId: PaidPlan) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  /** Also reports the current value once it is known. Returns the function that unsubscribes. */
  onEntitlementChange: (listener: (entitlement: Entitlement) => void) => () => void;
};

/** Billing without a store: the server lists the plans, and its operator grants them. */
export function createApiBilling({ http, liveChannel }: Account): Billing {
  return {
    async getPlans() {
      const offers = await fetchPlanOffers(http);
      return offers.map((offer) => ({ ...offer, isPurchasable: false }));
    },
    purchase: () => Promise.resolve({ status: 'unavailable' }),
    restore: () => fetchEntitlement(http),
    onEntitlementChange(listener) {
      function reportEntitlement(): void {
        // A failed request is repeated when the live channel reconnects.
        fetchEntitlement(http).then(listener, () => undefined);
      }

      reportEntitlement();
      return liveChannel.subscribe(({ type }) => {
        if (type === 'ready' || type === 'entitlement') reportEntitlement();
      });
    },
  };
}
