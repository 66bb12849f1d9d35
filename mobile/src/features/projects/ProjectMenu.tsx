import { archiveProject, deleteProject, LIMITS, updateProject, type Project } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { useCommit } from '../undo/useCommit';
import { ProjectFormSheet } from './ProjectFormSheet';
import { useRestoreProject } from './useRestoreProject';

type ProjectMenuProps = { project: Project; onDeleted: () => void };

/** The owner's actions on a project. */
export function ProjectMenu({ project, onDeleted }: ProjectMenuProps): ReactNode {
  const { id, name } = project;
  const commit = useCommit();
  const restoreProject = useRestoreProject();
  const [overlay, setOverlay] = useState<'menu' | 'form' | 'confirmation' | null>(null);

  function closeOverlay(): void {
    setOverlay(null);
  }

  function confirmDeletion(): void {
    closeOverlay();
    onDeleted();
    commit((context) => deleteProject(context, id), { message: t('projects.deleted', { name }) });
  }

  const actions: SheetAction[] = [
    {
      icon: 'edit-2',
      label: t('projects.editProject'),
      description: t('projects.editDescription'),
      onPress: () => setOverlay('form'),
    },
    project.archived
      ? { icon: 'rotate-ccw', label: t('projects.restore'), onPress: () => restoreProject(project) }
      : {
          icon: 'archive',
          label: t('projects.archive'),
          description: t('projects.archiveDescription'),
          onPress: () =>
            commit((context) => archiveProject(context, id), {
              message: t('projects.archived', { name }),
            }),
        },
    {
      icon: 'trash-2',
      label: t('common.delete'),
      destructive: true,
      onPress: () => setOverlay('confirmation'),
    },
  ];

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        visible={overlay === 'menu'}
        title={name}
        actions={actions}
        onClose={closeOverlay}
      />
      <ProjectFormSheet
        visible={overlay === 'form'}
        title={t('projects.editProject')}
        initialValues={project}
        submitLabel={t('common.save')}
        onSubmit={(edit) =>
          commit((context) => updateProject(context, id, edit), {
            message: t('projects.updated', { name: edit.name }),
          })
        }
        onClose={closeOverlay}
      />
      <ConfirmDialog
        visible={overlay === 'confirmation'}
        destructive
        title={t('projects.deleteTitle', { name })}
        message={t(
          project.memberIds.length > 1 ? 'projects.deleteSharedMessage' : 'projects.deleteMessage',
          { count: LIMITS.tombstoneRetentionDays },
        )}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={closeOverlay}
      />
    </>
  );
}
