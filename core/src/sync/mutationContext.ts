import type { EntityName, Row } from '../model';
import { getParentKey, type RowKey } from '../rows';
import type { Instant } from '../time';
import type { WriteDraft } from './draft';
import type { WriteStamp } from './fieldMerge';
import { ServiceError } from '../protocol';
import type { StoredRow } from './storedRows';
import { canSeeRow, isUnderTombstone } from './visibility';

export type ChangeOutcome = 'inserted' | 'revived' | 'existing' | 'skipped';

export type MutationContext = {
  draft: WriteDraft;
  stamp: WriteStamp;
  /** The instant at which the user needs a plan to create a Pro row; `null` if none is needed. */
  planCheckAt: Instant | null;
  /** The outcome of each task `create` and `ifUnedited`, which decides changes to its children. */
  taskOutcomes: Map<string, ChangeOutcome>;
};

export function requireVisibleRow({ draft, stamp }: MutationContext, key: RowKey): StoredRow {
  const stored = draft.getStored(key.entity, key.id);
  if (!stored) throw new ServiceError('NOT_FOUND', `${key.entity} ${key.id} does not exist`);
  if (!canSeeRow(draft, stamp.userId, key)) {
    throw new ServiceError('FORBIDDEN', `The user has no access to ${key.entity} ${key.id}`);
  }
  return stored;
}

export function assertNotDeleted({ draft }: MutationContext, key: RowKey): void {
  if (isUnderTombstone(draft, key)) {
    throw new ServiceError('NOT_FOUND', `${key.entity} ${key.id} is deleted`);
  }
}

/** Checks the project or task that `fields` creates a row in or moves a row to. */
export function assertWritableParent(
  context: MutationContext,
  entity: EntityName,
  fields: object,
): void {
  const parentKey = getParentKey(entity, fields);
  if (!parentKey) return;
  requireVisibleRow(context, parentKey);
  assertNotDeleted(context, parentKey);
}

/** Records an edit of a next instance or its subtask, after which Undo keeps that instance. */
export function markInstanceEdited(draft: WriteDraft, entity: EntityName, row: Row): void {
  if (entity !== 'task' && entity !== 'subtask') return;
  const task = draft.getStored('task', entity === 'task' ? row.id : (row as Row<'subtask'>).taskId);
  if (task?.row.predecessorId && !task.merge.isEdited) {
    draft.putStored('task', { row: task.row, merge: { ...task.merge, isEdited: true } });
  }
}
