import type { LocalDate } from '@nowlane/core';
import type { ReactNode } from 'react';
import { DatePicker } from './DatePicker';
import { DatePresetChips, type DateOptions } from './DatePresetChips';
import { PickerFooter } from './PickerFooter';
import { createPickerActions, type PickerSheetProps } from './pickerSheet';
import { Sheet } from './Sheet';

/** Picks a day in one tap. For a day with a time, use `DateTimeSheet`. */
export function DateSheet(props: PickerSheetProps<LocalDate> & DateOptions): ReactNode {
  const { visible, title, value, presets, minDate, maxDate, onClose } = props;
  const { commitValue, clearValue } = createPickerActions(props);
  const selection = { value, minDate, maxDate, onChange: commitValue };
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={clearValue && <PickerFooter onClear={clearValue} />}
    >
      <DatePresetChips {...selection} presets={presets} />
      <DatePicker {...selection} />
    </Sheet>
  );
}
