import type { Integration } from '@nowlane/core';
import { queryRows, type Database } from '../database/statement';

export type StoredIntegration = Integration & { encryptedCredential: string };

export function listStoredIntegrations(
  database: Database,
  userId: string,
): Promise<StoredIntegration[]> {
  return queryRows(
    database,
    `SELECT id, user_id AS "userId", provider, status, external_target AS "externalTarget",
       last_sync_at AS "lastSyncAt", encrypted_credential AS "encryptedCredential"
     FROM integrations WHERE user_id = $1 ORDER BY provider, external_target, id`,
    [userId],
  );
}

export async function saveIntegration(database: Database, row: StoredIntegration): Promise<void> {
  const { id, userId, provider, status, externalTarget, lastSyncAt, encryptedCredential } = row;
  await queryRows(
    database,
    `INSERT INTO integrations
       (id, user_id, provider, status, external_target, last_sync_at, encrypted_credential)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE
       SET status = $4, external_target = $5, last_sync_at = $6, encrypted_credential = $7`,
    [id, userId, provider, status, externalTarget, lastSyncAt, encryptedCredential],
  );
}

/** Has no effect if the integration was reconnected or deleted after `row` was read. */
export async function updateIntegrationState(
  database: Database,
  row: StoredIntegration,
): Promise<void> {
  await queryRows(
    database,
    `UPDATE integrations SET status = $3, external_target = $4, last_sync_at = $5
     WHERE id = $1 AND encrypted_credential = $2`,
    [row.id, row.encryptedCredential, row.status, row.externalTarget, row.lastSyncAt],
  );
}

/** Without `integrationId`, deletes all integrations of the user. */
export async function deleteIntegrations(
  database: Database,
  userId: string,
  integrationId?: string,
): Promise<void> {
  await queryRows(
    database,
    'DELETE FROM integrations WHERE user_id = $1 AND id = coalesce($2, id)',
    [userId, integrationId],
  );
}
