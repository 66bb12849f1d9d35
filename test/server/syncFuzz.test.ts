import { deriveId, ENTITIES, ENTITY_NAMES, getSuccessorId } from '@nowlane/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServerBackend } from '../support/backends';
import { ProtocolClient } from '../support/protocolClient';

const FUZZ_PARAMETERS = { seed: Number(process.env.FUZZ_SEED ?? 20_270_111), endOnFailure: true };

const INSTANTS = [
  '2027-01-11T08:00:00Z',
  '2027-03-14T02:30:00-05:00',
  '1950-01-01T00:00:00Z',
  '0001-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999Z',
  '0001-01-01T00:00:00+14:00',
  '9999-12-31T23:59:59-12:00',
];
const BOUNDARY_VALUES = [
  ...INSTANTS,
  ...[null, true, false, 0, 1, -1, 5, 200, 527_040, 2 ** 31 - 1, 2 ** 31, 0.5, 5e-324, 1.7e308],
  ...['', ' ', 'text', '\0', '\uD800x', '🎉'.repeat(100), '__proto__', '#aabbcc', '00:00', '23:59'],
  ...['2027-02-28', '2027-02-30', '0000-01-01', '0001-01-01', '0099-06-01', '9999-12-31'],
  ...['UTC', 'Pacific/Kiritimati', 'America/New_York', 'Mars/Olympus'],
  ...['todo', 'done', 'time', 'location', 'arrive', 'work', 'daily', 'custom', 'dmy', '12h'],
  ...[[], [1], [-1], ['\0a', '\uDC00'], ['2027-01-11'], [[]], {}],
];

let backend, devices;

beforeAll(async () => {
  backend = await startServerBackend(1);
  devices = [await ProtocolClient.signIn(backend), await ProtocolClient.signIn(backend)];
  await devices[0].setWorkMembers(devices[1]);
});
afterAll(() => backend.close());

/** Few ids per entity, so that changes meet the rows of earlier changes. */
function listCandidateIds(entity) {
  if (entity === 'user' || entity === 'settings') return devices.map(({ userId }) => userId);
  if (entity === 'project') return devices.map(({ workId }) => workId);
  return ['a', 'b'].map((name) => deriveId(entity, name)).flatMap((id) => [id, getSuccessorId(id)]);
}

function createValueArbitrary(name, schema) {
  const entity = { assigneeId: 'user', projectId: 'project', recurrenceId: 'recurrence' }[name];
  const candidates = [...BOUNDARY_VALUES, ...listCandidateIds(entity ?? 'task')];
  const validValues = candidates.filter((value) => schema.safeParse(value).success);
  return fc.oneof(
    { weight: 60, arbitrary: fc.constantFrom(...validValues) },
    { weight: name === 'deleted' ? 200 : 1, arbitrary: fc.constant(false) },
    fc.constantFrom(...candidates),
    fc.jsonValue({ maxDepth: 1 }),
  );
}

function createChangeArbitrary(entity, operation) {
  const { schema, defaults } = ENTITIES[entity];
  const names = Object.keys(schema.shape);
  const values = Object.fromEntries(
    names.map((name) => [name, createValueArbitrary(name, schema.shape[name])]),
  );
  const requiredNames = operation === 'create' ? names.filter((name) => !(name in defaults)) : [];
  return fc.record({
    entity: fc.constant(entity),
    id: fc.constantFrom(...listCandidateIds(entity)),
    operation: fc.constant(operation),
    ifUnedited: fc.constantFrom(undefined, undefined, undefined, true),
    fields: fc
      .subarray(names, { maxLength: Math.min(names.length, 6) })
      .chain((chosenNames) =>
        fc.record(
          Object.fromEntries(
            [...requiredNames, ...chosenNames].map((name) => [name, values[name]]),
          ),
        ),
      ),
  });
}

test('mutations with boundary values each get a result, and the rows stay readable', async () => {
  const entities = [...ENTITY_NAMES, 'task', 'task', 'task', 'reminder', 'reminder'];
  const change = fc.oneof(
    ...entities.flatMap((entity) =>
      ['create', 'update'].map((operation) => createChangeArbitrary(entity, operation)),
    ),
  );
  const mutation = fc.record({
    id: fc.noBias(fc.uuid()),
    updatedAt: fc.constantFrom(...INSTANTS),
    changes: fc.array(change, { minLength: 1, maxLength: 2 }),
  });
  const statuses: number[] = [];

  await fc.assert(
    fc.asyncProperty(
      fc.nat(1),
      fc.array(mutation, { minLength: 8, maxLength: 8 }),
      async (deviceIndex, mutations) => {
        backend.clock.advance();
        const results = await devices[deviceIndex].push(...mutations);
        expect(results.map(({ id }) => id)).toEqual(mutations.map(({ id }) => id));
        statuses.push(...results.map(({ status }) => status));

        const { rows } = await devices[deviceIndex].pullPage();
        for (const entity of ENTITY_NAMES) {
          for (const row of rows[entity] ?? [])
            expect(row).toMatchObject(ENTITIES[entity].schema.parse(row));
        }
      },
    ),
    { ...FUZZ_PARAMETERS, numRuns: 120 },
  );
  expect(new Set(statuses)).toEqual(new Set([200, 400, 403, 404]));
  expect(statuses.filter((status) => status === 200).length).toBeGreaterThan(statuses.length / 5);
});

test('arbitrary JSON and cursors never cause a 500', async () => {
  const value = fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' });
  const change = fc.record({
    entity: fc.constantFrom(...ENTITY_NAMES, 'constructor'),
    id: fc.uuid(),
    operation: fc.constantFrom('create', 'update'),
    fields: value,
  });
  const mutation = fc.record({
    id: fc.oneof(fc.uuid(), fc.string({ unit: 'binary' })),
    updatedAt: fc.oneof(fc.constantFrom(...INSTANTS), value),
    changes: fc.oneof(fc.array(change), value),
  });
  const body = fc.oneof(
    value,
    fc.record({ mutations: value }),
    fc.record({ mutations: fc.array(mutation) }),
  );
  const [device] = devices;

  await fc.assert(
    fc.asyncProperty(body, fc.string({ unit: 'binary' }), async (json, suffix) => {
      const since = encodeURIComponent(device.cursor + suffix);
      expect((await device.sendRequest('POST', '/sync', json)).status).toBeLessThan(500);
      expect((await device.sendRequest('GET', `/sync?since=${since}`)).status).toBeLessThan(500);
    }),
    { ...FUZZ_PARAMETERS, numRuns: 150 },
  );
});
