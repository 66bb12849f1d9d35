import * as Notifications from 'expo-notifications';
import { t } from '../../i18n';
import type { LiveActivity } from './types';

const CHANNEL_ID = 'runningTimer';
const NOTIFICATION_ID = 'runningTimer';

/** An ongoing notification. Watches do not mirror it; the alert at the timer's end is separate. */
export const liveActivity: LiveActivity = {
  async showTimer({ title, status, overtimeStatus, isOvertime, url }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('notifications.channels.runningTimer'),
      // Android can hide a lower importance from the lock screen.
      importance: Notifications.AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: {
        title,
        body: isOvertime ? overtimeStatus : status,
        data: { url },
        sound: false,
        sticky: true,
        autoDismiss: false,
      },
      trigger: { channelId: CHANNEL_ID },
    });
    return true;
  },
  hideTimer: () => Notifications.dismissNotificationAsync(NOTIFICATION_ID),
};
