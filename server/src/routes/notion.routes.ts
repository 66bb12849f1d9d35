import { MINUTE_MS } from '@nowlane/core';
import { Router } from 'express';
import type { ServerContext } from '../context';
import {
  handleConnectNotion,
  handleGetNotionStatus,
  handleListDatabases,
  handleReadPages,
} from '../controllers/notion.controller';
import { getSession } from '../middleware/authentication';
import { createRateLimit } from '../middleware/rateLimit';

/** Above Notion's own limit of three per second, so that an import never reaches it. */
const REQUESTS_PER_MINUTE = 300;

export function createNotionRouter(context: ServerContext): Router {
  const limitByUser = createRateLimit('notionRequestsPerUser', {
    windowMs: MINUTE_MS,
    limit: REQUESTS_PER_MINUTE,
    keyGenerator: (request) => getSession(request).userId,
  });

  return Router()
    .use(limitByUser)
    .get('/connection', handleGetNotionStatus(context))
    .post('/connection', handleConnectNotion(context))
    .get('/databases', handleListDatabases(context))
    .post('/pages', handleReadPages(context));
}
