import { randomUUID } from 'node:crypto';
import { ServiceError, type Integration } from '@nowlane/core';
import type { ServerContext } from '../context';
import {
  deleteIntegrations,
  listStoredIntegrations,
  saveIntegration,
  updateIntegrationState,
} from '../repositories/integration.repository';
import { decryptCredential, encryptCredential } from './credentialCipher';

/** Only `integration` may leave the server. `credential` is `null` if it cannot be decrypted. */
export type Connection = {
  integration: Integration;
  encryptedCredential: string;
  credential: string | null;
};

export type ProviderResult<T> = { integration: Integration } & (
  { value: T } | { error: ServiceError }
);

type ConnectionDraft = Pick<Integration, 'userId' | 'provider' | 'externalTarget'> & {
  credential: string;
  /** The connection to replace. */
  previous?: Connection;
};

export async function listConnections(
  { pool, config }: ServerContext,
  userId: string,
  provider?: Integration['provider'],
): Promise<Connection[]> {
  const rows = await listStoredIntegrations(pool, userId);
  return Promise.all(
    rows
      .filter((row) => !provider || row.provider === provider)
      .map(async ({ encryptedCredential, ...integration }) => ({
        integration,
        encryptedCredential,
        credential: await decryptCredential(config, encryptedCredential),
      })),
  );
}

export async function listIntegrations(
  context: ServerContext,
  userId: string,
): Promise<Integration[]> {
  return (await listConnections(context, userId)).map(({ integration }) => integration);
}

export async function saveConnection(
  { pool, config, getNow }: ServerContext,
  { credential, previous, ...fields }: ConnectionDraft,
): Promise<Integration> {
  const id = previous?.integration.id ?? randomUUID();
  const integration: Integration = { id, ...fields, status: 'connected', lastSyncAt: getNow() };
  const encryptedCredential = await encryptCredential(config, credential);
  await saveIntegration(pool, { ...integration, encryptedCredential });
  return integration;
}

/** Calls a provider and records the outcome. Only `INTEGRATION_REFUSED` expires an integration. */
export async function callProvider<T>(
  context: ServerContext,
  { integration, credential, encryptedCredential }: Connection,
  sendRequest: (credential: string) => Promise<T>,
): Promise<ProviderResult<T>> {
  let result: ProviderResult<T>;
  try {
    if (!credential) throw new ServiceError('INTEGRATION_REFUSED', 'CREDENTIAL_KEY has changed');
    const value = await sendRequest(credential);
    result = {
      integration: { ...integration, status: 'connected', lastSyncAt: context.getNow() },
      value,
    };
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
    const isExpired = error.code === 'INTEGRATION_REFUSED' || integration.status === 'expired';
    result = { integration: { ...integration, status: isExpired ? 'expired' : 'error' }, error };
  }
  await updateIntegrationState(context.pool, { ...result.integration, encryptedCredential });
  return result;
}

/** A failure is only logged: a provider that is down must not block disconnecting or account deletion. */
export async function revokeCredential(
  { notionProvider, logger }: ServerContext,
  { integration, credential }: Connection,
): Promise<void> {
  // A calendar's address has no revocation call.
  if (integration.provider !== 'notion' || !credential) return;
  try {
    await notionProvider?.revokeToken(credential);
  } catch (error) {
    // Only the code, because the error of an HTTP client contains the request and its token.
    const code = error instanceof ServiceError ? error.code : 'INTERNAL_ERROR';
    if (code !== 'INTEGRATION_REFUSED')
      logger.warn({ code, integrationId: integration.id }, 'revokeToken failed');
  }
}

/** Revokes and erases one integration or, without `integrationId`, all of the user's. Needs no plan. */
export async function revokeIntegrations(
  context: ServerContext,
  userId: string,
  integrationId?: string,
): Promise<void> {
  const connections = await listConnections(context, userId);
  await Promise.all(
    connections
      .filter(({ integration }) => !integrationId || integration.id === integrationId)
      .map((connection) => revokeCredential(context, connection)),
  );
  await deleteIntegrations(context.pool, userId, integrationId);
}
