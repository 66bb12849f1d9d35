import type { PushMessage } from '@nowlane/core';
import type { LiveChannel } from '@nowlane/mobile/src/api/liveChannel';
import { createLivePush, type Push, type PushHandler } from '@nowlane/mobile/src/services/push';

type PushEvent = 'onReceive' | 'onOpen';

const handlers: Record<PushEvent, Set<PushHandler>> = { onReceive: new Set(), onOpen: new Set() };

export function emitScriptedPush(event: PushEvent, message: PushMessage): void {
  for (const handler of handlers[event]) handler(message);
}

/** Delivers the pushes of the real channel, and also those of `emitScriptedPush`. */
export function createFakePush(liveChannel: LiveChannel): Push {
  const livePush = createLivePush(liveChannel);

  function addHandler(event: PushEvent, handler: PushHandler): () => void {
    const unsubscribeLive = livePush[event](handler);
    handlers[event].add(handler);
    return () => {
      unsubscribeLive();
      handlers[event].delete(handler);
    };
  }

  return {
    register: livePush.register,
    onReceive: (handler) => addHandler('onReceive', handler),
    onOpen: (handler) => addHandler('onOpen', handler),
  };
}
