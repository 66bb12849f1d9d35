import { PRO_FEATURES, type ProFeature } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconAvatar } from '../../components/IconAvatar';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { ROW_PADDING, SPACING } from '../../theme';

const FEATURE_ICONS: Record<ProFeature, IconName> = {
  board: 'columns',
  integrations: 'link',
  locationReminders: 'map-pin',
  collaboration: 'users',
  insightsHistory: 'bar-chart-2',
  customTemplates: 'copy',
};

export function ProFeatureList({ firstFeature }: { firstFeature?: ProFeature }): ReactNode {
  const features = new Set(firstFeature ? [firstFeature, ...PRO_FEATURES] : PRO_FEATURES);
  return (
    <Card role="list" style={styles.card}>
      {Array.from(features, (feature) => (
        <View key={feature} role="listitem" style={styles.row}>
          <IconAvatar icon={FEATURE_ICONS[feature]} />
          <View style={styles.labels}>
            <Text variant="row">{t(`entitlement.features.${feature}.name`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`entitlement.features.${feature}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: ROW_PADDING },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
