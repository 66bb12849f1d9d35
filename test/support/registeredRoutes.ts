import { createApp, type ServerContext } from '@nowlane/server';
import { Router } from 'express';
import { vi } from 'vitest';

const METHODS = ['use', 'all', 'get', 'post', 'put', 'patch', 'delete'];

/**
 * Returns each route as "METHOD /path". Express keeps no list of mount paths, so this records the
 * calls that `createApp` makes.
 */
export function listRegisteredRoutes(context: ServerContext): string[] {
  const spies = METHODS.map((method) => ({ method, spy: vi.spyOn(Router.prototype, method) }));
  const app = createApp(context);
  const calls = spies.flatMap(({ method, spy: { mock } }) =>
    mock.calls.map((values, index) => ({ method, values, router: mock.contexts[index] })),
  );
  for (const { spy } of spies) spy.mockRestore();

  function listRoutes(router: unknown, prefix: string): string[] {
    return calls
      .filter((call) => call.router === router)
      .flatMap(({ method, values }) => {
        const path = (prefix + (typeof values[0] === 'string' ? values[0] : '')).replace(/\/$/, '');
        return method === 'use'
          ? values.flat().flatMap((handler) => listRoutes(handler, path))
          : [`${method.toUpperCase()} ${path}`];
      });
  }
  return listRoutes(app.router, '');
}
