import type { DeviceRegistration, PushMessage } from '@nowlane/core';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { LiveChannel } from '../api/liveChannel';

export type PushHandler = (message: PushMessage) => void;

/** `onReceive` and `onOpen` return the function that unsubscribes. */
export type Push = {
  /** Resolves with the body of `POST /devices`, or `null` if push is refused. */
  register: () => Promise<DeviceRegistration | null>;
  onReceive: (handler: PushHandler) => () => void;
  /** Reports a tap on a push that the OS has displayed by itself. */
  onOpen: (handler: PushHandler) => () => void;
};

/** Receives pushes over the account's own WebSocket, while the app runs. */
export function createLivePush(liveChannel: LiveChannel): Push {
  const token = randomUUID();
  const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);
  return {
    register: async () => ({ token, platform }),
    onReceive: (handler) =>
      liveChannel.subscribe((event) => {
        if (event.type === 'push') handler(event.message);
      }),
    // The app shows these as local notifications, so `Notifier` reports their taps.
    onOpen: () => () => undefined,
  };
}
