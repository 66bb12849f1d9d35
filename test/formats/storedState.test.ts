import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { ENTITIES, ENTITY_NAMES, getRow, listOpenTasks, listRows } from '@nowlane/core';
import { openAccount } from '@nowlane/mobile/src/store/account';
import { connectClient, createFeedProvider } from '@nowlane/server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createFakeCalendar } from '../fakes/fakeCalendar';
import { MemoryStorage } from '../fakes/memoryStorage';
import { createTestDatabase } from '../support/database';
import { startTestServer } from '../support/server';
import { FIXTURE_CREDENTIAL_KEY, getFixturePath, type DeviceFixture } from './fixtureFiles';

const SCHEMA_SQL = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS definition
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  UNION ALL SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace
  ORDER BY 1`;

const OPEN_TITLES = ['Assigned', "Café 'Zoë' ☕", 'Unsent', 'Water the plants'];

function expectUnsentEdits(rows) {
  const tasks = listOpenTasks(rows);
  expect(tasks.map(({ title }) => title).sort()).toEqual(OPEN_TITLES);
  expect(tasks.map(({ notes }) => notes)).toContain('Unsent notes');
}

describe.each([1])('format version %i', (version) => {
  const dump = readFileSync(getFixturePath(version, 'database.sql'), 'utf8');
  const { frozenAt, credentials, storage }: DeviceFixture = JSON.parse(
    readFileSync(getFixturePath(version, 'device.json'), 'utf8'),
  );

  async function serveDump(sql: string) {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    const client = await connectClient(database.url);
    await client.query(sql).finally(() => client.end());
    const server = await startTestServer(
      database.url,
      { CREDENTIAL_KEY: FIXTURE_CREDENTIAL_KEY },
      { getNow: () => frozenAt, calendarProvider: createFakeCalendar(createFeedProvider()) },
    );
    onTestFinished(server.close);
    return server;
  }

  async function openDevice(apiUrl: string, values: DeviceFixture['storage']) {
    const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
    const account = await openAccount({
      apiUrl,
      credentials,
      storage: new MemoryStorage(new Map(entries)),
      environment: { getTimeMs: () => Date.parse(frozenAt), createId: randomUUID },
    });
    onTestFinished(account.closeAccount);
    return account;
  }

  /** Every frozen value is present, and every row has the fields of today's schema. */
  function expectFrozenRows(rows) {
    for (const entity of ENTITY_NAMES) {
      const expectedRows = Object.entries(storage)
        .filter(([key]) => key.includes(`/rows/${entity}/`))
        .flatMap(([, bucket]) => bucket);
      expect(expectedRows, entity).not.toEqual([]);
      expect(listRows(rows, entity)).toHaveLength(expectedRows.length);
      for (const expectedRow of expectedRows) {
        const row = getRow(rows, entity, expectedRow.id);
        expect(row).toMatchObject(expectedRow);
        expect(ENTITIES[entity].schema.safeParse(row).error).toBeUndefined();
      }
    }
  }

  test('the database migrates to the schema of a new one', async () => {
    const [frozen, current] = await Promise.all(
      [dump, ''].map(async (sql) => (await serveDump(sql)).context.pool.query(SCHEMA_SQL)),
    );
    expect(frozen.rows).toEqual(current.rows);
  });

  test('the database serves its rows, session, plan, invite and calendar', async () => {
    const { store, http, requestSync } = await openDevice((await serveDump(dump)).url, {});
    await requestSync();
    const { rows } = store.getState().replica;
    expectFrozenRows(rows);

    const { id } = listRows(rows, 'project').find(({ name }) => name === 'Household');
    expect((await http.get('/entitlement')).data).toMatchObject({ plan: 'lifetime' });
    expect((await http.get(`/projects/${id}/invites`)).data).toMatchObject([
      { email: 'cleo@example.com' },
    ]);
    const { data } = await http.get('/calendar/events?firstDate=2027-01-11&lastDate=2027-01-17');
    expect(data).toMatchObject([
      { integration: { status: 'connected' }, events: expect.any(Array) },
    ]);
  });

  test('the device state opens whole, and its outbox reaches the database', async () => {
    const { store, requestSync } = await openDevice((await serveDump(dump)).url, storage);
    const { replica, deviceValues } = store.getState();
    expectFrozenRows(replica.pulledRows);
    expectUnsentEdits(replica.rows);
    expect(replica.outbox).toHaveLength(2);
    expect(replica).toMatchObject({
      isInitialized: true,
      refusals: [{ texts: [{ title: 'Refused' }] }],
    });
    expect(deviceValues).toEqual({ themePreference: 'dark', recentSearches: ['café'] });

    await requestSync();
    expect(store.getState().replica).toMatchObject({ outbox: [], refusals: replica.refusals });
    expectUnsentEdits(store.getState().replica.pulledRows);
  });
});
