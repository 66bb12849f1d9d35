import type { RecurrenceRule } from '../model';
import {
  DAY_MS,
  getDateParts,
  getWeekday,
  getWeekStart,
  MONDAY,
  toEpochDay,
  WORKDAYS,
  type LocalDate,
} from '../time';

/** The days, weeks or months in which a rule applies. Period 0 contains `startDate`. */
export type PeriodSequence = {
  /** Returns the index of the last period that starts on or before `date`. */
  getPeriodIndex: (date: LocalDate) => number;
  /** Returns the matching epoch days of one period, ascending and distinct. */
  listEpochDays: (periodIndex: number) => number[];
};

function sortDistinct(values: readonly number[]): number[] {
  return Array.from(new Set(values)).sort((a, b) => a - b);
}

function createFixedPeriods(
  firstDate: LocalDate,
  stepDays: number,
  dayOffsets: readonly number[],
): PeriodSequence {
  const firstDay = toEpochDay(firstDate);
  return {
    getPeriodIndex: (date) => Math.floor((toEpochDay(date) - firstDay) / stepDays),
    listEpochDays: (index) => dayOffsets.map((offset) => firstDay + index * stepDays + offset),
  };
}

/** Weeks start on Monday for every user, so a shared task has the same dates for all members. */
function createWeekPeriods(rule: RecurrenceRule, weekdays: readonly number[]): PeriodSequence {
  const dayOffsets = sortDistinct(weekdays.map((weekday) => (weekday - MONDAY + 7) % 7));
  return createFixedPeriods(getWeekStart(rule.startDate, MONDAY), 7 * rule.interval, dayOffsets);
}

function listMonthDays(rule: RecurrenceRule, dayCount: number, firstWeekday: number): number[] {
  if (rule.rule !== 'custom') {
    return [Math.min(rule.byMonthDay ?? getDateParts(rule.startDate).day, dayCount)];
  }
  const candidateDays = Array.from({ length: dayCount }, (_, index) => index + 1).filter((day) =>
    rule.byWeekday.includes((firstWeekday + day - 1) % 7),
  );
  return sortDistinct([
    ...rule.byMonthDays.map((day) => (day < 0 ? dayCount : Math.min(day, dayCount))),
    ...rule.bySetPositions.flatMap(
      (position) => candidateDays.at(position < 0 ? position : position - 1) ?? [],
    ),
  ]);
}

function createMonthPeriods(rule: RecurrenceRule, stepMonths: number): PeriodSequence {
  const start = getDateParts(rule.startDate);
  return {
    getPeriodIndex(date) {
      const { year, month } = getDateParts(date);
      return Math.floor(((year - start.year) * 12 + month - start.month) / stepMonths);
    },
    listEpochDays(index) {
      const monthIndex = start.month - 1 + index * stepMonths;
      const monthStartMs = Date.UTC(start.year, monthIndex);
      const dayCount = (Date.UTC(start.year, monthIndex + 1) - monthStartMs) / DAY_MS;
      return listMonthDays(rule, dayCount, new Date(monthStartMs).getUTCDay()).map(
        (day) => monthStartMs / DAY_MS + day - 1,
      );
    },
  };
}

export function createPeriodSequence(rule: RecurrenceRule): PeriodSequence {
  switch (rule.rule) {
    case 'daily':
      return createFixedPeriods(rule.startDate, rule.interval, [0]);
    case 'weekdays':
      return createWeekPeriods(rule, WORKDAYS);
    case 'weekly':
      return createWeekPeriods(
        rule,
        rule.byWeekday.length > 0 ? rule.byWeekday : [getWeekday(rule.startDate)],
      );
    case 'monthly':
    case 'custom':
      return createMonthPeriods(rule, rule.interval);
    case 'yearly':
      return createMonthPeriods(rule, 12 * rule.interval);
  }
}
