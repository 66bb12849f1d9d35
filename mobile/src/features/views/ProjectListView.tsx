import {
  hasFilterCriteria,
  listProjectGroups,
  type AccountContext,
  type ProjectGroup,
  type TaskFilter,
} from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SectionIconButton } from '../../components/SectionIconButton';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { TaskList, type TaskSection } from '../tasks/TaskList';

/** The limits keep the next project in reach below a long one. */
const OPEN_ROW_LIMIT = 8;
const COMPLETED_ROW_LIMIT = 3;

type ProjectListViewProps = {
  filter: TaskFilter;
  /** Replaces the empty state while `filter` has criteria. */
  noMatchState: ReactElement | null;
};

export function ProjectListView({ filter, noMatchState }: ProjectListViewProps): ReactNode {
  const navigation = useNavigation();
  const groups = useAccountQuery(
    useCallback(({ rows }: AccountContext) => listProjectGroups(rows, filter), [filter]),
  );

  function buildSections({ project, openTasks, completedTasks }: ProjectGroup): TaskSection[] {
    const { id: projectId, name } = project;
    return [
      {
        key: projectId,
        title: name,
        dotColor: project.colour,
        tasks: openTasks,
        showCount: openTasks.length > 0,
        limit: OPEN_ROW_LIMIT,
        hideProjectName: true,
        emptyText: t(hasFilterCriteria(filter) ? 'views.noMatchTitle' : 'projects.noOpenTasks'),
        trailing: (
          <SectionIconButton
            icon="chevron-right"
            label={t('views.openProject', { name })}
            onPress={() => navigation.navigate('ProjectDetail', { projectId })}
          />
        ),
      },
      {
        key: `${projectId} completed`,
        title: t('views.completedInProject', { name }),
        tasks: completedTasks,
        showCount: true,
        limit: COMPLETED_ROW_LIMIT,
        hideProjectName: true,
      },
    ];
  }

  return (
    <TaskList
      sections={groups.flatMap(buildSections)}
      empty={
        noMatchState ?? (
          <EmptyState
            illustration="checklist"
            title={t('projects.emptyTitle')}
            message={t('projects.emptyMessage')}
            actionLabel={t('projects.seeProjects')}
            onAction={() => navigation.navigate('Projects')}
          />
        )
      }
    />
  );
}
