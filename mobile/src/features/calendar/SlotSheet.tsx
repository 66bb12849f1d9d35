import {
  countUnscheduledTasks,
  getRow,
  getTaskDurationMin,
  listUnscheduledTasks,
  type Instant,
} from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useQuickAdd } from '../quickAdd/useQuickAdd';
import { useBlockActions } from './useBlockActions';

const MAX_TASK_COUNT = 30;
const MIN_SEARCHABLE_COUNT = 7;

function TaskPicker({ onPick }: { onPick: (taskId: string) => void }): ReactNode {
  const { formatDuration } = useFormatter();
  const [query, setQuery] = useState('');
  const context = useAccountQuery((current) => current);
  const taskCount = countUnscheduledTasks(context);
  const tasks = listUnscheduledTasks(context, MAX_TASK_COUNT, query);
  if (taskCount === 0) return null;

  return (
    <>
      <SectionHeader title={t('calendar.tray')} count={taskCount} />
      {taskCount >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={t('calendar.findTask')}
          value={query}
          onChangeText={setQuery}
          containerStyle={styles.search}
        />
      )}
      {tasks.map((task) => (
        <SheetRow
          key={task.id}
          title={task.title}
          dotColor={getRow(context.rows, 'project', task.projectId)?.colour}
          value={formatDuration(getTaskDurationMin(task, context))}
          onPress={() => onPick(task.id)}
        />
      ))}
      {tasks.length === 0 && <SheetRow title={t('calendar.noMatch')} color="textSecondary" />}
    </>
  );
}

type SlotSheetProps = { visible: boolean; startAt: Instant; onClose: () => void };

/** Fills an empty slot with a new task or an unscheduled one. */
export function SlotSheet({ visible, startAt, onClose }: SlotSheetProps): ReactNode {
  const { formatDateTime } = useFormatter();
  const { openQuickAdd } = useQuickAdd();
  const { moveBlock } = useBlockActions();

  return (
    <Sheet visible={visible} title={formatDateTime(startAt)} onClose={onClose}>
      <SheetRow
        icon="plus"
        color="accent"
        title={t('calendar.newTask')}
        onPress={() => {
          onClose();
          openQuickAdd({ scheduledStart: startAt });
        }}
      />
      <TaskPicker
        onPick={(taskId) => {
          onClose();
          moveBlock(taskId, startAt);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: SPACING.sm },
});
