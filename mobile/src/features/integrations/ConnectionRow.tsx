import type { Integration } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { InlineButton } from '../../components/InlineButton';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { SPACING } from '../../theme';
import { useProGate } from '../entitlement/useProGate';

const STATUS_ICONS = {
  connected: { name: 'check-circle', color: 'success' },
  expired: { name: 'alert-circle', color: 'warning' },
  error: { name: 'cloud-off', color: 'textSecondary' },
  paused: { name: 'pause-circle', color: 'textSecondary' },
} as const;

type ConnectionRowProps = {
  integration: Integration;
  name: string;
  /** Says what disconnecting erases. */
  disconnectMessage: string;
  onReconnect: () => void;
  onDisconnect: () => void;
};

export function ConnectionRow({
  integration,
  name,
  disconnectMessage,
  onReconnect,
  onDisconnect,
}: ConnectionRowProps): ReactNode {
  const { formatDateTime } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const status = useProGate().hasPro ? integration.status : 'paused';
  const time = integration.lastSyncAt ? formatDateTime(integration.lastSyncAt) : '';

  return (
    <Card variant="raised" style={styles.card}>
      <View style={styles.row}>
        <Icon {...STATUS_ICONS[status]} size={18} />
        <View style={styles.labels}>
          <Text variant="row" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`integrations.statuses.${status}`, { time })}
          </Text>
        </View>
        <InlineButton
          label={t('integrations.disconnect')}
          aria-label={t('integrations.disconnectNamed', { name })}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {status === 'expired' && <Button label={t('integrations.reconnect')} onPress={onReconnect} />}
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('integrations.disconnectTitle', { name })}
        message={disconnectMessage}
        confirmLabel={t('integrations.disconnect')}
        onConfirm={() => {
          setIsConfirming(false);
          onDisconnect();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
