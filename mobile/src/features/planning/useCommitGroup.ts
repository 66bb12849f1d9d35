import type { Action } from '@nowlane/core';
import { useMemo, useRef } from 'react';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import { useCommit } from '../undo/useCommit';

export type CommitGroup = {
  /**
   * Saves at once, so that leaving a flow half-way loses nothing. Returns the function that undoes
   * this step alone, or `null` if nothing changed.
   */
  commitStep: (action: Action) => (() => void) | null;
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
        const inverseAction = commit(action)?.inverseAction;
        if (!inverseAction) return null;
        inverseActions.current.push(inverseAction);
        return () => {
          inverseActions.current = inverseActions.current.filter((item) => item !== inverseAction);
          commit(inverseAction);
        };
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
