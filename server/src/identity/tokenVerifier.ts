import { emailSchema, nameSchema, ServiceError } from '@nowlane/core';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import * as z from 'zod';
import type { IssuerEndpoints } from './endpoints';

/** The key set could not be fetched, which says nothing about the token. */
const KEY_SET_ERROR_CODES: string[] = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const claimsSchema = z.object({
  sub: z.string(),
  email: emailSchema.optional().catch(undefined),
  /** Apple can send it as a string. */
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  name: nameSchema.optional().catch(undefined),
  nonce: z.string().optional(),
  /** The Google Workspace domain. */
  hd: z.string().optional(),
});

export type IdentityClaims = z.output<typeof claimsSchema>;
export type TokenVerifier = (identityToken: string) => Promise<IdentityClaims>;

/** The verifier checks the signature, issuer, audience and expiry, and caches the issuer's keys. */
export function createTokenVerifier(
  { issuers, keysUrl }: IssuerEndpoints,
  audience: string | string[],
): TokenVerifier {
  const keySet = createRemoteJWKSet(new URL(keysUrl));
  const options = {
    issuer: issuers,
    audience,
    algorithms: ['RS256'],
    requiredClaims: ['sub', 'exp'],
  };

  return async (identityToken) => {
    try {
      return claimsSchema.parse((await jwtVerify(identityToken, keySet, options)).payload);
    } catch (cause) {
      throw cause instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(cause.code)
        ? new ServiceError('IDENTITY_REFUSED', `identityToken is invalid: ${cause.message}`)
        : new ServiceError('IDENTITY_UNAVAILABLE', `The keys at ${keysUrl} are unavailable`, {
            cause,
          });
    }
  };
}
