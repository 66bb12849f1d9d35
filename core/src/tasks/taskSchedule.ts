import type { Change, RecurrenceRule, Task, UpdateFields } from '../model';
import { getOccurrence, getUpcomingOccurrence } from '../recurrence';
import { addDefaultReminder, buildFireAtUpdate, resolveFireAt } from '../reminders';
import {
  buildDiff,
  getRow,
  getVisibleTask,
  listReminders,
  runActions,
  type ActionContext,
} from '../rows';
import { fromLogicalDateTime, type Instant, type LocalDate } from '../time';
import {
  buildRuleCreate,
  getBlockFields,
  getDeadlineDueFields,
  getOccurrenceDueFields,
} from './taskFields';
import { getOccurrenceDate } from './taskOccurrences';
import {
  getDeadline,
  getDueDate,
  getPlannedDate,
  isRelevantToUser,
  type Deadline,
} from './taskProperties';

export type TimeBlockDraft = {
  startAt: Instant;
  /** A new estimate, from resizing the block. */
  estimateMin?: number;
  /** Omitted, the block keeps its length or takes that of `estimateMin`. */
  blockMin?: number;
  isAutoScheduled?: boolean;
};

/** The rule fields that select dates. */
const PATTERN_FIELDS = [
  'rule',
  'interval',
  'byWeekday',
  'byMonthDay',
  'byMonthDays',
  'bySetPositions',
  'startDate',
] as const;

const NO_RECURRENCE_FIELDS = { recurrenceId: null, isHabit: false };

/** Writes `fields`, which may change the deadline, and makes the reminders follow it. */
function updateSchedule(
  context: ActionContext,
  task: Task,
  fields: UpdateFields<'task'>,
): Change[] {
  const changes = [
    ...buildDiff('task', task, fields),
    ...listReminders(context.rows, task.id).flatMap((reminder) =>
      buildFireAtUpdate(reminder, resolveFireAt(context, reminder, { ...task, ...fields })),
    ),
  ];
  if (task.dueAt || !fields.dueAt || !isRelevantToUser(task, context)) return changes;
  return runActions(context, [() => changes, (current) => addDefaultReminder(current, task.id)]);
}

/**
 * Sets or clears the deadline. For a recurring task, setting it moves this instance only, and
 * clearing it ends the series, because an undated instance would never reach Today.
 */
export function setDeadline(
  context: ActionContext,
  taskId: string,
  deadline: Deadline | null,
): Change[] {
  const task = getVisibleTask(context.rows, taskId);
  if (!task) return [];
  return updateSchedule(context, task, {
    ...getDeadlineDueFields(deadline, context.timeZone),
    ...(!deadline && NO_RECURRENCE_FIELDS),
  });
}

/** Moves the deadline to the logical day `date` and keeps its time, if it has one. */
export function setDueDate(context: ActionContext, taskId: string, date: LocalDate): Change[] {
  const { rows, timeZone, settings } = context;
  const task = getVisibleTask(rows, taskId);
  if (!task) return [];
  const time = getDeadline(task, context)?.time ?? null;
  const dueAt = time && fromLogicalDateTime(date, time, timeZone, settings.dayStartHour);
  return updateSchedule(context, task, getOccurrenceDueFields({ date, dueAt }));
}

/**
 * Sets or clears the planned day, which removes a time block on another day and never changes the
 * deadline. Postponing a task that was planned or due today or earlier increments `deferCount`.
 */
export function setPlannedDate(
  context: ActionContext,
  taskId: string,
  plannedDate: LocalDate | null,
): Change[] {
  const task = getVisibleTask(context.rows, taskId);
  if (!task || getPlannedDate(task, context) === plannedDate) return [];
  const previousDate = getPlannedDate(task, context) ?? getDueDate(task, context);
  const isDeferral =
    plannedDate && previousDate && previousDate <= context.today && previousDate < plannedDate;
  return buildDiff('task', task, {
    ...getBlockFields(null, context),
    plannedDate,
    deferCount: task.deferCount + (isDeferral ? 1 : 0),
  });
}

/** Sets a time block and plans the task for its day. Clearing the block keeps the planned day. */
export function setTimeBlock(
  context: ActionContext,
  taskId: string,
  block: TimeBlockDraft | null,
): Change[] {
  const task = getVisibleTask(context.rows, taskId);
  if (!task) return [];
  if (!block) {
    return buildDiff('task', task, {
      ...getBlockFields(null, context),
      plannedDate: task.plannedDate,
    });
  }
  const { startAt, estimateMin, blockMin, isAutoScheduled = false } = block;
  return buildDiff('task', task, {
    ...getBlockFields(startAt, context),
    estimateMin,
    blockMin: blockMin ?? (estimateMin ? null : task.blockMin),
    isAutoScheduled,
  });
}

/** Returns the occurrence and deadline of `task` under a new `rule`, or `null` if it has none. */
function resolveOccurrenceFields(
  context: ActionContext,
  task: Task,
  rule: RecurrenceRule,
): UpdateFields<'task'> | null {
  const { rows, now, settings } = context;
  const previousRule = getRow(rows, 'recurrence', task.recurrenceId);
  const isSamePattern =
    previousRule &&
    PATTERN_FIELDS.every((name) => String(previousRule[name]) === String(rule[name]));
  if (isSamePattern && previousRule.time === rule.time) return {};

  const completedDate = getRow(rows, 'task', task.predecessorId)?.occurrenceDate ?? undefined;
  const occurrence = isSamePattern
    ? getOccurrence(rule, getOccurrenceDate(task, context))
    : getUpcomingOccurrence(rule, now, settings.dayStartHour, completedDate);
  return occurrence && { occurrenceDate: occurrence.date, ...getOccurrenceDueFields(occurrence) };
}

/**
 * Stores `rule` as a new row. If its dates differ from the previous rule's, the task moves to the
 * upcoming occurrence; a rule that has none yields no change.
 */
export function setRecurrence(
  context: ActionContext,
  taskId: string,
  rule: RecurrenceRule,
): Change[] {
  const task = getVisibleTask(context.rows, taskId);
  const fields = task && resolveOccurrenceFields(context, task, rule);
  if (!task || !fields) return [];
  const recurrenceId = context.createId();
  return [
    buildRuleCreate(recurrenceId, rule),
    ...updateSchedule(context, task, {
      ...fields,
      recurrenceId,
      seriesId: task.seriesId ?? task.id,
    }),
  ];
}

/** Makes the task the last instance of its series. It keeps its deadline. */
export function stopRecurrence(context: ActionContext, taskId: string): Change[] {
  const task = getVisibleTask(context.rows, taskId);
  return task ? buildDiff('task', task, NO_RECURRENCE_FIELDS) : [];
}
