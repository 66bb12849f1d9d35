import { listSessionsBetween, sumFocusSec } from '../focus';
import { sumValues } from '../math';
import type { CalendarEvent, Task } from '../model';
import { isTaskActive, type AccountContext } from '../rows';
import { countUndatedTasks, isRelevantToUser } from '../tasks';
import { MINUTE_MS, toEpochMs, toInstant, type Instant } from '../time';
import { groupDayTasks, listAssignedTasks, listCompletedToday, type DayTasks } from './dayTasks';
import {
  getDayInterval,
  getRemainingMin,
  getRunningBlock,
  getRunningWork,
  getIntervalOnDate,
  getTaskRank,
  listBusyEvents,
  type RunningWork,
} from './dayTime';
import { getIntervalMin, type Interval } from './intervals';
import { createDurationEstimator } from './learnedEstimates';
import { isWrapUpDue } from './leftovers';
import { isRunningLate } from './replan';
import { compareByRank, scheduleDay, type ScheduleItem, type TaskRank } from './scheduleDay';

export type AgendaOptions = {
  events?: readonly CalendarEvent[];
  /** Limits the task lists and the task and habit progress to one project. */
  projectId?: string | null;
  /** Tasks that the user declined with "Not now", oldest first. They are offered last. */
  skippedTaskIds?: readonly string[];
};

export type ProgressCount = { doneCount: number; totalCount: number };

export type DayProgress = {
  tasks: ProgressCount;
  habits: ProgressCount;
  focusMin: number;
  focusGoalMin: number;
};

/** A calendar event, a timed task or a block that the user positioned. */
export type FixedItem = { title: string; startAt: Instant };

export type Agenda = Omit<DayTasks, 'current'> & {
  nowTask: Task | null;
  /** The start of `nowTask`, if that is still ahead. */
  nowStartAt: Instant | null;
  /** Whether the timer runs, or is paused, on `nowTask`. */
  isNowRunning: boolean;
  /** Today's other open tasks, in the order of the day. */
  later: Task[];
  assigned: Task[];
  completed: Task[];
  undatedCount: number;
  progress: DayProgress;
  /** The busy calendar event that is in progress. */
  currentEvent: (Interval & { title: string }) | null;
  nextFixedItem: FixedItem | null;
  /** The work left in `nowTask` and `later`. */
  remainingMin: number;
  /** `null` if nothing is left, or if the work does not end within the day. */
  projectedFinishAt: Instant | null;
  isRunningLate: boolean;
  isWrapUpDue: boolean;
};

type AgendaEntry = { task: Task; interval: Interval | null; rank: TaskRank };

/** A task that starts within this time takes precedence over tasks without a time. */
const LEAD_TIME_MS = 15 * MINUTE_MS;

/** The order in which tasks are offered as the Now task. */
const NOW_TIERS = {
  inProgress: 0,
  missedBlock: 1,
  startingSoon: 2,
  startedOrPastDue: 3,
  anyTime: 4,
  later: 5,
};

function getNowTier({ task, interval }: AgendaEntry, nowMs: number): number {
  if (!interval) return task.status === 'doing' ? NOW_TIERS.startedOrPastDue : NOW_TIERS.anyTime;
  if (interval.startMs > nowMs + LEAD_TIME_MS) return NOW_TIERS.later;
  if (interval.startMs > nowMs) return NOW_TIERS.startingSoon;
  if (interval.endMs > nowMs) return NOW_TIERS.inProgress;
  if (task.isHabit) return NOW_TIERS.anyTime;
  return task.scheduledStart ? NOW_TIERS.missedBlock : NOW_TIERS.startedOrPastDue;
}

function selectNowEntry(
  entries: readonly AgendaEntry[],
  nowMs: number,
  skippedTaskIds: readonly string[],
): AgendaEntry | undefined {
  return [...entries].sort(
    (a, b) =>
      skippedTaskIds.indexOf(a.task.id) - skippedTaskIds.indexOf(b.task.id) ||
      getNowTier(a, nowMs) - getNowTier(b, nowMs) ||
      (a.interval?.startMs ?? 0) - (b.interval?.startMs ?? 0) ||
      compareByRank(a.rank, b.rank),
  )[0];
}

/** Returns when each task would be worked on: untimed and missed ones fill the free time from now. */
function projectIntervals(
  context: AccountContext,
  entries: readonly AgendaEntry[],
  eventIntervals: readonly Interval[],
  work: RunningWork | null,
): Map<string, Interval> {
  const nowMs = toEpochMs(context.now);
  const estimateDuration = createDurationEstimator(context);
  const intervals = new Map<string, Interval>();
  const items: ScheduleItem[] = [];
  for (const { task, interval, rank } of entries) {
    if (task.id === work?.task.id) {
      intervals.set(task.id, {
        ...getRunningBlock(context, work, estimateDuration),
        startMs: nowMs,
      });
    } else if (interval && interval.endMs > nowMs) {
      intervals.set(task.id, { startMs: Math.max(interval.startMs, nowMs), endMs: interval.endMs });
    } else {
      const durationMin = getRemainingMin(context, task, estimateDuration);
      items.push({ ...rank, durationMin });
    }
  }
  const { blocks } = scheduleDay({
    items,
    window: { startMs: nowMs, endMs: Infinity },
    busyIntervals: [...eventIntervals, ...intervals.values()],
    nowMs,
    bufferMin: context.settings.bufferMin,
  });
  for (const block of blocks) intervals.set(block.taskId, block);
  return intervals;
}

