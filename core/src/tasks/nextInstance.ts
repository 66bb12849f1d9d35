import {
  buildCreate,
  buildDelete,
  buildUpdate,
  getSuccessorId,
  type Change,
  type CreateFields,
  type Reminder,
  type Row,
  type Task,
} from '../model';
import type { Occurrence } from '../recurrence';
import { getNewReminderTiming, INITIAL_DELIVERY_STATE, resolveFireAt } from '../reminders';
import {
  buildDiff,
  getAccountDate,
  getRow,
  listReminders,
  listSubtasks,
  type AccountContext,
  type Rows,
} from '../rows';
import {
  addDays,
  countDaysBetween,
  fromLogicalDateTime,
  toLocalDateTime,
  type Instant,
  type LocalDate,
} from '../time';
import { copyReminderFields, copySubtaskFields, copyTaskFields } from './taskCopy';
import { getBlockFields, getOccurrenceDueFields, type PlanFields } from './taskFields';
import { getOccurrenceDate } from './taskOccurrences';
import { getDueDate, type DueFields } from './taskProperties';

/**
 * Maps an instant of `task` to `occurrence`: the same wall-clock time and the same number of days
 * before the deadline. An instant after the deadline's day comes from running late, so it maps to
 * the day of the occurrence.
 */
function shiftInstant(
  context: AccountContext,
  task: Task,
  occurrence: Occurrence,
  instant: Instant,
): Instant {
  const { timeZone, settings } = context;
  const sourceDate = getDueDate(task, context) ?? getOccurrenceDate(task, context);
  const targetDate = occurrence.dueAt ? getAccountDate(occurrence.dueAt, context) : occurrence.date;
  const dayOffset = Math.min(0, countDaysBetween(sourceDate, getAccountDate(instant, context)));
  const { time } = toLocalDateTime(instant, timeZone);
  return fromLogicalDateTime(addDays(targetDate, dayOffset), time, timeZone, settings.dayStartHour);
}

/** Returns the `fireAt` that `reminder` of `task` has at a later `occurrence` of the series. */
export function getOccurrenceFireAt(
  context: AccountContext,
  task: Task,
  occurrence: Occurrence,
  reminder: Reminder,
): Instant | null {
  return resolveFireAt(context, reminder, getOccurrenceDueFields(occurrence), (instant) =>
    shiftInstant(context, task, occurrence, instant),
  );
}

/** Returns the start of the time block at a later `occurrence`. Only a manual block repeats. */
export function getOccurrenceBlockStart(
  context: AccountContext,
  task: Task,
  occurrence: Occurrence,
): Instant | null {
  const manualStart = task.isAutoScheduled ? null : task.scheduledStart;
  return manualStart && shiftInstant(context, task, occurrence, manualStart);
}

function getScheduleFields(
  context: AccountContext,
  task: Task,
  occurrence: Occurrence,
): DueFields & PlanFields & { occurrenceDate: LocalDate } {
  return {
    occurrenceDate: occurrence.date,
    ...getOccurrenceDueFields(occurrence),
    ...getBlockFields(getOccurrenceBlockStart(context, task, occurrence), context),
  };
}

/**
 * Makes the successor's children equal to copies of those of `taskId`. A revived successor still has
 * the live children of its first creation, which a `create` would leave unchanged.
 */
function copyChildren<E extends 'subtask' | 'reminder'>(
  rows: Rows,
  entity: E,
  taskId: string,
  listChildren: (rows: Rows, taskId: string) => readonly Row<E>[],
  copyFields: (child: Row<E>, index: number) => CreateFields<E>,
): Change[] {
  const staleChildren = new Map(
    listChildren(rows, getSuccessorId(taskId)).map((child) => [child.id, child]),
  );
  const changes = listChildren(rows, taskId).flatMap((child, index) => {
    const id = getSuccessorId(child.id);
    const fields = copyFields(child, index);
    const staleChild = staleChildren.get(id);
    staleChildren.delete(id);
    return staleChild ? buildDiff(entity, staleChild, fields) : [buildCreate(entity, id, fields)];
  });
  return [...Array.from(staleChildren.keys(), (id) => buildDelete(entity, id)), ...changes];
}

/** Creates or revives the instance after `task`. All ids are derived, so devices agree on them. */
export function createSuccessor(
  context: AccountContext,
  task: Task,
  occurrence: Occurrence,
): Change[] {
  const { rows, now } = context;
  const id = getSuccessorId(task.id);
  if (getRow(rows, 'task', id)?.deleted === false) return [];
  return [
    buildCreate('task', id, {
      ...copyTaskFields(task),
      ...getScheduleFields(context, task, occurrence),
      order: task.order,
      seriesId: task.seriesId ?? task.id,
      predecessorId: task.id,
    }),
    ...copyChildren(rows, 'subtask', task.id, listSubtasks, (subtask, index) =>
      copySubtaskFields(subtask, id, index),
    ),
    ...copyChildren(rows, 'reminder', task.id, listReminders, (reminder) =>
      copyReminderFields(
        reminder,
        id,
        getOccurrenceFireAt(context, task, occurrence, reminder),
        now,
      ),
    ),
  ];
}

/** Resets `task` in place to the state that a successor at `occurrence` would have. */
export function advanceTask(context: AccountContext, task: Task, occurrence: Occurrence): Change[] {
  return [
    ...buildDiff('task', task, {
      ...getScheduleFields(context, task, occurrence),
      status: 'todo',
      deferCount: 0,
    }),
    ...listSubtasks(context.rows, task.id).flatMap((subtask) =>
      buildDiff('subtask', subtask, { done: false }),
    ),
    ...listReminders(context.rows, task.id).map((reminder) =>
      buildUpdate('reminder', reminder.id, {
        ...INITIAL_DELIVERY_STATE,
        ...getNewReminderTiming(
          getOccurrenceFireAt(context, task, occurrence, reminder),
          context.now,
        ),
      }),
    ),
  ];
}
