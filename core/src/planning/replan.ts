// "Running late? Replan the rest".
import type { CalendarEvent, Change, Task } from '../model';
import type { AccountContext, ActionContext } from '../rows';
import { setTimeBlock } from '../tasks';
import { toEpochMs, toInstant } from '../time';
import { groupDayTasks } from './dayTasks';
import {
  getPlanningWindow,
  getRemainingMin,
  getRunningBlock,
  getRunningWork,
  getIntervalOnDate,
  getWorkingInterval,
  isAfterWorkingHours,
  isBlockMovable,
  listReservedIntervals,
} from './dayTime';
import { getIntervalMin } from './intervals';
import { createDurationEstimator } from './learnedEstimates';
import {
  scheduleDay,
  type DaySchedule,
  type ScheduledBlock,
  type ScheduleItem,
} from './scheduleDay';

/** After working hours, only evening blocks are replanned: the others are left to Wrap up. */
function getCutoffMs(context: AccountContext): number {
  return isAfterWorkingHours(context) ? getWorkingInterval(context, context.today).endMs : 0;
}

/** Whether a block has ended with its task open, or the timer runs over into another block. */
export function isRunningLate(context: AccountContext, todayTasks: readonly Task[]): boolean {
  const nowMs = toEpochMs(context.now);
  const work = getRunningWork(context);
  const cutoffMs = getCutoffMs(context);
  return todayTasks.some((task) => {
    const interval = getIntervalOnDate(task, context, context.today);
    if (!interval || interval.endMs <= cutoffMs || !isBlockMovable(task, interval, context))
      return false;
    const isDelayed = work?.isOvertime && work.task.id !== task.id && interval.startMs <= nowMs;
    return interval.endMs <= nowMs || isDelayed;
  });
}

/** Reschedules today's movable blocks from now on, in their present order, after the running task. */
export function computeReplan(
  context: AccountContext,
  events: readonly CalendarEvent[],
): DaySchedule {
  const { today, settings } = context;
  const estimateDuration = createDurationEstimator(context);
  const work = getRunningWork(context);
  const runningBlock = work && getRunningBlock(context, work, estimateDuration);
  const { current, replanned } = groupDayTasks(context, today);
  const busyIntervals = listReservedIntervals(context, events, today, replanned);
  if (runningBlock) busyIntervals.push(runningBlock);

  const cutoffMs = getCutoffMs(context);
  const runningBlocks: ScheduledBlock[] = [];
  const items: ScheduleItem[] = [];
  for (const task of current) {
    const interval = getIntervalOnDate(task, context, today);
    if (!interval) continue;
    if (interval.endMs <= cutoffMs || !isBlockMovable(task, interval, context)) {
      busyIntervals.push(interval);
    } else if (task.id === runningBlock?.taskId) {
      runningBlocks.push(runningBlock);
    } else {
      items.push({
        taskId: task.id,
        durationMin: getRemainingMin(context, task, estimateDuration),
        deadlineMs: null,
        priority: 0,
        order: interval.startMs,
      });
    }
  }

  const window = getPlanningWindow(context, today);
  const { blocks, unscheduled } = scheduleDay({
    items,
    window,
    busyIntervals,
    nowMs: window.startMs,
    bufferMin: settings.bufferMin,
  });
  return { blocks: [...runningBlocks, ...blocks], unscheduled };
}

/** Stores `blocks` as scheduler blocks. An unscheduled task loses its block and keeps its day. */
export function applySchedule(
  context: ActionContext,
  { blocks, unscheduled }: DaySchedule,
): Change[] {
  return [
    ...blocks.flatMap((block) =>
      setTimeBlock(context, block.taskId, {
        startAt: toInstant(block.startMs),
        blockMin: getIntervalMin(block),
        isAutoScheduled: true,
      }),
    ),
    ...unscheduled.flatMap(({ taskId }) => setTimeBlock(context, taskId, null)),
  ];
}
