import {
  LIMITS,
  listDeletedProjects,
  listDeletedTasks,
  type Project,
  type Task,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { CardSectionList } from '../../components/CardSectionList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { DeletedProjectRow, DeletedTaskRow } from './DeletedRows';

export function RecentlyDeletedScreen({ navigation }: ScreenProps<'RecentlyDeleted'>): ReactNode {
  const projects = useAccountQuery(listDeletedProjects);
  const tasks = useAccountQuery(listDeletedTasks);
  const retentionText = t('recentlyDeleted.retention', { count: LIMITS.tombstoneRetentionDays });

  return (
    <Screen
      scrollable={false}
      padded={false}
      header={<ScreenHeader title={t('navigation.RecentlyDeleted')} onBack={navigation.goBack} />}
    >
      <CardSectionList<Project | Task>
        sections={[
          { title: t('navigation.Projects'), rows: projects },
          { title: t('projects.tasks'), rows: tasks },
        ]}
        renderRow={(row) =>
          'title' in row ? <DeletedTaskRow task={row} /> : <DeletedProjectRow project={row} />
        }
        header={
          projects.length + tasks.length > 0 ? (
            <Text variant="caption" color="textSecondary">
              {retentionText}
            </Text>
          ) : null
        }
        empty={
          <EmptyState
            illustration="trash"
            title={t('recentlyDeleted.emptyTitle')}
            message={retentionText}
          />
        }
      />
    </Screen>
  );
}
