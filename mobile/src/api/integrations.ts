import type { Integration } from '@nowlane/core';
import type { HttpClient } from './httpClient';

export async function fetchIntegrations(
  http: HttpClient,
  signal?: AbortSignal,
): Promise<Integration[]> {
  return (await http.get<Integration[]>('/integrations', { signal })).data;
}

export async function disconnectIntegration(
  http: HttpClient,
  integrationId: string,
): Promise<void> {
  await http.delete(`/integrations/${integrationId}`);
}
