// Decisions about unfinished tasks, in Plan my day and Wrap up.
import { sumValues } from '../math';
import type { CalendarEvent, Change, Task } from '../model';
import { runActions, type AccountContext, type ActionContext } from '../rows';
import { completeTask, getDueDate, setDeadline, setPlannedDate, skipOccurrence } from '../tasks';
import { listDates, toEpochMs, type LocalDate } from '../time';
import { getDayCommitments, MAX_LIGHT_LOAD_RATIO } from './dayPlan';
import { groupDayTasks } from './dayTasks';
import {
  getIntervalOnDate,
  getRemainingMin,
  getWorkingInterval,
  isAfterWorkingHours,
  isWorkOnWeekend,
  sortTasksByRank,
} from './dayTime';
import { createDurationEstimator } from './learnedEstimates';

/** `skip` applies to a recurring task and `someday` to any other. */
export type LeftoverDecision =
  { type: 'plan'; date: LocalDate } | { type: 'complete' | 'someday' | 'skip' };

export type DayAssignment = { taskId: string; date: LocalDate };

export type WrapUpTasks = {
  unfinished: Task[];
  /** Habits, and tasks whose own time is still ahead. Wrap up does not move them. */
  remaining: Task[];
};

export const SPREAD_DAY_COUNT = 7;

function hasUpcomingTime(task: Task, context: AccountContext): boolean {
  const nowMs = toEpochMs(context.now);
  if (task.dueAt && getDueDate(task, context) === context.today && toEpochMs(task.dueAt) > nowMs)
    return true;
  const interval = getIntervalOnDate(task, context, context.today);
  return !task.isAutoScheduled && interval !== null && interval.endMs > nowMs;
}

/** Returns the tasks that were due or planned before `date` and have no later plan. */
export function listLeftovers(context: AccountContext, date: LocalDate): Task[] {
  const { overdue, carriedOver } = groupDayTasks(context, date);
  return [...overdue, ...carriedOver].filter((task) => !hasUpcomingTime(task, context));
}

function isUnfinished(task: Task, context: AccountContext): boolean {
  return !task.isHabit && !hasUpcomingTime(task, context);
}

/** Whether working hours are over with a task open. Tasks of the evening do not count. */
export function isWrapUpDue(context: AccountContext, todayTasks: readonly Task[]): boolean {
  const { endMs } = getWorkingInterval(context, context.today);
  return (
    isAfterWorkingHours(context) &&
    todayTasks.some((task) => {
      const startMs = toEpochMs(task.scheduledStart ?? task.createdAt);
      return startMs < endMs && isUnfinished(task, context);
    })
  );
}

export function getWrapUpTasks(context: AccountContext): WrapUpTasks {
  const tasks: WrapUpTasks = { unfinished: [], remaining: [] };
  for (const task of groupDayTasks(context, context.today).current) {
    tasks[isUnfinished(task, context) ? 'unfinished' : 'remaining'].push(task);
  }
  return tasks;
}

/** `plan` never changes the deadline; `someday` clears both the deadline and the plan. */
export function applyLeftoverDecision(
  context: ActionContext,
  taskId: string,
  decision: LeftoverDecision,
): Change[] {
  switch (decision.type) {
    case 'plan':
      return setPlannedDate(context, taskId, decision.date);
    case 'complete':
      return completeTask(context, taskId);
    case 'skip':
      return skipOccurrence(context, taskId);
    case 'someday':
      return runActions(context, [
        (current) => setDeadline(current, taskId, null),
        (current) => setPlannedDate(current, taskId, null),
      ]);
  }
}

/** Returns the items that satisfy `predicate`, or all of them if none does. */
function filterWithFallback<T>(items: readonly T[], predicate: (item: T) => boolean): readonly T[] {
  const matchingItems = items.filter(predicate);
  return matchingItems.length > 0 ? matchingItems : items;
}

/**
 * Distributes `tasks` evenly over the free time of seven days from `firstDate`, the most urgent first.
 * A task stays ahead of a deadline that it can still meet, and work stays off the weekend.
 */
export function spreadOverWeek(
  context: AccountContext,
  tasks: readonly Task[],
  firstDate: LocalDate,
  events: readonly CalendarEvent[],
): DayAssignment[] {
  const estimateDuration = createDurationEstimator(context);
  function getRequiredMin(task: Task): number {
    return getRemainingMin(context, task, estimateDuration) + context.settings.bufferMin;
  }

  const days = listDates(firstDate, SPREAD_DAY_COUNT).map((date) => {
    const { freeMin, flexibleTasks } = getDayCommitments(context, date, events);
    const committedMin = sumValues(flexibleTasks, getRequiredMin);
    return { date, availableMin: freeMin * MAX_LIGHT_LOAD_RATIO - committedMin, assignedMin: 0 };
  });

  return sortTasksByRank(tasks, context, firstDate).map((task) => {
    const requiredMin = getRequiredMin(task);
    const dueDate = getDueDate(task, context);
    const daysUntilDeadline = filterWithFallback(
      days,
      ({ date }) => dueDate !== null && date <= dueDate,
    );
    const allowedDays = filterWithFallback(
      daysUntilDeadline,
      ({ date }) => !isWorkOnWeekend(task, context, date),
    );
    const fittingDays = allowedDays.filter(({ availableMin }) => availableMin >= requiredMin);
    // A recurring task takes the first day, because its occurrences until then are lost.
    if (!task.recurrenceId) fittingDays.sort((a, b) => a.assignedMin - b.assignedMin);
    const day =
      fittingDays[0] ?? allowedDays.reduce((a, b) => (b.availableMin > a.availableMin ? b : a));
    day.availableMin -= requiredMin;
    day.assignedMin += requiredMin;
    return { taskId: task.id, date: day.date };
  });
}

export function applyDayAssignments(
  context: ActionContext,
  assignments: readonly DayAssignment[],
): Change[] {
  return assignments.flatMap(({ taskId, date }) => setPlannedDate(context, taskId, date));
}
