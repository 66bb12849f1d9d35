import type { Project, ProjectKind, ProjectMember, Task } from '../model';
import { getDefaultProject } from '../projects';
import { createResultCache, listProjects, type AccountContext, type Rows } from '../rows';

/** A task must match every criterion, and any one value of a list. An empty list matches all. */
export type TaskFilter = {
  kind: ProjectKind | null;
  projectIds: readonly string[];
  /** `null` matches unassigned tasks. */
  assigneeIds: readonly (string | null)[];
  tags: readonly string[];
  showCompleted: boolean;
};

export const DEFAULT_TASK_FILTER: TaskFilter = {
  kind: null,
  projectIds: [],
  assigneeIds: [],
  tags: [],
  showCompleted: false,
};

const getCachedMatches = createResultCache<readonly Task[]>();

/** Whether `filter` can hide an open task. */
export function hasFilterCriteria({ kind, projectIds, assigneeIds, tags }: TaskFilter): boolean {
  return kind !== null || projectIds.length + assigneeIds.length + tags.length > 0;
}

/** Returns each member of the active projects once. */
export function listAssignees(rows: Rows): ProjectMember[] {
  const members = listProjects(rows).flatMap((project) => project.members);
  return Array.from(new Map(members.map((member) => [member.id, member])).values());
}

/** Drops the projects and people of a stored filter that are no longer available. */
export function pruneTaskFilter(rows: Rows, filter: TaskFilter): TaskFilter {
  const projects = listProjects(rows);
  return {
    ...filter,
    projectIds: filter.projectIds.filter((id) => projects.some((project) => project.id === id)),
    assigneeIds: filter.assigneeIds.filter(
      (id) => id === null || projects.some(({ memberIds }) => memberIds.includes(id)),
    ),
  };
}

export function filterProjects(rows: Rows, { kind, projectIds }: TaskFilter): Project[] {
  return listProjects(rows).filter(
    (project) =>
      (kind === null || project.kind === kind) &&
      (projectIds.length === 0 || projectIds.includes(project.id)),
  );
}

/**
 * Returns a project in which a new task matches `filter`. Among several, it never falls back to a
 * shared one, so that a private task does not reach other members by default.
 */
export function getFilterTargetProject(
  context: AccountContext,
  filter: TaskFilter,
): Project | undefined {
  if (filter.kind === null && filter.projectIds.length === 0) return undefined;
  const projects = filterProjects(context.rows, filter);
  if (filter.projectIds.length === 1) return projects[0];
  const defaultProject = getDefaultProject(context);
  return (
    projects.find((project) => project === defaultProject) ??
    projects.find(({ memberIds }) => memberIds.length === 1)
  );
}

/** Returns a test for whether a task is in an active project and matches the criteria of `filter`. */
export function createTaskMatcher(rows: Rows, filter: TaskFilter): (task: Task) => boolean {
  const { assigneeIds, tags } = filter;
  const projectIds = new Set(filterProjects(rows, filter).map(({ id }) => id));
  return (task) =>
    projectIds.has(task.projectId) &&
    (assigneeIds.length === 0 || assigneeIds.includes(task.assigneeId)) &&
    (tags.length === 0 || task.tags.some((tag) => tags.includes(tag)));
}

/**
 * Returns the `tasks` of active projects that match the criteria of `filter`. The result is cached
 * per index list, so an edit filters only the list that it changed.
 */
export function filterTasks(
  rows: Rows,
  tasks: readonly Task[],
  filter: TaskFilter,
): readonly Task[] {
  return getCachedMatches(tasks, [filter, rows.project], () =>
    tasks.filter(createTaskMatcher(rows, filter)),
  );
}
