import { codeRequestSchema, parseInput, verifyRequestSchema } from '@nowlane/core';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authentication';
import { sendSignInCode, verifySignInCode } from '../services/auth.service';
import { revokeSession } from '../services/session.service';

export function handleCodeRequest(context: ServerContext): RequestHandler {
  return async (request, response) => {
    await sendSignInCode(context, parseInput(codeRequestSchema, request.body).email);
    response.status(204).end();
  };
}

export function handleVerify(context: ServerContext): RequestHandler {
  return async (request, response) => {
    response.json(await verifySignInCode(context, parseInput(verifyRequestSchema, request.body)));
  };
}

export function handleSignOut(context: ServerContext): RequestHandler {
  return async (request, response) => {
    await revokeSession(context, getSession(request));
    response.status(204).end();
  };
}
