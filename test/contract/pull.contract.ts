import { buildCreate, buildUpdate, DAY_MS, LIMITS } from '@nowlane/core';
import { expect, vi } from 'vitest';
import { buildErrorResponse } from '../support/expectedErrors';
import { buildCreates } from '../support/protocolClient';
import type { ContractTest } from './fixtures';

export function definePullTests(test: ContractTest) {
  test('returns only the rows that changed after the cursor', async ({ phone }) => {
    await phone.createTask();
    const id = await phone.createTask();
    await phone.pull();
    await phone.updateRow('task', id, { deleted: true });
    expect((await phone.pullPage()).rows).toEqual({
      task: [expect.objectContaining({ id, deleted: true })],
    });
    const { cursor } = phone;
    expect(await phone.pullPage()).toEqual({
      rows: {},
      removals: [],
      cursor,
      hasMore: false,
      serverTime: phone.backend.clock.getNow(),
    });
  });

  test('a page can end inside one version', async ({ phone, nonMember }) => {
    for (let batchIndex = 0; batchIndex < 3; batchIndex++) {
      await phone.pushChanges(
        ...buildCreates(700, 'task', { projectId: phone.workId, title: 'T' }),
      );
    }
    await phone.setWorkMembers(nonMember);
    const pages = await nonMember.pull();
    expect(pages.map(({ rows }) => Object.values(rows).flat().length)).toEqual([
      LIMITS.rowsPerPull,
      101,
    ]);
    expect(pages[0].remainingCount).toBe(101);
    expect(nonMember.listRows('task')).toHaveLength(2_100);
  });

  test('long notes end a page at about 2 MB', async ({ phone }) => {
    const fields = { projectId: phone.workId, title: 'T', notes: 'n'.repeat(LIMITS.notesLength) };
    await phone.pushChanges(...buildCreates(70, 'task', fields));
    await phone.pushChanges(...buildCreates(70, 'task', fields));
    const pages = await phone.pull();
    expect(pages).toHaveLength(2);
    expect(JSON.stringify(pages[0]).length).toBeLessThan(LIMITS.bytesPerPull * 1.05);
    expect(phone.listRows('task')).toHaveLength(140);
  });

  test('a cursor from another epoch is refused on push and pull', async ({ backend, phone }) => {
    const mutations = [
      phone.buildMutation(buildCreates(1, 'task', { projectId: phone.workId, title: 'T' })),
    ];
    await backend.rotateEpoch();
    const expectedResponse = buildErrorResponse(409, 'CURSOR_INVALID');
    for (const cursor of [phone.cursor, '2027-01-11']) {
      expect(await phone.sendRequest('GET', `/sync?since=${cursor}`)).toMatchObject(
        expectedResponse,
      );
      expect(await phone.sendRequest('POST', '/sync', { cursor, mutations })).toMatchObject(
        expectedResponse,
      );
    }
    phone.cursor = '';
    expect(await phone.pullRows('task')).toEqual([]);
    await phone.pushAccepted(...mutations);
  });

  test('tombstones and their children are purged after 30 days', async ({
    backend,
    phone,
    tablet,
  }) => {
    const taskId = await phone.createTask();
    const retainedId = await phone.createTask();
    await phone.createRow('subtask', { taskId, title: 'Step' });
    await phone.createRow('reminder', {
      taskId: await phone.createTask({ projectId: phone.personalId }),
    });
    await tablet.pull();
    const staleEdit = tablet.buildMutation([buildUpdate('task', taskId, { title: 'Offline' })]);
    await phone.updateRow('task', taskId, { deleted: true });
    await phone.updateRow('project', phone.personalId, { deleted: true });

    backend.clock.advance(29 * DAY_MS);
    await backend.purgeTombstones();
    expect(await phone.pullRows('task')).toHaveLength(3);

    backend.clock.advance(2 * DAY_MS);
    await backend.purgeTombstones();
    expect(await tablet.push(staleEdit)).toMatchObject([{ status: 404 }]);
    for (const device of [phone, tablet]) {
      expect(await device.pullRows('task')).toMatchObject([{ id: retainedId }]);
      expect(device.listRows('project')).toMatchObject([{ name: 'Work' }]);
      expect([...device.listRows('subtask'), ...device.listRows('reminder')]).toEqual([]);
    }

    await phone.pushChanges(
      buildCreate('task', taskId, { projectId: phone.workId, title: 'Again' }),
    );
    expect(await tablet.pullRow('task', taskId)).toMatchObject({ title: 'Again', deleted: false });
  });

  test('a write hints every other session that can see it', async ({
    backend,
    phone,
    tablet,
    member,
    nonMember,
  }) => {
    const listeners = new Map(
      [phone, nonMember, tablet, member].map((device) => [device, vi.fn()]),
    );
    for (const [device, listener] of listeners) await backend.subscribe(device.token, listener);

    // Hints of the setup can still be in transit between instances, so the check may repeat.
    await vi.waitFor(async () => {
      for (const listener of listeners.values()) listener.mockClear();
      await phone.createTask();
      for (const device of [tablet, member]) {
        await vi.waitFor(() => expect(listeners.get(device)).toHaveBeenCalledWith('pull'), 10_000);
      }
      for (const device of [phone, nonMember]) expect(listeners.get(device)).not.toHaveBeenCalled();
    }, 20_000);
  });
}
