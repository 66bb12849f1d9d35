import type { Change } from '../model';
import { createProject } from '../projects';
import {
  getVisibleTask,
  runActions,
  runForEach,
  type AccountContext,
  type ActionContext,
  type Rows,
} from '../rows';
import { getNextOrder } from '../tasks';
import {
  appendRevision,
  createSourceId,
  deriveUnusedId,
  findImportedTask,
  listImportedTasks,
} from './externalId';
import { fitTask } from './fitTask';
import type { ImportedTask, ReadResult } from './importedTask';
import type { ImportPlan, ImportWarning, SampleTask } from './importPlan';
import { findPrivateProject, SAMPLE_TASK_COUNT, splitIntoBatches } from './planning';
import { insertImportedTask, updateImportedTask } from './writeTask';

type TaskPlanOptions = {
  format: string;
  includeCompleted: boolean;
  includeDeleted: boolean;
  /** Whether a changed row updates the task that an earlier import created. */
  updatesExisting: boolean;
};

type Entry = {
  task: ImportedTask;
  sourceId: string;
  externalId: string;
  state: 'new' | 'changed' | 'existing';
};

function matchTasks(
  context: AccountContext,
  tasks: readonly ImportedTask[],
  { format, updatesExisting }: TaskPlanOptions,
): Entry[] {
  const keyCounts = new Map<string, number>();
  return tasks.map((task) => {
    const index = keyCounts.get(task.key) ?? 0;
    keyCounts.set(task.key, index + 1);
    const sourceId = createSourceId(format, task.key, index);
    const externalId = updatesExisting ? appendRevision(sourceId, task) : sourceId;
    // A row that was copied in a spreadsheet repeats the `originalId` of another task.
    const original =
      index === 0 ? getVisibleTask(context.rows, task.originalId ?? null) : undefined;
    const stored = original ?? findImportedTask(context, sourceId);
    if (!stored) return { task, sourceId, externalId, state: 'new' };
    const isChanged = updatesExisting && stored.externalId !== externalId;
    return { task, sourceId, externalId, state: isChanged ? 'changed' : 'existing' };
  });
}

/** An earlier import of which no task is left was undone or discarded, so its rows count as new. */
function findDeletedEntries(context: AccountContext, entries: readonly Entry[]): Set<Entry> {
  const newEntries = entries.filter(({ state }) => state === 'new');
  if (newEntries.length === entries.length) return new Set();
  return new Set(
    newEntries.filter(({ sourceId }) => listImportedTasks(context, sourceId).length > 0),
  );
}

function listMissingProjectNames(rows: Rows, entries: readonly Entry[]): string[] {
  const namesByKey = new Map(
    entries
      .filter(({ state }) => state === 'new')
      .map(({ task }) => [task.projectName.toLowerCase(), task.projectName]),
  );
  return Array.from(namesByKey.values()).filter((name) => !findPrivateProject(rows, name));
}

/** Looks each task up again, because a sync can deliver it between the preview and this step. */
function writeTasks(context: ActionContext, entries: readonly Entry[]): Change[] {
  const firstOrder = getNextOrder(context.rows);
  return entries.flatMap(({ task, sourceId, externalId, state }, index) => {
    const stored = findImportedTask(context, sourceId);
    if (state === 'changed')
      return stored ? updateImportedTask(context, stored, task, externalId) : [];
    const project = findPrivateProject(context.rows, task.projectName);
    if (stored || !project) return [];
    return insertImportedTask(context, task, {
      id: deriveUnusedId(context, 'task', sourceId),
      projectId: project.id,
      externalId,
      order: firstOrder + index,
    });
  });
}

function writeBatch(context: ActionContext, entries: readonly Entry[]): Change[] {
  const projectDrafts = listMissingProjectNames(context.rows, entries).map((name) => ({
    id: deriveUnusedId(context, 'project', name.toLowerCase()),
    name,
  }));
  return runActions(context, [
    (current) => runForEach(current, projectDrafts, createProject),
    (current) => writeTasks(current, entries),
  ]);
}

function toSampleTask({ task: { title, projectName, due, recurrence } }: Entry): SampleTask {
  return {
    title,
    projectName,
    dueAt: null,
    dueDate: null,
    ...due,
    isRecurring: recurrence !== null,
  };
}

function toSkippedWarning({ projectName, rowNumber, notes }: ImportedTask): ImportWarning {
  return { code: 'rowSkipped', title: projectName, rowNumber, value: notes };
}

export function planTasks(
  context: AccountContext,
  { tasks, warnings }: ReadResult,
  options: TaskPlanOptions,
): ImportPlan {
  tasks.forEach(fitTask);
  const allEntries = matchTasks(
    context,
    tasks.filter(({ title }) => title),
    options,
  );
  const deletedEntries = findDeletedEntries(context, allEntries);
  const entries = allEntries.filter(
    (entry) => options.includeDeleted || !deletedEntries.has(entry),
  );
  const writtenEntries = entries.filter(
    ({ state, task }) =>
      state === 'changed' ||
      (state === 'new' && (options.includeCompleted || task.status !== 'done')),
  );
  const newEntries = writtenEntries.filter(({ state }) => state === 'new');

  return {
    counts: {
      newTasks: newEntries.length,
      updatedTasks: writtenEntries.length - newEntries.length,
      existingTasks: entries.filter(({ state }) => state === 'existing').length,
      subtasks: newEntries.reduce((count, { task }) => count + task.subtasks.length, 0),
      projects: listMissingProjectNames(context.rows, newEntries).length,
      otherRows: 0,
    },
    sampleTasks: writtenEntries.slice(0, SAMPLE_TASK_COUNT).map(toSampleTask),
    warnings: [
      ...warnings,
      ...tasks.filter(({ title }) => !title).map(toSkippedWarning),
      ...writtenEntries.flatMap(({ task }) => task.warnings),
    ],
    completedCount: entries.filter(({ state, task }) => state === 'new' && task.status === 'done')
      .length,
    deletedCount: deletedEntries.size,
    hasOtherSettings: false,
    steps: splitIntoBatches(writtenEntries).map((batch) => (current) => writeBatch(current, batch)),
  };
}
