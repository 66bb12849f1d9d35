import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { MINUTE_MS } from '@nowlane/core';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { sendHttpRequest, startServerBackend } from '../support/backends';
import { createTestDatabase } from '../support/database';
import { createEmail } from '../support/email';
import { buildErrorResponse } from '../support/expectedErrors';
import { startTestServer } from '../support/server';

async function startServerWithSmtp() {
  const messages: string[] = [];
  const logLines: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const database = await createTestDatabase();
  const server = await startTestServer(
    database.url,
    { SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}` },
    { logger: pino({}, { write: (line) => logLines.push(line) }) },
  );
  const closeSmtp = () => new Promise((resolve) => smtpServer.close(resolve));
  onTestFinished(async () => {
    await Promise.all([server.close(), closeSmtp()]);
    await database.drop();
  });
  return {
    server,
    messages,
    logLines,
    closeSmtp,
    getCode: () => messages.at(-1)!.match(/code is (\d{6})/)![1],
    postJson: (path, body, token?) =>
      sendHttpRequest(server.url, { method: 'POST', path, body, token }),
  };
}

test('the code is sent by SMTP, and neither the database nor the log holds a secret', async () => {
  const { server, messages, logLines, getCode, postJson } = await startServerWithSmtp();
  const email = createEmail();
  await postJson('/auth/code', { email });
  expect(messages[0]).toContain(`To: ${email}`);
  const codes = await server.context.pool.query('SELECT code_hash FROM sign_in_codes');
  expect(codes.rows).toEqual([{ code_hash: expect.stringMatching(/^\$2b\$10\$/) }]);

  const { token } = (await postJson('/auth/verify', { email, code: getCode() })).body;
  await postJson(`/sync?token=${token}`, { mutations: [] }, token);
  const sessions = await server.context.pool.query(
    'SELECT FROM sessions WHERE token_hash = sha256($1)',
    [Buffer.from(token)],
  );
  expect(sessions.rowCount).toBe(1);
  expect(logLines.join()).toContain('"path":"/sync"');
  for (const secret of [token, email, `"${getCode()}"`])
    expect(logLines.join()).not.toContain(secret);
});

test('with SMTP down the answer is 503 and the earlier code still works', async () => {
  const { closeSmtp, getCode, postJson, logLines } = await startServerWithSmtp();
  const email = createEmail();
  await postJson('/auth/code', { email });
  await closeSmtp();
  expect(await postJson('/auth/code', { email })).toMatchObject(
    buildErrorResponse(503, 'MAIL_UNAVAILABLE'),
  );
  expect((await postJson('/auth/verify', { email, code: getCode() })).status).toBe(200);
  expect(logLines.join()).toContain('ECONNREFUSED');
});

test.each([
  [
    'codesPerAddress',
    'RATE_LIMIT_CODES_PER_ADDRESS',
    ['a@example.com', 'A@example.com', ' a@EXAMPLE.com'],
  ],
  ['signInPerIp', 'RATE_LIMIT_SIGN_IN_PER_IP', ['a@example.com', 'b@example.com', 'c@example.com']],
])('%s holds across two instances for 15 minutes', async (limit, variable, emails) => {
  const backend = await startServerBackend(2, { [variable]: '2' });
  onTestFinished(backend.close);
  const requestCode = (email) =>
    backend.sendRequest({ method: 'POST', path: '/auth/code', body: { email } });

  expect((await requestCode(emails[0])).status).toBe(204);
  expect((await requestCode(emails[1])).status).toBe(204);
  expect(await requestCode(emails[2])).toMatchObject(
    buildErrorResponse(429, 'RATE_LIMITED', { limit }),
  );
  backend.clock.advance(15 * MINUTE_MS);
  expect((await requestCode(emails[2])).status).toBe(204);
});

test('the log omits the token of an invitation link', async () => {
  const { server, logLines } = await startServerWithSmtp();
  await fetch(`${server.url}/invitation/secret-token`);
  await expect.poll(() => logLines.join()).toContain('/invitation/');
  expect(logLines.join()).not.toContain('secret-token');
});
