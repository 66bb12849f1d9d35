import { codeRequestSchema, MINUTE_MS, parseInput } from '@nowlane/core';
import { Router, type RequestHandler } from 'express';
import type { ServerContext } from '../context';
import {
  handleCodeRequest,
  handleListProviders,
  handleSignOut,
  handleSocialSignIn,
  handleVerify,
} from '../controllers/auth.controller';
import { createSharedRateLimit } from '../middleware/rateLimit';

const SIGN_IN_WINDOW_MS = 15 * MINUTE_MS;

export function createAuthRouter(context: ServerContext, requireSession: RequestHandler[]): Router {
  const limitByIp = createSharedRateLimit(context, 'signInPerIp', {
    windowMs: SIGN_IN_WINDOW_MS,
    limit: context.config.RATE_LIMIT_SIGN_IN_PER_IP,
  });
  const limitByAddress = createSharedRateLimit(context, 'codesPerAddress', {
    windowMs: SIGN_IN_WINDOW_MS,
    limit: context.config.RATE_LIMIT_CODES_PER_ADDRESS,
    keyGenerator: (request) => parseInput(codeRequestSchema, request.body).email,
  });

  return Router()
    .post('/code', limitByIp, limitByAddress, handleCodeRequest(context))
    .post('/verify', limitByIp, handleVerify(context))
    .get('/providers', handleListProviders(context))
    .post('/social', limitByIp, handleSocialSignIn(context))
    .post('/sign-out', requireSession, handleSignOut(context));
}
