import * as z from 'zod';
import { textSchema, type Notification } from '../model';
import type { Alert } from './alert';

/** The body of `POST /devices`. */
export const deviceRegistrationSchema = z.object({
  token: textSchema.min(1).max(512),
  platform: z.enum(['ios', 'android', 'web']),
});

export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;

/** Has enough to show `alert` on a device that cannot pull the row behind it. */
export type PushMessage = { alert: Alert; topic: Notification['kind']; title: string };

export type UserPush = { userId: string; message: PushMessage };

/** Only an assignment leads to its task; the other entries are answered in the inbox. */
export function toInboxAlert({ id, kind, createdAt, taskId }: Notification): Alert {
  return {
    id,
    kind: 'inbox',
    fireAt: createdAt,
    ...(kind === 'assignment' && taskId && { taskId }),
  };
}

export function toInboxPush(entry: Notification): UserPush {
  const { userId, kind: topic, title } = entry;
  return { userId, message: { alert: toInboxAlert(entry), topic, title } };
}
