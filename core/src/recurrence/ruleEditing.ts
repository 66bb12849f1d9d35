// The edits that the recurrence editor's controls make to a rule.
import { LAST_POSITION, RECURRENCE_DEFAULTS, type RecurrenceRule } from '../model';
import {
  fromLocalDateTime,
  getDateParts,
  getDaysInMonth,
  getWeekday,
  toLocalDateTime,
  type LocalDate,
} from '../time';

export const RECURRENCE_FREQUENCIES = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;

export type RecurrenceFrequency = (typeof RECURRENCE_FREQUENCIES)[number];

/** The fields of a rule that select days within a period. */
export type DayPattern = Pick<
  RecurrenceRule,
  'rule' | 'byWeekday' | 'byMonthDay' | 'byMonthDays' | 'bySetPositions'
>;

const NO_DAY_FILTERS = { byWeekday: [], byMonthDay: null, byMonthDays: [], bySetPositions: [] };
const MIN_WEEKS_PER_MONTH = 4;

export function getFrequency({ rule }: Pick<RecurrenceRule, 'rule'>): RecurrenceFrequency {
  return rule === 'custom' ? 'monthly' : rule;
}

export function createDailyRule(
  fields: Pick<RecurrenceRule, 'startDate' | 'time' | 'timeZone'>,
): RecurrenceRule {
  return { ...RECURRENCE_DEFAULTS, ...fields, rule: 'daily' };
}

/** The days of the new rule follow its `startDate`. */
export function setFrequency(rule: RecurrenceRule, frequency: RecurrenceFrequency): RecurrenceRule {
  if (getFrequency(rule) === frequency) return rule;
  return { ...rule, ...NO_DAY_FILTERS, rule: frequency, interval: 1 };
}

export function listRuleWeekdays({ byWeekday, startDate }: RecurrenceRule): number[] {
  return byWeekday.length > 0 ? byWeekday : [getWeekday(startDate)];
}

/** The only weekday of a weekly rule stays selected. */
export function toggleRuleWeekday(rule: RecurrenceRule, weekday: number): RecurrenceRule {
  const weekdays = listRuleWeekdays(rule);
  const byWeekday = weekdays.includes(weekday)
    ? weekdays.filter((other) => other !== weekday)
    : [...weekdays, weekday].sort();
  return byWeekday.length > 0 ? { ...rule, byWeekday } : rule;
}

/** Returns the monthly patterns that match `startDate`, followed by the last day of the month. */
export function listMonthlyPatterns(startDate: LocalDate): DayPattern[] {
  const { year, month, day } = getDateParts(startDate);
  const positions = [Math.ceil(day / 7)].filter((position) => position <= MIN_WEEKS_PER_MONTH);
  if (day + 7 > getDaysInMonth(year, month)) positions.push(LAST_POSITION);
  const customPattern: DayPattern = { ...NO_DAY_FILTERS, rule: 'custom' };
  return [
    { ...NO_DAY_FILTERS, rule: 'monthly' },
    ...positions.map((position) => ({
      ...customPattern,
      byWeekday: [getWeekday(startDate)],
      bySetPositions: [position],
    })),
    { ...customPattern, byMonthDays: [LAST_POSITION] },
  ];
}

export function getRuleEndDate({ until, timeZone }: RecurrenceRule): LocalDate | null {
  return until && toLocalDateTime(until, timeZone).date;
}

/** `endDate` is inclusive. */
export function setRuleEndDate(rule: RecurrenceRule, endDate: LocalDate | null): RecurrenceRule {
  return { ...rule, until: endDate && fromLocalDateTime(endDate, '23:59', rule.timeZone) };
}
