import {
  addDays,
  buildUpdate,
  completeTask,
  fromLocalDateTime,
  getSuccessorId,
  invertChanges,
} from '@nowlane/core';
import { expect } from 'vitest';
import type { ProtocolClient } from '../support/protocolClient';
import type { ContractTest } from './fixtures';

/** Creates an all-day daily task that is due tomorrow and has one subtask and one reminder. */
export async function createDailyTask(device: ProtocolClient) {
  const dueDate = addDays(device.backend.clock.getNow().slice(0, 10), 1);
  const recurrenceId = await device.createRow('recurrence', {
    rule: 'daily',
    startDate: dueDate,
    timeZone: 'UTC',
  });
  const taskId = await device.createTask({ recurrenceId, dueDate, occurrenceDate: dueDate });
  const subtaskId = await device.createRow('subtask', { taskId, title: 'Step' });
  await device.createRow('reminder', { taskId, offsetMin: 0 });
  return { taskId, subtaskId, recurrenceId, dueDate, successorId: getSuccessorId(taskId) };
}

export async function buildCompletion(device: ProtocolClient, taskId: string) {
  await device.pull();
  const completion = device.buildMutation((context) => completeTask(context, taskId));
  return { completion, undoChanges: invertChanges(device.rows, completion.changes) };
}

export function defineRecurrenceTests(test: ContractTest) {
  test('two devices that complete one instance create one successor', async ({ phone, tablet }) => {
    const { taskId, successorId } = await createDailyTask(phone);
    const first = await buildCompletion(phone, taskId);
    const edit = phone.buildMutation([buildUpdate('task', successorId, { title: 'Edited' })]);
    const second = await buildCompletion(tablet, taskId);
    await phone.pushAccepted(first.completion, edit);
    await tablet.pushAccepted(second.completion);

    expect(await tablet.pullRow('task', successorId)).toMatchObject({
      title: 'Edited',
      status: 'todo',
    });
    for (const entity of ['task', 'subtask', 'reminder'])
      expect(tablet.listRows(entity)).toHaveLength(2);
  });

  test('Undo removes an unedited successor, and completing again revives it', async ({ phone }) => {
    const { taskId, subtaskId, successorId } = await createDailyTask(phone);
    for (const title of ['First', 'Second']) {
      await phone.updateRow('subtask', subtaskId, { title });
      const { completion, undoChanges } = await buildCompletion(phone, taskId);
      await phone.pushAccepted(completion);
      expect(await phone.pullRow('task', successorId)).toMatchObject({ deleted: false });
      expect(phone.getRow('subtask', getSuccessorId(subtaskId))).toMatchObject({ title });

      await phone.pushChanges(...undoChanges);
      expect(await phone.pullRow('task', successorId)).toMatchObject({ deleted: true });
      expect(phone.getRow('task', taskId)).toMatchObject({ status: 'todo', completedAt: null });
    }
  });

  test.for(['task', 'subtask'])(
    'Undo keeps a successor whose %s was edited',
    async (entity, { phone, member }) => {
      const { taskId, subtaskId, successorId } = await createDailyTask(phone);
      const { completion, undoChanges } = await buildCompletion(phone, taskId);
      await phone.pushAccepted(completion);
      await member.updateRow(entity, getSuccessorId(entity === 'task' ? taskId : subtaskId), {
        title: 'Edited',
      });
      await phone.pushChanges(...undoChanges);
      expect(await phone.pullRow('task', successorId)).toMatchObject({ deleted: false });
      expect(phone.getRow('task', taskId)).toMatchObject({ status: 'todo' });
    },
  );

  test("a successor takes its stored predecessor's project", async ({ phone, tablet }) => {
    const { taskId, successorId } = await createDailyTask(phone);
    const { completion } = await buildCompletion(tablet, taskId);
    await phone.updateRow('task', taskId, { projectId: phone.personalId });
    await tablet.pushAccepted(completion);
    expect(await phone.pullRow('task', successorId)).toMatchObject({ projectId: phone.personalId });
  });

  test('a live successor that the user cannot see is left unchanged', async ({ phone, member }) => {
    const { taskId, successorId } = await createDailyTask(phone);
    const stale = await buildCompletion(member, taskId);
    await phone.pushAccepted((await buildCompletion(phone, taskId)).completion);
    await phone.updateRow('task', successorId, { projectId: phone.personalId });
    const successor = await phone.pullRow('task', successorId);

    await member.pushAccepted(stale.completion, member.buildMutation(stale.undoChanges));
    expect(await member.pullRow('task', successorId)).toBeUndefined();
    expect(await phone.pullRow('task', successorId)).toEqual(successor);
  });

  test('reviving a hidden successor reveals nothing that was added while it was hidden', async ({
    phone,
    member,
  }) => {
    const { taskId, subtaskId, successorId } = await createDailyTask(phone);
    await phone.pushAccepted((await buildCompletion(phone, taskId)).completion);
    await phone.updateRow('task', successorId, { projectId: phone.personalId, notes: 'Private' });
    await phone.updateRow('subtask', getSuccessorId(subtaskId), { title: 'Private' });
    await phone.createRow('subtask', { taskId: successorId, title: 'Private' });
    await phone.updateRow('task', successorId, { deleted: true });
    await member.updateRow('task', taskId, { status: 'todo', completedAt: null });

    await member.pushAccepted((await buildCompletion(member, taskId)).completion);
    expect(JSON.stringify(await member.pull())).not.toContain('Private');
    expect(member.getRow('task', successorId)).toMatchObject({
      projectId: phone.workId,
      deleted: false,
    });
    expect(member.getRow('subtask', getSuccessorId(subtaskId))).toMatchObject({ title: 'Step' });
  });

  test("a successor gets the other members' reminders, in their time zone", async ({
    phone,
    member,
  }) => {
    const { taskId, successorId, dueDate } = await createDailyTask(phone);
    const getInstant = (date, time) => fromLocalDateTime(date, time, 'America/New_York');
    const relativeId = await member.createRow('reminder', { taskId, offsetMin: 30 });
    const absoluteId = await member.createRow('reminder', {
      taskId,
      fireAt: getInstant(dueDate, '07:15'),
    });
    await member.updateRow('task', taskId, { assigneeId: member.userId });
    await phone.pushAccepted((await buildCompletion(phone, taskId)).completion);

    for (const [id, time] of [
      [relativeId, '08:30'],
      [absoluteId, '07:15'],
    ]) {
      expect(await member.pullRow('reminder', getSuccessorId(id))).toMatchObject({
        taskId: successorId,
        fireAt: getInstant(addDays(dueDate, 1), time),
        sent: false,
      });
    }
    expect(member.listRows('notification')).toEqual([]);
  });

  test('a rule is immutable', async ({ phone }) => {
    const { recurrenceId } = await createDailyTask(phone);
    expect(
      (await phone.pushChanges(buildUpdate('recurrence', recurrenceId, { interval: 2 }))).status,
    ).toBe(400);
  });
}
