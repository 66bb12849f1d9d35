import type { Task } from '../model';
import { getRow, isTaskActive, listReminders, type Rows } from '../rows';

/** Returns the task if it can raise alerts: it is open and its project is active. */
export function getAlertableTask(rows: Rows, taskId: string | null): Task | undefined {
  const task = getRow(rows, 'task', taskId);
  return task && task.status !== 'done' && isTaskActive(rows, task) ? task : undefined;
}

/** "Keep reminding me" applies to the whole task, so it covers reminders that are added later. */
export function hasFollowUps(rows: Rows, taskId: string): boolean {
  return listReminders(rows, taskId).some(({ followUpEnabled }) => followUpEnabled);
}
