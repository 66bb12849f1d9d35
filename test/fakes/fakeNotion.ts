import { addDays, deriveId, ServiceError, toLocalDateTime } from '@nowlane/core';
import type { NotionDatabase, NotionPage } from '@nowlane/core/import';
import type { NotionProvider } from '@nowlane/server';
import { FAKE_NOTION_TOKEN_PREFIX } from '../../dev/demo/fakeNotionToken';

/** Small, so that the canned databases need several requests. */
const PAGES_PER_BATCH = 3;

export type FakeWorkspace = {
  isRefused: boolean;
  isUnreachable: boolean;
  /** Renames one page of "Launch plan", completes another and adds a third. */
  isEdited: boolean;
};

export type FakeNotion = NotionProvider & {
  updateWorkspace: (token: string, update: Partial<FakeWorkspace>) => void;
};

function createDatabase(
  name: string,
  columnNames: string[],
  rows: string[][],
): NotionDatabase & { pages: NotionPage[] } {
  const pages = rows.map((cells, rowIndex) => ({
    id: deriveId('fake page', name, String(rowIndex)),
    properties: Object.fromEntries(
      columnNames.map((columnName, index) => [columnName, cells[index] ?? '']),
    ),
  }));
  return { id: deriveId('fake database', name), name, pages };
}

function listCannedDatabases(today: string, isEdited = false): ReturnType<typeof createDatabase>[] {
  return [
    createDatabase(
      'Launch plan',
      ['Task name', 'Status', 'Due', 'Priority', 'Tags', 'Summary'],
      [
        [
          isEdited ? 'Publish the announcement' : 'Write the announcement',
          'In progress',
          addDays(today, 1),
          'High',
          'writing',
          'Keep it under 300 words.',
        ],
        [
          'Record the demo video',
          isEdited ? 'Done' : 'Not started',
          addDays(today, 3),
          'Medium',
          'video',
        ],
        ['Update the pricing page', 'Not started', addDays(today, 5), 'Low', 'web, writing'],
        ['Brief the support team', 'Not started'],
        ['Choose a launch date', 'Done'],
        ...(isEdited ? [['Thank the beta testers', 'Not started']] : []),
      ],
    ),
    createDatabase(
      'Reading list',
      ['Book', 'Done', 'Author'],
      [
        ['Middlemarch', 'No', 'George Eliot'],
        ['Walden', 'Yes', 'Henry David Thoreau'],
      ],
    ),
  ];
}

/** Serves canned databases for every `getFakeNotionToken`, until that token is refused or revoked. */
export function createFakeNotion(): FakeNotion {
  const workspaces = new Map<string, Partial<FakeWorkspace>>();
  const today = toLocalDateTime(Date.now(), 'UTC').date;

  function updateWorkspace(token: string, update: Partial<FakeWorkspace>): void {
    workspaces.set(token, { ...workspaces.get(token), ...update });
  }

  function openWorkspace(token: string): ReturnType<typeof listCannedDatabases> {
    const { isRefused, isUnreachable, isEdited } = workspaces.get(token) ?? {};
    if (isUnreachable) throw new ServiceError('INTEGRATION_UNREACHABLE', 'The request timed out');
    if (isRefused || !token.startsWith(FAKE_NOTION_TOKEN_PREFIX)) {
      throw new ServiceError('INTEGRATION_REFUSED', 'The token is refused');
    }
    return listCannedDatabases(today, isEdited);
  }

  return {
    updateWorkspace,
    listDatabases: async (token) => openWorkspace(token).map(({ id, name }) => ({ id, name })),
    async listPages(token, { databaseId, cursor }) {
      const database = openWorkspace(token).find(({ id }) => id === databaseId);
      if (!database) throw new ServiceError('NOT_FOUND', `No database has id ${databaseId}`);
      const startIndex = Number(cursor);
      const endIndex = startIndex + PAGES_PER_BATCH;
      return {
        pages: database.pages.slice(startIndex, endIndex),
        nextCursor: endIndex < database.pages.length ? String(endIndex) : null,
      };
    },
    async revokeToken(token) {
      openWorkspace(token);
      updateWorkspace(token, { isRefused: true });
    },
  };
}
