import {
  buildCreate,
  buildUpdate,
  deriveId,
  LIMITS,
  type Change,
  type Task,
  type UpdateFields,
} from '../model';
import { getOccurrence, getUpcomingOccurrence } from '../recurrence';
import { getNewReminderTiming, getRelativeFireAt } from '../reminders';
import { buildDiff, runActions, type Action, type ActionContext } from '../rows';
import { getDeadline, setDeadline, setPlannedStart, setStatus, type DueFields } from '../tasks';
import {
  buildRuleCreate,
  getBlockFields,
  getOccurrenceDueFields,
  joinParagraphs,
  truncateText,
} from '../tasks/taskFields';
import { toInstant } from '../time';
import { matchesRevision, type RevisionField } from './externalId';
import type { ImportedTask } from './importedTask';

const NO_DEADLINE: DueFields = { dueAt: null, dueDate: null };

/** A postponed instance keeps its deadline, although its rule has no occurrence on that date. */
function resolveSeries(
  { now, settings, createId }: ActionContext,
  taskId: string,
  { status, due, recurrence }: ImportedTask,
): { ruleChanges: Change[]; schedule: DueFields & UpdateFields<'task'> } {
  const rule = status === 'done' ? null : recurrence;
  const occurrence =
    rule &&
    (due
      ? getOccurrence(rule, rule.startDate)
      : getUpcomingOccurrence(rule, now, settings.dayStartHour));
  if (!rule || !occurrence) return { ruleChanges: [], schedule: due ?? NO_DEADLINE };
  const recurrenceId = createId();
  return {
    ruleChanges: [buildRuleCreate(recurrenceId, rule)],
    schedule: {
      ...(due ?? getOccurrenceDueFields(occurrence)),
      recurrenceId,
      seriesId: taskId,
      occurrenceDate: occurrence.date,
    },
  };
}

function createFutureReminders(
  context: ActionContext,
  taskId: string,
  task: ImportedTask,
  due: DueFields,
): Change[] {
  if (task.status === 'done') return [];
  const defaultOffsetsMin = context.settings.defaultReminderEnabled && due.dueAt ? [0] : [];
  return Array.from(new Set(task.reminderOffsetsMin ?? defaultOffsetsMin)).flatMap((offsetMin) => {
    const fireAt = getRelativeFireAt(due, offsetMin, context);
    if (!fireAt || fireAt < toInstant(context.now)) return [];
    const id = deriveId('reminder', taskId, String(offsetMin));
    return buildCreate('reminder', id, { taskId, offsetMin, fireAt });
  });
}

/** Requires `fitTask`. Unlike `createTask`, it reads no rows, so its cost is the same for every task. */
export function insertImportedTask(
  context: ActionContext,
  task: ImportedTask,
  {
    id: taskId,
    projectId,
    externalId,
    order,
  }: Pick<Task, 'id' | 'projectId' | 'externalId' | 'order'>,
): Change[] {
  const { title, notes, status, completedAt, priority, tags, estimateMin, plannedStart } = task;
  const { ruleChanges, schedule } = resolveSeries(context, taskId, task);
  return [
    ...ruleChanges,
    buildCreate('task', taskId, {
      projectId,
      externalId,
      order,
      title,
      notes,
      status,
      completedAt,
      priority,
      tags,
      estimateMin,
      isHabit: task.isHabit && ruleChanges.length > 0,
      plannedDate: plannedStart?.dueDate ?? null,
      ...(plannedStart?.dueAt && getBlockFields(plannedStart.dueAt, context)),
      ...schedule,
    }),
    ...task.subtasks.map((subtask, position) =>
      buildCreate('subtask', deriveId('subtask', taskId, String(position)), {
        ...subtask,
        taskId,
        position,
      }),
    ),
    ...createFutureReminders(context, taskId, task, schedule),
  ];
}

/** Notes that were edited here as well as in the source keep both texts. */
function mergeNotes(stored: Task, notes: string): string {
  if (matchesRevision(stored, 'notes', stored.notes)) return notes;
  if (stored.notes.includes(notes)) return stored.notes;
  return truncateText(joinParagraphs([stored.notes, notes]), LIMITS.notesLength);
}

/** Writes only the fields that changed in the source since the last import, to preserve local edits. */
export function updateImportedTask(
  context: ActionContext,
  stored: Task,
  task: ImportedTask,
  externalId: string,
): Change[] {
  function createFieldAction(fields: UpdateFields<'task'>): Action {
    return () => buildDiff('task', stored, fields);
  }

  const { title, priority, tags, due, plannedStart } = task;
  const actionsByField: [RevisionField, Action][] = [
    ['title', createFieldAction({ title })],
    ['notes', createFieldAction({ notes: mergeNotes(stored, task.notes) })],
    ['priority', createFieldAction({ priority })],
    ['tags', createFieldAction({ tags })],
    ['due', (current) => setDeadline(current, stored.id, due && getDeadline(due, current))],
    [
      'plannedStart',
      (current) =>
        setPlannedStart(current, stored.id, plannedStart && getDeadline(plannedStart, current)),
    ],
    ['status', (current) => setStatus(current, stored.id, task.status)],
  ];
  const actions = actionsByField
    .filter(([field]) => !matchesRevision(stored, field, task[field]))
    .map(([, action]) => action);

  return runActions(context, [createFieldAction({ externalId }), ...actions]).map((change) =>
    change.entity === 'reminder' && change.operation === 'update' && change.fields.fireAt
      ? buildUpdate('reminder', change.id, {
          ...change.fields,
          ...getNewReminderTiming(change.fields.fireAt, context.now),
        })
      : change,
  );
}
