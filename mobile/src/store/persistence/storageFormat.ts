// Maps the persisted state to storage keys. All keys of an account start with `nowlane/<userId>/`:
//
//   outbox/<mutationId>         { version, sequence, mutation }
//   rows/<entity>/<bucketIndex> a list of pulled rows
//   refusals/<mutationId>       a Refusal
//   values/<key>                a device value
//   metadata                    { version, cursor, isInitialized, clock }
import {
  EMPTY_ROWS,
  ENTITY_NAMES,
  type Mutation,
  type Row,
  type RowBucket,
  type Rows,
} from '@nowlane/core';
import type { MigrationManifest } from 'redux-persist';
import type { DeviceValuesState } from '../deviceValues';
import { INITIAL_REPLICA, type OutboxEntry, type ReplicaState } from '../replica';
import type { Refusal } from '../sync/refusal';

export const FORMAT_VERSION = 1;

/**
 * redux-persist migrations, keyed by the version that each produces. Each must be idempotent: a crash
 * while its result is written repeats it.
 */
export const MIGRATIONS: MigrationManifest = {};

export const METADATA_KEY = 'metadata';
export const OUTBOX_PREFIX = 'outbox/';
export const REFUSAL_PREFIX = 'refusals/';
export const VALUE_PREFIX = 'values/';
export const ROWS_PREFIX = 'rows/';

export type StoredState = { replica: ReplicaState; deviceValues: DeviceValuesState };

type Metadata = Pick<ReplicaState, 'cursor' | 'isInitialized' | 'clock'> & { version: number };

/** Carries its own version, because the outbox outlives the metadata at sign-out. */
type StoredOutboxEntry = { version: number; sequence: number; mutation: Mutation };

type Entry = [key: string, value: unknown];

/** One storage call. */
export type WriteStep = { entries: Entry[] } | { removedKeys: string[] };

export function getAccountPrefix(userId: string): string {
  return `nowlane/${userId}/`;
}

/** A list parses in about half the time of an object whose keys are ids. */
function decodeBucket(rows: Row[]): RowBucket<Row> {
  const bucket: Record<string, Row> = {};
  for (const row of rows) bucket[row.id] = row;
  return bucket;
}

export function decodeState(entries: Entry[]): StoredState & { version: number } {
  const tables = new Map<string, unknown[]>(
    ENTITY_NAMES.map((entity) => [entity, [...EMPTY_ROWS[entity]]]),
  );
  const outbox: OutboxEntry[] = [];
  const refusals: Refusal[] = [];
  const deviceValues: Record<string, unknown> = {};
  let replica = INITIAL_REPLICA;
  let oldestVersion = FORMAT_VERSION;

  for (const [key, value] of entries) {
    if (key.startsWith(ROWS_PREFIX)) {
      const [, entity = '', bucketIndex] = key.split('/');
      tables.get(entity)?.splice(Number(bucketIndex), 1, decodeBucket(value as Row[]));
    } else if (key.startsWith(OUTBOX_PREFIX)) {
      const { version, ...entry } = value as StoredOutboxEntry;
      outbox.push({ ...entry, isAccepted: false });
      oldestVersion = Math.min(oldestVersion, version);
    } else if (key.startsWith(REFUSAL_PREFIX)) {
      refusals.push(value as Refusal);
    } else if (key.startsWith(VALUE_PREFIX)) {
      deviceValues[key.slice(VALUE_PREFIX.length)] = value;
    } else if (key === METADATA_KEY) {
      const { version, ...metadata } = value as Metadata;
      replica = { ...replica, ...metadata };
      oldestVersion = Math.min(oldestVersion, version);
    }
  }

  outbox.sort((a, b) => a.sequence - b.sequence);
  const pulledRows = Object.fromEntries(tables) as Record<keyof Rows, unknown[]> as Rows;
  return {
    version: oldestVersion,
    replica: { ...replica, pulledRows, outbox, refusals },
    deviceValues,
  };
}

function listChangedBuckets(previousRows: Rows, nextRows: Rows): Entry[] {
  return ENTITY_NAMES.filter((entity) => previousRows[entity] !== nextRows[entity]).flatMap(
    (entity) =>
      nextRows[entity].flatMap((bucket, index): Entry[] =>
        bucket === previousRows[entity][index]
          ? []
          : [[`${ROWS_PREFIX}${entity}/${index}`, Object.values(bucket)]],
      ),
  );
}

function diffMaps<T>(
  previous: Map<string, T>,
  next: Map<string, T>,
): { entries: [string, T][]; removedKeys: string[] } {
  return {
    entries: Array.from(next).filter(([key, value]) => previous.get(key) !== value),
    removedKeys: Array.from(previous.keys()).filter((key) => !next.has(key)),
  };
}

function mapValuesByKey({ replica, deviceValues }: StoredState): Map<string, unknown> {
  return new Map([
    ...replica.refusals.map((refusal): Entry => [REFUSAL_PREFIX + refusal.mutationId, refusal]),
    ...Object.entries(deviceValues).map(([key, value]): Entry => [VALUE_PREFIX + key, value]),
  ]);
}

function planOutboxWrites(
  previous: readonly OutboxEntry[],
  next: readonly OutboxEntry[],
): { additions: WriteStep[]; removal: WriteStep } {
  const previousMutations = new Set(previous.map(({ mutation }) => mutation));
  const nextIds = new Set(next.map(({ mutation }) => mutation.id));
  return {
    // One call per entry: a crash must not keep an edit and lose the create before it.
    additions: next
      .filter(({ mutation }) => !previousMutations.has(mutation))
      .map(({ sequence, mutation }) => ({
        entries: [
          [
            OUTBOX_PREFIX + mutation.id,
            { version: FORMAT_VERSION, sequence, mutation } satisfies StoredOutboxEntry,
          ],
        ],
      })),
    removal: {
      removedKeys: previous
        .filter(({ mutation }) => !nextIds.has(mutation.id))
        .map(({ mutation }) => OUTBOX_PREFIX + mutation.id),
    },
  };
}

/**
 * Returns the storage calls that turn `previous` into `next`. A crash after any part of them loses
 * nothing: the cursor never gets ahead of the rows, and a mutation is removed only after its effect
 * or its refusal is stored.
 */
export function planWrites(previous: StoredState, next: StoredState): WriteStep[] {
  const { cursor, isInitialized, clock } = next.replica;
  const metadata: Metadata = { version: FORMAT_VERSION, cursor, isInitialized, clock };
  const outbox = planOutboxWrites(previous.replica.outbox, next.replica.outbox);
  const values = diffMaps(mapValuesByKey(previous), mapValuesByKey(next));
  const steps: WriteStep[] = [
    ...outbox.additions,
    {
      entries: [
        ...listChangedBuckets(previous.replica.pulledRows, next.replica.pulledRows),
        ...values.entries,
      ],
    },
    { entries: previous.replica === next.replica ? [] : [[METADATA_KEY, metadata]] },
    outbox.removal,
    { removedKeys: values.removedKeys },
  ];
  return steps.filter((step) => ('entries' in step ? step.entries : step.removedKeys).length > 0);
}
