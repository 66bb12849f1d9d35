import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createTask, listRows } from '@nowlane/core';
import { signInAccount } from '@nowlane/server';
import { expect, it, onTestFinished } from 'vitest';
import { sendHttpRequest, TestClock } from '../support/backends';
import { createTestDatabase } from '../support/database';
import { createTestEnvironment, startTestServer } from '../support/server';
import { SimulatedDevice, syncDevices } from './simulatedDevice';

const DEVICE_COUNT = 8;
const TASKS_PER_DEVICE = 20;

async function spawnServerProcess(databaseUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/server.ts'], {
    env: { ...process.env, ...createTestEnvironment(databaseUrl), LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const url = await new Promise<string>((resolve) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes('Server is listening') && resolve(JSON.parse(line).url),
    );
  });
  return { child, url };
}

it('loses and repeats nothing when one of two instances is killed under load', async () => {
  const database = await createTestDatabase();
  const survivor = await startTestServer(database.url);
  onTestFinished(() => survivor.close().then(database.drop));
  const { child, url } = await spawnServerProcess(database.url);
  const childExit = once(child, 'exit');

  let pushCount = 0;
  let interruptedCount = 0;
  const backend = {
    clock: new TestClock(),
    signIn: (email, timezone) => signInAccount(survivor.context, { email, timezone }),
    async sendRequest(request) {
      const response = await sendHttpRequest(child.killed ? survivor.url : url, request);
      if (request.method === 'POST' && ++pushCount === (DEVICE_COUNT * TASKS_PER_DEVICE) / 2)
        child.kill('SIGKILL');
      return response;
    },
  };
  const email = `${randomUUID()}@example.com`;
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
