import { randomUUID } from 'node:crypto';
import {
  buildUpdate,
  completeTask,
  createTask,
  createTasks,
  DAY_MS,
  deleteTask,
  getSuccessorId,
  HOUR_MS,
  listOpenTasks,
  listReminders,
  listRows,
  listSubtasks,
  moveSubtask,
  reopenTask,
  setNotes,
  updateTask,
} from '@nowlane/core';
import { buildRule, getAccountContent, planFileImport } from '@nowlane/core/testing';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startServerBackend } from '../support/backends';
import { createDevices, syncDevices, type SimulatedDevice } from './simulatedDevice';

let backend;
let deviceA: SimulatedDevice;
let deviceB: SimulatedDevice;

beforeAll(async () => {
  backend = await startServerBackend(1);
});
afterAll(() => backend.close());
beforeEach(async () => {
  [deviceA, deviceB] = await createDevices(backend);
});

async function addSyncedTask(draft = {}) {
  const id = randomUUID();
  await deviceA.commit((context) => createTask(context, { id, title: 'Task', ...draft }));
  await syncDevices([deviceA, deviceB]);
  return id;
}

async function expectOnBothDevices(getValue: (device: SimulatedDevice) => unknown, expected) {
  await syncDevices([deviceA, deviceB]);
  expect([getValue(deviceA), getValue(deviceB)]).toMatchObject([expected, expected]);
}

/** Returns a network that runs `interleave` between the server's answer and its delivery. */
function delayResponse(method: 'pushMutations' | 'pullRows', interleave: () => Promise<unknown>) {
  return (api) => ({
    ...api,
    async [method](request) {
      const response = await api[method](request);
      await interleave();
      return response;
    },
  });
}

function listOpenIds({ rows }: SimulatedDevice) {
  return listOpenTasks(rows).map(({ id }) => id);
}

describe('concurrent edits', () => {
  it('makes no duplicates when two offline devices import the same file', async () => {
    const file = 'TYPE,CONTENT,INDENT,DATE\ntask,Bins,1,every day at 8am\ntask,Glass,2,';
    for (const device of [deviceA, deviceB]) {
      await device.commit((context) => planFileImport(context, file).steps[0](context));
    }
    const content = getAccountContent(deviceA.rows);
    expect(content.task).toMatchObject([
      { rule: { rule: 'daily' }, subtasks: [{}], reminders: [{}] },
    ]);
    await expectOnBothDevices(({ rows }) => getAccountContent(rows), content);
    expect(deviceB.replica.refusals).toEqual([]);
  });

  it.each([0, 1])(
    'keeps edits of different fields when device %i syncs first',
    async (firstIndex) => {
      const id = await addSyncedTask();
      await deviceA.commit((context) => setNotes(context, id, 'gate 4'));
      await deviceB.commit((context) => updateTask(context, id, { priority: 3 }));
      await [deviceA, deviceB][firstIndex].runSync();
      await expectOnBothDevices((device) => device.getTask(id), { notes: 'gate 4', priority: 3 });
    },
  );

  it('keeps an edit made before the previous one is acknowledged', async () => {
    const id = await addSyncedTask();
    await deviceA.commit((context) => setNotes(context, id, 'v1'));
    await deviceA.runSync(
      delayResponse('pushMutations', () =>
        deviceA.commit((context) => setNotes(context, id, 'v2')),
      ),
    );
    expect(deviceA.getTask(id).notes).toBe('v2');
    expect(deviceA.replica.outbox).toHaveLength(1);
    await expectOnBothDevices((device) => device.getTask(id), { notes: 'v2' });
    expect(listRows(deviceA.rows, 'notification')).toEqual([]);
  });

  it('keeps a subtask move made while the previous one is pushed', async () => {
    const id = await addSyncedTask({ subtasks: ['1', '2', '3'] });
    const [first] = listSubtasks(deviceA.rows, id);
    const moveFirstDown = () => deviceA.commit((context) => moveSubtask(context, first.id, 'down'));
    await moveFirstDown();
    await deviceA.runSync(delayResponse('pushMutations', moveFirstDown));
    await expectOnBothDevices(
      ({ rows }) => listSubtasks(rows, id).map(({ title }) => title),
      ['2', '3', '1'],
    );
  });

  it('does not revive a purged task for a device that was offline for 120 days', async () => {
    const id = await addSyncedTask();
    await deviceA.commit((context) => deleteTask(context, id));
    await deviceA.runSync();
    await deviceB.commit((context) => updateTask(context, id, { title: 'Edited offline' }));
    await deviceB.commit((context) => createTask(context, { title: 'Created offline' }));
    backend.clock.advance(120 * DAY_MS);
    await backend.purgeTombstones();

    await expectOnBothDevices(({ rows }) => listRows(rows, 'task'), [{ title: 'Created offline' }]);
    expect(deviceB.replica.refusals).toMatchObject([{ texts: [{ title: 'Edited offline' }] }]);
  });

  it.each([
    ['the second writer is one hour behind', 0, -HOUR_MS],
    ['the first writer is dated 2099', 72 * 365 * DAY_MS, 0],
  ])('lets the later edit win when %s', async (_name, skewAMs, skewBMs) => {
    const id = await addSyncedTask();
    [deviceA.clockSkewMs, deviceB.clockSkewMs] = [skewAMs, skewBMs];
    await deviceA.commit((context) => updateTask(context, id, { title: 'X' }));
    await syncDevices([deviceA, deviceB]);
    await deviceB.commit((context) => updateTask(context, id, { title: 'Y' }));
    await expectOnBothDevices((device) => device.getTask(id), { title: 'Y' });
    expect(deviceB.getTask(await addSyncedTask())).toBeDefined();
  });
});

