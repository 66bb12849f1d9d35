import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createEmail } from '../support/email';
import { ProtocolClient } from '../support/protocolClient';
import { inviteToWork } from './fixtures';
import { createSharedAccount, setUpBackendWithProviders } from './sharedAccount';

/** The only tables that hold nothing about a user. */
const SERVER_TABLES = ['migrations', 'sync_epoch'];

const { issuer, getBackend } = await setUpBackendWithProviders();

/** Returns the rows of every table in the catalog, as text. */
async function dumpTables(): Promise<Map<string, string[]>> {
  const { pool } = getBackend().servers[0].context;
  const { rows: tables } = await pool.query(
    'SELECT tablename FROM pg_tables WHERE schemaname = current_schema AND tablename <> ALL($1)',
    [SERVER_TABLES],
  );
  const dump = new Map();
  for (const { tablename } of tables) {
    const { rows } = await pool.query(`SELECT record::text FROM "${tablename}" AS record`);
    dump.set(
      tablename,
      rows.map(({ record }) => record),
    );
  }
  return dump;
}

async function listRowsContaining(values: string[]): Promise<string[]> {
  return [...(await dumpTables())].flatMap(([table, rows]) =>
    rows
      .filter((row) => values.some((value) => row.includes(value)))
      .map((row) => `${table} ${row}`),
  );
}

async function deleteAccount(client: ProtocolClient): Promise<void> {
  expect((await client.sendRequest('DELETE', '/account')).status).toBe(204);
}

// This test comes first, because it expects the database to hold only its own accounts.
test('no table keeps a trace of a deleted account', async () => {
  const backend = getBackend();
  const { owner, member, removedMember, nonMember, invitee, rowIds } =
    await createSharedAccount(backend);
  const credential = await issuer.issueCredential('apple', {
    sub: randomUUID(),
    email: owner.email,
  });
  await owner.sendRequest('POST', '/auth/social', credential);
  await owner.sendRequest('POST', '/auth/code', { email: owner.email });
  await owner.sendRequest('POST', '/entitlement/receipts', { receipt: 'fake:lifetime:0:buyer' });
  await owner.sendRequest('POST', '/devices', { token: randomUUID(), platform: 'ios' });
  await owner.updateRow('task', rowIds.task, {
    notes: 'Notes',
    status: 'done',
    completedAt: backend.clock.getNow(),
  });
  await owner.createTask({ assigneeId: member.userId });
  await inviteToWork(nonMember, owner.email);
  const secondEmail = createEmail();
  const { token } = await inviteToWork(nonMember, secondEmail);
  await owner.sendRequest('POST', '/invites/accept', { token });

  // A new table fails here until this test fills it.
  const emptyTables = [...(await dumpTables())].filter(([, rows]) => rows.length === 0);
  expect(emptyTables).toEqual([]);
  expect(issuer.refreshTokens.size).toBe(1);

  for (const client of [owner, removedMember, member, nonMember, invitee]) {
    await deleteAccount(client);
    expect(await listRowsContaining([client.userId, client.email, secondEmail])).toEqual([]);
  }
  expect(await listRowsContaining([''])).toEqual([
    expect.stringMatching(/^rate_limits .*signInPerIp/),
  ]);
  expect(issuer.refreshTokens.size).toBe(0);
});

test('a shared project passes to its earliest member and keeps its tasks', async () => {
  const { owner, member, nonMember, invitee, rowIds } = await createSharedAccount(getBackend());
  await owner.setWorkMembers(member, nonMember);
  const taskId = await owner.createTask({ assigneeId: owner.userId });
  await Promise.all([member.pull(), invitee.pull()]);
  await deleteAccount(owner);

  expect(await member.pullRow('project', rowIds.project)).toMatchObject({
    ownerId: member.userId,
    members: [{ id: member.userId }, { id: nonMember.userId }],
  });
  expect(member.getRow('task', taskId)).toMatchObject({ creatorId: null, assigneeId: null });
  expect((await member.addDevice()).getRow('recurrence', rowIds.recurrence)).toBeDefined();
  await member.updateRow('project', rowIds.project, { name: 'Renamed' });
  expect(await invitee.pullRows('notification')).toMatchObject([{ deleted: true, actorId: null }]);
});

test('every session ends, and the address starts a new account', async () => {
  const { owner } = await createSharedAccount(getBackend());
  const tablet = await owner.addDevice();
  await deleteAccount(owner);
  expect((await tablet.sendRequest('GET', '/sync')).status).toBe(401);

  const newAccount = await ProtocolClient.signIn(getBackend(), owner.email);
  expect(newAccount.userId).not.toBe(owner.userId);
  expect(newAccount.listRows('task')).toEqual([]);
});
