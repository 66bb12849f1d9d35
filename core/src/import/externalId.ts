// `Task.externalId` is the id of the task's source row. For a source whose re-import updates tasks,
// a space and the source's revision follow: one short hash per field group, as last imported.
import { deriveId, type Task } from '../model';
import {
  compareByCreation,
  createRowIndex,
  getRow,
  isTaskVisible,
  type AccountContext,
} from '../rows';
import type { ImportedTask } from './importedTask';

/** The order is part of the stored format. */
const REVISION_FIELDS = [
  'title',
  'notes',
  'status',
  'priority',
  'tags',
  'due',
  'plannedStart',
] as const;
const HASH_LENGTH = 8;

export type RevisionField = (typeof REVISION_FIELDS)[number];

const tasksBySourceId = createRowIndex(
  'task',
  ({ externalId }) => externalId?.split(' ', 1) ?? [],
  compareByCreation,
);

function hashValue(value: unknown): string {
  const isEmpty = !value || (Array.isArray(value) && value.length === 0);
  return isEmpty ? '0' : deriveId(JSON.stringify(value)).slice(0, HASH_LENGTH);
}

/** @param index Counts the earlier tasks of the source that have the same `key`. */
export function createSourceId(format: string, key: string, index: number): string {
  return `${format}:${deriveId(JSON.stringify([key, index]))}`;
}

export function appendRevision(sourceId: string, task: ImportedTask): string {
  return [sourceId, ...REVISION_FIELDS.map((field) => hashValue(task[field]))].join(' ');
}

/** Returns whether the source had `value` in `field` when `task` was last imported. */
export function matchesRevision(task: Task, field: RevisionField, value: unknown): boolean {
  return task.externalId?.split(' ')[REVISION_FIELDS.indexOf(field) + 1] === hashValue(value);
}

/** Includes deleted tasks. Excludes the imports of other members, whose files can have equal rows. */
export function listImportedTasks({ rows, userId }: AccountContext, sourceId: string): Task[] {
  return tasksBySourceId.getRows(rows, sourceId).filter(({ creatorId }) => creatorId === userId);
}

export function findImportedTask(context: AccountContext, sourceId: string): Task | undefined {
  return listImportedTasks(context, sourceId).find((task) => isTaskVisible(context.rows, task));
}

/**
 * Returns the first id derived from `key` that no row has. Two offline devices that import the same
 * file derive the same ids, so the server merges their creates.
 */
export function deriveUnusedId(
  { rows, userId }: AccountContext,
  entity: 'project' | 'task',
  key: string,
): string {
  let id = deriveId('import', userId, entity, key);
  while (getRow(rows, entity, id)) id = deriveId('import', id);
  return id;
}
