import {
  createAccountContext,
  ENTITIES,
  invertChanges,
  prepareChanges,
  toInstant,
  type Action,
  type Change,
  type EntityName,
} from '@nowlane/core';
import type { ZodType } from 'zod';
import type { AccountStore } from './accountStore';
import { mutationsCommitted } from './replica';
import { splitChanges } from './sync/batching';
import { getNextTimestampMs } from './sync/mutationClock';

/** The device's sources of time and randomness. */
export type DeviceEnvironment = { getTimeMs: () => number; createId: () => string };

export type Commit = {
  changes: Change[];
  /** The action that undoes `changes`. */
  inverseAction: Action;
};

const partialSchemas: Partial<Record<EntityName, ZodType>> = {};

function parseChange(change: Change): Change {
  const schema = (partialSchemas[change.entity] ??= ENTITIES[change.entity].schema.partial());
  return { ...change, fields: schema.parse(change.fields) } as Change;
}

/**
 * Runs `action`, shows its result at once and queues it for the server.
 *
 * @throws ZodError, with the store unchanged, if a value is outside its schema.
 */
export function commitAction(
  store: AccountStore,
  { getTimeMs, createId }: DeviceEnvironment,
  action: Action,
): Commit {
  const { replica, userId } = store.getState();
  const { rows, clock } = replica;
  const nowMs = getTimeMs();
  const timestampMs = getNextTimestampMs(clock, nowMs);
  const actionChanges = action({
    ...createAccountContext(rows, userId, new Date(nowMs)),
    createId,
  });
  const changes = prepareChanges(rows, actionChanges.map(parseChange), {
    userId,
    updatedAt: toInstant(timestampMs),
  });

  const mutations = splitChanges(changes).map((batch, index) => ({
    id: createId(),
    updatedAt: toInstant(timestampMs + index),
    changes: batch,
  }));
  if (mutations.length > 0) store.dispatch(mutationsCommitted(mutations));
  return { changes, inverseAction: () => invertChanges(rows, changes) };
}
