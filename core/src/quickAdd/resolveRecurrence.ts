import { RECURRENCE_DEFAULTS, type RecurrenceRule } from '../model';
import { listOccurrences, setRuleEndDate } from '../recurrence';
import {
  addDays,
  ALL_WEEKDAYS,
  createLocalDate,
  getDateParts,
  getWeekday,
  WORKDAYS,
  type LocalDate,
  type LocalTime,
} from '../time';
import { addPeriod, findNextAnnualDate, findNextMonthDay, findNextWeekday } from './dateArithmetic';
import type { ParseContext } from './grammar/context';
import type { DateValue, Frequency, PhraseValue } from './grammar/phrase';
import { createWeeklyFrequency } from './phrases/frequencies';

/** An `until` in a later year has no ISO 8601 form, and is equivalent to no end. */
const MAX_YEAR = 9998;

/** Returns `null` if `frequency` cannot be limited to weekdays, or if no weekday remains. */
export function applyWeekdays(
  frequency: Frequency,
  { weekdays, excludedWeekdays }: PhraseValue,
): Frequency | null {
  if (!weekdays && !excludedWeekdays) return frequency;
  const { rule, interval, byWeekday } = frequency;
  const weekdaysByRule: Partial<Record<Frequency['rule'], number[]>> = {
    daily: interval === 1 ? (weekdays ?? ALL_WEEKDAYS) : [],
    weekdays: WORKDAYS,
    weekly: [...new Set([...(byWeekday ?? []), ...(weekdays ?? [])])].sort(),
  };
  const remaining = weekdaysByRule[rule]?.filter((weekday) => !excludedWeekdays?.includes(weekday));
  return remaining?.length ? createWeeklyFrequency(remaining, interval) : null;
}

/** Moves `startDate` to the earliest occurrence that is not in the past; `interval` counts from there. */
function alignStartDate(
  rule: RecurrenceRule,
  month: number | undefined,
  { wallClock, today }: ParseContext,
): RecurrenceRule {
  const earliestDate = rule.time
    ? addDays(wallClock.date, rule.time <= wallClock.time ? 1 : 0)
    : today;
  const fromDate = rule.startDate > earliestDate ? rule.startDate : earliestDate;
  const everyPeriodRule = {
    ...rule,
    interval: month && rule.rule === 'custom' ? 12 : 1,
    startDate: month ? createLocalDate(getDateParts(fromDate).year, month, 1) : rule.startDate,
  };
  const startDate = listOccurrences(everyPeriodRule, 1, fromDate)[0] ?? fromDate;
  // An implicit day of the month is preserved if the start date is clamped to a short month.
  const { day } = getDateParts(rule.startDate);
  const isClamped =
    (rule.rule === 'monthly' || rule.rule === 'yearly') && getDateParts(startDate).day !== day;
  return { ...rule, startDate, byMonthDay: rule.byMonthDay ?? (isClamped ? day : null) };
}

/** "Until Friday" is the first Friday from `startDate`, not from today. */
function resolveUntilDate({ date, cycle }: DateValue, startDate: LocalDate): LocalDate {
  if (date >= startDate) return date;
  const { month, day } = getDateParts(date);
  if (cycle === 'week') return findNextWeekday(startDate, getWeekday(date));
  if (cycle === 'month') return findNextMonthDay(startDate, day);
  return (cycle && findNextAnnualDate(startDate, month, day)) ?? startDate;
}

function findEndDate(
  rule: RecurrenceRule,
  { until, repeatPeriod, repeatCount }: PhraseValue,
): LocalDate | undefined {
  if (until) return resolveUntilDate(until, rule.startDate);
  if (repeatPeriod) return addDays(addPeriod(rule.startDate, repeatPeriod), -1);
  return repeatCount ? listOccurrences(rule, repeatCount).at(-1) : undefined;
}

export function resolveRecurrence(
  frequency: Frequency,
  value: PhraseValue,
  { time, sourceText }: { time: LocalTime | null; sourceText: string },
  context: ParseContext,
): RecurrenceRule {
  const { timeZone } = context.options;
  const { month, ...fields } = applyWeekdays(frequency, value) ?? frequency;
  const unalignedRule = {
    ...RECURRENCE_DEFAULTS,
    ...fields,
    time,
    timeZone,
    startDate: value.due?.date ?? (time ? context.wallClock.date : context.today),
    fromCompletion: value.fromCompletion ?? /every ?!/i.test(sourceText),
    sourceText,
  };
  const rule = alignStartDate(unalignedRule, month, context);
  const endDate = findEndDate(rule, value);
  if (!endDate || getDateParts(endDate).year > MAX_YEAR) return rule;
  return setRuleEndDate(rule, endDate);
}
