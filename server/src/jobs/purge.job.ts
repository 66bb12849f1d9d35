import { DAY_MS, ENTITY_NAMES, toEpochMs, toInstant, type EntityName } from '@nowlane/core';
import { getPurgeCutoff, purgeRow } from '@nowlane/core/sync';
import type { ServerContext } from '../context';
import { deleteMutationResults } from '../repositories/mutation.repository';
import { deleteElapsedWindows } from '../repositories/rateLimit.repository';
import { deleteUnusedRecurrences, listExpiredTombstones } from '../repositories/rows.repository';
import { deleteExpiredCodes } from '../repositories/signInCode.repository';
import { runWrite } from '../services/write.service';

const BATCH_SIZE = 200;
/** The longest time offline after which the replay of a mutation is still recognized. */
const MUTATION_RESULT_RETENTION_MS = 180 * DAY_MS;

/** Returns false when `entity` has no expired tombstone left. */
async function purgeBatch(context: ServerContext, entity: EntityName): Promise<boolean> {
  const cutoff = getPurgeCutoff(context.getNow());
  // A project is purged with all of its tasks.
  const limit = entity === 'project' ? 1 : BATCH_SIZE;
  const keys = await listExpiredTombstones(context.pool, entity, cutoff, limit);
  if (keys.length === 0) return false;

  await runWrite(context, { actorId: null, keys }, ({ editRows }) =>
    editRows((draft) => {
      // A row can be restored between the query and the lock.
      for (const key of keys) if (draft.getRow(key.entity, key.id)?.deleted) purgeRow(draft, key);
    }),
  );
  return true;
}

export async function purgeExpiredData(
  context: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    let hasMore = true;
    while (hasMore && !signal?.aborted) hasMore = await purgeBatch(context, entity);
  }
  const { pool } = context;
  const now = context.getNow();
  await deleteUnusedRecurrences(pool, now, getPurgeCutoff(now));
  await deleteMutationResults(pool, toInstant(toEpochMs(now) - MUTATION_RESULT_RETENTION_MS));
  await deleteExpiredCodes(pool, now);
  await deleteElapsedWindows(pool, now);
}
