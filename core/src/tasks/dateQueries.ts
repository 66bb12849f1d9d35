// Date ranges in this module are inclusive and consist of logical dates.
import { sumValues } from '../math';
import type { Task } from '../model';
import {
  compareByCompletion,
  compareByOrder,
  createRowIndex,
  getAccountDate,
  getDateKey,
  isDateBetween,
  isTaskActive,
  isTaskVisible,
  listDateCandidates,
  listProjects,
  type AccountContext,
} from '../rows';
import { MIN_DATE, type LocalDate } from '../time';
import { getDueDate, getPlannedDate, isOpen } from './taskProperties';

export function listDateKeys(task: Task): string[] {
  return [task.dueAt ?? task.dueDate, task.scheduledStart ?? task.plannedDate]
    .filter((value) => value !== null)
    .map(getDateKey);
}

export function getAssigneeKey(projectId: string, assigneeId: string | null): string {
  return `${projectId} ${assigneeId ?? ''}`;
}

/** Returns the `getAssigneeKey` values of the `isRelevantToUser` tasks of active projects. */
export function listOwnAssigneeKeys({ rows, userId }: AccountContext): string[] {
  return listProjects(rows).flatMap(({ id }) => [
    getAssigneeKey(id, null),
    getAssigneeKey(id, userId),
  ]);
}

const openTasksByDate = createRowIndex('task', (task) => (isOpen(task) ? listDateKeys(task) : []));
const undatedTasksByAssignee = createRowIndex('task', (task) =>
  isOpen(task) && listDateKeys(task).length === 0
    ? [getAssigneeKey(task.projectId, task.assigneeId)]
    : [],
);
const completedTasksByDate = createRowIndex('task', ({ deleted, completedAt }) =>
  deleted || !completedAt ? [] : [getDateKey(completedAt)],
);

/** Returns the open tasks of active projects that are due, planned or scheduled in the range, by `order`. */
export function listOpenTasksBetween(
  context: AccountContext,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Task[] {
  return listDateCandidates(openTasksByDate, context.rows, firstDate, lastDate)
    .filter(
      (task) =>
        isTaskActive(context.rows, task) &&
        (isDateBetween(getDueDate(task, context), firstDate, lastDate) ||
          isDateBetween(getPlannedDate(task, context), firstDate, lastDate)),
    )
    .sort(compareByOrder);
}

/** `listOpenTasksBetween` without a lower bound. */
export function listOpenTasksThrough(context: AccountContext, lastDate: LocalDate): Task[] {
  return listOpenTasksBetween(context, MIN_DATE, lastDate);
}

/** Returns the open `isRelevantToUser` tasks of active projects with no deadline and no plan, by `order`. */
export function listUndatedTasks(context: AccountContext): Task[] {
  return listOwnAssigneeKeys(context)
    .flatMap((key) => undatedTasksByAssignee.getRows(context.rows, key))
    .sort(compareByOrder);
}

/** Returns the length of `listUndatedTasks` without building the list. */
export function countUndatedTasks(context: AccountContext): number {
  return sumValues(listOwnAssigneeKeys(context), (key) =>
    undatedTasksByAssignee.countRows(context.rows, key),
  );
}

/** Returns the tasks that any member completed in the range, newest first; archived projects count. */
export function listCompletedTasksBetween(
  context: AccountContext,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Task[] {
  return listDateCandidates(completedTasksByDate, context.rows, firstDate, lastDate)
    .filter((task) => {
      const date = task.completedAt && getAccountDate(task.completedAt, context);
      return isTaskVisible(context.rows, task) && isDateBetween(date, firstDate, lastDate);
    })
    .sort(compareByCompletion);
}
