import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getFakeNotionToken } from '../../dev/demo/fakeNotionToken';
import { createFakeNotion } from '../fakes/fakeNotion';
import { ProtocolClient } from '../support/protocolClient';
import { endPlan, setUpServerBackend } from './fixtures';

async function fetchStatus(client) {
  return (await client.sendRequest('GET', '/notion/connection')).body;
}

describe('with a provider', () => {
  const notion = createFakeNotion();
  const getBackend = setUpServerBackend(
    { CREDENTIAL_KEY: randomUUID() },
    { notionProvider: notion },
  );

  async function connectClient() {
    const client = await ProtocolClient.signIn(getBackend());
    const token = getFakeNotionToken(randomUUID());
    const { body: integration } = await client.sendRequest('POST', '/notion/connection', { token });
    return { client, token, integration };
  }

  test('reads a database in batches, records it as chosen, and never returns the token', async () => {
    const { client, token, integration } = await connectClient();
    const databaseId = (await client.sendRequest('GET', '/notion/databases')).body[0].id;
    const { body: first } = await client.sendRequest('POST', '/notion/pages', { databaseId });
    const { body: second } = await client.sendRequest('POST', '/notion/pages', {
      databaseId,
      cursor: first.nextCursor,
    });
    expect([first.pages.length, second.pages.length, second.nextCursor]).toEqual([3, 2, null]);

    const status = await fetchStatus(client);
    expect(status.integration).toMatchObject({ status: 'connected', externalTarget: databaseId });
    expect(JSON.stringify([status, integration])).not.toContain(token);
  });

  test('a refused token expires the integration, and reconnecting reuses it', async () => {
    const { client, token, integration } = await connectClient();
    notion.updateWorkspace(token, { isRefused: true });
    expect((await client.sendRequest('GET', '/notion/databases')).body.error.code).toBe(
      'INTEGRATION_REFUSED',
    );
    expect(
      (await client.sendRequest('POST', '/notion/connection', { token: 'mistyped' })).status,
    ).toBe(422);
    expect((await fetchStatus(client)).integration.status).toBe('expired');

    await client.sendRequest('POST', '/notion/connection', { token: `${token}2` });
    expect((await fetchStatus(client)).integration).toMatchObject({
      id: integration.id,
      status: 'connected',
    });
  });

  test.each([
    ['disconnecting', ({ integration }) => ['DELETE', `/integrations/${integration.id}`]],
    ['account deletion', () => ['DELETE', '/account']],
    [
      'connecting another token',
      ({ token }) => ['POST', '/notion/connection', { token: `${token}2` }],
    ],
  ])('%s revokes the token', async (_name, buildRequest) => {
    const connection = await connectClient();
    await connection.client.sendRequest(...buildRequest(connection));
    await expect(notion.listDatabases(connection.token)).rejects.toMatchObject({
      code: 'INTEGRATION_REFUSED',
    });
  });

  test('reading needs a plan; disconnecting needs neither a plan nor Notion', async () => {
    const { client, token, integration } = await connectClient();
    await endPlan(client);
    expect((await client.sendRequest('GET', '/notion/databases')).body.error.code).toBe(
      'PLAN_REQUIRED',
    );
    notion.updateWorkspace(token, { isUnreachable: true });
    await client.sendRequest('DELETE', `/integrations/${integration.id}`);
    expect((await fetchStatus(client)).integration).toBeNull();
  });
});

describe('without a provider', () => {
  const getBackend = setUpServerBackend({ CREDENTIAL_KEY: randomUUID() });

  test('reports that Notion is unavailable and accepts no token', async () => {
    const client = await ProtocolClient.signIn(getBackend());
    const { status } = await client.sendRequest('POST', '/notion/connection', {
      token: getFakeNotionToken('a'),
    });
    expect([status, await fetchStatus(client)]).toEqual([
      501,
      { isAvailable: false, integration: null },
    ]);
  });
});
