// The requests and responses of the server's /notion routes.
import * as z from 'zod';
import { textSchema, type Integration } from '../model';
import type { ImportSource } from './readImportFile';
import { createTable } from './table';

const opaqueValueSchema = textSchema.trim().min(1).max(500);

export const notionConnectionSchema = z.object({ token: opaqueValueSchema });
export const notionPageQuerySchema = z.object({
  databaseId: opaqueValueSchema,
  cursor: opaqueValueSchema.nullable().default(null),
});

export type NotionConnection = z.output<typeof notionConnectionSchema>;
export type NotionPageQuery = z.output<typeof notionPageQuerySchema>;

/** `isAvailable` is false on a server that has no Notion provider. */
export type NotionStatus = { isAvailable: boolean; integration: Integration | null };

export type NotionDatabase = { id: string; name: string };

/** `properties` holds each value as the text of Notion's CSV export, with the title first. */
export type NotionPage = { id: string; properties: Record<string, string> };

export type NotionPageBatch = { pages: NotionPage[]; nextCursor: string | null };

/** Presents pages as a table, so that they are mapped, previewed and planned like a CSV export. */
export function createNotionSource(
  { name }: NotionDatabase,
  pages: readonly NotionPage[],
): ImportSource {
  const columnNames = Array.from(
    new Set(pages.flatMap(({ properties }) => Object.keys(properties))),
  );
  // A page that is edited during the download can appear in two batches.
  const pagesById = new Map(pages.map((page) => [page.id, page]));
  const rows = Array.from(pagesById.values(), ({ id, properties }) => ({
    id,
    cells: columnNames.map((columnName) => properties[columnName]?.trim() ?? ''),
  }));
  return { format: 'notion', table: createTable(name, columnNames, rows) };
}
