import {
  codeRequestSchema,
  parseInput,
  socialSignInRequestSchema,
  verifyRequestSchema,
} from '@nowlane/core';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authentication';
import { sendSignInCode, verifySignInCode } from '../services/auth.service';
import { signInWithIdentity } from '../services/identity.service';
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

export function handleListProviders(context: ServerContext): RequestHandler {
  return (_request, response) => {
    response.json(Object.keys(context.identityProviders));
  };
}

export function handleSocialSignIn(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const signInRequest = parseInput(socialSignInRequestSchema, request.body);
    response.json(await signInWithIdentity(context, signInRequest));
  };
}
