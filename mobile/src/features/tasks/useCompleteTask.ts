import {
  completeTask,
  getNextTaskOccurrence,
  getVisibleTask,
  isOpen,
  reopenTask,
} from '@nowlane/core';
import { useCallback } from 'react';
import { t, useFormatter } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { useCommit } from '../undo/useCommit';
import { abbreviateTitle, formatOccurrence } from './taskLabels';

/** Returns a function that completes an open task or reopens a completed one, and offers Undo. */
export function useCompleteTask(): (taskId: string) => void {
  const account = useAccount();
  const commit = useCommit();
  const formatter = useFormatter();

  return useCallback(
    (taskId) => {
      const accountContext = account.getContext();
      const task = getVisibleTask(accountContext.rows, taskId);
      if (!task) return;
      const title = abbreviateTitle(task.title);
      if (!isOpen(task)) {
        commit((context) => reopenTask(context, taskId), {
          message: t('tasks.reopened', { title }),
        });
        return;
      }
      const occurrence = getNextTaskOccurrence(task, accountContext);
      const message = occurrence
        ? t('tasks.completedWithNext', { title, date: formatOccurrence(occurrence, formatter) })
        : t('tasks.completed', { title });
      commit((context) => completeTask(context, taskId), { message });
    },
    [account, commit, formatter],
  );
}
