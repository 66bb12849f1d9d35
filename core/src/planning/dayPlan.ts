// The proposal of Plan my day, and the action that stores it.
import { createSpan } from '../calendar';
import type { CalendarEvent, Change, Task } from '../model';
import { runActions, type AccountContext, type ActionContext } from '../rows';
import { setPlannedDate, setTimeBlock } from '../tasks';
import { addDays, toInstant, type Instant, type LocalDate } from '../time';
import { groupDayTasks } from './dayTasks';
import {
  getIntervalOnDate,
  getPlanningWindow,
  getRemainingMin,
  getRunningBlock,
  getRunningWork,
  getTaskRank,
  isAfterWorkingHours,
  isBlockMovable,
  listReservedIntervals,
  sortTasksByRank,
} from './dayTime';
import { getIntervalMin, sumFreeMin, toInterval, type Interval } from './intervals';
import { createDurationEstimator, type EstimateFactor } from './learnedEstimates';
import { applySchedule } from './replan';
import { scheduleDay, type ScheduledBlock, type UnscheduledItem } from './scheduleDay';

/** What a day holds before it is planned. */
export type DayCommitments = {
  date: LocalDate;
  window: Interval;
  reservedIntervals: Interval[];
  /** Timed tasks and blocks that the user positioned. */
  fixedBlocks: PlanBlock[];
  /** The day's other tasks, in the order in which they are scheduled. */
  flexibleTasks: Task[];
  /** The time in `window` that `reservedIntervals` and `fixedBlocks` leave. */
  freeMin: number;
};

export type PlanBlock = ScheduledBlock & {
  task: Task;
  /** `pinned` was positioned by the user in this plan; `fixed` had its time before. */
  placement: 'scheduled' | 'pinned' | 'fixed';
};

/** A resized block is exactly as long as the task's estimate; any other keeps its length. */
export type PinnedBlock = { startAt: Instant; isResized?: boolean };

export type PlanSelection = {
  /** The chosen flexible tasks and suggestions. */
  tasks: readonly Task[];
  /** By task id. */
  pinnedBlocks?: Readonly<Record<string, PinnedBlock>>;
};

export type DayPlan = {
  date: LocalDate;
  /** In time order. */
  blocks: PlanBlock[];
  unscheduled: UnscheduledItem[];
  /** Flexible tasks of the day that are not in the selection. */
  declinedTasks: Task[];
  plannedMin: number;
  plannedMinByProject: Map<string, number>;
  freeMin: number;
  load: 'light' | 'tight' | 'overfull';
  /** The learned factors that changed a block's length. */
  factors: EstimateFactor[];
};

/** A plan that fills more of the free time than this leaves no room for interruptions. */
export const MAX_LIGHT_LOAD_RATIO = 0.8;

/** With less of the evening left than this, the next day is planned by default. */
const MIN_EVENING_MIN = 180;

export function getDefaultPlanDate(context: AccountContext): LocalDate {
  const { today } = context;
  const isDayOver =
    isAfterWorkingHours(context) &&
    getIntervalMin(getPlanningWindow(context, today)) < MIN_EVENING_MIN;
  return isDayOver ? addDays(today, 1) : today;
}

export function getDayCommitments(
  context: AccountContext,
  date: LocalDate,
  events: readonly CalendarEvent[],
  includesEvening = false,
): DayCommitments {
  const fixedBlocks: PlanBlock[] = [];
  const flexibleTasks: Task[] = [];
  const { current, replanned } = groupDayTasks(context, date);
  for (const task of current) {
    const interval = getIntervalOnDate(task, context, date);
    const isFixed =
      interval &&
      !isBlockMovable(task, interval, context) &&
      (task.scheduledStart !== null || interval.endMs > context.now.getTime());
    if (isFixed) fixedBlocks.push({ ...interval, taskId: task.id, task, placement: 'fixed' });
    else flexibleTasks.push(task);
  }
  const window = getPlanningWindow(context, date, includesEvening);
  const reservedIntervals = listReservedIntervals(context, events, date, replanned);
  return {
    date,
    window,
    reservedIntervals,
    fixedBlocks,
    flexibleTasks: sortTasksByRank(flexibleTasks, context, date),
    freeMin: sumFreeMin(window, [...reservedIntervals, ...fixedBlocks]),
  };
}

function getLoad(plannedMin: number, freeMin: number, unscheduledCount: number): DayPlan['load'] {
  if (unscheduledCount > 0) return 'overfull';
  return plannedMin > freeMin * MAX_LIGHT_LOAD_RATIO ? 'tight' : 'light';
}

