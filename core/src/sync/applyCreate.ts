import { hasProAccess } from '../entitlement';
import {
  SERVER_CREATED_ENTITIES,
  ENTITIES,
  getSuccessorId,
  type CreateChange,
  type Row,
  type Task,
} from '../model';
import { getParentKey, instantiateRow, pickFields } from '../rows';
import { formatTimestamp, mergeFields, winsMerge } from './fieldMerge';
import {
  assertWritableParent,
  markInstanceEdited,
  requireVisibleRow,
  type ChangeOutcome,
  type MutationContext,
} from './mutationContext';
import { copyMemberReminders } from './reminderRules';
import { ServiceError } from '../protocol';
import { canSeeRow } from './visibility';

/** Returns the task, visible to the user, whose next instance `change` creates. */
function findPredecessor(
  { draft, stamp }: MutationContext,
  change: CreateChange<'task'>,
): Task | undefined {
  const id = change.fields.predecessorId;
  if (!id || getSuccessorId(id) !== change.id) return undefined;
  return canSeeRow(draft, stamp.userId, { entity: 'task', id })
    ? draft.getRow('task', id)
    : undefined;
}

function requiresPlan({ draft }: MutationContext, change: CreateChange): boolean {
  if (change.entity === 'template') return true;
  if (change.entity !== 'reminder' || change.fields.type !== 'location') return false;
  const predecessorId = draft.getRow('task', change.fields.taskId)?.predecessorId;
  if (!predecessorId) return true;
  return !draft
    .listRelated('remindersOfTask', predecessorId)
    .some(({ id, type }) => type === 'location' && getSuccessorId(id) === change.id);
}

function assertInsertable(context: MutationContext, change: CreateChange): void {
  if (SERVER_CREATED_ENTITIES.includes(change.entity)) {
    throw new ServiceError('FORBIDDEN', `Only the server creates a ${change.entity} row`);
  }
  if (context.planCheckAt === null || !requiresPlan(context, change)) return;
  const quota = context.draft.snapshot.getQuota(context.stamp.userId);
  if (!quota || !hasProAccess(quota, context.planCheckAt)) {
    const feature = change.entity === 'template' ? 'customTemplates' : 'locationReminders';
    throw new ServiceError('PLAN_REQUIRED', `The feature ${feature} requires an active plan`, {
      details: { feature },
    });
  }
}

/** Replaces all values. Only `deleted` takes the timestamp, so any edit beats a create. */
function writeCreatedRow(context: MutationContext, change: CreateChange): void {
  const { draft, stamp } = context;
  const timestamps = draft.getStored(change.entity, change.id)?.merge.timestamps;
  draft.putStored(change.entity, {
    row: instantiateRow(change, stamp),
    merge: { timestamps: { ...timestamps, deleted: formatTimestamp(stamp) } },
  });
  assertWritableParent(context, change.entity, change.fields);
}

function mergeCreate(
  context: MutationContext,
  change: CreateChange,
  { isSuccessor = false, isParentRevived = false },
): ChangeOutcome {
  const { draft, stamp } = context;
  const stored = draft.getStored(change.entity, change.id);
  if (!stored) {
    assertInsertable(context, change);
    writeCreatedRow(context, change);
    return 'inserted';
  }
  if (!isSuccessor) requireVisibleRow(context, change);
  const isVisible = canSeeRow(draft, stamp.userId, change);

  // The children of a revived task were hidden by its tombstone, so their values are stale too.
  if (stored.row.deleted || isParentRevived) {
    if (!winsMerge(stored, 'deleted', stamp)) return 'skipped';
    if (!isVisible) {
      // The successor returns from a project that the user cannot see; its subtasks must not.
      for (const { id } of draft.listRelated('subtasksOfTask', change.id))
        draft.removeStored('subtask', id);
    }
    writeCreatedRow(context, change);
    return 'revived';
  }
  if (!isVisible) return 'skipped';
  draft.putStored(change.entity, mergeFields(change.entity, stored, { deleted: false }, stamp));
  return 'existing';
}

function isWritten(outcome: ChangeOutcome): boolean {
  return outcome === 'inserted' || outcome === 'revived';
}

/** An import derives its ids, so it can repeat the create of a task that the user no longer sees. */
function isInaccessibleImport(
  { draft, stamp }: MutationContext,
  change: CreateChange<'task'>,
): boolean {
  return (
    Boolean(change.fields.externalId) &&
    draft.getRow('task', change.id)?.creatorId === stamp.userId &&
    !canSeeRow(draft, stamp.userId, change)
  );
}

function applyTaskCreate(context: MutationContext, change: CreateChange<'task'>): void {
  const predecessor = findPredecessor(context, change);
  const fields = { ...change.fields, projectId: (predecessor ?? change.fields).projectId };
  const outcome =
    !predecessor && isInaccessibleImport(context, change)
      ? 'skipped'
      : mergeCreate(context, { ...change, fields }, { isSuccessor: !!predecessor });
  context.taskOutcomes.set(change.id, outcome);
  if (predecessor && isWritten(outcome)) copyMemberReminders(context.draft, predecessor);
}

function serializeRecurrence(row: Row): string {
  return JSON.stringify(pickFields(row, Object.keys(ENTITIES.recurrence.schema.shape)));
}

/** A recurrence is immutable. After a database restore, several users can create the same one. */
function applyRecurrenceCreate(context: MutationContext, change: CreateChange<'recurrence'>): void {
  const { draft, stamp } = context;
  const row = draft.getRow('recurrence', change.id);
  if (!row) return writeCreatedRow(context, change);
  if (serializeRecurrence(row) === serializeRecurrence(instantiateRow(change, stamp))) {
    draft.suppliedRecurrenceIds.add(change.id);
  }
}

export function applyCreate(context: MutationContext, change: CreateChange): void {
  if (change.entity === 'recurrence') return applyRecurrenceCreate(context, change);
  if (change.entity === 'task') return applyTaskCreate(context, change);

  const parentKey = getParentKey(change.entity, change.fields);
  const parentOutcome = parentKey && context.taskOutcomes.get(parentKey.id);
  if (parentOutcome === 'skipped') return;
  const outcome = mergeCreate(context, change, { isParentRevived: parentOutcome === 'revived' });
  const row = context.draft.getRow(change.entity, change.id);
  if (row && !parentOutcome && isWritten(outcome)) {
    markInstanceEdited(context.draft, change.entity, row);
  }
}
