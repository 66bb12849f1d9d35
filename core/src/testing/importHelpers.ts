import {
  getDefaultOptions,
  planImport,
  readImportFile,
  type ImportOptions,
  type ImportPreview,
} from '../import';
import type { EntityName, Task } from '../model';
import {
  compareByOrder,
  getRow,
  isTaskVisible,
  listReminders,
  listRows,
  listSubtasks,
  type AccountContext,
  type Rows,
} from '../rows';
import type { TestAccount } from './testAccount';

export type TestImportOptions = Partial<ImportOptions> & { name?: string; hasPro?: boolean };

const IDENTITY_FIELD_PATTERN = /^(id|.*(?<!external)Ids?|members|createdAt|updatedAt|deletedAt)$/;

export function planFileImport(
  context: AccountContext,
  content: string | Uint8Array,
  { name = 'Inbox.csv', ...options }: TestImportOptions = {},
): ImportPreview {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const source = readImportFile({ name, bytes });
  return planImport(context, source, { ...getDefaultOptions(source), hasPro: true, ...options });
}

export function importFile(
  account: TestAccount,
  content: string | Uint8Array,
  options?: TestImportOptions,
): ImportPreview {
  const preview = planFileImport(account.context, content, options);
  for (const step of preview.steps) account.commit(step);
  return preview;
}

export function listVisibleTasks(rows: Rows): Task[] {
  return listRows(rows, 'task')
    .filter((task) => isTaskVisible(rows, task))
    .sort(compareByOrder);
}

function omitIdentity(row: object | undefined): object {
  const entries = Object.entries(row ?? {}).filter(([name]) => !IDENTITY_FIELD_PATTERN.test(name));
  return Object.fromEntries(entries.sort());
}

function sortByJson(values: readonly object[]): unknown[] {
  return values
    .map((value) => JSON.stringify(value))
    .sort()
    .map((json) => JSON.parse(json));
}

/** Returns an account's visible content without ids or timestamps, so that accounts can be compared. */
export function getAccountContent(rows: Rows): Record<string, unknown[]> {
  const flatEntities: EntityName[] = ['settings', 'project', 'template', 'savedPlace'];
  const tasks = listVisibleTasks(rows);
  return {
    ...Object.fromEntries(
      flatEntities.map((entity) => [
        entity,
        sortByJson(
          listRows(rows, entity)
            .filter(({ deleted }) => !deleted)
            .map(omitIdentity),
        ),
      ]),
    ),
    task: sortByJson(
      tasks.map((task) => ({
        ...omitIdentity(task),
        projectName: getRow(rows, 'project', task.projectId)?.name,
        rule: omitIdentity(getRow(rows, 'recurrence', task.recurrenceId)),
        seriesLength: tasks.filter(({ seriesId }) => seriesId && seriesId === task.seriesId).length,
        subtasks: listSubtasks(rows, task.id).map(omitIdentity),
        reminders: sortByJson(listReminders(rows, task.id).map(omitIdentity)),
      })),
    ),
    focusSession: sortByJson(
      listRows(rows, 'focusSession')
        .filter(({ deleted }) => !deleted)
        .map((session) => ({
          ...omitIdentity(session),
          taskTitle: getRow(rows, 'task', session.taskId)?.title,
        })),
    ),
  };
}
