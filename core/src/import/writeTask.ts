import {
  buildCreate,
  buildUpdate,
  LIMITS,
  type Change,
  type Task,
  type UpdateFields,
} from '../model';
import { getNewReminderTiming } from '../reminders';
import { buildDiff, runActions, type Action, type ActionContext } from '../rows';
import { createTask, getDeadline, setDeadline, setPlannedStart, setStatus } from '../tasks';
import { joinParagraphs, truncateText } from '../tasks/taskFields';
import { matchesRevision, type RevisionField } from './externalId';
import type { ImportedTask } from './importedTask';

/** Creates `task` as `createTask` would, with the state that only an imported task starts with. */
export function insertImportedTask(
  context: ActionContext,
  task: ImportedTask,
  fields: Pick<Task, 'projectId' | 'externalId' | 'order'>,
): Change[] {
  const { status, completedAt, due } = task;
  const recurrence = status === 'done' ? null : task.recurrence;
  const deadline = due && getDeadline(due, context);
  const dueDate = due && recurrence ? recurrence.startDate : deadline?.date;
  const changes = createTask(context, {
    ...task,
    projectId: fields.projectId,
    dueDate,
    dueTime: deadline?.time,
    plannedDate: task.plannedStart?.dueDate,
    scheduledStart: task.plannedStart?.dueAt,
    recurrence,
    subtasks: task.subtasks.map(({ title }) => title),
    reminderOffsetMin: status === 'done' ? [] : task.reminderOffsetsMin,
  });

  return changes.flatMap((change) => {
    if (change.operation !== 'create') return change;
    switch (change.entity) {
      case 'task':
        return buildCreate('task', change.id, {
          ...change.fields,
          ...fields,
          status,
          completedAt,
          // A postponed instance keeps its deadline, although its rule has no occurrence then.
          ...due,
          ...(due && change.fields.recurrenceId && { occurrenceDate: dueDate }),
        });
      case 'subtask':
        return buildCreate('subtask', change.id, {
          ...change.fields,
          ...task.subtasks[change.fields.position ?? 0],
        });
      case 'reminder':
        // `createTask` marks a reminder in the past as sent.
        return change.fields.sent ? [] : change;
      default:
        return change;
    }
  });
}

/** Notes that were edited here as well as in the source keep both texts. */
function mergeNotes(stored: Task, notes: string): string {
  if (matchesRevision(stored, 'notes', stored.notes)) return notes;
  if (stored.notes.includes(notes)) return stored.notes;
  return truncateText(joinParagraphs([stored.notes, notes]), LIMITS.notesLength);
}

/** Writes only the fields that changed in the source since the last import, so local edits survive. */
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
