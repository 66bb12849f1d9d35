import {
  createProject,
  listProjects,
  suggestProjectColour,
  type ProjectDraft,
} from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CardSectionList } from '../../components/CardSectionList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { SPACING } from '../../theme';
import { PendingInvitations } from '../sharing/PendingInvitations';
import { useCommit } from '../undo/useCommit';
import { ProjectFormSheet } from './ProjectFormSheet';
import { ProjectRow } from './ProjectRow';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactNode {
  const commit = useCommit();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { activeProjects, archivedProjects, colour } = useAccountQuery(({ rows }) => ({
    activeProjects: listProjects(rows),
    archivedProjects: listProjects(rows, 'archived'),
    colour: suggestProjectColour(rows),
  }));

  function addProject(draft: ProjectDraft): void {
    const projectId = commit((context) => createProject(context, draft))?.changes[0]?.id;
    if (projectId) navigation.navigate('ProjectDetail', { projectId });
  }

  return (
    <Screen
      scrollable={false}
      padded={false}
      header={<ScreenHeader title={t('navigation.Projects')} onBack={navigation.goBack} />}
      footer={
        <Button icon="plus" label={t('projects.newProject')} onPress={() => setIsFormOpen(true)} />
      }
    >
      <CardSectionList
        sections={[
          { rows: activeProjects },
          { title: t('projects.archivedSection'), rows: archivedProjects },
        ]}
        header={<PendingInvitations style={{ marginBottom: SPACING.md }} />}
        renderRow={(project) => <ProjectRow project={project} />}
        empty={
          <EmptyState
            illustration="checklist"
            title={t('projects.emptyTitle')}
            message={t('projects.emptyMessage')}
          />
        }
      />
      <ProjectFormSheet
        visible={isFormOpen}
        title={t('projects.newProject')}
        initialValues={{ name: '', colour, kind: 'personal' }}
        submitLabel={t('projects.create')}
        onSubmit={addProject}
        onClose={() => setIsFormOpen(false)}
      />
    </Screen>
  );
}
