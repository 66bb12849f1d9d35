import * as z from 'zod';
import { emailSchema, idSchema } from '../model';

export const INVITE_LIFETIME_DAYS = 30;
/** Matches `scheme` in mobile/app.json. */
export const APP_LINK_PREFIX = 'nowlane://';
export const INVITATION_PATH = 'invitation';

export const inviteRequestSchema = z.object({ email: emailSchema });
export const inviteTokenSchema = z.object({ token: z.string().max(200) });

/** An id works for the invited address only. The mailed token works for any account. */
export const inviteReferenceSchema = z.union([z.object({ id: idSchema }), inviteTokenSchema]);

export type InviteReference = z.output<typeof inviteReferenceSchema>;

/** A declined invite is stored as `revoked`. */
export type Invite = {
  id: string;
  projectId: string;
  email: string;
  status: 'pending' | 'accepted' | 'revoked';
};

/** An invite with the fields that its recipient may read before joining. */
export type Invitation = Invite & {
  projectName: string;
  projectColour: string;
  inviterName: string;
  inviterEmail: string;
};
