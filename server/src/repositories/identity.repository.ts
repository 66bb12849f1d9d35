import type { IdentityProviderName } from '@nowlane/core';
import { queryRow, queryRows, type Database } from '../database/statement';

type IdentityKey = { provider: IdentityProviderName; subject: string };

/** Returns the address of the account that an identity is linked to. */
export async function findLinkedEmail(
  database: Database,
  { provider, subject }: IdentityKey,
): Promise<string | undefined> {
  const user = await queryRow<{ email: string }>(
    database,
    'SELECT email FROM identities JOIN users ON id = user_id WHERE provider = $1 AND subject = $2',
    [provider, subject],
  );
  return user?.email;
}

export async function saveIdentity(
  database: Database,
  userId: string,
  { provider, subject }: IdentityKey,
  encryptedRefreshToken: string | null,
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO identities (provider, subject, user_id, encrypted_refresh_token)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, subject) DO UPDATE SET encrypted_refresh_token = $4`,
    [provider, subject, userId, encryptedRefreshToken],
  );
}

export function listRefreshTokens(
  database: Database,
  userId: string,
): Promise<{ provider: IdentityProviderName; ciphertext: string }[]> {
  return queryRows(
    database,
    `SELECT provider, encrypted_refresh_token AS ciphertext FROM identities
     WHERE user_id = $1 AND encrypted_refresh_token IS NOT NULL`,
    [userId],
  );
}
