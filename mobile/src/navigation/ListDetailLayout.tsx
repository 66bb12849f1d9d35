import { getVisibleTask, isOpen } from '@nowlane/core';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { OpenTaskContext, SetDefaultTaskContext } from '../features/tasks/useOpenTask';
import { t } from '../i18n';
import { useAccountQuery } from '../store/hooks';
import { deferScreen } from './deferScreen';
import { useIsSplit } from './paneLayout';
import { useDetailPaneStyle } from './useDetailPaneStyle';

const TaskDetailView = deferScreen('TaskDetailView');

/** Returns props that observe presses and focus in a view without handling them. */
function getInteractionProps(onInteraction: () => void): ViewProps {
  return {
    onFocus: onInteraction,
    onStartShouldSetResponderCapture() {
      onInteraction();
      return false;
    },
  };
}

function EmptyDetail(): ReactNode {
  return (
    <Screen contentStyle={styles.empty}>
      <EmptyState
        illustration="checklist"
        title={t('navigation.noOpenTaskTitle')}
        message={t('navigation.noOpenTaskMessage')}
      />
    </Screen>
  );
}

type ListDetailLayoutProps = { routeName: string; children: ReactNode };

/** Leaves room for the detail pane beside a screen, and fills it while no task is open. */
export function ListDetailLayout({ routeName, children }: ListDetailLayoutProps): ReactNode {
  const hasOpenTask = useContext(OpenTaskContext) !== null;
  const isSplit = useIsSplit(routeName, hasOpenTask);
  const paneStyle = useDetailPaneStyle();
  const [defaultTaskId, setDefaultTaskId] = useState<string | null>(null);
  // An edit or a sync can change the default task; the pane keeps the one that is being edited.
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const paneTaskId = useAccountQuery(({ rows }) => {
    const task = editedTaskId ? getVisibleTask(rows, editedTaskId) : null;
    return task && isOpen(task) ? task.id : defaultTaskId;
  });
  const paneProps = {
    ...getInteractionProps(() => setEditedTaskId(paneTaskId)),
    dataSet: { paneTaskId },
  };

  return (
    <View style={styles.fill}>
      <View
        {...getInteractionProps(() => setEditedTaskId(null))}
        style={[styles.fill, isSplit && { marginRight: paneStyle.width }]}
      >
        <SetDefaultTaskContext value={setDefaultTaskId}>{children}</SetDefaultTaskContext>
      </View>
      {isSplit && !hasOpenTask && (
        <View {...paneProps} style={paneStyle}>
          {paneTaskId ? <TaskDetailView taskId={paneTaskId} /> : <EmptyDetail />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { justifyContent: 'center' },
});
