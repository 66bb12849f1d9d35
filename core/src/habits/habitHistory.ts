// Dates in a `HabitHistory` are logical dates of the account.
import type { RecurrenceRule, Task } from '../model';
import { getUpcomingOccurrence, listOccurrencesBetween } from '../recurrence';
import { compareStrings, getRow, type AccountContext } from '../rows';
import { getOccurrenceDate, getShownOccurrenceDate, listSeriesTasks } from '../tasks';
import { addDays, countDaysBetween, type LocalDate } from '../time';
import { getRuleDayOffset, getSeriesId } from './habitQueries';

/** Only `done` extends a streak and only `missed` ends one. `open` is today before its check-in. */
export type HabitDayState = 'done' | 'doneByMember' | 'skipped' | 'missed' | 'open';

export type HabitHistory = {
  /** Ascending. A day without an entry is not scheduled. */
  days: ReadonlyMap<LocalDate, HabitDayState>;
  currentStreak: number;
  bestStreak: number;
};

export type HabitProgress = {
  doneCount: number;
  /** The done and the missed days. */
  dueCount: number;
  skippedCount: number;
  /** `doneCount` ÷ `dueCount`; `null` while `dueCount` is 0. */
  completionRate: number | null;
};

/** A completed or skipped date, and the rule that was in force until then, if that is known. */
type HabitRecord = { state: HabitDayState; rule?: RecurrenceRule };

const WEEK_ALIGNED_RULES: readonly RecurrenceRule['rule'][] = ['daily', 'weekdays', 'weekly'];

const historyCache = new WeakMap<readonly Task[], { key: string; history: HabitHistory }>();

/** Returns the records by occurrence date. */
function collectRecords(
  { rows, userId }: AccountContext,
  instances: readonly Task[],
): Map<LocalDate, HabitRecord> {
  const records = new Map<LocalDate, HabitRecord>(
    instances.flatMap(({ skippedDates }) =>
      skippedDates.map((date) => [date, { state: 'skipped' }]),
    ),
  );
  for (const { status, occurrenceDate, completedById, recurrenceId } of instances) {
    if (status !== 'done' || !occurrenceDate || records.get(occurrenceDate)?.state === 'done')
      continue;
    records.set(occurrenceDate, {
      state: completedById === userId ? 'done' : 'doneByMember',
      rule: getRow(rows, 'recurrence', recurrenceId),
    });
  }
  return records;
}

/** Returns `rule` as it applies after a record on `recordDate`. */
function anchorRule(
  rule: RecurrenceRule,
  recordDate: LocalDate,
  seriesStartDate: LocalDate,
): RecurrenceRule {
  if (rule.fromCompletion) return { ...rule, startDate: recordDate };
  if (recordDate >= seriesStartDate || !WEEK_ALIGNED_RULES.includes(rule.rule)) return rule;
  // A correction before the series began extends the schedule backwards by whole periods.
  const periodDays = 7 * rule.interval;
  const periodCount = Math.ceil(countDaysBetween(recordDate, rule.startDate) / periodDays);
  return { ...rule, startDate: addDays(rule.startDate, -periodCount * periodDays) };
}

/** A late completion overwrites the first instance's date, so the start also follows from `createdAt`. */
function getSeriesStartDate(context: AccountContext, habit: Task): LocalDate {
  const firstInstance = getRow(context.rows, 'task', habit.seriesId) ?? habit;
  const rule = getRow(context.rows, 'recurrence', firstInstance.recurrenceId);
  const storedDate = getOccurrenceDate(firstInstance, context);
  const initialDate =
    rule &&
    getUpcomingOccurrence(rule, firstInstance.createdAt, context.settings.dayStartHour)?.date;
  return initialDate && initialDate < storedDate ? initialDate : storedDate;
}

/** Returns the states by occurrence date. `ruleToday` is the occurrence date that belongs to today. */
function collectDayStates(
  context: AccountContext,
  habit: Task,
  currentRule: RecurrenceRule,
  ruleToday: LocalDate,
): Map<LocalDate, HabitDayState> {
  const records = collectRecords(context, listSeriesTasks(context.rows, getSeriesId(habit)));
  const startDate = getSeriesStartDate(context, habit);
  const states = new Map<LocalDate, HabitDayState>();
  if (getShownOccurrenceDate(habit, context) === ruleToday) states.set(ruleToday, 'open');

  function markScheduledDates(
    rule: RecurrenceRule,
    firstDate: LocalDate,
    lastDate: LocalDate,
  ): void {
    if (firstDate > lastDate) return;
    for (const date of listOccurrencesBetween(rule, firstDate, lastDate))
      states.set(date, date === ruleToday ? 'open' : 'missed');
  }

  // From the newest record backwards, each gap is judged by the rule of the instance that closed it.
  let rule = currentRule;
  let lastDate = ruleToday;
  for (const [date, record] of Array.from(records).sort(([a], [b]) => compareStrings(b, a))) {
    markScheduledDates(anchorRule(rule, date, startDate), addDays(date, 1), lastDate);
    states.set(date, record.state);
    rule = record.rule ?? rule;
    if (date <= lastDate) lastDate = addDays(date, -1);
  }
  markScheduledDates(rule, startDate, lastDate);
  return states;
}

function summarizeDays(days: HabitHistory['days']): HabitHistory {
  let currentStreak = 0;
  let bestStreak = 0;
  for (const state of days.values()) {
    if (state === 'missed') currentStreak = 0;
    if (state === 'done') bestStreak = Math.max(bestStreak, ++currentStreak);
  }
  return { days, currentStreak, bestStreak };
}

export function getHabitProgress(
  { days }: HabitHistory,
  dates: readonly LocalDate[],
): HabitProgress {
  function countDays(state: HabitDayState): number {
    return dates.filter((date) => days.get(date) === state).length;
  }
  const doneCount = countDays('done');
  const dueCount = doneCount + countDays('missed');
  return {
    doneCount,
    dueCount,
    skippedCount: countDays('skipped'),
    completionRate: dueCount ? doneCount / dueCount : null,
  };
}

/**
 * Returns the same object until the series or the date changes.
 *
 * @param habit An element of `listHabits`.
 */
export function getHabitHistory(context: AccountContext, habit: Task): HabitHistory {
  const rule = getRow(context.rows, 'recurrence', habit.recurrenceId);
  if (!rule) return summarizeDays(new Map());
  const instances = listSeriesTasks(context.rows, getSeriesId(habit));
  const dayOffset = getRuleDayOffset(context, rule);
  const key = [habit.id, context.userId, context.today, dayOffset].join();
  const entry = historyCache.get(instances);
  if (entry?.key === key) return entry.history;

  const states = collectDayStates(context, habit, rule, addDays(context.today, -dayOffset));
  const history = summarizeDays(
    new Map(
      Array.from(states)
        .sort(([a], [b]) => compareStrings(a, b))
        .map(([date, state]) => [addDays(date, dayOffset), state]),
    ),
  );
  historyCache.set(instances, { key, history });
  return history;
}
