import {
  ServiceError,
  toRefusedResult,
  type Mutation,
  type MutationResult,
  type RowKey,
} from '@nowlane/core';
import { applyMutation, getMutationInstant, listMutationKeys } from '@nowlane/core/sync';
import type { ServerContext } from '../context';
import { isDataError } from '../database/transaction';
import { isLockedByUser } from '../repositories/locks.repository';
import {
  insertMutationResults,
  lockSenders,
  type ResultRecord,
  type SenderState,
} from '../repositories/mutation.repository';
import type { Session } from '../repositories/session.repository';
import { createBatchedCall } from './batchedCall';
import { runWrite, type SessionPlan, type WriteTransaction } from './write.service';

/** A larger mutation would delay the others in its group. */
const MAX_GROUPED_CHANGE_COUNT = 20;
/** The lock timeout of a group, so that one user's long write does not block the other users. */
const GROUP_LOCK_TIMEOUT_MS = 50;

/** `refusal` is stored as the result, and the mutation is not applied. */
type Submission = { session: Session; mutation: Mutation; refusal?: MutationResult };

/** `record` is absent for a replay, and `plan` also for a refusal. */
type Decision = { result: MutationResult; record?: ResultRecord; plan?: SessionPlan };

function listSubmissionKeys({ session, mutation }: Submission): RowKey[] {
  const keys = listMutationKeys(mutation);
  return keys.some(isLockedByUser) ? [...keys, { entity: 'user', id: session.userId }] : keys;
}

async function decideSubmission(
  { origin: { now }, planEdit }: WriteTransaction,
  { session, mutation, refusal }: Submission,
  sender: SenderState | undefined,
): Promise<Decision> {
  if (!sender) throw new ServiceError('UNAUTHORIZED', 'The session was revoked during the request');
  if (sender.storedResult) return { result: sender.storedResult };

  let result: MutationResult = refusal ?? { id: mutation.id, status: 200 };
  try {
    if (!refusal) {
      const origin = { id: mutation.id, actorId: session.userId, now };
      const plan = await planEdit(origin, (draft) => applyMutation(draft, mutation, sender));
      const lastWriteAt = getMutationInstant(mutation, sender, now);
      return {
        result,
        record: { session, result, lastWriteAt },
        plan: { ...plan, sourceSessionId: session.id },
      };
    }
  } catch (error) {
    result = toRefusedResult(mutation.id, error);
  }
  // A refusal is stored too, so that a replay is not applied after the client has dropped it.
  return { result, record: { session, result, lastWriteAt: sender.lastWriteAt } };
}

/**
 * Keeps each decision that shares no user, lock or row with an earlier one. These could have been
 * concurrent transactions, so it is safe that all were planned from the same rows.
 */
function selectIndependentDecisions(decisions: Decision[]): (Decision | null)[] {
  const claimedIds = new Set<string>();
  return decisions.map((decision) => {
    const { record, plan } = decision;
    const keys = plan ? [...plan.requiredLocks, ...plan.writes] : [];
    const ids = record ? [record.session.userId, ...keys.map(({ id }) => id)] : [];
    if (ids.some((id) => claimedIds.has(id))) return null;
    for (const id of ids) claimedIds.add(id);
    return decision;
  });
}

/** Commits in one transaction. A submission that depends on an earlier one gets no result. */
function commitSubmissions(
  context: ServerContext,
  submissions: readonly Submission[],
): Promise<(MutationResult | undefined)[]> {
  const options = {
    actorId: null,
    keys: submissions.flatMap(listSubmissionKeys),
    lockTimeoutMs: submissions.length > 1 ? GROUP_LOCK_TIMEOUT_MS : undefined,
  };
  return runWrite(context, options, async (transaction) => {
    const senders = await lockSenders(transaction.database, submissions);
    const pendingDecisions = submissions.map((submission, index) =>
      decideSubmission(transaction, submission, senders[index]),
    );
    const decisions = selectIndependentDecisions(await Promise.all(pendingDecisions));
    transaction.savePlans(decisions.flatMap((decision) => decision?.plan ?? []));
    insertMutationResults(
      transaction.database,
      decisions.flatMap((decision) => decision?.record ?? []),
    );
    return decisions.map((decision) => decision?.result);
  });
}

async function commitSubmission(
  context: ServerContext,
  submission: Submission,
): Promise<MutationResult> {
  const [result] = await commitSubmissions(context, [submission]);
  if (!result) throw new Error(`Mutation ${submission.mutation.id} has no result`);
  return result;
}

/** Group commit: mutations that arrive together share their round trips and one flush to disk. */
const commitInGroup = createBatchedCall<Submission, MutationResult | undefined>(
  async (context, submissions) => {
    try {
      if (submissions.length > 1) return await commitSubmissions(context, submissions);
    } catch (error) {
      context.logger.debug({ err: error }, 'Group commit failed; each mutation runs alone');
    }
    return submissions.map(() => undefined);
  },
);

/** Applies `mutation` whole or refuses it, and resolves after its result has been committed. */
export async function commitMutation(
  context: ServerContext,
  session: Session,
  mutation: Mutation,
): Promise<MutationResult> {
  const submission = { session, mutation };
  const isGrouped = mutation.changes.length <= MAX_GROUPED_CHANGE_COUNT;
  try {
    const result = isGrouped ? await commitInGroup(context, submission) : undefined;
    return result ?? (await commitSubmission(context, submission));
  } catch (error) {
    if (!isDataError(error)) throw error;
    const reason = new ServiceError('VALIDATION_FAILED', error.message);
    return commitSubmission(context, {
      ...submission,
      refusal: toRefusedResult(mutation.id, reason),
    });
  }
}
