import type { NotionDatabase, NotionPageBatch, NotionPageQuery } from '@nowlane/core/import';

/**
 * Each function rejects with a `ServiceError`: `INTEGRATION_REFUSED` if `token` is no longer valid,
 * `NOT_FOUND` for a database that it cannot read, and `INTEGRATION_UNREACHABLE` otherwise.
 */
export type NotionProvider = {
  listDatabases: (token: string) => Promise<NotionDatabase[]>;
  listPages: (token: string, query: NotionPageQuery) => Promise<NotionPageBatch>;
  revokeToken: (token: string) => Promise<void>;
};
