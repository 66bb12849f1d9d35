import * as z from 'zod';
import { LIMITS } from './limits';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  titleSchema,
  type RowBase,
} from './primitives';

export const reminderFieldsSchema = z.object({
  taskId: idSchema,
  type: z.enum(['time', 'location']),
  /** Applies to the current `fireAt` and resets when that changes. */
  sent: z.boolean(),

  fireAt: instantSchema.nullable(),
  /** Minutes before the due time; `null` for an absolute reminder. */
  offsetMin: z.int().min(0).max(527_040).nullable(),
  followUpEnabled: z.boolean(),
  snoozedUntil: instantSchema.nullable(),
  /** When the user last responded; follow-ups of earlier alerts stop. */
  handledAt: instantSchema.nullable(),

  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  radiusM: z.int().min(LIMITS.minRadiusM).max(LIMITS.maxRadiusM),
  trigger: z.enum(['arrive', 'leave']).nullable(),
  placeName: titleSchema.nullable(),

  deleted: z.boolean(),
});

/** Private to `userId`, also on a shared task. */
export type Reminder = RowBase & z.output<typeof reminderFieldsSchema> & { userId: string };

/** A time block has no reminder, so a row without a time of its own holds its `snoozedUntil`. */
export function isBlockSnooze({ type, fireAt, offsetMin }: Reminder): boolean {
  return type === 'time' && fireAt === null && offsetMin === null;
}

export const REMINDER_DEFAULTS = {
  type: 'time',
  sent: false,
  fireAt: null,
  offsetMin: null,
  followUpEnabled: false,
  snoozedUntil: null,
  handledAt: null,
  lat: null,
  lng: null,
  radiusM: 200,
  trigger: null,
  placeName: null,
} satisfies Partial<Reminder>;
