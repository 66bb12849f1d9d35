import {
  getDateParts,
  getFrequency,
  getRuleEndDate,
  listRuleWeekdays,
  WORKDAYS,
  type RecurrenceRule,
} from '@nowlane/core';
import type { Formatter } from '../../i18n/formatter';
import { t } from '../../i18n/i18n';

export function describeInterval(rule: RecurrenceRule): string {
  return t(`recurrence.every.${getFrequency(rule)}`, { count: rule.interval });
}

/** Returns "Weekly" or "Every 2 weeks". */
export function describeRecurrenceShort(rule: RecurrenceRule): string {
  return rule.interval === 1
    ? t(`recurrence.frequency.${getFrequency(rule)}`)
    : describeInterval(rule);
}

function describeWeekdays(weekdays: readonly number[], formatter: Formatter): string {
  return formatter.formatList(
    formatter.weekdays
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => formatter.formatWeekday(weekday, weekdays.length > 2 ? 'short' : 'long')),
  );
}

/** Returns "the 15th", "the 1st and last day" or "the 2nd Tuesday". */
export function describeMonthDays(rule: RecurrenceRule, formatter: Formatter): string {
  const { formatList, formatOrdinal } = formatter;
  const monthDays =
    rule.rule === 'custom'
      ? rule.byMonthDays
      : [rule.byMonthDay ?? getDateParts(rule.startDate).day];
  const labels = monthDays.map((day) => (day < 0 ? t('recurrence.lastDay') : formatOrdinal(day)));
  if (rule.bySetPositions.length > 0) {
    const positions = rule.bySetPositions.map((position) =>
      position < 0 ? t('recurrence.last') : formatOrdinal(position),
    );
    const weekdays =
      String(rule.byWeekday) === String(WORKDAYS)
        ? t('recurrence.weekday')
        : describeWeekdays(rule.byWeekday, formatter);
    labels.push(t('recurrence.nthWeekday', { positions: formatList(positions), weekdays }));
  }
  return t('recurrence.monthDays', { days: formatList(labels) });
}

function describeDays(rule: RecurrenceRule, formatter: Formatter): string | null {
  // Days that are implied by `startDate` move with each completion.
  const hasFixedDays = rule.rule === 'custom' || rule.byWeekday.length > 0 || rule.byMonthDay;
  if (rule.fromCompletion && !hasFixedDays) return null;

  const { month, day } = getDateParts(rule.startDate);
  switch (getFrequency(rule)) {
    case 'weekly':
      return describeWeekdays(listRuleWeekdays(rule), formatter);
    case 'monthly':
      return describeMonthDays(rule, formatter);
    case 'yearly':
      return t('recurrence.annualDate', {
        day: formatter.formatOrdinal(rule.byMonthDay ?? day),
        month: formatter.formatMonth(month),
      });
    default:
      return null;
  }
}

function describePattern(rule: RecurrenceRule, formatter: Formatter): string {
  const days = describeDays(rule, formatter);
  if (!days) return describeInterval(rule);
  return rule.rule === 'weekly' && rule.interval === 1
    ? t('recurrence.everyWeekdays', { days })
    : t('recurrence.onDays', { rule: describeInterval(rule), days });
}

/** Returns "Every 2 weeks on Monday and Friday at 08:00, until 30 Jun". */
export function describeRecurrence(rule: RecurrenceRule, formatter: Formatter): string {
  const endDate = getRuleEndDate(rule);
  let text = describePattern(rule, formatter);
  if (rule.time)
    text = t('recurrence.atTime', { rule: text, time: formatter.formatTime(rule.time) });
  if (rule.fromCompletion) text = t('recurrence.afterCompletion', { rule: text });
  if (!endDate) return text;
  return t('recurrence.untilDate', { rule: text, date: formatter.formatDayMonth(endDate) });
}
