import * as z from 'zod';
import {
  ENTITIES,
  idSchema,
  instantSchema,
  type EntityName,
  type Row,
  type WritableFields,
} from '../../model';
import {
  compareByCreation,
  getRow,
  isTaskVisible,
  listRows,
  type AccountContext,
} from '../../rows';
import { toInstant } from '../../time';
import { ImportError } from '../importError';
import { validateJson } from '../parseJson';

const FORMAT_VERSION = 1;

/** Server-owned fields are exported for the reader's information, and are never imported. */
export type BackupRow<E extends EntityName> = WritableFields<E> & { id: string };

/** A field that the file lacks takes its default, so a field can be added within a format version. */
function createRowSchema<E extends EntityName>(entity: E): z.ZodType<BackupRow<E>> {
  const { schema, defaults }: { schema: z.ZodObject; defaults: object } = ENTITIES[entity];
  const rowSchema: z.ZodType = z.preprocess(
    (row) => ({ ...defaults, ...(row as object), deleted: false }),
    schema.extend({ id: idSchema }),
  );
  return rowSchema as z.ZodType<BackupRow<E>>;
}

const backupSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: instantSchema,
  user: z.object({ id: idSchema }),
  settings: createRowSchema('settings'),
  projects: z.array(createRowSchema('project')),
  recurrences: z.array(createRowSchema('recurrence')),
  tasks: z.array(createRowSchema('task')),
  subtasks: z.array(createRowSchema('subtask')),
  reminders: z.array(createRowSchema('reminder')),
  focusSessions: z.array(createRowSchema('focusSession')),
  templates: z.array(createRowSchema('template')),
  savedPlaces: z.array(createRowSchema('savedPlace')),
  notifications: z.array(z.object({ id: idSchema, title: z.string() })),
});

export type Backup = z.output<typeof backupSchema>;

/** Returns the path of the first row that contradicts itself or refers to a row that is missing. */
function findInconsistentRow(backup: Backup): string | undefined {
  const projectIds = new Set(backup.projects.map(({ id }) => id));
  const ruleIds = new Set([null, ...backup.recurrences.map(({ id }) => id)]);
  const taskIds = new Set(backup.tasks.map(({ id }) => id));
  return Object.entries({
    tasks: backup.tasks.findIndex(
      (task) =>
        !projectIds.has(task.projectId) ||
        !ruleIds.has(task.recurrenceId) ||
        (task.dueAt && task.dueDate),
    ),
    subtasks: backup.subtasks.findIndex(({ taskId }) => !taskIds.has(taskId)),
    reminders: backup.reminders.findIndex(({ taskId }) => !taskIds.has(taskId)),
  })
    .find(([, index]) => index >= 0)
    ?.join('.');
}

export function parseBackup(json: { formatVersion: unknown }): Backup {
  if (typeof json.formatVersion === 'number' && json.formatVersion > FORMAT_VERSION)
    throw new ImportError('newerVersion');
  const backup = validateJson(backupSchema, json);
  const location = findInconsistentRow(backup);
  if (location) throw new ImportError('invalidValue', { location });
  return backup;
}

/** Returns every row that the user can see, except deleted ones. */
export function exportJson({ rows, userId, settings, now }: AccountContext): string {
  function listLiveRows<E extends EntityName>(entity: E): Row<E>[] {
    return listRows(rows, entity)
      .filter(({ deleted }) => !deleted)
      .sort(compareByCreation);
  }

  const tasks = listLiveRows('task').filter((task) => isTaskVisible(rows, task));
  const taskIds = new Set(tasks.map(({ id }) => id));
  const ruleIds = new Set(tasks.map(({ recurrenceId }) => recurrenceId));
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    exportedAt: toInstant(now),
    user: getRow(rows, 'user', userId) ?? { id: userId },
    settings: { ...settings, id: userId },
    projects: listLiveRows('project'),
    recurrences: listLiveRows('recurrence').filter(({ id }) => ruleIds.has(id)),
    tasks,
    subtasks: listLiveRows('subtask').filter(({ taskId }) => taskIds.has(taskId)),
    reminders: listLiveRows('reminder').filter(({ taskId }) => taskIds.has(taskId)),
    focusSessions: listLiveRows('focusSession'),
    templates: listLiveRows('template'),
    savedPlaces: listLiveRows('savedPlace'),
    notifications: listLiveRows('notification'),
  } satisfies Backup);
}
