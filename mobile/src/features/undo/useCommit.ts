import type { Action } from '@nowlane/core';
import { useCallback } from 'react';
import { ZodError } from 'zod';
import type { SnackbarOptions } from '../../components/snackbarContext';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import type { Commit } from '../../store/commitAction';
import { useAccount } from '../../store/hooks';

/** The content of a snackbar that confirms the action and offers Undo. */
export type Confirmation = Pick<SnackbarOptions, 'message' | 'detail'>;

/** Returns `null` if nothing changed. */
export type CommitFunction = (action: Action, confirmation?: Confirmation) => Commit | null;

/** Returns the stable function through which screens make every edit. */
export function useCommit(): CommitFunction {
  const account = useAccount();
  const { showSnackbar } = useSnackbar();

  return useCallback(
    (action, confirmation) => {
      let commit: Commit;
      try {
        commit = account.commit(action);
      } catch (error) {
        if (!(error instanceof ZodError)) throw error;
        showSnackbar({ message: t('sync.invalidChange') });
        return null;
      }
      if (commit.changes.length === 0) return null;
      if (confirmation) {
        showSnackbar({
          ...confirmation,
          actionLabel: t('common.undo'),
          onAction: () => account.commit(commit.inverseAction),
        });
      }
      return commit;
    },
    [account, showSnackbar],
  );
}
