import { ServiceError, type Integration } from '@nowlane/core';
import type {
  NotionConnection,
  NotionDatabase,
  NotionPageBatch,
  NotionPageQuery,
  NotionStatus,
} from '@nowlane/core/import';
import type { ServerContext } from '../context';
import type { NotionProvider } from '../notion/notionProvider';
import { assertProAccess } from './entitlement.service';
import {
  callProvider,
  listConnections,
  revokeCredential,
  saveConnection,
  type Connection,
} from './integration.service';

async function requireProvider(context: ServerContext, userId: string): Promise<NotionProvider> {
  if (!context.notionProvider)
    throw new ServiceError('INTEGRATIONS_DISABLED', 'The server has no notionProvider');
  await assertProAccess(context, userId, 'integrations');
  return context.notionProvider;
}

/** A user has at most one Notion connection. */
async function findConnection(
  context: ServerContext,
  userId: string,
): Promise<Connection | undefined> {
  return (await listConnections(context, userId, 'notion'))[0];
}

/** @param update Stored on the integration together with the outcome. */
async function callNotion<T>(
  context: ServerContext,
  userId: string,
  sendRequest: (provider: NotionProvider, token: string) => Promise<T>,
  update?: Pick<Integration, 'externalTarget'>,
): Promise<T> {
  const provider = await requireProvider(context, userId);
  const connection = await findConnection(context, userId);
  if (!connection) throw new ServiceError('NOT_FOUND', 'The user has no Notion integration');
  const integration = { ...connection.integration, ...update };
  const result = await callProvider(context, { ...connection, integration }, (token) =>
    sendRequest(provider, token),
  );
  if ('error' in result) throw result.error;
  return result.value;
}

export async function getNotionStatus(
  context: ServerContext,
  userId: string,
): Promise<NotionStatus> {
  return {
    isAvailable: Boolean(context.notionProvider && context.config.CREDENTIAL_KEY),
    integration: (await findConnection(context, userId))?.integration ?? null,
  };
}

/** Stores `token` if Notion accepts it. Reconnecting keeps the chosen database. */
export async function connectNotion(
  context: ServerContext,
  userId: string,
  { token }: NotionConnection,
): Promise<Integration> {
  const provider = await requireProvider(context, userId);
  await provider.listDatabases(token);
  const previous = await findConnection(context, userId);
  const integration = await saveConnection(context, {
    userId,
    provider: 'notion',
    externalTarget: previous?.integration.externalTarget ?? '',
    credential: token,
    previous,
  });
  if (previous && previous.credential !== token) await revokeCredential(context, previous);
  return integration;
}

export function listNotionDatabases(
  context: ServerContext,
  userId: string,
): Promise<NotionDatabase[]> {
  return callNotion(context, userId, (provider, token) => provider.listDatabases(token));
}

/** Returns one batch of pages, and records their database as the chosen one. */
export function readNotionPages(
  context: ServerContext,
  userId: string,
  query: NotionPageQuery,
): Promise<NotionPageBatch> {
  return callNotion(context, userId, (provider, token) => provider.listPages(token, query), {
    externalTarget: query.databaseId,
  });
}
