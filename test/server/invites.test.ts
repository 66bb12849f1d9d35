import { DAY_MS, INVITE_LIFETIME_DAYS } from '@nowlane/core';
import { expect } from 'vitest';
import { createContractTest } from '../contract/fixtures';
import { createEmail } from '../support/email';
import { buildErrorResponse } from '../support/expectedErrors';
import { ProtocolClient } from '../support/protocolClient';
import { endPlan, inviteToWork, setUpServerBackend } from './fixtures';

const INVITE_LIMIT = 5;
const INVITE_CLOSED = buildErrorResponse(404, 'INVITE_CLOSED');

const test = createContractTest(
  setUpServerBackend({
    PUBLIC_URL: 'https://tasks.example.com/',
    RATE_LIMIT_INVITES_PER_USER: String(INVITE_LIMIT),
  }),
);

function postInvite(owner, email) {
  return owner.sendRequest('POST', `/projects/${owner.workId}/invites`, { email });
}

test('an invitation waits for an address that has no account', async ({ backend, phone }) => {
  const email = createEmail();
  const taskId = await phone.createTask();
  await postInvite(phone, ` ${email.toUpperCase()} `);
  expect(backend.getLatestMail(email).text).toContain('https://tasks.example.com/invitation/');

  const guest = await ProtocolClient.signIn(backend, email);
  const { body: invitations } = await guest.sendRequest('GET', '/invites');
  expect(invitations).toMatchObject([{ projectName: 'Work', inviterEmail: phone.email }]);
  expect(await guest.pullRow('task', taskId)).toBeUndefined();

  await guest.sendRequest('POST', '/invites/accept', { id: invitations[0].id });
  expect(await guest.pullRow('task', taskId)).toBeDefined();
  expect((await phone.sendRequest('GET', `/projects/${phone.workId}/invites`)).body).toEqual([]);
});

test('a token works once, for any account, and a preview does not use it', async ({
  backend,
  phone,
  nonMember,
}) => {
  const { token } = await inviteToWork(phone, createEmail());
  const guests = [nonMember, await ProtocolClient.signIn(backend)];
  expect((await nonMember.sendRequest('POST', '/invites/preview', { token })).status).toBe(200);
  expect(await phone.sendRequest('POST', '/invites/accept', { token })).toMatchObject(
    buildErrorResponse(409, 'ALREADY_MEMBER'),
  );

  const responses = await Promise.all(
    guests.map((guest) => guest.sendRequest('POST', '/invites/accept', { token })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 404]);
  expect((await phone.pullRow('project', phone.workId)).memberIds).toHaveLength(2);
});

test.for([
  ['declined', (_owner, guest, id) => guest.sendRequest('POST', '/invites/decline', { id })],
  [
    'revoked',
    (owner, _guest, id) => owner.sendRequest('DELETE', `/projects/${owner.workId}/invites/${id}`),
  ],
  ['expired', (owner) => owner.backend.clock.advance(INVITE_LIFETIME_DAYS * DAY_MS)],
  ['for a deleted project', (owner) => owner.updateRow('project', owner.workId, { deleted: true })],
])('an invitation that is %s cannot be accepted', async ([, closeInvite], { phone, nonMember }) => {
  const { id, token } = await inviteToWork(phone, nonMember.email);
  await closeInvite(phone, nonMember, id);
  expect((await nonMember.sendRequest('GET', '/invites')).body).toEqual([]);
  for (const reference of [{ id }, { token }]) {
    expect(await nonMember.sendRequest('POST', '/invites/accept', reference)).toMatchObject(
      INVITE_CLOSED,
    );
  }
});

test('sending again replaces the link and notifies once', async ({ phone, nonMember }) => {
  const first = await inviteToWork(phone, nonMember.email);
  const { token } = await inviteToWork(phone, nonMember.email);
  expect(await nonMember.pullRows('notification')).toMatchObject([
    { kind: 'invite', title: 'Work', actorId: phone.userId, deleted: false },
  ]);
  expect(
    await nonMember.sendRequest('POST', '/invites/accept', { token: first.token }),
  ).toMatchObject(INVITE_CLOSED);

  await nonMember.sendRequest('POST', '/invites/accept', { token });
  expect(await nonMember.pullRows('notification')).toMatchObject([{ deleted: true }]);
});

test('inviting needs a plan; joining, working and leaving do not', async ({ phone, nonMember }) => {
  const { token } = await inviteToWork(phone, nonMember.email);
  await Promise.all([endPlan(phone), endPlan(nonMember)]);
  expect(await postInvite(phone, createEmail())).toMatchObject(
    buildErrorResponse(403, 'PLAN_REQUIRED', { feature: 'collaboration' }),
  );

  await nonMember.sendRequest('POST', '/invites/accept', { token });
  const taskId = await nonMember.createTask({
    projectId: phone.workId,
    assigneeId: nonMember.userId,
  });
  await nonMember.sendRequest('DELETE', `/projects/${phone.workId}/members/${nonMember.userId}`);
  expect(await phone.pullRow('task', taskId)).toMatchObject({ assigneeId: null });
  expect(await nonMember.pullRow('project', phone.workId)).toBeUndefined();
});

test('refuses a member and a malformed address', async ({ phone, member }) => {
  expect(await postInvite(phone, member.email)).toMatchObject(
    buildErrorResponse(409, 'ALREADY_MEMBER'),
  );
  expect(await postInvite(phone, 'a@example.com, b@example.com')).toMatchObject(
    buildErrorResponse(400, 'VALIDATION_FAILED', { path: 'email' }),
  );
});

test('names stay one line of plain text in the mail', async ({ backend, phone }) => {
  const email = createEmail();
  await phone.updateRow('user', phone.userId, { displayName: 'Ann\r\nBcc: x@example.com' });
  await phone.updateRow('project', phone.workId, { name: '<b>R&D</b>' });
  await inviteToWork(phone, email);
  expect(backend.getLatestMail(email)).toEqual({
    to: email,
    subject: 'Ann Bcc: x@example.com invited you to "<b>R&D</b>" on Nowlane',
    text: expect.stringContaining('the project "<b>R&D</b>"'),
  });
});

test('limits the invitations of one user across sessions', async ({ phone, tablet }) => {
  for (let index = 0; index < INVITE_LIMIT; index++) await inviteToWork(phone, createEmail());
  expect(await postInvite(tablet, createEmail())).toMatchObject(
    buildErrorResponse(429, 'RATE_LIMITED'),
  );
});
