import type { Task } from '../model';
import { getAgenda, type Agenda, type AgendaOptions, type ProgressCount } from '../planning';
import { getDayInterval, getIntervalOnDate } from '../planning/dayTime';
import { createAccountContext, type AccountContext } from '../rows';
import { toEpochMs, toInstant, type Instant, type LocalDate } from '../time';

/** What the widgets of both platforms show from `startAt` until `endAt`. */
export type WidgetSnapshot = {
  startAt: Instant;
  endAt: Instant;
  /** The logical date of `startAt`. */
  date: LocalDate;
  nowTask: Task | null;
  /** Whether the start of `nowTask` is still ahead. */
  isNowUpcoming: boolean;
  /** The first of the later, overdue and carried-over tasks, in that order. */
  nextTasks: Task[];
  overdueCount: number;
  /** Tasks and habits together. */
  progress: ProgressCount;
};

export type WidgetTimelineOptions = Pick<AgendaOptions, 'events' | 'skippedTaskIds'> & {
  /** The maximum number of snapshots for each day, from today. Each one costs a `getAgenda`. */
  snapshotLimits: readonly number[];
};

const MAX_NEXT_TASK_COUNT = 8;

/** Returns the next start or end of a timed task, at which the Now task can change. */
function findNextBoundaryMs(context: AccountContext, { nowTask, later }: Agenda): number {
  const nowMs = toEpochMs(context.now);
  return (nowTask ? [nowTask, ...later] : [])
    .flatMap((task) => getIntervalOnDate(task, context, context.today) ?? [])
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .reduce((minMs, timeMs) => (timeMs > nowMs ? Math.min(minMs, timeMs) : minMs), Infinity);
}

function buildSnapshot(context: AccountContext, agenda: Agenda, endMs: number): WidgetSnapshot {
  const { nowTask, nowStartAt, later, overdue, carriedOver } = agenda;
  const { tasks, habits } = agenda.progress;
  return {
    startAt: toInstant(context.now),
    endAt: toInstant(endMs),
    date: context.today,
    nowTask,
    isNowUpcoming: nowStartAt !== null,
    nextTasks: [...later, ...overdue, ...carriedOver].slice(0, MAX_NEXT_TASK_COUNT),
    overdueCount: overdue.length,
    progress: {
      doneCount: tasks.doneCount + habits.doneCount,
      totalCount: tasks.totalCount + habits.totalCount,
    },
  };
}

/** Returns contiguous snapshots from `context.now`, which hold as long as no row changes. */
export function buildWidgetTimeline(
  { rows, userId, now }: AccountContext,
  { snapshotLimits, events, skippedTaskIds }: WidgetTimelineOptions,
): WidgetSnapshot[] {
  const snapshots: WidgetSnapshot[] = [];
  let context = createAccountContext(rows, userId, now);
  for (const [dayIndex, snapshotLimit] of snapshotLimits.entries()) {
    const dayEndMs = getDayInterval(context, context.today).endMs;
    for (let snapshotCount = 1; toEpochMs(context.now) < dayEndMs; snapshotCount++) {
      const agenda = getAgenda(context, dayIndex === 0 ? { events, skippedTaskIds } : { events });
      const endMs =
        snapshotCount < snapshotLimit
          ? Math.min(dayEndMs, findNextBoundaryMs(context, agenda))
          : dayEndMs;
      snapshots.push(buildSnapshot(context, agenda, endMs));
      context = createAccountContext(rows, userId, new Date(endMs));
    }
  }
  return snapshots;
}
