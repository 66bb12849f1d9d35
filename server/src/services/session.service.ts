import { createHash, randomBytes } from 'node:crypto';
import { ServiceError, type SignInResponse } from '@nowlane/core';
import type { AccountProfile } from '@nowlane/core/sync';
import type { ServerContext } from '../context';
import {
  deleteSession,
  findSessions,
  insertSession,
  type Session,
} from '../repositories/session.repository';
import { findRestoreInstant } from '../repositories/syncIndex.repository';
import { findOrCreateAccount } from './account.service';
import { createBatchedCall } from './batchedCall';

const TOKEN_BYTE_COUNT = 32;

export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** A token has 256 random bits, so a fast unsalted hash is sufficient. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the bearer token of a new session. */
async function createSession(context: ServerContext, userId: string): Promise<string> {
  const token = createToken();
  await insertSession(context.pool, userId, hashToken(token), context.getNow());
  return token;
}

/** Starts a session for a verified identity, and creates its account on the first sign-in. */
export async function signInAccount(
  context: ServerContext,
  profile: AccountProfile,
): Promise<SignInResponse> {
  const user = await findOrCreateAccount(context, profile);
  const restoredAt = await findRestoreInstant(context.pool);
  return { token: await createSession(context, user.id), user, restoredAt };
}

const findSession = createBatchedCall(({ pool }, tokenHashes: readonly Buffer[]) =>
  findSessions(pool, tokenHashes),
);

export async function authenticateToken(
  context: ServerContext,
  token: string | undefined,
): Promise<Session> {
  const session = token && (await findSession(context, hashToken(token)));
  if (!session) {
    throw new ServiceError('UNAUTHORIZED', 'The bearer token is missing, unknown or revoked');
  }
  return session;
}

export async function revokeSession(context: ServerContext, session: Session): Promise<void> {
  await deleteSession(context.pool, session.id);
  context.liveRelay.publish({ type: 'revoke', userId: session.userId, sessionId: session.id });
}
