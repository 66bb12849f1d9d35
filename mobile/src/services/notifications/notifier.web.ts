import { toEpochMs } from '@nowlane/core';
import { createObservableValue } from '../observableValue';
import type {
  LocalNotification,
  NotificationPermissionState,
  NotificationResponseHandler,
  Notifier,
} from './types';

/** Timers stop while the computer sleeps, so the wall clock is read again at least this often. */
const MAX_TIMER_DELAY_MS = 15_000;

function getPermissionState(): NotificationPermissionState {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** A browser cannot schedule notifications, so these fire only while the page is open. */
export function createNotifier(): Notifier {
  const pendingById = new Map<string, LocalNotification>();
  const systemNotifications = new Map<string, Notification>();
  const banners = createObservableValue<LocalNotification[]>([]);
  let handleResponse: NotificationResponseHandler | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function showSystemNotification({ alert, title, body }: LocalNotification): void {
    try {
      // The timer plays its own cue.
      const options = { body, tag: alert.id, silent: alert.kind === 'timer' };
      const systemNotification = new Notification(title, options);
      systemNotification.onclick = () => {
        window.focus();
        void handleResponse?.({ alert, action: 'open' });
      };
      systemNotifications.set(alert.id, systemNotification);
    } catch {
      // Mobile browsers reserve notifications for service workers; the banner still shows.
    }
  }

  function dismissDelivered(id: string): void {
    systemNotifications.get(id)?.close();
    systemNotifications.delete(id);
    banners.setValue(banners.getValue().filter(({ alert }) => alert.id !== id));
  }

  function deliverNotification(notification: LocalNotification): void {
    pendingById.delete(notification.alert.id);
    banners.setValue([...banners.getValue(), notification]);
    if (getPermissionState() === 'granted') showSystemNotification(notification);
  }

  function deliverDueNotifications(): void {
    let delayMs = MAX_TIMER_DELAY_MS;
    for (const notification of pendingById.values()) {
      const remainingMs = toEpochMs(notification.alert.fireAt) - Date.now();
      if (remainingMs <= 0) deliverNotification(notification);
      else delayMs = Math.min(delayMs, remainingMs);
    }
    clearTimeout(timer);
    if (pendingById.size > 0) timer = setTimeout(deliverDueNotifications, delayMs);
  }

  return {
    getPermission: async () => getPermissionState(),
    async requestPermission() {
      if (getPermissionState() === 'undetermined') await Notification.requestPermission();
      return getPermissionState();
    },
    listPending: async () => Array.from(pendingById.values()),
    listDelivered: async () => banners.getValue(),
    async scheduleNotification(notification) {
      pendingById.set(notification.alert.id, notification);
      deliverDueNotifications();
    },
    presentNotification: async (notification) => deliverNotification(notification),
    cancelPending: async (id) => void pendingById.delete(id),
    dismissDelivered: async (id) => dismissDelivered(id),
    async clearAll() {
      pendingById.clear();
      for (const { alert } of banners.getValue()) dismissDelivered(alert.id);
    },
    setResponseHandler(handler) {
      handleResponse = handler;
    },
    banners,
  };
}
