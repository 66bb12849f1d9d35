import { listReminderOffsets, type DraftValues } from '@nowlane/core';
import type { ReactNode } from 'react';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { t, useFormatter } from '../../i18n';
import { useSettings } from '../../store/hooks';
import { formatReminderOffset } from '../reminders/reminderLabels';

export type DraftPickerProps = {
  values: DraftValues;
  onPick: (values: Partial<DraftValues>) => void;
  onClose: () => void;
};

/** A reminder counts back from the deadline, so a task without one picks a date and time first. */
export function DraftReminderPicker({ values, onPick, onClose }: DraftPickerProps): ReactNode {
  const formatter = useFormatter();
  const { defaultReminderEnabled } = useSettings();
  const sheetProps = { visible: true, title: t('quickAdd.picker.reminderOffsetMin'), onClose };

  if (!values.dueDate) {
    return (
      <DateTimeSheet
        {...sheetProps}
        timeRequired
        minDate={formatter.today}
        value={null}
        onChange={({ date, time }) =>
          onPick({ dueDate: date, dueTime: time, reminderOffsetMin: 0 })
        }
      />
    );
  }

  const isAllDay = values.dueTime === null;
  const selectedOffsets = [
    values.reminderOffsetMin ?? (defaultReminderEnabled && !isAllDay ? 0 : []),
  ].flat();
  const offsets = [...new Set([...listReminderOffsets(isAllDay), ...selectedOffsets])].sort(
    (a, b) => a - b,
  );
  return (
    <OptionSheet<number | null>
      {...sheetProps}
      options={[
        ...offsets.map((value) => ({
          value,
          icon: 'bell' as const,
          label: formatReminderOffset(value, isAllDay, formatter),
        })),
        { value: null, icon: 'bell-off', label: t('quickAdd.noReminder') },
      ]}
      value={selectedOffsets[0] ?? null}
      onChange={(offsetMin) => onPick({ reminderOffsetMin: offsetMin ?? [] })}
    />
  );
}
