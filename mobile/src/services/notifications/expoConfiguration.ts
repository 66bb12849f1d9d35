import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import { CATEGORY_ACTIONS, type LocalNotification } from './types';

const { HIGH, DEFAULT } = Notifications.AndroidImportance;

type ChannelId = 'reminders' | 'timer' | 'chime' | 'silentTimer' | 'updates';
type Channel = Pick<Notifications.NotificationChannelInput, 'importance' | 'sound'>;

/** Android fixes a channel's sound at creation, so another sound needs another channel id. */
export const CHANNELS: Record<ChannelId, Channel> = {
  reminders: { importance: HIGH, sound: 'reminder.wav' },
  timer: { importance: HIGH, sound: 'timer_end.wav' },
  chime: { importance: DEFAULT, sound: 'timer_chime.wav' },
  silentTimer: { importance: HIGH, sound: null },
  updates: { importance: DEFAULT },
};

export function getChannelId({ category, isSilent }: LocalNotification): ChannelId {
  if (category === 'timer' || category === 'chime') return isSilent ? 'silentTimer' : category;
  return category === 'update' ? 'updates' : 'reminders';
}

export async function registerChannelsAndCategories(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const id of Object.keys(CHANNELS) as ChannelId[]) {
      await Notifications.setNotificationChannelAsync(id, {
        ...CHANNELS[id],
        name: t(`notifications.channels.${id}`),
        enableVibrate: true,
      });
    }
  }
  for (const [category, actions] of Object.entries(CATEGORY_ACTIONS)) {
    if (actions.length === 0) continue;
    await Notifications.setNotificationCategoryAsync(
      category,
      actions.map((action) => ({
        identifier: action,
        buttonTitle: t(`notifications.actions.${action}`),
        // iOS can lose a background action when the app is not running.
        options: { opensAppToForeground: Platform.OS === 'ios' || action === 'startFocus' },
      })),
    );
  }
}
