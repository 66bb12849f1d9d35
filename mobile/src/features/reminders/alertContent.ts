import {
  getAccountDate,
  getOccurrence,
  getOccurrenceDate,
  getRow,
  getRunningSession,
  getTimerState,
  isBlockSnooze,
  type AccountContext,
  type Alert,
  type Notification,
  type PushMessage,
  type Rows,
  type Task,
} from '@nowlane/core';
import { createAccountFormatter, t } from '../../i18n';
import type { LocalNotification } from '../../services/notifications/types';

type Content = Omit<LocalNotification, 'alert'>;

/** "Today" and "Tomorrow" are relative to the time of the alert, not to the time of scheduling. */
function describeDeadline(context: AccountContext, task: Task, alert: Alert): string {
  const { occurrenceDate, fireAt } = alert;
  const rule = getRow(context.rows, 'recurrence', task.recurrenceId);
  const { date, dueAt } =
    rule && occurrenceDate && occurrenceDate > getOccurrenceDate(task, context)
      ? getOccurrence(rule, occurrenceDate)
      : { date: task.dueDate, dueAt: task.dueAt };
  if (dueAt === fireAt) return t('notifications.dueNow');

  const formatter = createAccountFormatter({ ...context, today: getAccountDate(fireAt, context) });
  const deadline = dueAt
    ? formatter.formatDateTime(dueAt)
    : date && formatter.formatRelativeDay(date);
  return deadline ? t('notifications.due', { deadline }) : t('notifications.reminder');
}

export function describeInboxEntry(rows: Rows, { kind, taskId, actorId }: Notification): string {
  const project = getRow(rows, 'project', getRow(rows, 'task', taskId)?.projectId ?? null);
  const actor = project?.members.find(({ id }) => id === actorId);
  return kind === 'assignment' && actor
    ? t('notifications.assignedBy', { name: actor.displayName })
    : t(`notifications.topics.${kind}`);
}

function getTimerContent({ rows, settings }: AccountContext, alert: Alert): Content | undefined {
  const session = getRunningSession(rows);
  if (!session) return undefined;
  const phase = session.kind === 'work' ? 'work' : 'break';
  const task = phase === 'work' ? getRow(rows, 'task', session.taskId) : undefined;
  const minutes = getTimerState(session, alert.fireAt).overtimeSec / 60;
  const isChime = minutes > 0;
  return {
    category: isChime ? 'chime' : 'timer',
    title: isChime
      ? t(`notifications.${phase}OvertimeTitle`, { minutes })
      : t(`notifications.${phase}EndTitle`),
    body: task?.title ?? t(`notifications.${phase}EndBody`),
    isSilent: !settings.soundEnabled,
  };
}

function getTaskContent(context: AccountContext, task: Task, alert: Alert): Content {
  const { title } = task;
  const reminder = getRow(context.rows, 'reminder', alert.reminderId ?? null);
  if (!reminder || isBlockSnooze(reminder)) {
    return { category: 'reminder', title, body: t('notifications.blockStart') };
  }
  const detail =
    alert.kind === 'location'
      ? t(`notifications.${reminder.trigger ?? 'arrive'}`, { place: reminder.placeName ?? '' })
      : describeDeadline(context, task, alert);
  const body = alert.kind === 'followUp' ? t('notifications.followUp', { detail }) : detail;
  return { category: 'reminder', title, body };
}

function getContent(context: AccountContext, alert: Alert): Content | undefined {
  const { rows } = context;
  const { kind } = alert;
  switch (kind) {
    case 'timer':
      return getTimerContent(context, alert);
    case 'morningPrompt':
    case 'eveningPrompt':
    case 'test':
      return {
        category: kind === 'test' ? 'test' : 'update',
        title: t(`notifications.${kind}Title`),
        body: t(`notifications.${kind}Body`),
      };
    case 'inbox': {
      const entry = getRow(rows, 'notification', alert.id);
      return (
        entry && { category: 'update', title: entry.title, body: describeInboxEntry(rows, entry) }
      );
    }
    default: {
      const task = getRow(rows, 'task', alert.taskId ?? null);
      return task && getTaskContent(context, task, alert);
    }
  }
}

/** Words each alert. An alert whose row does not exist is left out. */
export function buildNotifications(context: AccountContext, alerts: Alert[]): LocalNotification[] {
  return alerts.flatMap((alert) => {
    const content = getContent(context, alert);
    return content ? [{ alert, ...content }] : [];
  });
}

/** Has no buttons, because they act on rows that the device lacks. */
export function buildPushNotification({ alert, title, topic }: PushMessage): LocalNotification {
  return { alert, category: 'update', title, body: t(`notifications.topics.${topic}`) };
}
