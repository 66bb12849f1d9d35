import { sumValues } from '../math';
import { compareStrings } from '../rows';
import { MINUTE_MS } from '../time';
import { getIntervalMin, listFreeIntervals, type Interval } from './intervals';

/** Blocks start on multiples of this length. */
export const SCHEDULE_STEP_MIN = 5;

export type TaskRank = {
  taskId: string;
  deadlineMs: number | null;
  priority: number;
  order: number;
};

export type ScheduleItem = TaskRank & { durationMin: number };

export type ScheduleRequest = {
  items: readonly ScheduleItem[];
  /** The working hours. */
  window: Interval;
  /** Calendar events, timed tasks and the blocks that the user positioned. */
  busyIntervals: readonly Interval[];
  nowMs: number;
  bufferMin: number;
};

export type ScheduledBlock = Interval & { taskId: string };

/**
 * `dayOver`: the window has ended. `dayFull`: the total free time is too short. `noGap`: the total is
 * sufficient, but no single gap is.
 */
export type UnscheduledReason = 'dayOver' | 'dayFull' | 'noGap';

export type UnscheduledItem = { taskId: string; durationMin: number; reason: UnscheduledReason };

/** `blocks` are in time order and `unscheduled` is in rank order. */
export type DaySchedule = { blocks: ScheduledBlock[]; unscheduled: UnscheduledItem[] };

export function roundUpToStep(epochMs: number): number {
  const stepMs = SCHEDULE_STEP_MIN * MINUTE_MS;
  return Math.ceil(epochMs / stepMs) * stepMs;
}

/** Orders by deadline, then priority, then the user's order. */
export function compareByRank(a: TaskRank, b: TaskRank): number {
  return (
    (a.deadlineMs ?? Number.MAX_SAFE_INTEGER) - (b.deadlineMs ?? Number.MAX_SAFE_INTEGER) ||
    b.priority - a.priority ||
    a.order - b.order ||
    compareStrings(a.taskId, b.taskId)
  );
}

/** Gives each item, in rank order, the earliest free time that holds it. */
export function scheduleDay({
  items,
  window,
  busyIntervals,
  nowMs,
  bufferMin,
}: ScheduleRequest): DaySchedule {
  const remainingWindow = { startMs: Math.max(window.startMs, nowMs), endMs: window.endMs };
  const gaps = listFreeIntervals(remainingWindow, busyIntervals, bufferMin).map(
    ({ startMs, endMs }) => ({
      startMs: roundUpToStep(startMs),
      endMs,
    }),
  );

  function getReason(durationMin: number): UnscheduledReason {
    if (getIntervalMin(remainingWindow) === 0) return 'dayOver';
    const freeMin = sumValues(gaps, getIntervalMin);
    return freeMin < durationMin ? 'dayFull' : 'noGap';
  }

  const blocks: ScheduledBlock[] = [];
  const unscheduled: UnscheduledItem[] = [];
  for (const { taskId, durationMin } of [...items].sort(compareByRank)) {
    const gap = gaps.find((interval) => getIntervalMin(interval) >= durationMin);
    if (gap) {
      const endMs = gap.startMs + durationMin * MINUTE_MS;
      blocks.push({ taskId, startMs: gap.startMs, endMs });
      gap.startMs = roundUpToStep(endMs + bufferMin * MINUTE_MS);
    } else {
      unscheduled.push({ taskId, durationMin, reason: getReason(durationMin) });
    }
  }
  return { blocks: blocks.sort((a, b) => a.startMs - b.startMs), unscheduled };
}
