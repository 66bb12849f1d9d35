import { ServiceError } from '@nowlane/core';
import type { NextFunction, Request, Response } from 'express';

export function handleUnknownRoute(request: Request): never {
  throw new ServiceError('NOT_FOUND', `No route matches ${request.method} ${request.path}`);
}

function toServiceError(error: Error): ServiceError {
  if (error instanceof ServiceError) return error;
  // Express and its middleware mark a fault of the request with a 4xx `status`.
  if ('status' in error && typeof error.status === 'number' && error.status < 500) {
    return new ServiceError('MALFORMED_REQUEST', error.message, { status: error.status });
  }
  return new ServiceError('INTERNAL_ERROR', 'The server could not complete the request');
}

export function handleError(
  error: Error,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);
  const serviceError = toServiceError(error);
  if (serviceError.status >= 500) response.err = error;
  if (serviceError.status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(serviceError.status).json({ error: serviceError.toDetail() });
}
