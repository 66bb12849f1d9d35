import { DAY_MS } from '@nowlane/core';
import { Router } from 'express';
import type { ServerContext } from '../context';
import {
  handleAnswerInvitation,
  handleListInvitations,
  handleListSentInvites,
  handlePreviewInvitation,
  handleRemoveMember,
  handleRevokeInvite,
  handleSendInvite,
} from '../controllers/sharing.controller';
import { getSession } from '../middleware/authentication';
import { createSharedRateLimit } from '../middleware/rateLimit';

export function createProjectRouter(context: ServerContext): Router {
  const limitByUser = createSharedRateLimit(context, 'invitesPerUser', {
    windowMs: DAY_MS,
    limit: context.config.RATE_LIMIT_INVITES_PER_USER,
    keyGenerator: (request) => getSession(request).userId,
  });

  return Router()
    .get('/:projectId/invites', handleListSentInvites(context))
    .post('/:projectId/invites', limitByUser, handleSendInvite(context))
    .delete('/:projectId/invites/:inviteId', handleRevokeInvite(context))
    .delete('/:projectId/members/:memberId', handleRemoveMember(context));
}

/** Tokens are sent in the body, which is never logged. */
export function createInviteRouter(context: ServerContext): Router {
  return Router()
    .get('/', handleListInvitations(context))
    .post('/preview', handlePreviewInvitation(context))
    .post('/accept', handleAnswerInvitation(context, 'accepted'))
    .post('/decline', handleAnswerInvitation(context, 'revoked'));
}
