import { addDays, isOpen, type LocalDate, type Task } from '@nowlane/core';
import type { ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { t } from '../../i18n';
import { useToday } from '../../store/hooks';
import { useTaskActions } from './taskActionsContext';
import { useTaskCommands } from './useTaskCommands';

type TaskMenuProps = {
  task: Task;
  /** The planned day or, without one, the day of the deadline. */
  date: LocalDate | null;
  onClose: () => void;
};

export function TaskMenu({ task, date, onClose }: TaskMenuProps): ReactNode {
  const today = useToday();
  const commands = useTaskCommands();
  const { openSheet, setSelected } = useTaskActions();
  const taskIds = [task.id];
  const isTaskOpen = isOpen(task);
  const isToday = date === today;

  const actions: (SheetAction | false)[] = [
    {
      icon: isTaskOpen ? 'check' : 'rotate-ccw',
      label: t(isTaskOpen ? 'tasks.complete' : 'tasks.reopen'),
      onPress: () => commands.toggleCompletion(task.id),
    },
    isTaskOpen && {
      icon: isToday ? 'sunrise' : 'sun',
      label: t(isToday ? 'tasks.moveToTomorrow' : 'tasks.moveToToday'),
      onPress: () => commands.rescheduleTasks(taskIds, isToday ? addDays(today, 1) : today),
    },
    isTaskOpen && {
      icon: 'calendar',
      label: t('tasks.reschedule'),
      onPress: () => openSheet('reschedule', taskIds),
    },
    isTaskOpen &&
      task.recurrenceId !== null && {
        icon: 'skip-forward',
        label: t('tasks.skip'),
        onPress: () => commands.skipTask(task),
      },
    {
      icon: 'folder',
      label: t('tasks.moveToProject'),
      onPress: () => openSheet('project', taskIds),
    },
    {
      icon: 'flag',
      label: t('taskFields.priority'),
      onPress: () => openSheet('priority', taskIds),
    },
    { icon: 'check-square', label: t('tasks.select'), onPress: () => setSelected(taskIds, true) },
    {
      icon: 'trash-2',
      label: t('common.delete'),
      destructive: true,
      onPress: () => commands.deleteTasks(taskIds),
    },
  ];

  return (
    <ActionSheet
      visible
      title={task.title}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
