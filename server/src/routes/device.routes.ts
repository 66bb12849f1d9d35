import { Router } from 'express';
import type { ServerContext } from '../context';
import { handleRegisterDevice } from '../controllers/device.controller';

export function createDeviceRouter(context: ServerContext): Router {
  return Router().post('/', handleRegisterDevice(context));
}
