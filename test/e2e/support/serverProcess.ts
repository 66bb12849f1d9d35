import { fork } from 'node:child_process';
import { once } from 'node:events';

type ServerProcess = { url: string; stopServer: () => Promise<void> };

/** Starts `serve.ts` on a free port. `environment` must name a `WEB_DIRECTORY`. */
export async function startServerProcess(environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const server = fork('test/e2e/support/serve.ts', {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...environment },
  });
  const serverExit = once(server, 'exit');
  const [url] = await Promise.race([once(server, 'message'), serverExit]);
  if (typeof url !== 'string') throw new Error(`The server exited with code ${url}`);

  return {
    url,
    async stopServer() {
      server.kill('SIGINT');
      await serverExit;
    },
  };
}
