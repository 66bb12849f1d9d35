import { listCompletedProjectTasks, listProjectTasks, type Project } from '@nowlane/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { useAccount, useAccountQuery, useRow } from '../../store/hooks';
import { SPACING, useLayout } from '../../theme';
import { useQuickAdd, useQuickAddDefaults } from '../quickAdd/useQuickAdd';
import { ProjectMembers } from '../sharing/ProjectMembers';
import { TaskList } from '../tasks/TaskList';
import { ProjectMenu } from './ProjectMenu';
import { ProjectProgressCard } from './ProjectProgressCard';
import { useRestoreProject } from './useRestoreProject';

function ProjectContent({ project, isOwner }: { project: Project; isOwner: boolean }): ReactNode {
  const restoreProject = useRestoreProject();
  const { openTasks, completedTasks } = useAccountQuery(({ rows }) => ({
    openTasks: listProjectTasks(rows, project.id),
    completedTasks: listCompletedProjectTasks(rows, project.id),
  }));

  return (
    <TaskList
      header={
        <>
          {project.archived && (
            <Banner
              icon="archive"
              message={t('projects.archivedNotice')}
              detail={t('projects.archivedDetail')}
              actionLabel={isOwner ? t('projects.restore') : undefined}
              onAction={() => restoreProject(project)}
              style={styles.banner}
            />
          )}
          <ProjectProgressCard project={project} />
          <ProjectMembers projectId={project.id} />
        </>
      }
      sections={[
        {
          key: 'open',
          title: t('projects.tasks'),
          tasks: openTasks,
          showCount: openTasks.length > 0,
          hideProjectName: true,
          emptyText: t('projects.noOpenTasks'),
        },
        {
          key: 'completed',
          title: t('projects.completed'),
          tasks: completedTasks,
          showCount: true,
          hideProjectName: true,
          collapse: 'collapsed',
        },
      ]}
    />
  );
}

export function ProjectDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProjectDetail'>): ReactNode {
  const { projectId } = route.params;
  const { userId } = useAccount();
  const { hasSidebar } = useLayout();
  const { openQuickAdd } = useQuickAdd();
  const project = useRow('project', projectId);
  const isActive = project?.archived === false;
  useQuickAddDefaults(useMemo(() => (isActive ? { projectId } : {}), [isActive, projectId]));

  if (!project || project.deleted) {
    return (
      <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
        <EmptyState
          illustration="search"
          title={t('projects.missingTitle')}
          message={t('projects.missingMessage')}
          actionLabel={t('projects.seeProjects')}
          onAction={() => navigation.popTo('Projects')}
        />
      </Screen>
    );
  }

  const isOwner = project.ownerId === userId;
  return (
    <Screen
      key={projectId}
      scrollable={false}
      padded={false}
      header={
        <ScreenHeader
          title={project.name}
          onBack={navigation.goBack}
          actions={isOwner && <ProjectMenu project={project} onDeleted={navigation.goBack} />}
        />
      }
      footer={
        isActive &&
        !hasSidebar && (
          <Button icon="plus" label={t('navigation.addTask')} onPress={() => openQuickAdd()} />
        )
      }
    >
      <ProjectContent project={project} isOwner={isOwner} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
