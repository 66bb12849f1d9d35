import {
  LIVE_CHANNEL_PATH,
  LIVE_UNAUTHORIZED_CLOSE_CODE,
  type LiveClientMessage,
  type LiveServerMessage,
} from '@nowlane/core';
import { createEmitter } from '../services/emitter';
import { getRetryDelayMs } from './backoff';
import type { Authorization } from './httpClient';

export type LiveChannel = {
  /** Opens a new socket in place of the current one, and reconnects until `disconnect`. */
  connect: () => void;
  disconnect: () => void;
  subscribe: (listener: (message: LiveServerMessage) => void) => () => void;
};

export function createLiveChannel(
  apiUrl: string,
  { token, onUnauthorized }: Authorization,
): LiveChannel {
  const emitter = createEmitter<LiveServerMessage>();
  let activeSocket: WebSocket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(retryTimer);
    if (!activeSocket) return;
    activeSocket.onmessage = null;
    activeSocket.onclose = null;
    activeSocket.close();
    activeSocket = null;
  }

  function openSocket(): void {
    if (activeSocket?.readyState === WebSocket.CONNECTING) return;
    closeSocket();
    const socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_CHANNEL_PATH);
    activeSocket = socket;
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'auth', token } satisfies LiveClientMessage));
    socket.onmessage = (event) => {
      failureCount = 0;
      const message = JSON.parse(String(event.data)) as LiveServerMessage;
      emitter.emitEvent(message);
    };
    socket.onclose = ({ code }) => {
      if (code === LIVE_UNAUTHORIZED_CLOSE_CODE) return onUnauthorized?.();
      retryTimer = setTimeout(openSocket, getRetryDelayMs(++failureCount));
    };
  }

  return {
    connect: openSocket,
    disconnect: closeSocket,
    subscribe: emitter.subscribe,
  };
}
