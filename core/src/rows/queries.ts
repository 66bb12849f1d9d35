import { isBlockSnooze, type Project, type Reminder, type Subtask, type Task } from '../model';
import { compareByCreation, compareByPosition, compareStrings } from './ordering';
import { createRowIndex } from './rowIndex';
import { getRow, type Rows } from './rowTables';

export type ProjectState = 'active' | 'archived' | 'deleted';

function getProjectState(project: Project): ProjectState {
  if (project.deleted) return 'deleted';
  return project.archived ? 'archived' : 'active';
}

function getParentTaskKeys(row: Subtask | Reminder): string[] {
  return row.deleted ? [] : [row.taskId];
}

const projectsByState = createRowIndex(
  'project',
  (project) => [getProjectState(project)],
  (a, b) =>
    compareStrings(a.createdAt, b.createdAt) ||
    compareStrings(a.name, b.name) ||
    compareStrings(a.id, b.id),
);
const subtasksByTask = createRowIndex('subtask', getParentTaskKeys, compareByPosition);
const remindersByTask = createRowIndex(
  'reminder',
  (reminder) => (isBlockSnooze(reminder) ? [] : getParentTaskKeys(reminder)),
  compareByCreation,
);

export function listProjects(rows: Rows, state: ProjectState = 'active'): readonly Project[] {
  return projectsByState.getRows(rows, state);
}

export function listSubtasks(rows: Rows, taskId: string): readonly Subtask[] {
  return subtasksByTask.getRows(rows, taskId);
}

export function listReminders(rows: Rows, taskId: string): readonly Reminder[] {
  return remindersByTask.getRows(rows, taskId);
}

/** A tombstone on a project hides its tasks without changing them. */
export function isTaskVisible(rows: Rows, task: Task): boolean {
  return !task.deleted && getRow(rows, 'project', task.projectId)?.deleted === false;
}

/** Only tasks of active projects appear on Today, are planned, and raise reminders. */
export function isTaskActive(rows: Rows, task: Task): boolean {
  const project = getRow(rows, 'project', task.projectId);
  return !task.deleted && project !== undefined && getProjectState(project) === 'active';
}

export function getVisibleTask(rows: Rows, taskId: string | null): Task | undefined {
  const task = getRow(rows, 'task', taskId);
  return task && isTaskVisible(rows, task) ? task : undefined;
}
