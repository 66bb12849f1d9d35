import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFeedProvider, saveEntitlement, signInAccount } from '@nowlane/server';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { sendHttpRequest } from '../support/backends';
import { createTestDatabase } from '../support/database';
import { createEmail } from '../support/email';
import { startTestServer } from '../support/server';

const EVENTS_PATH = '/calendar/events?firstDate=2027-03-08&lastDate=2027-03-09';
const SECRET = 'private-0123456789abcdef';

const logLines = [];
let database, server, feedServer, address, sendFeed;

function buildFeed(rule = 'FREQ=DAILY') {
  return `BEGIN:VCALENDAR\nX-WR-CALNAME:Work\nBEGIN:VEVENT\nUID:1\nSUMMARY:Stand-up\nDTSTART:20200106T090000\nDURATION:PT15M\nRRULE:${rule}\nEND:VEVENT\nEND:VCALENDAR`;
}

function startCalendarServer(credentialKey, providerOptions = {}) {
  return startTestServer(
    database.url,
    { CREDENTIAL_KEY: credentialKey },
    {
      calendarProvider: createFeedProvider({
        isAllowedAddress: (ip) => ip === '127.0.0.1',
        ...providerOptions,
      }),
      logger: pino({ level: 'debug' }, { write: (line) => logLines.push(line) }),
    },
  );
}

async function createClient({ url, context } = server, email = createEmail()) {
  const { token, user } = await signInAccount(context, { email, timezone: 'Europe/Berlin' });
  const sendRequest = (method, path, body) => sendHttpRequest(url, { method, path, token, body });
  return {
    user,
    sendRequest,
    connectCalendar: (fields) =>
      sendRequest('POST', '/calendar/connections', { address, ...fields }),
    readCalendars: async () => (await sendRequest('GET', EVENTS_PATH)).body,
  };
}

async function listStoredRows({ user }) {
  return (
    await server.context.pool.query('SELECT * FROM integrations WHERE user_id = $1', [user.id])
  ).rows;
}

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startCalendarServer('a'.repeat(32));
  feedServer = createServer((_request, response) => sendFeed(response));
  await once(feedServer.listen(0, '127.0.0.1'), 'listening');
  address = `http://127.0.0.1:${feedServer.address().port}/${SECRET}/basic.ics`;
});

beforeEach(() => {
  sendFeed = (response) => response.end(buildFeed());
});

afterAll(async () => {
  feedServer.close();
  await server.close();
  await database.drop();
});

test('connects a feed and returns its events in the account zone', async () => {
  const client = await createClient();
  expect((await client.connectCalendar()).body).toMatchObject({
    provider: 'gcal',
    status: 'connected',
    externalTarget: 'Work',
  });
  const [{ events }] = await client.readCalendars();
  expect(events.map(({ startAt }) => startAt)).toEqual([
    '2027-03-08T08:00:00.000Z',
    '2027-03-09T08:00:00.000Z',
  ]);
});

test('the address appears in no row, response or log line', async () => {
  const client = await createClient();
  const responses = [
    await client.connectCalendar(),
    await client.sendRequest('GET', '/integrations'),
  ];
  sendFeed = (response) => response.destroy();
  responses.push(await client.readCalendars(), await client.connectCalendar());
  const rows = await listStoredRows(client);
  expect(logLines).not.toEqual([]);
  expect(JSON.stringify([rows, responses, logLines])).not.toContain(SECRET);
  expect(JSON.stringify(responses)).not.toContain(rows[0].encrypted_credential);
});

