import { createSessionGuard, getSession, type ServerContext } from '@nowlane/server';
import { Router } from 'express';
import { expireTrial } from '../demo/seedDemoAccounts';

export function createBillingRouter(context: ServerContext): Router {
  return Router().post(
    '/dev/expire-plan',
    ...createSessionGuard(context),
    async (request, response) => {
      const { userId } = getSession(request);
      await expireTrial(context, userId);
      context.liveRelay.publish({ type: 'send', userId, message: { type: 'entitlement' } });
      response.status(204).end();
    },
  );
}
