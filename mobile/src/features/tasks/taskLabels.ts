import {
  getDueDate,
  getNextTaskOccurrence,
  getPlannedDate,
  isOpen,
  type AccountContext,
  type Instant,
  type LocalDate,
  type Occurrence,
  type Task,
} from '@nowlane/core';
import type { Formatter } from '../../i18n/formatter';
import { t } from '../../i18n/i18n';

const MESSAGE_TITLE_LENGTH = 40;

/** The maximum length of a name that shares its line with other values. */
export const INLINE_NAME_LENGTH = 20;

/** Shortens `title` to `maxLength` characters, so that the text after it stays visible. */
export function abbreviateTitle(title: string, maxLength = MESSAGE_TITLE_LENGTH): string {
  const characters = Array.from(title);
  if (characters.length <= maxLength) return title;
  return `${characters.slice(0, maxLength).join('').trimEnd()}…`;
}

export function quoteTitle(title: string): string {
  return t('tasks.quotedTitle', { title: abbreviateTitle(title) });
}

function formatOccurrence({ date, dueAt }: Occurrence, formatter: Formatter): string {
  return dueAt ? formatter.formatDateTime(dueAt) : formatter.formatRelativeDay(date);
}

/** Describes completing `task` now. Call it before the commit. */
export function getCompletionMessage(
  task: Task,
  context: AccountContext,
  formatter: Formatter,
): string {
  const title = abbreviateTitle(task.title);
  const occurrence = getNextTaskOccurrence(task, context);
  return occurrence
    ? t('tasks.completedWithNext', { title, date: formatOccurrence(occurrence, formatter) })
    : t('tasks.completed', { title });
}

/** Describes skipping `task` now. Call it before the commit. */
export function getSkipMessage(task: Task, context: AccountContext, formatter: Formatter): string {
  const subject = quoteTitle(task.title);
  const occurrence = getNextTaskOccurrence(task, context);
  return occurrence
    ? t('tasks.skipped', { subject, date: formatOccurrence(occurrence, formatter) })
    : t('tasks.skippedLast', { subject });
}

export type ScheduleLabels = { planLabel: string | null; dueLabel: string | null };

/** Returns the plan and deadline text of a row. Neither repeats `impliedDate`. */
export function getScheduleLabels(
  task: Task,
  context: AccountContext,
  formatter: Formatter,
  impliedDate?: LocalDate,
): ScheduleLabels {
  function formatSchedule(date: LocalDate | null, instant: Instant | null): string | null {
    if (!date) return null;
    // An open habit is never late, so the date of a missed occurrence is omitted.
    const isMissedHabit = task.isHabit && isOpen(task) && date < context.today;
    if (date === impliedDate || isMissedHabit) return instant && formatter.formatTime(instant);
    if (date < context.today) return formatter.formatRelativeDay(date, 'past');
    return formatOccurrence({ date, dueAt: instant }, formatter);
  }

  const dueDate = getDueDate(task, context);
  const plannedDate = getPlannedDate(task, context);
  const dueText = formatSchedule(dueDate, task.dueAt);
  const planText = formatSchedule(plannedDate, task.scheduledStart);
  const isPlanRedundant =
    plannedDate === null ||
    (plannedDate === dueDate && (!task.scheduledStart || planText === dueText));
  if (isPlanRedundant) return { planLabel: null, dueLabel: dueText };
  // A time block already names the day of an all-day deadline.
  if (plannedDate === dueDate && !task.dueAt) return { planLabel: planText, dueLabel: null };
  // Beside a plan, a deadline on a later day needs no time.
  const date =
    dueDate && dueDate > plannedDate && dueDate > context.today
      ? (formatSchedule(dueDate, null) ?? dueText)
      : dueText;
  return { planLabel: planText, dueLabel: date && t('tasks.due', { date }) };
}
