import type { EntityName, Row } from '../model';
import { getParentKey, type RowKey } from '../rows';
import type { RowReader } from './storedRows';

/** Returns the user of a row that belongs to no project, and `null` for any other row. */
export function getAccountOwnerId(entity: EntityName, row: Row): string | null {
  switch (entity) {
    case 'user':
    case 'settings':
      return row.id;
    case 'template':
      return (row as Row<'template'>).ownerId;
    case 'focusSession':
    case 'savedPlace':
    case 'notification':
      return (row as Row<typeof entity>).userId;
    case 'project':
    case 'recurrence':
    case 'task':
    case 'subtask':
    case 'reminder':
      return null;
  }
}

/** Returns the users who can see a row. Every read and write permission derives from this. */
export function listViewerIds(reader: RowReader, { entity, id }: RowKey): readonly string[] {
  const row = reader.getRow(entity, id);
  if (!row) return [];
  if (entity === 'project') return (row as Row<'project'>).memberIds;
  if (entity === 'recurrence') {
    return reader
      .listRelated('tasksOfRecurrence', id)
      .flatMap((task) => listViewerIds(reader, { entity: 'task', id: task.id }));
  }

  const parentKey = getParentKey(entity, row);
  if (!parentKey) {
    const ownerId = getAccountOwnerId(entity, row);
    return ownerId ? [ownerId] : [];
  }
  const memberIds = listViewerIds(reader, parentKey);
  return entity === 'reminder'
    ? memberIds.filter((memberId) => memberId === (row as Row<'reminder'>).userId)
    : memberIds;
}

export function canSeeRow(reader: RowReader, userId: string, key: RowKey): boolean {
  return listViewerIds(reader, key).includes(userId);
}

/** Reports whether the row or one of its ancestors is a tombstone. */
export function isUnderTombstone(reader: RowReader, { entity, id }: RowKey): boolean {
  const row = reader.getRow(entity, id);
  if (!row || row.deleted) return true;
  const parentKey = getParentKey(entity, row);
  return parentKey !== null && isUnderTombstone(reader, parentKey);
}
