import { getSuccessorId, isBlockSnooze, type Reminder, type Task } from '../model';
import { getRelativeFireAt, INITIAL_DELIVERY_STATE } from '../reminders';
import { EMPTY_ROWS, pickFields, type AccountContext } from '../rows';
import { getOccurrenceDate, getOccurrenceFireAt } from '../tasks';
import { copyReminderFields } from '../tasks/taskCopy';
import { getLogicalDate } from '../time';
import type { WriteDraft } from './draft';
import { insertServerRow, setDerivedFields } from './serverWrites';

/** Returns the user's zone and settings. The rules that take the result read no rows from it. */
function getUserContext(draft: WriteDraft, userId: string): AccountContext | undefined {
  const timeZone = draft.getRow('user', userId)?.timezone;
  const settings = draft.getRow('settings', userId);
  if (!timeZone || !settings) return undefined;
  const now = new Date(draft.origin.now);
  const today = getLogicalDate(now, timeZone, settings.dayStartHour);
  return { rows: EMPTY_ROWS, userId, now, timeZone, today, settings };
}

/** Copies to the next instance the reminders that the completing user's device cannot see. */
export function copyMemberReminders(draft: WriteDraft, predecessor: Task): void {
  const successor = draft.getRow('task', getSuccessorId(predecessor.id));
  if (!successor) return;
  for (const reminder of draft.listRelated('remindersOfTask', predecessor.id)) {
    if (reminder.userId === draft.origin.actorId || isBlockSnooze(reminder)) continue;
    const id = getSuccessorId(reminder.id);
    const context = getUserContext(draft, reminder.userId);
    const existingCopy = draft.getRow('reminder', id);
    if (!context || (existingCopy && existingCopy.taskId !== successor.id)) continue;
    if (reminder.deleted) {
      setDerivedFields(draft, 'reminder', id, { deleted: true });
      continue;
    }
    const occurrence = { date: getOccurrenceDate(successor, context), dueAt: successor.dueAt };
    const fireAt = getOccurrenceFireAt(context, predecessor, occurrence, reminder);
    const fields = copyReminderFields(reminder, successor.id, fireAt, context.now);
    insertServerRow(draft, 'reminder', id, reminder.userId, fields);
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

function deriveFireAt(draft: WriteDraft, reminder: Reminder): void {
  if (reminder.deleted || reminder.type !== 'time' || reminder.offsetMin === null) return;
  const task = draft.getRow('task', reminder.taskId);
  const context = getUserContext(draft, reminder.userId);
  if (!task || !context) return;
  const fireAt = getRelativeFireAt(task, reminder.offsetMin, context);
  if (fireAt !== reminder.fireAt) setDerivedFields(draft, 'reminder', reminder.id, { fireAt });
}

/**
 * Keeps only the state that was written together with the new `fireAt`. An Undo can thus restore a
 * past reminder as sent, and it does not fire a second time.
 */
function resetDeliveryState(draft: WriteDraft, reminder: Reminder): void {
  const { id: writeId, now } = draft.origin;
  const timestamps = draft.getStored('reminder', reminder.id)?.merge.timestamps;
  const retainedFieldNames = Object.keys(INITIAL_DELIVERY_STATE).filter((name) =>
    timestamps?.[name]?.endsWith(writeId),
  );
  setDerivedFields(draft, 'reminder', reminder.id, {
    ...INITIAL_DELIVERY_STATE,
    ...pickFields(reminder, retainedFieldNames),
    ...((reminder.fireAt === null || reminder.fireAt > now) && { sent: false }),
  });
}

export function applyReminderRules(draft: WriteDraft): void {
  for (const reminder of listAffectedReminders(draft)) deriveFireAt(draft, reminder);
  for (const { row, previous } of draft.listChangedRows('reminder')) {
    if (previous && previous.fireAt !== row.fireAt) resetDeliveryState(draft, row);
  }
}
