import { randomUUID } from 'node:crypto';
import { buildCreate, buildDelete, buildUpdate, instantiateRow } from '@nowlane/core';
import { expect } from 'vitest';
import { buildRefusal } from '../support/expectedErrors';
import { LOCATION_FIELDS, type ContractTest } from './fixtures';

const ARRIVAL_ORDERS = ['earlier first', 'later first'];

async function pushInOrder(order: string, ...pushes: (() => Promise<void>)[]) {
  for (const push of order === 'earlier first' ? pushes : pushes.reverse()) await push();
}

export function defineMergeTests(test: ContractTest) {
  test('every entity is stored exactly as the app shows it', async ({ phone, tablet }) => {
    const [taskId, recurrenceId] = [randomUUID(), randomUUID()];
    const text = `Robert'); DROP TABLE tasks; -- "{a,b}" \\ 日本語 🎉`;
    const mutation = phone.buildMutation([
      buildCreate('recurrence', recurrenceId, {
        rule: 'custom',
        byWeekday: [1, 5],
        bySetPositions: [-1],
        time: '08:05',
        startDate: '2027-01-11',
        timeZone: 'Asia/Tokyo',
      }),
      buildCreate('task', taskId, {
        projectId: phone.workId,
        title: text,
        notes: `${text}\n`,
        tags: [text, 'NULL'],
        order: 0.1 + 0.2,
        dueDate: '2027-03-14',
        skippedDates: ['2027-01-01'],
        recurrenceId,
      }),
      buildCreate('subtask', randomUUID(), { taskId, title: text, position: -3 }),
      buildCreate('reminder', randomUUID(), { taskId, ...LOCATION_FIELDS }),
      buildCreate('focusSession', randomUUID(), {
        taskId,
        plannedSec: 60,
        startedAt: '2027-01-11T08:00:00.001Z',
      }),
      buildCreate('template', randomUUID(), { name: text, items: [text] }),
      buildCreate('savedPlace', randomUUID(), { name: 'Home', lat: -33.868_819_7, lng: 151.2 }),
    ]);
    await phone.pushAccepted(mutation);
    await tablet.pull();
    for (const change of mutation.changes) {
      const expectedRow = instantiateRow(change, { ...mutation, userId: phone.userId });
      expect(tablet.getRow(change.entity, change.id)).toEqual(expectedRow);
    }
  });

  test.for(ARRIVAL_ORDERS)(
    'each field takes its latest write: %s',
    async (order, { phone, tablet }) => {
      const id = await phone.createTask();
      await Promise.all([phone.pull(), tablet.pull()]);
      const earlier = phone.buildMutation([
        buildUpdate('task', id, { title: 'A', notes: 'gate 4', dueAt: '2027-02-01T09:00:00.000Z' }),
      ]);
      const later = tablet.buildMutation([
        buildUpdate('task', id, { title: 'B', priority: 3, dueDate: '2027-02-02' }),
      ]);
      await pushInOrder(
        order,
        () => phone.pushAccepted(earlier),
        () => tablet.pushAccepted(later),
      );
      expect(await phone.pullRow('task', id)).toMatchObject({
        title: 'B',
        notes: 'gate 4',
        priority: 3,
        dueAt: null,
        dueDate: '2027-02-02',
        updatedAt: later.updatedAt,
      });
      expect(phone.listRows('notification')).toEqual([]);
    },
  );

  test.for(ARRIVAL_ORDERS)(
    'the mutation id breaks a tie: %s',
    async (order, { backend, phone, tablet }) => {
      const id = await phone.createTask();
      const updatedAt = backend.clock.advance();
      const [lower, higher] = [randomUUID(), randomUUID()].sort().map((mutationId) => ({
        id: mutationId,
        updatedAt,
        changes: [buildUpdate('task', id, { title: mutationId })],
      }));
      await pushInOrder(
        order,
        () => phone.pushAccepted(lower),
        () => tablet.pushAccepted(higher),
      );
      expect(await phone.pullRow('task', id)).toMatchObject({ title: higher.id });
    },
  );

  test.for(ARRIVAL_ORDERS)(
    'notes that lose a conflict go to their author: %s',
    async (order, { phone, member }) => {
      const taskId = await phone.createTask({ notes: 'base' });
      await Promise.all([phone.pull(), member.pull()]);
      const earlier = member.buildMutation([buildUpdate('task', taskId, { notes: 'from member' })]);
      const later = phone.buildMutation([buildUpdate('task', taskId, { notes: 'from owner' })]);
      await pushInOrder(
        order,
        () => member.pushAccepted(earlier),
        () => phone.pushAccepted(later),
      );
      expect(await member.pullRow('task', taskId)).toMatchObject({ notes: 'from owner' });
      expect(member.listRows('notification')).toMatchObject([
        { kind: 'notesConflict', body: 'from member', taskId },
      ]);
      expect(await phone.pullRows('notification')).toEqual([]);
    },
  );

  test('a clock in 2099 does not beat later edits', async ({ phone, tablet }) => {
    const id = await phone.createTask();
    await phone.pushAccepted({
      ...phone.buildMutation([buildUpdate('task', id, { title: 'X' })]),
      updatedAt: '2099-01-01T00:00:00.000Z',
    });
    await tablet.updateRow('task', id, { title: 'Y' });
    expect(await phone.pullRow('task', id)).toMatchObject({ title: 'Y' });
  });

  test('the edits of one device stay in order when its clock goes back', async ({ phone }) => {
    const id = await phone.createTask();
    await phone.updateRow('task', id, { title: 'first' });
    await phone.pushAccepted({
      ...phone.buildMutation([buildUpdate('task', id, { title: 'second' })]),
      updatedAt: '2001-01-01T00:00:00.000Z',
    });
    expect(await phone.pullRow('task', id)).toMatchObject({ title: 'second' });
  });

  test('a replay returns the stored result and changes nothing', async ({ phone }) => {
    const id = await phone.createTask();
    const missingId = randomUUID();
    const mutations = [id, missingId].map((taskId) =>
      phone.buildMutation([buildUpdate('task', taskId, { title: 'replayed' })]),
    );
    const results = await phone.push(...mutations);
    await phone.updateRow('task', id, { title: 'current' });
    await phone.pushChanges(
      buildCreate('task', missingId, { projectId: phone.workId, title: 'current' }),
    );

    expect(results).toMatchObject([{ status: 200 }, { status: 404 }]);
    expect(await phone.push(...mutations)).toEqual(results);
    expect(await phone.pullRows('task')).toMatchObject([
      { title: 'current' },
      { title: 'current' },
    ]);
  });

  test('a refused mutation applies nothing and does not block the next', async ({ phone }) => {
    const id = await phone.createTask();
    const validChange = buildUpdate('task', id, { priority: 3 });
    const results = await phone.push(
      phone.buildMutation([validChange, buildUpdate('task', id, { title: ' ' })]),
      phone.buildMutation([validChange, buildUpdate('task', id, { recurrenceId: randomUUID() })]),
      phone.buildMutation([
        validChange,
        buildUpdate('task', id, { dueAt: '2027-02-01T09:00:00Z', dueDate: '2027-02-01' }),
      ]),
      { id: 'not a UUID' },
      phone.buildMutation([buildUpdate('task', id, { title: 'Kept' })]),
    );
    expect(results).toMatchObject([
      buildRefusal(400, 'VALIDATION_FAILED', { path: 'changes.1.fields.title' }),
      buildRefusal(404, 'NOT_FOUND'),
      buildRefusal(400, 'VALIDATION_FAILED'),
      buildRefusal(400, 'VALIDATION_FAILED', { path: 'id' }),
      { status: 200 },
    ]);
    expect(await phone.pullRow('task', id)).toMatchObject({ title: 'Kept', priority: 0 });
  });

  test('a create keeps the values of a live row and replaces those of a tombstone', async ({
    phone,
    tablet,
  }) => {
    const id = await phone.createTask({ title: 'Original', priority: 2 });
    const create = buildCreate('task', id, { projectId: phone.workId, title: 'Again' });
    await phone.pushChanges(create);
    expect(await phone.pullRow('task', id)).toMatchObject({ title: 'Original' });

    const earlierCreate = tablet.buildMutation([create]);
    await phone.pushChanges(buildDelete('task', id));
    await tablet.pushAccepted(earlierCreate);
    expect(await phone.pullRow('task', id)).toMatchObject({ title: 'Original', deleted: true });

    await phone.pushChanges(create);
    expect(await phone.pullRow('task', id)).toMatchObject({
      title: 'Again',
      priority: 0,
      deleted: false,
      deletedAt: null,
    });
  });

  test('under a tombstone, text is refused and other edits do not undelete', async ({ phone }) => {
    const taskId = await phone.createTask();
    const subtaskId = await phone.createRow('subtask', { taskId, title: 'Step' });
    await phone.updateRow('task', taskId, { deleted: true });
    await phone.updateRow('task', taskId, { priority: 1 });
    for (const change of [
      buildUpdate('task', taskId, { title: 'Typed' }),
      buildUpdate('task', taskId, { notes: 'Typed' }),
      buildUpdate('subtask', subtaskId, { title: 'Typed' }),
      buildCreate('subtask', randomUUID(), { taskId, title: 'Typed' }),
    ]) {
      expect(await phone.pushChanges(change)).toMatchObject(buildRefusal(404, 'NOT_FOUND'));
    }
    expect(await phone.pullRow('task', taskId)).toMatchObject({ deleted: true, priority: 1 });
    expect(phone.getRow('subtask', subtaskId)).toMatchObject({ deleted: false });
  });

  test('a deleted project accepts no task until it is restored', async ({ phone }) => {
    const projectId = phone.personalId;
    const changes = [
      buildUpdate('task', await phone.createTask(), { projectId }),
      buildCreate('task', randomUUID(), { projectId, title: 'New' }),
    ];
    await phone.updateRow('project', projectId, { deleted: true });
    for (const change of changes) expect((await phone.pushChanges(change)).status).toBe(404);
    await phone.updateRow('project', projectId, { deleted: false });
    expect((await phone.pushChanges(...changes)).status).toBe(200);
  });

  test('server-owned fields are never taken from a client', async ({ phone, nonMember }) => {
    const { userId } = phone;
    const user = phone.getRow('user', userId)!;
    const projectId = await phone.createRow('project', {
      name: 'P',
      ownerId: nonMember.userId,
      memberIds: [nonMember.userId],
    });
    const taskId = await phone.createTask({ projectId, creatorId: nonMember.userId });
    await phone.updateRow('user', userId, {
      displayName: 'Ada',
      email: 'other@example.com',
      trialEndsAt: '2099-01-01T00:00:00Z',
    });

    expect(await phone.pullRow('project', projectId)).toMatchObject({
      ownerId: userId,
      memberIds: [userId],
    });
    expect(phone.getRow('task', taskId)).toMatchObject({ creatorId: userId });
    expect(phone.getRow('user', userId)).toMatchObject({
      displayName: 'Ada',
      email: user.email,
      trialEndsAt: user.trialEndsAt,
    });
    for (const entity of ['settings', 'notification']) {
      expect((await phone.pushChanges(buildCreate(entity, randomUUID(), {}))).status).toBe(403);
    }
  });

  test('NUL and lone surrogates are stored as text', async ({ phone }) => {
    const id = await phone.createTask({ title: 'a\0b\uD800' });
    expect(await phone.pullRow('task', id)).toMatchObject({ title: 'ab\uFFFD' });
  });
}
