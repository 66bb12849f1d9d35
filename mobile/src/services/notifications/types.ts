import type { Alert } from '@nowlane/core';
import type { ObservableValue } from '../observableValue';

/** The OS drops a request whose time passes while it is made, so one this close is shown at once. */
export const MIN_SCHEDULE_DELAY_MS = 2_000;

/** The buttons of each category of notification. */
export const CATEGORY_ACTIONS = {
  reminder: ['done', 'snooze', 'startFocus'],
  timer: [],
  chime: [],
  update: [],
  test: [],
} as const;

export type NotificationCategory = keyof typeof CATEGORY_ACTIONS;
export type NotificationAction = 'open' | 'done' | 'snooze' | 'startFocus';
export type NotificationPermissionState = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export type LocalNotification = {
  alert: Alert;
  category: NotificationCategory;
  title: string;
  body: string;
  isSilent?: boolean;
};

export type NotificationResponse = { alert: Alert; action: NotificationAction };
export type NotificationResponseHandler = (response: NotificationResponse) => Promise<void>;

/** The device's local notifications. Each is identified by the id of its alert. */
export type Notifier = {
  getPermission: () => Promise<NotificationPermissionState>;
  requestPermission: () => Promise<NotificationPermissionState>;
  listPending: () => Promise<LocalNotification[]>;
  listDelivered: () => Promise<LocalNotification[]>;
  /** Replaces a pending notification with the same id. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  presentNotification: (notification: LocalNotification) => Promise<void>;
  cancelPending: (id: string) => Promise<void>;
  dismissDelivered: (id: string) => Promise<void>;
  clearAll: () => Promise<void>;
  /** Must be called once, at module scope, because a response can launch the app. */
  setResponseHandler: (handler: NotificationResponseHandler) => void;
  /** The delivered notifications where the app draws them itself, which needs no permission. */
  banners: ObservableValue<LocalNotification[]> | null;
};
