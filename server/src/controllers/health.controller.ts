import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { assertHealthy } from '../services/health.service';

export function handleGetHealth(context: ServerContext): RequestHandler {
  return async (_request, response) => {
    await assertHealthy(context);
    response.json({ status: 'ok' });
  };
}
