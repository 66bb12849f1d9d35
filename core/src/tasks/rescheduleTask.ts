import type { Change, Task } from '../model';
import { getVisibleTask, runActions, type ActionContext, type ZoneContext } from '../rows';
import { fromLocalDateTime, type LocalDate } from '../time';
import { getDeadline, getDueDate, getPlannedDate, type Deadline } from './taskProperties';
import { setDueDate, setPlannedDate, setTimeBlock } from './taskSchedule';

/** A planned day or, with a time, the start of a time block. */
export type PlannedStart = Deadline;

export function getPlannedStart(task: Task, context: ZoneContext): PlannedStart | null {
  return getDeadline({ dueAt: task.scheduledStart, dueDate: task.plannedDate }, context);
}

/** Sets or clears the planned day and the time block together. */
export function setPlannedStart(
  context: ActionContext,
  taskId: string,
  start: PlannedStart | null,
): Change[] {
  if (start?.time) {
    const startAt = fromLocalDateTime(start.date, start.time, context.timeZone);
    return setTimeBlock(context, taskId, { startAt });
  }
  return runActions(context, [
    (current) => setTimeBlock(current, taskId, null),
    (current) => setPlannedDate(current, taskId, start?.date ?? null),
  ]);
}

/** Returns whether rescheduling `task` to `date` postpones a deadline that differs from its plan. */
export function postponesSeparateDeadline(
  task: Task,
  date: LocalDate,
  context: ZoneContext,
): boolean {
  const dueDate = getDueDate(task, context);
  const plannedDate = getPlannedDate(task, context);
  return dueDate !== null && plannedDate !== null && plannedDate < dueDate && dueDate < date;
}

/**
 * Moves a task to `date` at the user's request. A deadline moves, with its time, only if it is the
 * task's only date or would precede the new planned day.
 */
export function rescheduleTask(context: ActionContext, taskId: string, date: LocalDate): Change[] {
  const task = getVisibleTask(context.rows, taskId);
  if (!task) return [];
  const dueDate = getDueDate(task, context);
  if (dueDate && !getPlannedDate(task, context)) return setDueDate(context, taskId, date);
  return runActions(context, [
    (current) => setPlannedDate(current, taskId, date),
    (current) => (dueDate && dueDate < date ? setDueDate(current, taskId, date) : []),
  ]);
}
