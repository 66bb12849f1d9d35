import { randomUUID } from 'node:crypto';
import { buildCreate, buildDelete, buildUpdate, DAY_MS } from '@nowlane/core';
import { expect } from 'vitest';
import { buildRefusal } from '../support/expectedErrors';
import type { ProtocolClient } from '../support/protocolClient';
import type { ContractTest } from './fixtures';

async function createTaskTree(owner: ProtocolClient) {
  const recurrenceId = await owner.createRow('recurrence', {
    rule: 'daily',
    startDate: '2027-01-11',
    timeZone: 'UTC',
  });
  const taskId = await owner.createTask({ recurrenceId });
  const subtaskId = await owner.createRow('subtask', { taskId, title: 'Step' });
  return { recurrenceId, taskId, subtaskId };
}

async function pullTaskTreeIds(device: ProtocolClient) {
  await device.pull();
  return ['recurrence', 'task', 'subtask', 'reminder'].flatMap((entity) =>
    device.listRows(entity).map(({ id }) => id),
  );
}

export function defineSharingTests(test: ContractTest) {
  test('the id of a recurrence gives no access to it', async ({ phone, nonMember }) => {
    const { recurrenceId } = await createTaskTree(phone);
    const taskId = await nonMember.createTask();
    const reference = buildUpdate('task', taskId, { recurrenceId });
    const otherRule = buildCreate('recurrence', recurrenceId, {
      rule: 'weekly',
      startDate: '2027-01-11',
      timeZone: 'UTC',
    });
    for (const changes of [[reference], [otherRule, reference]]) {
      expect(await nonMember.pushChanges(...changes)).toMatchObject(buildRefusal(404, 'NOT_FOUND'));
    }
    expect(await nonMember.pullRows('recurrence')).toEqual([]);
  });

  test('a member can reference an old recurrence that no task uses', async ({
    backend,
    phone,
    member,
  }) => {
    const { recurrenceId, taskId } = await createTaskTree(phone);
    backend.clock.advance(60 * DAY_MS);
    await phone.updateRow('task', taskId, { recurrenceId: null });
    await backend.purgeTombstones();

    await member.updateRow('task', taskId, { recurrenceId });
    expect(await member.pullRow('recurrence', recurrenceId)).toMatchObject({ rule: 'daily' });
  });

  test('a repeated import skips a task that the user no longer sees', async ({ phone, member }) => {
    const fields = { externalId: 'notion:1', title: 'Imported' };
    const taskId = await member.createTask({ ...fields, projectId: phone.workId });
    await phone.setWorkMembers();

    const change = buildCreate('task', taskId, { ...fields, projectId: member.workId });
    expect(await member.pushChanges(change)).toMatchObject({ status: 200 });
    expect(await member.pullRows('task')).toEqual([]);
    expect(await phone.pullRow('task', taskId)).toMatchObject({ projectId: phone.workId });
  });

  test('joining delivers the project, and leaving removes it', async ({ phone, nonMember }) => {
    const tree = await createTaskTree(phone);
    expect(await pullTaskTreeIds(nonMember)).toEqual([]);

    await phone.setWorkMembers(nonMember);
    expect(await pullTaskTreeIds(nonMember)).toEqual(Object.values(tree));
    expect(nonMember.getRow('project', phone.workId)!.members).toMatchObject([
      { email: phone.email },
      { email: nonMember.email },
    ]);
    await nonMember.updateRow('task', tree.taskId, { assigneeId: nonMember.userId });
    const reminderId = await nonMember.createRow('reminder', { taskId: tree.taskId });
    await nonMember.pull();

    await phone.setWorkMembers();
    for (const device of [nonMember, await nonMember.addDevice()]) {
      expect(await pullTaskTreeIds(device)).toEqual([]);
      expect(device.getRow('project', phone.workId)).toBeUndefined();
    }
    expect(await phone.pullRow('task', tree.taskId)).toMatchObject({ assigneeId: null });
    expect((await nonMember.pushChanges(buildDelete('task', tree.taskId))).status).toBe(403);

    await phone.setWorkMembers(nonMember);
    expect(await nonMember.pullRow('reminder', reminderId)).toMatchObject({ deleted: true });
  });

  test('a moved task takes its subtasks and rule with it', async ({ phone, member }) => {
    const tree = await createTaskTree(phone);
    await phone.updateRow('task', tree.taskId, { assigneeId: member.userId });
    await member.pull();
    await phone.updateRow('task', tree.taskId, { projectId: phone.personalId });
    expect(await pullTaskTreeIds(member)).toEqual([]);
    await phone.updateRow('task', tree.taskId, { projectId: phone.workId });
    expect(await pullTaskTreeIds(member)).toEqual(Object.values(tree));
    expect(member.getRow('task', tree.taskId)).toMatchObject({ assigneeId: null });
  });

  test('a non-member can change no row', async ({ phone, nonMember }) => {
    const { taskId, subtaskId } = await createTaskTree(phone);
    const deletedId = await phone.createTask();
    await phone.updateRow('task', deletedId, { deleted: true });
    const ownTaskId = await nonMember.createTask();
    const changes = [
      buildUpdate('user', phone.userId, { displayName: 'X' }),
      buildUpdate('settings', phone.userId, { workMin: 1 }),
      buildDelete('project', phone.workId),
      buildCreate('project', phone.workId, { name: 'X' }),
      buildUpdate('task', taskId, { projectId: nonMember.workId }),
      buildUpdate('task', ownTaskId, { projectId: phone.workId }),
      buildCreate('task', randomUUID(), { projectId: phone.workId, title: 'X' }),
      buildCreate('task', deletedId, {
        projectId: nonMember.workId,
        title: 'X',
        predecessorId: ownTaskId,
      }),
      buildUpdate('subtask', subtaskId, { taskId: ownTaskId }),
      buildCreate('subtask', randomUUID(), { taskId, title: 'X' }),
      buildCreate('reminder', randomUUID(), { taskId }),
      buildDelete('template', await phone.createRow('template', { name: 'T' })),
      buildDelete('savedPlace', await phone.createRow('savedPlace', { name: 'P', lat: 0, lng: 0 })),
      buildDelete(
        'focusSession',
        await phone.createRow('focusSession', {
          plannedSec: 60,
          startedAt: '2027-01-11T08:00:00Z',
        }),
      ),
    ];
    await phone.pull();
    for (const change of changes) {
      expect(await nonMember.pushChanges(change), JSON.stringify(change)).toMatchObject(
        buildRefusal(403, 'FORBIDDEN'),
      );
    }
    expect((await phone.pullPage()).rows).toEqual({});
  });

  test('a member completes tasks but cannot change the project', async ({ phone, member }) => {
    const id = await phone.createTask();
    await member.updateRow('task', id, { status: 'done', completedAt: '2027-01-11T09:00:00Z' });
    expect(await phone.pullRow('task', id)).toMatchObject({ completedById: member.userId });
    for (const fields of [{ name: 'X' }, { archived: true }, { deleted: true }]) {
      expect((await member.pushChanges(buildUpdate('project', phone.workId, fields))).status).toBe(
        403,
      );
    }
  });

  test('reminders on a shared task are private', async ({ phone, member }) => {
    const id = await phone.createRow('reminder', { taskId: await phone.createTask() });
    expect(JSON.stringify(await member.pull())).not.toContain(id);
    expect((await member.pushChanges(buildDelete('reminder', id))).status).toBe(403);
  });

  test('only a new assignment by someone else notifies', async ({ phone, member }) => {
    const taskId = await phone.createTask({ title: 'Book venue', assigneeId: member.userId });
    await phone.updateRow('task', taskId, { assigneeId: member.userId, priority: 1 });
    await phone.createTask({ assigneeId: phone.userId });
    expect(await member.pullRows('notification')).toMatchObject([
      { kind: 'assignment', title: 'Book venue', taskId, actorId: phone.userId, isRead: false },
    ]);
    expect(await phone.pullRows('notification')).toEqual([]);
  });

  test('an assignee who is not a member is stored as null', async ({ phone, nonMember }) => {
    for (const assigneeId of [nonMember.userId, randomUUID()]) {
      expect(await phone.pullRow('task', await phone.createTask({ assigneeId }))).toMatchObject({
        assigneeId: null,
      });
    }
    expect(await nonMember.pullRows('notification')).toEqual([]);
  });

  test('a new display name reaches the other members', async ({ phone, member }) => {
    await phone.pull();
    await member.updateRow('user', member.userId, { displayName: 'Grace' });
    expect((await phone.pullRow('project', phone.workId))!.members[1].displayName).toBe('Grace');
  });
}
