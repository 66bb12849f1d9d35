import {
  deriveId,
  sanitizeText,
  TASK_FIELD_GROUPS,
  type Change,
  type Task,
  type UpdateChange,
} from '../model';
import { writeChanges, type ChangeOrigin } from './applyChanges';
import { createRowWriter, getRow, type Rows } from './rowTables';

export function hashNotes(notes: string): string {
  return deriveId('notes', sanitizeText(notes));
}

export function pickFields<R extends object>(row: R, fieldNames: readonly string[]): Partial<R> {
  return Object.fromEntries(fieldNames.map((name) => [name, row[name as keyof R]])) as Partial<R>;
}

function prepareTaskUpdate(task: Task, change: UpdateChange<'task'>): UpdateChange<'task'> {
  const groupedFieldNames = TASK_FIELD_GROUPS.filter((group) =>
    group.some((name) => name in change.fields),
  ).flat();
  return {
    ...('notes' in change.fields && { notesBaseHash: hashNotes(task.notes) }),
    ...change,
    fields: { ...pickFields(task, groupedFieldNames), ...change.fields },
  };
}

/**
 * Adds what the sync protocol requires to an action's task updates: the current values of the other
 * fields in each `TASK_FIELD_GROUPS` entry, and `notesBaseHash` unless the action has set it.
 */
export function prepareChanges(
  rows: Rows,
  changes: readonly Change[],
  origin: ChangeOrigin,
): Change[] {
  const writer = createRowWriter(rows);
  return changes.map((change) => {
    if (change.entity !== 'task') return change;
    const task = getRow(writer.rows, 'task', change.id);
    writeChanges(writer, [change], origin);
    return task && change.operation === 'update' ? prepareTaskUpdate(task, change) : change;
  });
}
