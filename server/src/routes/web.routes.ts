import { existsSync } from 'node:fs';
import { join } from 'node:path';
import express, { Router } from 'express';

/** Expo puts a 32-digit content hash in the name of each bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

/** Serves the app's web build, and its `index.html` for every other page that a browser opens. */
export function createWebRouter(directory: string): Router {
  if (!existsSync(join(directory, 'index.html'))) {
    throw new Error(`WEB_DIRECTORY ${directory} has no index.html`);
  }
  const serveFiles = express.static(directory, {
    setHeaders(response, path) {
      const isHashed = HASHED_FILE_PATTERN.test(path);
      response.setHeader(
        'Cache-Control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  return Router().get(
    '/{*path}',
    // API calls skip the file system.
    (request, _response, next) => next(request.headers.authorization ? 'router' : undefined),
    serveFiles,
    (request, response, next) => {
      if (request.accepts('json', 'html') !== 'html') return next();
      response.set('Cache-Control', 'no-cache').vary('Accept');
      response.sendFile('index.html', { root: directory });
    },
  );
}
