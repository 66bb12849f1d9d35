import { listNotifications } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { useAccountQuery, useDeviceValue } from '../../store/hooks';
import { ALERT_STATUS } from './alertStatus';

export function ReminderBellButton(): ReactNode {
  const navigation = useNavigation();
  const [{ hasMissed }] = useDeviceValue(ALERT_STATUS);
  const hasUnread = useAccountQuery(({ rows }) => listNotifications(rows, 'unread').length > 0);
  const hasNewItems = hasMissed || hasUnread;
  return (
    <IconButton
      icon="bell"
      label={t(hasNewItems ? 'reminders.titleUnread' : 'reminders.title')}
      hasIndicator={hasNewItems}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
