// A plain reducer: Immer would proxy and deep-freeze every row of a large account.
import {
  createRowWriter,
  EMPTY_ROWS,
  ENTITIES,
  putRows,
  toEpochMs,
  writeChanges,
  type Mutation,
  type MutationResult,
  type PullResponse,
  type Rows,
} from '@nowlane/core';
import { createAction, type Reducer } from '@reduxjs/toolkit';
import {
  adjustClock,
  INITIAL_CLOCK,
  type ClockSample,
  type MutationClock,
} from './sync/mutationClock';
import { createRefusal, type Refusal } from './sync/refusal';

export type OutboxEntry = {
  /** Ascending within the outbox. */
  sequence: number;
  mutation: Mutation;
  /** Not persisted: after a restart the mutation is sent again and gets its stored result. */
  isAccepted: boolean;
};

export type ReplicaState = {
  /** The server's rows as of `cursor`. */
  pulledRows: Rows;
  cursor: string | null;
  /** Whether a pull has reached the last page at least once. */
  isInitialized: boolean;
  /** Progress of the first pull; not persisted. */
  remainingRowCount: number;
  clock: MutationClock;
  outbox: readonly OutboxEntry[];
  refusals: readonly Refusal[];
  /** What screens show: `pulledRows` with the outbox replayed on top. */
  rows: Rows;
};

export const INITIAL_REPLICA: ReplicaState = {
  pulledRows: EMPTY_ROWS,
  cursor: null,
  isInitialized: false,
  remainingRowCount: 0,
  clock: INITIAL_CLOCK,
  outbox: [],
  refusals: [],
  rows: EMPTY_ROWS,
};

export const mutationsCommitted = createAction<Mutation[]>('replica/mutationsCommitted');
export const pushAnswered = createAction<ClockSample & { results: MutationResult[] }>(
  'replica/pushAnswered',
);
export const pagePulled = createAction<ClockSample & PullResponse>('replica/pagePulled');
export const epochChanged = createAction<{
  pulledRows: Rows;
  cursor: string;
  recoveryMutations: Mutation[];
}>('replica/epochChanged');
export const refusalsDismissed = createAction<readonly Refusal[]>('replica/refusalsDismissed');

export function replayOutbox(rows: Rows, outbox: readonly OutboxEntry[], userId: string): Rows {
  if (outbox.length === 0) return rows;
  const writer = createRowWriter(rows);
  for (const { mutation } of outbox)
    writeChanges(writer, mutation.changes, { userId, updatedAt: mutation.updatedAt });
  return writer.rows;
}

/** Ignores unknown entities from a newer server, and returns `rows` itself for an empty page. */
export function mergePage(rows: Rows, page: PullResponse): Rows {
  const removals = page.removals.filter(({ entity }) => entity in ENTITIES);
  const isEmpty =
    removals.length === 0 && Object.values(page.rows).every((list) => list.length === 0);
  return isEmpty ? rows : putRows(rows, page.rows, removals);
}

function createEntries(mutations: Mutation[], firstSequence: number): OutboxEntry[] {
  return mutations.map((mutation, index) => ({
    sequence: firstSequence + index,
    mutation,
    isAccepted: false,
  }));
}

function applyResults(state: ReplicaState, results: MutationResult[]): ReplicaState {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const refusals: Refusal[] = [];
  const outbox = state.outbox.flatMap((entry) => {
    const result = resultsById.get(entry.mutation.id);
    if (!result) return [entry];
    if (result.status === 200) return [{ ...entry, isAccepted: true }];
    // A crash before the outbox removal was stored repeats the refusal.
    if (!state.refusals.some(({ mutationId }) => mutationId === result.id)) {
      refusals.push(createRefusal(state.rows, entry.mutation, result.error));
    }
    return [];
  });
  return {
    ...state,
    outbox,
    refusals: refusals.length > 0 ? [...state.refusals, ...refusals] : state.refusals,
  };
}

export function createReplicaReducer(userId: string): Reducer<ReplicaState> {
  function rebuildRows(previous: ReplicaState, next: ReplicaState): ReplicaState {
    const isUnchanged =
      next.pulledRows === previous.pulledRows && next.outbox.length === previous.outbox.length;
    return isUnchanged
      ? next
      : { ...next, rows: replayOutbox(next.pulledRows, next.outbox, userId) };
  }

  return (state = INITIAL_REPLICA, action) => {
    if (mutationsCommitted.match(action)) {
      const entries = createEntries(action.payload, (state.outbox.at(-1)?.sequence ?? 0) + 1);
      const lastTimestampMs = toEpochMs(
        action.payload.at(-1)?.updatedAt ?? state.clock.lastTimestampMs,
      );
      return {
        ...state,
        clock: { ...state.clock, lastTimestampMs },
        outbox: [...state.outbox, ...entries],
        rows: replayOutbox(state.rows, entries, userId),
      };
    }
    if (pushAnswered.match(action)) {
      return rebuildRows(state, {
        ...applyResults(state, action.payload.results),
        clock: adjustClock(state.clock, action.payload),
      });
    }
    if (pagePulled.match(action)) {
      const page = action.payload;
      return rebuildRows(state, {
        ...state,
        pulledRows: mergePage(state.pulledRows, page),
        cursor: page.cursor,
        isInitialized: state.isInitialized || !page.hasMore,
        remainingRowCount: page.remainingCount ?? 0,
        clock: adjustClock(state.clock, page, page.rows),
        // Pushes and pulls never overlap, so every accepted mutation was accepted before this pull.
        outbox: page.hasMore ? state.outbox : state.outbox.filter(({ isAccepted }) => !isAccepted),
      });
    }
    if (epochChanged.match(action)) {
      const { pulledRows, cursor, recoveryMutations } = action.payload;
      const firstSequence = (state.outbox[0]?.sequence ?? 0) - recoveryMutations.length;
      const outbox = [
        ...createEntries(recoveryMutations, firstSequence),
        ...state.outbox.map((entry) => ({ ...entry, isAccepted: false })),
      ];
      return rebuildRows(state, { ...state, pulledRows, cursor, outbox });
    }
    if (refusalsDismissed.match(action)) {
      return {
        ...state,
        refusals: state.refusals.filter((refusal) => !action.payload.includes(refusal)),
      };
    }
    return state;
  };
}
