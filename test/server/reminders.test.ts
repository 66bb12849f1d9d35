import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  buildCreate,
  createAccountContext,
  DAY_MS,
  HOUR_MS,
  planAlerts,
  toInstant,
} from '@nowlane/core';
import { connectClient, dispatchReminders } from '@nowlane/server';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { openLiveSocket, startServerBackend } from '../support/backends';
import { buildCreates, ProtocolClient } from '../support/protocolClient';

let backend, senderSpies;

beforeAll(async () => {
  backend = await startServerBackend(2);
  senderSpies = backend.servers.map(({ context }) => vi.spyOn(context.pushSender, 'sendPushes'));
});
afterAll(() => backend.close());

async function registerDevice(client, token = randomUUID()) {
  const { status } = await client.sendRequest('POST', '/devices', { token, platform: 'ios' });
  expect(status).toBe(204);
  return Object.assign(client, { pushToken: token });
}

async function signInDevice() {
  return registerDevice(await ProtocolClient.signIn(backend));
}

function listPushes({ pushToken }) {
  return senderSpies
    .flatMap((spy) => spy.mock.calls.flat(2))
    .filter(({ device }) => device.token === pushToken)
    .map(({ message }) => message);
}

function getTomorrow() {
  return toInstant(Date.parse(backend.clock.getNow()) + DAY_MS);
}

async function createReminder(client, fireAt) {
  const taskId = await client.createTask({ title: 'Call the bank' });
  return { taskId, reminderId: await client.createRow('reminder', { taskId, fireAt }) };
}

/** Runs the job on all instances at the same time. */
async function dispatchAt(instant, delayMs = 0) {
  backend.clock.advance(Date.parse(instant) + delayMs - Date.parse(backend.clock.getNow()));
  await Promise.all(backend.servers.map(({ context }) => dispatchReminders(context)));
}

test('two instances push each due reminder exactly once', async () => {
  const fireAt = getTomorrow();
  const phones = await Promise.all(Array.from({ length: 12 }, signInDevice));
  for (const phone of phones) {
    const changes = buildCreates(100, 'task', { projectId: phone.workId, title: 'T' }).flatMap(
      (task) => [task, buildCreate('reminder', randomUUID(), { taskId: task.id, fireAt })],
    );
    await phone.pushAccepted(phone.buildMutation(changes));
  }

  await dispatchAt(fireAt, -1);
  expect(phones.flatMap(listPushes)).toEqual([]);
  await dispatchAt(fireAt);
  await dispatchAt(fireAt, 1_000);

  const reminderIds = phones.flatMap(listPushes).map(({ alert }) => alert.reminderId);
  expect([reminderIds.length, new Set(reminderIds).size]).toEqual([1_200, 1_200]);
  expect((await phones[0].pullRows('reminder')).every(({ sent }) => sent)).toBe(true);
});

test('a push reaches a device on another instance, with the id of its local alert', async () => {
  const phone = await signInDevice();
  const tablet = await registerDevice(await phone.addDevice());
  const fireAt = getTomorrow();
  await createReminder(phone, fireAt);
  await tablet.pull();
  const context = createAccountContext(
    tablet.rows,
    tablet.userId,
    new Date(backend.clock.getNow()),
  );
  const [alert] = planAlerts(context).pending;

  const socket = await openLiveSocket(
    backend.servers[1].url,
    JSON.stringify({ type: 'auth', token: tablet.token }),
  );
  onTestFinished(() => socket.close());
  await once(socket, 'message');
  const liveMessages = [];
  socket.on('message', (data) => liveMessages.push(JSON.parse(String(data))));
  backend.clock.advance(DAY_MS);
  await dispatchReminders(backend.servers[0].context);

  const message = { alert, topic: 'reminder', title: 'Call the bank' };
  await expect
    .poll(() => liveMessages, { timeout: 10_000 })
    .toContainEqual({ type: 'push', message });
  expect(listPushes(phone)).toEqual([message]);
});

