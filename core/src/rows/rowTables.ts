import { ENTITY_NAMES, type EntityName, type Row } from '../model';

/** Part of the persisted format, together with `getBucketIndex`. */
const BUCKET_COUNT = 256;

export type RowBucket<R> = Readonly<Record<string, R>>;

/** Rows split by id prefix, so a write copies one bucket and a diff skips the others. */
export type RowTable<R> = readonly RowBucket<R>[];

/** An immutable snapshot of an account's rows, tombstones included. */
export type Rows = { readonly [E in EntityName]: RowTable<Row<E>> };

export type RowLists = { [E in EntityName]?: readonly Row<E>[] };
export type RowKey = { entity: EntityName; id: string };

const EMPTY_BUCKET: RowBucket<never> = {};

export const EMPTY_TABLE: RowTable<never> = new Array<RowBucket<never>>(BUCKET_COUNT).fill(
  EMPTY_BUCKET,
);

export const EMPTY_ROWS: Rows = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, EMPTY_TABLE]),
) as Record<EntityName, RowTable<never>>;

function getBucketIndex(id: string): number {
  return parseInt(id.slice(0, 2), 16) & (BUCKET_COUNT - 1);
}

export function getRow<E extends EntityName>(
  rows: Rows,
  entity: E,
  id: string | null,
): Row<E> | undefined {
  return id === null ? undefined : rows[entity][getBucketIndex(id)]?.[id];
}

/** Scans the whole table, tombstones included. Use a row index on any path that runs per edit. */
export function listRows<E extends EntityName>(rows: Rows, entity: E): Row<E>[] {
  return rows[entity].flatMap((bucket) => Object.values(bucket));
}

/** Copy-on-write editor that copies each affected table and bucket once. */
export type RowWriter = {
  /** The edited snapshot. It must not be passed to a row index before the last write. */
  readonly rows: Rows;
  putRow: <E extends EntityName>(entity: E, row: Row<E>) => void;
  removeRow: (entity: EntityName, id: string) => void;
};

export function createRowWriter(source: Rows): RowWriter {
  const tables: Record<EntityName, RowTable<Row>> = { ...source };

  function getWritableBucket(entity: EntityName, id: string): Record<string, Row> {
    if (tables[entity] === source[entity]) tables[entity] = [...source[entity]];
    const table = tables[entity] as Record<string, Row>[];
    const index = getBucketIndex(id);
    const bucket = table[index];
    return bucket && bucket !== source[entity][index] ? bucket : (table[index] = { ...bucket });
  }

  return {
    rows: tables as Rows,
    putRow(entity, row) {
      getWritableBucket(entity, row.id)[row.id] = row;
    },
    removeRow(entity, id) {
      if (getRow(tables as Rows, entity, id)) delete getWritableBucket(entity, id)[id];
    },
  };
}

export function putRows(rows: Rows, lists: RowLists, removals: readonly RowKey[] = []): Rows {
  const writer = createRowWriter(rows);
  for (const entity of ENTITY_NAMES) {
    for (const row of lists[entity] ?? []) writer.putRow(entity, row);
  }
  for (const { entity, id } of removals) writer.removeRow(entity, id);
  return writer.rows;
}

const rowsByBucket = new WeakMap<RowBucket<unknown>, unknown[]>();

/** Enumerating an object is slow, and the first read of each index enumerates every bucket. */
function listBucketRows<R>(bucket: RowBucket<R>): readonly R[] {
  let rows = rowsByBucket.get(bucket);
  if (!rows) rowsByBucket.set(bucket, (rows = Object.values(bucket)));
  return rows as R[];
}

/** Calls `visitRow` for each row whose identity differs; skips buckets that are identical. */
export function diffTables<R>(
  previousTable: RowTable<R>,
  nextTable: RowTable<R>,
  visitRow: (previousRow: R | undefined, nextRow: R | undefined) => void,
): void {
  if (previousTable === nextTable) return;
  nextTable.forEach((nextBucket, index) => {
    const previousBucket = previousTable[index] ?? EMPTY_BUCKET;
    if (previousBucket === nextBucket) return;
    if (previousBucket === EMPTY_BUCKET) {
      return listBucketRows(nextBucket).forEach((row) => visitRow(undefined, row));
    }
    for (const id in nextBucket) {
      if (previousBucket[id] !== nextBucket[id]) visitRow(previousBucket[id], nextBucket[id]);
    }
    for (const id in previousBucket) {
      if (!(id in nextBucket)) visitRow(previousBucket[id], undefined);
    }
  });
}
