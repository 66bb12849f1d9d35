import { createTemplateFromTask, getVisibleTask } from '@nowlane/core';
import { useCallback } from 'react';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { useProGate } from '../entitlement/useProGate';
import { abbreviateTitle } from '../tasks/taskLabels';
import { useCommit } from '../undo/useCommit';

/** Returns a stable function. Without Pro it opens the paywall, so close any sheet first. */
export function useSaveAsTemplate(): (taskId: string) => void {
  const account = useAccount();
  const commit = useCommit();
  const { requirePro } = useProGate();

  return useCallback(
    (taskId) =>
      requirePro('customTemplates', () => {
        const task = getVisibleTask(account.getContext().rows, taskId);
        if (!task) return;
        commit((context) => createTemplateFromTask(context, taskId), {
          message: t('templates.saved', { name: abbreviateTitle(task.title) }),
        });
      }),
    [account, commit, requirePro],
  );
}
