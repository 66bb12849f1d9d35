import type { AccountContext } from '../rows';
import { compareByFireAt, type Alert } from './alert';
import { listStoredReminderAlerts } from './reminderAlerts';

const MAX_UPCOMING_ALERTS = 200;

/**
 * Returns the next alert of each reminder and time block, without follow-ups. A few daily tasks fill
 * `pendingAlerts`, so later reminders are read from their rows.
 */
export function listUpcomingAlerts(context: AccountContext, pendingAlerts: Alert[]): Alert[] {
  const alerts = [...listStoredReminderAlerts(context, MAX_UPCOMING_ALERTS), ...pendingAlerts];
  const alertsById = new Map(alerts.map((alert) => [alert.id, alert]));
  const alertsBySource = new Map<string, Alert>();
  for (const alert of Array.from(alertsById.values()).sort(compareByFireAt)) {
    const sourceId = alert.reminderId ?? alert.taskId;
    if (sourceId && alert.kind !== 'followUp' && !alertsBySource.has(sourceId)) {
      alertsBySource.set(sourceId, alert);
    }
  }
  return Array.from(alertsBySource.values()).slice(0, MAX_UPCOMING_ALERTS);
}
