import { deriveId, type RecurrenceRule, type Task } from '../model';
import { compareByOrder, createRowIndex, isTaskActive, type AccountContext } from '../rows';
import { getOccurrence } from '../recurrence';
import { getDueDate, getOccurrenceDueFields, isRelevantToUser, isOpen } from '../tasks';
import { countDaysBetween, type LocalDate } from '../time';

const HABITS_KEY = 'habits';

const openHabits = createRowIndex(
  'task',
  (task) => (isOpen(task) && task.isHabit && task.recurrenceId ? [HABITS_KEY] : []),
  compareByOrder,
);

export function getSeriesId(task: Task): string {
  return task.seriesId ?? task.id;
}

/** Returns the earliest open instance of each of the user's habits in active projects, by `order`. */
export function listHabits(context: AccountContext): Task[] {
  const habits = new Map<string, Task>();
  for (const task of openHabits.getRows(context.rows, HABITS_KEY)) {
    if (!isTaskActive(context.rows, task) || !isRelevantToUser(task, context)) continue;
    const otherDate = habits.get(getSeriesId(task))?.occurrenceDate;
    if (!otherDate || (task.occurrenceDate ?? '') < otherDate) habits.set(getSeriesId(task), task);
  }
  return Array.from(habits.values());
}

/**
 * Returns the days from a date of `rule` to the logical date that it belongs to. It is -1, for
 * example, when the rule's time is before `settings.dayStartHour`.
 */
export function getRuleDayOffset(context: AccountContext, rule: RecurrenceRule): number {
  const { today } = context;
  const dueFields = getOccurrenceDueFields(getOccurrence(rule, today));
  return countDaysBetween(today, getDueDate(dueFields, context) ?? today);
}

/** Returns the id of the completed instance that a correction creates, which all devices agree on. */
export function getCorrectionId(seriesId: string, occurrenceDate: LocalDate): string {
  return deriveId('habitCorrection', seriesId, occurrenceDate);
}

/** The `completedAt` of a correction has the right date, but not the time of the work. */
export function isHabitCorrection({ id, recurrenceId, seriesId, occurrenceDate }: Task): boolean {
  return (
    !recurrenceId &&
    !!seriesId &&
    !!occurrenceDate &&
    id === getCorrectionId(seriesId, occurrenceDate)
  );
}
