export type TableRow = {
  /** The id in a connected service. */
  id?: string;
  /** The position in a file. */
  rowNumber?: number;
  cells: string[];
};

export type Table = {
  /** The project or database that the rows come from. */
  name: string;
  columnNames: string[];
  /** Keyed by `toKey` of the column name. */
  columnIndexes: ReadonlyMap<string, number>;
  rows: TableRow[];
};

/** Reduces a column name or an enumerated value to its lowercase letters and digits. */
export function toKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function createTable(name: string, columnNames: string[], rows: TableRow[]): Table {
  const keys = columnNames.map(toKey);
  const columnIndexes = new Map(keys.map((key) => [key, keys.indexOf(key)]));
  return { name, columnNames, columnIndexes, rows };
}

/** Returns the cells of the columns `keys`. A missing column reads as empty. */
export function getCells<K extends string>(
  table: Table,
  row: TableRow,
  keys: readonly K[],
): Record<K, string> {
  const cells = {} as Record<K, string>;
  for (const key of keys)
    cells[key] = row.cells[table.columnIndexes.get(key) ?? row.cells.length] ?? '';
  return cells;
}

export function getColumnIndexes(table: Table, keys: readonly string[]): Set<number> {
  return new Set(keys.flatMap((key) => table.columnIndexes.get(key) ?? []));
}

/** Returns "Column: value" for each filled cell outside `excludedIndexes`. */
export function describeOtherCells(
  table: Table,
  row: TableRow,
  excludedIndexes: ReadonlySet<number | null>,
): string[] {
  return row.cells.flatMap((cell, index) => {
    if (!cell || excludedIndexes.has(index)) return [];
    const columnName = table.columnNames[index];
    return columnName ? `${columnName}: ${cell}` : cell;
  });
}

/** Also reads the "3,0" and "-7.6E+14" of a spreadsheet. Returns `NaN` for the ambiguous "1.000". */
export function parseInteger(cell: string): number {
  const text = cell.normalize('NFKC').replace('−', '-').replace(',', '.');
  const value = /^[+-]?\d+(\.00?|(\.\d+)?e\+?\d+)?$/i.test(text) ? Number(text) : NaN;
  return Number.isInteger(value) ? value : NaN;
}

export function parseBoolean(cell: string): boolean | null {
  if (/^(true|yes|y|1)$/i.test(cell)) return true;
  return /^(false|no|n|0)$/i.test(cell) ? false : null;
}
