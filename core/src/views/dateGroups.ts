import type { Task } from '../model';
import {
  compareByCompletion,
  compareByOrder,
  compareStrings,
  createRowIndex,
  type AccountContext,
} from '../rows';
import { getDueDate, getPlannedDate, isOpen } from '../tasks';
import { addDays, getLogicalDayRange, type LocalDate } from '../time';
import { memoizeByDay, type DayContext } from './memoizeByDay';
import { filterTasks, type TaskFilter } from './taskFilter';

/** This many days from today have a group each; later dates are grouped by month. */
const DAY_GROUP_COUNT = 7;

/** Compares after every date and instant. */
const LAST_SORT_KEY = '~';

type DateGroupHeading =
  | { type: 'overdue' | 'undated' | 'completed' }
  /** The `date` of a month is its first day that has no group of its own. */
  | { type: 'day' | 'month'; date: LocalDate };

export type DateGroup = DateGroupHeading & { tasks: readonly Task[] };

/** Starts with the earlier of the plan and the deadline; within a date, timed tasks come first. */
function buildSortKey(task: Task, context: DayContext): string {
  const dueKey = (getDueDate(task, context) ?? '') + (task.dueAt ?? LAST_SORT_KEY);
  const planKey = (getPlannedDate(task, context) ?? '') + (task.scheduledStart ?? LAST_SORT_KEY);
  return dueKey < planKey ? dueKey : planKey;
}

/** The keys are `overdue`, `undated` and the `date` of each other group. */
const getOpenTaskIndex = memoizeByDay((context) => {
  const { today } = context;
  const firstMonthDate = addDays(today, DAY_GROUP_COUNT);
  const sortKeys = new WeakMap<Task, string>();

  function getSortKey(task: Task): string {
    let sortKey = sortKeys.get(task);
    if (sortKey === undefined) sortKeys.set(task, (sortKey = buildSortKey(task, context)));
    return sortKey;
  }

  function getGroupKey(task: Task): string {
    const sortKey = getSortKey(task);
    if (sortKey === LAST_SORT_KEY) return 'undated';
    const date = sortKey.slice(0, today.length);
    if (date < today) {
      // A missed plan or habit is not late, so it carries over.
      return !task.isHabit && (getDueDate(task, context) ?? today) < today ? 'overdue' : today;
    }
    if (date < firstMonthDate) return date;
    const monthStart = `${date.slice(0, -2)}01`;
    return monthStart < firstMonthDate ? firstMonthDate : monthStart;
  }

  return createRowIndex(
    'task',
    (task) => (isOpen(task) ? [getGroupKey(task)] : []),
    (a, b) => compareStrings(getSortKey(a), getSortKey(b)) || compareByOrder(a, b),
  );
});

const getCompletedTaskIndex = memoizeByDay(({ today, timeZone, settings }) => {
  const { startAt } = getLogicalDayRange(today, timeZone, settings.dayStartHour);
  return createRowIndex(
    'task',
    ({ deleted, status, completedAt }) =>
      deleted || status !== 'done' ? [] : [(completedAt ?? '') < startAt ? 'earlier' : 'today'],
    compareByCompletion,
  );
});

/**
 * Returns the non-empty groups of the List view in display order. With `filter.showCompleted`,
 * today's completions end today's group and earlier ones form the last group.
 */
export function listDateGroups(context: AccountContext, filter: TaskFilter): DateGroup[] {
  const { rows, today } = context;
  const index = getOpenTaskIndex(context);
  const firstMonthDate = addDays(today, DAY_GROUP_COUNT);

  function listOpenInGroup(key: string): readonly Task[] {
    return filterTasks(rows, index.getRows(rows, key), filter);
  }

  function listCompletedInGroup(key: 'today' | 'earlier'): readonly Task[] {
    if (!filter.showCompleted) return [];
    return filterTasks(rows, getCompletedTaskIndex(context).getRows(rows, key), filter);
  }

  const futureDates = index
    .getKeys(rows)
    .filter((key) => !['overdue', 'undated', today].includes(key));
  const groups: DateGroup[] = [
    { type: 'overdue', tasks: listOpenInGroup('overdue') },
    {
      type: 'day',
      date: today,
      tasks: listOpenInGroup(today).concat(listCompletedInGroup('today')),
    },
    ...futureDates.map((date): DateGroup => ({
      type: date < firstMonthDate ? 'day' : 'month',
      date,
      tasks: listOpenInGroup(date),
    })),
    { type: 'undated', tasks: listOpenInGroup('undated') },
    { type: 'completed', tasks: listCompletedInGroup('earlier') },
  ];
  return groups.filter(({ tasks }) => tasks.length > 0);
}
