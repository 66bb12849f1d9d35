// The time that a day offers, and the time that its tasks take.
import { getTaskSpan, isBlockingEvent, listEventsOnDate } from '../calendar';
import { getRunningSession, getTimerState, listTaskSessions, sumFocusSec } from '../focus';
import type { CalendarEvent, Task } from '../model';
import {
  getAccountDate,
  getRow,
  getVisibleTask,
  type AccountContext,
  type ZoneContext,
} from '../rows';
import { getDueDate, getPlannedDate, isOpen } from '../tasks';
import {
  addDays,
  DAY_MS,
  fromLocalDateTime,
  getLogicalDayRange,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toEpochMs,
  WEEKEND_DAYS,
  type InstantInput,
  type LocalDate,
} from '../time';
import { toInterval, type Interval } from './intervals';
import type { DurationEstimator } from './learnedEstimates';
import {
  compareByRank,
  roundUpToStep,
  SCHEDULE_STEP_MIN,
  type ScheduledBlock,
  type TaskRank,
} from './scheduleDay';

/** A deadline within this number of days outranks priority. */
export const DUE_SOON_DAYS = 3;

export const HIGH_PRIORITY = 3;

/** Working hours count as over when less than this remains. */
const MIN_WORKING_TIME_MS = 15 * MINUTE_MS;

/** The longest plan that is proposed after working hours. */
const MAX_EVENING_MS = 4 * HOUR_MS;

/** The time reserved for an open task whose focus time has reached its estimate. */
const MIN_REMAINING_MIN = 10;

function truncateToMinute(instant: InstantInput): number {
  return Math.floor(toEpochMs(instant) / MINUTE_MS) * MINUTE_MS;
}

export function getDayInterval({ timeZone, settings }: ZoneContext, date: LocalDate): Interval {
  return toInterval(getLogicalDayRange(date, timeZone, settings.dayStartHour));
}

/** An end that is not after the start lies past midnight. The interval stays within the logical day. */
export function getWorkingInterval(context: ZoneContext, date: LocalDate): Interval {
  const { workStartTime, workEndTime } = context.settings;
  const dayInterval = getDayInterval(context, date);
  const endDate = workEndTime > workStartTime ? date : addDays(date, 1);
  const startAt = fromLocalDateTime(date, workStartTime, context.timeZone);
  const endAt = fromLocalDateTime(endDate, workEndTime, context.timeZone);
  return {
    startMs: Math.max(dayInterval.startMs, toEpochMs(startAt)),
    endMs: Math.min(dayInterval.endMs, toEpochMs(endAt)),
  };
}

export function isAfterWorkingHours(context: AccountContext): boolean {
  const { endMs } = getWorkingInterval(context, context.today);
  return endMs - toEpochMs(context.now) < MIN_WORKING_TIME_MS;
}

/** Returns the rest of the working hours of `date`. Once today's are over, it is the evening. */
export function getPlanningWindow(
  context: AccountContext,
  date: LocalDate,
  includesEvening = false,
): Interval {
  const nowMs = roundUpToStep(truncateToMinute(context.now));
  const isEvening = date === context.today && isAfterWorkingHours(context);
  const { startMs, endMs } = isEvening
    ? { startMs: nowMs, endMs: nowMs }
    : getWorkingInterval(context, date);
  const eveningEndMs = Math.min(endMs + MAX_EVENING_MS, getDayInterval(context, date).endMs);
  return {
    startMs: Math.max(startMs, nowMs),
    endMs: isEvening || includesEvening ? eveningEndMs : endMs,
  };
}

export function isWorkOnWeekend(task: Task, { rows }: AccountContext, date: LocalDate): boolean {
  return (
    WEEKEND_DAYS.includes(getWeekday(date)) &&
    getRow(rows, 'project', task.projectId)?.kind === 'work'
  );
}

/** Returns the task's block or due time on `date`. A block from another day does not apply. */
export function getIntervalOnDate(
  task: Task,
  context: ZoneContext,
  date: LocalDate,
): Interval | null {
  const hasBlock = task.scheduledStart && getAccountDate(task.scheduledStart, context) === date;
  const span = getTaskSpan(
    hasBlock ? task : { ...task, scheduledStart: null, blockMin: null },
    context,
  );
  return span && getAccountDate(span.startAt, context) === date ? toInterval(span) : null;
}

/**
 * Whether the scheduler may move the block at `interval`: its own always, and the user's once missed.
 * The next instance of a series inherits the time of a manual block, so that block never moves.
 */
