import { deviceRegistrationSchema, parseInput } from '@nowlane/core';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authentication';
import { registerDevice } from '../services/push.service';

export function handleRegisterDevice(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const registration = parseInput(deviceRegistrationSchema, request.body);
    await registerDevice(context, getSession(request), registration);
    response.status(204).end();
  };
}
