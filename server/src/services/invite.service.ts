import {
  ServiceError,
  type Invitation,
  type Invite,
  type InviteReference,
  type Project,
} from '@nowlane/core';
import {
  addProjectMember,
  assertInvitable,
  assertProjectOwner,
  addNotification,
  updateServerRow,
} from '@nowlane/core/sync';
import type { ServerContext } from '../context';
import {
  closeInvite,
  findInviteNotification,
  listOpenInvitations,
  saveInvite,
  type NewInvite,
} from '../repositories/invite.repository';
import { findRow, findUserByEmail } from '../repositories/rows.repository';
import { getUser } from './account.service';
import { assertProAccess } from './entitlement.service';
import { buildInviteMail } from './inviteMail';
import { createToken, hashToken } from './session.service';
import { runWrite } from './write.service';

function createClosedError(): ServiceError {
  return new ServiceError('INVITE_CLOSED', 'The invite is unknown, expired, answered or revoked');
}

function publishInviteChange(context: ServerContext, userIds: (string | undefined)[]): void {
  for (const userId of userIds) {
    if (userId) context.liveRelay.publish({ type: 'send', userId, message: { type: 'invites' } });
  }
}

async function getOwnedProject(
  context: ServerContext,
  userId: string,
  projectId: string,
): Promise<Project> {
  const project = await findRow(context.pool, 'project', projectId);
  assertProjectOwner(project, userId);
  return project;
}

/** Saves an invite, and notifies a recipient who has an account once per invite. */
async function storeInvite(
  context: ServerContext,
  newInvite: NewInvite,
  projectName: string,
): Promise<Invite> {
  const { inviterId, email } = newInvite;
  const recipient = await findUserByEmail(context.pool, email);
  const invite = await runWrite(context, { actorId: inviterId }, async ({ database, editRows }) => {
    const savedInvite = await saveInvite(database, newInvite);
    if (recipient && !(await findInviteNotification(database, recipient.id, savedInvite.id))) {
      const content = { userId: recipient.id, title: projectName, inviteId: savedInvite.id };
      await editRows((draft) => addNotification(draft, { ...content, kind: 'invite' }));
    }
    return savedInvite;
  });
  publishInviteChange(context, [inviterId, recipient?.id]);
  return invite;
}

/** Sets the final status of a pending invite. With `accepted`, `userId` joins the project. */
async function resolveInvite(
  context: ServerContext,
  userId: string,
  resolution: Omit<Invite, 'email'>,
): Promise<void> {
  const { projectId, status } = resolution;
  const keys = [{ entity: 'project', id: projectId }] as const;
  const affectedUserIds = await runWrite(
    context,
    { actorId: userId, keys },
    async ({ database, editRows }) => {
      const invite = await closeInvite(database, resolution, userId);
      if (!invite) throw createClosedError();
      const recipient = await findUserByEmail(database, invite.email);
      const notification =
        recipient && (await findInviteNotification(database, recipient.id, invite.id));
      await editRows((draft) => {
        if (status === 'accepted') addProjectMember(draft, projectId, userId);
        if (notification)
          updateServerRow(draft, 'notification', notification.id, { deleted: true });
      });
      return [invite.inviterId, recipient?.id];
    },
  );
  publishInviteChange(context, affectedUserIds);
}

export async function sendInvite(
  context: ServerContext,
  userId: string,
  { projectId, email }: Pick<Invite, 'projectId' | 'email'>,
): Promise<Invite> {
  const project = await getOwnedProject(context, userId, projectId);
  await assertProAccess(context, userId, 'collaboration');
  assertInvitable(project, email);

  const token = createToken();
  const inviter = await getUser(context, userId);
  const publicUrl = context.config.PUBLIC_URL;
  // Sending comes first, so that a mail failure leaves an earlier link valid.
  await context.mailer.sendMail(buildInviteMail({ to: email, inviter, project, token, publicUrl }));
  const createdAt = context.getNow();
  const invite = { projectId, email, inviterId: userId, tokenHash: hashToken(token), createdAt };
  return storeInvite(context, invite, project.name);
}

export async function listSentInvites(
  context: ServerContext,
  userId: string,
  projectId: string,
): Promise<Invite[]> {
  await getOwnedProject(context, userId, projectId);
  return listOpenInvitations(context.pool, context.getNow(), 'projectId', projectId);
}

export async function revokeInvite(
  context: ServerContext,
  userId: string,
  invite: Pick<Invite, 'id' | 'projectId'>,
): Promise<void> {
  await getOwnedProject(context, userId, invite.projectId);
  await resolveInvite(context, userId, { ...invite, status: 'revoked' });
}

export function listReceivedInvitations(
  context: ServerContext,
  userId: string,
): Promise<Invitation[]> {
  return listOpenInvitations(context.pool, context.getNow(), 'recipientId', userId);
}

export async function getInvitation(
  context: ServerContext,
  userId: string,
  reference: InviteReference,
): Promise<Invitation> {
  const [invitation] =
    'token' in reference
      ? await listOpenInvitations(
          context.pool,
          context.getNow(),
          'tokenHash',
          hashToken(reference.token),
        )
      : (await listReceivedInvitations(context, userId)).filter(({ id }) => id === reference.id);
  if (!invitation) throw createClosedError();
  return invitation;
}

export async function answerInvitation(
  context: ServerContext,
  userId: string,
  reference: InviteReference,
  status: 'accepted' | 'revoked',
): Promise<void> {
  const { id, projectId } = await getInvitation(context, userId, reference);
  await resolveInvite(context, userId, { id, projectId, status });
}
