import type { Task } from '../model';
import { compareStrings } from '../rows';
import { HOUR_MS, WEEK_MS, type Instant, type LocalDate } from '../time';

/** iOS keeps this many pending notifications and silently discards others. */
export const MAX_PENDING_ALERTS = 64;

/** How long an alert without a response stays listed as missed. */
export const ALERT_RETENTION_MS = WEEK_MS;

/** A reminder that reaches a device or the dispatcher later than this is only listed as missed. */
export const MAX_ALERT_DELAY_MS = HOUR_MS;

export type AlertKind =
  | 'reminder'
  | 'followUp'
  | 'location'
  | 'blockStart'
  | 'timer'
  | 'morningPrompt'
  | 'eveningPrompt'
  | 'inbox'
  | 'test';

/** One occasion to notify the user. Alerts are derived from rows and are never stored or synced. */
export type Alert = {
  /** Equal on every device and on the server. For `inbox`, the id of the Notification. */
  id: string;
  kind: AlertKind;
  fireAt: Instant;
  taskId?: string;
  reminderId?: string;
  /** The occurrence of a recurring task that the alert is about. */
  occurrenceDate?: LocalDate;
};

/** Both bounds are inclusive. */
export type AlertRange = { startAt: Instant; endAt: Instant };

/** Alerts of one task at one instant share an id, so they make one notification. */
export function getTaskAlertId({ id, seriesId }: Task, fireAt: Instant): string {
  return `task/${seriesId ?? id}/${fireAt}`;
}

export function isInAlertRange(instant: Instant, { startAt, endAt }: AlertRange): boolean {
  return instant >= startAt && instant <= endAt;
}

export function compareByFireAt(a: Pick<Alert, 'fireAt'>, b: Pick<Alert, 'fireAt'>): number {
  return compareStrings(a.fireAt, b.fireAt);
}
