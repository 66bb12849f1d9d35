import {
  listBoardTasks,
  TASK_STATUSES,
  type BoardPosition,
  type Task,
  type TaskFilter,
  type TaskStatus,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import type { IconName } from '../../components/Icon';
import { t } from '../../i18n';
import { useAccount, useAccountQuery } from '../../store/hooks';

const STATUS_ICONS: Record<TaskStatus, IconName> = {
  todo: 'circle',
  doing: 'play-circle',
  done: 'check-circle',
};

type MoveSheetProps = {
  task: Task;
  filter: TaskFilter;
  onMove: (task: Task, position: BoardPosition) => void;
  onClose: () => void;
};

/** The alternative to dragging. A card that changes its column goes to the top. */
export function MoveSheet({ task, filter, onMove, onClose }: MoveSheetProps): ReactNode {
  const account = useAccount();
  const columnTasks = useAccountQuery(
    (context) => listBoardTasks(context, task.status, filter),
    Object.is,
  );
  const currentIndex = columnTasks.findIndex(({ id }) => id === task.id);
  const lastIndex = columnTasks.length - 1;

  function moveTask(status: TaskStatus, index: number): void {
    onMove(task, { status, index, tasks: listBoardTasks(account.getContext(), status, filter) });
  }

  const statusActions = TASK_STATUSES.filter((status) => status !== task.status).map(
    (status): SheetAction => ({
      label: t(`board.statuses.${status}`),
      icon: STATUS_ICONS[status],
      onPress: () => moveTask(status, 0),
    }),
  );
  const positions = [
    { name: 'top', icon: 'chevrons-up', index: 0 },
    { name: 'up', icon: 'chevron-up', index: Math.max(0, currentIndex - 1) },
    { name: 'down', icon: 'chevron-down', index: Math.min(lastIndex, currentIndex + 1) },
    { name: 'bottom', icon: 'chevrons-down', index: lastIndex },
  ] as const;
  const positionActions = positions
    .filter(({ index }) => index !== currentIndex)
    .map(({ name, icon, index }): SheetAction => ({
      label: t(`board.positions.${name}`),
      icon,
      onPress: () => moveTask(task.status, index),
    }));

  return (
    <ActionSheet
      visible
      title={t('board.moveTo')}
      subtitle={task.title}
      actions={[...statusActions, ...positionActions]}
      onClose={onClose}
    />
  );
}
