import {
  buildCreate,
  buildUpdate,
  compareStrings,
  ENTITIES,
  ENTITY_NAMES,
  getParentKey,
  getRow,
  SERVER_CREATED_ENTITIES,
  isOpen,
  listRows,
  listSubtasks,
  pickFields,
  prepareChanges,
  toEpochMs,
  toInstant,
  type Change,
  type CreateFields,
  type EntityName,
  type Instant,
  type Mutation,
  type Row,
  type RowKey,
  type Rows,
  type Task,
} from '@nowlane/core';

type Replicas = { localRows: Rows; serverRows: Rows; userId: string };
type TimedChanges = { updatedAt: Instant; changes: Change[] };

function listWritableFieldNames(entity: EntityName): string[] {
  return Object.keys(ENTITIES[entity].schema.shape);
}

function listReferencedIds(row: Row): string[] {
  const references = pickFields(row, ['projectId', 'recurrenceId', 'taskId', 'defaultProjectId']);
  return Object.values(references).filter((id) => typeof id === 'string');
}

/** Returns the task and the project that contain `row`, innermost first. */
function listAncestorKeys(rows: Rows, entity: EntityName, row: Row | undefined): RowKey[] {
  const key = row && getParentKey(entity, row);
  return key ? [key, ...listAncestorKeys(rows, key.entity, getRow(rows, key.entity, key.id))] : [];
}

/** Reports whether the server has a tombstone that this device's copy will not revive. */
function hasFinalTombstone({ localRows, serverRows }: Replicas, { entity, id }: RowKey): boolean {
  const [row, serverRow] = [getRow(localRows, entity, id), getRow(serverRows, entity, id)];
  return !!serverRow?.deleted && (!row || row.deleted || row.updatedAt <= serverRow.updatedAt);
}

function buildRecreation(entity: EntityName, row: Row): Change {
  const fields = pickFields(row, listWritableFieldNames(entity));
  return buildCreate(entity, row.id, fields as CreateFields<EntityName>);
}

/** A tombstone is re-created too, or a device that has not pulled it would revive the row. */
function recreateRow(entity: EntityName, row: Row): TimedChanges[] {
  const create = buildRecreation(entity, row);
  const steps = [{ updatedAt: row.createdAt, changes: [create] }];
  if (entity === 'recurrence' || (row.updatedAt === row.createdAt && !row.deleted)) return steps;
  // Another device may re-create an older version first; only an update can replace that.
  const update = buildUpdate<EntityName>(entity, row.id, create.fields);
  return [...steps, { updatedAt: row.updatedAt, changes: [update] }];
}

/** A server row that was edited since the restore can still lack an earlier edit to another field. */
function resendDifference(entity: EntityName, row: Row, serverRow: Row): TimedChanges[] {
  const { id, updatedAt } = row;
  if (updatedAt === serverRow.updatedAt) return [];
  if (updatedAt < serverRow.updatedAt && serverRow.deleted) return [];
  const fieldNames = listWritableFieldNames(entity).filter(
    (name) =>
      JSON.stringify(row[name as keyof Row]) !== JSON.stringify(serverRow[name as keyof Row]),
  );
  if (fieldNames.length === 0) return [];
  return [{ updatedAt, changes: [buildUpdate(entity, id, pickFields(row, fieldNames))] }];
}

/** The server credits a completion to its sender, who may be another member's recovering device. */
function reclaimCompletion(task: Task, serverTask: Task, userId: string): TimedChanges[] {
  const { id, completedAt, completedById } = task;
  const hasWrongAttribution =
    completedById === userId &&
    serverTask.completedById !== userId &&
    serverTask.completedAt === completedAt;
  if (!hasWrongAttribution) return [];
  const updatedAt = toInstant(toEpochMs(serverTask.updatedAt) + 1);
  return [{ updatedAt, changes: [buildUpdate('task', id, { completedAt })] }];
}

function recoverRow(replicas: Replicas, entity: EntityName, row: Row): TimedChanges[] {
  const { localRows, serverRows, userId } = replicas;
  // Only the owner can change a project, and re-creating it would transfer its ownership.
  if (entity === 'project' && (row as Row<'project'>).ownerId !== userId) return [];
  const ancestorKeys = listAncestorKeys(localRows, entity, row);
  if (ancestorKeys.some((key) => hasFinalTombstone(replicas, key))) return [];

  const project = getRow(localRows, 'project', ancestorKeys.at(-1)?.id ?? null);
  if (project && project.ownerId !== userId && !getRow(serverRows, 'project', project.id)) {
    // The backup lacks the membership. The refusal of each open task offers the user a copy of it.
    if (entity !== 'task' || !isOpen(row as Task) || project.deleted) return [];
    const subtasks = listSubtasks(localRows, row.id);
    const changes = [
      buildRecreation(entity, row),
      ...subtasks.map((subtask) => buildRecreation('subtask', subtask)),
    ];
    return [{ updatedAt: row.createdAt, changes }];
  }

  const serverRow = getRow(serverRows, entity, row.id);
  if (serverRow) return resendDifference(entity, row, serverRow);
  return SERVER_CREATED_ENTITIES.includes(entity) ? [] : recreateRow(entity, row);
}

/**
 * Returns the mutations that give a restored database back what this device had pulled from it.
 * They carry the rows' original timestamps, in ascending order, because the server never lets one
 * device's timestamps decrease. Each concerns one row, so a refusal affects no other row.
 */
export function buildRecoveryMutations(replicas: Replicas, createId: () => string): Mutation[] {
  const { localRows, serverRows, userId } = replicas;
  const steps: TimedChanges[] = [];
  /** The instant from which a missing or deleted row can be referenced. */
  const availableAtById = new Map<string, Instant>();

  for (const entity of ENTITY_NAMES) {
    for (const row of listRows(localRows, entity)) {
      const referenceInstants = listReferencedIds(row).map((id) => availableAtById.get(id) ?? '');
      const rowSteps = recoverRow(replicas, entity, row).map(({ updatedAt, changes }) => ({
        updatedAt: referenceInstants.reduce((a, b) => (a > b ? a : b), updatedAt),
        changes,
      }));
      if (rowSteps[0] && getRow(serverRows, entity, row.id)?.deleted !== false) {
        availableAtById.set(row.id, rowSteps[0].updatedAt);
      }
      steps.push(...rowSteps);
    }
  }
  for (const task of listRows(localRows, 'task')) {
    const serverTask = getRow(serverRows, 'task', task.id);
    if (serverTask) steps.push(...reclaimCompletion(task, serverTask, userId));
  }

  return steps
    .map((step, index) => ({ ...step, index }))
    .sort((a, b) => compareStrings(a.updatedAt, b.updatedAt) || a.index - b.index)
    .map(({ updatedAt, changes }) => ({
      id: createId(),
      updatedAt,
      changes: prepareChanges(serverRows, changes, { userId, updatedAt }),
    }));
}
