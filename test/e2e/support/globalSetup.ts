import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { FullConfig } from '@playwright/test';

/** Starts the server on a free port and publishes its address as `E2E_BASE_URL`. */
export default async function startE2eServer(config: FullConfig): Promise<() => Promise<void>> {
  const server = fork('test/e2e/support/serve.ts', {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TZ: config.projects[0]?.use.timezoneId },
  });
  const serverExit = once(server, 'exit');
  const [url] = await Promise.race([once(server, 'message'), serverExit]);
  if (typeof url !== 'string') throw new Error(`The server exited with code ${url}`);
  process.env.E2E_BASE_URL = url;

  return async () => {
    server.kill('SIGINT');
    await serverExit;
  };
}
