// Every request goes to a loopback server that the test starts.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { downloadFeed, isPublicAddress } from './downloadFeed';

const LOOPBACK_OPTIONS = { isAllowedAddress: (address) => address === '127.0.0.1' };

async function startFeedServer(handleRequest = (_request, response) => response.end('feed')) {
  const server = createServer(handleRequest);
  const onConnection = vi.fn();
  await once(server.on('connection', onConnection).listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address();
  return { port, url: `http://127.0.0.1:${port}/secret-token.ics`, onConnection };
}

test.each([
  '0.0.0.0',
  '10.1.2.3',
  '100.64.0.1',
  '127.0.0.1',
  '169.254.0.1',
  '172.16.0.1',
  '192.168.1.1',
  '224.0.0.1',
  '255.255.255.255',
  '::',
  '::1',
  '::7f00:1',
  '::ffff:10.0.0.1',
  '64:ff9b::a00:1',
  '2002:a00:1::',
  'fd00::1',
  'fe80::1',
])('%s is not a public address', (address) => {
  expect(isPublicAddress(address)).toBe(false);
});

test.each(['93.184.216.34', '::ffff:93.184.216.34', '2606:2800:220:1::1'])(
  '%s is a public address',
  (address) => {
    expect(isPublicAddress(address)).toBe(true);
  },
);

test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'by default, opens no connection to %s',
  async (host) => {
    const { port, onConnection } = await startFeedServer();
    await expect(downloadFeed(`http://${host}:${port}/`)).rejects.toMatchObject({
      code: 'CALENDAR_NOT_PUBLIC',
    });
    expect(onConnection).not.toHaveBeenCalled();
  },
);

test.each(['127.0.0.1', 'localhost'])(
  'checks the address again after a redirect to %s',
  async (host) => {
    const target = await startFeedServer();
    const origin = await startFeedServer((_request, response) =>
      response.writeHead(302, { Location: `http://${host}:${target.port}/` }).end(),
    );
    const options = { isAllowedAddress: () => origin.onConnection.mock.calls.length === 0 };
    await expect(downloadFeed(origin.url, options)).rejects.toMatchObject({
      code: 'CALENDAR_NOT_PUBLIC',
    });
    expect(origin.onConnection).toHaveBeenCalledOnce();
    expect(target.onConnection).not.toHaveBeenCalled();
  },
);

test('follows a redirect to an allowed address and decompresses the body', async () => {
  const target = await startFeedServer((_request, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('Zoë')),
  );
  const origin = await startFeedServer((_request, response) =>
    response.writeHead(301, { Location: target.url }).end(),
  );
  expect(await downloadFeed(origin.url, LOOPBACK_OPTIONS)).toBe('Zoë');
});

test.each([
  ['status 401', 'INTEGRATION_REFUSED', (response) => response.writeHead(401).end()],
  ['status 404', 'INTEGRATION_REFUSED', (response) => response.writeHead(404).end()],
  ['status 429', 'INTEGRATION_UNREACHABLE', (response) => response.writeHead(429).end()],
  ['status 503', 'INTEGRATION_UNREACHABLE', (response) => response.writeHead(503).end()],
  [
    'a redirect loop',
    'INTEGRATION_UNREACHABLE',
    (response) => response.writeHead(302, { Location: '/' }).end(),
  ],
  ['a body that never ends', 'INTEGRATION_UNREACHABLE', (response) => response.write('BEGIN')],
  [
    'a body that is too large when decompressed',
    'CALENDAR_TOO_LARGE',
    (response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('x'.repeat(100_000))),
  ],
])('reports %s as %s, without the address', async (_name, code, sendResponse) => {
  const { url } = await startFeedServer((_request, response) => sendResponse(response));
  const options = { ...LOOPBACK_OPTIONS, timeoutMs: 2_000, maxBytes: 1_000 };
  const error = await downloadFeed(url, options).catch((reason) => reason);
  expect(error.code).toBe(code);
  expect(inspect(error, { depth: null })).not.toContain('secret-token');
});
