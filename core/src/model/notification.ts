import * as z from 'zod';
import type { RowBase } from './primitives';

export const notificationFieldsSchema = z.object({ isRead: z.boolean(), deleted: z.boolean() });

/** An inbox entry. Only the server creates one. */
export type Notification = RowBase &
  z.output<typeof notificationFieldsSchema> & {
    userId: string;
    kind: 'assignment' | 'invite' | 'reminder' | 'notesConflict';
    /** The task title, or the project name for `invite`. */
    title: string;
    /** The text that lost the merge for `notesConflict`; otherwise empty. */
    body: string;
    /** The user whose action caused the entry. */
    actorId: string | null;
    taskId: string | null;
    inviteId: string | null;
  };

export const NOTIFICATION_DEFAULTS = {
  isRead: false,
  body: '',
  actorId: null,
  taskId: null,
  inviteId: null,
} satisfies Partial<Notification>;
