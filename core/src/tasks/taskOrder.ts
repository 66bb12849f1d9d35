import { clampNumber } from '../math';
import type { Change, Task } from '../model';
import { buildDiff, getVisibleTask, type ActionContext, type RowBucket, type Rows } from '../rows';

const ORDER_STEP = 1024;

/** Renumbering leaves at least this gap, so that many midpoints fit before the next one. */
const MIN_RENUMBERED_GAP = 1;

/** Buckets are immutable, so an edit invalidates the maximum of one bucket only. */
const maxOrderByBucket = new WeakMap<RowBucket<Task>, number>();

function getMaxOrder(bucket: RowBucket<Task>): number {
  let maxOrder = maxOrderByBucket.get(bucket);
  if (maxOrder === undefined) {
    maxOrder = Object.values(bucket).reduce((max, task) => Math.max(max, task.order), 0);
    maxOrderByBucket.set(bucket, maxOrder);
  }
  return maxOrder;
}

/** Returns an `order` after that of every existing task. */
export function getNextOrder(rows: Rows): number {
  return Math.max(...rows.task.map(getMaxOrder)) + ORDER_STEP;
}

/** Spaces `tasks` evenly between two exclusive bounds; `undefined` is an open end. */
function distributeOrders(tasks: readonly Task[], lower?: number, upper?: number): Change[] {
  const gapCount = tasks.length + 1;
  const start = lower ?? (upper ?? 0) - gapCount * ORDER_STEP;
  const gap = upper === undefined ? ORDER_STEP : (upper - start) / gapCount;
  return tasks.flatMap((task, index) =>
    buildDiff('task', task, { order: start + gap * (index + 1) }),
  );
}

function canFitOrders(taskCount: number, lower?: number, upper?: number): boolean {
  if (lower === undefined || upper === undefined) return true;
  const gap = (upper - lower) / (taskCount + 1);
  return taskCount === 1 ? lower < lower + gap && lower + gap < upper : gap >= MIN_RENUMBERED_GAP;
}

/**
 * Gives a task the `order` midway between its new neighbours. On a tie, or when the midpoint runs out
 * of precision, it renumbers the smallest surrounding range that has room.
 *
 * @param tasks The destination list as displayed, sorted by `order`, with or without the task.
 * @param index The task's index in that list after the move.
 */
export function reorderTask(
  context: ActionContext,
  taskId: string,
  tasks: readonly Task[],
  index: number,
): Change[] {
  const task = getVisibleTask(context.rows, taskId);
  const list = tasks.filter(({ id }) => id !== taskId);
  if (!task || list.length === 0 || tasks[index]?.id === taskId) return [];

  let start = clampNumber(index, 0, list.length);
  let end = start + 1;
  list.splice(start, 0, task);
  while (!canFitOrders(end - start, list[start - 1]?.order, list[end]?.order)) {
    start--;
    end++;
  }
  return distributeOrders(list.slice(start, end), list[start - 1]?.order, list[end]?.order);
}
