import type { RowKey, User } from '@nowlane/core';
import { queryRows, type Database } from '../database/statement';
import type { Transaction } from '../database/transaction';

/** The sync index lists every row that the user can or once could see. */
const INDEXED_IDS_SQL = 'SELECT entity_id FROM sync_index WHERE user_id = $1';

/** Returns the tasks and notifications that name `userId` and that another user can see. */
export function listSharedReferences(database: Database, userId: string): Promise<RowKey[]> {
  return queryRows(
    database,
    `SELECT 'task' AS entity, id FROM tasks
     WHERE id IN (${INDEXED_IDS_SQL} AND entity = 'task')
       AND $1 IN (creator_id, completed_by_id, (merge_state ->> 'notesAuthorId')::uuid)
       AND EXISTS (SELECT FROM project_members WHERE project_id = tasks.project_id AND user_id <> $1)
     UNION ALL
     SELECT 'notification', id FROM notifications WHERE actor_id = $1 AND user_id <> $1`,
    [userId],
  );
}

/**
 * Deletes the user, the projects that they own, and by cascade the rest of their rows. It bypasses
 * the sync index, so the user must have left every shared project.
 */
export function deleteAccountRows(transaction: Transaction, { id, email }: User): void {
  transaction.sendStatement('DELETE FROM projects WHERE owner_id = $1', [id]);
  transaction.sendStatement(
    `DELETE FROM recurrences WHERE id IN (${INDEXED_IDS_SQL} AND entity = 'recurrence')
     AND NOT EXISTS (SELECT FROM tasks WHERE recurrence_id = recurrences.id)`,
    [id],
  );
  transaction.sendStatement('DELETE FROM invites WHERE email = $1', [email]);
  transaction.sendStatement('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  transaction.sendStatement('DELETE FROM users WHERE id = $1', [id]);
}
