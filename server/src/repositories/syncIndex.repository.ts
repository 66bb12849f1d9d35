import type { EntityName, Instant } from '@nowlane/core';
import type { IndexSource, IndexUpdate, SyncCursor } from '@nowlane/core/sync';
import { queryRow, queryRows, type Database } from '../database/statement';
import type { Transaction } from '../database/transaction';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const ENTRIES_AFTER_SQL =
  'FROM sync_index WHERE user_id = $1 AND (version, entity_id, entity) > ($2, $3, $4)';

function getLowerBound({ version, lastKey }: SyncCursor): unknown[] {
  return lastKey ? [version, lastKey.id, lastKey.entity] : [version + 1, NIL_UUID, ''];
}

export function createIndexSource(database: Database, userId: string): IndexSource {
  return {
    listEntriesAfter: (cursor, limit) =>
      queryRows(
        database,
        `SELECT entity, entity_id AS id, version ${ENTRIES_AFTER_SQL}
         ORDER BY version, entity_id, entity LIMIT $5`,
        [userId, ...getLowerBound(cursor), limit],
      ),
    async countEntriesAfter(cursor) {
      const result = await queryRow<{ count: number }>(
        database,
        `SELECT count(*) ${ENTRIES_AFTER_SQL}`,
        [userId, ...getLowerBound(cursor)],
      );
      return result?.count ?? 0;
    },
  };
}

export async function listIndexedIds(
  database: Database,
  userId: string,
  entity: EntityName,
  ids: string[],
): Promise<string[]> {
  const entries = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM unnest($3::uuid[]) AS id
     WHERE (SELECT true FROM sync_index WHERE user_id = $1 AND entity_id = id AND entity = $2)`,
    [userId, entity, ids],
  );
  return entries.map(({ id }) => id);
}

export async function insertSyncCounter(database: Database, userId: string): Promise<void> {
  await queryRows(database, 'INSERT INTO sync_counters (user_id) VALUES ($1)', [userId]);
}

/** The counters stay locked until commit, so each user's version order is commit order. */
export function saveIndexUpdates(transaction: Transaction, updates: IndexUpdate[]): void {
  if (updates.length === 0) return;
  const userIds = updates.map(({ userId }) => userId);
  transaction.sendStatement(
    `WITH counters AS (
       UPDATE sync_counters SET version = version + 1
       WHERE user_id = ANY(ARRAY(
         SELECT user_id FROM sync_counters WHERE user_id = ANY($1)
         ORDER BY user_id FOR NO KEY UPDATE))
       RETURNING user_id, version
     )
     INSERT INTO sync_index (user_id, entity, entity_id, version)
     SELECT DISTINCT user_id, entity, entity_id, version
     FROM unnest($2::uuid[], $3::text[], $4::uuid[]) AS entries (user_id, entity, entity_id)
     JOIN counters USING (user_id)
     ON CONFLICT (user_id, entity_id, entity) DO UPDATE SET version = excluded.version`,
    [
      [...new Set(userIds)],
      userIds,
      updates.map(({ entity }) => entity),
      updates.map(({ id }) => id),
    ],
  );
}

/** Invalidates every cursor, so each device pulls everything and resends what the server lacks. */
export async function rotateEpoch(database: Database, restoredAt: Instant): Promise<void> {
  await queryRows(database, 'UPDATE sync_epoch SET epoch = gen_random_uuid(), restored_at = $1', [
    restoredAt,
  ]);
}

export async function findRestoreInstant(database: Database): Promise<Instant | undefined> {
  const epoch = await queryRow<{ restoredAt: Instant | null }>(
    database,
    'SELECT restored_at AS "restoredAt" FROM sync_epoch',
  );
  return epoch?.restoredAt ?? undefined;
}
