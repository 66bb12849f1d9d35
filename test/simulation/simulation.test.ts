import { hashNotes, toInstant, type Change } from '@nowlane/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startFakeBackend, startServerBackend, type Backend } from '../support/backends';
import { runSimulation, type RuleRemoval } from './simulation';

function listSeeds(count: number) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

describe('against two server instances', () => {
  let backend: Backend;
  beforeAll(async () => {
    backend = await startServerBackend(2);
  });
  afterAll(() => backend.close());

  it.each(listSeeds(20))('keeps every invariant with seed %i', async (seed) => {
    await expect(runSimulation(backend, seed)).resolves.toBeUndefined();
  });
});

describe('with one protocol rule removed', () => {
  let backend: Backend;
  beforeAll(async () => {
    backend = await startFakeBackend();
  });

  function rewriteChanges(
    rewriteChange: (change: Change) => Change | Promise<Change>,
  ): RuleRemoval {
    return () => (api) => ({
      ...api,
      async pushMutations({ cursor, mutations }) {
        const rewritten = mutations.map(async (mutation) => ({
          ...mutation,
          changes: await Promise.all(mutation.changes.map(rewriteChange)),
        }));
        return api.pushMutations({ cursor, mutations: await Promise.all(rewritten) });
      },
    });
  }

  async function rebaseOnStoredNotes(change: Change) {
    let storedNotes = '';
    await backend.editRows((draft) => {
      storedNotes = draft.getRow('task', change.id)?.notes ?? '';
    });
    return { ...change, notesBaseHash: hashNotes(storedNotes) };
  }

  const RULE_REMOVALS: [rule: string, expectedFailure: string, removeRule: RuleRemoval][] = [
    [
      'pulls report removals',
      'Divergence',
      () => (api) => ({
        ...api,
        pullRows: async (cursor) => ({ ...(await api.pullRows(cursor)), removals: [] }),
      }),
    ],
    [
      'Undo spares an edited successor',
      'was deleted',
      rewriteChanges((change) => ({ ...change, ifUnedited: false })),
    ],
    ['notes carry the hash of their base', 'Lost edit: notes', rewriteChanges(rebaseOnStoredNotes)],
    [
      'timestamps are corrected for clock skew',
      'Lost edit',
      ({ environment }) =>
        (api) => ({
          ...api,
          pushMutations: ({ cursor, mutations }) =>
            api.pushMutations({
              cursor,
              mutations: mutations.map((mutation) => ({
                ...mutation,
                updatedAt: toInstant(environment.getTimeMs()),
              })),
            }),
        }),
    ],
    [
      'the cursor is stored after the rows',
      'Divergence',
      ({ storage, userId }) =>
        (api) => ({
          ...api,
          async pullRows(cursor) {
            const page = await api.pullRows(cursor);
            const key = `nowlane/${userId}/metadata`;
            storage.values.set(
              key,
              JSON.stringify({ ...JSON.parse(storage.values.get(key)), cursor: page.cursor }),
            );
            return page;
          },
        }),
    ],
  ];

  it.each(RULE_REMOVALS)('fails unless %s', async (_rule, expectedFailure, removeRule) => {
    let failure = '';
    for (const seed of listSeeds(200)) {
      failure = await runSimulation(backend, seed, removeRule).then(
        () => '',
        (error) => error.message,
      );
      if (failure.includes(expectedFailure)) break;
    }
    expect(failure).toContain(expectedFailure);
  });
});
