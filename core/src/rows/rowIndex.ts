import type { EntityName, Row } from '../model';
import { findInsertionIndex, type Comparator } from './ordering';
import { diffTables, EMPTY_TABLE, type Rows, type RowTable } from './rowTables';

/** The key of an index that holds a single list. */
export const SINGLE_KEY = 'all';

export type RowIndex<R> = {
  /** Returns the same array until a row under `key` changes, so selectors need no memoization. */
  getRows: (rows: Rows, key: string) => readonly R[];
  countRows: (rows: Rows, key: string) => number;
  /** Returns the keys in ascending order; the same array until a key is added or removed. */
  getKeys: (rows: Rows) => readonly string[];
};

/** The rows under one key: `list` plus `addedRows`, minus one occurrence of each of `removedRows`. */
type Group<R> = { list: readonly R[]; addedRows: R[]; removedRows: R[] };

const NO_ROWS: readonly never[] = [];

/** Past this number of edits between reads, a list is sorted again instead of patched. */
const MAX_PATCHED_EDITS = 64;

function countGroupRows<R>({ list, addedRows, removedRows }: Group<R>): number {
  return list.length + addedRows.length - removedRows.length;
}

function patchList<R>(group: Group<R>, compareRows?: Comparator<R>): R[] {
  const list = group.list.slice();
  for (const row of group.addedRows) {
    list.splice(compareRows ? findInsertionIndex(list, row, compareRows) : list.length, 0, row);
  }
  for (const row of group.removedRows) list.splice(list.indexOf(row), 1);
  return list;
}

function rebuildList<R>(group: Group<R>, compareRows?: Comparator<R>): R[] {
  const removalCounts = new Map<R, number>();
  for (const row of group.removedRows) removalCounts.set(row, (removalCounts.get(row) ?? 0) + 1);
  const list = group.list.concat(group.addedRows).filter((row) => {
    const removalCount = removalCounts.get(row);
    if (removalCount) removalCounts.set(row, removalCount - 1);
    return !removalCount;
  });
  return compareRows ? list.sort(compareRows) : list;
}

function applyEdits<R>(group: Group<R>, compareRows?: Comparator<R>): void {
  const editCount = group.addedRows.length + group.removedRows.length;
  if (editCount === 0) return;
  group.list = (editCount > MAX_PATCHED_EDITS ? rebuildList : patchList)(group, compareRows);
  group.addedRows = [];
  group.removedRows = [];
}

/**
 * Creates a secondary index, normally at module scope. Each read applies the difference from the
 * snapshot of the previous read, so its cost depends on the changed rows and not on the table size.
 *
 * @param getRowKeys A pure function of the row. An empty result leaves the row out.
 * @param compareRows A total order within a key. Without it the order is unspecified.
 */
export function createRowIndex<E extends EntityName>(
  entity: E,
  getRowKeys: (row: Row<E>) => readonly string[],
  compareRows?: Comparator<Row<E>>,
): RowIndex<Row<E>> {
  const groups = new Map<string, Group<Row<E>>>();
  let indexedTable: RowTable<Row<E>> = EMPTY_TABLE;
  let sortedKeys: readonly string[] | null = null;

  function addEntry(key: string, row: Row<E>): void {
    const group = groups.get(key);
    if (group) {
      group.addedRows.push(row);
    } else {
      groups.set(key, { list: NO_ROWS, addedRows: [row], removedRows: [] });
      sortedKeys = null;
    }
  }

  function removeEntry(key: string, row: Row<E>): void {
    const group = groups.get(key);
    if (!group) return;
    group.removedRows.push(row);
    const rowCount = countGroupRows(group);
    if (rowCount === 0) {
      groups.delete(key);
      sortedKeys = null;
    } else if (group.removedRows.length > rowCount) {
      // A group that is never read must not retain every earlier version of its rows.
      applyEdits(group, compareRows);
    }
  }

  function visitEntries(row: Row<E>, visitEntry: typeof addEntry): void {
    const keys = getRowKeys(row);
    for (const key of keys.length > 1 ? new Set(keys) : keys) visitEntry(key, row);
  }

  function reindexRow(previousRow: Row<E> | undefined, nextRow: Row<E> | undefined): void {
    if (nextRow) visitEntries(nextRow, addEntry);
    if (previousRow) visitEntries(previousRow, removeEntry);
  }

  function getGroups(rows: Rows): typeof groups {
    diffTables(indexedTable, rows[entity], reindexRow);
    indexedTable = rows[entity];
    return groups;
  }

  return {
    getRows(rows, key) {
      const group = getGroups(rows).get(key);
      if (!group) return NO_ROWS;
      applyEdits(group, compareRows);
      return group.list;
    },
    countRows(rows, key) {
      const group = getGroups(rows).get(key);
      return group ? countGroupRows(group) : 0;
    },
    getKeys(rows) {
      const currentGroups = getGroups(rows);
      return (sortedKeys ??= Array.from(currentGroups.keys()).sort());
    },
  };
}
