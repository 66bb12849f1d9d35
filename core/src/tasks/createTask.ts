import { buildCreate, type Change, type RecurrenceRule, type UpdateFields } from '../model';
import { createProject, getTargetProject } from '../projects';
import { getFirstOccurrence, getUpcomingOccurrence } from '../recurrence';
import { addDefaultReminder, addRelativeReminder } from '../reminders';
import { getVisibleTask, runActions, runForEach, type ActionContext } from '../rows';
import type { Instant, LocalDate, LocalTime } from '../time';
import {
  buildRuleCreate,
  getBlockFields,
  getDeadlineDueFields,
  getOccurrenceDueFields,
  normalizeTags,
  resolveAssigneeId,
  splitTaskText,
} from './taskFields';
import { getNextOrder } from './taskOrder';
import { isRelevantToUser } from './taskProperties';

/** A result of `parseQuickAdd` is a valid draft. */
export type TaskDraft = {
  id?: string;
  title: string;
  notes?: string;
  /** The default is `getDefaultProject`, which also replaces a deleted project. */
  projectId?: string | null;
  assigneeId?: string | null;
  priority?: number;
  tags?: readonly string[];
  estimateMin?: number | null;
  /** A calendar date in the account's zone. */
  dueDate?: LocalDate | null;
  /** Without `dueDate`, the date is today. */
  dueTime?: LocalTime | null;
  plannedDate?: LocalDate | null;
  /** Start of a time block; overrides `plannedDate`. */
  scheduledStart?: Instant | null;
  /** The deadline becomes the first occurrence from `dueDate` on or, without one, the upcoming one. */
  recurrence?: RecurrenceRule | null;
  /** Applies only with `recurrence`. */
  isHabit?: boolean;
  subtasks?: readonly string[];
  /** One offset or several. Omitted or `null`, the default reminder applies; `[]` adds none. */
  reminderOffsetMin?: number | readonly number[] | null;
};

const FALLBACK_PROJECT = { name: 'Personal', kind: 'personal' } as const;

/** Returns the task's deadline and series fields, and the creation of the rule that they refer to. */
function resolveSchedule(
  context: ActionContext,
  taskId: string,
  { dueDate, dueTime = null, recurrence, isHabit = false }: TaskDraft,
): { ruleChanges: Change[]; fields: UpdateFields<'task'> } {
  const { now, today, timeZone, settings } = context;
  const rule = recurrence && { ...recurrence, time: recurrence.time ?? dueTime };
  const occurrence =
    rule &&
    (dueDate
      ? getFirstOccurrence(rule, dueDate)
      : getUpcomingOccurrence(rule, now, settings.dayStartHour));
  if (!rule || !occurrence) {
    const deadline = dueDate || dueTime ? { date: dueDate ?? today, time: dueTime } : null;
    return { ruleChanges: [], fields: getDeadlineDueFields(deadline, timeZone) };
  }
  const recurrenceId = context.createId();
  return {
    ruleChanges: [buildRuleCreate(recurrenceId, rule)],
    fields: {
      ...getOccurrenceDueFields(occurrence),
      recurrenceId,
      seriesId: taskId,
      occurrenceDate: occurrence.date,
      isHabit,
    },
  };
}

function createTaskRows(
  context: ActionContext,
  taskId: string,
  projectId: string,
  draft: TaskDraft,
): Change[] {
  const { title, notes, subtaskTitles } = splitTaskText(draft);
  const { ruleChanges, fields } = resolveSchedule(context, taskId, draft);
  return [
    ...ruleChanges,
    buildCreate('task', taskId, {
      projectId,
      title,
      notes,
      assigneeId: resolveAssigneeId(context.rows, projectId, draft.assigneeId ?? null),
      priority: draft.priority ?? 0,
      tags: normalizeTags(draft.tags ?? []),
      estimateMin: draft.estimateMin ?? null,
      order: getNextOrder(context.rows),
      plannedDate: draft.plannedDate ?? null,
      ...(draft.scheduledStart && getBlockFields(draft.scheduledStart, context)),
      ...fields,
    }),
    ...subtaskTitles.map((subtaskTitle, position) =>
      buildCreate('subtask', context.createId(), { taskId, title: subtaskTitle, position }),
    ),
  ];
}

function createReminders(
  context: ActionContext,
  taskId: string,
  { reminderOffsetMin = null }: TaskDraft,
): Change[] {
  if (reminderOffsetMin === null) {
    const task = getVisibleTask(context.rows, taskId);
    return task && isRelevantToUser(task, context) ? addDefaultReminder(context, taskId) : [];
  }
  return runForEach(context, [reminderOffsetMin].flat(), (current, offsetMin) =>
    addRelativeReminder(current, taskId, offsetMin),
  );
}

/**
 * Creates a task with its rule, subtasks and reminders, and a project if none can take it. Title and
 * subtask text beyond `LIMITS` moves to the notes. A blank title yields no change.
 */
export function createTask(context: ActionContext, draft: TaskDraft): Change[] {
  if (!draft.title.trim()) return [];
  const taskId = draft.id ?? context.createId();
  const project = getTargetProject(context, draft.projectId ?? null);
  const projectId = project?.id ?? context.createId();
  return runActions(context, [
    (current) => (project ? [] : createProject(current, { ...FALLBACK_PROJECT, id: projectId })),
    (current) => createTaskRows(current, taskId, projectId, draft),
    (current) => createReminders(current, taskId, draft),
  ]);
}

export function createTasks(context: ActionContext, drafts: readonly TaskDraft[]): Change[] {
  return runForEach(context, drafts, createTask);
}
