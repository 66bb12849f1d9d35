import type { DeviceRegistration } from '@nowlane/core';
import { queryRows, type Database } from '../database/statement';
import type { Transaction } from '../database/transaction';

export type Device = DeviceRegistration & { userId: string; sessionId: string };

/** A session has one token, and a token belongs to the session that registered it last. */
export function saveDevice(
  transaction: Transaction,
  { userId, sessionId, token, platform }: Device,
): void {
  transaction.sendStatement('DELETE FROM devices WHERE token = $1 AND session_id <> $2', [
    token,
    sessionId,
  ]);
  // The lock makes a concurrent sign-out insert nothing instead of violating the foreign key.
  transaction.sendStatement(
    `INSERT INTO devices (user_id, session_id, token, platform)
     SELECT $1, id, $3, $4 FROM sessions WHERE id = $2 FOR KEY SHARE
     ON CONFLICT (session_id) DO UPDATE SET token = excluded.token, platform = excluded.platform`,
    [userId, sessionId, token, platform],
  );
}

export function listDevices(database: Database, userIds: string[]): Promise<Device[]> {
  return queryRows(
    database,
    `SELECT user_id AS "userId", session_id AS "sessionId", token, platform
     FROM devices WHERE user_id = ANY($1)`,
    [userIds],
  );
}
