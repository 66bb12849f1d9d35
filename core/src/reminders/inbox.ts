import { buildUpdate, type Change, type Notification } from '../model';
import { compareByCreation, createRowIndex, type AccountContext, type Rows } from '../rows';

const notificationsByState = createRowIndex(
  'notification',
  ({ deleted, isRead }) => {
    if (deleted) return [];
    return isRead ? ['all'] : ['all', 'unread'];
  },
  (a, b) => compareByCreation(b, a),
);

/** Returns the user's inbox, newest first. */
export function listNotifications(
  rows: Rows,
  state: 'all' | 'unread' = 'all',
): readonly Notification[] {
  return notificationsByState.getRows(rows, state);
}

export function markNotificationsRead({ rows }: AccountContext): Change[] {
  return listNotifications(rows, 'unread').map(({ id }) =>
    buildUpdate('notification', id, { isRead: true }),
  );
}
