import type { Server } from 'node:http';
import {
  LIVE_CHANNEL_PATH,
  LIVE_UNAUTHORIZED_CLOSE_CODE,
  parseInput,
  ServiceError,
  type LiveServerMessage,
} from '@nowlane/core';
import { WebSocketServer, type WebSocket } from 'ws';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { authenticateToken } from '../services/session.service';
import type { LiveEvent } from './liveRelay';

const AUTH_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_MESSAGE_BYTES = 1_024;
const INTERNAL_ERROR_CLOSE_CODE = 1011;
const SERVICE_RESTART_CLOSE_CODE = 1012;

const authMessageSchema = z.object({ type: z.literal('auth'), token: z.string() });

function sendMessage(socket: WebSocket, message: LiveServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** Terminates a socket that does not answer one ping before the next is due. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(timer));
}

/** Serves the WebSocket that tells devices to pull. Returns a function that closes it. */
export function attachLiveChannel(context: ServerContext, httpServer: Server): () => void {
  const server = new WebSocketServer({
    noServer: true,
    path: LIVE_CHANNEL_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const sessionIdsByUser = new Map<string, Map<WebSocket, string>>();

  async function authenticateSocket(socket: WebSocket, text: string): Promise<void> {
    const { token } = parseInput(authMessageSchema, JSON.parse(text));
    const { id, userId } = await authenticateToken(context, token);
    if (socket.readyState !== socket.OPEN) return;

    const sessionIds = sessionIdsByUser.get(userId) ?? new Map<WebSocket, string>();
    sessionIdsByUser.set(userId, sessionIds.set(socket, id));
    socket.on('close', () => {
      sessionIds.delete(socket);
      if (sessionIds.size === 0) sessionIdsByUser.delete(userId);
    });
    sendMessage(socket, { type: 'ready' });
  }

  function acceptSocket(socket: WebSocket): void {
    const authTimer = setTimeout(() => socket.terminate(), AUTH_TIMEOUT_MS);
    startHeartbeat(socket);
    socket.on('error', (error) => context.logger.debug({ err: error }, 'Live socket failed'));
    socket.on('close', () => clearTimeout(authTimer));
    socket.once('message', (data) => {
      clearTimeout(authTimer);
      authenticateSocket(socket, String(data)).catch((error: unknown) => {
        const isRefused = error instanceof ServiceError || error instanceof SyntaxError;
        if (!isRefused) context.logger.error({ err: error }, 'Live authentication failed');
        socket.close(isRefused ? LIVE_UNAUTHORIZED_CLOSE_CODE : INTERNAL_ERROR_CLOSE_CODE);
      });
    });
  }

  function deliverEvent(event: LiveEvent): void {
    for (const [socket, sessionId] of sessionIdsByUser.get(event.userId) ?? []) {
      if (sessionId === event.exceptSessionId) continue;
      if (event.sessionId !== undefined && sessionId !== event.sessionId) continue;
      if (event.type === 'send') sendMessage(socket, event.message);
      else socket.close(LIVE_UNAUTHORIZED_CLOSE_CODE);
    }
  }

  httpServer.on('upgrade', (request, socket, head) => {
    server.handleUpgrade(request, socket, head, acceptSocket);
  });
  context.liveRelay.on('event', deliverEvent);
  // A client that reconnects authenticates and pulls, which covers missed revocations and hints.
  context.liveRelay.on('reconnect', () => {
    for (const socket of server.clients) socket.close(SERVICE_RESTART_CLOSE_CODE);
  });

  return () => {
    server.close();
    for (const socket of server.clients) socket.terminate();
  };
}
