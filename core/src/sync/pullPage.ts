import { LIMITS, type EntityName, type Row } from '../model';
import type { RowKey, RowLists } from '../rows';
import { formatCursor, type SyncCursor } from './cursor';
import type { PullResponse } from '../protocol';
import { RowSnapshot, type RowSource } from './snapshot';
import { canSeeRow } from './visibility';

/** Bounds the rows that are loaded in vain when long notes fill a page early. */
const LOAD_BATCH_SIZE = 500;

export type IndexEntry = RowKey & { version: number };

/** One user's index, ordered by `(version, id, entity)`. */
export type IndexSource = {
  listEntriesAfter: (cursor: SyncCursor, limit: number) => Promise<IndexEntry[]>;
  countEntriesAfter: (cursor: SyncCursor) => Promise<number>;
};

export type PullPage = Omit<PullResponse, 'serverTime'>;

export function createEmptyPage({ epoch, version }: SyncCursor): PullPage {
  return { rows: {}, removals: [], cursor: formatCursor({ epoch, version }), hasMore: false };
}

/** Returns the row, or `undefined` for a removal, of each leading entry that fits in a page. */
async function loadPageRows(
  source: RowSource,
  userId: string,
  entries: IndexEntry[],
): Promise<(Row | undefined)[]> {
  const snapshot = new RowSnapshot(source);
  const pageRows: (Row | undefined)[] = [];
  let jsonLength = 0;
  while (pageRows.length < entries.length) {
    const batch = entries.slice(pageRows.length, pageRows.length + LOAD_BATCH_SIZE);
    const batchRows = await snapshot.evaluate(() =>
      batch.map((key) =>
        canSeeRow(snapshot, userId, key) ? snapshot.getRow(key.entity, key.id) : undefined,
      ),
    );
    for (const row of batchRows) {
      pageRows.push(row);
      jsonLength += row ? JSON.stringify(row).length : 0;
      if (jsonLength >= LIMITS.bytesPerPull) return pageRows;
    }
  }
  return pageRows;
}

/** Reads the page after `cursor`. All reads of `source` must see one database snapshot. */
export async function readPullPage(
  source: RowSource & IndexSource,
  userId: string,
  cursor: SyncCursor,
): Promise<PullPage> {
  const entries = await source.listEntriesAfter(cursor, LIMITS.rowsPerPull + 1);
  const pageRows = await loadPageRows(source, userId, entries.slice(0, LIMITS.rowsPerPull));
  const lastEntry = entries[pageRows.length - 1];
  if (!lastEntry) return createEmptyPage(cursor);

  const rows: Partial<Record<EntityName, Row[]>> = {};
  const removals: RowKey[] = [];
  entries.slice(0, pageRows.length).forEach(({ entity, id }, index) => {
    const row = pageRows[index];
    if (row) (rows[entity] ??= []).push(row);
    else removals.push({ entity, id });
  });

  const hasMore = entries.length > pageRows.length;
  const lastKey = hasMore ? lastEntry : undefined;
  const nextCursor = { epoch: cursor.epoch, version: lastEntry.version, lastKey };
  return {
    rows: rows as RowLists,
    removals,
    cursor: formatCursor(nextCursor),
    hasMore,
    ...(hasMore && { remainingCount: await source.countEntriesAfter(nextCursor) }),
  };
}
