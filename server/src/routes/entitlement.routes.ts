import { Router } from 'express';
import type { ServerContext } from '../context';
import {
  handleGetEntitlement,
  handleListPlans,
  handleRedeemReceipt,
} from '../controllers/entitlement.controller';

export function createEntitlementRouter(context: ServerContext): Router {
  return Router()
    .get('/', handleGetEntitlement(context))
    .get('/plans', handleListPlans())
    .post('/receipts', handleRedeemReceipt(context));
}
