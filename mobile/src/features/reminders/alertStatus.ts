import type { NotificationPermissionState } from '../../services/notifications/types';
import type { DeviceValue } from '../../store/deviceValues';

type AlertStatus = {
  permission: NotificationPermissionState | null;
  hasAlerts: boolean;
  hasMissed: boolean;
};

/** Written by `reconcileAlerts`, so that components need not plan alerts after each edit. */
export const ALERT_STATUS: DeviceValue<AlertStatus> = {
  key: 'alertStatus',
  defaultValue: { permission: null, hasAlerts: false, hasMissed: false },
};