/** Schedules the selection around the day's commitments, the pinned blocks and the running task. */
export function buildDayPlan(
  context: AccountContext,
  { date, window, reservedIntervals, fixedBlocks, flexibleTasks, freeMin }: DayCommitments,
  { tasks, pinnedBlocks = {} }: PlanSelection,
): DayPlan {
  const estimateDuration = createDurationEstimator(context);
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const blocksByTaskId = new Map(fixedBlocks.map((block) => [block.taskId, block]));

  function setBlock(task: Task, interval: Interval, placement: PlanBlock['placement']): void {
    blocksByTaskId.set(task.id, { ...interval, taskId: task.id, task, placement });
  }

  function getPlannedMin(task: Task): number {
    const block = blocksByTaskId.get(task.id);
    return block ? getIntervalMin(block) : getRemainingMin(context, task, estimateDuration);
  }

  const work = date === context.today ? getRunningWork(context) : null;
  if (work && tasksById.has(work.task.id)) {
    setBlock(work.task, getRunningBlock(context, work, estimateDuration), 'scheduled');
  }
  for (const task of [...tasks, ...fixedBlocks.map((block) => block.task)]) {
    const pinnedBlock = pinnedBlocks[task.id];
    if (!pinnedBlock) continue;
    const durationMin = (pinnedBlock.isResized && task.estimateMin) || getPlannedMin(task);
    setBlock(task, toInterval(createSpan(pinnedBlock.startAt, durationMin)), 'pinned');
  }

  const items = tasks
    .filter(({ id }) => !blocksByTaskId.has(id))
    .map((task) => ({
      ...getTaskRank(task, context, date),
      durationMin: getPlannedMin(task),
      factor: estimateDuration(task).factor,
    }));
  const { blocks, unscheduled } = scheduleDay({
    items,
    window,
    busyIntervals: [...reservedIntervals, ...blocksByTaskId.values()],
    nowMs: window.startMs,
    bufferMin: context.settings.bufferMin,
  });
  for (const block of blocks) {
    const task = tasksById.get(block.taskId);
    if (task) setBlock(task, block, 'scheduled');
  }

  let plannedMin = 0;
  const plannedMinByProject = new Map<string, number>();
  for (const task of tasks) {
    const taskMin = getPlannedMin(task);
    plannedMin += taskMin;
    plannedMinByProject.set(
      task.projectId,
      (plannedMinByProject.get(task.projectId) ?? 0) + taskMin,
    );
  }

  return {
    date,
    blocks: Array.from(blocksByTaskId.values()).sort((a, b) => a.startMs - b.startMs),
    unscheduled,
    declinedTasks: flexibleTasks.filter(({ id }) => !tasksById.has(id)),
    plannedMin,
    plannedMinByProject,
    freeMin,
    load: getLoad(plannedMin, freeMin, unscheduled.length),
    factors: Array.from(new Set(items.flatMap(({ factor }) => factor ?? []))),
  };
}

/** Plans the chosen tasks for the day and the declined ones for the next. A habit keeps its day. */
export function applyPlanSelection(context: ActionContext, plan: DayPlan): Change[] {
  const selectedItems = [
    ...plan.blocks.filter(({ placement }) => placement !== 'fixed'),
    ...plan.unscheduled,
  ];
  return [
    ...selectedItems.flatMap(({ taskId }) => setPlannedDate(context, taskId, plan.date)),
    ...plan.declinedTasks.flatMap(({ id, isHabit }) =>
      isHabit
        ? setTimeBlock(context, id, null)
        : setPlannedDate(context, id, addDays(plan.date, 1)),
    ),
  ];
}

/** Stores the selection and its time blocks. No deadline changes. */
export function applyDayPlan(context: ActionContext, plan: DayPlan): Change[] {
  const blocks = plan.blocks.filter(({ placement }) => placement === 'scheduled');
  const pinnedBlocks = plan.blocks.filter(({ placement }) => placement === 'pinned');
  return runActions(context, [
    (current) => applySchedule(current, { blocks, unscheduled: plan.unscheduled }),
    (current) =>
      pinnedBlocks.flatMap((block) =>
        setTimeBlock(current, block.taskId, {
          startAt: toInstant(block.startMs),
          blockMin: getIntervalMin(block),
        }),
      ),
    (current) => applyPlanSelection(current, plan),
  ]);
}
