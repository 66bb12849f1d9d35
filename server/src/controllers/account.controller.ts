import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authentication';
import { deleteAccount } from '../services/accountDeletion.service';

export function handleDeleteAccount(context: ServerContext): RequestHandler {
  return async (request, response) => {
    await deleteAccount(context, getSession(request).userId);
    response.status(204).end();
  };
}
