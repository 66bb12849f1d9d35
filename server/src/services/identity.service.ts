import { ServiceError, type SignInResponse, type SocialSignInRequest } from '@nowlane/core';
import type { ServerContext } from '../context';
import {
  findLinkedEmail,
  listRefreshTokens,
  saveIdentity,
} from '../repositories/identity.repository';
import { decryptCredential, encryptCredential } from './credentialCipher';
import { signInAccount } from './session.service';

/** A new identity joins the account with its address, or creates that account. */
export async function signInWithIdentity(
  context: ServerContext,
  request: SocialSignInRequest,
): Promise<SignInResponse> {
  const { provider, timezone } = request;
  const { apple, google } = context.identityProviders;
  const verified = await (provider === 'apple'
    ? apple?.verifyIdentity(request)
    : google?.verifyIdentity(request));
  if (!verified) throw new ServiceError('NOT_FOUND', `provider ${provider} is not configured`);

  const identity = { ...verified, provider };
  const email = (await findLinkedEmail(context.pool, identity)) ?? identity.email;
  if (!email) {
    throw new ServiceError('EMAIL_UNVERIFIED', `provider ${provider} does not prove the address`);
  }
  const { displayName, refreshToken } = identity;
  const ciphertext = refreshToken ? await encryptCredential(context.config, refreshToken) : null;
  const response = await signInAccount(context, { email, timezone, displayName });
  await saveIdentity(context.pool, response.user.id, identity, ciphertext);
  return response;
}

/** A failure is only logged, so that a provider's outage cannot block an account deletion. */
export async function revokeIdentities(context: ServerContext, userId: string): Promise<void> {
  for (const { provider, ciphertext } of await listRefreshTokens(context.pool, userId)) {
    try {
      const refreshToken = await decryptCredential(context.config, ciphertext);
      if (!refreshToken) throw new Error('CREDENTIAL_KEY does not decrypt the refresh token');
      await context.identityProviders[provider]?.revokeToken?.(refreshToken);
    } catch (error) {
      context.logger.warn({ err: error, provider }, 'Identity token revocation failed');
    }
  }
}
