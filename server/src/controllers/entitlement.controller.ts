import { parseInput, receiptRequestSchema } from '@nowlane/core';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authentication';
import { PLAN_OFFERS, redeemReceipt } from '../services/billing.service';
import { getEntitlement } from '../services/entitlement.service';

export function handleGetEntitlement(context: ServerContext): RequestHandler {
  return async (request, response) => {
    response.json(await getEntitlement(context, getSession(request).userId));
  };
}

export function handleListPlans(): RequestHandler {
  return (_request, response) => {
    response.json(PLAN_OFFERS);
  };
}

export function handleRedeemReceipt(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const { receipt } = parseInput(receiptRequestSchema, request.body);
    response.json(await redeemReceipt(context, getSession(request).userId, receipt));
  };
}
