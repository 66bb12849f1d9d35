import * as z from 'zod';
import type { Instant } from '../time';
import { LIMITS } from './limits';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  textSchema,
  titleSchema,
  type RowBase,
} from './primitives';

export const TASK_STATUSES = ['todo', 'doing', 'done'] as const;

const tagSchema = textSchema.trim().min(1).max(LIMITS.tagLength);

const durationMinSchema = z.int().min(1).max(LIMITS.estimateMin);

export const taskFieldsSchema = z.object({
  projectId: idSchema,
  assigneeId: idSchema.nullable(),
  title: titleSchema,
  notes: textSchema.max(LIMITS.notesLength),
  status: z.enum(TASK_STATUSES),
  /** Also `null` for a task that was imported as done from a source that records no time. */
  completedAt: instantSchema.nullable(),
  /** 0 is none and 3 is highest. */
  priority: z.int().min(0).max(3),
  tags: z.array(tagSchema).max(LIMITS.tagsPerTask),
  estimateMin: durationMinSchema.nullable(),
  order: z.number(),

  /** A deadline with a time. At most one of `dueAt` and `dueDate` is set. */
  dueAt: instantSchema.nullable(),
  /** An all-day deadline, which is the same date in every time zone. */
  dueDate: localDateSchema.nullable(),

  /** The day on which the user intends to work on the task; independent of the deadline. */
  plannedDate: localDateSchema.nullable(),
  /** Start of the time block. When set, `plannedDate` is its logical date. */
  scheduledStart: instantSchema.nullable(),
  /** Block length chosen by the scheduler. If `null`, the block is as long as the estimate. */
  blockMin: durationMinSchema.nullable(),
  /** Whether the scheduler, rather than the user, chose `scheduledStart`. */
  isAutoScheduled: z.boolean(),
  deferCount: z.int().min(0).max(100_000),

  recurrenceId: idSchema.nullable(),
  /** Shared by all instances of a recurring task. */
  seriesId: idSchema.nullable(),
  /** The rule's date for this instance, which a changed deadline does not affect. */
  occurrenceDate: localDateSchema.nullable(),
  /** The completed instance that produced this one: `id` is `getSuccessorId(predecessorId)`. */
  predecessorId: idSchema.nullable(),
  skippedDates: z.array(localDateSchema).max(LIMITS.skippedDatesPerTask),
  isHabit: z.boolean(),

  externalId: textSchema.max(500).nullable(),
  deleted: z.boolean(),
});

export type Task = RowBase &
  z.output<typeof taskFieldsSchema> & {
    /** `null` after the creator's account is deleted. */
    creatorId: string | null;
    completedById: string | null;
    deletedAt: Instant | null;
  };

export type TaskStatus = Task['status'];

export const TASK_DEFAULTS = {
  assigneeId: null,
  notes: '',
  status: 'todo',
  completedAt: null,
  completedById: null,
  priority: 0,
  tags: [],
  estimateMin: null,
  order: 0,
  dueAt: null,
  dueDate: null,
  plannedDate: null,
  scheduledStart: null,
  blockMin: null,
  isAutoScheduled: false,
  deferCount: 0,
  recurrenceId: null,
  seriesId: null,
  occurrenceDate: null,
  predecessorId: null,
  skippedDates: [],
  isHabit: false,
  externalId: null,
  deletedAt: null,
} satisfies Partial<Task>;

/** Fields that depend on each other: an update that writes one writes the whole group. */
export const TASK_FIELD_GROUPS = [
  ['status', 'completedAt'],
  ['dueAt', 'dueDate'],
  ['scheduledStart', 'plannedDate', 'isAutoScheduled'],
] as const satisfies readonly (readonly (keyof Task)[])[];
