import type { RowBase, Subtask, Task } from '../model';

export type Comparator<R> = (a: R, b: R) => number;

/** Compares by code unit, which is the same on every device; `localeCompare` is not. */
export function compareStrings(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function compareByCreation(a: RowBase, b: RowBase): number {
  return compareStrings(a.createdAt, b.createdAt) || compareStrings(a.id, b.id);
}

export function compareByOrder(a: Task, b: Task): number {
  return a.order - b.order || compareStrings(a.id, b.id);
}

export function compareByPosition(a: Subtask, b: Subtask): number {
  return a.position - b.position || compareStrings(a.id, b.id);
}

/** Puts the most recently completed task first. */
export function compareByCompletion(a: Task, b: Task): number {
  return compareStrings(b.completedAt ?? '', a.completedAt ?? '') || compareByOrder(a, b);
}

/** Returns the index at which `row` belongs in the sorted `list`, after any equal rows. */
export function findInsertionIndex<R>(
  list: readonly R[],
  row: R,
  compareRows: Comparator<R>,
): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareRows(list[middle] as R, row) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the first `limit` items of a stable sort of `rows`, without sorting the others. */
export function selectFirstRows<R>(
  rows: readonly R[],
  limit: number,
  compareRows: Comparator<R>,
): R[] {
  const selection = rows.slice(0, limit).sort(compareRows);
  for (const row of rows.slice(limit)) {
    const lastRow = selection[limit - 1];
    if (lastRow === undefined || compareRows(row, lastRow) >= 0) continue;
    selection.pop();
    selection.splice(findInsertionIndex(selection, row, compareRows), 0, row);
  }
  return selection;
}
