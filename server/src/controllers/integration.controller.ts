import { idSchema, parseInput } from '@nowlane/core';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authentication';
import { listIntegrations, revokeIntegrations } from '../services/integration.service';

export function handleListIntegrations(context: ServerContext): RequestHandler {
  return async (request, response) => {
    response.json(await listIntegrations(context, getSession(request).userId));
  };
}

export function handleDisconnect(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const integrationId = parseInput(idSchema, request.params.integrationId, ['integrationId']);
    await revokeIntegrations(context, getSession(request).userId, integrationId);
    response.status(204).end();
  };
}
