import {
  createTask,
  listProjects,
  listRows,
  runForEach,
  type Rows,
  type Task,
  type TaskDraft,
} from '@nowlane/core';
import type { TestUser } from './fixtures';

/** Creates the tasks on the server, in the order of `drafts`. */
export async function createTasks(
  user: TestUser,
  drafts: readonly (string | TaskDraft)[],
): Promise<void> {
  const taskDrafts = drafts.map((draft) => (typeof draft === 'string' ? { title: draft } : draft));
  await user.commitAndSync((context) => runForEach(context, taskDrafts, createTask));
}

/** Returns the rows that the server holds for `user`. */
export async function fetchRows(user: TestUser): Promise<Rows> {
  await user.requireSync();
  return user.getContext().rows;
}

/** Returns the server's version of the first task that has `title`. */
export async function fetchTask(user: TestUser, title: string): Promise<Task> {
  const task = listRows(await fetchRows(user), 'task').find((other) => other.title === title);
  if (!task) throw new Error(`No task has the title "${title}"`);
  return task;
}

export function getProjectId(user: TestUser, name: string): string {
  const project = listProjects(user.getContext().rows).find((other) => other.name === name);
  if (!project) throw new Error(`No active project has the name "${name}"`);
  return project.id;
}
