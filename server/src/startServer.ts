import { once } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';
import { createApp } from './app';
import { createFeedProvider } from './calendar/feedProvider';
import type { Config } from './config/environment';
import { createLogger } from './config/logger';
import type { ServerContext, ServerDependencies } from './context';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { createHttpServer, drainRequests } from './httpServer';
import { createIdentityProviders } from './identity/identityProviders';
import { JOBS } from './jobs';
import { startJobs } from './jobs/scheduler';
import { attachLiveChannel } from './live/liveChannel';
import { LiveRelay } from './live/liveRelay';
import { createCodeHasher } from './services/codeHasher';
import { createSmtpMailer } from './services/mailer';
import { pushNotifications } from './services/push.service';
import { createLivePushSender } from './services/pushSender';

export type RunningServer = {
  url: string;
  context: ServerContext;
  /** Lets requests and jobs in progress finish, then releases every resource. */
  close: () => Promise<void>;
};

function createContext(config: Config, dependencies: ServerDependencies = {}): ServerContext {
  const logger = dependencies.logger ?? createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const liveRelay = new LiveRelay(config.DATABASE_URL, pool, logger);
  return {
    ...dependencies,
    config,
    logger,
    pool,
    calendarProvider: dependencies.calendarProvider ?? createFeedProvider(),
    mailer: dependencies.mailer ?? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    getNow: dependencies.getNow ?? (() => new Date().toISOString()),
    codeHasher: createCodeHasher(),
    liveRelay,
    pushSender: dependencies.pushSender ?? createLivePushSender(liveRelay),
    identityProviders: createIdentityProviders(config, dependencies.identityEndpoints),
    commitListeners: new Set(),
  };
}

async function closeContext(context: ServerContext): Promise<void> {
  await context.liveRelay.close();
  await Promise.all([
    context.pool.end(),
    context.codeHasher.close(),
    context.calendarProvider.close(),
  ]);
}

async function serveContext(context: ServerContext): Promise<RunningServer> {
  const { HOST, PORT } = context.config;
  await context.liveRelay.connect();
  context.commitListeners.add(({ newNotifications }) =>
    pushNotifications(context, newNotifications),
  );
  const server = createHttpServer(createApp(context));
  const closeLiveChannel = attachLiveChannel(context, server);
  await once(server.listen(PORT, HOST), 'listening');
  const stopJobs = startJobs(context, context.jobs ?? JOBS);

  async function shutDown(): Promise<void> {
    closeLiveChannel();
    await Promise.all([drainRequests(server), stopJobs()]);
    await closeContext(context);
  }

  let shutdown: Promise<void> | undefined;
  const { port } = server.address() as AddressInfo;
  const url = `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`;
  return { url, context, close: () => (shutdown ??= shutDown()) };
}

/** Migrates the database, listens, attaches the live channel and starts the jobs. */
export async function startServer(
  config: Config,
  dependencies: ServerDependencies = {},
): Promise<RunningServer> {
  const context = createContext(config, dependencies);
  try {
    await migrateDatabase(config.DATABASE_URL, context.logger);
    return await serveContext(context);
  } catch (error) {
    await closeContext(context);
    throw error;
  }
}
