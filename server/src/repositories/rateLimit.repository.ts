import type { Instant } from '@nowlane/core';
import { queryRows, type Database } from '../database/statement';

export type RateLimitWindow = { hitCount: number; resetsAt: Instant };
type WindowKey = { limitName: string; key: string };

/** Keys contain e-mail and IP addresses, so only their hashes are stored. */
const KEY_HASH_SQL = "sha256(convert_to($1, 'UTF8'))";

/** Adds `hitCount` to the window of `key`; an elapsed window restarts and ends at `resetsAt`. */
export async function addHits(
  database: Database,
  { limitName, key }: WindowKey,
  now: Instant,
  { hitCount, resetsAt }: RateLimitWindow,
): Promise<RateLimitWindow> {
  const [window = { hitCount, resetsAt }] = await queryRows<RateLimitWindow>(
    database,
    `INSERT INTO rate_limits AS stored (key_hash, hit_count, resets_at, limit_name)
     VALUES (${KEY_HASH_SQL}, $3, $4, $5)
     ON CONFLICT (key_hash, limit_name) DO UPDATE SET
       hit_count = CASE WHEN stored.resets_at > $2 THEN stored.hit_count + $3 ELSE $3 END,
       resets_at = CASE WHEN stored.resets_at > $2 THEN stored.resets_at ELSE $4 END
     RETURNING hit_count AS "hitCount", resets_at AS "resetsAt"`,
    [key, now, hitCount, resetsAt, limitName],
  );
  return window;
}

export async function deleteWindow(
  database: Database,
  { limitName, key }: WindowKey,
): Promise<void> {
  await queryRows(
    database,
    `DELETE FROM rate_limits WHERE key_hash = ${KEY_HASH_SQL} AND limit_name = $2`,
    [key, limitName],
  );
}

export async function deleteWindowsOfKey(database: Database, key: string): Promise<void> {
  await queryRows(database, `DELETE FROM rate_limits WHERE key_hash = ${KEY_HASH_SQL}`, [key]);
}

export async function deleteElapsedWindows(database: Database, now: Instant): Promise<void> {
  await queryRows(database, 'DELETE FROM rate_limits WHERE resets_at < $1', [now]);
}
