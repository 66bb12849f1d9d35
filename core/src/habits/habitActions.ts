import {
  buildCreate,
  buildDelete,
  LIMITS,
  type Change,
  type RecurrenceRule,
  type Task,
} from '../model';
import { getOccurrence, listOccurrencesBetween } from '../recurrence';
import {
  buildDiff,
  compareByCreation,
  createRowIndex,
  getRow,
  getVisibleTask,
  runActions,
  type ActionContext,
} from '../rows';
import {
  advanceTask,
  completeTask,
  getShownOccurrenceDate,
  isOpen,
  listSeriesTasks,
  reopenTask,
  restoreTask,
  skipOccurrence,
} from '../tasks';
import { addDays, fromLogicalDateTime, toInstant, type LocalDate } from '../time';
import { getHabitHistory } from './habitHistory';
import { getCorrectionId, getRuleDayOffset, getSeriesId } from './habitQueries';

/** `null` clears the day. */
export type HabitMark = 'done' | 'skipped' | null;

type HabitDay = {
  seriesId: string;
  rule: RecurrenceRule;
  /** The logical date. */
  date: LocalDate;
  occurrenceDate: LocalDate;
};

const CORRECTION_TIME = '12:00';

function getDayKey({
  seriesId,
  occurrenceDate,
}: Pick<Task, 'seriesId' | 'occurrenceDate'>): string {
  return `${seriesId} ${occurrenceDate}`;
}

const deletedCompletions = createRowIndex(
  'task',
  (task) => (task.deleted && task.status === 'done' && task.seriesId ? [getDayKey(task)] : []),
  compareByCreation,
);

/** Returns the open instance if completing or skipping it now applies to `day`. */
function findTodayInstance(context: ActionContext, day: HabitDay): Task | undefined {
  if (day.date !== context.today) return undefined;
  return listSeriesTasks(context.rows, day.seriesId).find(
    (task) => isOpen(task) && getShownOccurrenceDate(task, context) === day.occurrenceDate,
  );
}

/** Stores `dates` on the latest completed instance or, while there is none, on the open one. */
function addSkippedDates(instances: readonly Task[], dates: readonly LocalDate[]): Change[] {
  const task = instances.findLast((instance) => !isOpen(instance)) ?? instances.at(-1);
  if (!task) return [];
  const skippedDates = Array.from(new Set([...task.skippedDates, ...dates]));
  return buildDiff('task', task, { skippedDates: skippedDates.slice(-LIMITS.skippedDatesPerTask) });
}

function clearCompletion(context: ActionContext, day: HabitDay): Change[] {
  const instances = listSeriesTasks(context.rows, day.seriesId);
  const completions = instances.filter(
    (task) => task.occurrenceDate === day.occurrenceDate && task.completedById === context.userId,
  );
  // Today's instance becomes the open one again, unless the series has advanced past its successor.
  const reopenedTask =
    day.date >= context.today
      ? completions.find(({ id }) =>
          instances.some((task) => task.predecessorId === id && isOpen(task)),
        )
      : undefined;
  const deletedTasks = completions.filter((task) => task !== reopenedTask);
  return [
    ...(reopenedTask ? reopenTask(context, reopenedTask.id) : []),
    ...deletedTasks.map(({ id }) => buildDelete('task', id)),
    ...addSkippedDates(
      instances.filter((task) => !deletedTasks.includes(task)),
      deletedTasks.flatMap(({ skippedDates }) => skippedDates),
    ),
  ];
}

function clearSkip(
  context: ActionContext,
  { seriesId, rule, date, occurrenceDate }: HabitDay,
): Change[] {
  const isScheduledToday =
    date === context.today &&
    (rule.fromCompletion ||
      listOccurrencesBetween(rule, occurrenceDate, occurrenceDate).length > 0);
  return listSeriesTasks(context.rows, seriesId)
    .filter(({ skippedDates }) => skippedDates.includes(occurrenceDate))
    .flatMap((task) => [
      ...buildDiff('task', task, {
        skippedDates: task.skippedDates.filter((skippedDate) => skippedDate !== occurrenceDate),
      }),
      ...(isScheduledToday && isOpen(task)
        ? advanceTask(context, task, getOccurrence(rule, occurrenceDate))
        : []),
    ]);
}

function addCompletion(context: ActionContext, habit: Task, day: HabitDay): Change[] {
  const { rows, userId, now, today, timeZone, settings } = context;
  const todayInstance = findTodayInstance(context, day);
  if (todayInstance) return completeTask(context, todayInstance.id);
  const deletedTask = deletedCompletions
    .getRows(rows, getDayKey(day))
    .find(
      ({ completedById, projectId }) => completedById === userId && projectId === habit.projectId,
    );
  if (deletedTask) return restoreTask(context, deletedTask.id);

  const { seriesId, date, occurrenceDate } = day;
  // Without a `recurrenceId`, reopening and completing the correction cannot fork the series.
  return [
    buildCreate('task', getCorrectionId(seriesId, occurrenceDate), {
      projectId: habit.projectId,
      title: habit.title,
      tags: habit.tags,
      order: habit.order,
      isHabit: true,
      seriesId,
      occurrenceDate,
      status: 'done',
      completedAt:
        date === today
          ? toInstant(now)
          : fromLogicalDateTime(date, CORRECTION_TIME, timeZone, settings.dayStartHour),
    }),
  ];
}

function addSkip(context: ActionContext, day: HabitDay): Change[] {
  const todayInstance = findTodayInstance(context, day);
  return todayInstance
    ? skipOccurrence(context, todayInstance.id)
    : addSkippedDates(listSeriesTasks(context.rows, day.seriesId), [day.occurrenceDate]);
}

/**
 * Marks or clears the logical day `date` of a habit. A change to a past day never moves the open
 * instance. A future day can only be cleared, and another member's completion cannot be changed.
 *
 * @param habitId The id of an element of `listHabits`.
 */
export function setHabitDay(
  context: ActionContext,
  habitId: string,
  date: LocalDate,
  mark: HabitMark,
): Change[] {
  const habit = getVisibleTask(context.rows, habitId);
  const rule = getRow(context.rows, 'recurrence', habit?.recurrenceId ?? null);
  if (!habit || !rule || (mark && date > context.today)) return [];
  const state = getHabitHistory(context, habit).days.get(date);
  if (state === mark || state === 'doneByMember') return [];

  const occurrenceDate = addDays(date, -getRuleDayOffset(context, rule));
  const day = { seriesId: getSeriesId(habit), rule, date, occurrenceDate };
  return runActions(context, [
    (current) => clearCompletion(current, day),
    (current) => clearSkip(current, day),
    (current) => (mark === 'done' ? addCompletion(current, habit, day) : []),
    (current) => (mark === 'skipped' ? addSkip(current, day) : []),
  ]);
}
