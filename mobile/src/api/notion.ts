import type { Integration } from '@nowlane/core';
import type {
  NotionConnection,
  NotionDatabase,
  NotionPage,
  NotionPageBatch,
  NotionStatus,
} from '@nowlane/core/import';
import type { HttpClient } from './httpClient';

export async function fetchNotionStatus(
  http: HttpClient,
  signal: AbortSignal,
): Promise<NotionStatus> {
  return (await http.get<NotionStatus>('/notion/connection', { signal })).data;
}

export async function connectNotion(
  http: HttpClient,
  connection: NotionConnection,
): Promise<Integration> {
  return (await http.post<Integration>('/notion/connection', connection)).data;
}

export async function fetchNotionDatabases(http: HttpClient): Promise<NotionDatabase[]> {
  return (await http.get<NotionDatabase[]>('/notion/databases')).data;
}

/** Downloads every page of a database. `onProgress` receives the number of pages so far. */
export async function fetchNotionPages(
  http: HttpClient,
  databaseId: string,
  onProgress: (pageCount: number) => void,
): Promise<NotionPage[]> {
  const pages: NotionPage[] = [];
  let cursor: string | null = null;
  do {
    const batch: NotionPageBatch = (
      await http.post<NotionPageBatch>('/notion/pages', { databaseId, cursor })
    ).data;
    onProgress(pages.push(...batch.pages));
    cursor = batch.nextCursor;
  } while (cursor);
  return pages;
}
