import { INVITATION_PATH } from '@nowlane/core';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../config/logger';

const URL_SECRET_PATTERN = new RegExp(`(?<=^/${INVITATION_PATH}/).*|\\?.*`);

/** Logs no header, query string, invitation token or body, because each can hold a secret. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl }: Request) => ({
        method,
        path: originalUrl.replace(URL_SECRET_PATTERN, ''),
      }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
