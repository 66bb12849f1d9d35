import { randomUUID } from 'node:crypto';
import { buildCreate, buildUpdate } from '@nowlane/core';
import { authenticateToken, connectClient, pushMutations } from '@nowlane/server';
import { expect, onTestFinished } from 'vitest';
import { createContractTest } from '../contract/fixtures';
import { setUpServerBackend } from './fixtures';

const getBackend = setUpServerBackend();
const test = createContractTest(getBackend);

function getContext() {
  return getBackend().servers[0].context;
}

/** Starts one push per `[device, change]` in the same turn of the event loop. */
async function startPushes(...pushes) {
  const sessions = await Promise.all(
    pushes.map(([{ token }]) => authenticateToken(getContext(), token)),
  );
  return pushes.map(async ([device, change], index) => {
    const mutations = [device.buildMutation([change])];
    return (await pushMutations(getContext(), sessions[index], { mutations })).results[0].status;
  });
}

async function pushConcurrently(...pushes) {
  return Promise.all(await startPushes(...pushes));
}

function buildTask({ personalId }, title = 'Task') {
  return buildCreate('task', randomUUID(), { projectId: personalId, title });
}

test('independent mutations share a transaction and keep their authors', async ({
  phone,
  nonMember,
}) => {
  const title = randomUUID();
  const pushes = [phone, nonMember].map((device) => [device, buildTask(device, title)]);
  expect(await pushConcurrently(...pushes)).toEqual([200, 200]);

  const transactionsSql = 'SELECT DISTINCT xmin::text FROM tasks WHERE title = $1';
  expect((await getContext().pool.query(transactionsSql, [title])).rowCount).toBe(1);
  for (const device of [phone, nonMember]) {
    expect(await device.pullRows('task')).toMatchObject([{ creatorId: device.userId }]);
  }
});

test('simultaneous edits to one task are all merged', async ({ phone, tablet, member }) => {
  const id = await phone.createTask();
  await pushConcurrently(
    [phone, buildUpdate('task', id, { title: 'New' })],
    [member, buildUpdate('task', id, { priority: 3 })],
    [tablet, buildUpdate('task', id, { estimateMin: 5 })],
  );
  expect(await phone.pullRow('task', id)).toMatchObject({
    title: 'New',
    priority: 3,
    estimateMin: 5,
  });
});

test("a mutation gains no access from another user's in its group", async ({
  phone,
  nonMember,
}) => {
  expect(await pushConcurrently([nonMember, buildTask(phone)], [phone, buildTask(phone)])).toEqual([
    403, 200,
  ]);
  expect(await phone.pullRows('task')).toHaveLength(1);
});

test('a value that PostgreSQL rejects refuses only its own mutation', async ({
  phone,
  nonMember,
}) => {
  await getContext().pool.query("ALTER TABLE tasks ADD CHECK (title <> 'Rejected')");
  expect(
    await pushConcurrently(
      [nonMember, buildTask(nonMember, 'Rejected')],
      [phone, buildTask(phone)],
    ),
  ).toEqual([400, 200]);
  expect(await phone.pullRows('task')).toHaveLength(1);
});

test('a locked project delays only the mutations that need it', async ({ phone, nonMember }) => {
  const lockHolder = await connectClient(getContext().config.DATABASE_URL);
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT FROM projects WHERE id = $1 FOR UPDATE', [phone.personalId]);

  const [blockedPush, otherPush] = await startPushes(
    [phone, buildTask(phone)],
    [nonMember, buildTask(nonMember)],
  );
  expect(await otherPush).toBe(200);
  await lockHolder.query('ROLLBACK');
  expect(await blockedPush).toBe(200);
});

test('simultaneous tokens each resolve to their own session', async ({ phone, nonMember }) => {
  const sessions = [nonMember.token, 'unknown', phone.token].map((token) =>
    authenticateToken(getContext(), token),
  );
  expect(await Promise.allSettled(sessions)).toMatchObject([
    { value: { userId: nonMember.userId } },
    { reason: { code: 'UNAUTHORIZED' } },
    { value: { userId: phone.userId } },
  ]);
});
