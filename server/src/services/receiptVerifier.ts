import type { Instant, PaidPlan } from '@nowlane/core';

export type VerifiedPurchase = {
  /** The name of the store. */
  source: string;
  /** Stays the same when a subscription renews. */
  purchaseId: string;
  plan: PaidPlan;
  /** The end of the paid period; `null` for `lifetime`. */
  activeUntil: Instant | null;
};

/** `verifyReceipt` resolves with `null` unless the store confirms the receipt. */
export type ReceiptVerifier = {
  verifyReceipt: (receipt: string) => Promise<VerifiedPurchase | null>;
};
