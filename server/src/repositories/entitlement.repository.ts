import type { Entitlement } from '@nowlane/core';
import type { AccountQuota } from '@nowlane/core/sync';
import { queryRow, queryRows, type Database } from '../database/statement';

export function findEntitlement(
  database: Database,
  userId: string,
): Promise<Entitlement | undefined> {
  return queryRow(
    database,
    `SELECT user_id AS "userId", plan, active_until AS "activeUntil", source
     FROM entitlements WHERE user_id = $1`,
    [userId],
  );
}

export async function saveEntitlement(
  database: Database,
  { userId, plan, activeUntil, source }: Entitlement,
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO entitlements (user_id, plan, active_until, source) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET plan = $2, active_until = $3, source = $4`,
    [userId, plan, activeUntil, source],
  );
}

export function findQuota(database: Database, userId: string): Promise<AccountQuota | undefined> {
  return queryRow(
    database,
    `SELECT plan, active_until AS "activeUntil", counts.*
     FROM entitlements, (
       SELECT count(*) AS "projectCount", coalesce(sum(task_count), 0) AS "taskCount"
       FROM project_members JOIN projects ON id = project_id WHERE user_id = $1 AND NOT deleted
     ) AS counts
     WHERE user_id = $1`,
    [userId],
  );
}
