import type { EstimateComparison, ProjectFocus } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { LabeledBar } from '../../components/LabeledBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { SPACING, useTheme } from '../../theme';
import { TimeComparisonBars } from '../focus/TimeComparisonBars';

export function ProjectFocusSection({
  projects,
}: {
  projects: readonly ProjectFocus[];
}): ReactNode {
  const { colors } = useTheme();
  const { formatDuration } = useFormatter();
  const totalSec = projects.reduce((sum, { focusSec }) => sum + focusSec, 0);
  if (projects.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('insights.focusByProject')} />
      <Card style={styles.card}>
        {projects.map(({ project, focusSec }) => (
          <LabeledBar
            key={project?.id ?? 'none'}
            label={project?.name ?? t('insights.noProject')}
            value={formatDuration(focusSec / 60)}
            progress={focusSec / totalSec}
            color={project?.colour ?? colors.textSecondary}
          />
        ))}
      </Card>
    </>
  );
}

function describeEstimates({ taskCount, plannedSec, actualSec }: EstimateComparison): string {
  if (taskCount === 0) return t('insights.estimates.hint');
  const ratio = Math.max(1, Math.round((actualSec / plannedSec) * 10)) / 10;
  return ratio === 1 ? t('insights.estimates.accurate') : t('insights.estimates.ratio', { ratio });
}

export function EstimateSection({ estimates }: { estimates: EstimateComparison }): ReactNode {
  const count = estimates.taskCount;
  return (
    <>
      <SectionHeader
        title={t('insights.estimates.title')}
        detail={count > 0 ? t('common.taskCount', { count }) : undefined}
      />
      <Card style={styles.card}>
        {count > 0 && <TimeComparisonBars {...estimates} />}
        <Text variant="caption" color="textSecondary">
          {describeEstimates(estimates)}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
