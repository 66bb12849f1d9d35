import type { Row, UpdateChange } from '../model';
import { getParentKey, hashNotes } from '../rows';
import { mergeFields, winsMerge, type WriteStamp } from './fieldMerge';
import {
  assertNotDeleted,
  assertWritableParent,
  markInstanceEdited,
  requireVisibleRow,
  type MutationContext,
} from './mutationContext';
import { addNotification } from './serverWrites';
import { ServiceError } from '../protocol';
import type { StoredRow } from './storedRows';
import { canSeeRow } from './visibility';

/** Typed text, which would be lost without a message if it were accepted under a tombstone. */
const TEXT_FIELD_NAMES = ['title', 'notes', 'name', 'items'];

/** Keeps the text that loses a notes conflict, and returns `task` with the winning author. */
function resolveNotes(
  { draft, stamp }: MutationContext,
  task: StoredRow<'task'>,
  { fields: { notes }, notesBaseHash }: UpdateChange<'task'>,
): StoredRow<'task'> {
  const { row, merge } = task;
  if (notes === undefined || notes === row.notes) return task;

  function saveConflictText(userId: string, body: string): void {
    if (body === '') return;
    addNotification(draft, {
      userId,
      kind: 'notesConflict',
      title: row.title,
      body,
      taskId: row.id,
    });
  }

  if (!winsMerge(task, 'notes', stamp)) {
    saveConflictText(stamp.userId, notes);
    return task;
  }
  if (notesBaseHash !== hashNotes(row.notes)) {
    // An author who has left the project may not read the title, so the writer gets the text.
    const authorId = merge.notesAuthorId ?? row.creatorId;
    const isMember = authorId && canSeeRow(draft, authorId, { entity: 'task', id: row.id });
    saveConflictText(isMember ? authorId : stamp.userId, row.notes);
  }
  return { row, merge: { ...merge, notesAuthorId: stamp.userId } };
}

/** The server sets `sent` on a time reminder; a client can only supply it with a new `fireAt`. */
function getClientFields(stored: StoredRow, change: UpdateChange, stamp: WriteStamp): object {
  if (change.entity !== 'reminder') return change.fields;
  const reminder = stored.row as Row<'reminder'>;
  const { sent, ...otherFields } = change.fields;
  const { type, fireAt } = { ...reminder, ...otherFields };
  const isRescheduled = fireAt !== reminder.fireAt && winsMerge(stored, 'fireAt', stamp);
  return type === 'location' || (sent && isRescheduled) ? change.fields : otherFields;
}

export function applyUpdate(context: MutationContext, change: UpdateChange): void {
  const { draft, stamp, taskOutcomes } = context;
  const { entity, id, fields } = change;
  if (entity === 'recurrence') {
    throw new ServiceError('VALIDATION_FAILED', `recurrence ${id} is immutable`);
  }
  const parentId = getParentKey(entity, draft.getRow(entity, id) ?? {})?.id;
  if (parentId && taskOutcomes.get(parentId) === 'skipped') return;
  if (change.ifUnedited && taskOutcomes.get(id) === 'skipped') return;

  let stored = requireVisibleRow(context, change);
  if (entity === 'project' && (stored.row as Row<'project'>).ownerId !== stamp.userId) {
    throw new ServiceError('FORBIDDEN', `Only the owner can change project ${id}`);
  }
  if (getParentKey(entity, fields)?.id !== parentId) assertWritableParent(context, entity, fields);

  if (change.entity === 'task') stored = resolveNotes(context, stored as StoredRow<'task'>, change);
  if (entity === 'task' && 'deleted' in fields && winsMerge(stored, 'deleted', stamp)) {
    stored = { row: stored.row, merge: { ...stored.merge, isUndone: change.ifUnedited } };
  }
  const merged = mergeFields(entity, stored, getClientFields(stored, change, stamp), stamp);
  if (merged !== stored) draft.putStored(entity, merged);

  const isDeletion = 'deleted' in fields && fields.deleted;
  if (!isDeletion && TEXT_FIELD_NAMES.some((name) => name in fields)) {
    assertNotDeleted(context, change);
  }

  const isContentEdit = entity !== 'task' || Object.keys(fields).some((name) => name !== 'deleted');
  const isPartOfCreate = taskOutcomes.has(entity === 'task' ? id : (parentId ?? id));
  if (isContentEdit && !isPartOfCreate) markInstanceEdited(draft, entity, merged.row);
}
