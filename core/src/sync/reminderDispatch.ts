import { getTaskAlertId, MAX_ALERT_DELAY_MS, type Alert, type UserPush } from '../alerts';
import { isOpen } from '../tasks';
import { toEpochMs } from '../time';
import type { WriteDraft } from './draft';
import { setDerivedFields } from './serverWrites';

/**
 * Marks a due time reminder as sent and returns its push. There is none if the reminder is stale or
 * answered, or if its task raises no alerts.
 */
export function dispatchReminder(draft: WriteDraft, reminderId: string): UserPush | null {
  const { now } = draft.origin;
  const reminder = draft.getRow('reminder', reminderId);
  if (!reminder?.fireAt || reminder.fireAt > now || reminder.sent || reminder.deleted) return null;
  setDerivedFields(draft, 'reminder', reminderId, { sent: true });

  const { userId, taskId, fireAt, handledAt } = reminder;
  const task = draft.getRow('task', taskId);
  const project = task && draft.getRow('project', task.projectId);
  if (!task || !isOpen(task) || !project || project.deleted || project.archived) return null;
  if (!project.memberIds.includes(userId) || (handledAt ?? '') >= fireAt) return null;
  if (toEpochMs(now) - toEpochMs(fireAt) > MAX_ALERT_DELAY_MS) return null;

  const id = getTaskAlertId(task, fireAt);
  const alert: Alert = { id, kind: 'reminder', fireAt, taskId, reminderId };
  return { userId, message: { alert, topic: 'reminder', title: task.title } };
}
