import { randomUUID } from 'node:crypto';
import { createTask, createTasks, listOpenTasks, updateTask } from '@nowlane/core';
import { beforeEach, expect, it } from 'vitest';
import { createDevices, type SimulatedDevice } from '../../../test/simulation/simulatedDevice';
import { startFakeBackend } from '../../../test/support/backends';
import { openAccountStore } from './accountStore';
import { deviceValueChanged } from './deviceValues';
import { eraseAccountData, repairAccountData } from './persistence/storageMaintenance';

let device: SimulatedDevice;

function addTask(title: string) {
  return device.commit((context) => createTask(context, { title }));
}

function listTitles() {
  return listOpenTasks(device.rows)
    .map(({ title }) => title)
    .sort();
}

beforeEach(async () => {
  [device] = await createDevices(await startFakeBackend(), 1);
  await addTask('Synced');
  await device.runSync();
  await addTask('Unsent');
});

it('restores pulled rows, the outbox and device values after a restart', async () => {
  device.store.dispatch(deviceValueChanged({ key: 'draft', value: 'Buy' }));
  await device.flushStore();
  await device.restart();
  expect(listTitles()).toEqual(['Synced', 'Unsent']);
  expect(device.replica.outbox).toHaveLength(1);
  expect(device.store.getState().deviceValues).toEqual({ draft: 'Buy' });
});

it('writes one row bucket for one edit of a large account', async () => {
  const drafts = Array.from({ length: 1_000 }, () => ({ id: randomUUID(), title: 'Task' }));
  await device.commit((context) => createTasks(context, drafts));
  await device.runSync();
  device.storage.writtenKeys.length = 0;

  await device.commit((context) => updateTask(context, drafts[0].id, { priority: 3 }));
  await device.runSync();
  expect(device.storage.writtenKeys.filter((key) => key.includes('/rows/'))).toHaveLength(1);
});

it('reports full storage, and stores the edit once there is space', async () => {
  device.storage.remainingWriteCount = 0;
  await addTask('While full');
  expect(device.store.getState().status.hasWriteFailure).toBe(true);

  device.storage.remainingWriteCount = Infinity;
  await device.flushStore();
  expect(device.store.getState().status.hasWriteFailure).toBe(false);
  await device.restart();
  expect(listTitles()).toContain('While full');
});

it('overwrites nothing after a failed read', async () => {
  const storedValues = new Map(device.storage.values);
  device.storage.isReadable = false;
  await expect(openAccountStore(device.storage, device.userId)).rejects.toThrow('read failure');
  await new Promise((resolve) => setTimeout(resolve, 50));
  expect(device.storage.values).toEqual(storedValues);
});

it('repairs a corrupt bucket without losing the outbox', async () => {
  const bucketKey = [...device.storage.values.keys()].find((key) => key.includes('/rows/task/'));
  device.storage.values.set(bucketKey, '{"truncated');
  await expect(device.restart()).rejects.toThrow(SyntaxError);

  await repairAccountData(device.storage, device.userId);
  await device.restart();
  await device.runSync();
  expect(listTitles()).toEqual(['Synced', 'Unsent']);
});

it.each([
  ['unsentChanges', ['Synced', 'Unsent']],
  ['nothing', ['Synced']],
] as const)('erases pulled rows and retains %s', async (retention, expectedTitles) => {
  await eraseAccountData(device.storage, device.userId, retention);
  expect([...device.storage.values.values()].join()).not.toContain('Synced');
  await device.restart();
  await device.runSync();
  expect(listTitles()).toEqual(expectedTitles);
});

it('rejects an invalid value without changing the store', async () => {
  const { replica } = device;
  await expect(
    device.commit((context) => createTask(context, { title: 'Task', priority: 9 })),
  ).rejects.toThrow('priority');
  expect(device.replica).toBe(replica);
});

it('ignores unknown entities from a newer server', async () => {
  await device.runSync((api) => ({
    ...api,
    async pullRows(cursor) {
      const page = await api.pullRows(cursor);
      return {
        ...page,
        rows: { ...page.rows, comment: [{ id: randomUUID() }] },
        removals: [{ entity: 'comment', id: randomUUID() }],
      };
    },
  }));
  expect(listTitles()).toEqual(['Synced', 'Unsent']);
});
