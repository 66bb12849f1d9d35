import { toEpochMs } from '@nowlane/core';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { CHANNELS, getChannelId, registerChannelsAndCategories } from './expoConfiguration';
import {
  CATEGORY_ACTIONS,
  MIN_SCHEDULE_DELAY_MS,
  type LocalNotification,
  type NotificationPermissionState,
  type NotificationResponseHandler,
  type Notifier,
} from './types';

const RESPONSE_TASK_NAME = 'notificationResponse';
const VIBRATION_PATTERN_MS = [0, 250, 250, 250];

/** Android's background task receives `data` unparsed, as `dataString`. */
type StoredContent = { data?: Record<string, unknown>; dataString?: string };

/** Returns `undefined` for a notification that another part of the app or the OS has posted. */
function parseContent(content: StoredContent): LocalNotification | undefined {
  const json: unknown = (content.data ?? JSON.parse(content.dataString ?? '{}')).notification;
  return typeof json === 'string' ? (JSON.parse(json) as LocalNotification) : undefined;
}

/** Never sticky, so that Apple Watch and Wear OS mirror the notification with its buttons. */
function buildContent(notification: LocalNotification): Notifications.NotificationContentInput {
  const { title, body, category, isSilent } = notification;
  return {
    title,
    body,
    data: { notification: JSON.stringify(notification) },
    sound: CHANNELS[getChannelId(notification)].sound ?? !isSilent,
    // Without a sound and a pattern, Android ignores the channel's vibration and shows no banner.
    ...(isSilent && { vibrate: VIBRATION_PATTERN_MS }),
    interruptionLevel: category === 'update' ? 'active' : 'timeSensitive',
    ...(CATEGORY_ACTIONS[category].length > 0 && { categoryIdentifier: category }),
  };
}

function toPermissionState({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermissionState {
  if (granted) return 'granted';
  // Android reports the status `denied` before the first request.
  return canAskAgain ? 'undetermined' : 'denied';
}

function setResponseHandler(handleResponse: NotificationResponseHandler): void {
  const resultsByKey = new Map<string, Promise<void>>();

  // One response can arrive through the listener, the background task and the launch state.
  async function receiveResponse(response: Notifications.NotificationResponse): Promise<void> {
    Notifications.clearLastNotificationResponse();
    const alert = parseContent(response.notification.request.content)?.alert;
    if (!alert) return;
    const action =
      CATEGORY_ACTIONS.reminder.find((name) => name === response.actionIdentifier) ?? 'open';
    const key = `${action} ${alert.id}`;
    if (!resultsByKey.has(key)) resultsByKey.set(key, handleResponse({ alert, action }));
    await resultsByKey.get(key);
  }

  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      const kind = parseContent(request.content)?.alert.kind;
      // In the foreground, the timer shows its end and plays its own cue.
      const isListed = kind !== 'timer';
      // The ongoing notification of a running timer has no alert, and appears silently.
      const isAnnounced = isListed && kind !== undefined;
      return {
        shouldShowBanner: isAnnounced,
        shouldShowList: isListed,
        shouldPlaySound: isAnnounced,
        shouldSetBadge: false,
      };
    },
  });
  Notifications.addNotificationResponseReceivedListener(receiveResponse);
  defineTask<Notifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await receiveResponse(data);
  });
  if (Platform.OS === 'android') void Notifications.registerTaskAsync(RESPONSE_TASK_NAME);

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) void receiveResponse(launchResponse);
}

export function createNotifier(): Notifier {
  let isConfigured = false;

  async function ensureConfigured(): Promise<void> {
    if (!isConfigured) await registerChannelsAndCategories();
    isConfigured = true;
  }

  async function addRequest(notification: LocalNotification, fireAtMs: number): Promise<void> {
    await ensureConfigured();
    const channelId = getChannelId(notification);
    await Notifications.scheduleNotificationAsync({
      identifier: notification.alert.id,
      content: buildContent(notification),
      trigger:
        fireAtMs - Date.now() < MIN_SCHEDULE_DELAY_MS
          ? { channelId }
          : { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAtMs },
    });
  }

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android shows its prompt only after a channel exists.
      await ensureConfigured();
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },
    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap(({ content }) => parseContent(content) ?? []);
    },
    async listDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.flatMap(({ request }) => parseContent(request.content) ?? []);
    },
    scheduleNotification: (notification) =>
      addRequest(notification, toEpochMs(notification.alert.fireAt)),
    presentNotification: (notification) => addRequest(notification, Date.now()),
    cancelPending: Notifications.cancelScheduledNotificationAsync,
    dismissDelivered: Notifications.dismissNotificationAsync,
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    setResponseHandler,
    banners: null,
  };
}
