import { hasProAccess, ServiceError, type Entitlement } from '@nowlane/core';
import type { ServerContext } from '../context';
import { findEntitlement } from '../repositories/entitlement.repository';

/** An elapsed trial or subscription is reported as plan `none`, with the instant that it ended. */
export async function getEntitlement(context: ServerContext, userId: string): Promise<Entitlement> {
  const entitlement = await findEntitlement(context.pool, userId);
  if (!entitlement) throw new ServiceError('NOT_FOUND', `User ${userId} has no entitlement`);
  return hasProAccess(entitlement, context.getNow())
    ? entitlement
    : { ...entitlement, plan: 'none' };
}
