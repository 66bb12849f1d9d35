import {
  ENTITY_NAMES,
  type EntityName,
  type Instant,
  type Row,
  type RowKey,
  type User,
} from '@nowlane/core';
import {
  RELATIONS,
  type MergeState,
  type RelationName,
  type RowSource,
  type RowWrite,
  type StoredRow,
} from '@nowlane/core/sync';
import { queryRows, type Database } from '../database/statement';
import type { Transaction } from '../database/transaction';
import { findQuota } from './entitlement.repository';
import { listIndexedIds } from './syncIndex.repository';
import { TABLES } from './tables';

const RELATION_CONDITIONS: Record<RelationName, string> = {
  projectsOfUser: 'id IN (SELECT project_id FROM project_members WHERE user_id = ANY($1))',
  tasksOfProject: 'project_id = ANY($1)',
  tasksOfRecurrence: `id IN (
    SELECT DISTINCT ON (recurrence_id, project_id) id FROM tasks WHERE recurrence_id = ANY($1))`,
  subtasksOfTask: 'task_id = ANY($1)',
  remindersOfTask: 'task_id = ANY($1)',
  pendingRelativeRemindersOfUser:
    'user_id = ANY($1) AND offset_min IS NOT NULL AND NOT sent AND NOT deleted',
  runningWorkSessionsOfUser:
    "user_id = ANY($1) AND kind = 'work' AND ended_at IS NULL AND NOT deleted",
};

async function selectRows<E extends EntityName>(
  database: Database,
  entity: E,
  condition: string,
  value: unknown,
): Promise<StoredRow<E>[]> {
  const records = await queryRows<{ mergeState: MergeState }>(
    database,
    `${TABLES[entity].selectSql} WHERE ${condition}`,
    [value],
  );
  return records.map(({ mergeState, ...row }) => ({ row: row as Row<E>, merge: mergeState }));
}

export function createRowSource(database: Database): RowSource {
  return {
    loadRows: (entity, ids) => selectRows(database, entity, 'id = ANY($1)', ids),
    loadRelated: (relation, keys) =>
      selectRows(database, RELATIONS[relation].entity, RELATION_CONDITIONS[relation], keys),
    loadQuota: (userId) => findQuota(database, userId),
    loadIndexedIds: (userId, entity, ids) => listIndexedIds(database, userId, entity, ids),
  };
}

export async function findRow<E extends EntityName>(
  database: Database,
  entity: E,
  id: string,
): Promise<Row<E> | undefined> {
  return (await selectRows(database, entity, 'id = $1', id))[0]?.row;
}

export async function findUserByEmail(
  database: Database,
  email: string,
): Promise<User | undefined> {
  return (await selectRows(database, 'user', 'email = $1', email))[0]?.row;
}

function serializeRows(entity: EntityName, storedRows: StoredRow[]): string {
  const records = storedRows.map(({ row, merge }) => {
    const record: Record<string, unknown> = { merge_state: merge };
    for (const { field, column } of TABLES[entity].columns)
      record[column] = row[field as keyof Row];
    return record;
  });
  return JSON.stringify(records);
}

type Statement = [text: string, values: unknown[]];

function listUpsertStatements(entity: EntityName, writes: RowWrite[]): Statement[] {
  const { insertSql, updateSql } = TABLES[entity];
  const inserts = writes.flatMap(({ before, after }) => (after && !before ? [after] : []));
  const updates = writes.flatMap(({ before, after }) => (after && before ? [after] : []));
  const statements: Statement[] = [];
  if (inserts.length > 0) statements.push([insertSql, [serializeRows(entity, inserts)]]);
  if (updates.length > 0) {
    statements.push([
      updateSql,
      [serializeRows(entity, updates), updates.map(({ row }) => row.id)],
    ]);
  }
  return statements;
}

function listMemberStatements({ id, before, after }: RowWrite<'project'>): Statement[] {
  if (!after || before?.row.memberIds === after.row.memberIds) return [];
  const text = `
    WITH removed AS (DELETE FROM project_members WHERE project_id = $1 AND user_id <> ALL($2))
    INSERT INTO project_members (project_id, user_id) SELECT $1, unnest($2::uuid[])
    ON CONFLICT DO NOTHING`;
  return [[text, [id, after.row.memberIds]]];
}

/** Saves with one statement per table and operation: parents first, and last for deletes. */
export function saveWrites(transaction: Transaction, writes: RowWrite[]): void {
  const upserts: Statement[] = [];
  const deletes: Statement[] = [];
  for (const entity of ENTITY_NAMES) {
    const entityWrites = writes.filter((write) => write.entity === entity);
    if (entityWrites.length === 0) continue;
    upserts.push(...listUpsertStatements(entity, entityWrites));
    if (entity === 'project') {
      upserts.push(...(entityWrites as RowWrite<'project'>[]).flatMap(listMemberStatements));
    }
    const ids = entityWrites.filter(({ after }) => !after).map(({ id }) => id);
    if (ids.length > 0) {
      deletes.unshift([`DELETE FROM ${TABLES[entity].name} WHERE id = ANY($1)`, [ids]]);
    }
  }
  for (const statement of [...upserts, ...deletes]) transaction.sendStatement(...statement);
}

export function listExpiredTombstones(
  database: Database,
  entity: EntityName,
  cutoff: Instant,
  limit: number,
): Promise<RowKey[]> {
  const { name, columns } = TABLES[entity];
  const column = columns.find(({ field }) => field === 'deletedAt')?.column ?? 'updated_at';
  return queryRows(
    database,
    `SELECT $1::text AS entity, id FROM ${name} WHERE deleted AND ${column} < $2 LIMIT $3`,
    [entity, cutoff, limit],
  );
}

const IS_RECURRENCE_USED_SQL = 'EXISTS (SELECT FROM tasks WHERE recurrence_id = recurrences.id)';

/** An unused recurrence is kept as long as a tombstone: an Undo or an offline edit can reference it. */
export async function deleteUnusedRecurrences(
  database: Database,
  now: Instant,
  cutoff: Instant,
): Promise<void> {
  await queryRows(
    database,
    `UPDATE recurrences SET unused_since = CASE WHEN unused_since IS NULL THEN $1::timestamptz END
     WHERE (unused_since IS NOT NULL) = ${IS_RECURRENCE_USED_SQL}`,
    [now],
  );
  await queryRows(
    database,
    `DELETE FROM recurrences WHERE unused_since < $1 AND NOT ${IS_RECURRENCE_USED_SQL}`,
    [cutoff],
  );
}
