import {
  DAY_MS,
  DEFAULT_SETTINGS,
  getTrialEnd,
  listProjects,
  MINUTE_MS,
  PROJECT_COLOURS,
} from '@nowlane/core';
import { expect, vi } from 'vitest';
import type { Backend } from '../support/backends';
import { createEmail } from '../support/email';
import { buildErrorResponse } from '../support/expectedErrors';
import type { ContractTest } from './fixtures';

async function requestCode(backend: Backend, email = createEmail()) {
  const response = await backend.sendRequest({
    method: 'POST',
    path: '/auth/code',
    body: { email },
  });
  expect(response.status).toBe(204);
  const code = backend.getSignInCode(email.trim().toLowerCase())!;
  return {
    wrongCode: code === '999999' ? '999998' : '999999',
    verifyCode: (enteredCode = code) =>
      backend.sendRequest({
        method: 'POST',
        path: '/auth/verify',
        body: { email, code: enteredCode, timezone: 'Europe/Berlin' },
      }),
  };
}

export function defineAccountTests(test: ContractTest) {
  test('a new account has Personal, Work, default settings and a trial', async ({
    backend,
    phone,
  }) => {
    const { userId, email } = phone;
    expect(listProjects(phone.rows)).toMatchObject([
      { id: phone.personalId, name: 'Personal', colour: PROJECT_COLOURS[0], memberIds: [userId] },
      {
        name: 'Work',
        colour: PROJECT_COLOURS[1],
        ownerId: userId,
        members: [{ id: userId, email }],
      },
    ]);
    expect(phone.listRows('task')).toEqual([]);
    expect(phone.getRow('settings', userId)).toMatchObject({
      ...DEFAULT_SETTINGS,
      defaultProjectId: phone.personalId,
    });

    const activeUntil = getTrialEnd(backend.clock.getNow());
    expect((await phone.sendRequest('GET', '/entitlement')).body).toMatchObject({
      userId,
      plan: 'trial',
      activeUntil,
    });
    backend.clock.advance(7 * DAY_MS);
    expect((await phone.sendRequest('GET', '/entitlement')).body).toMatchObject({
      plan: 'none',
      activeUntil,
    });
  });

  test('a code creates the account and returns a working token', async ({ backend }) => {
    const { body } = await (await requestCode(backend)).verifyCode();
    expect(body.user.timezone).toBe('Europe/Berlin');
    const response = await backend.sendRequest({ method: 'GET', path: '/sync', token: body.token });
    expect(response.body.rows.user).toEqual([body.user]);
  });

  test('an address is trimmed and case-insensitive', async ({ backend, phone }) => {
    const { verifyCode } = await requestCode(backend, `  ${phone.email.toUpperCase()} `);
    expect((await verifyCode()).body.user).toMatchObject({ id: phone.userId, timezone: 'UTC' });
  });

  test('a code works once, also in parallel', async ({ backend }) => {
    const { verifyCode } = await requestCode(backend);
    const responses = await Promise.all([verifyCode(), verifyCode(), verifyCode()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    expect(await verifyCode()).toMatchObject(buildErrorResponse(400, 'CODE_EXPIRED'));
  });

  test('a code allows five attempts, also in parallel', async ({ backend }) => {
    const { verifyCode, wrongCode } = await requestCode(backend);
    const responses = await Promise.all(Array.from({ length: 12 }, () => verifyCode(wrongCode)));
    expect(responses.filter(({ body }) => body.error.code === 'INVALID_CODE')).toHaveLength(5);
    expect(await verifyCode()).toMatchObject(buildErrorResponse(429, 'TOO_MANY_ATTEMPTS'));
  });

  test('the fifth attempt succeeds just before the code expires', async ({ backend }) => {
    const { verifyCode, wrongCode } = await requestCode(backend);
    await Promise.all(Array.from({ length: 4 }, () => verifyCode(wrongCode)));
    backend.clock.advance(10 * MINUTE_MS - 1);
    expect((await verifyCode()).status).toBe(200);
  });

  test('a code expires after ten minutes', async ({ backend }) => {
    const { verifyCode } = await requestCode(backend);
    backend.clock.advance(10 * MINUTE_MS);
    expect(await verifyCode()).toMatchObject(buildErrorResponse(400, 'CODE_EXPIRED'));
  });

  test('signing out revokes one session and closes its live channel', async ({
    backend,
    phone,
    tablet,
  }) => {
    const [onPhoneEvent, onTabletEvent] = [vi.fn(), vi.fn()];
    await backend.subscribe(tablet.token, onTabletEvent);
    await backend.subscribe(phone.token, onPhoneEvent);
    expect((await phone.sendRequest('POST', '/auth/sign-out')).status).toBe(204);

    await vi.waitFor(() => expect(onPhoneEvent).toHaveBeenCalledWith('revoked'), 10_000);
    expect((await phone.sendRequest('GET', '/sync')).status).toBe(401);
    expect((await tablet.sendRequest('GET', '/sync')).status).toBe(200);
    expect(onTabletEvent).not.toHaveBeenCalledWith('revoked');
  });

  test.for([
    ['GET', '/sync'],
    ['POST', '/sync'],
    ['GET', '/entitlement'],
    ['POST', '/auth/sign-out'],
  ])('%s %s needs a valid token', async ([method, path], { backend }) => {
    for (const token of [undefined, 'unknown', 'two words']) {
      expect(await backend.sendRequest({ method, path, token })).toMatchObject(
        buildErrorResponse(401, 'UNAUTHORIZED'),
      );
    }
  });
}
