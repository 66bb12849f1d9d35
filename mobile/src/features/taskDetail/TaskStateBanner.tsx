import { getSuccessorId, getVisibleTask, type Task } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { t, useFormatter } from '../../i18n';
import { useAccount, useAccountQuery, useRow } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useOpenTask } from '../tasks/useOpenTask';

/** Explains why a task is absent from Today: it is completed, or its project is archived. */
export function TaskStateBanner({ task }: { task: Task }): ReactNode {
  const { userId } = useAccount();
  const { formatDateTime } = useFormatter();
  const openTask = useOpenTask();
  const project = useRow('project', task.projectId);
  const successorId = useAccountQuery(
    ({ rows }) => getVisibleTask(rows, getSuccessorId(task.id))?.id,
  );

  if (task.status === 'done') {
    const member = project?.members.find(({ id }) => id === task.completedById && id !== userId);
    return (
      <Banner
        tone="success"
        icon="check-circle"
        message={
          member
            ? t('taskDetail.completedBy', { name: member.displayName })
            : t('taskDetail.completed')
        }
        detail={task.completedAt ? formatDateTime(task.completedAt) : undefined}
        actionLabel={successorId && t('taskDetail.openNext')}
        onAction={() => successorId && openTask(successorId)}
        style={styles.banner}
      />
    );
  }
  return (
    project?.archived && (
      <Banner
        icon="archive"
        message={t('taskDetail.archived')}
        detail={t('taskDetail.archivedDetail')}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({ banner: { marginTop: SPACING.xs, marginBottom: SPACING.sm } });
