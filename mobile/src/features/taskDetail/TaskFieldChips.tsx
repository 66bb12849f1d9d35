import { isOpen, listReminders, updateTask, type Task } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { ReminderChip } from '../reminders/ReminderChip';
import { useCommit } from '../undo/useCommit';
import { buildFieldChips, type TaskField } from './fieldChips';
import { TaskFieldSheet } from './TaskFieldSheet';

const CHIP_ORDER = [
  'due',
  'plan',
  'reminder',
  'estimate',
  'project',
  'recurrence',
  'habit',
  'assignee',
  'priority',
  'tags',
  'status',
] as const;

type ChipName = (typeof CHIP_ORDER)[number];

export function TaskFieldChips({ task }: { task: Task }): ReactNode {
  const commit = useCommit();
  const context = useAccountQuery((current) => current);
  const chips = buildFieldChips(task, context, useFormatter());
  const [openField, setOpenField] = useState<TaskField | null>(null);

  function hasValue(name: ChipName): boolean {
    if (name === 'reminder') return listReminders(context.rows, task.id).length > 0;
    return name === 'habit' ? task.isHabit : chips[name].variant !== 'muted';
  }

  // Fields with a value lead. The order is fixed on opening, so that an edit does not move its chip.
  const [chipNames] = useState(() => [
    ...CHIP_ORDER.filter(hasValue),
    ...CHIP_ORDER.filter((name) => !hasValue(name)),
  ]);

  function editField(field: TaskField): void {
    Keyboard.dismiss();
    setOpenField(field);
  }

  function toggleHabit(): void {
    commit((current) => updateTask(current, task.id, { isHabit: !task.isHabit }));
  }

  function renderChip(name: ChipName): ReactNode {
    if (!isOpen(task) && !hasValue(name)) return null;
    if (name === 'reminder') return <ReminderChip key={name} taskId={task.id} />;
    if (name !== 'habit')
      return <Chip key={name} {...chips[name]} onPress={() => editField(name)} />;
    return (
      task.recurrenceId !== null && (
        <Chip
          key={name}
          icon="zap"
          variant="muted"
          label={t('taskDetail.habit')}
          selected={task.isHabit}
          onPress={toggleHabit}
        />
      )
    );
  }

  return (
    <>
      <ChipRow>{chipNames.map(renderChip)}</ChipRow>
      {openField && (
        <TaskFieldSheet task={task} field={openField} onClose={() => setOpenField(null)} />
      )}
    </>
  );
}
