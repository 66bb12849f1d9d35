import { getDefaultEndAt, getTimerState, listSessionsBetween, sumFocusSec } from '../focus';
import { isHabitCorrection } from '../habits';
import { sumValues } from '../math';
import type { FocusSession } from '../model';
import { getAccountDate, type AccountContext } from '../rows';
import {
  addDays,
  HOURS_PER_DAY,
  listDates,
  toLocalDateTime,
  toMinuteOfDay,
  type LocalDate,
} from '../time';
import {
  getCompletionStreak,
  getOnTimeRate,
  listOwnCompletions,
  type CompletedTask,
} from './completions';
import {
  compareEstimates,
  groupFocusByProject,
  sumFocusByHour,
  type EstimateComparison,
  type ProjectFocus,
} from './focusStatistics';

/** `focusSec` includes `overtimeSec`. A session belongs to the day on which it started. */
export type ActivityTotals = { completedCount: number; focusSec: number; overtimeSec: number };

export type DayActivity = ActivityTotals & { date: LocalDate };

export type Insights = ActivityTotals & {
  days: DayActivity[];
  /** Not limited to the range. */
  streakDays: number;
  onTimeRate: number | null;
  projects: ProjectFocus[];
  /** Indexed by the wall-clock hour, as is `focusSecByHour`. */
  completedCountByHour: number[];
  focusSecByHour: number[];
  estimates: EstimateComparison;
};

function getOvertimeSec(session: FocusSession, now: Date): number {
  return (session.endedAt ? session : getTimerState(session, getDefaultEndAt(session, now)))
    .overtimeSec;
}

function sumActivity(
  tasks: readonly CompletedTask[],
  sessions: readonly FocusSession[],
  now: Date,
): ActivityTotals {
  const focusSec = sumFocusSec(sessions, now);
  const overtimeSec = sumValues(sessions, (session) => getOvertimeSec(session, now));
  return { completedCount: tasks.length, focusSec, overtimeSec: Math.min(overtimeSec, focusSec) };
}

function countCompletionsByHour(tasks: readonly CompletedTask[], timeZone: string): number[] {
  const counts = Array<number>(HOURS_PER_DAY).fill(0);
  for (const { completedAt } of tasks.filter((task) => !isHabitCorrection(task))) {
    const hour = Math.floor(toMinuteOfDay(toLocalDateTime(completedAt, timeZone).time) / 60);
    counts[hour] = (counts[hour] ?? 0) + 1;
  }
  return counts;
}

/** Returns the user's statistics for the `dayCount` logical days that end today. */
export function getInsights(context: AccountContext, dayCount: number): Insights {
  const { today, now, timeZone } = context;
  const firstDate = addDays(today, 1 - dayCount);
  const sessions = listSessionsBetween(context, firstDate, today).filter(
    ({ kind }) => kind === 'work',
  );
  const sessionDates = sessions.map(({ startedAt }) => getAccountDate(startedAt, context));
  const days = listDates(firstDate, dayCount).map((date) => ({
    date,
    tasks: listOwnCompletions(context, date),
    sessions: sessions.filter((_, index) => sessionDates[index] === date),
  }));
  const tasks = days.flatMap((day) => day.tasks);

  return {
    ...sumActivity(tasks, sessions, now),
    days: days.map((day) => ({ date: day.date, ...sumActivity(day.tasks, day.sessions, now) })),
    streakDays: getCompletionStreak(context),
    onTimeRate: getOnTimeRate(tasks, context),
    projects: groupFocusByProject(context, sessions),
    completedCountByHour: countCompletionsByHour(tasks, timeZone),
    focusSecByHour: sumFocusByHour(context, sessions),
    estimates: compareEstimates(context, tasks),
  };
}
