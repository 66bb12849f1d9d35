import { getVisibleTask, isOpen } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { FocusTimeSection } from '../focus/FocusTimeSection';
import { useStartFocus } from '../focus/useStartFocus';
import { useCompleteTask } from '../tasks/useCompleteTask';
import { DetailScrollView } from './DetailScrollView';
import { NotesSection } from './NotesSection';
import { SubtaskSection } from './SubtaskSection';
import { TaskDetailMenu } from './TaskDetailMenu';
import { TaskFieldChips } from './TaskFieldChips';
import { TaskStateBanner } from './TaskStateBanner';
import { TaskTitle } from './TaskTitle';
import { UnavailableTask } from './UnavailableTask';

type TaskDetailViewProps = { taskId: string; onClose: () => void };

/** Every field of a task, saved as it is edited. */
export function TaskDetailView({ taskId, onClose }: TaskDetailViewProps): ReactNode {
  const task = useAccountQuery(({ rows }) => getVisibleTask(rows, taskId));
  const startFocus = useStartFocus();
  const toggleCompletion = useCompleteTask();

  if (!task) {
    return (
      <Screen header={<ScreenHeader onBack={onClose} />}>
        <UnavailableTask taskId={taskId} />
      </Screen>
    );
  }

  return (
    <Screen
      key={taskId}
      testID="task-detail"
      scrollable={false}
      padded={false}
      header={
        <ScreenHeader
          onBack={onClose}
          actions={<TaskDetailMenu task={task} onDeleted={onClose} />}
        />
      }
      footer={
        isOpen(task) ? (
          <Button
            icon="play"
            label={t('taskDetail.startFocus')}
            onPress={() => startFocus({ taskId })}
          />
        ) : (
          <Button
            variant="secondary"
            icon="rotate-ccw"
            label={t('taskDetail.reopen')}
            onPress={() => toggleCompletion(taskId)}
          />
        )
      }
    >
      <DetailScrollView>
        <TaskTitle task={task} />
        <TaskStateBanner task={task} />
        <TaskFieldChips task={task} />
        <SubtaskSection taskId={taskId} />
        <NotesSection task={task} />
        <FocusTimeSection taskId={taskId} />
      </DetailScrollView>
    </Screen>
  );
}
