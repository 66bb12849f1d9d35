import { buildCreate, buildDelete, LIMITS, type Change } from '../model';
import { buildDiff, getRow, getVisibleTask, listReminders, type ActionContext } from '../rows';
import { toInstant, type Instant } from '../time';

/** Refuses a `fireAt` that has passed or that the task already has, and a task at the limit. */
export function addAbsoluteReminder(
  { rows, now, createId }: ActionContext,
  taskId: string,
  fireAt: Instant,
): Change[] {
  const reminders = listReminders(rows, taskId);
  if (!getVisibleTask(rows, taskId) || reminders.length >= LIMITS.remindersPerTask) return [];
  if (fireAt <= toInstant(now) || reminders.some((other) => other.fireAt === fireAt)) return [];
  return [buildCreate('reminder', createId(), { taskId, fireAt })];
}

/** "Keep reminding me" passes to the task's other reminders. */
export function deleteReminder(context: ActionContext, reminderId: string): Change[] {
  const reminder = getRow(context.rows, 'reminder', reminderId);
  if (!reminder) return [];
  return [
    ...(reminder.followUpEnabled ? setFollowUpEnabled(context, reminder.taskId, true) : []),
    buildDelete('reminder', reminderId),
  ];
}

export function setFollowUpEnabled(
  { rows }: ActionContext,
  taskId: string,
  followUpEnabled: boolean,
): Change[] {
  return listReminders(rows, taskId).flatMap((reminder) =>
    buildDiff('reminder', reminder, { followUpEnabled }),
  );
}
