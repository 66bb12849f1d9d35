import { getRow } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { InlineButton } from '../../components/InlineButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { SPACING, useTheme } from '../../theme';
import type { PlanDraft } from './usePlanDraft';

type CapacityCardProps = { draft: PlanDraft; children?: ReactNode };

/** Planned against free time, by project. `children` are notes below the bar. */
export function CapacityCard({ draft, children }: CapacityCardProps): ReactNode {
  const { plan, canIncludeEvening, includesEvening, setIncludesEvening } = draft;
  const { plannedMin, plannedMinByProject, freeMin, load } = plan;
  const { formatDuration } = useFormatter();
  const { colors } = useTheme();
  const rows = useAccountQuery((context) => context.rows);
  const segments = Array.from(plannedMinByProject, ([projectId, projectMin]) => ({
    progress: projectMin / Math.max(freeMin, plannedMin),
    color: load === 'overfull' ? colors.warning : getRow(rows, 'project', projectId)?.colour,
  }));

  return (
    <Card testID="capacity" style={styles.card}>
      <View role="status" style={styles.summary}>
        <Text variant="button">
          {t('planning.capacity.summary', {
            planned: formatDuration(plannedMin),
            free: formatDuration(freeMin),
          })}
        </Text>
        <Text variant="caption" color={load === 'light' ? 'success' : 'warning'}>
          {t(`planning.capacity.loads.${load}`)}
        </Text>
      </View>
      <ProgressBar label={t('planning.capacity.label')} segments={segments} />
      {children}
      {canIncludeEvening && (includesEvening || load === 'overfull') && (
        <InlineButton
          label={t(`planning.capacity.${includesEvening ? 'excludeEvening' : 'includeEvening'}`)}
          onPress={() => setIncludesEvening(!includesEvening)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  button: { alignSelf: 'flex-start', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
