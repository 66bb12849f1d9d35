import {
  idSchema,
  inviteReferenceSchema,
  inviteRequestSchema,
  inviteTokenSchema,
  parseInput,
} from '@nowlane/core';
import type { Request, RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authentication';
import {
  answerInvitation,
  getInvitation,
  listReceivedInvitations,
  listSentInvites,
  revokeInvite,
  sendInvite,
} from '../services/invite.service';
import { removeMember } from '../services/member.service';

function parseIdParameter(request: Request, name: string): string {
  return parseInput(idSchema, request.params[name], [name]);
}

export function handleListSentInvites(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const projectId = parseIdParameter(request, 'projectId');
    response.json(await listSentInvites(context, getSession(request).userId, projectId));
  };
}

export function handleSendInvite(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const projectId = parseIdParameter(request, 'projectId');
    const { email } = parseInput(inviteRequestSchema, request.body);
    response.json(await sendInvite(context, getSession(request).userId, { projectId, email }));
  };
}

export function handleRevokeInvite(context: ServerContext): RequestHandler {
  return async (request, response) => {
    await revokeInvite(context, getSession(request).userId, {
      id: parseIdParameter(request, 'inviteId'),
      projectId: parseIdParameter(request, 'projectId'),
    });
    response.status(204).end();
  };
}

export function handleRemoveMember(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const projectId = parseIdParameter(request, 'projectId');
    const memberId = parseIdParameter(request, 'memberId');
    await removeMember(context, getSession(request).userId, projectId, memberId);
    response.status(204).end();
  };
}

export function handleListInvitations(context: ServerContext): RequestHandler {
  return async (request, response) => {
    response.json(await listReceivedInvitations(context, getSession(request).userId));
  };
}

export function handlePreviewInvitation(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const reference = parseInput(inviteTokenSchema, request.body);
    response.json(await getInvitation(context, getSession(request).userId, reference));
  };
}

export function handleAnswerInvitation(
  context: ServerContext,
  status: 'accepted' | 'revoked',
): RequestHandler {
  return async (request, response) => {
    const reference = parseInput(inviteReferenceSchema, request.body);
    await answerInvitation(context, getSession(request).userId, reference, status);
    response.status(204).end();
  };
}
