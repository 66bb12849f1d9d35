import { MINUTE_MS } from '@nowlane/core';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { handleConnectCalendar, handleListEvents } from '../controllers/calendar.controller';
import { getSession } from '../middleware/authentication';
import { createRateLimit } from '../middleware/rateLimit';

/** Each request downloads feeds from other hosts. */
const REQUESTS_PER_MINUTE = 30;

export function createCalendarRouter(context: ServerContext): Router {
  const limitByUser = createRateLimit('calendarRequestsPerUser', {
    windowMs: MINUTE_MS,
    limit: REQUESTS_PER_MINUTE,
    keyGenerator: (request) => getSession(request).userId,
  });

  return Router()
    .use(limitByUser)
    .post('/connections', handleConnectCalendar(context))
    .get('/events', handleListEvents(context));
}
