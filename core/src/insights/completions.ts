// Every query in this module counts only the tasks that the user completed.
import type { Task } from '../model';
import {
  compareStrings,
  createRowIndex,
  getAccountDate,
  getDateKey,
  isTaskVisible,
  type AccountContext,
  type ZoneContext,
} from '../rows';
import { addDays, getLogicalDayRange, listDates, type Instant, type LocalDate } from '../time';

export type CompletedTask = Task & { completedAt: Instant };

const completionsByUserAndDate = createRowIndex(
  'task',
  ({ deleted, completedAt, completedById }) =>
    deleted || !completedAt ? [] : [`${completedById} ${getDateKey(completedAt)}`],
  (a, b) => compareStrings(a.completedAt ?? '', b.completedAt ?? '') || compareStrings(a.id, b.id),
);

/** Yields the completions of the logical day `date`, oldest first. */
function* iterateCompletions(
  { rows, userId, timeZone, settings }: AccountContext,
  date: LocalDate,
): Generator<CompletedTask> {
  const { startAt, endAt } = getLogicalDayRange(date, timeZone, settings.dayStartHour);
  const isInDay = (task: Task): task is CompletedTask =>
    task.completedAt !== null && task.completedAt >= startAt && task.completedAt < endAt;
  for (const utcDate of listDates(addDays(date, -1), 3)) {
    for (const task of completionsByUserAndDate.getRows(rows, `${userId} ${utcDate}`))
      if (isInDay(task) && isTaskVisible(rows, task)) yield task;
  }
}

/** An occurrence that one device completed and another corrected while offline counts once. */
export function listOwnCompletions(context: AccountContext, date: LocalDate): CompletedTask[] {
  const tasks = new Map<string, CompletedTask>();
  for (const task of iterateCompletions(context, date)) {
    const key = task.isHabit ? `${task.seriesId} ${task.occurrenceDate}` : task.id;
    if (!tasks.get(key)?.recurrenceId) tasks.set(key, task);
  }
  return Array.from(tasks.values());
}

/** Counts consecutive days with a completion. Today does not end the streak before it is over. */
export function getCompletionStreak(context: AccountContext): number {
  const hasCompletion = (dayOffset: number): boolean =>
    !iterateCompletions(context, addDays(context.today, dayOffset)).next().done;
  let pastDayCount = 0;
  while (hasCompletion(-pastDayCount - 1)) pastDayCount++;
  return pastDayCount + Number(hasCompletion(0));
}

/** An all-day task is on time through the end of its logical day. */
function isOnTime({ completedAt, dueAt, dueDate }: CompletedTask, context: ZoneContext): boolean {
  if (dueAt) return completedAt <= dueAt;
  return dueDate !== null && getAccountDate(completedAt, context) <= dueDate;
}

/** Returns on-time ÷ all of the `tasks` that have a deadline; `null` if none has one. */
export function getOnTimeRate(
  tasks: readonly CompletedTask[],
  context: ZoneContext,
): number | null {
  const dueTasks = tasks.filter(({ dueAt, dueDate }) => dueAt ?? dueDate);
  if (dueTasks.length === 0) return null;
  return dueTasks.filter((task) => isOnTime(task, context)).length / dueTasks.length;
}
