import {
  getAccountDate,
  getTaskSpan,
  getVisibleTask,
  isOverdue,
  resizeTask,
  setTimeBlock,
  type Instant,
} from '@nowlane/core';
import { useMemo } from 'react';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t, useFormatter } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { useCommit } from '../undo/useCommit';

export type BlockActions = {
  moveBlock: (taskId: string, startAt: Instant) => void;
  resizeBlock: (taskId: string, durationMin: number) => void;
  removeBlock: (taskId: string) => void;
};

/** The edits behind both the drags and their menu alternatives. Each offers Undo. */
export function useBlockActions(): BlockActions {
  const account = useAccount();
  const commit = useCommit();
  const { showSnackbar } = useSnackbar();
  const { formatDateTime, formatDuration } = useFormatter();

  return useMemo(
    () => ({
      moveBlock(taskId, startAt) {
        const context = account.getContext();
        const task = getVisibleTask(context.rows, taskId);
        if (!task || getTaskSpan(task, context)?.startAt === startAt) return;
        const blockTime = { now: new Date(startAt), today: getAccountDate(startAt, context) };
        const missesDeadline = isOverdue(task, blockTime) && !isOverdue(task, context);
        commit((current) => setTimeBlock(current, taskId, { startAt }), {
          message: t('calendar.scheduled', { time: formatDateTime(startAt) }),
          detail: missesDeadline ? t('calendar.afterDeadline') : undefined,
        });
      },
      resizeBlock(taskId, durationMin) {
        commit((context) => resizeTask(context, taskId, durationMin), {
          message: t('calendar.resized', { duration: formatDuration(durationMin) }),
        });
      },
      removeBlock(taskId) {
        const result = commit((context) => setTimeBlock(context, taskId, null), {
          message: t('calendar.unscheduled'),
        });
        if (!result) showSnackbar({ message: t('calendar.hasDueTime') });
      },
    }),
    [account, commit, showSnackbar, formatDateTime, formatDuration],
  );
}
