import type { ReactNode } from 'react';
import { useFormatter } from '../i18n';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { MonthCalendarProps } from './MonthCalendar';
import { listDatePresets, type DatePreset } from './pickerPresets';

export type DateOptions = Pick<MonthCalendarProps, 'minDate' | 'maxDate'> & {
  /** Replaces Today, Tomorrow, Weekend and Next week. */
  presets?: readonly DatePreset[];
};

export function DatePresetChips({
  value,
  presets,
  minDate,
  maxDate,
  onChange,
}: MonthCalendarProps & DateOptions): ReactNode {
  const { today } = useFormatter();
  const availablePresets = (presets ?? listDatePresets(today)).filter(
    ({ date }) => date >= (minDate ?? date) && date <= (maxDate ?? date),
  );
  return (
    <ChipRow scrollable>
      {availablePresets.map(({ label, date }) => (
        <Chip key={label} label={label} selected={date === value} onPress={() => onChange(date)} />
      ))}
    </ChipRow>
  );
}
