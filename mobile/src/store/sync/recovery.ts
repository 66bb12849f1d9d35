import {
  buildCreate,
  buildUpdate,
  compareStrings,
  ENTITIES,
  ENTITY_NAMES,
  getRow,
  listRows,
  pickFields,
  prepareChanges,
  type Change,
  type CreateFields,
  type EntityName,
  type Instant,
  type Mutation,
  type Row,
  type Rows,
} from '@nowlane/core';

type TimedChange = { updatedAt: Instant; change: Change };

function listWritableFieldNames(entity: EntityName): string[] {
  return Object.keys(ENTITIES[entity].schema.shape);
}

function listReferencedIds(row: Row): string[] {
  const references = pickFields(row, ['projectId', 'recurrenceId', 'taskId', 'defaultProjectId']);
  return Object.values(references).filter((id) => typeof id === 'string');
}

/** The server creates the other entities, and re-creating a project would transfer its ownership. */
function canRecreateRow(rows: Rows, entity: EntityName, row: Row, userId: string): boolean {
  if (row.deleted || entity === 'user' || entity === 'settings' || entity === 'notification')
    return false;
  if (entity === 'project') return (row as Row<'project'>).ownerId === userId;
  if (entity === 'subtask' || entity === 'reminder') {
    return getRow(rows, 'task', (row as Row<'subtask'>).taskId)?.deleted === false;
  }
  return true;
}

function buildDifference(entity: EntityName, localRow: Row, serverRow: Row): Change | null {
  const changedFieldNames = listWritableFieldNames(entity).filter(
    (name) =>
      JSON.stringify(localRow[name as keyof Row]) !== JSON.stringify(serverRow[name as keyof Row]),
  );
  return changedFieldNames.length > 0
    ? buildUpdate(entity, localRow.id, pickFields(localRow, changedFieldNames))
    : null;
}

/**
 * Returns the mutations that give a restored database back what this device had pulled from it.
 * They carry the rows' original timestamps, in ascending order, because the server never lets one
 * device's timestamps decrease. Each holds one row, so a refusal affects no other row.
 */
export function buildRecoveryMutations(
  localRows: Rows,
  serverRows: Rows,
  userId: string,
  createId: () => string,
): Mutation[] {
  const timedChanges: TimedChange[] = [];
  const recreatedAtById = new Map<string, Instant>();

  function addChange(row: Row, timestamp: Instant, change: Change): Instant {
    const referenceTimestamps = listReferencedIds(row).map((id) => recreatedAtById.get(id) ?? '');
    const updatedAt = referenceTimestamps.reduce((a, b) => (a > b ? a : b), timestamp);
    timedChanges.push({ updatedAt, change });
    return updatedAt;
  }

  for (const entity of ENTITY_NAMES) {
    for (const row of listRows(localRows, entity)) {
      const serverRow = getRow(serverRows, entity, row.id);
      if (serverRow) {
        const change =
          row.updatedAt > serverRow.updatedAt && buildDifference(entity, row, serverRow);
        if (change) addChange(row, row.updatedAt, change);
      } else if (canRecreateRow(localRows, entity, row, userId)) {
        const fields = pickFields(row, listWritableFieldNames(entity)) as CreateFields<EntityName>;
        recreatedAtById.set(
          row.id,
          addChange(row, row.createdAt, buildCreate(entity, row.id, fields)),
        );
        // Another device may re-create an older version first; only an update can replace that.
        if (row.updatedAt > row.createdAt && entity !== 'recurrence') {
          addChange(row, row.updatedAt, buildUpdate<EntityName>(entity, row.id, fields));
        }
      }
    }
  }

  return timedChanges
    .map((timedChange, index) => ({ ...timedChange, index }))
    .sort((a, b) => compareStrings(a.updatedAt, b.updatedAt) || a.index - b.index)
    .map(({ updatedAt, change }) => ({
      id: createId(),
      updatedAt,
      changes: prepareChanges(serverRows, [change], { userId, updatedAt }),
    }));
}
