import { getSuccessorId, type Reminder, type SettingsFields, type Task } from '../model';
import { getRelativeFireAt } from '../reminders';
import {
  addDays,
  countDaysBetween,
  fromLocalDateTime,
  toLocalDateTime,
  type Instant,
} from '../time';
import type { WriteDraft } from './draft';
import { insertServerRow, setDerivedFields } from './serverWrites';

type UserClock = { timeZone: string; settings: SettingsFields };

function getUserClock(draft: WriteDraft, userId: string): UserClock | undefined {
  const user = draft.getRow('user', userId);
  const settings = draft.getRow('settings', userId);
  return user && settings && { timeZone: user.timezone, settings };
}

/** Moves `fireAt` by the days between two instances and keeps its wall-clock time. */
function shiftFireAt(fireAt: Instant, from: Task, to: Task, timeZone: string): Instant {
  if (!from.occurrenceDate || !to.occurrenceDate) return fireAt;
  const { date, time } = toLocalDateTime(fireAt, timeZone);
  const dayCount = countDaysBetween(from.occurrenceDate, to.occurrenceDate);
  return fromLocalDateTime(addDays(date, dayCount), time, timeZone);
}

/** Copies to the next instance the reminders that the completing user's device cannot see. */
export function copyMemberReminders(draft: WriteDraft, predecessor: Task): void {
  const successor = draft.getRow('task', getSuccessorId(predecessor.id));
  if (!successor) return;
  for (const reminder of draft.listRelated('remindersOfTask', predecessor.id)) {
    const { id, userId, createdAt, updatedAt, fireAt, ...fields } = reminder;
    if (reminder.deleted || userId === draft.origin.actorId) continue;
    const clock = getUserClock(draft, userId);
    const existingCopy = draft.getRow('reminder', getSuccessorId(id));
    if (!clock || (existingCopy && existingCopy.taskId !== successor.id)) continue;
    insertServerRow(draft, 'reminder', getSuccessorId(id), userId, {
      ...fields,
      taskId: successor.id,
      fireAt: fireAt && shiftFireAt(fireAt, predecessor, successor, clock.timeZone),
      sent: false,
      snoozedUntil: null,
      handledAt: null,
    });
  }
}

function listIdsWithChangedFields<R extends { id: string }>(
  changedRows: { row: R; previous?: R }[],
  fieldNames: (keyof R)[],
): string[] {
  return changedRows
    .filter(
      ({ row, previous }) => previous && fieldNames.some((name) => previous[name] !== row[name]),
    )
    .map(({ row }) => row.id);
}

/** Returns the reminders for which an input of `getRelativeFireAt` may have changed. */
function listAffectedReminders(draft: WriteDraft): Reminder[] {
  const taskIds = listIdsWithChangedFields(draft.listChangedRows('task'), ['dueAt', 'dueDate']);
  const userIds = [
    ...listIdsWithChangedFields(draft.listChangedRows('user'), ['timezone']),
    ...listIdsWithChangedFields(draft.listChangedRows('settings'), ['allDayReminderTime']),
  ];
  return [
    ...draft.listChangedRows('reminder').map(({ row }) => row),
    ...taskIds.flatMap((id) => draft.listRelated('remindersOfTask', id)),
    ...userIds.flatMap((id) => draft.listRelated('pendingRelativeRemindersOfUser', id)),
  ];
}

/** Derives `fireAt` of relative reminders, and resets the state that belongs to one `fireAt`. */
export function applyReminderRules(draft: WriteDraft): void {
  for (const reminder of listAffectedReminders(draft)) {
    if (reminder.deleted || reminder.type !== 'time' || reminder.offsetMin === null) continue;
    const task = draft.getRow('task', reminder.taskId);
    const clock = getUserClock(draft, reminder.userId);
    if (!task || !clock) continue;
    const fireAt = getRelativeFireAt(task, reminder.offsetMin, clock);
    if (fireAt !== reminder.fireAt) setDerivedFields(draft, 'reminder', reminder.id, { fireAt });
  }

  for (const { row, previous } of draft.listChangedRows('reminder')) {
    if (!previous || previous.fireAt === row.fireAt) continue;
    const snoozedUntil = row.snoozedUntil === previous.snoozedUntil ? null : row.snoozedUntil;
    setDerivedFields(draft, 'reminder', row.id, { sent: false, snoozedUntil });
  }
}
