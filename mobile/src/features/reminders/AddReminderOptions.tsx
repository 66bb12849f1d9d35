import {
  addAbsoluteReminder,
  addRelativeReminder,
  fromLocalDateTime,
  HOUR_MS,
  listReminderPresets,
  toEpochMs,
  toInstant,
  toLocalDateTime,
  type Instant,
  type ReminderPreset,
  type Task,
} from '@nowlane/core';
import { useCallback, useState, type ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { DateTimeSheet, type DateTimeValue } from '../../components/DateTimeSheet';
import { SheetRow } from '../../components/SheetRow';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t, useFormatter } from '../../i18n';
import { useAccount, useAccountQuery } from '../../store/hooks';
import { useProGate } from '../entitlement/useProGate';
import { useCommit } from '../undo/useCommit';
import { formatReminderOffset } from './reminderLabels';

type AddReminderOptionsProps = { task: Task; onAddLocation: () => void };

export function AddReminderOptions({ task, onAddLocation }: AddReminderOptionsProps): ReactNode {
  const account = useAccount();
  const commit = useCommit();
  const formatter = useFormatter();
  const { showSnackbar, hideSnackbar } = useSnackbar();
  const presets = useAccountQuery<ReminderPreset[]>(
    useCallback((context) => listReminderPresets(context, task), [task]),
  );
  const { hasPro } = useProGate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nextHour = toLocalDateTime(
    toEpochMs(account.getContext().now) + HOUR_MS,
    formatter.timeZone,
  );

  function addReminderAt(fireAt: Instant): boolean {
    hideSnackbar();
    if (commit((context) => addAbsoluteReminder(context, task.id, fireAt))) return true;
    const isPastDateTime = fireAt <= toInstant(account.getContext().now);
    showSnackbar({ message: t(isPastDateTime ? 'reminders.timePassed' : 'reminders.duplicate') });
    return false;
  }

  /** The picker stays open, with its values, when the time is refused. */
  function submitPicker({ date, time }: DateTimeValue): void {
    if (time) setIsPickerOpen(!addReminderAt(fromLocalDateTime(date, time, formatter.timeZone)));
  }

  function addPreset(preset: ReminderPreset): void {
    if (preset.type !== 'relative') addReminderAt(preset.fireAt);
    else commit((context) => addRelativeReminder(context, task.id, preset.offsetMin));
  }

  return (
    <>
      {presets.map((preset) => {
        const isRelative = preset.type === 'relative';
        const title = isRelative
          ? formatReminderOffset(preset.offsetMin, task.dueDate !== null, formatter)
          : t(`reminders.presets.${preset.type}`);
        return (
          <SheetRow
            key={title}
            icon={isRelative ? 'bell' : 'clock'}
            title={title}
            value={formatter.formatTime(preset.fireAt)}
            onPress={() => addPreset(preset)}
          />
        );
      })}
      <SheetRow
        icon="calendar"
        title={t('reminders.pickTime')}
        chevron
        onPress={() => setIsPickerOpen(true)}
      />
      <SheetRow
        icon="map-pin"
        title={t('locationReminders.add')}
        subtitle={t('locationReminders.addDetail')}
        trailing={!hasPro && <Badge tone="accent" label={t('entitlement.pro')} />}
        chevron
        onPress={onAddLocation}
      />
      <DateTimeSheet
        visible={isPickerOpen}
        title={t('reminders.pickTimeTitle')}
        value={{ date: nextHour.date, time: null }}
        defaultTime={`${nextHour.time.slice(0, 2)}:00`}
        minDate={formatter.today}
        timeRequired
        onChange={submitPicker}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
