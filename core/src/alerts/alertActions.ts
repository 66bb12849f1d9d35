// An OS can deliver one response several times, so each of these actions is idempotent.
import { buildCreate, buildUpdate, deriveId, type Change } from '../model';
import { getAlertableTask } from '../reminders';
import { getRow, listReminders, runActions, type ActionContext } from '../rows';
import { completeTask } from '../tasks';
import { MINUTE_MS, toEpochMs, toInstant } from '../time';
import type { Alert } from './alert';

export const DEFAULT_SNOOZE_MIN = 10;

function getBlockSnoozeId(userId: string, taskId = ''): string {
  return deriveId('blockSnooze', userId, taskId);
}

/** Returns the id of the reminder that holds a snooze of `alert`. */
export function getSnoozeReminderId(userId: string, { reminderId, taskId }: Alert): string {
  return reminderId ?? getBlockSnoozeId(userId, taskId);
}

/** Records a response to every reminder of the alert's task that has fired, which ends follow-ups. */
export function acknowledgeAlert({ rows, now, userId }: ActionContext, alert: Alert): Change[] {
  if (alert.kind === 'inbox') {
    const isUnread = getRow(rows, 'notification', alert.id)?.isRead === false;
    return isUnread ? [buildUpdate('notification', alert.id, { isRead: true })] : [];
  }
  const task = getAlertableTask(rows, alert.taskId ?? null);
  if (!task) return [];
  const handledAt = toInstant(Math.max(toEpochMs(now), toEpochMs(alert.fireAt)));
  const blockSnooze = getRow(rows, 'reminder', getBlockSnoozeId(userId, task.id));
  return listReminders(rows, task.id)
    .concat(blockSnooze ?? [])
    .filter(({ fireAt, sent }) => (fireAt ? fireAt <= handledAt : sent))
    .filter((reminder) => (reminder.handledAt ?? '') < alert.fireAt)
    .map(({ id }) => buildUpdate('reminder', id, { handledAt }));
}

/** Repeats the alert after `durationMin`, unless its reminder is snoozed already. */
export function snoozeAlert(
  context: ActionContext,
  alert: Alert,
  durationMin = DEFAULT_SNOOZE_MIN,
): Change[] {
  const { rows, now, userId } = context;
  const task = getAlertableTask(rows, alert.taskId ?? null);
  if (!task) return [];
  const snoozedUntil = toInstant(toEpochMs(now) + durationMin * MINUTE_MS);
  const reminderId = getSnoozeReminderId(userId, alert);
  const reminder = getRow(rows, 'reminder', reminderId);
  if (!reminder || reminder.deleted) {
    const fields = { taskId: task.id, sent: true, snoozedUntil };
    return alert.kind === 'blockStart' ? [buildCreate('reminder', reminderId, fields)] : [];
  }
  const nextFireAt = reminder.snoozedUntil ?? reminder.fireAt ?? '';
  if (nextFireAt > alert.fireAt && nextFireAt > toInstant(now)) return [];
  return runActions(context, [
    (current) => acknowledgeAlert(current, alert),
    () => [buildUpdate('reminder', reminder.id, { snoozedUntil })],
  ]);
}

/** Completes the occurrence that the alert is about, and never a later one. */
export function completeAlertTask(
  context: ActionContext,
  { taskId, occurrenceDate }: Alert,
): Change[] {
  return taskId ? completeTask(context, taskId, occurrenceDate) : [];
}
