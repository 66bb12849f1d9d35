import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authentication';
import { getEntitlement } from '../services/entitlement.service';

export function handleGetEntitlement(context: ServerContext): RequestHandler {
  return async (request, response) => {
    response.json(await getEntitlement(context, getSession(request).userId));
  };
}
