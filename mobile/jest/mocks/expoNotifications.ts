// Models the documented behaviour and limits of local notifications on each platform.
import type * as Expo from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { registerTask, runTasks } from './expoTaskManager';

const IOS_CAPACITY = 64;
const ANDROID_CAPACITY = 500;
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

type Request = {
  identifier: string;
  content: Expo.NotificationContentInput;
  trigger: { channelId: string; date?: number };
  isAlarmCancelled?: boolean;
};
type Response = { actionIdentifier: string; notification: { request: Request } };
type Handler = {
  handleNotification: (notification: { request: Request }) => Promise<Expo.NotificationBehavior>;
};

/** The state of the OS. Only `handler`, `listeners` and `lastResponse` belong to the process. */
class NotificationCenter {
  permission = 'granted';
  /** The user's answer to the permission prompt. */
  promptAnswer = 'granted';
  pending = new Map<string, Request>();
  delivered = new Map<string, Request>();
  /** Every notification that was shown, in order. */
  history: Request[] = [];
  channelIds = new Set<string>();
  categories = new Map<string, Expo.NotificationAction[]>();
  handler: Handler | null = null;
  listeners: ((response: Response) => unknown)[] = [];
  lastResponse: Response | null = null;

  resetState() {
    Object.assign(this, new NotificationCenter());
  }

  endProcess() {
    Object.assign(this, { handler: null, listeners: [], lastResponse: null });
  }

  /** A force stop cancels an Android app's alarms, but expo-notifications keeps their requests. */
  forceStopApp() {
    for (const request of this.pending.values())
      request.isAlarmCancelled = Platform.OS === 'android';
  }

  /** Returns the pending times in ascending order, as `MM-DDTHH:mm` in UTC. */
  listPendingTimes() {
    return [...this.pending.values()]
      .map(({ trigger }) => new Date(trigger.date!).toISOString().slice(5, 16))
      .sort();
  }

  takeDueRequests() {
    const requests = [...this.pending.values()].filter(
      ({ trigger, isAlarmCancelled }) => !isAlarmCancelled && trigger.date! <= Date.now(),
    );
    for (const { identifier } of requests) this.pending.delete(identifier);
    return requests.sort((a, b) => a.trigger.date! - b.trigger.date!);
  }

  async deliverRequest(request: Request) {
    if (AppState.currentState === 'active') {
      const behavior = await this.handler?.handleNotification({ request });
      if (!behavior?.shouldShowList) return;
    }
    this.delivered.set(request.identifier, request);
    this.history.push(request);
  }

  /** Presses a button of the latest notification, or without `buttonTitle` the notification. */
  createResponse(buttonTitle?: string): Response {
    const request = this.history.at(-1)!;
    const actions = this.categories.get(request.content.categoryIdentifier ?? '') ?? [];
    const action = actions.find((candidate) => candidate.buttonTitle === buttonTitle);
    if (buttonTitle && !action) throw new Error(`The notification has no button ${buttonTitle}`);
    if (Platform.OS === 'ios' && action?.options?.opensAppToForeground === false) {
      throw new Error(`iOS can lose the background action ${action.identifier}`);
    }
    if (Platform.OS === 'ios' || !action) this.delivered.delete(request.identifier);
    const actionIdentifier = action?.identifier ?? DEFAULT_ACTION_IDENTIFIER;
    return (this.lastResponse = { actionIdentifier, notification: { request } });
  }

  /** Android reports a button to the background task, with `data` unparsed, and to the listeners. */
  async emitResponse(response: Response) {
    const { request } = response.notification;
    if (Platform.OS === 'android' && response.actionIdentifier !== DEFAULT_ACTION_IDENTIFIER) {
      const { data, ...content } = request.content;
      const rawRequest = { ...request, content: { ...content, dataString: JSON.stringify(data) } };
      await runTasks('notifications', { ...response, notification: { request: rawRequest } });
    }
    await Promise.all(this.listeners.map((listener) => listener(response)));
  }
}

export const notificationCenter = new NotificationCenter();

async function getPermissionsAsync() {
  const { permission } = notificationCenter;
  return { granted: permission === 'granted', canAskAgain: permission !== 'denied' };
}

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync,
  async requestPermissionsAsync() {
    const canPrompt = Platform.OS === 'ios' || notificationCenter.channelIds.size > 0;
    if (canPrompt && notificationCenter.permission === 'undetermined') {
      notificationCenter.permission = notificationCenter.promptAnswer;
    }
    return getPermissionsAsync();
  },
  setNotificationChannelAsync: async (id: string) => void notificationCenter.channelIds.add(id),
  async setNotificationCategoryAsync(id: string, actions: Expo.NotificationAction[]) {
    if (/[:-]/.test(id) || actions.length === 0) throw new Error(`The category ${id} is invalid`);
    notificationCenter.categories.set(id, actions);
  },
  async scheduleNotificationAsync(request: Request) {
    const { pending, permission, channelIds } = notificationCenter;
    const { date, channelId } = request.trigger;
    if (permission !== 'granted') throw new Error('Notifications are not allowed');
    if (Platform.OS === 'android') {
      if (!channelIds.has(channelId)) throw new Error(`The channel ${channelId} does not exist`);
      if (pending.size >= ANDROID_CAPACITY) throw new Error('Too many alarms are pending');
    }
    pending.delete(request.identifier);
    if (date === undefined) await notificationCenter.deliverRequest(request);
    else if (date > Date.now()) pending.set(request.identifier, request);
    // iOS keeps the requests that were added last, not the soonest.
    if (Platform.OS === 'ios' && pending.size > IOS_CAPACITY)
      pending.delete([...pending.keys()][0]!);
  },
  getAllScheduledNotificationsAsync: async () => [...notificationCenter.pending.values()],
  getPresentedNotificationsAsync: async () =>
    [...notificationCenter.delivered.values()].map((request) => ({ request })),
  cancelScheduledNotificationAsync: async (id: string) =>
    void notificationCenter.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => notificationCenter.pending.clear(),
  dismissNotificationAsync: async (id: string) => void notificationCenter.delivered.delete(id),
  dismissAllNotificationsAsync: async () => notificationCenter.delivered.clear(),
  setNotificationHandler: (handler: Handler) => void (notificationCenter.handler = handler),
  addNotificationResponseReceivedListener: (listener: (response: Response) => unknown) =>
    void notificationCenter.listeners.push(listener),
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse: () => void (notificationCenter.lastResponse = null),
  registerTaskAsync: async (name: string) => registerTask(name, 'notifications'),
};
