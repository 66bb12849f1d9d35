import {
  countProjectTasks,
  countRestorableDays,
  LIMITS,
  restoreTask,
  type Project,
  type Task,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { InlineButton } from '../../components/InlineButton';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useAccountQuery, useRow } from '../../store/hooks';
import { useRestoreProject } from '../projects/useRestoreProject';
import { abbreviateTitle } from '../tasks/taskLabels';
import { useCommit } from '../undo/useCommit';

type DeletedRowProps = {
  row: Project | Task;
  name: string;
  detail?: string;
  colour?: string;
  onRestore: () => void;
};

function DeletedRow({ row, name, detail, colour, onRestore }: DeletedRowProps): ReactNode {
  const dayCount = useAccountQuery(({ now }) => countRestorableDays(row, now));
  return (
    <ListRow
      dotColor={colour}
      title={abbreviateTitle(name, LIMITS.nameLength)}
      subtitle={[detail, t('recentlyDeleted.daysLeft', { count: dayCount })].join(' · ')}
      trailing={
        <InlineButton
          label={t('projects.restore')}
          aria-label={t('recentlyDeleted.restoreItem', { name })}
          onPress={onRestore}
        />
      }
    />
  );
}

export function DeletedTaskRow({ task }: { task: Task }): ReactNode {
  const commit = useCommit();
  const project = useRow('project', task.projectId);
  return (
    <DeletedRow
      row={task}
      name={task.title}
      detail={project?.name}
      colour={project?.colour}
      onRestore={() =>
        commit((context) => restoreTask(context, task.id), {
          message: t('projects.restored', { name: abbreviateTitle(task.title) }),
        })
      }
    />
  );
}

export function DeletedProjectRow({ project }: { project: Project }): ReactNode {
  const restoreProject = useRestoreProject();
  const count = useAccountQuery(
    ({ rows }) => countProjectTasks(rows, project.id) + countProjectTasks(rows, project.id, 'done'),
  );
  return (
    <DeletedRow
      row={project}
      name={project.name}
      detail={t('common.taskCount', { count })}
      colour={project.colour}
      onRestore={() => restoreProject(project)}
    />
  );
}
