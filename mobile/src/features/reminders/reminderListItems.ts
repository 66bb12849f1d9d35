import {
  ALERT_RETENTION_MS,
  listGeofences,
  listNotifications,
  listUpcomingAlerts,
  planAlerts,
  toEpochMs,
  type AccountContext,
  type Alert,
  type Notification,
} from '@nowlane/core';
import { getSegmentPosition, type SegmentPosition } from '../../components/segmentPosition';

type RowItem = { id: string } & (
  | { type: 'missed' | 'upcoming'; alert: Alert }
  | { type: 'inbox'; entry: Notification }
  | { type: 'place' }
);

export type ReminderListItem =
  | { type: 'header'; id: string; section: RowItem['type'] }
  | (RowItem & { position: SegmentPosition });

function buildSection(rowItems: RowItem[]): ReminderListItem[] {
  const section = rowItems[0]?.type;
  if (!section) return [];
  return [
    { type: 'header', id: section, section },
    ...rowItems.map((item, index) => ({
      ...item,
      position: getSegmentPosition(index, rowItems.length),
    })),
  ];
}

/** Invitations have their own cards. A notes conflict holds text, so it stays until it is removed. */
function isEntryListed({ kind, isRead, updatedAt }: Notification, now: Date): boolean {
  if (kind === 'invite') return false;
  return (
    kind === 'notesConflict' ||
    !isRead ||
    toEpochMs(now) - toEpochMs(updatedAt) < ALERT_RETENTION_MS
  );
}

export function listReminderItems(context: AccountContext): ReminderListItem[] {
  const { rows, now } = context;
  const { missed, pending } = planAlerts(context);
  const sections: RowItem[][] = [
    missed.reverse().map((alert) => ({ type: 'missed', id: alert.id, alert })),
    listNotifications(rows)
      .filter((entry) => isEntryListed(entry, now))
      .map((entry) => ({ type: 'inbox', id: entry.id, entry })),
    listUpcomingAlerts(context, pending).map((alert) => ({
      type: 'upcoming',
      id: alert.id,
      alert,
    })),
    listGeofences(rows).map(({ id }) => ({ type: 'place', id })),
  ];
  return sections.flatMap(buildSection);
}
