import { parseInput } from '@nowlane/core';
import { notionConnectionSchema, notionPageQuerySchema } from '@nowlane/core/import';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authentication';
import {
  connectNotion,
  getNotionStatus,
  listNotionDatabases,
  readNotionPages,
} from '../services/notion.service';

export function handleGetNotionStatus(context: ServerContext): RequestHandler {
  return async (request, response) => {
    response.json(await getNotionStatus(context, getSession(request).userId));
  };
}

export function handleConnectNotion(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const connection = parseInput(notionConnectionSchema, request.body);
    response.json(await connectNotion(context, getSession(request).userId, connection));
  };
}

export function handleListDatabases(context: ServerContext): RequestHandler {
  return async (request, response) => {
    response.json(await listNotionDatabases(context, getSession(request).userId));
  };
}

export function handleReadPages(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const query = parseInput(notionPageQuerySchema, request.body);
    response.json(await readNotionPages(context, getSession(request).userId, query));
  };
}
