import type { Reminder, Task } from '../model';
import {
  compareStrings,
  createRowIndex,
  getDateKey,
  getRow,
  isTaskActive,
  type AccountContext,
  type RowIndex,
  type Rows,
} from '../rows';
import { toEpochMs, toInstant, WEEK_MS, type Instant } from '../time';

/** A reminder is listed as missed for this long. Its task stays on Today as overdue. */
export const MISSED_RETENTION_MS = WEEK_MS;

/** Returns when `reminder` alerts: the end of its snooze, if it has one. */
export function getAlertAt({ snoozedUntil, fireAt }: Reminder): Instant | null {
  return snoozedUntil ?? fireAt;
}

const remindersByDate = createRowIndex(
  'reminder',
  (reminder) => {
    const alertAt = getAlertAt(reminder);
    return reminder.deleted || !alertAt ? [] : [getDateKey(alertAt)];
  },
  (a, b) => compareStrings(getAlertAt(a) ?? '', getAlertAt(b) ?? '') || compareStrings(a.id, b.id),
);

/** Yields the rows of an index that is keyed by `getDateKey`, from the date of `startAt` onward. */
export function* iterateFromDate<R>(
  index: RowIndex<R>,
  rows: Rows,
  startAt: Instant,
): Generator<R> {
  for (const key of index.getKeys(rows)) {
    if (key >= getDateKey(startAt)) yield* index.getRows(rows, key);
  }
}

/** Returns the task if it can raise alerts: it is open and its project is active. */
export function getAlertableTask(rows: Rows, taskId: string | null): Task | undefined {
  const task = getRow(rows, 'task', taskId);
  return task && task.status !== 'done' && isTaskActive(rows, task) ? task : undefined;
}

/** Yields the reminders of alertable tasks with `getAlertAt` at or after `startAt`, in that order. */
export function* iterateReminders(
  rows: Rows,
  startAt: Instant,
): Generator<{ reminder: Reminder; task: Task; fireAt: Instant }> {
  for (const reminder of iterateFromDate(remindersByDate, rows, startAt)) {
    const fireAt = getAlertAt(reminder);
    const task = fireAt && fireAt >= startAt && getAlertableTask(rows, reminder.taskId);
    if (task) yield { reminder, task, fireAt };
  }
}

/** Returns whether the user has responded to the alert of `reminder` at `fireAt`. */
export function isHandled({ handledAt }: Reminder, fireAt: Instant): boolean {
  return handledAt !== null && handledAt >= fireAt;
}

export function hasMissedReminder({ rows, now }: AccountContext): boolean {
  const startAt = toInstant(toEpochMs(now) - MISSED_RETENTION_MS);
  const endAt = toInstant(now);
  for (const { reminder, fireAt } of iterateReminders(rows, startAt)) {
    if (fireAt > endAt) break;
    if (!isHandled(reminder, fireAt)) return true;
  }
  return false;
}
