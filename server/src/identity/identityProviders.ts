import { createHash } from 'node:crypto';
import { ServiceError, type IdentityProviderName, type SocialSignInRequest } from '@nowlane/core';
import type { Config } from '../config/environment';
import { createAppleClient, type AppleCredentials } from './appleClient';
import { PUBLIC_IDENTITY_ENDPOINTS, type IdentityEndpoints } from './endpoints';
import { createTokenVerifier } from './tokenVerifier';

export type VerifiedIdentity = {
  subject: string;
  /** Present only if the provider is authoritative for the address. */
  email?: string;
  displayName?: string;
  refreshToken?: string;
};

type IdentityProvider<Name extends IdentityProviderName> = {
  verifyIdentity: (
    request: Extract<SocialSignInRequest, { provider: Name }>,
  ) => Promise<VerifiedIdentity>;
  revokeToken?: (refreshToken: string) => Promise<void>;
};

/** A provider that is not configured is absent. */
export type IdentityProviders = { [Name in IdentityProviderName]?: IdentityProvider<Name> };

function createAppleProvider(
  endpoints: IdentityEndpoints['apple'],
  credentials: AppleCredentials,
): IdentityProvider<'apple'> {
  const verifyToken = createTokenVerifier(endpoints, credentials.clientId);
  const { exchangeCode, revokeToken } = createAppleClient(endpoints, credentials);
  return {
    async verifyIdentity({ identityToken, nonce, authorizationCode, displayName }) {
      const claims = await verifyToken(identityToken);
      if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
        throw new ServiceError('IDENTITY_REFUSED', 'nonce does not match identityToken');
      }
      const grant = await exchangeCode(authorizationCode);
      if ((await verifyToken(grant.identityToken)).sub !== claims.sub) {
        throw new ServiceError('IDENTITY_REFUSED', 'authorizationCode belongs to another subject');
      }
      const email = claims.email_verified ? claims.email : undefined;
      return { subject: claims.sub, email, displayName, refreshToken: grant.refreshToken };
    },
    revokeToken,
  };
}

function createGoogleProvider(
  endpoints: IdentityEndpoints['google'],
  clientIds: string[],
): IdentityProvider<'google'> {
  const verifyToken = createTokenVerifier(endpoints, clientIds);
  return {
    async verifyIdentity({ identityToken }) {
      const claims = await verifyToken(identityToken);
      // Google verifies any other address once, and its owner may have changed since.
      const isHostedByGoogle = claims.email?.endsWith('@gmail.com') || claims.hd !== undefined;
      const email = claims.email_verified && isHostedByGoogle ? claims.email : undefined;
      return { subject: claims.sub, email, displayName: claims.name };
    },
  };
}

export function createIdentityProviders(
  config: Config,
  endpoints = PUBLIC_IDENTITY_ENDPOINTS,
): IdentityProviders {
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
    GOOGLE_CLIENT_IDS: googleClientIds,
  } = config;
  const providers: IdentityProviders = {};
  if (clientId && teamId && keyId && privateKey) {
    providers.apple = createAppleProvider(endpoints.apple, { clientId, teamId, keyId, privateKey });
  }
  if (googleClientIds.length > 0) {
    providers.google = createGoogleProvider(endpoints.google, googleClientIds);
  }
  return providers;
}
