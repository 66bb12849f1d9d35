import type { Task } from '../model';
import { getAccountDate, type AccountContext, type ZoneContext } from '../rows';
import { toEpochMs, toLocalDateTime, type LocalDate, type LocalTime } from '../time';

export type DueFields = Pick<Task, 'dueAt' | 'dueDate'>;

/** A calendar date and a wall-clock time in the account's zone; `time` is `null` for all day. */
export type Deadline = { date: LocalDate; time: LocalTime | null };

/** Returns the deadline in the form that `setDeadline` takes. */
export function getDeadline({ dueAt, dueDate }: DueFields, context: ZoneContext): Deadline | null {
  if (dueAt) return toLocalDateTime(dueAt, context.timeZone);
  return dueDate ? { date: dueDate, time: null } : null;
}

/** Returns the logical date of the deadline, by which every view groups. */
export function getDueDate({ dueAt, dueDate }: DueFields, context: ZoneContext): LocalDate | null {
  return dueAt ? getAccountDate(dueAt, context) : dueDate;
}

/** Differs from `task.plannedDate` only if a member in another time zone set the time block. */
export function getPlannedDate(task: Task, context: ZoneContext): LocalDate | null {
  return task.scheduledStart ? getAccountDate(task.scheduledStart, context) : task.plannedDate;
}

export function isOpen(task: Task): boolean {
  return !task.deleted && task.status !== 'done';
}

/** A habit is never overdue. */
export function isOverdue(
  task: Task,
  { now, today }: Pick<AccountContext, 'now' | 'today'>,
): boolean {
  if (!isOpen(task) || task.isHabit) return false;
  if (task.dueAt) return toEpochMs(task.dueAt) < toEpochMs(now);
  return task.dueDate !== null && task.dueDate < today;
}

/** Whether the task is unassigned or assigned to the user. */
export function isRelevantToUser(
  { assigneeId }: Pick<Task, 'assigneeId'>,
  { userId }: Pick<AccountContext, 'userId'>,
): boolean {
  return assigneeId === null || assigneeId === userId;
}
