import { TASK_FIELD_GROUPS, type EntityName, type Row, type UpdateFields } from '../model';
import { patchRow, pickFields } from '../rows';
import { toEpochMs, toInstant, type Instant } from '../time';
import type { StoredRow } from './storedRows';

/** The author and position in merge order of one write. */
export type WriteStamp = { userId: string; updatedAt: Instant; mutationId: string };

export function formatTimestamp({ updatedAt, mutationId }: WriteStamp): string {
  return `${updatedAt} ${mutationId}`;
}

/** Returns `instant`, or 1 ms after `previous` if that is later. */
export function advanceInstant(instant: Instant, previous: Instant | null): Instant {
  return previous === null || instant > previous ? instant : toInstant(toEpochMs(previous) + 1);
}

/** A tie is the same mutation, whose later change wins. */
export function winsMerge(stored: StoredRow, fieldName: string, stamp: WriteStamp): boolean {
  return formatTimestamp(stamp) >= (stored.merge.timestamps[fieldName] ?? '');
}

function listGroupFieldNames(entity: EntityName, fieldName: string): readonly string[] {
  const groups: readonly (readonly string[])[] = entity === 'task' ? TASK_FIELD_GROUPS : [];
  return groups.find((group) => group.includes(fieldName)) ?? [fieldName];
}

/** Writes each of `fields` whose stored timestamp is not later than `stamp`. */
export function mergeFields<E extends EntityName>(
  entity: E,
  stored: StoredRow<E>,
  fields: object,
  stamp: WriteStamp,
): StoredRow<E> {
  const fieldNames = Object.keys(fields).filter((name) => winsMerge(stored, name, stamp));
  if (fieldNames.length === 0) return stored;

  const timestamps = { ...stored.merge.timestamps };
  for (const name of fieldNames.flatMap((fieldName) => listGroupFieldNames(entity, fieldName))) {
    timestamps[name] = formatTimestamp(stamp);
  }
  const winningFields = pickFields(fields, fieldNames) as UpdateFields<E>;
  const row: Row<E> = patchRow(entity, stored.row, winningFields, stamp);
  return { row, merge: { ...stored.merge, timestamps } };
}
