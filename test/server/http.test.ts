import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIVE_UNAUTHORIZED_CLOSE_CODE } from '@nowlane/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openLiveSocket, startServerBackend } from '../support/backends';
import { ProtocolClient } from '../support/protocolClient';

const BUNDLE_NAME = `index-${'0f'.repeat(16)}.js`;

let backend, url, token, webDirectory;

beforeAll(async () => {
  webDirectory = await mkdtemp(join(tmpdir(), 'nowlane-web-'));
  await writeFile(join(webDirectory, 'index.html'), '<title>Nowlane</title>');
  await writeFile(join(webDirectory, BUNDLE_NAME), 'void 0;'.repeat(500));
  backend = await startServerBackend(1, {
    WEB_DIRECTORY: webDirectory,
    CORS_ORIGINS: 'https://app.example.com',
  });
  url = backend.servers[0].url;
  token = (await ProtocolClient.signIn(backend)).token;
});

afterAll(async () => {
  await backend.close();
  await rm(webDirectory, { recursive: true });
});

test.each([
  ['truncated JSON', '{"mutations": [', {}, 400, 'MALFORMED_REQUEST'],
  ['an empty body', '', {}, 400, 'VALIDATION_FAILED'],
  ['an array', '[]', {}, 400, 'VALIDATION_FAILED'],
  ['deep nesting', `${'['.repeat(100_000)}${']'.repeat(100_000)}`, {}, 400, 'VALIDATION_FAILED'],
  ['plain text', 'text', { 'Content-Type': 'text/plain' }, 400, 'VALIDATION_FAILED'],
  ['invalid gzip', '{}', { 'Content-Encoding': 'gzip' }, 400, 'MALFORMED_REQUEST'],
  ['3 MB', JSON.stringify({ text: 'x'.repeat(3_000_000) }), {}, 413, 'LIMIT_EXCEEDED'],
])('a body of %s is refused', async (_name, body, headers, status, code) => {
  for (const path of ['/sync', '/auth/code', '/auth/verify']) {
    const response = await fetch(url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}`, ...headers },
      body,
    });
    expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
  }
});

test.each([
  ['/missing.js', 404, 'NOT_FOUND'],
  ['/%E0%A4%A', 400, 'MALFORMED_REQUEST'],
  ['/sync', 401, 'UNAUTHORIZED'],
])('GET %s answers with a JSON error', async (path, status, code) => {
  const response = await fetch(url + path);
  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
});

test.each(['/', '/tasks/1', '/sync'])('a navigation to %s gets index.html', async (path) => {
  const response = await fetch(url + path, { headers: { Accept: 'text/html,*/*;q=0.8' } });
  expect(await response.text()).toContain('<title>Nowlane');
  expect(response.headers.get('Cache-Control')).toBe('no-cache');
});

test('a hashed asset is compressed and immutable, and API responses are not cached', async () => {
  const { headers } = await fetch(`${url}/${BUNDLE_NAME}`);
  expect(headers.get('Cache-Control')).toContain('immutable');
  expect(headers.get('Content-Encoding')).toMatch(/gzip|br/);
  expect((await fetch(`${url}/health`)).headers.get('Cache-Control')).toBe('no-store');
});

test.each([
  ['https://app.example.com', 'https://app.example.com'],
  ['https://other.example.com', null],
])('the origin %s is allowed as %s', async (origin, expectedHeader) => {
  const { headers } = await fetch(`${url}/health`, { headers: { Origin: origin } });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
});

test.each(['not JSON', 'null', '{"type":"auth","token":"unknown"}'])(
  'the live channel closes after the message %s',
  async (message) => {
    const [code] = await once(await openLiveSocket(url, message), 'close');
    expect(code).toBe(LIVE_UNAUTHORIZED_CLOSE_CODE);
  },
);
