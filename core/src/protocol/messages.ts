import type { PushMessage } from '../alerts';
import type { Mutation } from '../model';
import type { RowKey, RowLists } from '../rows';
import type { Instant } from '../time';

/** The `error` member of every failed response and refused mutation. */
export type ErrorDetail = { code: string; message: string; details?: unknown };

/** Error code of the 409 response to a cursor from another database epoch. */
export const CURSOR_INVALID = 'CURSOR_INVALID';

export type PushRequest = { cursor?: string | null; mutations: Mutation[] };

export type MutationResult =
  { id: string; status: 200 } | { id: string; status: 400 | 403 | 404; error: ErrorDetail };

export type PushResponse = { results: MutationResult[]; serverTime: Instant };

export type PullResponse = {
  rows: RowLists;
  removals: RowKey[];
  cursor: string;
  hasMore: boolean;
  /** The number of rows and removals after this page; present when `hasMore` is true. */
  remainingCount?: number;
  serverTime: Instant;
};

export const LIVE_CHANNEL_PATH = '/live';

/** WebSocket close code for a missing, unknown or revoked token. */
export const LIVE_UNAUTHORIZED_CLOSE_CODE = 4401;

/** The first and only message that a client sends on the live channel. */
export type LiveClientMessage = { type: 'auth'; token: string };

/** `ready` confirms authentication; `pull` reports that the user's rows have changed. */
export type LiveServerMessage =
  | { type: 'ready' }
  | { type: 'pull' }
  | { type: 'push'; message: PushMessage }
  | { type: 'accountDeleted' }
  /** A resource outside sync has changed. */
  | { type: 'entitlement' | 'invites' };
