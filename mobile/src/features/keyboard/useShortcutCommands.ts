import { getVisibleTask, isOpen, type Task } from '@nowlane/core';
import { useContext } from 'react';
import { ActiveSnackbarContext } from '../../components/snackbarContext';
import { useSnackbar } from '../../components/SnackbarProvider';
import { getCurrentRoute, navigationRef } from '../../config/navigationRef';
import { getRouteParams } from '../../config/routes';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { useLayout } from '../../theme';
import { useStartFocus } from '../focus/useStartFocus';
import { openDestination, openTab } from '../more/openDestination';
import { useQuickAdd } from '../quickAdd/useQuickAdd';
import { TaskSelectionContext } from '../tasks/taskActionsContext';
import { useTaskCommands } from '../tasks/useTaskCommands';
import type { CommandName } from './shortcuts';
import { findAdjacentRow, focusRow, getDefaultTaskId, getFocusedTaskId } from './taskRows';

function getSelectedTaskId(): string | undefined {
  return getRouteParams(getCurrentRoute(), 'TaskDetail')?.taskId ?? getFocusedTaskId();
}

export function useShortcutCommands(showShortcuts: () => void): Record<CommandName, () => void> {
  const account = useAccount();
  const { hasSidebar } = useLayout();
  const { openQuickAdd } = useQuickAdd();
  const { showSnackbar } = useSnackbar();
  const snackbar = useContext(ActiveSnackbarContext);
  const isSelecting = useContext(TaskSelectionContext).size > 0;
  const { toggleCompletion } = useTaskCommands();
  const startFocus = useStartFocus();

  function getTargetTask(): Task | undefined {
    const taskId = getSelectedTaskId() ?? getDefaultTaskId();
    return taskId && !isSelecting ? getVisibleTask(account.getContext().rows, taskId) : undefined;
  }

  function selectAdjacentTask(offset: 1 | -1): void {
    const row = findAdjacentRow(getSelectedTaskId(), offset);
    const taskId = row?.dataset.taskId;
    if (!row || !taskId) return;
    focusRow(row);
    if (hasSidebar && !isSelecting) navigationRef.navigate('TaskDetail', { taskId });
  }

  return {
    showShortcuts,
    addTask: () => openQuickAdd(),
    openSearch: () => openDestination('Search'),
    undoEdit() {
      if (snackbar?.actionLabel !== t('common.undo'))
        return showSnackbar({ message: t('keyboard.nothingToUndo') });
      snackbar.onHide();
      snackbar.onAction?.();
    },
    goBack() {
      // The selection bar handles Escape itself.
      if (!isSelecting && navigationRef.getRootState()?.index) navigationRef.goBack();
    },
    selectNextTask: () => selectAdjacentTask(1),
    selectPreviousTask: () => selectAdjacentTask(-1),
    completeTask() {
      const task = getTargetTask();
      if (!task) return showSnackbar({ message: t('keyboard.noTask') });
      if (getFocusedTaskId() === task.id) selectAdjacentTask(findAdjacentRow(task.id, 1) ? 1 : -1);
      toggleCompletion(task.id);
    },
    startFocus() {
      const task = getTargetTask();
      if (task && isOpen(task)) startFocus({ taskId: task.id });
      else openDestination('Focus');
    },
    openToday: () => openTab('Today'),
    openViews: () => openTab('Views'),
    openCalendar: () => openTab('Calendar'),
    openHabits: () => openDestination('Habits'),
    openInsights: () => openDestination('Insights'),
    openProjects: () => openDestination('Projects'),
    openSettings: () => openDestination('Settings'),
  };
}
