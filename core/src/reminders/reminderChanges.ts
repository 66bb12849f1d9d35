import { buildCreate, buildUpdate, LIMITS, type Change, type Reminder, type Task } from '../model';
import { getVisibleTask, listReminders, type ActionContext, type ZoneContext } from '../rows';
import { toInstant, type Instant } from '../time';
import { getRelativeFireAt } from './relativeFireAt';

/** Delivery state belongs to one `fireAt`. */
export const INITIAL_DELIVERY_STATE = { sent: false, snoozedUntil: null, handledAt: null } as const;

/** A reminder that is created after its `fireAt` raises no late alert and is not listed as missed. */
export function getNewReminderTiming(
  fireAt: Instant | null,
  now: Date,
): Pick<Reminder, 'fireAt' | 'sent' | 'handledAt'> {
  const isPastDateTime = fireAt !== null && fireAt < toInstant(now);
  return { fireAt, sent: isPastDateTime, handledAt: isPastDateTime ? toInstant(now) : null };
}

/**
 * Returns the `fireAt` of `reminder` for a task with the deadline `dueFields`.
 *
 * @param mapInstant Maps the `fireAt` of an absolute reminder; the default keeps it.
 */
export function resolveFireAt(
  context: ZoneContext,
  { offsetMin, fireAt }: Reminder,
  dueFields: Pick<Task, 'dueAt' | 'dueDate'>,
  mapInstant: (instant: Instant) => Instant = toInstant,
): Instant | null {
  if (offsetMin !== null) return getRelativeFireAt(dueFields, offsetMin, context);
  return fireAt && mapInstant(fireAt);
}

/** Sets `fireAt` and resets the delivery state, unless `fireAt` is unchanged. */
export function buildFireAtUpdate(reminder: Reminder, fireAt: Instant | null): Change[] {
  if (fireAt === reminder.fireAt) return [];
  return [buildUpdate('reminder', reminder.id, { fireAt, ...INITIAL_DELIVERY_STATE })];
}

/** Adds a reminder `offsetMin` before the deadline, unless the task has that one or is at the limit. */
export function addRelativeReminder(
  context: ActionContext,
  taskId: string,
  offsetMin: number,
): Change[] {
  const task = getVisibleTask(context.rows, taskId);
  const reminders = listReminders(context.rows, taskId);
  if (!task || reminders.length >= LIMITS.remindersPerTask) return [];
  if (reminders.some((reminder) => reminder.offsetMin === offsetMin)) return [];
  const timing = getNewReminderTiming(getRelativeFireAt(task, offsetMin, context), context.now);
  return [buildCreate('reminder', context.createId(), { taskId, offsetMin, ...timing })];
}

/** Applies `settings.defaultReminderEnabled` to a timed task that has no pending time reminder. */
export function addDefaultReminder(context: ActionContext, taskId: string): Change[] {
  const { rows, settings } = context;
  if (!settings.defaultReminderEnabled || !getVisibleTask(rows, taskId)?.dueAt) return [];
  if (listReminders(rows, taskId).some(({ type, sent }) => type === 'time' && !sent)) return [];
  return addRelativeReminder(context, taskId, 0);
}
