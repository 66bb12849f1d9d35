// Shared by the planners of task imports and of backups.
import type { Project } from '../model';
import { listProjects, type Rows } from '../rows';

export const SAMPLE_TASK_COUNT = 3;

/** Bounds the time for which one commit blocks the user interface. */
const ITEMS_PER_STEP = 500;

export function splitIntoBatches<T>(items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / ITEMS_PER_STEP) }, (_, index) =>
    items.slice(index * ITEMS_PER_STEP, (index + 1) * ITEMS_PER_STEP),
  );
}

/** Never returns a shared project: an equal name must not disclose imported tasks to its members. */
export function findPrivateProject(rows: Rows, name: string): Project | undefined {
  return listProjects(rows).find(
    (project) =>
      project.memberIds.length === 1 && project.name.toLowerCase() === name.toLowerCase(),
  );
}
