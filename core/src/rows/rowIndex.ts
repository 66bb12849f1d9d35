import type { EntityName, Row } from '../model';
import { findInsertionIndex, type Comparator } from './ordering';
import { diffTables, EMPTY_TABLE, type Rows, type RowTable } from './rowTables';

export type RowIndex<R> = {
  /** Returns the same array until a row under `key` changes, so selectors need no memoization. */
  getRows: (rows: Rows, key: string) => readonly R[];
  countRows: (rows: Rows, key: string) => number;
  /** Returns the keys in ascending order; the same array until a key is added or removed. */
  getKeys: (rows: Rows) => readonly string[];
};

type Group<R> = {
  rowsById: Map<string, R>;
  /** The result of the previous read, or `null` if the next read must rebuild it. */
  list: readonly R[] | null;
  /** The edits that `list` does not include yet. */
  edits: { previousRow?: R; nextRow?: R }[];
};

const NO_ROWS: readonly never[] = [];

/** Past this number of edits between reads, a list is sorted again instead of patched. */
const MAX_PATCHED_EDITS = 32;

function setGroupRow<R>(group: Group<R>, id: string, nextRow?: R): void {
  if (group.edits.length >= MAX_PATCHED_EDITS) group.list = null;
  if (group.list) group.edits.push({ previousRow: group.rowsById.get(id), nextRow });
  if (nextRow) group.rowsById.set(id, nextRow);
  else group.rowsById.delete(id);
}

function buildGroupList<R>(group: Group<R>, compareRows?: Comparator<R>): R[] {
  if (!compareRows) return Array.from(group.rowsById.values());
  if (!group.list) return Array.from(group.rowsById.values()).sort(compareRows);
  const list = group.list.slice();
  for (const { previousRow, nextRow } of group.edits) {
    if (previousRow) list.splice(list.indexOf(previousRow), 1);
    if (nextRow) list.splice(findInsertionIndex(list, nextRow, compareRows), 0, nextRow);
  }
  return list;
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

  function putEntry(key: string, row: Row<E>): void {
    let group = groups.get(key);
    if (!group) {
      group = { rowsById: new Map(), list: null, edits: [] };
      groups.set(key, group);
      sortedKeys = null;
    }
    setGroupRow(group, row.id, row);
  }

  function removeEntry(key: string, id: string): void {
    const group = groups.get(key);
    if (!group) return;
    setGroupRow(group, id);
    if (group.rowsById.size === 0) {
      groups.delete(key);
      sortedKeys = null;
    }
  }

  function reindexRow(previousRow: Row<E> | undefined, nextRow: Row<E> | undefined): void {
    const nextKeys = nextRow ? getRowKeys(nextRow) : [];
    if (nextRow) for (const key of nextKeys) putEntry(key, nextRow);
    if (!previousRow) return;
    for (const key of getRowKeys(previousRow)) {
      if (!nextKeys.includes(key)) removeEntry(key, previousRow.id);
    }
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
      if (!group.list || group.edits.length > 0) {
        group.list = buildGroupList(group, compareRows);
        group.edits = [];
      }
      return group.list;
    },
    countRows: (rows, key) => getGroups(rows).get(key)?.rowsById.size ?? 0,
    getKeys(rows) {
      const currentGroups = getGroups(rows);
      return (sortedKeys ??= Array.from(currentGroups.keys()).sort());
    },
  };
}
