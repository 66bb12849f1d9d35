import { randomUUID } from 'node:crypto';
import type { Notification, RowKey } from '@nowlane/core';
import {
  planWrite,
  RowSnapshot,
  type WriteDraft,
  type WriteOrigin,
  type WritePlan,
} from '@nowlane/core/sync';
import type { ServerContext } from '../context';
import { isWriteConflict, runTransaction, type Transaction } from '../database/transaction';
import { lockOwners, setLockTimeout } from '../repositories/locks.repository';
import { createRowSource, saveWrites } from '../repositories/rows.repository';
import { saveIndexUpdates } from '../repositories/syncIndex.repository';

const MAX_ATTEMPT_COUNT = 8;

export type WriteOptions = {
  /** The user whose action causes the write; `null` for a job. */
  actorId: string | null;
  /**
   * Rows that the write will read. They are loaded together, after their projects and users are
   * locked. An incomplete list costs a retry and never affects the result.
   */
  keys?: readonly RowKey[];
  /**
   * Selects further `keys` as the first statement of the transaction. It may lock projects, and only
   * with SKIP LOCKED: a lock that never waits cannot break the lock order.
   */
  claimKeys?: (database: Transaction) => Promise<RowKey[]>;
  /** The write fails if it waits longer for a lock. */
  lockTimeoutMs?: number;
};

export type SessionPlan = WritePlan & {
  /** A session that needs no live hint, because it pulls after its own push. */
  sourceSessionId?: string;
};

type Edit = (draft: WriteDraft) => void;

export type WriteTransaction = {
  /** For tables that are not synced. */
  database: Transaction;
  origin: WriteOrigin;
  /** The rows that were locked and loaded, including the result of `claimKeys`. */
  keys: readonly RowKey[];
  /** Runs the pure function `edit` and the rules that span rows, and saves the result. */
  editRows: (edit: Edit) => Promise<void>;
  /** The two steps of `editRows`, for independent edits that are saved together. */
  planEdit: (origin: WriteOrigin, edit: Edit) => Promise<WritePlan>;
  savePlans: (plans: SessionPlan[]) => void;
};

class MissingLocksError extends Error {
  readonly keys: RowKey[];

  constructor(keys: RowKey[]) {
    super(`The write depends on ${keys.length} rows that it did not lock`);
    this.keys = keys;
  }
}

async function attemptWrite<T>(
  database: Transaction,
  origin: WriteOrigin,
  keys: readonly RowKey[],
  work: (transaction: WriteTransaction) => Promise<T>,
): Promise<{ result: T; plans: SessionPlan[] }> {
  const locks = new Set<string>();
  const savedPlans: SessionPlan[] = [];
  const source = createRowSource(database);
  let preloadedRows: RowSnapshot | undefined;

  async function lockAndLoadRows(): Promise<void> {
    const snapshot = new RowSnapshot(source);
    // Statements run in the order sent, so these share a round trip with the first one of `work`.
    const [lockedKeys] = await Promise.all([
      lockOwners(database, keys, origin.actorId),
      snapshot.loadKeys(keys),
    ]);
    for (const { entity, id } of lockedKeys) locks.add(entity + id);
    await snapshot.loadKeys(lockedKeys.filter(({ entity }) => entity === 'project'));
    preloadedRows = snapshot;
  }
  const preparation = lockAndLoadRows();

  async function planEdit(editOrigin: WriteOrigin, edit: Edit): Promise<WritePlan> {
    await preparation;
    const plan = await planWrite(new RowSnapshot(source, preloadedRows), editOrigin, edit);
    const missingKeys = plan.requiredLocks.filter(({ entity, id }) => !locks.has(entity + id));
    if (missingKeys.length > 0) throw new MissingLocksError(missingKeys);
    return plan;
  }

  function savePlans(plans: SessionPlan[]): void {
    const writes = plans.flatMap((plan) => plan.writes);
    saveWrites(database, writes);
    // No other transaction can see an inserted row, which is equivalent to a lock.
    for (const { entity, id, before } of writes) if (!before) locks.add(entity + id);
    savedPlans.push(...plans);
    preloadedRows = undefined;
  }

  async function editRows(edit: Edit): Promise<void> {
    savePlans([await planEdit(origin, edit)]);
  }

  const transaction = { database, origin, keys, editRows, planEdit, savePlans };
  const [, result] = await Promise.all([preparation, work(transaction)]);
  saveIndexUpdates(
    database,
    savedPlans.flatMap((plan) => plan.indexUpdates),
  );
  return { result, plans: savedPlans };
}

function publishCommit(context: ServerContext, plans: SessionPlan[]): void {
  for (const { indexUpdates, sourceSessionId: exceptSessionId } of plans) {
    for (const userId of new Set(indexUpdates.map((update) => update.userId))) {
      context.liveRelay.publish({
        type: 'send',
        userId,
        exceptSessionId,
        message: { type: 'pull' },
      });
    }
  }

  const writes = plans.flatMap((plan) => plan.writes);
  const newNotifications = writes.flatMap(({ entity, before, after }) =>
    entity === 'notification' && after && !before ? [after.row as Notification] : [],
  );
  for (const listener of context.commitListeners) {
    Promise.resolve({ writes, newNotifications })
      .then(listener)
      .catch((error: unknown) => context.logger.error({ err: error }, 'Commit listener failed'));
  }
}

/**
 * The only way to change synced rows. Runs `work` in a transaction that keeps the lock order
 * (projects, users, version counters), updates the sync index, and sends live hints after commit.
 * `work` runs again after a conflict, so it must have no effect outside the transaction.
 */
export async function runWrite<T>(
  context: ServerContext,
  { actorId, keys = [], claimKeys, lockTimeoutMs }: WriteOptions,
  work: (transaction: WriteTransaction) => Promise<T>,
): Promise<T> {
  let lockKeys = keys;
  for (let attemptCount = 1; ; attemptCount++) {
    const origin = { id: randomUUID(), actorId, now: context.getNow() };
    try {
      const { result, plans } = await runTransaction(context.pool, 'write', async (database) => {
        if (lockTimeoutMs) setLockTimeout(database, lockTimeoutMs);
        const claimedKeys = claimKeys ? await claimKeys(database) : [];
        return attemptWrite(database, origin, [...lockKeys, ...claimedKeys], work);
      });
      publishCommit(context, plans);
      return result;
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
      if (error instanceof MissingLocksError) lockKeys = [...lockKeys, ...error.keys];
      else if (!isWriteConflict(error)) throw error;
    }
  }
}
