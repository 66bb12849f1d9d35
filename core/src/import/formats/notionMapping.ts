import type { Table } from '../table';

export const MAPPED_FIELDS = [
  'title',
  'date',
  'status',
  'priority',
  'tags',
  'notes',
  'id',
] as const;

export type MappedField = (typeof MAPPED_FIELDS)[number];

/** The index of the column that supplies each field. */
export type ColumnMapping = Record<MappedField, number | null>;

/** Keys of the usual column names, the most specific first. */
const COLUMN_KEYS: Record<MappedField, string[]> = {
  title: ['taskname', 'name', 'title', 'task', 'todo', 'subject'],
  date: ['due', 'duedate', 'deadline', 'date', 'dates', 'dodate', 'when'],
  status: ['status', 'done', 'completed', 'complete', 'checkbox', 'state'],
  priority: ['priority', 'importance'],
  tags: ['tags', 'tag', 'labels', 'label', 'category', 'categories'],
  notes: ['notes', 'note', 'description', 'summary', 'details'],
  id: ['id', 'taskid'],
};

const UNAMBIGUOUS_TITLE_KEYS = ['taskname', 'name', 'title'];

/** One known name is not enough, because "Task" and "Done" are also common values. */
export function isNotionHeader(keys: string[]): boolean {
  const knownFields = MAPPED_FIELDS.filter((field) =>
    COLUMN_KEYS[field].some((key) => keys.includes(key)),
  );
  return knownFields.length >= 2 || UNAMBIGUOUS_TITLE_KEYS.includes(keys[0] ?? '');
}

export function proposeMapping({ columnIndexes }: Table): ColumnMapping {
  const mapping = Object.fromEntries(
    MAPPED_FIELDS.map((field) => [
      field,
      COLUMN_KEYS[field].flatMap((key) => columnIndexes.get(key) ?? [])[0] ?? null,
    ]),
  ) as ColumnMapping;
  // Notion exports the title property first, whatever its name.
  return { ...mapping, title: mapping.title ?? 0 };
}
