import { getProjectProgress, type Project } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Dot } from '../../components/Dot';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { SPACING } from '../../theme';

export function ProjectProgressCard({ project }: { project: Project }): ReactNode {
  const { openCount, completedCount, fraction } = useAccountQuery(({ rows }) =>
    getProjectProgress(rows, project.id),
  );
  const { formatPercent } = useFormatter();
  const totalCount = openCount + completedCount;
  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <Dot color={project.colour} size={10} />
        <Text variant="row" style={styles.count}>
          {totalCount > 0
            ? t('projects.progressCount', { completedCount, totalCount })
            : t('projects.noTasksYet')}
        </Text>
        {totalCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {formatPercent(fraction)}
          </Text>
        )}
      </View>
      <ProgressBar label={t('projects.progress')} progress={fraction} color={project.colour} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  count: { flexGrow: 1 },
});
