import type { Task } from '@nowlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { t, useFormatter } from '../../i18n';
import { useRow } from '../../store/hooks';
import { useOpenTask } from '../tasks/useOpenTask';

export function NextTaskCard({ task }: { task: Task }): ReactNode {
  const openTask = useOpenTask();
  const { formatDuration } = useFormatter();
  const project = useRow('project', task.projectId);
  return (
    <View>
      <SectionHeader title={t('focus.upNext')} />
      <ListCard>
        <ListRow
          title={task.title}
          dotColor={project?.colour}
          value={task.estimateMin ? formatDuration(task.estimateMin) : undefined}
          onPress={() => openTask(task.id)}
        />
      </ListCard>
    </View>
  );
}
