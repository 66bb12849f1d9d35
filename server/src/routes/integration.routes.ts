import { Router } from 'express';
import type { ServerContext } from '../context';
import { handleDisconnect, handleListIntegrations } from '../controllers/integration.controller';

export function createIntegrationRouter(context: ServerContext): Router {
  return Router()
    .get('/', handleListIntegrations(context))
    .delete('/:integrationId', handleDisconnect(context));
}