test('a refusal expires the integration, an outage does not, and reconnecting keeps its id', async () => {
  const client = await createClient();
  const { id } = (await client.connectCalendar()).body;
  sendFeed = (response) => response.writeHead(503).end();
  expect(await client.readCalendars()).toMatchObject([
    { integration: { status: 'error' }, events: null },
  ]);
  sendFeed = (response) => response.writeHead(404).end();
  expect(await client.readCalendars()).toMatchObject([
    { integration: { status: 'expired' }, events: null },
  ]);
  expect(await listStoredRows(client)).toMatchObject([{ status: 'expired' }]);

  sendFeed = (response) => response.end(buildFeed());
  await client.connectCalendar({ address: `${address}?reset`, integrationId: id });
  expect(await client.readCalendars()).toMatchObject([
    { integration: { id, status: 'connected' } },
  ]);
});

test('an address is stored once, and an account has at most five', async () => {
  const client = await createClient();
  for (const index of [1, 1, 2, 3, 4, 5]) {
    expect((await client.connectCalendar({ address: `${address}?${index}` })).status).toBe(200);
  }
  expect((await client.connectCalendar()).body.error.code).toBe('LIMIT_EXCEEDED');
  const eventIds = (await client.readCalendars()).flatMap(({ events }) =>
    events.map(({ id }) => id),
  );
  expect(new Set(eventIds).size).toBe(10);
});

test('refuses invalid input and stores nothing', async () => {
  const client = await createClient();
  sendFeed = (response) => response.end('<html>Sign in</html>');
  const responses = [
    await client.connectCalendar(),
    await client.connectCalendar({ address: 'my calendar' }),
    await client.sendRequest('GET', '/calendar/events?firstDate=2027-01-01&lastDate=2028-01-01'),
  ];
  expect(responses.map(({ body }) => body.error.code)).toEqual([
    'CALENDAR_INVALID',
    'VALIDATION_FAILED',
    'VALIDATION_FAILED',
  ]);
  expect(await listStoredRows(client)).toEqual([]);
});

test('without a plan, a calendar can only be listed and disconnected', async () => {
  const client = await createClient();
  const { id } = (await client.connectCalendar()).body;
  await saveEntitlement(server.context.pool, {
    userId: client.user.id,
    plan: 'none',
    activeUntil: null,
    source: 'test',
  });
  const refusal = { status: 403, body: { error: { code: 'PLAN_REQUIRED' } } };
  expect(await client.connectCalendar()).toMatchObject(refusal);
  expect(await client.sendRequest('GET', EVENTS_PATH)).toMatchObject(refusal);
  expect((await client.sendRequest('GET', '/integrations')).body).toMatchObject([{ id }]);
  expect((await client.sendRequest('DELETE', `/integrations/${id}`)).status).toBe(204);
  expect(await listStoredRows(client)).toEqual([]);
});

test('another user cannot read, replace or disconnect a calendar', async () => {
  const [owner, nonMember] = [await createClient(), await createClient()];
  const { id } = (await owner.connectCalendar()).body;
  expect(await nonMember.readCalendars()).toEqual([]);
  expect((await nonMember.connectCalendar({ integrationId: id })).status).toBe(404);
  await nonMember.sendRequest('DELETE', `/integrations/${id}`);
  expect(await listStoredRows(owner)).toHaveLength(1);
});

test('without CREDENTIAL_KEY, calendars expire and none can be connected', async () => {
  const client = await createClient();
  await client.connectCalendar();
  const serverWithoutKey = await startCalendarServer(undefined);
  onTestFinished(serverWithoutKey.close);
  const device = await createClient(serverWithoutKey, client.user.email);
  expect(await device.readCalendars()).toMatchObject([{ integration: { status: 'expired' } }]);
  expect((await device.connectCalendar()).body.error.code).toBe('INTEGRATIONS_DISABLED');
});

test('stops parsing a rule that never yields an occurrence', async () => {
  const shortTimeoutServer = await startCalendarServer('a'.repeat(32), { parseTimeoutMs: 3_000 });
  onTestFinished(shortTimeoutServer.close);
  sendFeed = (response) => response.end(buildFeed('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'));
  const client = await createClient(shortTimeoutServer);
  expect((await client.connectCalendar()).body.error.code).toBe('CALENDAR_TOO_LARGE');
});
