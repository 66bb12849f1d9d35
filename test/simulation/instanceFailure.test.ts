import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buildCreate, createTask, listRows } from '@nowlane/core';
import { connectClient, dispatchReminders, signInAccount } from '@nowlane/server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { sendHttpRequest, TestClock } from '../support/backends';
import { createTestDatabase } from '../support/database';
import { createEmail } from '../support/email';
import { openHeadlessAccount } from '../support/headlessAccount';
import { createTestEnvironment, spawnServerProcess, startTestServer } from '../support/server';
import { SimulatedDevice, syncDevices } from './simulatedDevice';

const DEVICE_COUNT = 8;
const TASKS_PER_DEVICE = 20;
const REMINDER_COUNT = 20;
const POLL_OPTIONS = { timeout: 20_000 };
const BLOCKED_SESSIONS_SQL =
  "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

async function spawnInstance(databaseUrl: string) {
  const instance = await spawnServerProcess(
    ['--import', 'tsx', 'server/src/server.ts'],
    createTestEnvironment(databaseUrl),
  );
  onTestFinished(() => void instance.child.kill('SIGKILL'));
  return instance;
}

it('loses and repeats nothing when one of two instances is killed under load', async () => {
  const database = await createTestDatabase();
  const healthyInstance = await startTestServer(database.url);
  onTestFinished(() => healthyInstance.close().then(database.drop));
  const { child, url } = await spawnInstance(database.url);
  const childExit = once(child, 'exit');

  let pushCount = 0;
  let interruptedCount = 0;
  const backend = {
    clock: new TestClock(),
    signIn: (email, timezone) => signInAccount(healthyInstance.context, { email, timezone }),
    async sendRequest(request) {
      const response = await sendHttpRequest(child.killed ? healthyInstance.url : url, request);
      if (request.method === 'POST' && ++pushCount === (DEVICE_COUNT * TASKS_PER_DEVICE) / 2)
        child.kill('SIGKILL');
      return response;
    },
  };
  const email = createEmail();
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => SimulatedDevice.signIn(backend, email)),
  );

  await Promise.all(
    devices.map(async (device) => {
      for (let index = 0; index < TASKS_PER_DEVICE; index++) {
        await device.commit((context) =>
          createTask(context, { title: 'Task', subtasks: ['A', 'B'] }),
        );
        await device.runSync().catch(() => (interruptedCount += 1));
      }
    }),
  );
  await childExit;
  await syncDevices(devices);

  expect(interruptedCount).toBeGreaterThan(0);
  for (const { rows, replica } of devices) {
    expect(replica).toMatchObject({ outbox: [], refusals: [] });
    expect(listRows(rows, 'task')).toHaveLength(DEVICE_COUNT * TASKS_PER_DEVICE);
    expect(listRows(rows, 'subtask')).toHaveLength(2 * DEVICE_COUNT * TASKS_PER_DEVICE);
  }
});

it('pushes no reminder twice when an instance is killed while it dispatches', async () => {
  const database = await createTestDatabase();
  const sendPushes = vi.fn(async (_deliveries) => undefined);
  const healthyInstance = await startTestServer(
    database.url,
    {},
    { jobs: [], pushSender: { sendPushes } },
  );
  const lockHolder = await connectClient(database.url);
  onTestFinished(() => lockHolder.end().then(healthyInstance.close).then(database.drop));
  const { pool, liveRelay } = healthyInstance.context;
  const relayedIds = [];
  liveRelay.on('event', ({ message }) => {
    if (message?.type === 'push') relayedIds.push(message.message.alert.reminderId);
  });
  const profile = { email: createEmail(), timezone: 'UTC' };
  const account = await openHeadlessAccount(
    healthyInstance.url,
    await signInAccount(healthyInstance.context, profile),
  );
  await account.http.post('/devices', { token: randomUUID(), platform: 'ios' });
  const reminderIds = Array.from({ length: REMINDER_COUNT }, () => randomUUID());
  await account.commitAndSync(({ settings, now }) =>
    reminderIds.flatMap((id, index) => [
      buildCreate('task', id, { projectId: settings.defaultProjectId, title: 'Task' }),
      buildCreate('reminder', id, { taskId: id, fireAt: index % 2 ? now.toISOString() : null }),
    ]),
  );
  await account.closeAccount();

  const { child } = await spawnInstance(database.url);
  await expect.poll(() => relayedIds.length, POLL_OPTIONS).toBe(REMINDER_COUNT / 2);

  // The instance marks the other half as sent, and then waits for this lock before it can commit.
  await lockHolder.query('BEGIN; SELECT FROM sync_counters FOR UPDATE');
  await pool.query('UPDATE reminders SET fire_at = $1 WHERE fire_at IS NULL', [new Date()]);
  await expect
    .poll(async () => (await pool.query(BLOCKED_SESSIONS_SQL)).rowCount, POLL_OPTIONS)
    .toBe(1);
  child.kill('SIGKILL');
  await once(child, 'exit');
  await pool.query(
    `SELECT pg_terminate_backend(pid, 10000) FROM (${BLOCKED_SESSIONS_SQL}) AS blocked`,
  );
  await lockHolder.query('ROLLBACK');

  await dispatchReminders(healthyInstance.context);
  const sentIds = sendPushes.mock.calls.flat(2).map(({ message }) => message.alert.reminderId);
  expect([...relayedIds, ...sentIds].sort()).toEqual(reminderIds.sort());
});
