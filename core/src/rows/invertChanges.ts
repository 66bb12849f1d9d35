import { buildUpdate, type Change } from '../model';
import { hashNotes, pickFields } from './prepareChanges';
import { getRow, type Rows } from './rowTables';

/** Returns the changes that undo `changes`. `rows` is the snapshot from before `changes`. */
export function invertChanges(rows: Rows, changes: readonly Change[]): Change[] {
  const createdIds = new Set<string>();
  const inverseChanges: Change[] = [];

  for (const { entity, id, operation, fields } of changes) {
    const row = getRow(rows, entity, id);
    if (operation === 'update') {
      if (!row || createdIds.has(id)) continue;
      inverseChanges.push({
        ...buildUpdate(entity, id, pickFields(row, Object.keys(fields))),
        ...('notes' in fields && { notesBaseHash: hashNotes(fields.notes ?? '') }),
      });
    } else if (entity !== 'recurrence' && (!row || row.deleted)) {
      createdIds.add(id);
      // The parent's tombstone hides its children, and a successor that is not deleted retains them.
      const isChild = entity === 'subtask' || entity === 'reminder';
      if (isChild && createdIds.has(fields.taskId)) continue;
      inverseChanges.push({
        ...buildUpdate(entity, id, { deleted: true }),
        ...(entity === 'task' && Boolean(fields.predecessorId) && { ifUnedited: true }),
      });
    }
  }
  return inverseChanges.reverse();
}
