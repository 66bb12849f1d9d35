import { Router } from 'express';
import type { ServerContext } from '../context';
import { handlePull, handlePush } from '../controllers/sync.controller';

export function createSyncRouter(context: ServerContext): Router {
  return Router().get('/', handlePull(context)).post('/', handlePush(context));
}
