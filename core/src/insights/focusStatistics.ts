import { compareTaskTime, listFocusSpans, sumFocusSec, type TimeComparison } from '../focus';
import type { FocusSession, Project, Task } from '../model';
import { getRow, type AccountContext } from '../rows';
import { HOURS_PER_DAY, MINUTE_MS, SECOND_MS, toLocalDateTime, toMinuteOfDay } from '../time';

/** `project` is `null` for sessions without a task, and for those of a deleted project. */
export type ProjectFocus = { project: Project | null; focusSec: number };

export type EstimateComparison = TimeComparison & { taskCount: number };

/** A shorter total is a timer that was started by accident. */
const MIN_REPORTED_SEC = 60;

/** Returns the projects with focus time, the longest first. */
export function groupFocusByProject(
  { rows, now }: AccountContext,
  sessions: readonly FocusSession[],
): ProjectFocus[] {
  const groups = new Map<Project | null, FocusSession[]>();
  for (const session of sessions) {
    const row = getRow(rows, 'project', getRow(rows, 'task', session.taskId)?.projectId ?? null);
    const project = row?.deleted === false ? row : null;
    if (!groups.has(project)) groups.set(project, []);
    groups.get(project)?.push(session);
  }
  return Array.from(groups, ([project, group]) => ({ project, focusSec: sumFocusSec(group, now) }))
    .filter(({ focusSec }) => focusSec >= MIN_REPORTED_SEC)
    .sort((a, b) => b.focusSec - a.focusSec);
}

/**
 * Returns the focus seconds in each wall-clock hour of the day. The positions of pauses are not
 * stored, so work counts as continuous from the start of its session.
 */
export function sumFocusByHour(
  { now, timeZone }: AccountContext,
  sessions: readonly FocusSession[],
): number[] {
  const totalsSec = Array<number>(HOURS_PER_DAY).fill(0);
  for (const { startMs, workSec } of listFocusSpans(sessions, now)) {
    const endMs = startMs + workSec * SECOND_MS;
    for (let timeMs = startMs; timeMs < endMs;) {
      const minuteOfDay = toMinuteOfDay(toLocalDateTime(timeMs, timeZone).time);
      const hour = Math.floor(minuteOfDay / 60);
      const nextHourMs = timeMs - (timeMs % MINUTE_MS) + (60 - (minuteOfDay % 60)) * MINUTE_MS;
      totalsSec[hour] = (totalsSec[hour] ?? 0) + (Math.min(nextHourMs, endMs) - timeMs) / SECOND_MS;
      timeMs = nextHourMs;
    }
  }
  return totalsSec;
}

/** Totals those of `tasks` that have both an estimate and focus time. */
export function compareEstimates(
  context: AccountContext,
  tasks: readonly Task[],
): EstimateComparison {
  const total = { taskCount: 0, plannedSec: 0, actualSec: 0 };
  for (const task of tasks.filter(({ estimateMin }) => estimateMin)) {
    const { plannedSec, actualSec } = compareTaskTime(context, task.id);
    if (actualSec < MIN_REPORTED_SEC) continue;
    total.taskCount++;
    total.plannedSec += plannedSec;
    total.actualSec += actualSec;
  }
  return total;
}
