import { restoreProject, type Project } from '@nowlane/core';
import { t } from '../../i18n';
import { useCommit } from '../undo/useCommit';

/** Returns a function that makes an archived or deleted project active again, with Undo. */
export function useRestoreProject(): (project: Project) => void {
  const commit = useCommit();
  return ({ id, name }) =>
    commit((context) => restoreProject(context, id), { message: t('projects.restored', { name }) });
}
