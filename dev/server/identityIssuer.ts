import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { IdentityProviderName, SocialCredential } from '@nowlane/core';
import type { Environment, IdentityEndpoints } from '@nowlane/server';
import express, { Router, type RequestHandler } from 'express';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';

const CLIENT_ID = 'app.nowlane.dev';
const TEAM_ID = 'DEVTEAM';

const DEMO_CLAIMS = {
  apple: { sub: 'apple-demo', email: 'jordan@privaterelay.nowlane.test', name: 'Jordan Lee' },
  google: {
    sub: 'google-demo',
    email: 'casey@nowlane.test',
    hd: 'nowlane.test',
    name: 'Casey Kim',
  },
};

export type IdentityIssuer = {
  endpoints: IdentityEndpoints;
  /** The server variables that register the app with this issuer. */
  environment: Environment;
  /** Returns what the provider's sheet would give the app. `claims` override the valid defaults. */
  issueCredential: (
    provider: IdentityProviderName,
    claims: JWTPayload,
  ) => Promise<SocialCredential>;
  /** The refresh tokens that were issued and not revoked. */
  refreshTokens: ReadonlySet<string>;
  close: () => Promise<void>;
};

/** Serves Apple's and Google's sign-in endpoints on loopback, with key pairs of its own. */
export async function startIdentityIssuer(): Promise<IdentityIssuer> {
  const issuerKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const identityTokensByCode = new Map<string, string>();
  const refreshTokens = new Set<string>();
  const app = express().use(express.urlencoded());
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const requireClientSecret: RequestHandler = (request, response, next) => {
    const expectedClaims = { issuer: TEAM_ID, subject: CLIENT_ID, audience: `${url}/apple` };
    jwtVerify(request.body.client_secret, clientKeys.publicKey, expectedClaims).then(
      () => next(),
      () => response.status(400).json({ error: 'invalid_client' }),
    );
  };

  app.get('/keys', async (_request, response) => {
    response.json({ keys: [await exportJWK(issuerKeys.publicKey)] });
  });
  app.post('/token', requireClientSecret, (request, response) => {
    const identityToken = identityTokensByCode.get(request.body.code);
    if (!identityTokensByCode.delete(request.body.code)) {
      return void response.status(400).json({ error: 'invalid_grant' });
    }
    const refreshToken = randomUUID();
    refreshTokens.add(refreshToken);
    response.json({ id_token: identityToken, refresh_token: refreshToken });
  });
  app.post('/revoke', requireClientSecret, (request, response) => {
    refreshTokens.delete(request.body.token);
    response.end();
  });

  const keysUrl = `${url}/keys`;
  return {
    endpoints: {
      apple: {
        issuers: [`${url}/apple`],
        keysUrl,
        tokenUrl: `${url}/token`,
        revokeUrl: `${url}/revoke`,
      },
      google: { issuers: [`${url}/google`], keysUrl },
    },
    environment: {
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: 'DEVKEY',
      APPLE_PRIVATE_KEY: await exportPKCS8(clientKeys.privateKey),
      GOOGLE_CLIENT_IDS: CLIENT_ID,
    },
    async issueCredential(provider, claims) {
      const nonce = randomUUID();
      const identityToken = await new SignJWT({
        iss: `${url}/${provider}`,
        aud: CLIENT_ID,
        email_verified: provider === 'apple' ? 'true' : true,
        nonce: createHash('sha256').update(nonce).digest('hex'),
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .setExpirationTime(claims.exp ?? '10m')
        .sign(issuerKeys.privateKey);
      if (provider === 'google') return { provider, identityToken };
      const authorizationCode = randomUUID();
      identityTokensByCode.set(authorizationCode, identityToken);
      const displayName = typeof claims.name === 'string' ? claims.name : undefined;
      return { provider, identityToken, authorizationCode, nonce, displayName };
    },
    refreshTokens,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

/** The routes behind the dev app's sign-in sheets, which have one account per provider. */
export function createIdentityRouter({ issueCredential }: IdentityIssuer): Router {
  return Router().post('/dev/credentials/:provider', async (request, response) => {
    const provider = request.params.provider === 'apple' ? 'apple' : 'google';
    response.json(await issueCredential(provider, DEMO_CLAIMS[provider]));
  });
}
