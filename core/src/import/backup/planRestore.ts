import { endSessionAt } from '../../focus';
import {
  buildCreate,
  buildUpdate,
  type Change,
  type CreateFields,
  type EntityName,
} from '../../model';
import { buildDiff, getRow, getVisibleTask, type AccountContext, type Rows } from '../../rows';
import { resolveAssigneeId } from '../../tasks/taskFields';
import { toInstant, type Instant } from '../../time';
import type { ImportPlan, ImportWarning } from '../importPlan';
import { SAMPLE_TASK_COUNT, splitIntoBatches } from '../planning';
import type { Backup, BackupRow } from './backupFile';
import { remapBackup } from './remapBackup';

type RestoreOptions = { includeSettings: boolean; hasPro: boolean };

function buildRowCreate<E extends EntityName>(entity: E, { id, ...fields }: BackupRow<E>): Change {
  return buildCreate(entity, id, fields as object as CreateFields<E>);
}

function listMissingRows<R extends { id: string }>(
  rows: Rows,
  entity: EntityName,
  list: readonly R[],
): R[] {
  return list.filter(({ id }) => getRow(rows, entity, id)?.deleted !== false);
}

function createMissingRows<E extends EntityName>(
  rows: Rows,
  entity: E,
  list: readonly BackupRow<E>[],
): Change[] {
  return listMissingRows(rows, entity, list).map((row) => buildRowCreate(entity, row));
}

/** A deleted project is updated, because a `create` would reset its members. */
function restoreProjects(rows: Rows, { projects }: Backup): Change[] {
  return listMissingRows(rows, 'project', projects).map(({ id, ...fields }) =>
    getRow(rows, 'project', id)
      ? buildUpdate('project', id, fields)
      : buildCreate('project', id, fields),
  );
}

function restoreSettings(
  { rows, userId }: AccountContext,
  { settings: { id, ...fields } }: Backup,
): Change[] {
  const stored = getRow(rows, 'settings', userId);
  return stored ? buildDiff('settings', stored, fields) : [];
}

/** A reminder whose time has passed raises no late alert. */
function suppressPastAlerts(reminder: BackupRow<'reminder'>, now: Instant): BackupRow<'reminder'> {
  const { fireAt, snoozedUntil, handledAt } = reminder;
  return {
    ...reminder,
    ...(fireAt && fireAt < now && { sent: true, handledAt: handledAt ?? now }),
    ...(snoozedUntil && snoozedUntil < now && { snoozedUntil: null }),
  };
}

function canKeepAssignee(
  { rows, userId }: AccountContext,
  { projectId, assigneeId }: BackupRow<'task'>,
): boolean {
  return assigneeId === userId || resolveAssigneeId(rows, projectId, assigneeId) === assigneeId;
}

/** Returns the changes of each missing task, preceded by its rule and keyed by the task's id. */
function restoreTasks(context: AccountContext, backup: Backup): Map<string, Change[]> {
  const { rows } = context;
  const pendingRules = new Map<string | null, Change>(
    createMissingRows(rows, 'recurrence', backup.recurrences).map((change) => [change.id, change]),
  );
  const tasks = listMissingRows(rows, 'task', backup.tasks);
  const projectIds = new Map<string | null, string>(
    tasks.map(({ id, projectId }) => [id, projectId]),
  );

  return new Map(
    tasks.map((task) => {
      const { id, predecessorId, recurrenceId } = task;
      const ruleChange = pendingRules.get(recurrenceId);
      pendingRules.delete(recurrenceId);
      const assigneeId = canKeepAssignee(context, task) ? task.assigneeId : null;
      // The server creates a successor in its predecessor's project, so a moved one is linked later.
      const predecessorProjectId =
        projectIds.get(predecessorId) ?? getRow(rows, 'task', predecessorId)?.projectId;
      const changes =
        predecessorId && predecessorProjectId !== task.projectId
          ? [
              buildRowCreate('task', { ...task, assigneeId, predecessorId: null }),
              buildUpdate('task', id, { predecessorId }),
            ]
          : [buildRowCreate('task', { ...task, assigneeId })];
      return [id, ruleChange ? [ruleChange, ...changes] : changes];
    }),
  );
}

