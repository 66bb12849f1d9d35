import type { Action } from '@nowlane/core';
import { useMemo, useRef } from 'react';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import { useCommit } from '../undo/useCommit';

export type CommitGroup = {
  /** Saves at once, so that leaving a flow half-way loses nothing. Returns whether anything changed. */
  commitStep: (action: Action) => boolean;
  undoLastStep: () => void;
  /** Ends the group with one snackbar, whose Undo reverts every step. An empty group shows none. */
  confirmSteps: (message: string) => void;
};

/** Collects the edits of a flow with several steps under one Undo. The result is stable. */
export function useCommitGroup(): CommitGroup {
  const commit = useCommit();
  const { showSnackbar } = useSnackbar();
  const inverseActions = useRef<Action[]>([]);

  return useMemo(
    () => ({
      commitStep(action) {
        const result = commit(action);
        if (result) inverseActions.current.push(result.inverseAction);
        return result !== null;
      },
      undoLastStep() {
        const inverseAction = inverseActions.current.pop();
        if (inverseAction) commit(inverseAction);
      },
      confirmSteps(message) {
        const actions = inverseActions.current.splice(0).reverse();
        if (actions.length === 0) return;
        showSnackbar({
          message,
          actionLabel: t('common.undo'),
          onAction: () => actions.forEach((action) => commit(action)),
        });
      },
    }),
    [commit, showSnackbar],
  );
}
