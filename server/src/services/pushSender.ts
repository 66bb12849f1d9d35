import type { PushMessage } from '@nowlane/core';
import type { LiveRelay } from '../live/liveRelay';
import type { Device } from '../repositories/device.repository';

export type PushDelivery = { device: Device; message: PushMessage };

export type PushSender = { sendPushes: (deliveries: PushDelivery[]) => Promise<void> };

/** Sends over each device's live channel. A device without one gets the row at its next sync. */
export function createLivePushSender(liveRelay: LiveRelay): PushSender {
  return {
    async sendPushes(deliveries) {
      for (const { device, message } of deliveries) {
        const { userId, sessionId } = device;
        liveRelay.publish({ type: 'send', userId, sessionId, message: { type: 'push', message } });
      }
    },
  };
}
