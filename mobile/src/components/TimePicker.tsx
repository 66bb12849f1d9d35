import { fromMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay, type LocalTime } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t, useFormatter } from '../i18n';
import { padTwoDigits } from '../i18n/textFormats';
import { SPACING } from '../theme';
import { IconButton } from './IconButton';
import { NumberGrid } from './NumberGrid';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';

const HOURS_24 = Array.from({ length: 24 }, (_, hour) => hour);
const HOURS_12 = HOURS_24.slice(0, 12);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

type TimePickerProps = { value: LocalTime; onChange: (time: LocalTime) => void };

/** Two taps set a multiple of five minutes; the buttons beside the time reach the other minutes. */
export function TimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { is24Hour, formatTime } = useFormatter();
  const hour = Math.floor(toMinuteOfDay(value) / 60);
  const minute = toMinuteOfDay(value) % 60;
  const periodStartHour = !is24Hour && hour >= 12 ? 12 : 0;

  function setTime(nextHour: number, nextMinute: number): void {
    onChange(fromMinuteOfDay((nextHour * 60 + nextMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY));
  }

  return (
    <View style={styles.picker}>
      <View style={styles.valueRow}>
        <IconButton
          icon="minus"
          label={t('pickers.minuteEarlier')}
          onPress={() => setTime(hour, minute - 1)}
        />
        <Text aria-live="polite" variant="title" align="center" style={styles.value}>
          {formatTime(value)}
        </Text>
        <IconButton
          icon="plus"
          label={t('pickers.minuteLater')}
          onPress={() => setTime(hour, minute + 1)}
        />
      </View>
      {!is24Hour && (
        <SegmentedControl
          role="radio"
          label={t('pickers.dayPeriod')}
          options={[
            { value: 0, label: t('pickers.am') },
            { value: 12, label: t('pickers.pm') },
          ]}
          value={periodStartHour}
          onChange={(startHour) => setTime(startHour + (hour % 12), minute)}
        />
      )}
      <NumberGrid
        label={t('pickers.hour')}
        options={is24Hour ? HOURS_24 : HOURS_12}
        value={hour - periodStartHour}
        formatValue={is24Hour ? padTwoDigits : (option) => String(option || 12)}
        onChange={(option) => setTime(periodStartHour + option, minute)}
      />
      <NumberGrid
        label={t('pickers.minute')}
        options={MINUTES}
        value={minute}
        formatValue={(option) => `:${padTwoDigits(option)}`}
        onChange={(option) => setTime(hour, option)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  value: { minWidth: 140, flexShrink: 1, fontVariant: ['tabular-nums'] },
});
