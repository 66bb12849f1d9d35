import { randomUUID } from 'node:crypto';
import { buildCreate, DAY_MS, LIMITS } from '@nowlane/core';
import { connectClient } from '@nowlane/server';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startServerBackend } from '../support/backends';
import { buildRefusal } from '../support/expectedErrors';
import { buildCreates, ProtocolClient } from '../support/protocolClient';

let backend, client, phone;

beforeAll(async () => {
  backend = await startServerBackend(2, { LOG_LEVEL: 'silent' });
  client = await connectClient(backend.servers[0].context.config.DATABASE_URL);
});
beforeEach(async () => {
  phone = await ProtocolClient.signIn(backend);
});
afterAll(async () => {
  await client.end();
  await backend.close();
});

test('a value that PostgreSQL rejects is a 400 and leaves the connection usable', async () => {
  const [invalid, valid] = ['0000-01-01', '2027-01-01'].map((dueDate) => {
    const taskId = randomUUID();
    return phone.buildMutation([
      buildCreate('task', taskId, { projectId: phone.workId, title: 'T', dueDate }),
      buildCreate('subtask', randomUUID(), { taskId, title: 'S' }),
    ]);
  });
  expect(await phone.push(invalid, valid)).toMatchObject([
    buildRefusal(400, 'VALIDATION_FAILED'),
    { status: 200 },
  ]);
});

test('tasksPerAccount follows creates, moves, deletes and restores', async () => {
  await client.query('UPDATE projects SET task_count = $1 WHERE id = $2', [
    LIMITS.tasksPerAccount - 1,
    phone.workId,
  ]);
  const expectedRefusal = buildRefusal(400, 'LIMIT_EXCEEDED', { limit: 'tasksPerAccount' });
  const [extra] = buildCreates(1, 'task', { projectId: phone.personalId, title: 'T' });

  const id = await phone.createTask();
  await phone.updateRow('task', id, { projectId: phone.personalId });
  await phone.updateRow('task', id, { deleted: true });
  await phone.updateRow('task', id, { deleted: false });
  expect(await phone.pushChanges(extra)).toMatchObject(expectedRefusal);
  await phone.updateRow('task', id, { deleted: true });
  expect((await phone.pushChanges(extra)).status).toBe(200);
});

test('commit listeners receive each new notification once, and their failure is isolated', async () => {
  const member = await ProtocolClient.signIn(backend);
  await phone.setWorkMembers(member);
  const notifications = [];
  for (const { context } of backend.servers) {
    context.commitListeners.add(({ newNotifications }) => {
      notifications.push(...newNotifications);
      throw new Error('Delivery failed');
    });
    onTestFinished(() => context.commitListeners.clear());
  }
  const mutation = phone.buildMutation(
    buildCreates(1, 'task', { projectId: phone.workId, title: 'T', assigneeId: member.userId }),
  );
  await phone.pushAccepted(mutation, mutation);
  expect(notifications).toMatchObject([{ kind: 'assignment', userId: member.userId }]);
});

test('connections dropped under load lose no write, and live hints resume', async () => {
  const devices = await Promise.all([1, 2, 3, 4].map(() => phone.addDevice()));
  await Promise.all(
    devices.map(async (device, deviceIndex) => {
      for (let index = 0; index < 20; index++) {
        const mutation = device.buildMutation(
          buildCreates(5, 'task', { projectId: phone.workId, title: 'T' }),
        );
        await vi.waitFor(() => device.pushAccepted(mutation), 20_000);
        if (deviceIndex > 0 || index % 4 > 0) continue;
        await client.query(
          `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
           WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
        );
      }
    }),
  );
  expect(await phone.pullRows('task')).toHaveLength(400);

  const [source, target] = backend.servers.map(({ context }) => context.liveRelay);
  const event = { type: 'revoke', userId: randomUUID() };
  const listener = vi.fn();
  target.on('event', listener);
  await vi.waitFor(() => {
    source.publish(event);
    expect(listener).toHaveBeenCalledWith(event);
  }, 20_000);
});

test('a recurrence is purged 30 days after its last use', async () => {
  const fields = { rule: 'daily', startDate: '2027-01-11', timeZone: 'UTC' };
  await phone.createRow('recurrence', fields);
  const recurrenceId = await phone.createRow('recurrence', fields);
  await backend.purgeTombstones();
  const taskId = await phone.createTask({ recurrenceId });
  await backend.purgeTombstones();

  backend.clock.advance((LIMITS.tombstoneRetentionDays + 1) * DAY_MS);
  await phone.updateRow('task', taskId, { recurrenceId: null });
  await backend.purgeTombstones();
  expect((await client.query('SELECT id FROM recurrences')).rows).toEqual([{ id: recurrenceId }]);
});
