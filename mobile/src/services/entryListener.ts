import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as QuickActions from 'expo-quick-actions';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';
import { buildAppLink } from '../config/appLinks';
import type { ExternalEntry } from './externalEntry';

/** expo-sharing opens the app with this link. It must not replace the share that it announces. */
const SHARE_LINK = buildAppLink('expo-sharing');

function takeLink(): string | null {
  const url = Linking.getLinkingURL();
  if (url) Linking.clearInitialURL();
  return url === SHARE_LINK ? null : url;
}

/** iOS delivers a page's title and its address as two payloads; the result has the address last. */
function takeSharedText(): string {
  const payloads = getSharedPayloads();
  if (payloads.length > 0) clearSharedPayloads();
  const values = ['text', 'url'].flatMap((type) =>
    payloads.filter(({ shareType }) => shareType === type).map(({ value }) => value),
  );
  return Array.from(new Set(values)).join('\n');
}

export function listenForEntries(onEntry: (entry: ExternalEntry) => void): void {
  function receiveLink(url: unknown): void {
    if (typeof url === 'string') onEntry({ kind: 'link', url });
  }

  function receiveStoredEntries(): void {
    receiveLink(takeLink());
    const text = takeSharedText();
    if (text) onEntry({ kind: 'share', text });
  }

  function receiveQuickAction(action?: QuickActions.Action): void {
    receiveLink(action?.params?.url);
  }

  function receiveResponse(response: Notifications.NotificationResponse | null): void {
    receiveLink(response?.notification.request.content.data?.url);
  }

  Linking.addEventListener('url', receiveStoredEntries);
  // Android emits no `url` event when it creates the activity in a process that is already running,
  // as it is after a widget update or a background sync.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') receiveStoredEntries();
  });
  QuickActions.addListener(receiveQuickAction);
  Notifications.addNotificationResponseReceivedListener(receiveResponse);

  receiveStoredEntries();
  receiveQuickAction(QuickActions.initial);
  receiveResponse(Notifications.getLastNotificationResponse());
}
