import { randomUUID } from 'node:crypto';
import { ServiceError, type User } from '@nowlane/core';
import { addAccountRows, type AccountProfile } from '@nowlane/core/sync';
import type { ServerContext } from '../context';
import { saveEntitlement } from '../repositories/entitlement.repository';
import { findRow, findUserByEmail } from '../repositories/rows.repository';
import { insertSyncCounter } from '../repositories/syncIndex.repository';
import { runWrite } from './write.service';

export async function getUser(context: ServerContext, userId: string): Promise<User> {
  const user = await findRow(context.pool, 'user', userId);
  if (!user) throw new ServiceError('UNAUTHORIZED', `User ${userId} is deleted`);
  return user;
}

/** `profile.email` must be normalized by `emailSchema` and proven to belong to the caller. */
export function findOrCreateAccount(
  context: ServerContext,
  profile: AccountProfile,
): Promise<User> {
  return runWrite(context, { actorId: null }, async ({ database, editRows }) => {
    const existingUser = await findUserByEmail(database, profile.email);
    if (existingUser) return existingUser;

    const userId = randomUUID();
    await editRows((draft) => addAccountRows(draft, userId, profile));
    const user = await findUserByEmail(database, profile.email);
    if (!user) throw new Error(`User ${userId} was not inserted`);
    await insertSyncCounter(database, userId);
    const plan = context.config.NEW_ACCOUNT_PLAN;
    await saveEntitlement(
      database,
      plan === 'trial'
        ? { userId, plan, activeUntil: user.trialEndsAt, source: 'trial' }
        : { userId, plan, activeUntil: null, source: 'operator' },
    );
    return user;
  });
}
