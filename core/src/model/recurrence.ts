import * as z from 'zod';
import {
  instantSchema,
  localDateSchema,
  localTimeSchema,
  textSchema,
  timeZoneSchema,
  weekdaySchema,
  type RowBase,
} from './primitives';

export const MAX_RECURRENCE_INTERVAL = 999;
/** Selects the last match in `byMonthDays` and `bySetPositions`. */
export const LAST_POSITION = -1;

/** 1-based from the start of the month; -1 is the last. */
const monthOrdinalSchema = z.union([z.int().min(1).max(31), z.literal(-1)]);

export const recurrenceFieldsSchema = z.object({
  /** `custom` repeats every `interval` months on `byMonthDays` or `bySetPositions`. */
  rule: z.enum(['daily', 'weekdays', 'weekly', 'monthly', 'yearly', 'custom']),
  interval: z.int().min(1).max(MAX_RECURRENCE_INTERVAL),
  /** 0 is Sunday and 1 is Monday. */
  byWeekday: z.array(weekdaySchema).max(7),
  /** Clamped to the length of each month. A yearly rule takes its month from `startDate`. */
  byMonthDay: z.int().min(1).max(31).nullable(),
  byMonthDays: z.array(monthOrdinalSchema).max(32),
  /** Selects among the days of the month that match `byWeekday`. */
  bySetPositions: z.array(monthOrdinalSchema).max(32),
  /** `null` for an all-day rule. */
  time: localTimeSchema.nullable(),
  startDate: localDateSchema,
  /** Inclusive. */
  until: instantSchema.nullable(),
  timeZone: timeZoneSchema,
  fromCompletion: z.boolean(),
  sourceText: textSchema.max(500),
});

export type RecurrenceRule = z.output<typeof recurrenceFieldsSchema>;

/** Immutable: editing a rule creates a new row, so a rule merges as one unit. */
export type Recurrence = RowBase & RecurrenceRule;

export const RECURRENCE_DEFAULTS = {
  interval: 1,
  byWeekday: [],
  byMonthDay: null,
  byMonthDays: [],
  bySetPositions: [],
  time: null,
  until: null,
  fromCompletion: false,
  sourceText: '',
} satisfies Partial<Recurrence>;
