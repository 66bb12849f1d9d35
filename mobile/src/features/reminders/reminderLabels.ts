import { MINUTES_PER_DAY, type Reminder, type Task } from '@nowlane/core';
import { t, type Formatter } from '../../i18n';

export function formatReminderDuration(durationMin: number, formatter: Formatter): string {
  return durationMin % MINUTES_PER_DAY === 0
    ? t('common.dayCount', { count: durationMin / MINUTES_PER_DAY })
    : formatter.formatLongDuration(durationMin);
}

/** Returns "At due time", "On the day", "10 min before" or "2 days before". */
export function formatReminderOffset(
  offsetMin: number,
  isAllDay: boolean,
  formatter: Formatter,
): string {
  if (offsetMin === 0) return t(isAllDay ? 'reminders.onTheDay' : 'reminders.atDueTime');
  return t('reminders.before', { duration: formatReminderDuration(offsetMin, formatter) });
}

export function formatPlaceTrigger({ trigger, placeName }: Reminder): string {
  return t(`reminders.${trigger ?? 'arrive'}`, { place: placeName ?? '' });
}

export function formatReminder(reminder: Reminder, task: Task, formatter: Formatter): string {
  const { type, offsetMin, fireAt } = reminder;
  if (type === 'location') return formatPlaceTrigger(reminder);
  if (offsetMin === null && fireAt) return formatter.formatDateTime(fireAt);
  return formatReminderOffset(offsetMin ?? 0, task.dueDate !== null, formatter);
}