export function isBlockMovable(task: Task, interval: Interval, { now }: AccountContext): boolean {
  if (!task.scheduledStart || toEpochMs(task.scheduledStart) !== interval.startMs) return false;
  return task.isAutoScheduled || (!task.recurrenceId && interval.endMs <= toEpochMs(now));
}

export function listBusyEvents(
  context: ZoneContext,
  events: readonly CalendarEvent[],
  date: LocalDate,
): (Interval & { title: string })[] {
  return listEventsOnDate(events, date, context)
    .filter(isBlockingEvent)
    .map((event) => ({ ...toInterval(event), title: event.title }));
}

/** Returns the busy events of `date` and the due times of its tasks that are planned for later. */
export function listReservedIntervals(
  context: ZoneContext,
  events: readonly CalendarEvent[],
  date: LocalDate,
  replannedTasks: readonly Task[],
): Interval[] {
  return [
    ...listBusyEvents(context, events, date),
    ...replannedTasks.flatMap((task) => getIntervalOnDate(task, context, date) ?? []),
  ];
}

/**
 * An overdue task, and one of high priority that is planned for `date`, rank as due at the end of
 * `date`, so that priority decides among the day's tasks.
 */
function getRankDeadlineMs(task: Task, context: ZoneContext, date: LocalDate): number | null {
  const dueDate = getDueDate(task, context);
  if (task.dueAt && dueDate === date) return toEpochMs(task.dueAt);
  const isMainTask = task.priority === HIGH_PRIORITY && getPlannedDate(task, context) === date;
  const rankDate = isMainTask || (dueDate && dueDate < date) ? date : dueDate;
  const isDueSoon = rankDate !== null && rankDate <= addDays(date, DUE_SOON_DAYS);
  return isDueSoon ? getDayInterval(context, rankDate).endMs : null;
}

export function getTaskRank(task: Task, context: ZoneContext, date: LocalDate): TaskRank {
  const { id, priority, order } = task;
  return { taskId: id, deadlineMs: getRankDeadlineMs(task, context, date), priority, order };
}

export function sortTasksByRank(
  tasks: readonly Task[],
  context: ZoneContext,
  date: LocalDate,
): Task[] {
  return tasks
    .map((task) => ({ task, ...getTaskRank(task, context, date) }))
    .sort(compareByRank)
    .map(({ task }) => task);
}

/** Returns the task's learned duration less the focus time that it already has. */
export function getRemainingMin(
  { rows, now }: AccountContext,
  task: Task,
  estimateDuration: DurationEstimator,
): number {
  const { durationMin } = estimateDuration(task);
  const focusMin = sumFocusSec(listTaskSessions(rows, task.id), now) / 60;
  const spentMin = Math.floor(focusMin / SCHEDULE_STEP_MIN) * SCHEDULE_STEP_MIN;
  return Math.max(Math.min(durationMin, MIN_REMAINING_MIN), durationMin - spentMin);
}

export type RunningWork = { task: Task; startMs: number; timerEndMs: number; isOvertime: boolean };

/** Returns the open task whose timer is running or paused, unless that timer was forgotten. */
export function getRunningWork({ rows, now }: AccountContext): RunningWork | null {
  const session = getRunningSession(rows);
  const task = session?.kind === 'work' ? getVisibleTask(rows, session.taskId) : undefined;
  if (!session || !task || !isOpen(task)) return null;
  const { remainingSec, overtimeSec, isForgotten } = getTimerState(session, now);
  const startMs = toEpochMs(session.startedAt);
  if (isForgotten || toEpochMs(now) - startMs > DAY_MS) return null;
  const timerEndMs = toEpochMs(now) + remainingSec * SECOND_MS;
  return { task, startMs, timerEndMs, isOvertime: overtimeSec > 0 };
}

/** Returns the block from the start of the running session to the expected end of its task. */
export function getRunningBlock(
  context: AccountContext,
  { task, startMs, timerEndMs }: RunningWork,
  estimateDuration: DurationEstimator,
): ScheduledBlock {
  const remainingMs = getRemainingMin(context, task, estimateDuration) * MINUTE_MS;
  return {
    taskId: task.id,
    startMs: Math.max(truncateToMinute(startMs), getDayInterval(context, context.today).startMs),
    endMs: roundUpToStep(Math.max(truncateToMinute(context.now) + remainingMs, timerEndMs)),
  };
}
