import { stopTaskSession } from '../focus';
import { buildCreate, buildDelete, type Change, type Task } from '../model';
import {
  buildDiff,
  getRow,
  getVisibleTask,
  hashNotes,
  listReminders,
  listSubtasks,
  type ActionContext,
} from '../rows';
import { copyReminderFields, copySubtaskFields, copyTaskFields } from './taskCopy';
import { joinParagraphs, normalizeTags, resolveAssigneeId, splitTitle } from './taskFields';
import { getNextOrder } from './taskOrder';

export type TaskEdit = Partial<
  Pick<Task, 'title' | 'priority' | 'tags' | 'estimateMin' | 'assigneeId' | 'isHabit'>
>;

/** Edits independent fields. A blank title is ignored; title overflow moves to the notes. */
export function updateTask({ rows }: ActionContext, taskId: string, edit: TaskEdit): Change[] {
  const task = getVisibleTask(rows, taskId);
  if (!task) return [];
  const { title, overflow } = splitTitle(edit.title ?? '');
  const hasNewEstimate = edit.estimateMin !== undefined && edit.estimateMin !== task.estimateMin;
  return buildDiff('task', task, {
    ...edit,
    title: title || task.title,
    ...(overflow && { notes: joinParagraphs([overflow, task.notes]) }),
    ...(hasNewEstimate && { blockMin: null }),
    tags: edit.tags && normalizeTags(edit.tags),
    assigneeId: edit.assigneeId && resolveAssigneeId(rows, task.projectId, edit.assigneeId),
    isHabit: edit.isHabit && task.recurrenceId !== null,
  });
}

/** @param baseNotes The text that the editor opened with, so the server can detect a conflict. */
export function setNotes(
  { rows }: ActionContext,
  taskId: string,
  notes: string,
  baseNotes?: string,
): Change[] {
  const task = getVisibleTask(rows, taskId);
  if (!task || notes === task.notes || notes === baseNotes) return [];
  const notesBaseHash = hashNotes(baseNotes ?? task.notes);
  return [{ entity: 'task', id: taskId, operation: 'update', fields: { notes }, notesBaseHash }];
}

/** Unassigns the task if its assignee is not a member of the destination. */
export function moveTaskToProject(
  { rows }: ActionContext,
  taskId: string,
  projectId: string,
): Change[] {
  const task = getVisibleTask(rows, taskId);
  if (!task || getRow(rows, 'project', projectId)?.deleted !== false) return [];
  return buildDiff('task', task, {
    projectId,
    assigneeId: resolveAssigneeId(rows, projectId, task.assigneeId),
  });
}

/**
 * Creates an open copy, which starts its own series. It omits the time block, which would overlap
 * the original's, and location reminders, which could exceed `LIMITS.activeLocationReminders`.
 */
export function duplicateTask(
  context: ActionContext,
  taskId: string,
  copyId: string = context.createId(),
): Change[] {
  const { rows, now, createId } = context;
  const task = getVisibleTask(rows, taskId);
  if (!task) return [];
  const { dueAt, dueDate, plannedDate, occurrenceDate } = task;
  return [
    buildCreate('task', copyId, {
      ...copyTaskFields(task),
      dueAt,
      dueDate,
      plannedDate,
      order: getNextOrder(rows),
      ...(task.recurrenceId && { seriesId: copyId, occurrenceDate }),
    }),
    ...listSubtasks(rows, taskId).map((subtask, index) =>
      buildCreate('subtask', createId(), copySubtaskFields(subtask, copyId, index)),
    ),
    ...listReminders(rows, taskId)
      .filter(({ type }) => type === 'time')
      .map((reminder) =>
        buildCreate(
          'reminder',
          createId(),
          copyReminderFields(reminder, copyId, reminder.fireAt, now),
        ),
      ),
  ];
}

/** Tombstones the task and stops its timer. */
export function deleteTask(context: ActionContext, taskId: string): Change[] {
  if (!getVisibleTask(context.rows, taskId)) return [];
  return [...stopTaskSession(context, taskId), buildDelete('task', taskId)];
}

export function restoreTask({ rows }: ActionContext, taskId: string): Change[] {
  const task = getRow(rows, 'task', taskId);
  return task ? buildDiff('task', task, { deleted: false }) : [];
}
