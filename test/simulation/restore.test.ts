import { randomUUID } from 'node:crypto';
import {
  buildCreate,
  buildUpdate,
  completeTask,
  createProject,
  createTask,
  createTasks,
  DAY_MS,
  deleteTask,
  listOpenTasks,
  listRows,
  moveTaskToProject,
  setNotes,
  TRIAL_DAYS,
  updateTask,
} from '@nowlane/core';
import { updateServerRow } from '@nowlane/core/sync';
import { buildRule } from '@nowlane/core/testing';
import { adoptLostAccountData } from '@nowlane/mobile/src/store/persistence/storageMaintenance';
import { rotateEpoch, runWrite, signInAccount } from '@nowlane/server';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { sendHttpRequest, TestClock } from '../support/backends';
import { createTestDatabase } from '../support/database';
import { createEmail } from '../support/email';
import { startTestServer } from '../support/server';
import { createDevices, SimulatedDevice, syncDevices } from './simulatedDevice';

const clock = new TestClock();
let server;
let databases;

const backend = {
  clock,
  sendRequest: (request) => sendHttpRequest(server.url, request),
  signIn: (email, timezone) => signInAccount(server.context, { email, timezone }),
};

async function serveDatabase({ url }) {
  server = await startTestServer(url, {}, { getNow: clock.getNow });
}

/** Returns the function that restores the backup. */
async function createBackup() {
  await server.close();
  const backup = await databases[0].copy();
  databases.push(backup);
  await serveDatabase(databases[0]);
  return async () => {
    await server.close();
    await serveDatabase(backup);
    await rotateEpoch(server.context.pool, clock.advance());
  };
}

async function shareNewProject(owner, member) {
  const id = randomUUID();
  await owner.commit((context) => createProject(context, { id, name: 'Shared' }));
  await owner.runSync();
  const memberIds = [owner.userId, member.userId];
  await runWrite(server.context, { actorId: null }, ({ editRows }) =>
    editRows((draft) => updateServerRow(draft, 'project', id, { memberIds })),
  );
  await syncDevices([owner, member]);
  return id;
}

async function createUsers() {
  return [...(await createDevices(backend, 1)), ...(await createDevices(backend, 1))];
}

/** Signs in again after a 401, on the same storage. */
async function renewSession(device) {
  await expect(device.runSync()).rejects.toMatchObject({ status: 401 });
  const { email } = device.session.user;
  const session = await backend.signIn(email, 'UTC');
  await adoptLostAccountData(device.storage, session);
  return SimulatedDevice.signIn({ ...backend, signIn: async () => session }, email, device.storage);
}

function addDevice({ session }) {
  return SimulatedDevice.signIn(backend, session.user.email);
}

function listContent({ rows }: SimulatedDevice) {
  return (['project', 'task', 'subtask', 'recurrence'] as const)
    .flatMap((entity) => listRows(rows, entity))
    .map(({ createdAt, updatedAt, deletedAt, creatorId, ...content }) => content)
    .sort((a, b) => a.id.localeCompare(b.id));
}

beforeEach(async () => {
  databases = [await createTestDatabase()];
  await serveDatabase(databases[0]);
});

afterEach(async () => {
  await server.close();
  await Promise.all(databases.map((database) => database.drop()));
});

it.each(['current', 'stale'])(
  'recovers everything that a backup lacks when the %s device syncs first',
  async (firstDevice) => {
    const [current, stale] = await createDevices(backend);
    const [editedId, deletedId, movedId, dailyId, projectId] = Array.from({ length: 5 }, () =>
      randomUUID(),
    );
    await current.commit((context) =>
      createTasks(context, [
        { id: editedId, title: 'Old title' },
        { id: deletedId, title: 'Deleted' },
      ]),
    );
    await syncDevices([current, stale]);
    const restoreBackup = await createBackup();

    const drafts = Array.from({ length: 18 }, (_, index) => ({ title: `Task ${index}` }));
    await current.commit((context) =>
      createTasks(context, [
        ...drafts,
        { id: movedId, title: 'Moved' },
        { id: dailyId, title: 'Daily', subtasks: ['A'], recurrence: buildRule({ time: '19:00' }) },
      ]),
    );
    await syncDevices([current, stale]);
    await current.commit((context) => updateTask(context, editedId, { title: 'New title' }));
    await current.commit((context) => deleteTask(context, deletedId));
    await current.commit((context) => createProject(context, { id: projectId, name: 'New' }));
    await current.commit((context) => moveTaskToProject(context, movedId, projectId));
    await current.commit((context) => completeTask(context, dailyId));
    await current.runSync();
    await current.commit((context) => setNotes(context, movedId, 'Unsent'));
    const expectedContent = listContent(current);

    await restoreBackup();
    await syncDevices(firstDevice === 'current' ? [current, stale] : [stale, current]);

    for (const device of [current, stale, await addDevice(current)]) {
      expect(device.replica.refusals).toEqual([]);
      expect(listOpenTasks(device.rows)).toHaveLength(21);
      expect(listContent(device)).toEqual(expectedContent);
    }
  },
);

it.each([0, 2, 5, 8, 12])(
  'recovers after a crash that follows %i storage writes',
  async (writeCount) => {
    const [device] = await createDevices(backend, 1);
    const restoreBackup = await createBackup();
    await device.commit((context) =>
      createTasks(
        context,
        ['A', 'B', 'C', 'D'].map((title) => ({ title })),
      ),
    );
    await device.runSync();
    await restoreBackup();

    device.storage.remainingWriteCount = writeCount;
    const pullOnlySync = device.runSync((api) => ({
      ...api,
      pushMutations: () => Promise.reject(new Error('Offline')),
    }));
    await expect(pullOnlySync).rejects.toThrow('Offline');
    await device.restart();
    await device.runSync();

    const freshDevice = await addDevice(device);
    expect(listOpenTasks(freshDevice.rows)).toHaveLength(4);
  },
);

