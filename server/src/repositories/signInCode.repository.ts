import type { Instant } from '@nowlane/core';
import { queryRow, queryRows, type Database } from '../database/statement';

export type SignInCode = { codeHash: string; attemptCount: number; expiresAt: Instant };

export async function replaceCode(
  database: Database,
  email: string,
  codeHash: string,
  expiresAt: Instant,
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

/** Counts the attempt before the comparison, so parallel attempts each get their own number. */
export function recordAttempt(database: Database, email: string): Promise<SignInCode | undefined> {
  return queryRow(
    database,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1
     RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount", expires_at AS "expiresAt"`,
    [email],
  );
}

/** Returns true for exactly one caller per code. */
export async function consumeCode(
  database: Database,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING email',
    [email, codeHash],
  );
  return rows.length > 0;
}

export async function deleteExpiredCodes(database: Database, now: Instant): Promise<void> {
  await queryRows(database, 'DELETE FROM sign_in_codes WHERE expires_at < $1', [now]);
}
