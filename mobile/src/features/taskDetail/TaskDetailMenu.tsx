import { isOpen, LIMITS, listSubtasks, uncheckSubtasks, type Task } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { useOpenTask } from '../tasks/useOpenTask';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { useSaveAsTemplate } from '../templates/useSaveAsTemplate';
import { useCommit } from '../undo/useCommit';

type TaskDetailMenuProps = { task: Task; onDeleted: () => void };

export function TaskDetailMenu({ task, onDeleted }: TaskDetailMenuProps): ReactNode {
  const commit = useCommit();
  const commands = useTaskCommands();
  const openTask = useOpenTask();
  const saveAsTemplate = useSaveAsTemplate();
  const hasDoneSubtasks = useAccountQuery(({ rows }) =>
    listSubtasks(rows, task.id).some(({ done }) => done),
  );
  const [overlay, setOverlay] = useState<'menu' | 'confirmDelete' | null>(null);
  const isRepeating = isOpen(task) && task.recurrenceId !== null;

  const actions: (SheetAction | false)[] = [
    isRepeating && {
      icon: 'skip-forward',
      label: t('tasks.skip'),
      onPress: () => commands.skipTask(task),
    },
    isRepeating && {
      icon: 'slash',
      label: t('recurrence.stop'),
      onPress: () => commands.stopRepeating(task.id),
    },
    hasDoneSubtasks && {
      icon: 'square',
      label: t('taskDetail.subtasks.uncheckAll'),
      onPress: () =>
        commit((context) => uncheckSubtasks(context, task.id), {
          message: t('taskDetail.subtasks.unchecked'),
        }),
    },
    {
      icon: 'copy',
      label: t('tasks.duplicate'),
      onPress() {
        const copyId = commands.copyTask(task.id);
        if (copyId) openTask(copyId);
      },
    },
    {
      icon: 'bookmark',
      label: t('taskDetail.saveAsTemplate'),
      onPress: () => saveAsTemplate(task.id),
    },
    {
      icon: 'trash-2',
      label: t('common.delete'),
      destructive: true,
      onPress: () => setOverlay('confirmDelete'),
    },
  ];

  function openMenu(): void {
    Keyboard.dismiss();
    setOverlay('menu');
  }

  function confirmDeletion(): void {
    setOverlay(null);
    onDeleted();
    commands.deleteTasks([task.id]);
  }

  return (
    <>
      <IconButton icon="more-horizontal" label={t('common.moreActions')} onPress={openMenu} />
      <ActionSheet
        visible={overlay === 'menu'}
        title={task.title}
        actions={actions.filter((action) => action !== false)}
        onClose={() => setOverlay(null)}
      />
      <ConfirmDialog
        destructive
        visible={overlay === 'confirmDelete'}
        title={t('taskDetail.deleteTitle')}
        message={t(isRepeating ? 'taskDetail.deleteSeriesMessage' : 'taskDetail.deleteMessage', {
          count: LIMITS.tombstoneRetentionDays,
        })}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setOverlay(null)}
      />
    </>
  );
}
