import type { Task, TaskStatus } from '../model';
import {
  compareByOrder,
  createResultCache,
  createRowIndex,
  type AccountContext,
  type RowIndex,
} from '../rows';
import { addDays, getLogicalDayRange } from '../time';
import { createTaskMatcher, type TaskFilter } from './taskFilter';

/** Without `showCompleted`, the Done column holds the completions of this many days. */
export const RECENT_COMPLETION_DAYS = 7;

const getCachedIndex = createResultCache<RowIndex<Task>>();

function createBoardIndex(
  { rows, today, timeZone, settings }: AccountContext,
  filter: TaskFilter,
): RowIndex<Task> {
  const isMatch = createTaskMatcher(rows, filter);
  const firstDate = addDays(today, 1 - RECENT_COMPLETION_DAYS);
  const { startAt } = getLogicalDayRange(firstDate, timeZone, settings.dayStartHour);
  const isShown = ({ deleted, status, completedAt }: Task): boolean =>
    !deleted && (status !== 'done' || filter.showCompleted || (completedAt ?? '') >= startAt);
  return createRowIndex(
    'task',
    (task) => (isShown(task) && isMatch(task) ? [task.status] : []),
    compareByOrder,
  );
}

/** Returns one column by `order`; the same array until one of its tasks changes. */
export function listBoardTasks(
  context: AccountContext,
  status: TaskStatus,
  filter: TaskFilter,
): readonly Task[] {
  const { rows, today, timeZone, settings } = context;
  const inputs = [JSON.stringify(filter), today, timeZone, settings.dayStartHour];
  const index = getCachedIndex(rows.project, inputs, () => createBoardIndex(context, filter));
  return index.getRows(rows, status);
}
