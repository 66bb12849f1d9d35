import assert from 'node:assert';
import {
  compareByCreation,
  ENTITY_NAMES,
  getRow,
  isOpen,
  listRows,
  type EntityName,
  type Rows,
} from '@nowlane/core';
import type { History } from './history';
import type { SimulatedDevice } from './simulatedDevice';

/** Omits rules that no visible task references; a device keeps those, and no screen shows them. */
function listComparableRows(rows: Rows) {
  const ruleIds = new Set(listRows(rows, 'task').map(({ recurrenceId }) => recurrenceId));
  return ENTITY_NAMES.flatMap((entity) =>
    listRows(rows, entity)
      .filter(({ id }) => entity !== 'recurrence' || ruleIds.has(id))
      .sort(compareByCreation),
  );
}

/** @param freshDevices One new device per user; together they hold everything that the server has. */
export function assertInvariants(
  history: History,
  devices: SimulatedDevice[],
  freshDevices: SimulatedDevice[],
) {
  function listServerRows<E extends EntityName>(entity: E) {
    return freshDevices.flatMap(({ rows }) => listRows(rows, entity));
  }
  const tasksById = new Map(listServerRows('task').map((task) => [task.id, task]));
  const conflictTexts = new Set(listServerRows('notification').map(({ body }) => body));

  for (const { userId, rows, replica } of devices) {
    assert.equal(replica.outbox.length, 0, 'Stuck queue');
    const freshRows = freshDevices.find((device) => device.userId === userId).rows;
    assert.deepEqual(listComparableRows(rows), listComparableRows(freshRows), 'Divergence');
    for (const { id, taskId } of listRows(rows, 'subtask')) {
      assert(getRow(rows, 'task', taskId), `Leak: subtask ${id} without its task`);
    }
  }

  for (const { device, mutation } of history.edits.filter(({ isDurable }) => isDurable)) {
    const isReported = device.replica.refusals.some(({ mutationId }) => mutationId === mutation.id);
    assert(
      history.results.get(mutation.id)?.status === 200 || isReported,
      `Lost edit: mutation ${mutation.id}`,
    );
  }

  const taskChanges = history
    .listAcceptedEdits()
    .flatMap(({ mutation, rowsBefore }) =>
      mutation.changes
        .filter(({ entity }) => entity === 'task')
        .map((change) => ({ ...change, before: getRow(rowsBefore, 'task', change.id) })),
    );
  const updates = taskChanges.filter(({ operation }) => operation === 'update');
  const replacedNotes = new Set(
    updates.filter(({ fields }) => fields.notes).map(({ before }) => before.notes),
  );

  for (const { id, ifUnedited } of taskChanges) {
    // The Undo of a refused completion names a successor that never existed.
    assert(ifUnedited || tasksById.has(id), `Lost edit: task ${id} is missing`);
  }
  for (const { id, fields, before } of updates) {
    const task = tasksById.get(id);
    if (fields.title)
      assert.notEqual(task.title, before.title, 'Lost edit: a replaced title returned');
    if ((fields.title || fields.notes) && task.seriesId)
      assert(!task.deleted, `Lost edit: edited instance ${id} was deleted`);
    if (fields.notes) {
      const isRetained = task.notes === fields.notes || conflictTexts.has(fields.notes);
      assert(isRetained || replacedNotes.has(fields.notes), `Lost edit: notes "${fields.notes}"`);
    }
  }

  const instances = Array.from(tasksById.values()).filter(({ seriesId }) => seriesId);
  const openSeriesIds = new Set(
    instances.filter((task) => !task.deleted && isOpen(task)).map(({ seriesId }) => seriesId),
  );
  for (const { seriesId } of instances)
    assert(openSeriesIds.has(seriesId), `Ended series: ${seriesId}`);
}
