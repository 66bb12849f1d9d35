import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { CHECKBOX_SIZE } from '../../components/CheckboxIndicator';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useRow } from '../../store/hooks';
import { MIN_TOUCH_SIZE, ROW_PADDING, SPACING } from '../../theme';
import { PRIORITY_STYLES } from './priorityStyles';
import { TaskSummary, type TaskSummaryOptions } from './TaskSummary';
import { useCompleteTask } from './useCompleteTask';
import { useOpenTask } from './useOpenTask';

type TaskRowProps = TaskSummaryOptions & { taskId: string };

/** One task in a card: wrap it in a `CardSegment` or a `ListCard`, or use `TaskList`. */
export const TaskRow = memo(function TaskRow({
  taskId,
  ...summaryOptions
}: TaskRowProps): ReactNode {
  const task = useRow('task', taskId);
  const openTask = useOpenTask();
  const toggleCompletion = useCompleteTask();
  const navigation = useNavigation();
  if (!task) return null;

  const { title } = task;
  const isDone = task.status === 'done';
  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <Checkbox
          label={t('tasks.completeTask', { title })}
          checked={isDone}
          color={PRIORITY_STYLES[task.priority]?.color}
          onChange={() => toggleCompletion(taskId)}
        />
      </View>
      <Touchable feedback="highlight" onPress={() => openTask(taskId)} style={styles.body}>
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
      {!isDone && (
        <IconButton
          variant="plain"
          icon="play"
          iconSize={18}
          label={t('tasks.focusOnTask', { title })}
          onPress={() => navigation.navigate('Focus', { taskId })}
          style={styles.playButton}
        />
      )}
    </View>
  );
});

// The controls overlay the body instead of nesting in it, which assistive technology cannot operate.
const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  checkbox: { position: 'absolute', left: ROW_PADDING, zIndex: 1 },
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