it('keeps a lost edit to a task that another device has edited since the restore', async () => {
  const [current, stale] = await createDevices(backend);
  const id = randomUUID();
  await current.commit((context) => createTask(context, { id, title: 'Old title' }));
  await syncDevices([current, stale]);
  const restoreBackup = await createBackup();
  await current.commit((context) => updateTask(context, id, { title: 'New title' }));
  await current.runSync();
  await restoreBackup();

  await stale.commit((context) => updateTask(context, id, { priority: 3 }));
  await syncDevices([stale, current]);
  expect(stale.getTask(id)).toMatchObject({ title: 'New title', priority: 3 });
});

it('does not let a stale device revive a task that was added and deleted after the backup', async () => {
  const [current, stale] = await createDevices(backend);
  const restoreBackup = await createBackup();
  const id = randomUUID();
  await current.commit((context) => createTask(context, { id, title: 'Task', subtasks: ['A'] }));
  await syncDevices([current, stale]);
  await current.commit((context) => deleteTask(context, id));
  await current.runSync();
  const expectedContent = listContent(current);
  await restoreBackup();

  await syncDevices([current, stale]);
  expect(stale.replica.refusals).toEqual([]);
  expect(listContent(stale)).toEqual(expectedContent);
});

it.each(['session', 'account'])(
  'recovers the rows of a user without a plan when the backup lacks the %s',
  async (missingRecord) => {
    const email = createEmail();
    if (missingRecord === 'session') await backend.signIn(email, 'UTC');
    const restoreBackup = await createBackup();
    const device = await SimulatedDevice.signIn(backend, email);
    const [taskId, purgedTaskId] = [randomUUID(), randomUUID()];
    await device.commit((context) => [
      ...createTask(context, { id: taskId, title: 'Buy milk' }),
      buildCreate('reminder', randomUUID(), {
        taskId,
        type: 'location',
        lat: 1,
        lng: 2,
        trigger: 'arrive',
      }),
      buildCreate('template', randomUUID(), { name: 'Trip' }),
      buildCreate('focusSession', randomUUID(), {
        taskId: purgedTaskId,
        plannedSec: 60,
        startedAt: clock.getNow(),
      }),
      buildUpdate('settings', context.userId, { workMin: 40 }),
    ]);
    await device.runSync();
    await device.commit((context) => setNotes(context, taskId, 'Unsent'));
    clock.advance(TRIAL_DAYS * DAY_MS);
    await restoreBackup();

    const renewedDevice = await renewSession(device);
    expect(renewedDevice.replica).toMatchObject({ outbox: [], refusals: [] });
    const { rows } = await addDevice(renewedDevice);
    expect(listRows(rows, 'task')).toMatchObject([{ title: 'Buy milk', notes: 'Unsent' }]);
    expect(listRows(rows, 'reminder')).toMatchObject([{ taskId, type: 'location' }]);
    expect(listRows(rows, 'template')).toMatchObject([{ name: 'Trip' }]);
    expect(listRows(rows, 'focusSession')).toMatchObject([{ taskId: purgedTaskId }]);
    expect(listRows(rows, 'settings')).toMatchObject([{ workMin: 40 }]);
  },
);

it('does not recreate the rows of a deleted account', async () => {
  await (
    await createBackup()
  )();
  const [device] = await createDevices(backend, 1);
  await device.commit((context) => createTask(context, { title: 'Task' }));
  await device.runSync();
  await backend.sendRequest({ method: 'DELETE', path: '/account', token: device.session.token });

  expect(listRows((await renewSession(device)).rows, 'task')).toEqual([]);
});

it.each(['owner', 'member'])('recovers a shared project when its %s syncs first', async (role) => {
  const [owner, member] = await createUsers();
  const projectId = await shareNewProject(owner, member);
  const restoreBackup = await createBackup();
  await owner.commit(() => [buildUpdate('project', projectId, { name: 'Renamed' })]);
  for (const device of [owner, member]) {
    const id = randomUUID();
    const recurrence = buildRule({ time: '19:00' });
    await device.commit((context) =>
      createTask(context, { id, projectId, title: 'Daily', subtasks: ['A'], recurrence }),
    );
    await device.commit((context) => completeTask(context, id));
  }
  await syncDevices([owner, member]);
  const expectedContent = listContent(owner);
  const expectedReminderCount = listRows(member.rows, 'reminder').length;
  await restoreBackup();

  await syncDevices(role === 'owner' ? [owner, member] : [member, owner]);
  for (const device of [owner, member]) {
    expect(device.replica.refusals).toEqual([]);
    expect(listOpenTasks(device.rows)).toHaveLength(2);
  }
  expect(listContent(owner)).toEqual(expectedContent);
  expect(listRows(member.rows, 'reminder')).toHaveLength(expectedReminderCount);
});

it('offers a member one copy of each open task when the backup lacks their membership', async () => {
  const [owner, member] = await createUsers();
  const restoreBackup = await createBackup();
  const projectId = await shareNewProject(owner, member);
  const id = randomUUID();
  await member.commit((context) =>
    createTask(context, { id, projectId, title: 'Shopping', subtasks: ['Milk', 'Eggs'] }),
  );
  await member.commit((context) => setNotes(context, id, 'Before Friday'));
  await member.runSync();
  await restoreBackup();

  await syncDevices([owner, member]);
  expect(member.replica.refusals.flatMap(({ texts }) => texts)).toEqual([
    { title: 'Shopping', notes: 'Before Friday', subtasks: ['Milk', 'Eggs'] },
  ]);
});
