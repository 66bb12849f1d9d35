// Row ids are unique across a server. A row keeps its id only if this account still has that row;
// any other id could belong to someone else, so it is replaced by one derived from the user's id.
// The derivation is deterministic, which makes a second import find the rows of the first.
import { deriveId, getSuccessorId, type EntityName, type Row } from '../../model';
import { getRow, type AccountContext } from '../../rows';
import { findPrivateProject } from '../planning';
import type { Backup, BackupRow } from './backupFile';

type IdMap = Map<string | null, string>;

function deriveCopyId({ userId }: AccountContext, id: string): string {
  return deriveId('restore', userId, id);
}

/**
 * @param isUsable Whether an existing row of the account can stand for the backup's row.
 * @param copyId The preferred id if `sourceId` cannot be kept.
 */
function resolveId<E extends EntityName>(
  context: AccountContext,
  entity: E,
  sourceId: string,
  isUsable: (row: Row<E>) => boolean = () => true,
  copyId?: string,
): string {
  const row = getRow(context.rows, entity, sourceId);
  if (row && isUsable(row)) return sourceId;
  const id = copyId ?? deriveCopyId(context, sourceId);
  return getRow(context.rows, entity, id) ? resolveId(context, entity, id, isUsable) : id;
}

/** An unknown project merges into one of the same name, such as a new account's "Personal". */
function mapProjectIds(context: AccountContext, { projects }: Backup): IdMap {
  const { rows, userId } = context;
  const ids: IdMap = new Map(
    projects.map(({ id }) => [
      id,
      resolveId(context, 'project', id, (row) => !row.deleted || row.ownerId === userId),
    ]),
  );
  const usedIds = new Set(ids.values());
  for (const { id, name, archived } of projects) {
    if (archived || getRow(rows, 'project', ids.get(id) ?? null)) continue;
    const target = findPrivateProject(rows, name);
    if (!target || usedIds.has(target.id)) continue;
    ids.set(id, target.id);
    usedIds.add(target.id);
  }
  return ids;
}

/** Returns `tasks` with each instance of a series directly after its predecessor. */
function sortBySeries(tasks: readonly BackupRow<'task'>[]): BackupRow<'task'>[] {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const successorsById = new Map<string, BackupRow<'task'>>();
  const firstInstances: BackupRow<'task'>[] = [];
  for (const task of tasksById.values()) {
    const { id, predecessorId } = task;
    const isSuccessor =
      predecessorId && tasksById.has(predecessorId) && getSuccessorId(predecessorId) === id;
    if (isSuccessor) successorsById.set(predecessorId, task);
    else firstInstances.push({ ...task, predecessorId: null });
  }
  return firstInstances.flatMap((first) => {
    const series = [first];
    for (let task = successorsById.get(first.id); task; task = successorsById.get(task.id))
      series.push(task);
    return series;
  });
}

/** The copy of a successor is the successor of the copy, so completing and reopening work on it. */
function mapTaskIds(
  context: AccountContext,
  sortedTasks: readonly BackupRow<'task'>[],
  projectIds: IdMap,
): IdMap {
  const restoredProjectIds = new Set(projectIds.values());
  function isInUsableProject({ projectId }: Row<'task'>): boolean {
    return (
      restoredProjectIds.has(projectId) ||
      getRow(context.rows, 'project', projectId)?.deleted === false
    );
  }

  const ids: IdMap = new Map();
  for (const task of sortedTasks) {
    const predecessorId = ids.get(task.predecessorId);
    ids.set(
      task.id,
      resolveId(
        context,
        'task',
        task.id,
        isInUsableProject,
        predecessorId && getSuccessorId(predecessorId),
      ),
    );
  }
  return ids;
}

/** Returns `backup` with the ids that its rows have, or will have, in this account. */
export function remapBackup(context: AccountContext, backup: Backup): Backup {
  const sortedTasks = sortBySeries(backup.tasks);
  const projectIds = mapProjectIds(context, backup);
  const taskIds = mapTaskIds(context, sortedTasks, projectIds);
  const ruleIds: IdMap = new Map(
    backup.recurrences.map(({ id }) => [id, resolveId(context, 'recurrence', id)]),
  );
  // Restored instances join the series of those that the account still has.
  const seriesIds: IdMap = new Map();
  for (const { id, seriesId } of sortedTasks) {
    const storedSeriesId = getRow(context.rows, 'task', taskIds.get(id) ?? null)?.seriesId;
    if (seriesId && storedSeriesId) seriesIds.set(seriesId, storedSeriesId);
  }

  function remapTask(task: BackupRow<'task'>): BackupRow<'task'> {
    const { seriesId, assigneeId } = task;
    const id = taskIds.get(task.id) ?? task.id;
    const predecessorId = taskIds.get(task.predecessorId);
    return {
      ...task,
      id,
      projectId: projectIds.get(task.projectId) ?? task.projectId,
      assigneeId: assigneeId === backup.user.id ? context.userId : assigneeId,
      recurrenceId: ruleIds.get(task.recurrenceId) ?? null,
      seriesId:
        seriesId &&
        (seriesIds.get(seriesId) ?? taskIds.get(seriesId) ?? deriveCopyId(context, seriesId)),
      predecessorId: predecessorId && getSuccessorId(predecessorId) === id ? predecessorId : null,
    };
  }

  function remapChild<R extends { id: string; taskId: string }>(
    entity: 'subtask' | 'reminder',
    child: R,
  ): R {
    const taskId = taskIds.get(child.taskId) ?? child.taskId;
    return {
      ...child,
      taskId,
      id: resolveId(context, entity, child.id, (row) => row.taskId === taskId),
    };
  }

  function remapRow<R extends { id: string }>(entity: EntityName, row: R): R {
    return { ...row, id: resolveId(context, entity, row.id) };
  }

  return {
    ...backup,
    settings: {
      ...backup.settings,
      defaultProjectId:
        projectIds.get(backup.settings.defaultProjectId) ?? context.settings.defaultProjectId,
    },
    projects: backup.projects.map((row) => ({ ...row, id: projectIds.get(row.id) ?? row.id })),
    recurrences: backup.recurrences.map((row) => ({ ...row, id: ruleIds.get(row.id) ?? row.id })),
    tasks: sortedTasks.map(remapTask),
    subtasks: backup.subtasks.map((row) => remapChild('subtask', row)),
    reminders: backup.reminders.map((row) => remapChild('reminder', row)),
    focusSessions: backup.focusSessions.map((row) =>
      remapRow('focusSession', { ...row, taskId: taskIds.get(row.taskId) ?? null }),
    ),
    templates: backup.templates.map((row) => remapRow('template', row)),
    savedPlaces: backup.savedPlaces.map((row) => remapRow('savedPlace', row)),
  };
}
