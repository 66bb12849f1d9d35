import type { Mutation } from '../model';
import type { RowKey } from '../rows';
import type { Instant } from '../time';
import { applyCreate } from './applyCreate';
import { applyUpdate } from './applyUpdate';
import type { WriteDraft } from './draft';
import { advanceInstant } from './fieldMerge';
import type { MutationContext } from './mutationContext';
import { getParentKey } from './visibility';

/** The signed-in device that sent a mutation. */
export type MutationSender = { userId: string; signedInAt: Instant; lastWriteAt: Instant | null };

/** Caps a clock that runs ahead, and keeps the mutations of one device in order. */
export function getMutationInstant(
  { updatedAt }: Mutation,
  sender: MutationSender,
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

/** Merges a parsed mutation into `draft`, or throws the `ServiceError` that refuses it. */
export function applyMutation(draft: WriteDraft, mutation: Mutation, sender: MutationSender): void {
  const updatedAt = getMutationInstant(mutation, sender, draft.origin.now);
  const context: MutationContext = {
    draft,
    stamp: { userId: sender.userId, updatedAt, mutationId: mutation.id },
    // A row made offline under a plan is accepted after the plan ends; a new sign-in cannot backdate.
    planCheckAt: updatedAt > sender.signedInAt ? updatedAt : sender.signedInAt,
    taskOutcomes: new Map(),
  };

  for (const change of mutation.changes) {
    try {
      if (change.operation === 'create') applyCreate(context, change);
      else applyUpdate(context, change);
    } catch (error) {
      // A provisional run continues, so that the reads of all changes are loaded in one batch.
      if (draft.snapshot.isComplete) throw error;
    }
  }
}
