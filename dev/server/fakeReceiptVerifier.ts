import { DAY_MS, PAID_PLANS, toInstant } from '@nowlane/core';
import type { ReceiptVerifier } from '@nowlane/server';

const PLAN_DAYS = { monthly: 30, yearly: 365 };

/** Accepts `fake:PLAN:PURCHASE_EPOCH_MS:BUYER_ID`, the receipts of the app's fake `Billing`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const [, planName, purchaseEpochMs] = receipt.match(/^fake:(\w+):(\d{1,13}):[\w-]+$/) ?? [];
    const plan = PAID_PLANS.find((name) => name === planName);
    if (!plan) return null;
    const activeUntil =
      plan === 'lifetime' ? null : toInstant(Number(purchaseEpochMs) + PLAN_DAYS[plan] * DAY_MS);
    return { source: 'fake', purchaseId: receipt, plan, activeUntil };
  },
};
