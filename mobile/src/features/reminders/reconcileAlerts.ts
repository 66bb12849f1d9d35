import {
  ALERT_RETENTION_MS,
  getRow,
  listGeofences,
  planAlerts,
  toEpochMs,
  type Alert,
  type Instant,
  type PushMessage,
  type Rows,
} from '@nowlane/core';
import { shallowEqual } from 'react-redux';
import {
  MIN_SCHEDULE_DELAY_MS,
  type LocalNotification,
  type Notifier,
} from '../../services/notifications/types';
import type { Account } from '../../store/account';
import type { DeviceValue } from '../../store/deviceValues';
import { buildNotifications, buildPushNotification } from './alertContent';
import { ALERT_STATUS } from './alertStatus';

/** A bulk assignment shows this many notifications; the inbox lists all of them. */
const MAX_PRESENTED_PER_RUN = 5;

/**
 * The `fireAt`, by id, of each alert that this device has handed to the OS. The OS forgets a
 * notification that the user dismisses, so only this record prevents a second one.
 */
const SUBMITTED_ALERTS: DeviceValue<Record<string, Instant> | null> = {
  key: 'submittedAlerts',
  defaultValue: null,
};

function saveIfChanged<T>(account: Account, definition: DeviceValue<T>, value: T): void {
  if (!shallowEqual(account.getDeviceValue(definition), value)) {
    account.setDeviceValue(definition, value);
  }
}

function hasSourceRow(rows: Rows, { id, reminderId }: Alert): boolean {
  const row = reminderId ? getRow(rows, 'reminder', reminderId) : getRow(rows, 'notification', id);
  return row !== undefined;
}

function indexById(notifications: LocalNotification[]): Map<string, LocalNotification> {
  return new Map(notifications.map((notification) => [notification.alert.id, notification]));
}

/** What `reconcileAlerts` keeps in memory between runs. */
export type AlertProcessState = {
  /** Received pushes. Each is removed once its row has arrived; the row then decides. */
  pushesById: Map<string, PushMessage>;
  /**
   * Whether this process has scheduled every pending alert. After a force stop, Android still lists
   * the requests whose alarms it has cancelled.
   */
  hasScheduledAll: boolean;
};

/** Makes the device's notifications match `planAlerts`. */
export async function reconcileAlerts(
  account: Account,
  notifier: Notifier,
  state: AlertProcessState,
): Promise<void> {
  const { pushesById } = state;
  // Read before planning: an alert that fires in between is then elapsed and not scheduled again.
  const scheduledById = indexById(await notifier.listPending());
  const deliveredById = indexById(await notifier.listDelivered());
  const permission = await notifier.getPermission();

  const context = account.getContext();
  const nowMs = toEpochMs(context.now);
  const plan = planAlerts(context);
  saveIfChanged(account, ALERT_STATUS, {
    permission,
    hasAlerts: plan.pending.length + plan.due.length + listGeofences(context.rows).length > 0,
    hasMissed: plan.missed.length > 0,
  });

  for (const { alert } of pushesById.values()) {
    if (hasSourceRow(context.rows, alert)) pushesById.delete(alert.id);
  }
  const pushNotifications = Array.from(pushesById.values(), buildPushNotification);
  const currentIds = new Set([
    ...[...plan.pending, ...plan.elapsed].map(({ id }) => id),
    ...pushNotifications.map(({ alert }) => alert.id),
  ]);
  const storedAlerts = account.getDeviceValue(SUBMITTED_ALERTS);
  // What was due before sign-in is listed under the bell and raises no notification.
  const submittedAlerts = new Map(
    storedAlerts ? Object.entries(storedAlerts) : plan.due.map(({ id, fireAt }) => [id, fireAt]),
  );

  async function removeObsoleteAlerts(): Promise<void> {
    // A request for an elapsed alert stays, because Android can deliver it late.
    for (const id of scheduledById.keys()) {
      if (currentIds.has(id)) continue;
      await notifier.cancelPending(id);
      submittedAlerts.delete(id);
    }
    for (const [id, { category }] of deliveredById) {
      if (!currentIds.has(id) && category !== 'test') await notifier.dismissDelivered(id);
    }
    for (const [id, fireAt] of submittedAlerts) {
      const ageMs = nowMs - toEpochMs(fireAt);
      if (!currentIds.has(id) && (ageMs < 0 || ageMs > ALERT_RETENTION_MS))
        submittedAlerts.delete(id);
    }
  }

  async function presentDueAlerts(): Promise<void> {
    const notifications = [...buildNotifications(context, plan.due), ...pushNotifications].filter(
      ({ alert: { id } }) => !submittedAlerts.has(id),
    );
    for (const [index, notification] of notifications.entries()) {
      const { id, fireAt } = notification.alert;
      const isKnownToOs = scheduledById.has(id) || deliveredById.has(id);
      if (!isKnownToOs && notifications.length - index <= MAX_PRESENTED_PER_RUN) {
        await notifier.presentNotification(notification);
      }
      submittedAlerts.set(id, fireAt);
    }
  }

  async function schedulePendingAlerts(): Promise<void> {
    for (const notification of buildNotifications(context, plan.pending)) {
      const { id, fireAt } = notification.alert;
      const isFiring = submittedAlerts.has(id) && toEpochMs(fireAt) - nowMs < MIN_SCHEDULE_DELAY_MS;
      const isUnchanged =
        state.hasScheduledAll &&
        JSON.stringify(scheduledById.get(id)) === JSON.stringify(notification);
      if (!isFiring && !isUnchanged) await notifier.scheduleNotification(notification);
      submittedAlerts.set(id, fireAt);
    }
    state.hasScheduledAll = true;
  }

  try {
    await removeObsoleteAlerts();
    if (permission !== 'granted' && !notifier.banners) return;
    await presentDueAlerts();
    await schedulePendingAlerts();
  } finally {
    saveIfChanged(account, SUBMITTED_ALERTS, Object.fromEntries(submittedAlerts));
  }
}
