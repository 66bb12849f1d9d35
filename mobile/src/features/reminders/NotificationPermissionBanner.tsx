import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { useNotificationPermission } from './useNotificationPermission';

/** Says what is lost while notifications are off, if the user can turn them on from here. */
export function NotificationPermissionBanner(): ReactNode {
  const { permission, hasBanners, enableNotifications } = useNotificationPermission();
  if (!enableNotifications) return null;
  const variant = hasBanners ? 'browser' : 'off';
  return (
    <Banner
      icon="bell-off"
      tone={hasBanners ? 'neutral' : 'warning'}
      message={t(`reminders.permission.${variant}`)}
      detail={t(`reminders.permission.${variant}Detail`)}
      actionLabel={t(`reminders.permission.${permission === 'denied' ? 'openSettings' : 'turnOn'}`)}
      onAction={enableNotifications}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md } });
