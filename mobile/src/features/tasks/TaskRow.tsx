import { memo, useCallback, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { CHECKBOX_SIZE } from '../../components/CheckboxIndicator';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { t } from '../../i18n';
import { useRow } from '../../store/hooks';
import { MIN_TOUCH_SIZE, ROW_PADDING, SPACING, useTheme } from '../../theme';
import { useStartFocus } from '../focus/useStartFocus';
import { getMenuTriggerProps } from './menuTrigger';
import { PRIORITY_STYLES } from './priorityStyles';
import { SwipeableRow, type SwipeAction } from './SwipeableRow';
import type { SwipeDirection } from './swipeState';
import { TaskSelectionContext, useTaskActions } from './taskActionsContext';
import { TaskSummary, type TaskSummaryOptions } from './TaskSummary';
import { useTaskCommands } from './useTaskCommands';
import { useOpenTask, useTaskRowState } from './useOpenTask';

type TaskRowProps = TaskSummaryOptions & {
  taskId: string;
  /** Called just before the row completes or reopens its task. */
  onBeforeToggle?: () => void;
};

function getSwipeAction(direction: SwipeDirection, isDone: boolean): SwipeAction {
  if (direction === 'left')
    return { icon: 'calendar', label: t('tasks.reschedule'), tone: 'accent' };
  return isDone
    ? { icon: 'rotate-ccw', label: t('tasks.reopen'), tone: 'accent' }
    : { icon: 'check', label: t('tasks.complete'), tone: 'success' };
}

/** One task in a card: wrap it in a `CardSegment` or a `ListCard`, or use `TaskList`. */
export const TaskRow = memo(function TaskRow({
  taskId,
  onBeforeToggle,
  ...summaryOptions
}: TaskRowProps): ReactNode {
  const { colors } = useTheme();
  const task = useRow('task', taskId);
  const selection = useContext(TaskSelectionContext);
  const { openSheet, setSelected } = useTaskActions();
  const openTask = useOpenTask();
  const { isOpen, rowProps } = useTaskRowState(taskId);
  const { toggleCompletion } = useTaskCommands();
  const startFocus = useStartFocus();

  const handleToggle = useCallback(() => {
    onBeforeToggle?.();
    toggleCompletion(taskId);
  }, [onBeforeToggle, toggleCompletion, taskId]);

  const runSwipeAction = useCallback(
    (direction: SwipeDirection) =>
      direction === 'right' ? handleToggle() : openSheet('reschedule', [taskId]),
    [handleToggle, openSheet, taskId],
  );

  if (!task) return null;

  const { title } = task;
  const isDone = task.status === 'done';
  const isSelecting = selection.size > 0;
  const isSelected = selection.has(taskId);
  const isMarked = isSelecting ? isSelected : isOpen;
  const bodyProps: TouchableProps = isSelecting
    ? {
        role: 'checkbox',
        'aria-label': t('tasks.selectTask', { title }),
        'aria-checked': isSelected,
        onPress: () => setSelected([taskId], !isSelected),
      }
    : {
        onPress: () => openTask(taskId),
        ...getMenuTriggerProps(() => openSheet('menu', [taskId])),
      };

  return (
    <SwipeableRow
      disabled={isSelecting}
      getAction={(direction) => getSwipeAction(direction, isDone)}
      onSwipe={runSwipeAction}
    >
      <View style={[styles.row, isMarked && { backgroundColor: colors.accentBackground }]}>
        {isSelecting ? (
          <Icon
            name={isSelected ? 'check-circle' : 'circle'}
            size={CHECKBOX_SIZE}
            color={isSelected ? 'accent' : 'textSecondary'}
            style={styles.leading}
          />
        ) : (
          <Checkbox
            label={t('tasks.completeTask', { title })}
            checked={isDone}
            color={PRIORITY_STYLES[task.priority]?.color}
            onChange={handleToggle}
            style={styles.leading}
          />
        )}
        <Touchable {...rowProps} {...bodyProps} feedback="highlight" style={styles.body}>
          <Text
            variant="row"
            color={isDone ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={isDone && styles.doneTitle}
          >
            {title}
          </Text>
          <TaskSummary taskId={taskId} {...summaryOptions} />
        </Touchable>
        {!isDone && !isSelecting && (
          <IconButton
            variant="plain"
            icon="play"
            iconSize={18}
            label={t('tasks.focusOnTask', { title })}
            onPress={() => startFocus({ taskId })}
            style={styles.playButton}
          />
        )}
      </View>
    </SwipeableRow>
  );
});

// The controls overlay the body: assistive technology cannot reach a control nested in a button.
const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  leading: { position: 'absolute', left: ROW_PADDING },
  body: {
    minHeight: 58,
    justifyContent: 'center',
    paddingVertical: 9,
    paddingLeft: ROW_PADDING + CHECKBOX_SIZE + SPACING.md,
    paddingRight: MIN_TOUCH_SIZE + SPACING.xs,
  },
  doneTitle: { textDecorationLine: 'line-through' },
  playButton: { position: 'absolute', right: 2 },
});
