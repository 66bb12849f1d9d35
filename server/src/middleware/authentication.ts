import { MINUTE_MS } from '@nowlane/core';
import type { Request, RequestHandler } from 'express';
import type { ServerContext } from '../context';
import type { Session } from '../repositories/session.repository';
import { authenticateToken } from '../services/session.service';
import { createRateLimit } from './rateLimit';

const sessionsByRequest = new WeakMap<Request, Session>();

export function getSession(request: Request): Session {
  const session = sessionsByRequest.get(request);
  if (!session) throw new Error(`The route ${request.baseUrl} has no session guard`);
  return session;
}

/** Resolves the bearer token for `getSession`, and limits the request rate of each session. */
export function createSessionGuard(context: ServerContext): RequestHandler[] {
  return [
    async (request, _response, next) => {
      const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
      sessionsByRequest.set(request, await authenticateToken(context, token));
      next();
    },
    createRateLimit('requestsPerSession', {
      windowMs: MINUTE_MS,
      limit: context.config.RATE_LIMIT_REQUESTS_PER_SESSION,
      keyGenerator: (request) => getSession(request).id,
    }),
  ];
}
