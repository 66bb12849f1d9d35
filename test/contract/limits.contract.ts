import { buildDelete, buildUpdate, LIMITS } from '@nowlane/core';
import { updateServerRow } from '@nowlane/core/sync';
import { expect } from 'vitest';
import { createEmail } from '../support/email';
import { buildErrorResponse, buildRefusal } from '../support/expectedErrors';
import { buildCreates } from '../support/protocolClient';
import type { ContractTest } from './fixtures';

export function defineLimitTests(test: ContractTest) {
  test('changesPerPush counts across mutations', async ({ phone }) => {
    const mutations = [LIMITS.changesPerPush, 1].map((count) =>
      phone.buildMutation(buildCreates(count, 'task', { projectId: phone.workId, title: 'T' })),
    );
    expect(await phone.sendRequest('POST', '/sync', { mutations })).toMatchObject(
      buildErrorResponse(413, 'LIMIT_EXCEEDED', { limit: 'changesPerPush', max: 1_000 }),
    );
    expect(await phone.pullRows('task')).toEqual([]);
    await phone.pushAccepted(mutations[0]);
  });

  test('bytesPerPush refuses the whole request', async ({ phone }) => {
    const fields = { projectId: phone.workId, title: 'T', notes: 'n'.repeat(LIMITS.notesLength) };
    const mutations = [phone.buildMutation(buildCreates(110, 'task', fields))];
    expect(await phone.sendRequest('POST', '/sync', { mutations })).toMatchObject(
      buildErrorResponse(413, 'LIMIT_EXCEEDED', { limit: 'bytesPerPush' }),
    );
    expect(await phone.pullRows('task')).toEqual([]);
  });

  test.for([
    ['subtasksPerTask', 'subtask', 0],
    ['remindersPerTask', 'reminder', 0],
    ['projectsPerAccount', 'project', 2],
  ])('%s counts live rows', async ([limit, entity, initialCount], { phone, member }) => {
    const taskId = await phone.createTask();
    await member.createRow('reminder', { taskId });
    const [extra, ...changes] = buildCreates(LIMITS[limit] - initialCount + 1, entity, {
      taskId,
      title: 'T',
      name: 'N',
    });
    const expectedRefusal = buildRefusal(400, 'LIMIT_EXCEEDED', { limit, max: LIMITS[limit] });
    const { id } = changes[0];

    expect((await phone.pushChanges(...changes)).status).toBe(200);
    expect(await phone.pushChanges(extra)).toMatchObject(expectedRefusal);
    expect((await phone.pushChanges(extra, buildDelete(entity, id))).status).toBe(200);
    expect(await phone.pushChanges(buildUpdate(entity, id, { deleted: false }))).toMatchObject(
      expectedRefusal,
    );
  });

  test.for([
    ['title', LIMITS.titleLength, (length) => 't'.repeat(length)],
    ['notes', LIMITS.notesLength, (length) => 'n'.repeat(length)],
    ['tags', LIMITS.tagsPerTask, (length) => Array.from({ length }, (_, index) => `tag${index}`)],
  ])('%s has a maximum length of %i', async ([field, max, createValue], { phone }) => {
    const id = await phone.createTask({ [field]: createValue(max) });
    const result = await phone.pushChanges(
      buildUpdate('task', id, { [field]: createValue(max + 1) }),
    );
    expect(result).toMatchObject({
      status: 400,
      error: { message: expect.stringMatching(new RegExp(`${field}.*${max}`)) },
    });
  });

  test('membersPerProject also holds for writes by the server', async ({ backend, phone }) => {
    const accounts = await Promise.all(
      Array.from({ length: LIMITS.membersPerProject }, () => backend.signIn(createEmail(), 'UTC')),
    );
    const userIds = [phone.userId, ...accounts.map(({ user }) => user.id)];
    const setMembers = (memberIds) =>
      backend.editRows((draft) => updateServerRow(draft, 'project', phone.workId, { memberIds }));

    await setMembers(userIds.slice(0, -1));
    await expect(setMembers(userIds)).rejects.toThrow('membersPerProject');
    expect((await phone.pullRow('project', phone.workId))!.memberIds).toEqual(userIds.slice(0, -1));
  });
}
