import { expect, test } from 'vitest';
import { buildErrorResponse } from '../support/expectedErrors';
import { buildCreates, ProtocolClient } from '../support/protocolClient';
import { setUpServerBackend } from './fixtures';

const getBackend = setUpServerBackend({ RATE_LIMIT_REQUESTS_PER_SESSION: '3' });

test('a session over its limit is refused on every route, and other sessions are not', async () => {
  const phone = await ProtocolClient.signIn(getBackend());
  await phone.pull();
  expect((await phone.sendRequest('GET', '/entitlement')).status).toBe(200);

  const changes = buildCreates(1, 'task', { projectId: phone.workId, title: 'Task' });
  expect(
    await phone.sendRequest('POST', '/sync', { mutations: [phone.buildMutation(changes)] }),
  ).toMatchObject(buildErrorResponse(429, 'RATE_LIMITED', { limit: 'requestsPerSession', max: 3 }));
  const { status, headers } = await fetch(`${getBackend().servers[0].url}/invites`, {
    headers: { Authorization: `Bearer ${phone.token}` },
  });
  expect(status).toBe(429);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);

  expect((await phone.addDevice()).listRows('task')).toEqual([]);
});
