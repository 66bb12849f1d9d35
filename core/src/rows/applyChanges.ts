import {
  ENTITIES,
  type Change,
  type CreateChange,
  type EntityName,
  type Row,
  type UpdateFields,
} from '../model';
import type { Instant } from '../time';
import { createRowWriter, getRow, type Rows, type RowWriter } from './rowTables';

/** The author and timestamp of a mutation. */
export type ChangeOrigin = { userId: string; updatedAt: Instant };

/** Returns `row` with `fields` and the server-owned fields that follow from them. */
export function patchRow<E extends EntityName>(
  entity: E,
  row: Row<E>,
  fields: UpdateFields<E>,
  origin: ChangeOrigin,
): Row<E> {
  const { deleted, completedAt } = fields as UpdateFields<'task'>;
  const isRestorable = entity === 'task' || entity === 'project';
  return {
    ...row,
    ...fields,
    ...(isRestorable && deleted !== undefined && { deletedAt: deleted ? origin.updatedAt : null }),
    ...(completedAt !== undefined && { completedById: completedAt && origin.userId }),
    updatedAt: row.updatedAt > origin.updatedAt ? row.updatedAt : origin.updatedAt,
  };
}

/** Returns the complete row that a `create` describes. */
export function instantiateRow({ entity, id, fields }: CreateChange, origin: ChangeOrigin): Row {
  const { defaults, authorField } = ENTITIES[entity];
  const initialRow = {
    id,
    createdAt: origin.updatedAt,
    updatedAt: origin.updatedAt,
    ...defaults,
    ...(authorField && { [authorField]: origin.userId }),
    ...(entity === 'project' && { memberIds: [origin.userId] }),
  };
  return patchRow(entity, initialRow as Row, { ...fields, deleted: false }, origin);
}

/**
 * Applies `changes` in order, as the newest writes. This is the optimistic local result; the server
 * decides conflicts with per-field timestamps.
 */
export function writeChanges(
  writer: RowWriter,
  changes: readonly Change[],
  origin: ChangeOrigin,
): void {
  for (const change of changes) {
    const row = getRow(writer.rows, change.entity, change.id);
    if (change.operation === 'update') {
      if (row) writer.putRow(change.entity, patchRow(change.entity, row, change.fields, origin));
    } else if (!row || row.deleted) {
      writer.putRow(change.entity, instantiateRow(change, origin));
    }
  }
}

export function applyChanges(rows: Rows, changes: readonly Change[], origin: ChangeOrigin): Rows {
  const writer = createRowWriter(rows);
  writeChanges(writer, changes, origin);
  return writer.rows;
}
