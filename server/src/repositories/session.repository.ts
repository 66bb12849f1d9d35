import type { Instant } from '@nowlane/core';
import type { SyncHead } from '@nowlane/core/sync';
import { queryRows, type Database } from '../database/statement';

/** `syncHead` is read with the session, so a pull with no changes needs no other query. */
export type Session = { id: string; userId: string; syncHead: SyncHead };

export async function insertSession(
  database: Database,
  userId: string,
  tokenHash: Buffer,
  createdAt: Instant,
): Promise<void> {
  await queryRows(
    database,
    'INSERT INTO sessions (user_id, token_hash, created_at) VALUES ($1, $2, $3)',
    [userId, tokenHash, createdAt],
  );
}

/** Returns the session of each token hash, in order, or `undefined` where there is none. */
export async function findSessions(
  database: Database,
  tokenHashes: readonly Buffer[],
): Promise<(Session | undefined)[]> {
  const rows = await queryRows<{ session: Session | null }>(
    database,
    `SELECT (
       SELECT json_build_object('id', id, 'userId', user_id, 'syncHead', json_build_object(
         'epoch', (SELECT epoch FROM sync_epoch),
         'version', (SELECT version FROM sync_counters WHERE user_id = sessions.user_id)))
       FROM sessions WHERE token_hash = input.token_hash) AS session
     FROM unnest($1::bytea[]) WITH ORDINALITY AS input (token_hash, ordinal) ORDER BY ordinal`,
    [tokenHashes],
  );
  return rows.map(({ session }) => session ?? undefined);
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await queryRows(database, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}
