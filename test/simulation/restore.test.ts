import { randomUUID } from 'node:crypto';
import {
  completeTask,
  createProject,
  createTasks,
  deleteTask,
  listOpenTasks,
  listRows,
  moveTaskToProject,
  setNotes,
  updateTask,
} from '@nowlane/core';
import { buildRule } from '@nowlane/core/testing';
import { rotateEpoch, signInAccount } from '@nowlane/server';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { sendHttpRequest, TestClock } from '../support/backends';
import { createTestDatabase } from '../support/database';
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
    await rotateEpoch(server.context.pool);
  };
}

function listContent({ rows }: SimulatedDevice) {
  return (['project', 'task', 'subtask', 'recurrence'] as const)
    .flatMap((entity) => listRows(rows, entity))
    .map(({ createdAt, updatedAt, deletedAt, ...content }) => content)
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

    for (const device of [
      current,
      stale,
      await SimulatedDevice.signIn(backend, current.session.user.email),
    ]) {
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
    const pushlessSync = device.runSync((api) => ({
      ...api,
      pushMutations: () => Promise.reject(new Error('Offline')),
    }));
    await expect(pushlessSync).rejects.toThrow('Offline');
    await device.restart();
    await device.runSync();

    const freshDevice = await SimulatedDevice.signIn(backend, device.session.user.email);
    expect(listOpenTasks(freshDevice.rows)).toHaveLength(4);
  },
);
