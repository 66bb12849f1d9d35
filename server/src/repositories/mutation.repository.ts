import type { Instant, Mutation, MutationResult } from '@nowlane/core';
import type { MutationSender } from '@nowlane/core/sync';
import { queryRows, type Database } from '../database/statement';
import type { Transaction } from '../database/transaction';
import type { Session } from './session.repository';

export type SenderState = MutationSender & { storedResult: MutationResult | null };

export type ResultRecord = {
  session: Session;
  result: MutationResult;
  lastWriteAt: Instant | null;
};

/**
 * Serializes the mutations of each device. Returns the sender of each submission, in order, or
 * `undefined` where the session has been revoked.
 */
export async function lockSenders(
  database: Database,
  submissions: readonly { session: Session; mutation: Mutation }[],
): Promise<(SenderState | undefined)[]> {
  const senders = await queryRows<SenderState & { ordinal: number }>(
    database,
    `SELECT ordinal, user_id AS "userId", created_at AS "signedInAt", last_write_at AS "lastWriteAt",
       (SELECT restored_at FROM sync_epoch) AS "restoredAt",
       (SELECT json_strip_nulls(
                 json_build_object('id', mutation_id, 'status', status, 'error', error))
        FROM mutation_results WHERE user_id = sessions.user_id AND mutation_id = input.mutation_id
       ) AS "storedResult"
     FROM sessions
     JOIN unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS input (id, mutation_id, ordinal)
       USING (id)
     WHERE sessions.id = ANY($1) ORDER BY sessions.id FOR NO KEY UPDATE OF sessions`,
    [submissions.map(({ session }) => session.id), submissions.map(({ mutation }) => mutation.id)],
  );
  return submissions.map((_submission, index) =>
    senders.find(({ ordinal }) => ordinal === index + 1),
  );
}

/** Fails with a uniqueness violation if a concurrent replay has stored a result first. */
export function insertMutationResults(transaction: Transaction, records: ResultRecord[]): void {
  if (records.length === 0) return;
  const inputs = records.map(({ session, result, lastWriteAt }) => ({
    ...result,
    session_id: session.id,
    user_id: session.userId,
    last_write_at: lastWriteAt,
  }));
  transaction.sendStatement(
    `WITH input AS (
       SELECT * FROM json_to_recordset($1) AS (
         id uuid, status integer, error json, session_id uuid, user_id uuid, last_write_at timestamptz)
     ), senders AS (
       UPDATE sessions SET last_write_at = input.last_write_at FROM input
       WHERE sessions.id = session_id AND sessions.id = ANY($2)
     )
     INSERT INTO mutation_results (user_id, mutation_id, status, error)
     SELECT user_id, id, status, error FROM input`,
    [JSON.stringify(inputs), records.map(({ session }) => session.id)],
  );
}

export async function deleteMutationResults(database: Database, cutoff: Instant): Promise<void> {
  await queryRows(database, 'DELETE FROM mutation_results WHERE created_at < $1', [cutoff]);
}
