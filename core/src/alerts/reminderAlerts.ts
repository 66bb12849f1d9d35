import { getRunningSession, listTaskSessions } from '../focus';
import type { Reminder, Task } from '../model';
import { getOccurrence, listOccurrencesBetween, type Occurrence } from '../recurrence';
import { getAlertableTask, hasFollowUps } from '../reminders';
import {
  createResultCache,
  createRowIndex,
  getAccountDate,
  getDateKey,
  getRow,
  listDateCandidates,
  listReminders,
  SINGLE_KEY,
  type AccountContext,
  type Rows,
} from '../rows';
import { getDueDate, getOccurrenceDate, getOccurrenceFireAt, isOpen } from '../tasks';
import { addDays, countDaysBetween, MINUTE_MS, toEpochMs, toInstant, type Instant } from '../time';
import {
  compareByFireAt,
  getTaskAlertId,
  isInAlertRange,
  type Alert,
  type AlertRange,
} from './alert';

const FOLLOW_UP_DELAYS_MIN = [5, 15, 45];

/** Counts the follow-ups of all tasks that still await a response. */
export const MAX_FOLLOW_UPS_PER_DAY = 12;

/** The largest difference between a UTC date and a date in the zone of a rule or an account. */
const DATE_MARGIN_DAYS = 2;

type Firing = Pick<Alert, 'fireAt' | 'occurrenceDate'>;

const remindersByDate = createRowIndex('reminder', ({ deleted, snoozedUntil, fireAt }) => {
  const instant = snoozedUntil ?? fireAt;
  return deleted || !instant ? [] : [getDateKey(instant)];
});
const triggeredRemindersByDate = createRowIndex(
  'reminder',
  ({ deleted, type, sent, handledAt, updatedAt }) =>
    type === 'location' && sent && !handledAt && !deleted ? [getDateKey(updatedAt)] : [],
);
const openRecurringTasks = createRowIndex('task', (task) =>
  task.recurrenceId && isOpen(task) ? [SINGLE_KEY] : [],
);

const getFiringCache = createResultCache<Record<string, Firing[]>>();

export function isTimerRunning(rows: Rows, taskId: string): boolean {
  const session = getRunningSession(rows);
  return session?.kind === 'work' && session.taskId === taskId;
}

/** Starting or ending a work session is a response to all earlier alerts of its task. */
export function hasWorkedSince(rows: Rows, taskId: string, instant: Instant): boolean {
  return listTaskSessions(rows, taskId).some(
    ({ kind, startedAt, endedAt }) => kind === 'work' && (endedAt ?? startedAt) >= instant,
  );
}

export function getOwnOccurrence(
  context: AccountContext,
  task: Task,
): Pick<Alert, 'occurrenceDate'> {
  return task.recurrenceId ? { occurrenceDate: getOccurrenceDate(task, context) } : {};
}

/** Projects an alert at `ownFireAt` onto the later occurrences of `task`, which have no rows yet. */
export function listLaterFirings(
  context: AccountContext,
  task: Task,
  ownFireAt: Instant | null,
  { startAt, endAt }: AlertRange,
  getFireAt: (occurrence: Occurrence) => Instant | null,
): Firing[] {
  const rule = getRow(context.rows, 'recurrence', task.recurrenceId);
  if (!rule || rule.fromCompletion || !ownFireAt) return [];
  if (getDateKey(ownFireAt) > getDateKey(endAt)) return [];

  const ownDate = getOccurrenceDate(task, context);
  const leadDayCount = Math.max(
    0,
    countDaysBetween(getAccountDate(ownFireAt, context), getDueDate(task, context) ?? ownDate),
  );
  return listOccurrencesBetween(
    rule,
    addDays(getDateKey(startAt), leadDayCount - DATE_MARGIN_DAYS),
    addDays(getDateKey(endAt), leadDayCount + DATE_MARGIN_DAYS),
  ).flatMap((occurrenceDate) => {
    if (occurrenceDate <= ownDate) return [];
    const fireAt = getFireAt(getOccurrence(rule, occurrenceDate));
    return fireAt && fireAt > ownFireAt ? [{ fireAt, occurrenceDate }] : [];
  });
}

/** A snooze repeats the latest firing before it, so it is about the same occurrence. */
function listFirings(
  context: AccountContext,
  task: Task,
  reminder: Reminder,
  range: AlertRange,
): Firing[] {
  const { fireAt, snoozedUntil } = reminder;
  const ownOccurrence = getOwnOccurrence(context, task);
  const firings = [
    ...(fireAt ? [{ ...ownOccurrence, fireAt }] : []),
    ...listLaterFirings(context, task, fireAt, range, (occurrence) =>
      getOccurrenceFireAt(context, task, occurrence, reminder),
    ),
  ];
  if (!snoozedUntil) return firings;
  const snoozedFiring = firings.findLast((firing) => firing.fireAt <= snoozedUntil);
  return [...firings, { ...ownOccurrence, ...snoozedFiring, fireAt: snoozedUntil }];
}

