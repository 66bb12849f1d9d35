import * as z from 'zod';
import { idSchema, instantSchema, type RowBase } from './primitives';

const secondsSchema = z.int32().min(0);

export const focusSessionFieldsSchema = z.object({
  taskId: idSchema.nullable(),
  kind: z.enum(['work', 'short', 'long']),
  plannedSec: secondsSchema.min(1),
  actualSec: secondsSchema,
  overtimeSec: secondsSchema,
  startedAt: instantSchema,
  /** `null` while the session runs or is paused. */
  endedAt: instantSchema.nullable(),
  pausedAt: instantSchema.nullable(),
  /** Total length of finished pauses. */
  pausedSec: secondsSchema,
  deleted: z.boolean(),
});

export type FocusSession = RowBase & z.output<typeof focusSessionFieldsSchema> & { userId: string };

export const FOCUS_SESSION_DEFAULTS = {
  taskId: null,
  kind: 'work',
  actualSec: 0,
  overtimeSec: 0,
  endedAt: null,
  pausedAt: null,
  pausedSec: 0,
} satisfies Partial<FocusSession>;
