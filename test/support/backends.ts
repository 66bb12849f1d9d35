import { once } from 'node:events';
import {
  LIVE_CHANNEL_PATH,
  LIVE_UNAUTHORIZED_CLOSE_CODE,
  MINUTE_MS,
  type Entitlement,
  type SignInResponse,
} from '@nowlane/core';
import type { WriteDraft } from '@nowlane/core/sync';
import {
  purgeExpiredData,
  rotateEpoch,
  runWrite,
  saveEntitlement,
  signInAccount,
  type Environment,
  type MailMessage,
  type RunningServer,
  type ServerDependencies,
} from '@nowlane/server';
import { WebSocket } from 'ws';
import { FakeApi, type ApiRequest, type ApiResponse, type LiveListener } from '../fakes/fakeApi';
import { createTestDatabase } from './database';
import { startTestServer } from './server';

/** The server's clock, which moves only when a test advances it. */
export class TestClock {
  private epochMs = Date.parse('2027-01-11T08:00:00Z');

  getNow = () => new Date(this.epochMs).toISOString();

  /** Returns the new time. */
  advance(durationMs = MINUTE_MS): string {
    this.epochMs += durationMs;
    return this.getNow();
  }
}

/** An implementation of the API, with the operations that only its operator can perform. */
export type Backend = {
  clock: TestClock;
  sendRequest: (request: ApiRequest) => Promise<ApiResponse>;
  subscribe: (token: string, listener: LiveListener) => Promise<unknown>;
  signIn: (email: string, timezone: string) => Promise<SignInResponse>;
  getSignInCode: (email: string) => string | undefined;
  editRows: (edit: (draft: WriteDraft) => void) => Promise<void>;
  saveEntitlement: (entitlement: Entitlement) => Promise<unknown>;
  purgeTombstones: () => Promise<unknown>;
  rotateEpoch: () => Promise<void>;
  close: () => Promise<void>;
};

export type ServerBackend = Backend & {
  servers: RunningServer[];
  getLatestMail: (email: string) => MailMessage | undefined;
};

export async function startFakeBackend(): Promise<Backend> {
  const clock = new TestClock();
  const api = new FakeApi(clock.getNow);
  return {
    clock,
    sendRequest: (request) => api.sendRequest(request),
    subscribe: async (token, listener) => api.subscribe(token, listener),
    signIn: (email, timezone) => api.signIn(email, timezone),
    getSignInCode: (email) => api.getSignInCode(email),
    editRows: (edit) => api.editRows(edit),
    saveEntitlement: async (entitlement) =>
      api.database.entitlements.set(entitlement.userId, entitlement),
    purgeTombstones: () => api.purgeTombstones(),
    rotateEpoch: async () => api.database.rotateEpoch(clock.getNow()),
    close: () => Promise.resolve(),
  };
}

export async function sendHttpRequest(
  url: string,
  { method, path, token, body }: ApiRequest,
): Promise<ApiResponse> {
  const response = await fetch(url + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  return {
    status: response.status,
    body: response.status === 204 ? undefined : await response.json(),
  };
}

/** Opens the live channel and sends `firstMessage`. */
export async function openLiveSocket(url: string, firstMessage: string): Promise<WebSocket> {
  const socket = new WebSocket(url.replace(/^http/, 'ws') + LIVE_CHANNEL_PATH);
  await once(socket, 'open');
  socket.send(firstMessage);
  return socket;
}

async function subscribeToServer(
  url: string,
  token: string,
  listener: LiveListener,
): Promise<void> {
  const socket = await openLiveSocket(url, JSON.stringify({ type: 'auth', token }));
  socket.on('message', (data) => JSON.parse(String(data)).type === 'pull' && listener('pull'));
  socket.on('close', (code) => code === LIVE_UNAUTHORIZED_CLOSE_CODE && listener('revoked'));
  await once(socket, 'message');
}

/** Starts instances, without jobs, on one new database. Consecutive calls go to different instances. */
export async function startServerBackend(
  instanceCount: number,
  environment: Environment = {},
  dependencies: ServerDependencies = {},
): Promise<ServerBackend> {
  const clock = new TestClock();
  const database = await createTestDatabase();
  const latestMails = new Map<string, MailMessage>();
  const mailer = { sendMail: async (mail: MailMessage) => void latestMails.set(mail.to, mail) };
  const servers = await Promise.all(
    Array.from({ length: instanceCount }, () =>
      startTestServer(database.url, environment, {
        mailer,
        getNow: clock.getNow,
        jobs: [],
        ...dependencies,
      }),
    ),
  );

  let callCount = 0;
  function getNextServer(): RunningServer {
    return servers[callCount++ % servers.length]!;
  }

  return {
    clock,
    servers,
    sendRequest: (request) => sendHttpRequest(getNextServer().url, request),
    subscribe: (token, listener) => subscribeToServer(getNextServer().url, token, listener),
    signIn: (email, timezone) => signInAccount(getNextServer().context, { email, timezone }),
    getLatestMail: (email) => latestMails.get(email),
    getSignInCode: (email) => latestMails.get(email)?.text.match(/\d{6}/)?.[0],
    editRows: (edit) =>
      runWrite(getNextServer().context, { actorId: null }, ({ editRows }) => editRows(edit)),
    saveEntitlement: (entitlement) => saveEntitlement(getNextServer().context.pool, entitlement),
    purgeTombstones: () => Promise.all(servers.map(({ context }) => purgeExpiredData(context))),
    rotateEpoch: () => rotateEpoch(getNextServer().context.pool, clock.getNow()),
    async close() {
      await Promise.all(servers.map((server) => server.close()));
      await database.drop();
    },
  };
}