function findNextFixedItem(
  items: readonly (Interval & { title: string })[],
  nowMs: number,
): FixedItem | null {
  const [item] = items
    .filter(({ startMs }) => startMs > nowMs)
    .sort((a, b) => a.startMs - b.startMs);
  return item ? { title: item.title, startAt: toInstant(item.startMs) } : null;
}

function countProgress(tasks: readonly Task[]): ProgressCount {
  const doneCount = tasks.filter(({ status }) => status === 'done').length;
  return { doneCount, totalCount: tasks.length };
}

function getDayProgress(context: AccountContext, tasks: readonly Task[]): DayProgress {
  const sessions = listSessionsBetween(context, context.today, context.today);
  return {
    tasks: countProgress(tasks.filter(({ isHabit }) => !isHabit)),
    habits: countProgress(tasks.filter(({ isHabit }) => isHabit)),
    focusMin: Math.round(sumFocusSec(sessions, context.now) / 60),
    focusGoalMin: context.settings.dailyFocusGoalMin,
  };
}

/** Derives everything that Today and the widgets show. */
export function getAgenda(
  context: AccountContext,
  { events = [], projectId = null, skippedTaskIds = [] }: AgendaOptions = {},
): Agenda {
  const { rows, today } = context;
  const nowMs = toEpochMs(context.now);
  const groups = groupDayTasks(context, today);
  const busyEvents = listBusyEvents(context, events, today);

  // The running task is the Now task, whichever day it belongs to.
  const runningWork = getRunningWork(context);
  const work =
    runningWork &&
    isRelevantToUser(runningWork.task, context) &&
    isTaskActive(rows, runningWork.task)
      ? runningWork
      : null;
  const isRunning = (task: Task): boolean => task.id === work?.task.id;
  const isInProject = (task: Task): boolean => !projectId || task.projectId === projectId;
  const isListed = (task: Task): boolean => isInProject(task) && !isRunning(task);
  if (work && !groups.current.some(isRunning)) groups.current.push(work.task);

  const allEntries = groups.current.map((task) => ({
    task,
    interval: getIntervalOnDate(task, context, today),
    rank: getTaskRank(task, context, today),
  }));
  const entries = allEntries.filter(({ task }) => isInProject(task));
  const nowEntry =
    entries.find(({ task }) => isRunning(task)) ?? selectNowEntry(entries, nowMs, skippedTaskIds);
  const isNowRunning = nowEntry !== undefined && isRunning(nowEntry.task);
  const nowStartMs = isNowRunning ? nowMs : (nowEntry?.interval?.startMs ?? nowMs);

  const projectedIntervals = projectIntervals(context, entries, busyEvents, work);
  const workIntervals = Array.from(projectedIntervals.values());
  const finishMs = workIntervals.reduce((maxMs, { endMs }) => Math.max(maxMs, endMs), 0);
  const getStartMs = ({ task, interval }: AgendaEntry): number =>
    (interval ?? projectedIntervals.get(task.id))?.startMs ?? nowMs;
  const fixedTasks = allEntries.flatMap(({ task, interval }) =>
    interval && !task.isAutoScheduled && task !== nowEntry?.task
      ? [{ ...interval, title: task.title }]
      : [],
  );
  const completed = listCompletedToday(context).filter(isInProject);

  return {
    nowTask: nowEntry?.task ?? null,
    nowStartAt: nowStartMs > nowMs ? toInstant(nowStartMs) : null,
    isNowRunning,
    later: entries
      .filter((entry) => entry !== nowEntry)
      .sort((a, b) => getStartMs(a) - getStartMs(b))
      .map(({ task }) => task),
    overdue: groups.overdue.filter(isListed),
    carriedOver: groups.carriedOver.filter(isListed),
    replanned: groups.replanned.filter(isListed),
    assigned: listAssignedTasks(context).filter(isListed),
    completed,
    undatedCount: countUndatedTasks(context),
    progress: getDayProgress(context, [...entries.map(({ task }) => task), ...completed]),
    currentEvent:
      busyEvents.find(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs) ?? null,
    nextFixedItem: findNextFixedItem([...busyEvents, ...fixedTasks], nowMs),
    remainingMin: Math.round(sumValues(workIntervals, getIntervalMin)),
    projectedFinishAt:
      finishMs > 0 && finishMs <= getDayInterval(context, today).endMs ? toInstant(finishMs) : null,
    isRunningLate: isRunningLate(context, groups.current),
    isWrapUpDue: isWrapUpDue(context, groups.current),
  };
}
