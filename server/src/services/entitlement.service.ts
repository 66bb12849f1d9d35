import { getActivePlan, ServiceError, type Entitlement, type ProFeature } from '@nowlane/core';
import type { ServerContext } from '../context';
import { findEntitlement } from '../repositories/entitlement.repository';

/** An elapsed trial or subscription is reported as plan `none`, with the instant that it ended. */
export async function getEntitlement(context: ServerContext, userId: string): Promise<Entitlement> {
  const entitlement = await findEntitlement(context.pool, userId);
  if (!entitlement) throw new ServiceError('NOT_FOUND', `User ${userId} has no entitlement`);
  return { ...entitlement, plan: getActivePlan(entitlement, context.getNow()) };
}

/** Throws `PLAN_REQUIRED` unless `userId` has an active trial or plan. */
export async function assertProAccess(
  context: ServerContext,
  userId: string,
  feature?: ProFeature,
): Promise<void> {
  if ((await getEntitlement(context, userId)).plan !== 'none') return;
  throw new ServiceError('PLAN_REQUIRED', `User ${userId} has no active plan`, {
    details: { feature },
  });
}