/** Returns the creates of every entity but projects, rules and tasks. */
function restoreOtherRows({ rows, now }: AccountContext, backup: Backup): Change[] {
  const reminders = backup.reminders.map((reminder) =>
    suppressPastAlerts(reminder, toInstant(now)),
  );
  const sessions = backup.focusSessions.map((session) =>
    session.endedAt ? session : { ...session, ...endSessionAt(session, backup.exportedAt) },
  );
  return [
    ...createMissingRows(rows, 'subtask', backup.subtasks),
    ...createMissingRows(rows, 'reminder', reminders),
    ...createMissingRows(rows, 'focusSession', sessions),
    ...createMissingRows(rows, 'template', backup.templates),
    ...createMissingRows(rows, 'savedPlace', backup.savedPlaces),
  ];
}

/** Returns the name of a row that the server inserts only under a plan. Reviving one needs none. */
function getProRowName(rows: Rows, { entity, id, fields }: Change): string | null {
  if (getRow(rows, entity, id)) return null;
  if (entity === 'template') return fields.name ?? '';
  return entity === 'reminder' && fields.type === 'location' ? (fields.placeName ?? '') : null;
}

/** Adds the rows of `sourceBackup` that the account lacks or has deleted. Live rows stay as they are. */
export function planRestore(
  context: AccountContext,
  sourceBackup: Backup,
  options: RestoreOptions,
): ImportPlan {
  const { rows } = context;
  const backup = remapBackup(context, sourceBackup);
  const projectChanges = restoreProjects(rows, backup);
  const changesByTask = restoreTasks(context, backup);
  const settingsChanges = restoreSettings(context, backup);
  const warnings: ImportWarning[] = [
    ...backup.tasks
      .filter((task) => changesByTask.has(task.id) && !canKeepAssignee(context, task))
      .map(({ title }) => ({ code: 'assigneeRemoved', title }) as const),
    ...listMissingRows(rows, 'notification', backup.notifications).map(
      ({ title }) => ({ code: 'inboxSkipped', title }) as const,
    ),
  ];

  // Pro rows get steps of their own: the server can refuse them although `hasPro` was true here.
  const proChanges: Change[] = [];
  const independentChanges: Change[] = [];
  const counts = { subtasks: 0, otherRows: 0 };
  for (const change of restoreOtherRows(context, backup)) {
    const proRowName = getProRowName(rows, change);
    if (proRowName !== null && !options.hasPro) {
      warnings.push({ code: 'planRequired', title: proRowName });
      continue;
    }
    const isChild = change.entity === 'subtask' || change.entity === 'reminder';
    const taskChanges = isChild ? changesByTask.get(change.fields.taskId ?? '') : undefined;
    (proRowName === null ? (taskChanges ?? independentChanges) : proChanges).push(change);
    counts[change.entity === 'subtask' ? 'subtasks' : 'otherRows']++;
  }

  const newTasks = backup.tasks.filter(({ id }) => !getVisibleTask(rows, id));
  const projectNames = new Map(backup.projects.map(({ id, name }) => [id, name]));
  const batches = [
    ...splitIntoBatches(projectChanges),
    ...splitIntoBatches(options.includeSettings ? settingsChanges : []),
    ...splitIntoBatches(Array.from(changesByTask.values())).map((batch) => batch.flat()),
    ...splitIntoBatches(independentChanges),
    ...splitIntoBatches(proChanges),
  ];
  return {
    counts: {
      ...counts,
      newTasks: newTasks.length,
      updatedTasks: 0,
      existingTasks: backup.tasks.length - newTasks.length,
      projects: projectChanges.length,
    },
    sampleTasks: newTasks
      .slice(0, SAMPLE_TASK_COUNT)
      .map(({ title, projectId, dueAt, dueDate, recurrenceId }) => ({
        title,
        projectName: projectNames.get(projectId) ?? '',
        dueAt,
        dueDate,
        isRecurring: recurrenceId !== null,
      })),
    warnings,
    completedCount: 0,
    deletedCount: 0,
    hasOtherSettings: settingsChanges.length > 0,
    steps: batches.map((changes) => () => changes),
  };
}
