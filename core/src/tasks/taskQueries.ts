import type { Task } from '../model';
import { countRestorableDays } from '../projects';
import {
  compareByCreation,
  compareByOrder,
  compareStrings,
  createResultCache,
  createRowIndex,
  getRow,
  isTaskVisible,
  listProjects,
  SINGLE_KEY,
  type AccountContext,
  type ProjectState,
  type Rows,
} from '../rows';
import { isOpen } from './taskProperties';

export type CompletionState = 'open' | 'done';

type ProjectFilter = (rows: Rows, tasks: readonly Task[]) => readonly Task[];

/** Caches per index list, so a result keeps its identity until that list or a project changes. */
function createProjectFilter(states: readonly ProjectState[]): ProjectFilter {
  const getResult = createResultCache<Task[]>();
  return (rows, tasks) =>
    getResult(tasks, [rows.project], () => {
      const projectIds = new Set(
        states.flatMap((state) => listProjects(rows, state)).map(({ id }) => id),
      );
      return tasks.filter(({ projectId }) => projectIds.has(projectId));
    });
}

function getProjectKey(projectId: string, state: CompletionState): string {
  return `${projectId} ${state}`;
}

const filterActiveTasks = createProjectFilter(['active']);
const filterVisibleTasks = createProjectFilter(['active', 'archived']);

const openTasks = createRowIndex(
  'task',
  (task) => (isOpen(task) ? [SINGLE_KEY] : []),
  compareByOrder,
);
const tasksByProject = createRowIndex(
  'task',
  (task) => (task.deleted ? [] : [getProjectKey(task.projectId, isOpen(task) ? 'open' : 'done')]),
  compareByOrder,
);
const tasksBySeries = createRowIndex(
  'task',
  ({ deleted, seriesId }) => (deleted || !seriesId ? [] : [seriesId]),
  (a, b) =>
    compareStrings(a.occurrenceDate ?? '', b.occurrenceDate ?? '') || compareByCreation(a, b),
);
const tasksByTag = createRowIndex('task', (task) => (task.deleted ? [] : task.tags));
const deletedTasks = createRowIndex(
  'task',
  (task) => (task.deleted ? [SINGLE_KEY] : []),
  (a, b) => compareStrings(b.deletedAt ?? '', a.deletedAt ?? '') || compareByOrder(a, b),
);

/** Returns every open task of the active projects, by `order`. */
export function listOpenTasks(rows: Rows): readonly Task[] {
  return filterActiveTasks(rows, openTasks.getRows(rows, SINGLE_KEY));
}

/** Returns tasks by `order`, also for an archived or deleted project. */
export function listProjectTasks(
  rows: Rows,
  projectId: string,
  state: CompletionState = 'open',
): readonly Task[] {
  return tasksByProject.getRows(rows, getProjectKey(projectId, state));
}

export function countProjectTasks(
  rows: Rows,
  projectId: string,
  state: CompletionState = 'open',
): number {
  return tasksByProject.countRows(rows, getProjectKey(projectId, state));
}

/** Returns the open and completed instances of a series, by `occurrenceDate`. */
export function listSeriesTasks(rows: Rows, seriesId: string): readonly Task[] {
  return filterVisibleTasks(rows, tasksBySeries.getRows(rows, seriesId));
}

/** Returns the tags of all visible tasks, in ascending order. */
export function listTags(rows: Rows): string[] {
  return tasksByTag
    .getKeys(rows)
    .filter((tag) => tasksByTag.getRows(rows, tag).some((task) => isTaskVisible(rows, task)));
}

/**
 * Returns the restorable tasks, most recently deleted first. It omits the tasks of a deleted project
 * and a successor that was tombstoned because its predecessor was reopened.
 */
export function listDeletedTasks({ rows, now }: AccountContext): Task[] {
  return deletedTasks.getRows(rows, SINGLE_KEY).filter((task) => {
    const predecessor = getRow(rows, 'task', task.predecessorId);
    return (
      countRestorableDays(task, now) > 0 &&
      getRow(rows, 'project', task.projectId)?.deleted === false &&
      (!predecessor || predecessor.status === 'done')
    );
  });
}
