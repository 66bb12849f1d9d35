import { MINUTES_PER_DAY } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t, useFormatter } from '../i18n';
import { SPACING } from '../theme';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { PickerFooter } from './PickerFooter';
import { DURATION_PRESETS_MIN } from './pickerPresets';
import { createPickerActions, type PickerSheetProps } from './pickerSheet';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

/** Every number is in minutes. */
type DurationSheetProps = PickerSheetProps<number> & {
  presets?: readonly number[];
  min?: number;
  max?: number;
};

function OpenDurationSheet(props: DurationSheetProps): ReactNode {
  const {
    title,
    value,
    presets = DURATION_PRESETS_MIN,
    min = 1,
    max = MINUTES_PER_DAY,
    onClose,
  } = props;
  const { commitValue, clearValue } = createPickerActions(props);
  const { formatDuration, formatLongDuration } = useFormatter();
  const [hours, setHours] = useState(String(Math.floor((value ?? 0) / 60) || ''));
  const [minutes, setMinutes] = useState(String((value ?? 0) % 60 || ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const durationMin = Number(hours) * 60 + Number(minutes);

  function getError(): string | null {
    if (!/^\d*$/.test(hours.trim() + minutes.trim())) return t('pickers.wholeNumbers');
    if (durationMin >= min && durationMin <= max) return null;
    return t('pickers.durationRange', {
      min: formatLongDuration(min),
      max: formatLongDuration(max),
    });
  }

  const error = getError();

  function submitDuration(): void {
    if (error) setIsSubmitted(true);
    else commitValue(durationMin);
  }

  const fieldProps = {
    inputMode: 'numeric',
    placeholder: '0',
    maxLength: 4,
    selectTextOnFocus: true,
    onSubmitEditing: submitDuration,
    containerStyle: styles.field,
  } as const;

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      contentStyle={styles.content}
      footer={<PickerFooter onClear={clearValue} onDone={submitDuration} />}
    >
      <ChipRow>
        {presets
          .filter((preset) => preset >= min && preset <= max)
          .map((preset) => (
            <Chip
              key={preset}
              label={formatDuration(preset)}
              selected={preset === durationMin}
              onPress={() => commitValue(preset)}
            />
          ))}
      </ChipRow>
      <View style={styles.fields}>
        <TextField
          {...fieldProps}
          label={t('pickers.hours')}
          value={hours}
          onChangeText={setHours}
        />
        <TextField
          {...fieldProps}
          label={t('pickers.minutes')}
          value={minutes}
          onChangeText={setMinutes}
        />
      </View>
      {isSubmitted && error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </Sheet>
  );
}

/** Picks a duration. A preset commits at once; a typed duration commits on Done. */
export function DurationSheet(props: DurationSheetProps): ReactNode {
  return props.visible ? <OpenDurationSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  fields: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
