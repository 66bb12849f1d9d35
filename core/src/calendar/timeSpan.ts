import type { Task } from '../model';
import type { AccountContext } from '../rows';
import { MINUTE_MS, toEpochMs, toInstant, type Instant } from '../time';

/** `endAt` is exclusive. */
export type TimeSpan = { startAt: Instant; endAt: Instant };

type SettingsContext = Pick<AccountContext, 'settings'>;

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
  { settings }: SettingsContext,
): number {
  return blockMin ?? estimateMin ?? settings.defaultEstimateMin;
}

/** Returns the time that a task occupies: from `scheduledStart` or, without a block, from `dueAt`. */
export function getTaskSpan(task: Task, context: SettingsContext): TimeSpan | null {
  const startAt = task.scheduledStart ?? task.dueAt;
  return startAt ? createSpan(startAt, getTaskDurationMin(task, context)) : null;
}
