import { expect, test } from 'vitest';
import { parseConfig } from './environment';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/nowlane',
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'hello@example.com',
};

test('defaults to loopback, no proxy and no other origin', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    TRUST_PROXY: 0,
    CORS_ORIGINS: [],
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(
    new Error(`Invalid environment: ${name} is not set`),
  );
});

test('names an invalid variable without its value', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, SMTP_URL: 'user:secret@host' })).toThrow(
    new Error('Invalid environment: SMTP_URL is invalid (expected an smtp:// or smtps:// URL)'),
  );
});

test('requires the Apple variables together, and the key that encrypts its tokens', () => {
  expect(() =>
    parseConfig({ ...REQUIRED_VARIABLES, APPLE_CLIENT_ID: 'app', APPLE_TEAM_ID: 'team' }),
  ).toThrow(
    new Error(
      'Invalid environment: APPLE_KEY_ID is not set; APPLE_PRIVATE_KEY is not set; CREDENTIAL_KEY is not set',
    ),
  );
});
