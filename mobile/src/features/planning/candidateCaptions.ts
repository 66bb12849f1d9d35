import {
  addDays,
  countWaitingDays,
  getDueDate,
  isOverdue,
  type AccountContext,
  type LocalDate,
  type Suggestion,
  type Task,
} from '@nowlane/core';
import { t, type Formatter } from '../../i18n';

function formatDeadline(task: Task, context: AccountContext, formatter: Formatter): string | null {
  const dueDate = getDueDate(task, context);
  if (!dueDate) return null;
  const day = formatter.formatRelativeDay(dueDate, dueDate < context.today ? 'past' : 'future');
  return task.dueAt
    ? t('planning.choose.dayAndTime', { day, time: formatter.formatTime(task.dueAt) })
    : day;
}

/** Says why a task belongs to the day. */
export function formatCommittedCaption(
  task: Task,
  context: AccountContext,
  formatter: Formatter,
): string {
  if (task.isHabit) return t('planning.choose.reasons.habit');
  const day = formatDeadline(task, context, formatter);
  if (!day) return t('planning.choose.reasons.planned');
  return t(`planning.choose.reasons.${isOverdue(task, context) ? 'wasDue' : 'dueLater'}`, { day });
}

/** Says what happens to a task of `date` that the user took out of the plan. */
export function formatDeclinedCaption(task: Task, date: LocalDate, formatter: Formatter): string {
  return task.isHabit
    ? t('planning.choose.withoutTime')
    : t('planning.choose.movesTo', { day: formatter.formatRelativeDay(addDays(date, 1)) });
}

export function formatSuggestionCaption(
  { task, reason }: Suggestion,
  context: AccountContext,
  formatter: Formatter,
): string {
  return t(`planning.choose.reasons.${reason}`, {
    day: formatDeadline(task, context, formatter) ?? '',
    count: countWaitingDays(task, context),
  });
}
