import type { Instant, SyncHead } from '@nowlane/core';
import { queryRow, queryRows, type Database } from '../database/statement';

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

export function findSession(database: Database, tokenHash: Buffer): Promise<Session | undefined> {
  return queryRow(
    database,
    `SELECT id, user_id AS "userId",
       json_build_object('epoch', (SELECT epoch FROM sync_epoch), 'version', version) AS "syncHead"
     FROM sessions JOIN sync_counters USING (user_id) WHERE token_hash = $1`,
    [tokenHash],
  );
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await queryRows(database, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}
