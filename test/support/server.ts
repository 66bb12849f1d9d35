import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import {
  parseConfig,
  startServer,
  type Environment,
  type RunningServer,
  type ServerDependencies,
} from '@nowlane/server';

const UNLIMITED_COUNT = '1000000000';

export const UNLIMITED_RATE_ENVIRONMENT: Environment = {
  RATE_LIMIT_CODES_PER_ADDRESS: UNLIMITED_COUNT,
  RATE_LIMIT_SIGN_IN_PER_IP: UNLIMITED_COUNT,
  RATE_LIMIT_REQUESTS_PER_SESSION: UNLIMITED_COUNT,
};

export function createTestEnvironment(databaseUrl: string): Environment {
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    PORT: '0',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Nowlane <hello@nowlane.test>',
    LOG_LEVEL: 'error',
    ...UNLIMITED_RATE_ENVIRONMENT,
  };
}

/** Starts a server on a free port. Mail is discarded unless `SMTP_URL` or `mailer` is given. */
export function startTestServer(
  databaseUrl: string,
  environment: Environment = {},
  dependencies: ServerDependencies = {},
): Promise<RunningServer> {
  const config = parseConfig({
    ...createTestEnvironment(databaseUrl),
    ...environment,
  });
  const mailer = environment.SMTP_URL ? undefined : { sendMail: () => Promise.resolve() };
  return startServer(config, { mailer, ...dependencies });
}

/** Runs the production entry point under Node with `nodeArguments`, and discards its log. */
export async function spawnServerProcess(
  nodeArguments: string[],
  environment: Environment,
): Promise<{ child: ChildProcess; url: string }> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const logLines = createInterface(child.stdout!);
  for await (const line of logLines) {
    if (!line.includes('Server is listening')) continue;
    logLines.close();
    child.stdout!.resume();
    return { child, url: JSON.parse(line).url };
  }
  throw new Error('The server process ended before it listened');
}