/** Projection is most of the cost of a plan, and an edit changes it for one task at most. */
function listCachedFirings(
  context: AccountContext,
  task: Task,
  reminder: Reminder,
  range: AlertRange,
): Firing[] {
  const { rows, settings, timeZone, today } = context;
  const rule = getRow(rows, 'recurrence', task.recurrenceId);
  const inputs = [task, rule, settings, timeZone, today, getDateKey(range.startAt)];
  const firingsByLastDate = getFiringCache(reminder, inputs, () => ({}));
  return (firingsByLastDate[getDateKey(range.endAt)] ??= listFirings(
    context,
    task,
    reminder,
    range,
  ));
}

function toReminderAlert(task: Task, reminder: Reminder, firing: Firing): Alert {
  const id = getTaskAlertId(task, firing.fireAt);
  return { id, kind: 'reminder', taskId: task.id, reminderId: reminder.id, ...firing };
}

/** Returns the firings, snoozes and later occurrences in `range` that await a response. */
export function listReminderAlerts(context: AccountContext, range: AlertRange): Alert[] {
  const { rows } = context;
  const reminders = new Set([
    ...listDateCandidates(
      remindersByDate,
      rows,
      getDateKey(range.startAt),
      getDateKey(range.endAt),
    ),
    ...openRecurringTasks.getRows(rows, SINGLE_KEY).flatMap(({ id }) => listReminders(rows, id)),
  ]);
  return Array.from(reminders).flatMap((reminder) => {
    const task = getAlertableTask(rows, reminder.taskId);
    if (!task) return [];
    return listCachedFirings(context, task, reminder, range)
      .filter(
        ({ fireAt }) =>
          isInAlertRange(fireAt, range) &&
          fireAt > (reminder.handledAt ?? '') &&
          !hasWorkedSince(rows, task.id, fireAt),
      )
      .map((firing) => toReminderAlert(task, reminder, firing));
  });
}

/** Returns the future firings that reminder rows store, day by day until it has `minCount`. */
export function listStoredReminderAlerts(context: AccountContext, minCount: number): Alert[] {
  const { rows } = context;
  const now = toInstant(context.now);
  const dateKeys = remindersByDate.getKeys(rows).filter((dateKey) => dateKey >= getDateKey(now));
  const alerts: Alert[] = [];
  for (const dateKey of dateKeys.sort()) {
    if (alerts.length >= minCount) break;
    for (const reminder of remindersByDate.getRows(rows, dateKey)) {
      const task = getAlertableTask(rows, reminder.taskId);
      const fireAt = reminder.snoozedUntil ?? reminder.fireAt;
      if (task && fireAt && fireAt > now) alerts.push(toReminderAlert(task, reminder, { fireAt }));
    }
  }
  return alerts;
}

export function listFollowUpAlerts(context: AccountContext, reminderAlerts: Alert[]): Alert[] {
  const { rows } = context;
  const countsByDate = new Map<string, number>();
  return reminderAlerts
    .flatMap((alert) => {
      const task = getRow(rows, 'task', alert.taskId ?? null);
      if (!task || !hasFollowUps(rows, task.id) || isTimerRunning(rows, task.id)) return [];
      return FOLLOW_UP_DELAYS_MIN.map((delayMin): Alert => {
        const fireAt = toInstant(toEpochMs(alert.fireAt) + delayMin * MINUTE_MS);
        return { ...alert, id: getTaskAlertId(task, fireAt), kind: 'followUp', fireAt };
      });
    })
    .sort(compareByFireAt)
    .filter(({ fireAt }) => {
      const date = getAccountDate(fireAt, context);
      const followUpCount = (countsByDate.get(date) ?? 0) + 1;
      countsByDate.set(date, followUpCount);
      return followUpCount <= MAX_FOLLOW_UPS_PER_DAY;
    });
}

/** Returns the location reminders that were triggered since `startAt` and await a response. */
export function listLocationAlerts({ rows }: AccountContext, startAt: Instant): Alert[] {
  return triggeredRemindersByDate
    .getKeys(rows)
    .filter((dateKey) => dateKey >= getDateKey(startAt))
    .flatMap((dateKey) => triggeredRemindersByDate.getRows(rows, dateKey))
    .flatMap(({ id: reminderId, taskId, updatedAt: fireAt }) => {
      const task = getAlertableTask(rows, taskId);
      if (!task || hasWorkedSince(rows, taskId, fireAt)) return [];
      // Skipping an occurrence arms the same reminder row again.
      const id = `location/${reminderId}/${task.occurrenceDate ?? ''}`;
      return [{ id, kind: 'location', fireAt, taskId, reminderId }];
    });
}
