import type { Project, Task } from '../model';
import { compareByCompletion, createRowIndex, type Rows } from '../rows';
import { countProjectTasks, listProjectTasks } from '../tasks';
import { filterProjects, filterTasks, type TaskFilter } from './taskFilter';

export type ProjectGroup = {
  project: Project;
  openTasks: readonly Task[];
  completedTasks: readonly Task[];
};

export type ProjectProgress = {
  openCount: number;
  completedCount: number;
  /** 0 to 1; 0 for a project without tasks. */
  fraction: number;
};

const completedTasksByProject = createRowIndex(
  'task',
  ({ deleted, status, projectId }) => (deleted || status !== 'done' ? [] : [projectId]),
  compareByCompletion,
);

/** Returns the most recently completed task first. */
export function listCompletedProjectTasks(rows: Rows, projectId: string): readonly Task[] {
  return completedTasksByProject.getRows(rows, projectId);
}

export function getProjectProgress(rows: Rows, projectId: string): ProjectProgress {
  const openCount = countProjectTasks(rows, projectId);
  const completedCount = countProjectTasks(rows, projectId, 'done');
  return {
    openCount,
    completedCount,
    fraction: completedCount / (openCount + completedCount || 1),
  };
}

/** Returns a group for every project that matches `filter`, also for one without tasks. */
export function listProjectGroups(rows: Rows, filter: TaskFilter): ProjectGroup[] {
  return filterProjects(rows, filter).map((project) => ({
    project,
    openTasks: filterTasks(rows, listProjectTasks(rows, project.id), filter),
    completedTasks: filter.showCompleted
      ? filterTasks(rows, listCompletedProjectTasks(rows, project.id), filter)
      : [],
  }));
}

export function countOpenTasks(rows: Rows, filter: TaskFilter): number {
  const hasTaskCriteria = filter.assigneeIds.length + filter.tags.length > 0;
  return filterProjects(rows, filter)
    .map(({ id }) =>
      hasTaskCriteria
        ? filterTasks(rows, listProjectTasks(rows, id), filter).length
        : countProjectTasks(rows, id),
    )
    .reduce((sum, count) => sum + count, 0);
}
