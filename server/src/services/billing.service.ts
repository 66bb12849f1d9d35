import { isUpgrade, ServiceError, type Entitlement, type PlanOffer } from '@nowlane/core';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/transaction';
import { findEntitlement, saveEntitlement } from '../repositories/entitlement.repository';
import { lockOwners } from '../repositories/locks.repository';
import { claimPurchase } from '../repositories/purchase.repository';
import { getEntitlement } from './entitlement.service';

export const PLAN_OFFERS: readonly PlanOffer[] = [
  { id: 'monthly', price: 3.99, currency: 'USD' },
  { id: 'yearly', price: 29.99, currency: 'USD' },
  { id: 'lifetime', price: 79.99, currency: 'USD' },
];

/** Idempotent: a receipt states the end of its period, so sending it again adds no time. */
export async function redeemReceipt(
  context: ServerContext,
  userId: string,
  receipt: string,
): Promise<Entitlement> {
  if (!context.receiptVerifier) {
    throw new ServiceError('BILLING_UNAVAILABLE', 'The server has no receiptVerifier');
  }
  const purchase = await context.receiptVerifier.verifyReceipt(receipt);
  if (!purchase) throw new ServiceError('RECEIPT_INVALID', 'The store did not confirm the receipt');

  await runTransaction(context.pool, 'write', async (database) => {
    await lockOwners(database, [{ entity: 'user', id: userId }], userId);
    if (!(await claimPurchase(database, userId, purchase))) {
      throw new ServiceError('RECEIPT_USED', 'The receipt belongs to another account');
    }
    const current = await findEntitlement(database, userId);
    if (!current || isUpgrade(current, purchase)) {
      await saveEntitlement(database, { ...purchase, userId });
    }
  });
  context.liveRelay.publish({ type: 'send', userId, message: { type: 'entitlement' } });
  return getEntitlement(context, userId);
}
