import { createContext, useContext } from 'react';

export type TaskSheetName = 'menu' | 'reschedule' | 'project' | 'priority';

export type TaskActions = {
  openSheet: (name: TaskSheetName, taskIds: readonly string[]) => void;
  setSelected: (taskIds: readonly string[], isSelected: boolean) => void;
  clearSelection: () => void;
};

export const EMPTY_SELECTION: ReadonlySet<string> = new Set();

export const TaskActionsContext = createContext<TaskActions | null>(null);

/** The ids of the selected tasks. Rows are in selection mode while it is not empty. */
export const TaskSelectionContext = createContext(EMPTY_SELECTION);

/** Returns the stable controls of the app's one task menu and selection. */
export function useTaskActions(): TaskActions {
  const actions = useContext(TaskActionsContext);
  if (!actions) throw new Error('useTaskActions requires a TaskActionsProvider ancestor');
  return actions;
}
