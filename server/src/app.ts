import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerContext } from './context';
import { handleError, handleUnknownRoute } from './middleware/errorHandler';
import { createJsonParser } from './middleware/jsonBody';
import { createRequestLogger } from './middleware/requestLogger';
import { createRootRouter } from './routes';

const PREFLIGHT_MAX_AGE_SEC = 7_200;

export function createApp(context: ServerContext): Express {
  const { CORS_ORIGINS, TRUST_PROXY } = context.config;
  const app = express();
  app.set('trust proxy', TRUST_PROXY);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  // TLS ends at a proxy; upgrading requests would break a server that is reached over plain HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(
    cors({
      origin: CORS_ORIGINS.includes('*') ? '*' : CORS_ORIGINS,
      exposedHeaders: ['Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SEC,
    }),
  );
  app.use(compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createJsonParser('bytesPerPush'));
  app.use(createRootRouter(context));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
