import { listSubtasks, type Task } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { EnterTransition } from '../../components/EnterTransition';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useAccountQuery, useRow, useToday } from '../../store/hooks';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme';
import { getMenuTriggerProps } from '../tasks/menuTrigger';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';
import { useTaskActions } from '../tasks/taskActionsContext';
import { TaskSummary } from '../tasks/TaskSummary';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { useOpenTask, useTaskRowState } from '../tasks/useOpenTask';

type NowTaskProps = { task: Task; onBeforeComplete: () => void };

export function NowTask({
  task: { id, title, priority },
  onBeforeComplete,
}: NowTaskProps): ReactNode {
  const today = useToday();
  const openTask = useOpenTask();
  const { rowProps } = useTaskRowState(id);
  const { toggleCompletion } = useTaskCommands();
  const { openSheet } = useTaskActions();
  const isDone = useRow('task', id)?.status === 'done';
  const nextSubtask = useAccountQuery(({ rows }) =>
    listSubtasks(rows, id).find(({ done }) => !done),
  );

  return (
    <EnterTransition offsetY={SPACING.sm} style={styles.row}>
      <Checkbox
        label={t('tasks.completeTask', { title })}
        checked={isDone}
        color={PRIORITY_STYLES[priority]?.color}
        onChange={() => {
          // The second tap of a double tap must not reopen the task.
          if (isDone) return;
          onBeforeComplete();
          toggleCompletion(id);
        }}
      />
      <Touchable
        {...rowProps}
        {...getMenuTriggerProps(() => openSheet('menu', [id]))}
        onPress={() => openTask(id)}
        style={styles.body}
      >
        <Text
          variant="heading"
          color={isDone ? 'textSecondary' : 'text'}
          numberOfLines={3}
          style={isDone && styles.doneTitle}
        >
          {title}
        </Text>
        <TaskSummary taskId={id} impliedDate={today} />
        {nextSubtask && (
          <Text variant="caption" numberOfLines={2} style={styles.nextSubtask}>
            {t('today.now.nextSubtask', { title: nextSubtask.title })}
          </Text>
        )}
      </Touchable>
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: { flex: 1, minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.checkbox },
  doneTitle: { textDecorationLine: 'line-through' },
  nextSubtask: { marginTop: 2 },
});
