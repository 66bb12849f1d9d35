import type { Task } from '../model';
import type { ZoneContext } from '../rows';
import { MINUTE_MS, toEpochMs, toInstant, toLocalDateTime, type Instant } from '../time';

/** `endAt` is exclusive. */
export type TimeSpan = { startAt: Instant; endAt: Instant };

/** A due time from here on, such as 23:59, is a cut-off for work before it and not a start. */
const CUTOFF_TIME = '23:55';

export function createSpan(startAt: Instant, durationMin: number): TimeSpan {
  return { startAt, endAt: toInstant(toEpochMs(startAt) + durationMin * MINUTE_MS) };
}

export function getSpanDurationMin({ startAt, endAt }: TimeSpan): number {
  return Math.round((toEpochMs(endAt) - toEpochMs(startAt)) / MINUTE_MS);
}

/** A `span` of zero length intersects the `range` that contains its start. */
export function intersectsSpan(span: TimeSpan, range: TimeSpan): boolean {
  return (
    span.startAt < range.endAt && (span.endAt > range.startAt || span.startAt >= range.startAt)
  );
}

/** Returns the length of the task's time block, or the length that a new block would have. */
export function getTaskDurationMin(
  { blockMin, estimateMin }: Pick<Task, 'blockMin' | 'estimateMin'>,
  { settings }: Pick<ZoneContext, 'settings'>,
): number {
  return blockMin ?? estimateMin ?? settings.defaultEstimateMin;
}

/** Returns the time that a task occupies: from `scheduledStart` or, without a block, from `dueAt`. */
export function getTaskSpan(task: Task, context: ZoneContext): TimeSpan | null {
  const { scheduledStart, dueAt } = task;
  const startAt = scheduledStart ?? dueAt;
  if (!startAt) return null;
  const isCutoff =
    !scheduledStart && toLocalDateTime(startAt, context.timeZone).time >= CUTOFF_TIME;
  return isCutoff ? null : createSpan(startAt, getTaskDurationMin(task, context));
}
