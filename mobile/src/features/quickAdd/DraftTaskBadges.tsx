import { getTargetProject, type DraftTask } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { t, useFormatter } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { SPACING } from '../../theme';
import { describeChips } from './chipDescriptions';

/** A compact, read-only form of a task's chips. It names the project even if that is the default. */
export function DraftTaskBadges({ task }: { task: DraftTask }): ReactNode {
  const context = useAccount().getContext();
  const formatter = useFormatter();
  const projectId = getTargetProject(context, task.projectId)?.id ?? null;
  const chips = describeChips(context, { ...task, projectId }, formatter);
  return (
    <View style={styles.badges}>
      {chips
        .filter(({ isIncomplete }) => !isIncomplete)
        .map(({ field, icon, label }) => (
          <Badge key={`${field} ${label}`} icon={icon} label={label} style={styles.badge} />
        ))}
      {task.subtasks.length > 0 && (
        <Badge
          icon="check-square"
          label={t('quickAdd.subtaskCount', { count: task.subtasks.length })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  badge: { maxWidth: '100%' },
});
