import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { navigationRef } from '../../config/navigationRef';
import { SelectionBar } from './SelectionBar';
import {
  EMPTY_SELECTION,
  TaskActionsContext,
  TaskSelectionContext,
  type TaskActions,
} from './taskActionsContext';
import { TaskSheetHost, type TaskSheetRequest } from './TaskSheetHost';

/** Owns the selection and the sheets that all task rows share, so that a row mounts neither. */
export function TaskActionsProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<TaskSheetRequest | null>(null);
  const [selection, setSelection] = useState(EMPTY_SELECTION);

  const actions = useMemo(
    (): TaskActions => ({
      openSheet: (name, taskIds) => setRequest({ name, taskIds }),
      setSelected: (taskIds, isSelected) =>
        setSelection((current) => {
          const next = new Set(current);
          for (const taskId of taskIds) {
            if (isSelected) next.add(taskId);
            else next.delete(taskId);
          }
          return next;
        }),
      clearSelection: () => setSelection(EMPTY_SELECTION),
    }),
    [],
  );

  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        setRequest(null);
        setSelection(EMPTY_SELECTION);
      }),
    [],
  );

  return (
    <TaskActionsContext value={actions}>
      <TaskSelectionContext value={selection}>{children}</TaskSelectionContext>
      {selection.size > 0 && <SelectionBar selection={selection} />}
      {request && <TaskSheetHost {...request} onClose={() => setRequest(null)} />}
    </TaskActionsContext>
  );
}
