import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useLayoutEffect } from 'react';

/** The id of the task that is open beside the screen. It is null in the single-pane layout. */
export const OpenTaskContext = createContext<string | null>(null);

export const SetDefaultTaskContext = createContext<((taskId: string | null) => void) | null>(null);

/** Returns the stable function through which every screen opens a task. */
export function useOpenTask(): (taskId: string) => void {
  const navigation = useNavigation();
  return useCallback((taskId) => navigation.navigate('TaskDetail', { taskId }), [navigation]);
}

/** Sets the task that the detail pane shows beside the calling screen while no other is open. */
export function useDefaultTask(taskId: string | null): void {
  const setDefaultTask = useContext(SetDefaultTaskContext);
  useLayoutEffect(() => setDefaultTask?.(taskId), [setDefaultTask, taskId]);
}

type TaskRowState = {
  isOpen: boolean;
  /** For the control that opens the task. Keyboard shortcuts find rows by `data-task-id`. */
  rowProps: { dataSet: { taskId: string }; 'aria-current': true | undefined };
};

export function useTaskRowState(taskId: string): TaskRowState {
  const isOpen = useContext(OpenTaskContext) === taskId;
  return { isOpen, rowProps: { dataSet: { taskId }, 'aria-current': isOpen || undefined } };
}
