import type { Notification } from '../model';
import { getAlertableTask, listNotifications } from '../reminders';
import { getRow, type AccountContext } from '../rows';
import { DAY_MS, toEpochMs, toInstant, type Instant } from '../time';
import {
  ALERT_RETENTION_MS,
  compareByFireAt,
  isInAlertRange,
  MAX_ALERT_DELAY_MS,
  MAX_PENDING_ALERTS,
  type Alert,
  type AlertRange,
} from './alert';
import { toInboxAlert } from './push';
import { listFollowUpAlerts, listLocationAlerts, listReminderAlerts } from './reminderAlerts';
import { listBlockStartAlerts, listPromptAlerts, listTimerAlerts } from './scheduleAlerts';

/** Each list is in ascending order of `fireAt`. */
export type AlertPlan = {
  /** What the OS should have scheduled: the timer's alerts and the earliest others. */
  pending: Alert[];
  /** Past alerts that still apply. Any other delivered notification is obsolete. */
  elapsed: Alert[];
  /** The part of `elapsed` that a device shows now, unless it has shown it before. */
  due: Alert[];
  /** The latest reminder of each task that fired and has had no response. */
  missed: Alert[];
};

/** The range widens until it fills the capacity, so a large account reads only its next days. */
const LOOKAHEAD_DAY_COUNTS = [1, 8, 70, 400];

/** Of alerts with one id, the first in this order is kept. */
function listTimedAlerts(context: AccountContext, range: AlertRange): Alert[] {
  const reminderAlerts = listReminderAlerts(context, range);
  const alertsById = new Map<string, Alert>();
  for (const alert of [
    ...reminderAlerts,
    ...listFollowUpAlerts(context, reminderAlerts),
    ...listBlockStartAlerts(context, range),
    ...listPromptAlerts(context),
  ]) {
    if (isInAlertRange(alert.fireAt, range) && !alertsById.has(alert.id)) {
      alertsById.set(alert.id, alert);
    }
  }
  return Array.from(alertsById.values()).sort(compareByFireAt);
}

function isInboxEntryCurrent({ rows, userId }: AccountContext, entry: Notification): boolean {
  return entry.kind !== 'assignment' || getAlertableTask(rows, entry.taskId)?.assigneeId === userId;
}

function listInboxAlerts(context: AccountContext, startAt: Instant): Alert[] {
  return listNotifications(context.rows, 'unread')
    .filter((entry) => entry.createdAt >= startAt && isInboxEntryCurrent(context, entry))
    .map(toInboxAlert);
}

/** A later alert replaces the earlier ones of its task or, without a task, of its kind. */
function selectLatestAlerts(alerts: Alert[]): Alert[] {
  const latestAlerts = new Map(alerts.map((alert) => [alert.taskId ?? alert.kind, alert]));
  return alerts.filter((alert) => latestAlerts.get(alert.taskId ?? alert.kind) === alert);
}

function isDue({ rows, now }: AccountContext, { kind, fireAt, reminderId }: Alert): boolean {
  if (kind === 'inbox') return true;
  // A reminder that was written after `fireAt` was put in the past by the user's own edit.
  const reminder = getRow(rows, 'reminder', reminderId ?? null);
  if (!reminder || reminder.updatedAt > fireAt) return false;
  return toEpochMs(now) - toEpochMs(fireAt) <= MAX_ALERT_DELAY_MS;
}

/** Derives from the rows every notification that a device should have scheduled or be showing. */
export function planAlerts(context: AccountContext): AlertPlan {
  const nowMs = toEpochMs(context.now);
  const now = toInstant(nowMs);
  const startAt = toInstant(nowMs - ALERT_RETENTION_MS);
  const isFuture = ({ fireAt }: Alert): boolean => fireAt > now;

  let timedAlerts: Alert[] = [];
  for (const dayCount of LOOKAHEAD_DAY_COUNTS) {
    timedAlerts = listTimedAlerts(context, {
      startAt,
      endAt: toInstant(nowMs + dayCount * DAY_MS),
    });
    if (timedAlerts.filter(isFuture).length >= MAX_PENDING_ALERTS) break;
  }

  const alerts = [...listTimerAlerts(context), ...timedAlerts];
  const pastAlerts = [
    ...alerts.filter((alert) => !isFuture(alert)),
    ...listLocationAlerts(context, startAt),
  ].sort(compareByFireAt);
  const elapsed = [...selectLatestAlerts(pastAlerts), ...listInboxAlerts(context, startAt)].sort(
    compareByFireAt,
  );
  return {
    pending: alerts.filter(isFuture).slice(0, MAX_PENDING_ALERTS).sort(compareByFireAt),
    elapsed,
    due: elapsed.filter((alert) => isDue(context, alert)),
    missed: selectLatestAlerts(
      pastAlerts.filter(({ kind }) => kind === 'reminder' || kind === 'location'),
    ),
  };
}
