import {
  getRow,
  listUpcomingAlerts,
  planAlerts,
  setAllDayReminderTime,
  toInstant,
  type AccountContext,
  type Instant,
} from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useSnackbar } from '../../components/SnackbarProvider';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeSheet } from '../../components/TimeSheet';
import { t, useFormatter } from '../../i18n';
import { useServices } from '../../services/services';
import { useAccount, useAccountQuery, useSettings } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { abbreviateTitle } from '../tasks/taskLabels';
import { useCommit } from '../undo/useCommit';
import { buildNotifications } from './alertContent';
import { useNotificationPermission } from './useNotificationPermission';

function getNextReminder(context: AccountContext): { title: string; fireAt: Instant } | null {
  const [alert] = listUpcomingAlerts(context, planAlerts(context).pending);
  const task = getRow(context.rows, 'task', alert?.taskId ?? null);
  return alert && task ? { title: task.title, fireAt: alert.fireAt } : null;
}

export function ReminderSettingsSection(): ReactNode {
  const account = useAccount();
  const commit = useCommit();
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { notifier } = useServices();
  const { showSnackbar } = useSnackbar();
  const { formatDateTime, formatTime } = useFormatter();
  const { permission, hasBanners, enableNotifications } = useNotificationPermission();
  const nextReminder = useAccountQuery(getNextReminder);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  async function sendTestNotification(): Promise<void> {
    if (permission === 'undetermined' && !hasBanners) await enableNotifications?.();
    if (!hasBanners && (await notifier.getPermission()) !== 'granted') {
      showSnackbar({
        message: t('reminders.permission.off'),
        detail: t('reminders.permission.offDetail'),
      });
      return;
    }
    const context = account.getContext();
    const fireAt = toInstant(context.now);
    const [notification] = buildNotifications(context, [
      { id: `test/${fireAt}`, kind: 'test', fireAt },
    ]);
    if (notification) await notifier.presentNotification(notification);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={permission === 'granted' ? 'bell' : 'bell-off'}
          title={t('reminders.settings.permission')}
          subtitle={permission ? t(`reminders.settings.states.${permission}`) : undefined}
          onPress={enableNotifications}
        />
        <ListRow
          icon="clock"
          title={t('reminders.settings.next')}
          subtitle={
            nextReminder
              ? t('reminders.settings.nextDetail', {
                  time: formatDateTime(nextReminder.fireAt),
                  title: abbreviateTitle(nextReminder.title),
                })
              : t('common.none')
          }
          onPress={() => navigation.navigate('Reminders')}
        />
        <SwitchRow
          icon="check-circle"
          title={t('reminders.settings.defaultReminder')}
          subtitle={t('reminders.settings.defaultReminderDetail')}
          value={settings.defaultReminderEnabled}
          onChange={(defaultReminderEnabled) => updateSettings({ defaultReminderEnabled })}
        />
        <SwitchRow
          icon="calendar"
          title={t('reminders.settings.blockStart')}
          value={settings.blockStartReminderEnabled}
          onChange={(blockStartReminderEnabled) => updateSettings({ blockStartReminderEnabled })}
        />
        <ListRow
          icon="sun"
          title={t('reminders.settings.allDayTime')}
          value={formatTime(settings.allDayReminderTime)}
          onPress={() => setIsTimeSheetOpen(true)}
        />
        <ListRow
          icon="send"
          color="accent"
          chevron={false}
          title={t('reminders.settings.sendTest')}
          onPress={sendTestNotification}
        />
      </ListCard>
      {hasBanners && (
        <Banner
          icon="info"
          message={t('reminders.settings.browserDetail')}
          detail={permission === 'denied' ? t('reminders.settings.blockedDetail') : undefined}
          style={styles.note}
        />
      )}
      <TimeSheet
        visible={isTimeSheetOpen}
        title={t('reminders.settings.allDayTime')}
        value={settings.allDayReminderTime}
        onChange={(time) => commit((context) => setAllDayReminderTime(context, time))}
        onClose={() => setIsTimeSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ note: { marginTop: SPACING.md } });
