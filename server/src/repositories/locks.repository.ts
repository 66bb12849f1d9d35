import type { EntityName, RowKey } from '@nowlane/core';
import { queryRows, type Database } from '../database/statement';
import type { Transaction } from '../database/transaction';

const LOCK_PROJECTS_SQL = `
  SELECT 'project' AS entity, id FROM projects
  WHERE id = ANY($1::uuid[] || ARRAY(
    SELECT project_id FROM tasks WHERE id = ANY($2::uuid[]
      || ARRAY(SELECT task_id FROM subtasks WHERE id = ANY($3))
      || ARRAY(SELECT task_id FROM reminders WHERE id = ANY($4)))))
  ORDER BY id FOR NO KEY UPDATE`;

const LOCK_USERS_SQL = `
  SELECT 'user' AS entity, id FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`;

const PROJECT_ENTITIES: readonly EntityName[] = ['project', 'task', 'subtask', 'reminder'];

/** Reports whether a write to the row locks its user, and not a project. */
export function isLockedByUser({ entity }: RowKey): boolean {
  return entity !== 'recurrence' && !PROJECT_ENTITIES.includes(entity);
}

export function setLockTimeout(transaction: Transaction, timeoutMs: number): void {
  transaction.sendStatement("SELECT FROM set_config('lock_timeout', $1, true)", [timeoutMs]);
}

/**
 * Locks the projects that contain `keys` and then the users, each set in id order, and returns the
 * locked rows. A key of any other per-user entity is taken to belong to `actorId`.
 */
export async function lockOwners(
  database: Database,
  keys: readonly RowKey[],
  actorId: string | null,
): Promise<RowKey[]> {
  const idLists = PROJECT_ENTITIES.map((entity) =>
    keys.filter((key) => key.entity === entity).map(({ id }) => id),
  );
  const userIds = keys
    .filter(isLockedByUser)
    .map(({ entity, id }) => (entity === 'user' ? id : actorId));

  const lockedKeys = await Promise.all([
    idLists.some((ids) => ids.length > 0)
      ? queryRows<RowKey>(database, LOCK_PROJECTS_SQL, idLists)
      : [],
    userIds.length > 0 ? queryRows<RowKey>(database, LOCK_USERS_SQL, [userIds]) : [],
  ]);
  return lockedKeys.flat();
}
