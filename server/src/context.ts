import type { Instant, Notification } from '@nowlane/core';
import type { RowWrite } from '@nowlane/core/sync';
import type { Router } from 'express';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { CalendarProvider } from './calendar/calendarProvider';
import type { Config } from './config/environment';
import type { IdentityEndpoints } from './identity/endpoints';
import type { IdentityProviders } from './identity/identityProviders';
import type { LiveRelay } from './live/liveRelay';
import type { NotionProvider } from './notion/notionProvider';
import type { CodeHasher } from './services/codeHasher';
import type { Mailer } from './services/mailer';
import type { ReceiptVerifier } from './services/receiptVerifier';
import type { PushSender } from './services/pushSender';

export type CommitEvent = { writes: RowWrite[]; newNotifications: Notification[] };

/** Runs after a write has committed, on the instance that made it. A failure is only logged. */
export type CommitListener = (event: CommitEvent) => void | Promise<void>;

/** Every instance runs every job, so `run` must be safe to run concurrently. */
export type Job = {
  name: string;
  intervalMs: number;
  /** `signal` is aborted at shutdown. */
  run: (context: ServerContext, signal: AbortSignal) => Promise<void>;
};

/** What an entry point may pass to `startServer`. External providers belong here. */
export type ServerDependencies = {
  calendarProvider?: CalendarProvider;
  /** Without it, the app offers Notion's CSV export instead of a connection. */
  notionProvider?: NotionProvider;
  logger?: Logger;
  mailer?: Mailer;
  identityEndpoints?: IdentityEndpoints;
  /** Without it, the server accepts no receipt. */
  receiptVerifier?: ReceiptVerifier;
  pushSender?: PushSender;
  getNow?: () => Instant;
  /** The periodic jobs of this instance; all of them by default. */
  jobs?: readonly Job[];
  /** Mounted at the root, after the JSON body parser and before the API. */
  createExtraRouter?: (context: ServerContext) => Router;
};

/** The first argument of every service function. */
export type ServerContext = ServerDependencies & {
  config: Config;
  calendarProvider: CalendarProvider;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  getNow: () => Instant;
  pool: pg.Pool;
  codeHasher: CodeHasher;
  identityProviders: IdentityProviders;
  liveRelay: LiveRelay;
  commitListeners: Set<CommitListener>;
};
