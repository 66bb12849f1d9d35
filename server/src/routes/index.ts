import { Router } from 'express';
import type { ServerContext } from '../context';
import { handleDeleteAccount } from '../controllers/account.controller';
import { handleGetHealth } from '../controllers/health.controller';
import { createSessionGuard } from '../middleware/authentication';
import { createAuthRouter } from './auth.routes';
import { createCalendarRouter } from './calendar.routes';
import { createDeviceRouter } from './device.routes';
import { createEntitlementRouter } from './entitlement.routes';
import { createIntegrationRouter } from './integration.routes';
import { createNotionRouter } from './notion.routes';
import { createInviteRouter, createProjectRouter } from './sharing.routes';
import { createSyncRouter } from './sync.routes';
import { createWebRouter } from './web.routes';

export function createRootRouter(context: ServerContext): Router {
  const requireSession = createSessionGuard(context);
  const router = Router();

  router.get('/health', handleGetHealth(context));
  if (context.createExtraRouter) router.use(context.createExtraRouter(context));
  // Before the API, because a screen of the app can have the same path as a resource.
  if (context.config.WEB_DIRECTORY) router.use(createWebRouter(context.config.WEB_DIRECTORY));

  router.use('/sync', requireSession, createSyncRouter(context));
  router.use('/auth', createAuthRouter(context, requireSession));
  router.delete('/account', requireSession, handleDeleteAccount(context));
  router.use('/projects', requireSession, createProjectRouter(context));
  router.use('/calendar', requireSession, createCalendarRouter(context));
  router.use('/integrations', requireSession, createIntegrationRouter(context));
  router.use('/notion', requireSession, createNotionRouter(context));
  router.use('/invites', requireSession, createInviteRouter(context));
  router.use('/devices', requireSession, createDeviceRouter(context));
  router.use('/entitlement', requireSession, createEntitlementRouter(context));
  return router;
}
