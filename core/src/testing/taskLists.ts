import type { Task, TaskStatus } from '../model';
import { compareByOrder, isTaskActive, listRows, type Rows } from '../rows';

/** Returns the tasks of the active projects that have `status`, by `order`. */
export function listTasksByStatus(rows: Rows, status: TaskStatus): Task[] {
  return listRows(rows, 'task')
    .filter((task) => task.status === status && isTaskActive(rows, task))
    .sort(compareByOrder);
}
