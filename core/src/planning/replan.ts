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
  getTaskRank,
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
  type ScheduleRequest,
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

function scheduleByOrder(request: ScheduleRequest): DaySchedule {
  const items = request.items.map((item) => ({ ...item, deadlineMs: null, priority: 0 }));
  return scheduleDay({ ...request, items });
}

/** Keeps the items in `order` where possible. If some must be left out, their rank decides which. */
function rescheduleItems(request: ScheduleRequest): DaySchedule {
  const orderedSchedule = scheduleByOrder(request);
  if (orderedSchedule.unscheduled.length === 0) return orderedSchedule;
  const rankedSchedule = scheduleDay(request);
  const retainedTaskIds = new Set(rankedSchedule.blocks.map(({ taskId }) => taskId));
  const items = request.items.filter(({ taskId }) => retainedTaskIds.has(taskId));
  const { blocks } = scheduleByOrder({ ...request, items });
  return blocks.length === items.length ? { ...rankedSchedule, blocks } : rankedSchedule;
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
  let includesEvening = false;
  for (const task of current) {
    const interval = getIntervalOnDate(task, context, today);
    if (!interval) continue;
    if (interval.endMs <= cutoffMs || !isBlockMovable(task, interval, context)) {
      busyIntervals.push(interval);
    } else if (task.id === runningBlock?.taskId) {
      runningBlocks.push(runningBlock);
    } else {
      includesEvening ||= interval.endMs > getWorkingInterval(context, today).endMs;
      items.push({
        ...getTaskRank(task, context, today),
        durationMin: getRemainingMin(context, task, estimateDuration),
        order: interval.startMs,
      });
    }
  }

  const window = getPlanningWindow(context, today, includesEvening);
  const { blocks, unscheduled } = rescheduleItems({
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
