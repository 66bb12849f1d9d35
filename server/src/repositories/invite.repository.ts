import { INVITE_LIFETIME_DAYS, type Instant, type Invitation, type Invite } from '@nowlane/core';
import { queryRow, queryRows, type Database } from '../database/statement';

const INVITE_COLUMNS = 'invites.id, project_id AS "projectId", invites.email, status';

const CONDITIONS = {
  projectId: 'project_id = $2',
  recipientId: `invites.email = (SELECT email FROM users WHERE id = $2)
    AND project_id NOT IN (SELECT project_id FROM project_members WHERE user_id = $2)`,
  tokenHash: 'token_hash = $2',
};

/** Returns the invites that can be accepted at `now`, oldest first. */
export function listOpenInvitations(
  database: Database,
  now: Instant,
  filter: keyof typeof CONDITIONS,
  value: string | Buffer,
): Promise<Invitation[]> {
  return queryRows(
    database,
    `SELECT ${INVITE_COLUMNS}, name AS "projectName", colour AS "projectColour",
       display_name AS "inviterName", users.email AS "inviterEmail"
     FROM invites JOIN projects ON projects.id = project_id JOIN users ON users.id = inviter_id
     WHERE status = 'pending' AND NOT projects.deleted AND ${CONDITIONS[filter]}
       AND invites.created_at + interval '${INVITE_LIFETIME_DAYS} days' > $1
     ORDER BY invites.created_at, invites.id`,
    [now, value],
  );
}

export type NewInvite = Pick<Invite, 'projectId' | 'email'> & {
  inviterId: string;
  tokenHash: Buffer;
  createdAt: Instant;
};

/** A pending invite for the same project and address receives the new token. */
export async function saveInvite(
  database: Database,
  { projectId, email, inviterId, tokenHash, createdAt }: NewInvite,
): Promise<Invite> {
  const invite = await queryRow<Invite>(
    database,
    `INSERT INTO invites (project_id, email, inviter_id, token_hash, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email, project_id) WHERE status = 'pending'
     DO UPDATE SET token_hash = $4, created_at = $5 RETURNING ${INVITE_COLUMNS}`,
    [projectId, email, inviterId, tokenHash, createdAt],
  );
  if (!invite) throw new Error(`The invite to project ${projectId} was not saved`);
  return invite;
}

/** Returns the invite to exactly one caller, and only if it was pending. */
export function closeInvite(
  database: Database,
  { id, projectId, status }: Omit<Invite, 'email'>,
  closedById: string,
): Promise<(Invite & { inviterId: string }) | undefined> {
  return queryRow(
    database,
    `UPDATE invites SET status = $3, closed_by_id = $4
     WHERE id = $1 AND project_id = $2 AND status = 'pending'
     RETURNING ${INVITE_COLUMNS}, inviter_id AS "inviterId"`,
    [id, projectId, status, closedById],
  );
}

export function findInviteNotification(
  database: Database,
  userId: string,
  inviteId: string,
): Promise<{ id: string } | undefined> {
  return queryRow(database, 'SELECT id FROM notifications WHERE user_id = $1 AND invite_id = $2', [
    userId,
    inviteId,
  ]);
}
