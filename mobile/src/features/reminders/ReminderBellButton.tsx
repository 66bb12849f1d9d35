import { hasMissedReminder, listNotifications, type AccountContext } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';

function hasUnreadItems(context: AccountContext): boolean {
  return listNotifications(context.rows, 'unread').length > 0 || hasMissedReminder(context);
}

export function ReminderBellButton(): ReactNode {
  const navigation = useNavigation();
  const isUnread = useAccountQuery(hasUnreadItems);
  return (
    <IconButton
      icon="bell"
      label={t(isUnread ? 'reminders.titleUnread' : 'reminders.title')}
      hasIndicator={isUnread}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