describe('recurring tasks', () => {
  const DAILY_DRAFT = { recurrence: buildRule({ time: '19:00' }), subtasks: ['A', 'B'] };

  it('creates one successor when two offline devices complete one instance', async () => {
    const id = await addSyncedTask(DAILY_DRAFT);
    for (const device of [deviceA, deviceB])
      await device.commit((context) => completeTask(context, id));
    await expectOnBothDevices(listOpenIds, [getSuccessorId(id)]);
    expect(listSubtasks(deviceA.rows, getSuccessorId(id))).toHaveLength(2);
    expect(listReminders(deviceA.rows, getSuccessorId(id))).toHaveLength(1);
  });

  it('keeps a completion made while a stale pull is in flight', async () => {
    const id = await addSyncedTask(DAILY_DRAFT);
    await deviceB.commit((context) => updateTask(context, id, { priority: 1 }));
    await deviceB.runSync();
    await deviceA.runSync(
      delayResponse('pullRows', () => deviceA.commit((context) => completeTask(context, id))),
    );
    expect(deviceA.getTask(id)).toMatchObject({ status: 'done', priority: 1 });
    await expectOnBothDevices(listOpenIds, [getSuccessorId(id)]);
  });

  it('continues the series when a second completion follows an Undo on another device', async () => {
    const id = await addSyncedTask(DAILY_DRAFT);
    const { inverseAction } = await deviceA.commit((context) => completeTask(context, id));
    await syncDevices([deviceA, deviceB]);
    await deviceA.commit(inverseAction);
    await deviceB.commit(() => [buildUpdate('task', id, { status: 'todo', completedAt: null })]);
    await deviceB.commit((context) => completeTask(context, id));
    await expectOnBothDevices(listOpenIds, [getSuccessorId(id)]);
  });

  it('continues the series when a reopening is undone after an Undo on another device', async () => {
    const id = await addSyncedTask(DAILY_DRAFT);
    const { inverseAction } = await deviceA.commit((context) => completeTask(context, id));
    await syncDevices([deviceA, deviceB]);
    await deviceB.commit((context) => updateTask(context, getSuccessorId(id), { priority: 1 }));
    const reopening = await deviceB.commit((context) => reopenTask(context, id));
    await deviceA.commit(inverseAction);
    await deviceB.commit(reopening.inverseAction);
    await expectOnBothDevices(listOpenIds, [getSuccessorId(id)]);
  });

  it('revives the successor after complete, undo, complete', async () => {
    const id = await addSyncedTask(DAILY_DRAFT);
    const { inverseAction } = await deviceA.commit((context) => completeTask(context, id));
    await deviceA.commit(inverseAction);
    await expectOnBothDevices(listOpenIds, [id]);
    await deviceA.commit((context) => completeTask(context, id));
    await expectOnBothDevices(listOpenIds, [getSuccessorId(id)]);
  });
});

it('syncs a bulk action that exceeds one push', async () => {
  const drafts = Array.from({ length: 400 }, (_, index) => ({
    title: `Task ${index}`,
    notes: '€'.repeat(3_000),
    subtasks: ['A', 'B'],
  }));
  await deviceA.commit((context) => createTasks(context, drafts));
  await expectOnBothDevices(
    ({ rows }) => [listRows(rows, 'task').length, listRows(rows, 'subtask').length],
    [400, 800],
  );
});
