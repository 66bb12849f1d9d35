import type { RecurrenceRule, Task } from '../model';
import {
  getNextOccurrence,
  getOccurrence,
  listOccurrencesBetween,
  type Occurrence,
} from '../recurrence';
import { getRow, type AccountContext } from '../rows';
import { addDays, type LocalDate } from '../time';
import { getOccurrenceDueFields } from './taskFields';
import { getDueDate } from './taskProperties';

/** Returns the rule's date for this instance; the deadline stands in when none is stored. */
export function getOccurrenceDate(task: Task, context: AccountContext): LocalDate {
  return task.occurrenceDate ?? getDueDate(task, context) ?? context.today;
}

/** Returns the occurrence of the task's rule within the current logical day, if there is one. */
export function getTodayOccurrence(task: Task, context: AccountContext): Occurrence | null {
  const { rows, today } = context;
  const storedRule = getRow(rows, 'recurrence', task.recurrenceId);
  if (!storedRule) return null;
  // A `fromCompletion` rule has no later dates until this instance is done, so it applies each day.
  const rule: RecurrenceRule = storedRule.fromCompletion
    ? { ...storedRule, rule: 'daily', interval: 1, startDate: getOccurrenceDate(task, context) }
    : storedRule;
  return (
    listOccurrencesBetween(rule, addDays(today, -1), addDays(today, 1))
      .map((date) => getOccurrence(rule, date))
      .find((occurrence) => getDueDate(getOccurrenceDueFields(occurrence), context) === today) ??
    null
  );
}

/** Returns the date that completing or skipping applies to: for a missed habit, today's occurrence. */
export function getShownOccurrenceDate(task: Task, context: AccountContext): LocalDate {
  const date = getOccurrenceDate(task, context);
  const todayOccurrence = task.isHabit ? getTodayOccurrence(task, context) : null;
  return todayOccurrence && todayOccurrence.date > date ? todayOccurrence.date : date;
}

/** Returns the occurrence that completing or skipping the task now leads to, if there is one. */
export function getNextTaskOccurrence(
  task: Task,
  context: AccountContext,
  occurrenceDate: LocalDate = getShownOccurrenceDate(task, context),
): Occurrence | null {
  const rule = getRow(context.rows, 'recurrence', task.recurrenceId);
  if (!rule) return null;
  const { dayStartHour } = context.settings;
  return getNextOccurrence(rule, { occurrenceDate, completedAt: context.now, dayStartHour });
}
