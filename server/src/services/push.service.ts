import {
  toInboxPush,
  type DeviceRegistration,
  type Notification,
  type UserPush,
} from '@nowlane/core';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/transaction';
import { listDevices, saveDevice, type Device } from '../repositories/device.repository';
import type { Session } from '../repositories/session.repository';

export function registerDevice(
  context: ServerContext,
  { id: sessionId, userId }: Session,
  registration: DeviceRegistration,
): Promise<void> {
  return runTransaction(context.pool, 'write', async (transaction) =>
    saveDevice(transaction, { ...registration, userId, sessionId }),
  );
}

/** Sends each message to every registered device of its user. */
export async function pushToUsers(context: ServerContext, pushes: UserPush[]): Promise<void> {
  if (pushes.length === 0) return;
  const devicesByUser = new Map<string, Device[]>(pushes.map(({ userId }) => [userId, []]));
  for (const device of await listDevices(context.pool, [...devicesByUser.keys()])) {
    devicesByUser.get(device.userId)?.push(device);
  }
  await context.pushSender.sendPushes(
    pushes.flatMap(({ userId, message }) =>
      (devicesByUser.get(userId) ?? []).map((device) => ({ device, message })),
    ),
  );
}

export function pushNotifications(
  context: ServerContext,
  notifications: Notification[],
): Promise<void> {
  return pushToUsers(context, notifications.map(toInboxPush));
}
