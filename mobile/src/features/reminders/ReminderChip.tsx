import { listReminders } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery, useRow } from '../../store/hooks';
import { useProGate } from '../entitlement/useProGate';
import { LocationReminderSheet } from '../locationReminders/LocationReminderSheet';
import { formatReminder } from './reminderLabels';
import { ReminderSheet } from './ReminderSheet';

/** Summarises the reminders of a task and opens the sheet that edits them. */
export function ReminderChip({ taskId }: { taskId: string }): ReactNode {
  const formatter = useFormatter();
  const task = useRow('task', taskId);
  const reminders = useAccountQuery(({ rows }) => listReminders(rows, taskId));
  const { requirePro } = useProGate();
  const [openSheet, setOpenSheet] = useState<'list' | 'location' | null>(null);
  if (!task) return null;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openLocationSheet(): void {
    closeSheet();
    requirePro('locationReminders', () => setOpenSheet('location'));
  }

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
        onPress={() => setOpenSheet('list')}
      />
      {openSheet === 'list' && (
        <ReminderSheet
          task={task}
          reminders={reminders}
          onAddLocation={openLocationSheet}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'location' && (
        <LocationReminderSheet
          taskId={taskId}
          onUseTime={() => setOpenSheet('list')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
