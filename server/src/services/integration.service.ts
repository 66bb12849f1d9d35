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

/** Erases one integration of the user or, without `integrationId`, all of them. Needs no plan. */
export async function revokeIntegrations(
  context: ServerContext,
  userId: string,
  integrationId?: string,
): Promise<void> {
  await deleteIntegrations(context.pool, userId, integrationId);
}
