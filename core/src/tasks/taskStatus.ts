import {
  buildDelete,
  buildUpdate,
  getSuccessorId,
  LIMITS,
  type Change,
  type Task,
  type TaskStatus,
} from '../model';
import { stopTaskSession } from '../focus';
import { getOccurrence } from '../recurrence';
import {
  buildDiff,
  getRow,
  getVisibleTask,
  listSubtasks,
  type ActionContext,
  type Rows,
} from '../rows';
import { toInstant, type LocalDate } from '../time';
import { advanceTask, createSuccessor } from './nextInstance';
import { getOccurrenceDueFields } from './taskFields';
import {
  getNextTaskOccurrence,
  getOccurrenceDate,
  getShownOccurrenceDate,
} from './taskOccurrences';
import { reorderTask } from './taskOrder';
import { isOpen } from './taskProperties';

/** `tasks` and `index` are as for `reorderTask`. */
export type BoardPosition = { status: TaskStatus; tasks: readonly Task[]; index: number };

/** Returns the open instance and the date that an action on `shownDate` applies to, if any. */
function findOpenOccurrence(
  context: ActionContext,
  taskId: string,
  shownDate?: LocalDate | null,
): { task: Task; date: LocalDate } | null {
  const task = getVisibleTask(context.rows, taskId);
  if (!task) return null;
  if (!shownDate)
    return isOpen(task) ? { task, date: getShownOccurrenceDate(task, context) } : null;

  const ownDate = getOccurrenceDate(task, context);
  if (shownDate < ownDate && task.skippedDates.includes(shownDate)) return null;
  if (isOpen(task)) return { task, date: shownDate > ownDate ? shownDate : ownDate };

  // A notification for a later occurrence carries the id of the instance that was open at the time.
  const successor = getVisibleTask(context.rows, getSuccessorId(taskId));
  return successor && getOccurrenceDate(successor, context) <= shownDate
    ? findOpenOccurrence(context, successor.id, shownDate)
    : null;
}

/**
 * Completes a task, stops its timer and creates the next instance of a recurring one. Idempotent.
 *
 * @param shownDate The occurrence that the user saw, if it can be later than the task's own, as on a
 * reminder. The default is `getShownOccurrenceDate`.
 */
export function completeTask(
  context: ActionContext,
  taskId: string,
  shownDate?: LocalDate | null,
): Change[] {
  const target = findOpenOccurrence(context, taskId, shownDate);
  if (!target) return [];
  const { task, date } = target;
  const rule = getRow(context.rows, 'recurrence', task.recurrenceId);
  const nextOccurrence = getNextTaskOccurrence(task, context, date);
  return [
    buildUpdate('task', task.id, {
      status: 'done',
      completedAt: toInstant(context.now),
      ...(rule &&
        date > getOccurrenceDate(task, context) && {
          occurrenceDate: date,
          ...getOccurrenceDueFields(getOccurrence(rule, date)),
        }),
    }),
    ...(nextOccurrence ? createSuccessor(context, task, nextOccurrence) : []),
    ...stopTaskSession(context, task.id),
  ];
}

/**
 * Moves a recurring task to its next occurrence without recording a completion. Skipping the last
 * occurrence of a series deletes the task. `shownDate` is as for `completeTask`.
 */
export function skipOccurrence(
  context: ActionContext,
  taskId: string,
  shownDate?: LocalDate | null,
): Change[] {
  const target = findOpenOccurrence(context, taskId, shownDate);
  if (!target?.task.recurrenceId) return [];
  const { task, date } = target;
  const nextOccurrence = getNextTaskOccurrence(task, context, date);
  const skippedDates = Array.from(new Set([...task.skippedDates, date])).slice(
    -LIMITS.skippedDatesPerTask,
  );
  return [
    buildUpdate('task', task.id, { skippedDates }),
    ...(nextOccurrence
      ? advanceTask(context, task, nextOccurrence)
      : [buildDelete('task', task.id)]),
  ];
}

/** The server decides `ifUnedited`; the local check keeps a known edit visible while offline. */
function deleteUneditedSuccessor(rows: Rows, task: Task): Change[] {
  const successor = getRow(rows, 'task', getSuccessorId(task.id));
  if (!successor || !isOpen(successor)) return [];
  const isEdited = [successor, ...listSubtasks(rows, successor.id)].some(
    ({ updatedAt }) => updatedAt > successor.createdAt && updatedAt > task.updatedAt,
  );
  if (isEdited) return [];
  return [
    {
      entity: 'task',
      id: successor.id,
      operation: 'update',
      fields: { deleted: true },
      ifUnedited: true,
    },
  ];
}

/** Entering `done` is `completeTask`. Leaving it removes the next instance, unless that was edited. */
export function setStatus(context: ActionContext, taskId: string, status: TaskStatus): Change[] {
  if (status === 'done') return completeTask(context, taskId);
  const task = getVisibleTask(context.rows, taskId);
  if (!task) return [];
  return [
    ...buildDiff('task', task, { status, completedAt: null }),
    ...(isOpen(task) ? [] : deleteUneditedSuccessor(context.rows, task)),
  ];
}

export function reopenTask(context: ActionContext, taskId: string): Change[] {
  const isDone = getRow(context.rows, 'task', taskId)?.status === 'done';
  return isDone ? setStatus(context, taskId, 'todo') : [];
}

export function moveTaskOnBoard(
  context: ActionContext,
  taskId: string,
  { status, tasks, index }: BoardPosition,
): Change[] {
  return [...setStatus(context, taskId, status), ...reorderTask(context, taskId, tasks, index)];
}
