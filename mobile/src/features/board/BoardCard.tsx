import type { Task } from '@nowlane/core';
import { memo, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, type CardProps } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { ROW_PADDING, SPACING } from '../../theme';
import { TaskSummary } from '../tasks/TaskSummary';
import { useOpenTask, useTaskRowState } from '../tasks/useOpenTask';
import type { BoardDrag } from './boardDrag';
import { CARD_GAP, CARD_RADIUS } from './boardGeometry';

/** The appearance of a card, without its controls. */
export function BoardCardContent({ task, style, ...props }: CardProps & { task: Task }): ReactNode {
  const isDone = task.status === 'done';
  return (
    <Card {...props} padded={false} style={[styles.card, style]}>
      <Text
        variant="row"
        color={isDone ? 'textSecondary' : 'text'}
        numberOfLines={3}
        style={[styles.title, isDone && styles.doneTitle]}
      >
        {task.title}
      </Text>
      <TaskSummary taskId={task.id} />
    </Card>
  );
}

type BoardCardProps = { task: Task; drag: BoardDrag; onMovePress: (taskId: string) => void };

export const BoardCard = memo(function BoardCard({
  task,
  drag,
  onMovePress,
}: BoardCardProps): ReactNode {
  const openTask = useOpenTask();
  const { isOpen } = useTaskRowState(task.id);
  const isDragged = useSyncExternalStore(
    drag.subscribe,
    () => drag.getDraggedCard()?.task.id === task.id,
  );
  return (
    <View testID="board-card" style={[styles.cell, isDragged && styles.dragged]}>
      <Touchable
        aria-current={isOpen || undefined}
        onPress={() => openTask(task.id)}
        style={styles.body}
      >
        <BoardCardContent task={task} variant={isOpen ? 'accent' : undefined} />
      </Touchable>
      <IconButton
        variant="plain"
        icon="more-horizontal"
        iconSize={16}
        label={t('board.moveCard', { title: task.title })}
        onPress={() => onMovePress(task.id)}
        style={styles.moveButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { paddingVertical: CARD_GAP / 2 },
  dragged: { opacity: 0.35 },
  body: { borderRadius: CARD_RADIUS },
  card: {
    gap: 6,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.md,
    borderRadius: CARD_RADIUS,
  },
  title: { marginRight: SPACING.xl },
  doneTitle: { textDecorationLine: 'line-through' },
  moveButton: { position: 'absolute', top: CARD_GAP / 2 + 2, right: 0 },
});
