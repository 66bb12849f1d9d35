// Every date in this module is a calendar date in the rule's `timeZone`.
import type { RecurrenceRule } from '../model';
import {
  addDays,
  fromEpochDay,
  fromLocalDateTime,
  fromLogicalDateTime,
  getLogicalDate,
  MAX_DATE,
  toEpochDay,
  toEpochMs,
  toLocalDateTime,
  type Instant,
  type InstantInput,
  type LocalDate,
} from '../time';
import { createPeriodSequence } from './periods';

/** `dueAt` is `null` for an all-day rule. */
export type Occurrence = { date: LocalDate; dueAt: Instant | null };

export type OccurrenceCompletion = {
  occurrenceDate: LocalDate;
  completedAt: InstantInput;
  dayStartHour?: number;
};

/** Ten times the longest gap of the rarest yearly pattern, a fifth weekday in February. */
const MAX_EMPTY_PERIODS = 400;

export function getOccurrence(rule: RecurrenceRule, date: LocalDate): Occurrence {
  return { date, dueAt: rule.time && fromLocalDateTime(date, rule.time, rule.timeZone) };
}

function getLastEpochDay(rule: RecurrenceRule): number {
  if (rule.until === null) return toEpochDay(MAX_DATE);
  const untilMs = Math.min(toEpochMs(rule.until), toEpochMs(MAX_DATE));
  const { date, dueAt } = getOccurrence(rule, toLocalDateTime(untilMs, rule.timeZone).date);
  return toEpochDay(date) - (dueAt !== null && toEpochMs(dueAt) > untilMs ? 1 : 0);
}

/** Yields the dates on or after `fromDate`. The cost is independent of the age of the rule. */
function* iterateDates(rule: RecurrenceRule, fromDate: LocalDate): Generator<LocalDate, null> {
  const firstDate = fromDate > rule.startDate ? fromDate : rule.startDate;
  const firstDay = toEpochDay(firstDate);
  const lastDay = getLastEpochDay(rule);
  const periods = createPeriodSequence(rule);

  let emptyCount = 0;
  for (let index = periods.getPeriodIndex(firstDate); emptyCount < MAX_EMPTY_PERIODS; index++) {
    emptyCount++;
    for (const epochDay of periods.listEpochDays(index)) {
      if (epochDay > lastDay) return null;
      if (epochDay >= firstDay) {
        emptyCount = 0;
        yield fromEpochDay(epochDay);
      }
    }
  }
  return null;
}

/** Returns at most `limit` dates, from `fromDate` on. */
export function listOccurrences(
  rule: RecurrenceRule,
  limit: number,
  fromDate: LocalDate = rule.startDate,
): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const date of iterateDates(rule, fromDate)) {
    if (dates.length >= limit) break;
    dates.push(date);
  }
  return dates;
}

/** `firstDate` and `lastDate` are inclusive. */
export function listOccurrencesBetween(
  rule: RecurrenceRule,
  firstDate: LocalDate,
  lastDate: LocalDate,
): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const date of iterateDates(rule, firstDate)) {
    if (date > lastDate) break;
    dates.push(date);
  }
  return dates;
}

/** Returns the first occurrence on or after `fromDate`. */
export function getFirstOccurrence(
  rule: RecurrenceRule,
  fromDate: LocalDate = rule.startDate,
): Occurrence | null {
  const date = iterateDates(rule, fromDate).next().value;
  return date === null ? null : getOccurrence(rule, date);
}

/**
 * Returns the first occurrence that is not in the past: its time is later than `now` or, for an
 * all-day rule, its date is today or later. Dates up to and including `afterDate` are excluded.
 */
export function getUpcomingOccurrence(
  rule: RecurrenceRule,
  now: InstantInput,
  dayStartHour = 0,
  afterDate: LocalDate = addDays(rule.startDate, -1),
): Occurrence | null {
  const today = getLogicalDate(now, rule.timeZone, dayStartHour);
  for (const date of iterateDates(rule, afterDate > today ? afterDate : today)) {
    if (date === afterDate) continue;
    const occurrence = getOccurrence(rule, date);
    if (occurrence.dueAt === null || toEpochMs(occurrence.dueAt) > toEpochMs(now))
      return occurrence;
  }
  return null;
}

/** Returns the date on which the rule's time falls within the logical day of `instant`. */
function getAnchorDate(
  rule: RecurrenceRule,
  instant: InstantInput,
  dayStartHour: number,
): LocalDate {
  const { time, timeZone } = rule;
  const date = getLogicalDate(instant, timeZone, dayStartHour);
  if (time === null) return date;
  return toLocalDateTime(fromLogicalDateTime(date, time, timeZone, dayStartHour), timeZone).date;
}

/** Returns the occurrence that follows a completion, or `null` when the series has ended. */
export function getNextOccurrence(
  rule: RecurrenceRule,
  { occurrenceDate, completedAt, dayStartHour = 0 }: OccurrenceCompletion,
): Occurrence | null {
  if (!rule.fromCompletion) {
    return getUpcomingOccurrence(rule, completedAt, dayStartHour, occurrenceDate);
  }
  const startDate = getAnchorDate(rule, completedAt, dayStartHour);
  const afterDate = startDate > occurrenceDate ? startDate : occurrenceDate;
  return getUpcomingOccurrence({ ...rule, startDate }, completedAt, dayStartHour, afterDate);
}
