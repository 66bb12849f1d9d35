import { ServiceError, toEpochMs, toInstant } from '@nowlane/core';
import type { RequestHandler } from 'express';
import { rateLimit, type ClientRateLimitInfo, type Options, type Store } from 'express-rate-limit';
import type { ServerContext } from '../context';
import { addHits, deleteWindow } from '../repositories/rateLimit.repository';

/** Without `keyGenerator`, requests are counted per IP address. */
type RateLimitOptions = { windowMs: number; limit: number } & Partial<
  Pick<Options, 'keyGenerator' | 'store'>
>;

/** Counts in the memory of this instance. */
export function createRateLimit(name: string, options: RateLimitOptions): RequestHandler {
  return rateLimit({
    ...options,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler(_request, _response, next) {
      const message = `The rate limit ${name} (${options.limit}) is exceeded`;
      const details = { limit: name, max: options.limit };
      next(new ServiceError('RATE_LIMITED', message, { details }));
    },
  });
}

function createDatabaseStore(context: ServerContext, limitName: string, windowMs: number): Store {
  async function countHits(key: string, hitCount: number): Promise<ClientRateLimitInfo> {
    const now = context.getNow();
    const resetsAt = toInstant(toEpochMs(now) + windowMs);
    const window = await addHits(context.pool, { limitName, key }, now, { hitCount, resetsAt });
    return { totalHits: window.hitCount, resetTime: new Date(window.resetsAt) };
  }

  return {
    prefix: limitName,
    increment: (key) => countHits(key, 1),
    async decrement(key) {
      await countHits(key, -1);
    },
    resetKey: (key) => deleteWindow(context.pool, { limitName, key }),
  };
}

/** Counts in PostgreSQL, so the limit holds across instances and restarts. */
export function createSharedRateLimit(
  context: ServerContext,
  name: string,
  options: RateLimitOptions,
): RequestHandler {
  const store = createDatabaseStore(context, name, options.windowMs);
  return createRateLimit(name, { ...options, store });
}