test('a locked project is skipped without blocking others, and is dispatched later', async () => {
  const [blockedPhone, otherPhone] = [await signInDevice(), await signInDevice()];
  const fireAt = getTomorrow();
  await createReminder(blockedPhone, fireAt);
  await createReminder(otherPhone, fireAt);
  const client = await connectClient(backend.servers[0].context.config.DATABASE_URL);
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query('SELECT FROM projects WHERE id = $1 FOR NO KEY UPDATE', [blockedPhone.workId]);

  await dispatchAt(fireAt);
  expect([listPushes(blockedPhone).length, listPushes(otherPhone).length]).toEqual([0, 1]);
  await client.query('COMMIT');
  await dispatchAt(fireAt, 1_000);
  expect([listPushes(blockedPhone).length, listPushes(otherPhone).length]).toEqual([1, 1]);
});

test.each([
  [
    'a completed task',
    (phone, { taskId }) =>
      phone.updateRow('task', taskId, { status: 'done', completedAt: backend.clock.getNow() }),
  ],
  ['a deleted task', (phone, { taskId }) => phone.updateRow('task', taskId, { deleted: true })],
  [
    'a deleted reminder',
    (phone, { reminderId }) => phone.updateRow('reminder', reminderId, { deleted: true }),
  ],
  ['an archived project', (phone) => phone.updateRow('project', phone.workId, { archived: true })],
  ['a device that signed out', (phone) => phone.sendRequest('POST', '/auth/sign-out')],
])('there is no push for %s', async (_name, applyEdit) => {
  const phone = await signInDevice();
  const fireAt = getTomorrow();
  const ids = await createReminder(phone, fireAt);
  await phone.pull();
  await applyEdit(phone, ids);
  await dispatchAt(fireAt);
  expect(listPushes(phone)).toEqual([]);
});

test('a stale reminder is marked as sent without a push, and a new time pushes it', async () => {
  const phone = await signInDevice();
  const firstFireAt = getTomorrow();
  const { reminderId } = await createReminder(phone, firstFireAt);
  await dispatchAt(firstFireAt, 2 * HOUR_MS);
  expect(await phone.pullRow('reminder', reminderId)).toMatchObject({ sent: true });

  const fireAt = getTomorrow();
  await phone.updateRow('reminder', reminderId, { fireAt });
  await dispatchAt(fireAt);
  expect(listPushes(phone)).toMatchObject([{ alert: { fireAt } }]);
});

test('an assignment is pushed to the assignee only', async () => {
  const [owner, member] = [await signInDevice(), await signInDevice()];
  await owner.setWorkMembers(member);
  const taskId = await owner.createTask({ title: 'Book the room', assigneeId: member.userId });
  const [{ id }] = await member.pullRows('notification');
  await expect
    .poll(() => listPushes(member), { timeout: 10_000 })
    .toMatchObject([{ topic: 'assignment', title: 'Book the room', alert: { id, taskId } }]);
  expect(listPushes(owner)).toEqual([]);
});

test('a token belongs to the account that registered it last', async () => {
  const previousOwner = await signInDevice();
  await registerDevice(await ProtocolClient.signIn(backend), previousOwner.pushToken);
  const fireAt = getTomorrow();
  await createReminder(previousOwner, fireAt);
  await dispatchAt(fireAt);
  expect(listPushes(previousOwner)).toEqual([]);
});

test('POST /devices needs a session and a valid body', async () => {
  const phone = await ProtocolClient.signIn(backend);
  const responses = await Promise.all([
    backend.sendRequest({
      method: 'POST',
      path: '/devices',
      body: { token: 'a', platform: 'ios' },
    }),
    phone.sendRequest('POST', '/devices', { token: '', platform: 'ios' }),
    phone.sendRequest('POST', '/devices', { token: 'a', platform: 'watch' }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([401, 400, 400]);
});
