import type { LocalDate, LocalTime } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t, useFormatter } from '../i18n';
import { SPACING } from '../theme';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { DatePicker } from './DatePicker';
import { DatePresetChips, type DateOptions } from './DatePresetChips';
import { PickerFooter } from './PickerFooter';
import { DEFAULT_TIME, TIME_PRESETS } from './pickerPresets';
import { createPickerActions, type PickerSheetProps } from './pickerSheet';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { TimePicker } from './TimePicker';

/** A null `time` means the whole day. */
export type DateTimeValue = { date: LocalDate; time: LocalTime | null };

type DateTimeSheetProps = PickerSheetProps<DateTimeValue> &
  DateOptions & {
    /** When true, `onChange` never receives a null `time`. */
    timeRequired?: boolean;
    /** The time picker's initial value when `value` has no time. */
    defaultTime?: LocalTime;
  };

function OpenDateTimeSheet(props: DateTimeSheetProps): ReactNode {
  const {
    title,
    value,
    presets,
    minDate,
    maxDate,
    timeRequired = false,
    defaultTime = DEFAULT_TIME,
    onClose,
  } = props;
  const { commitValue, clearValue } = createPickerActions(props);
  const { today, formatShortDate, formatTime } = useFormatter();
  const earliestDate = minDate && minDate > today ? minDate : today;
  const [date, setDate] = useState(
    value?.date ?? (maxDate && maxDate < earliestDate ? maxDate : earliestDate),
  );
  const [time, setTime] = useState(value?.time ?? (timeRequired ? defaultTime : null));
  const [tab, setTab] = useState<'date' | 'time'>('date');

  function selectTab(nextTab: typeof tab): void {
    if (nextTab === 'time') setTime(time ?? defaultTime);
    setTab(nextTab);
  }

  function selectDatePreset(presetDate: LocalDate): void {
    setDate(presetDate);
    if (timeRequired && !value?.time) setTab('time');
    else commitValue({ date: presetDate, time });
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<PickerFooter onClear={clearValue} onDone={() => commitValue({ date, time })} />}
    >
      <SegmentedControl
        label={t('pickers.dateOrTime')}
        options={[
          { value: 'date', icon: 'calendar', label: formatShortDate(date) },
          { value: 'time', icon: 'clock', label: time ? formatTime(time) : t('pickers.addTime') },
        ]}
        value={tab}
        onChange={selectTab}
      />
      {tab === 'date' ? (
        <View style={styles.panel}>
          <DatePresetChips
            value={date}
            presets={presets}
            minDate={minDate}
            maxDate={maxDate}
            onChange={selectDatePreset}
          />
          <DatePicker value={date} minDate={minDate} maxDate={maxDate} onChange={setDate} />
        </View>
      ) : (
        <View style={styles.panel}>
          <ChipRow scrollable>
            {!timeRequired && (
              <Chip label={t('pickers.noTime')} onPress={() => commitValue({ date, time: null })} />
            )}
            {TIME_PRESETS.map((preset) => (
              <Chip
                key={preset}
                label={formatTime(preset)}
                selected={preset === time}
                onPress={() => commitValue({ date, time: preset })}
              />
            ))}
          </ChipRow>
          <TimePicker value={time ?? defaultTime} onChange={setTime} />
        </View>
      )}
    </Sheet>
  );
}

/** Picks a day and, optionally, a time. A preset commits at once; other edits commit on Done. */
export function DateTimeSheet(props: DateTimeSheetProps): ReactNode {
  return props.visible ? <OpenDateTimeSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  // The height of the taller panel, so that switching does not move the tabs.
  panel: { minHeight: 420, gap: SPACING.sm, marginTop: SPACING.sm },
});
