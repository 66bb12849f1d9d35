import { acknowledgeAlert, type AlertKind } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EnterTransition } from '../../components/EnterTransition';
import type { IconName } from '../../components/Icon';
import { IconAvatar } from '../../components/IconAvatar';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import {
  CATEGORY_ACTIONS,
  type LocalNotification,
  type NotificationAction,
} from '../../services/notifications/types';
import type { ObservableValue } from '../../services/observableValue';
import { useServices } from '../../services/services';
import { useAccount } from '../../store/hooks';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../theme';
import { applyResponse } from './alertResponses';
import { useBannerNotifications, useCoveredBannerSnackbar } from './useBannerNotifications';

const ICONS: Partial<Record<AlertKind, IconName>> = { location: 'map-pin', timer: 'clock' };

type AlertBannerProps = { banners: ObservableValue<LocalNotification[]> };

/** Shows the newest delivered notification above the screen until the user responds to it. */
export function AlertBanner({ banners }: AlertBannerProps): ReactNode {
  const account = useAccount();
  const { notifier } = useServices();
  const { colors } = useTheme();
  const notifications = useBannerNotifications(banners);
  const notification = notifications.at(-1);
  useCoveredBannerSnackbar(notification);
  if (!notification) return null;

  const { alert, title, body, category } = notification;
  const actions = CATEGORY_ACTIONS[category];
  const otherCount = notifications.length - 1;

  function sendResponse(action: NotificationAction): void {
    void applyResponse(account, notifier, { alert, action });
  }

  function dismissBanner(): void {
    account.commit((context) => acknowledgeAlert(context, alert));
    void notifier.dismissDelivered(alert.id);
  }

  return (
    <View style={[styles.host, { backgroundColor: colors.background }]}>
      <EnterTransition key={alert.id} offsetY={-SPACING.md} style={styles.container}>
        <Card
          role="alert"
          aria-label={t('reminders.bannerLabel')}
          variant="accent"
          padded={false}
          style={styles.card}
        >
          <View style={styles.header}>
            <Touchable onPress={() => sendResponse('open')} style={styles.summary}>
              <IconAvatar icon={ICONS[alert.kind] ?? 'bell'} />
              <View style={styles.labels}>
                <Text variant="row" numberOfLines={2}>
                  {title}
                </Text>
                <Text variant="caption" color="textSecondary" numberOfLines={2}>
                  {otherCount > 0 ? t('reminders.moreBanners', { body, count: otherCount }) : body}
                </Text>
              </View>
            </Touchable>
            <IconButton
              variant="plain"
              icon="x"
              label={t('reminders.dismissBanner')}
              onPress={dismissBanner}
            />
          </View>
          {actions.length > 0 && (
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button
                  key={action}
                  compact
                  variant={action === 'startFocus' ? 'primary' : 'secondary'}
                  label={t(`notifications.actions.${action}`)}
                  onPress={() => sendResponse(action)}
                  style={styles.action}
                />
              ))}
            </View>
          )}
        </Card>
      </EnterTransition>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { alignItems: 'center', paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  container: { width: '100%', maxWidth: 480 },
  card: { gap: SPACING.md, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.input,
  },
  labels: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
});
