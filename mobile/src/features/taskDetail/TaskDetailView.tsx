import { getRunningSession, getVisibleTask, isOpen } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { SPACING, useLayout } from '../../theme';
import { FocusTimeSection } from '../focus/FocusTimeSection';
import { useStartFocus } from '../focus/useStartFocus';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { DetailScrollView } from './DetailScrollView';
import { NotesSection } from './NotesSection';
import { SubtaskSection } from './SubtaskSection';
import { TaskDetailMenu } from './TaskDetailMenu';
import { TaskFieldChips } from './TaskFieldChips';
import { TaskStateBanner } from './TaskStateBanner';
import { TaskTitle } from './TaskTitle';
import { UnavailableTask } from './UnavailableTask';

type TaskDetailViewProps = {
  taskId: string;
  /** Absent when the detail pane shows the task by default. */
  onClose?: () => void;
};

/** Every field of a task, saved as it is edited. */
export function TaskDetailView({ taskId, onClose }: TaskDetailViewProps): ReactNode {
  const task = useAccountQuery(({ rows }) => getVisibleTask(rows, taskId));
  const isTimerRunning = useAccountQuery(({ rows }) => {
    const session = getRunningSession(rows);
    return session?.kind === 'work' && session.taskId === taskId;
  });
  const { hasSidebar: isPane } = useLayout();
  const startFocus = useStartFocus();
  const { toggleCompletion } = useTaskCommands();

  if (!task) {
    return (
      <Screen header={<ScreenHeader onBack={onClose} />}>
        <UnavailableTask taskId={taskId} />
      </Screen>
    );
  }

  const menu = <TaskDetailMenu task={task} onDeleted={() => onClose?.()} />;
  const mainButton = isOpen(task) ? (
    <Button
      icon={isTimerRunning ? 'clock' : 'play'}
      label={t(isTimerRunning ? 'focus.actions.backToWork' : 'focus.actions.start')}
      onPress={() => startFocus({ taskId })}
    />
  ) : (
    <Button
      variant="secondary"
      icon="rotate-ccw"
      label={t('taskDetail.reopen')}
      onPress={() => toggleCompletion(taskId)}
    />
  );

  return (
    <Screen
      key={taskId}
      testID="task-detail"
      scrollable={false}
      padded={false}
      header={!isPane && <ScreenHeader onBack={onClose} actions={menu} />}
      footer={!isPane && mainButton}
    >
      <DetailScrollView>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <TaskTitle task={task} />
          </View>
          {isPane && menu}
          {isPane && onClose && <IconButton icon="x" label={t('common.close')} onPress={onClose} />}
        </View>
        <TaskStateBanner task={task} />
        <TaskFieldChips task={task} />
        <SubtaskSection taskId={taskId} />
        <NotesSection task={task} />
        <FocusTimeSection taskId={taskId} />
        {isPane && <View style={styles.mainButton}>{mainButton}</View>}
      </DetailScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1 },
  mainButton: { marginTop: SPACING.xl },
});
