import type { SettingsFields, Task } from '../model';
import { fromLocalDateTime, MINUTE_MS, toEpochMs, toInstant, type Instant } from '../time';

/**
 * Returns the instant `offsetMin` before the deadline, or `null` for a task without one. An all-day
 * deadline counts as `settings.allDayReminderTime`.
 */
export function getRelativeFireAt(
  { dueAt, dueDate }: Pick<Task, 'dueAt' | 'dueDate'>,
  offsetMin: number,
  {
    timeZone,
    settings,
  }: { timeZone: string; settings: Pick<SettingsFields, 'allDayReminderTime'> },
): Instant | null {
  const deadline =
    dueAt ?? (dueDate && fromLocalDateTime(dueDate, settings.allDayReminderTime, timeZone));
  return deadline && toInstant(toEpochMs(deadline) - offsetMin * MINUTE_MS);
}
