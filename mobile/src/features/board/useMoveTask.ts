import { moveTaskOnBoard, type BoardPosition, type Task } from '@nowlane/core';
import { useCallback } from 'react';
import { t, useFormatter } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { playHaptic } from '../../theme';
import { abbreviateTitle, getCompletionMessage } from '../tasks/taskLabels';
import { useCommit } from '../undo/useCommit';

/** Returns the function that applies a drop or a choice in "Move to", with Undo. */
export function useMoveTask(): (task: Task, position: BoardPosition) => void {
  const account = useAccount();
  const commit = useCommit();
  const formatter = useFormatter();

  return useCallback(
    (task, position) => {
      function getMessage(): string {
        const title = abbreviateTitle(task.title);
        if (position.status === task.status) return t('board.moved', { title });
        if (position.status === 'done')
          return getCompletionMessage(task, account.getContext(), formatter);
        return t('board.movedTo', { title, column: t(`board.statuses.${position.status}`) });
      }
      const confirmation = { message: getMessage() };
      if (commit((context) => moveTaskOnBoard(context, task.id, position), confirmation))
        playHaptic('light');
    },
    [account, commit, formatter],
  );
}
