import type { Insights } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { SPACING, useLayout } from '../../theme';

export function StatisticTiles({ insights }: { insights: Insights }): ReactNode {
  const { isWide } = useLayout();
  const { formatDuration, formatPercent } = useFormatter();
  const tiles = [
    { name: 'completed', icon: 'check-square', value: insights.completedCount },
    { name: 'focus', icon: 'target', value: formatDuration(insights.focusSec / 60) },
    { name: 'streak', icon: 'zap', value: t('common.dayCount', { count: insights.streakDays }) },
    { name: 'onTime', icon: 'clock', value: formatPercent(insights.onTimeRate) },
  ] as const;

  return (
    <View style={styles.grid}>
      {tiles.map(({ name, icon, value }) => (
        <Card
          key={name}
          accessible
          testID={`statistic-${name}`}
          style={[styles.tile, isWide && styles.wideTile]}
        >
          <View style={styles.label}>
            <Icon name={icon} size={16} color="accent" />
            <Text variant="caption" color="textSecondary">
              {t(`insights.${name}`)}
            </Text>
          </View>
          <Text variant="title" style={styles.value}>
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: SPACING.sm },
  tile: { flexGrow: 1, minWidth: '48%', gap: SPACING.xs, padding: 14 },
  wideTile: { minWidth: '23%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { fontSize: 26 },
});
