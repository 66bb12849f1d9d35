import type { LocalTime } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../i18n';
import { SPACING } from '../theme';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { PickerFooter } from './PickerFooter';
import { DEFAULT_TIME, TIME_PRESETS } from './pickerPresets';
import { createPickerActions, type PickerSheetProps } from './pickerSheet';
import { Sheet } from './Sheet';
import { TimePicker } from './TimePicker';

type TimeSheetProps = PickerSheetProps<LocalTime> & {
  presets?: readonly LocalTime[];
  /** The picker's initial value when `value` is null. */
  defaultTime?: LocalTime;
};

function OpenTimeSheet(props: TimeSheetProps): ReactNode {
  const { title, value, presets = TIME_PRESETS, defaultTime = DEFAULT_TIME, onClose } = props;
  const { commitValue, clearValue } = createPickerActions(props);
  const { formatTime } = useFormatter();
  const [time, setTime] = useState(value ?? defaultTime);

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      contentStyle={styles.content}
      footer={<PickerFooter onClear={clearValue} onDone={() => commitValue(time)} />}
    >
      <ChipRow scrollable>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={formatTime(preset)}
            selected={preset === time}
            onPress={() => commitValue(preset)}
          />
        ))}
      </ChipRow>
      <TimePicker value={time} onChange={setTime} />
    </Sheet>
  );
}

/** Picks a time of day. A preset commits at once; other edits commit on Done. */
export function TimeSheet(props: TimeSheetProps): ReactNode {
  return props.visible ? <OpenTimeSheet {...props} /> : null;
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
