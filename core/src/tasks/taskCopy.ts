// The fields that a duplicate and the next instance of a series take from their source.
import type { CreateFields, Reminder, Subtask, Task } from '../model';
import { getNewReminderTiming, INITIAL_DELIVERY_STATE } from '../reminders';
import type { Instant } from '../time';

export function copyTaskFields(task: Task): CreateFields<'task'> {
  const {
    projectId,
    assigneeId,
    title,
    notes,
    priority,
    tags,
    estimateMin,
    isHabit,
    recurrenceId,
  } = task;
  return {
    projectId,
    assigneeId,
    title,
    notes,
    priority,
    tags,
    estimateMin,
    isHabit,
    recurrenceId,
  };
}

/** Takes a new `position`, because tied positions sort by id and the copies have other ids. */
export function copySubtaskFields(
  { title }: Subtask,
  taskId: string,
  position: number,
): CreateFields<'subtask'> {
  return { taskId, title, position, done: false };
}

export function copyReminderFields(
  reminder: Reminder,
  taskId: string,
  fireAt: Instant | null,
  now: Date,
): CreateFields<'reminder'> {
  const { id, userId, createdAt, updatedAt, deleted, ...fields } = reminder;
  return { ...fields, taskId, ...INITIAL_DELIVERY_STATE, ...getNewReminderTiming(fireAt, now) };
}
