import { LIMITS, type Change, type Mutation } from '@nowlane/core';

/** At 3 bytes per UTF-16 code unit, this stays under the 1 MB default of common reverse proxies. */
const MAX_JSON_LENGTH = 300_000;

/** Each mutation is a transaction, so this bounds the duration of one request. */
const MAX_MUTATIONS_PER_PUSH = 200;

/** Splits `items` into consecutive batches that each fit one push. */
function* packBatches<T>(
  items: readonly T[],
  countChanges: (item: T) => number,
): Generator<T[], void> {
  let batch: T[] = [];
  let changeCount = 0;
  let jsonLength = 0;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length;
    const isFull =
      changeCount + countChanges(item) > LIMITS.changesPerPush ||
      jsonLength + itemLength > MAX_JSON_LENGTH;
    if (isFull && batch.length > 0) {
      yield batch;
      [batch, changeCount, jsonLength] = [[], 0, 0];
    }
    batch.push(item);
    changeCount += countChanges(item);
    jsonLength += itemLength;
  }
  if (batch.length > 0) yield batch;
}

/** A task is applied atomically with its new children and with its next instance. */
function dependsOnPreviousChange(change: Change, previousChanges: Change[]): boolean {
  if (change.operation !== 'create') return false;
  const { entity, fields } = change;
  const parentId = entity === 'task' ? fields.predecessorId : 'taskId' in fields && fields.taskId;
  return previousChanges.some(({ id }) => id === parentId);
}

/** Splits the changes of a bulk action into lists that each fit one mutation. */
export function splitChanges(changes: readonly Change[]): Change[][] {
  const groups: Change[][] = [];
  for (const change of changes) {
    const group = groups.at(-1);
    if (group && dependsOnPreviousChange(change, group)) group.push(change);
    else groups.push([change]);
  }
  return Array.from(
    packBatches(groups, (group) => group.length),
    (batch) => batch.flat(),
  );
}

/** Returns the longest prefix of `mutations` that fits one push. */
export function takePushBatch(mutations: readonly Mutation[]): Mutation[] {
  const [batch = []] = packBatches(
    mutations.slice(0, MAX_MUTATIONS_PER_PUSH),
    ({ changes }) => changes.length,
  );
  return batch;
}
