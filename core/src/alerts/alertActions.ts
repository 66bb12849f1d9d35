// An OS can deliver one response several times, so each of these actions is idempotent.
import { buildUpdate, type Change } from '../model';
import { getAlertableTask } from '../reminders';
import { getRow, listReminders, runActions, type ActionContext } from '../rows';
import { completeTask } from '../tasks';
import { MINUTE_MS, toEpochMs, toInstant } from '../time';
import type { Alert } from './alert';

export const DEFAULT_SNOOZE_MIN = 10;

/** Records a response to every reminder of the alert's task that has fired, which ends follow-ups. */
export function acknowledgeAlert({ rows, now }: ActionContext, alert: Alert): Change[] {
  if (alert.kind === 'inbox') {
    const isUnread = getRow(rows, 'notification', alert.id)?.isRead === false;
    return isUnread ? [buildUpdate('notification', alert.id, { isRead: true })] : [];
  }
  const task = getAlertableTask(rows, alert.taskId ?? null);
  if (!task) return [];
  const handledAt = toInstant(Math.max(toEpochMs(now), toEpochMs(alert.fireAt)));
  return listReminders(rows, task.id)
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
  const { rows, now } = context;
  const reminder = getRow(rows, 'reminder', alert.reminderId ?? null);
  if (!reminder || reminder.deleted || !getAlertableTask(rows, reminder.taskId)) return [];
  const nextFireAt = reminder.snoozedUntil ?? reminder.fireAt ?? '';
  if (nextFireAt > alert.fireAt && nextFireAt > toInstant(now)) return [];
  const snoozedUntil = toInstant(toEpochMs(now) + durationMin * MINUTE_MS);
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
