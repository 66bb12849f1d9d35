import { listReminders } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery, useRow } from '../../store/hooks';
import { formatReminder } from './reminderLabels';
import { ReminderSheet } from './ReminderSheet';

/** Summarises the reminders of a task and opens the sheet that edits them. */
export function ReminderChip({ taskId }: { taskId: string }): ReactNode {
  const formatter = useFormatter();
  const task = useRow('task', taskId);
  const reminders = useAccountQuery(({ rows }) => listReminders(rows, taskId));
  const [isOpen, setIsOpen] = useState(false);
  if (!task) return null;

  const onlyReminder = reminders.length === 1 ? reminders[0] : undefined;
  const summary = onlyReminder
    ? formatReminder(onlyReminder, task, formatter)
    : t('reminders.count', { count: reminders.length });
  const isSet = reminders.length > 0;
  return (
    <>
      <Chip
        icon={onlyReminder?.type === 'location' ? 'map-pin' : 'bell'}
        variant={isSet ? 'accent' : 'muted'}
        label={isSet ? summary : t('reminders.chipEmpty')}
        aria-label={isSet ? t('reminders.chipLabel', { summary }) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReminderSheet task={task} reminders={reminders} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
