import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished } from 'vitest';
import { startIdentityIssuer } from '../../dev/server/identityIssuer';
import { createContractTest } from '../contract/fixtures';
import { startServerBackend } from '../support/backends';
import { createEmail } from '../support/email';
import { buildErrorResponse } from '../support/expectedErrors';
import { setUpServerBackend } from './fixtures';

const IDENTITY_REFUSED = buildErrorResponse(400, 'IDENTITY_REFUSED');

const issuer = await startIdentityIssuer();
afterAll(issuer.close);
const test = createContractTest(
  setUpServerBackend(
    { ...issuer.environment, CREDENTIAL_KEY: randomUUID() },
    { identityEndpoints: issuer.endpoints },
  ),
);

function issueCredential(provider, claims = {}) {
  return issuer.issueCredential(provider, {
    sub: randomUUID(),
    email: `${randomUUID()}@gmail.com`,
    ...claims,
  });
}

function postCredential(backend, body) {
  return backend.sendRequest({ method: 'POST', path: '/auth/social', body });
}

test.for(['apple', 'google'])(
  '%s keys an account by subject, not by address',
  async (provider, { backend }) => {
    const sub = randomUUID();
    const credential = await issueCredential(provider, { sub, name: 'Ada Okoye' });
    const { body: first } = await postCredential(backend, {
      ...credential,
      timezone: 'Asia/Tokyo',
    });
    expect(first.user).toMatchObject({ displayName: 'Ada Okoye', timezone: 'Asia/Tokyo' });

    const { body: second } = await postCredential(
      backend,
      await issueCredential(provider, { sub }),
    );
    expect(second.user).toEqual(first.user);
    const pull = await backend.sendRequest({ method: 'GET', path: '/sync', token: second.token });
    expect(pull.status).toBe(200);
  },
);

test.for([
  ['apple', {}, true],
  ['apple', { email_verified: 'false' }, false],
  ['google', { hd: 'example.com' }, true],
  ['google', { hd: 'example.com', email_verified: false }, false],
  ['google', {}, false],
])(
  '%s with %o joins the account with its address: %s',
  async ([provider, claims, isLinked], { backend, phone }) => {
    const credential = await issueCredential(provider, { email: phone.email, ...claims });
    expect(await postCredential(backend, credential)).toMatchObject(
      isLinked
        ? { body: { user: { id: phone.userId } } }
        : buildErrorResponse(400, 'EMAIL_UNVERIFIED'),
    );
  },
);

test.for([
  ['google', { aud: 'another.app' }],
  ['google', { iss: issuer.endpoints.apple.issuers[0] }],
  ['google', { exp: 1 }],
  ['apple', { aud: 'another.app' }],
  ['apple', { nonce: 'another' }],
  ['apple', { nonce: undefined }],
])('refuses a %s token with %o', async ([provider, claims], { backend }) => {
  const credential = await issueCredential(provider, claims);
  expect(await postCredential(backend, credential)).toMatchObject(IDENTITY_REFUSED);
});

test('refuses a malformed token and one with the signature of another', async ({ backend }) => {
  const [header, payload] = (await issueCredential('google')).identityToken.split('.');
  const [, , signature] = (await issueCredential('google')).identityToken.split('.');
  for (const identityToken of ['', 'text', [header, payload, signature].join('.')]) {
    expect(await postCredential(backend, { provider: 'google', identityToken })).toMatchObject(
      IDENTITY_REFUSED,
    );
  }
});

test('an Apple authorization code works once, for its own subject', async ({ backend }) => {
  const credential = await issueCredential('apple', { email: createEmail() });
  const { authorizationCode } = await issueCredential('apple');
  expect(await postCredential(backend, { ...credential, authorizationCode })).toMatchObject(
    IDENTITY_REFUSED,
  );
  expect((await postCredential(backend, credential)).status).toBe(200);
  expect(await postCredential(backend, credential)).toMatchObject(IDENTITY_REFUSED);
});

test('reports a provider that is not configured or cannot be reached', async () => {
  const { google, apple } = issuer.endpoints;
  const backend = await startServerBackend(
    1,
    { GOOGLE_CLIENT_IDS: issuer.environment.GOOGLE_CLIENT_IDS, LOG_LEVEL: 'silent' },
    { identityEndpoints: { apple, google: { ...google, keysUrl: `${google.keysUrl}/missing` } } },
  );
  onTestFinished(backend.close);

  const { body: providers } = await backend.sendRequest({ method: 'GET', path: '/auth/providers' });
  expect(providers).toEqual(['google']);
  expect((await postCredential(backend, await issueCredential('apple'))).status).toBe(404);
  expect(await postCredential(backend, await issueCredential('google'))).toMatchObject(
    buildErrorResponse(503, 'IDENTITY_UNAVAILABLE'),
  );
});

test("Apple's refresh token is stored encrypted", async ({ backend }) => {
  const { body } = await postCredential(backend, await issueCredential('apple'));
  const { rows } = await backend.servers[0].context.pool.query(
    'SELECT * FROM identities WHERE user_id = $1',
    [body.user.id],
  );
  expect(rows).toMatchObject([{ encrypted_refresh_token: expect.any(String) }]);
  expect(JSON.stringify(rows)).not.toContain([...issuer.refreshTokens].at(-1));
});
