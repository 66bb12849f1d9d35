import type { Instant, RowKey } from '@nowlane/core';
import { queryRows } from '../database/statement';
import type { Transaction } from '../database/transaction';

/**
 * Returns unsent reminders that are due at `now`, and locks their projects until commit. Every write
 * to a reminder holds that lock, so no other dispatcher or edit can reach them meanwhile.
 */
export function claimDueReminders(
  transaction: Transaction,
  now: Instant,
  limit: number,
): Promise<RowKey[]> {
  return queryRows(
    transaction,
    `SELECT 'reminder' AS entity, reminders.id
     FROM reminders
     JOIN tasks ON tasks.id = reminders.task_id
     JOIN projects ON projects.id = tasks.project_id
     WHERE type = 'time' AND NOT sent AND NOT reminders.deleted AND fire_at <= $1
     ORDER BY fire_at LIMIT $2
     FOR UPDATE OF projects SKIP LOCKED`,
    [now, limit],
  );
}
