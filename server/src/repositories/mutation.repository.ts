import type { Instant, MutationResult, MutationSender } from '@nowlane/core';
import { queryRow, queryRows, type Database } from '../database/statement';
import type { Transaction } from '../database/transaction';
import type { Session } from './session.repository';

export type SenderState = MutationSender & { storedResult: MutationResult | null };

/** Serializes the mutations of one device. Returns nothing if its session has been revoked. */
export function lockSender(
  database: Database,
  sessionId: string,
  mutationId: string,
): Promise<SenderState | undefined> {
  return queryRow(
    database,
    `SELECT user_id AS "userId", created_at AS "signedInAt", last_write_at AS "lastWriteAt",
       (SELECT restored_at FROM sync_epoch) AS "restoredAt",
       (SELECT json_strip_nulls(
                 json_build_object('id', mutation_id, 'status', status, 'error', error))
        FROM mutation_results WHERE user_id = sessions.user_id AND mutation_id = $2
       ) AS "storedResult"
     FROM sessions WHERE id = $1 FOR NO KEY UPDATE`,
    [sessionId, mutationId],
  );
}

/** Fails with a uniqueness violation if a concurrent replay has stored its result first. */
export function insertMutationResult(
  transaction: Transaction,
  session: Session,
  result: MutationResult,
  lastWriteAt: Instant | null,
): void {
  const error = result.status === 200 ? null : JSON.stringify(result.error);
  transaction.sendStatement(
    `WITH sender AS (UPDATE sessions SET last_write_at = $2 WHERE id = $1)
     INSERT INTO mutation_results (user_id, mutation_id, status, error) VALUES ($3, $4, $5, $6)`,
    [session.id, lastWriteAt, session.userId, result.id, result.status, error],
  );
}

export async function deleteMutationResults(database: Database, cutoff: Instant): Promise<void> {
  await queryRows(database, 'DELETE FROM mutation_results WHERE created_at < $1', [cutoff]);
}
