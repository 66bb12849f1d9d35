import {
  APP_LINK_PREFIX,
  INVITATION_PATH,
  INVITE_LIFETIME_DAYS,
  type Project,
  type ProjectMember,
} from '@nowlane/core';
import type { MailMessage } from './mailer';

/** Keeps a name from adding lines to a message or reversing the text around it. */
function toSingleLine(name: string): string {
  return name.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ');
}

type InviteMailOptions = {
  to: string;
  inviter: ProjectMember;
  project: Project;
  token: string;
  /** Without it, the link opens the installed app. */
  publicUrl: string | undefined;
};

export function buildInviteMail({
  to,
  inviter,
  project,
  token,
  publicUrl,
}: InviteMailOptions): MailMessage {
  const inviterName = toSingleLine(inviter.displayName);
  const projectName = toSingleLine(project.name);
  const link = `${publicUrl ? `${publicUrl}/` : APP_LINK_PREFIX}${INVITATION_PATH}/${token}`;
  return {
    to,
    subject: `${inviterName} invited you to "${projectName}" on Nowlane`,
    text: [
      `${inviterName} (${inviter.email}) would like to share the project "${projectName}" with you on Nowlane, a task planner.`,
      `See the invitation:\n${link}`,
      `Or sign in to Nowlane with this address, and you will find it on Today. Joining is free, and the invitation lasts ${INVITE_LIFETIME_DAYS} days.`,
      "If you don't know the sender, you can ignore this message.",
    ].join('\n\n'),
  };
}
