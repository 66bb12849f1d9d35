import { parseInput } from '@nowlane/core';
import { parsePushEnvelope } from '@nowlane/core/sync';
import type { RequestHandler } from 'express';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authentication';
import { pullChanges, pushMutations } from '../services/sync.service';

const pullQuerySchema = z.object({ since: z.string().optional() });

export function handlePush(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const envelope = parsePushEnvelope(request.body);
    response.json(await pushMutations(context, getSession(request), envelope));
  };
}

export function handlePull(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    response.json(await pullChanges(context, getSession(request), since));
  };
}
