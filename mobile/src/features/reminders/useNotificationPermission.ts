import { Linking } from 'react-native';
import type { NotificationPermissionState } from '../../services/notifications/types';
import { useServices } from '../../services/services';
import { useAccount, useDeviceValue } from '../../store/hooks';
import { ALERT_STATUS } from './alertStatus';

type NotificationPermission = {
  /** `null` until it has been read once. */
  permission: NotificationPermissionState | null;
  /** Whether the app draws notifications itself, so that they appear without permission. */
  hasBanners: boolean;
  /** Asks, or opens the system settings. Absent when the app can do neither or need not. */
  enableNotifications?: () => Promise<void>;
};

export function useNotificationPermission(): NotificationPermission {
  const account = useAccount();
  const { notifier } = useServices();
  const [{ permission }, setStatus] = useDeviceValue(ALERT_STATUS);
  const hasBanners = notifier.banners !== null;

  async function requestPermission(): Promise<void> {
    const nextPermission = await notifier.requestPermission();
    setStatus({ ...account.getDeviceValue(ALERT_STATUS), permission: nextPermission });
  }

  return {
    permission,
    hasBanners,
    ...(permission === 'undetermined' && { enableNotifications: requestPermission }),
    ...(permission === 'denied' &&
      !hasBanners && { enableNotifications: () => Linking.openSettings() }),
  };
}
