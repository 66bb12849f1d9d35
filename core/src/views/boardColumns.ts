import type { Task, TaskStatus } from '../model';
import { compareByOrder, createRowIndex, type AccountContext } from '../rows';
import { listTasksByStatus } from '../tasks';
import { addDays, getLogicalDayRange } from '../time';
import { memoizeByDay } from './memoizeByDay';
import { filterTasks, type TaskFilter } from './taskFilter';

/** Without `showCompleted`, the Done column holds the completions of this many days. */
export const RECENT_COMPLETION_DAYS = 7;

const getRecentCompletionIndex = memoizeByDay(({ today, timeZone, settings }) => {
  const firstDate = addDays(today, 1 - RECENT_COMPLETION_DAYS);
  const { startAt } = getLogicalDayRange(firstDate, timeZone, settings.dayStartHour);
  return createRowIndex(
    'task',
    ({ deleted, status, completedAt }) =>
      deleted || (completedAt ?? '') < startAt ? [] : [status],
    compareByOrder,
  );
});

/** Returns one column by `order`; the same array until one of its tasks changes. */
export function listBoardTasks(
  context: AccountContext,
  status: TaskStatus,
  filter: TaskFilter,
): readonly Task[] {
  const { rows } = context;
  const tasks =
    status === 'done' && !filter.showCompleted
      ? getRecentCompletionIndex(context).getRows(rows, status)
      : listTasksByStatus(rows, status);
  return filterTasks(rows, tasks, filter);
}
