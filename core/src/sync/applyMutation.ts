import { getSuccessorId, type Mutation } from '../model';
import { getParentKey, type RowKey } from '../rows';
import type { Instant } from '../time';
import { applyCreate } from './applyCreate';
import { applyUpdate } from './applyUpdate';
import type { WriteDraft } from './draft';
import { advanceInstant } from './fieldMerge';
import type { MutationContext } from './mutationContext';
import { setDerivedFields } from './serverWrites';
import { canSeeRow } from './visibility';

/** The signed-in device that sent a mutation. */
export type MutationSender = {
  userId: string;
  signedInAt: Instant;
  lastWriteAt: Instant | null;
  /** When the database was last restored from a backup. */
  restoredAt: Instant | null;
};

/** Caps a clock that runs ahead, and keeps the mutations of one device in order. */
export function getMutationInstant(
  { updatedAt }: Mutation,
  sender: Pick<MutationSender, 'lastWriteAt'>,
  now: Instant,
): Instant {
  return advanceInstant(updatedAt < now ? updatedAt : now, sender.lastWriteAt);
}

/** Returns the rows that `mutation` names: its targets and the parents that it assigns. */
export function listMutationKeys({ changes }: Mutation): RowKey[] {
  return changes.flatMap(({ entity, id, fields }) => {
    const parentKey = getParentKey(entity, fields);
    return parentKey ? [{ entity, id }, parentKey] : [{ entity, id }];
  });
}

/**
 * Decides each `ifUnedited` from the stored rows, before any change applies: the same Undo can also
 * revert the children of the successor, which is not an edit and is skipped together with it.
 */
function skipEditedSuccessors(
  { draft, stamp, taskOutcomes }: MutationContext,
  { changes }: Mutation,
): void {
  for (const change of changes) {
    if (change.operation !== 'update' || !change.ifUnedited) continue;
    const isEdited = draft.getStored(change.entity, change.id)?.merge.isEdited;
    if (isEdited || !canSeeRow(draft, stamp.userId, change)) taskOutcomes.set(change.id, 'skipped');
  }
}

/**
 * An Undo removes the successor only while its predecessor is open. When a concurrent write leaves the
 * predecessor done, the successor returns; otherwise the series would end.
 */
function reviveUndoneSuccessors(draft: WriteDraft, { changes }: Mutation): void {
  for (const change of changes) {
    if (change.entity !== 'task' || change.operation !== 'update' || !change.fields.status)
      continue;
    const task = draft.getRow('task', change.id);
    if (task?.status !== 'done' || !task.recurrenceId) continue;
    const successor = draft.getStored('task', getSuccessorId(task.id));
    if (successor?.row.deleted && successor.merge.isUndone) {
      setDerivedFields(draft, 'task', successor.row.id, { deleted: false, deletedAt: null });
    }
  }
}

/**
 * A row made offline under a plan is accepted after the plan ends, but a new sign-in cannot backdate.
 * A row from before a restore is not checked, because the backup may lack the plan that allowed it.
 */
function getPlanCheckInstant(updatedAt: Instant, sender: MutationSender): Instant | null {
  if (sender.restoredAt !== null && updatedAt < sender.restoredAt) return null;
  return updatedAt > sender.signedInAt ? updatedAt : sender.signedInAt;
}

/** Merges a parsed mutation into `draft`, or throws the `ServiceError` that refuses it. */
export function applyMutation(draft: WriteDraft, mutation: Mutation, sender: MutationSender): void {
  const updatedAt = getMutationInstant(mutation, sender, draft.origin.now);
  const context: MutationContext = {
    draft,
    stamp: { userId: sender.userId, updatedAt, mutationId: mutation.id },
    planCheckAt: getPlanCheckInstant(updatedAt, sender),
    taskOutcomes: new Map(),
  };

  skipEditedSuccessors(context, mutation);
  for (const change of mutation.changes) {
    try {
      if (change.operation === 'create') applyCreate(context, change);
      else applyUpdate(context, change);
    } catch (error) {
      // A provisional run continues, so that the reads of all changes are loaded in one batch.
      if (draft.snapshot.isComplete) throw error;
    }
  }
  reviveUndoneSuccessors(draft, mutation);
}
