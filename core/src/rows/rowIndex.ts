import type { EntityName, Row } from '../model';
import { diffTables, EMPTY_TABLE, type Rows, type RowTable } from './rowTables';

export type RowIndex<R> = {
  /** Returns the same array until a row under `key` changes, so selectors need no memoization. */
  getRows: (rows: Rows, key: string) => readonly R[];
  countRows: (rows: Rows, key: string) => number;
  /** Returns the keys in ascending order; the same array until a key is added or removed. */
  getKeys: (rows: Rows) => readonly string[];
};

type Group<R> = { rowsById: Map<string, R>; list: readonly R[] | null };

const NO_ROWS: readonly never[] = [];

/**
 * Creates a secondary index, normally at module scope. Each read applies the difference from the
 * snapshot of the previous read, so its cost depends on the changed rows and not on the table size.
 *
 * @param getRowKeys A pure function of the row. An empty result leaves the row out.
 * @param compareRows Order within a key. Without it the order is unspecified.
 */
export function createRowIndex<E extends EntityName>(
  entity: E,
  getRowKeys: (row: Row<E>) => readonly string[],
  compareRows?: (a: Row<E>, b: Row<E>) => number,
): RowIndex<Row<E>> {
  const groups = new Map<string, Group<Row<E>>>();
  let indexedTable: RowTable<Row<E>> = EMPTY_TABLE;
  let sortedKeys: readonly string[] | null = null;

  function putEntry(key: string, row: Row<E>): void {
    let group = groups.get(key);
    if (!group) {
      group = { rowsById: new Map(), list: null };
      groups.set(key, group);
      sortedKeys = null;
    }
    group.rowsById.set(row.id, row);
    group.list = null;
  }

  function removeEntry(key: string, id: string): void {
    const group = groups.get(key);
    if (!group) return;
    group.rowsById.delete(id);
    group.list = null;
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
      if (!group.list) {
        const list = Array.from(group.rowsById.values());
        group.list = compareRows ? list.sort(compareRows) : list;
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
