import { createPrivateKey } from 'node:crypto';
import { ServiceError } from '@nowlane/core';
import { SignJWT } from 'jose';
import * as z from 'zod';
import type { IdentityEndpoints } from './endpoints';

const REQUEST_TIMEOUT_MS = 8_000;

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export type AppleCredentials = {
  clientId: string;
  teamId: string;
  keyId: string;
  /** PKCS #8 in PEM form: the content of the .p8 file. */
  privateKey: string;
};

export type AppleClient = {
  /** A code works once. */
  exchangeCode: (code: string) => Promise<{ refreshToken: string; identityToken: string }>;
  revokeToken: (refreshToken: string) => Promise<void>;
};

export function createAppleClient(
  { issuers, tokenUrl, revokeUrl }: IdentityEndpoints['apple'],
  { clientId, teamId, keyId, privateKey }: AppleCredentials,
): AppleClient {
  const signingKey = createPrivateKey(privateKey);

  function signClientSecret(): Promise<string> {
    return new SignJWT({ iss: teamId, sub: clientId, aud: issuers[0] })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(signingKey);
  }

  async function postForm(url: string, fields: Record<string, string>): Promise<string> {
    const credentials = { client_id: clientId, client_secret: await signClientSecret() };
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({ ...fields, ...credentials }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch((cause: unknown) => {
      throw new ServiceError('IDENTITY_UNAVAILABLE', `${url} is unreachable`, { cause });
    });
    const body = await response.text();
    if (response.ok) return body;
    const code = body.includes('invalid_grant') ? 'IDENTITY_REFUSED' : 'IDENTITY_UNAVAILABLE';
    throw new ServiceError(code, `${url} answered ${response.status}`, { cause: new Error(body) });
  }

  return {
    async exchangeCode(code) {
      const body = await postForm(tokenUrl, { grant_type: 'authorization_code', code });
      const tokens = tokenResponseSchema.parse(JSON.parse(body));
      return { refreshToken: tokens.refresh_token, identityToken: tokens.id_token };
    },
    async revokeToken(token) {
      await postForm(revokeUrl, { token, token_type_hint: 'refresh_token' });
    },
  };
}
