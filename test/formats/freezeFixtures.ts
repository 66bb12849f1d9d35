// Writes the database and device fixtures of the current format version. Needs pg_dump.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import {
  buildCreate,
  completeTask,
  createProject,
  createTask,
  deleteTask,
  setNotes,
} from '@nowlane/core';
import { buildRule } from '@nowlane/core/testing';
import { deviceValueChanged } from '@nowlane/mobile/src/store/deviceValues';
import { FORMAT_VERSION } from '@nowlane/mobile/src/store/persistence/storageFormat';
import { createFeedProvider, runMain } from '@nowlane/server';
import { getFakeCalendarAddress } from '../../dev/demo/fakeCalendarAddress';
import { fakeReceiptVerifier } from '../../dev/server/fakeReceiptVerifier';
import { startIdentityIssuer } from '../../dev/server/identityIssuer';
import { createFakeCalendar } from '../fakes/fakeCalendar';
import { SimulatedDevice, syncDevices } from '../simulation/simulatedDevice';
import { startServerBackend, type ServerBackend } from '../support/backends';
import { FIXTURE_CREDENTIAL_KEY, getFixturePath, type DeviceFixture } from './fixtureFiles';

const OWNER_EMAIL = 'ada@example.com';
const MEMBER_EMAIL = 'ben@example.com';

async function postRequest(
  backend: ServerBackend,
  path: string,
  body: object,
  device?: SimulatedDevice,
) {
  const response = await backend.sendRequest({
    method: 'POST',
    path,
    body,
    token: device?.session.token,
  });
  if (response.status >= 300)
    throw new Error(`POST ${path} failed: ${JSON.stringify(response.body)}`);
  return response.body as { id: string };
}

/** Returns the owner's device, with a row of every entity, a refusal and two unsent mutations. */
async function seedAccounts(backend: ServerBackend) {
  const owner = await SimulatedDevice.signIn(backend, OWNER_EMAIL);
  const member = await SimulatedDevice.signIn(backend, MEMBER_EMAIL);
  const [projectId, taskId, dailyId, deletedId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  const position = { lat: 52.52, lng: 13.405 };
  const recurrence = buildRule({ time: '19:00' });
  await owner.commit((context) => createProject(context, { id: projectId, name: 'Household' }));
  await owner.commit((context) => [
    ...createTask(context, {
      id: taskId,
      title: "Café 'Zoë' ☕",
      notes: 'One\nTwo',
      tags: ['errand'],
      subtasks: ['Beans'],
    }),
    ...createTask(context, { id: dailyId, projectId, title: 'Water the plants', recurrence }),
    ...createTask(context, { id: deletedId, title: 'Deleted' }),
    buildCreate('reminder', randomUUID(), {
      taskId,
      type: 'location',
      trigger: 'arrive',
      ...position,
    }),
    buildCreate('focusSession', randomUUID(), {
      taskId,
      plannedSec: 1_500,
      startedAt: backend.clock.getNow(),
    }),
    buildCreate('template', randomUUID(), { name: 'Trip', items: ['Passport', 'Charger'] }),
    buildCreate('savedPlace', randomUUID(), { name: 'Home', ...position }),
  ]);
  await owner.commit((context) => completeTask(context, dailyId));
  await owner.commit((context) => deleteTask(context, deletedId));
  await owner.commit(() => [
    buildCreate('task', randomUUID(), { projectId: randomUUID(), title: 'Refused' }),
  ]);
  await owner.runSync();

  const invitesPath = `/projects/${projectId}/invites`;
  const { id } = await postRequest(backend, invitesPath, { email: MEMBER_EMAIL }, owner);
  await postRequest(backend, '/invites/accept', { id }, member);
  await postRequest(backend, invitesPath, { email: 'cleo@example.com' }, owner);
  await member.commit(() => [
    buildCreate('task', randomUUID(), { projectId, title: 'Assigned', assigneeId: owner.userId }),
  ]);
  await syncDevices([member, owner]);

  await owner.commit((context) => createTask(context, { title: 'Unsent' }));
  await owner.commit((context) => setNotes(context, taskId, 'Unsent notes'));
  owner.store.dispatch(deviceValueChanged({ key: 'themePreference', value: 'dark' }));
  owner.store.dispatch(deviceValueChanged({ key: 'recentSearches', value: ['café'] }));
  await owner.flushStore();
  return owner;
}

/** Omits comments and psql's own commands, so that any client can run the dump. */
function dumpDatabase(databaseUrl: string): string {
  const options = ['--column-inserts', '--no-owner', '--no-privileges', databaseUrl];
  return execFileSync('pg_dump', options, { encoding: 'utf8' }).replace(/^(--.*|\\.*)?\n/gm, '');
}

runMain(async () => {
  const databasePath = getFixturePath(FORMAT_VERSION, 'database.sql');
  if (existsSync(databasePath)) {
    throw new Error(
      `${databasePath} is frozen. Raise FORMAT_VERSION, or delete the file if it is unreleased`,
    );
  }
  const issuer = await startIdentityIssuer();
  const backend = await startServerBackend(
    1,
    { ...issuer.environment, CREDENTIAL_KEY: FIXTURE_CREDENTIAL_KEY },
    {
      identityEndpoints: issuer.endpoints,
      receiptVerifier: fakeReceiptVerifier,
      calendarProvider: createFakeCalendar(createFeedProvider()),
    },
  );
  try {
    const owner = await seedAccounts(backend);
    const { userId, session, storage } = owner;
    for (const [path, body] of Object.entries({
      '/auth/code': { email: MEMBER_EMAIL },
      '/auth/social': await issuer.issueCredential('apple', { sub: 'ada', email: OWNER_EMAIL }),
      '/devices': { token: randomUUID(), platform: 'ios' },
      '/calendar/connections': { address: getFakeCalendarAddress(userId) },
      '/entitlement/receipts': { receipt: `fake:lifetime:0:${userId}` },
    })) {
      await postRequest(backend, path, body, owner);
    }
    const device: DeviceFixture = {
      frozenAt: backend.clock.getNow(),
      credentials: { userId, token: session.token },
      storage: Object.fromEntries(
        [...storage.values].sort().map(([key, json]) => [key, JSON.parse(json)]),
      ),
    };
    mkdirSync(dirname(databasePath), { recursive: true });
    writeFileSync(databasePath, dumpDatabase(backend.servers[0]!.context.config.DATABASE_URL));
    writeFileSync(
      getFixturePath(FORMAT_VERSION, 'device.json'),
      `${JSON.stringify(device, null, 2)}\n`,
    );
  } finally {
    await Promise.all([backend.close(), issuer.close()]);
  }
});
