import {
  createDailyRule,
  getDatePhraseOptions,
  getFrequency,
  getUpcomingOccurrence,
  listOccurrences,
  parseRecurrencePhrase,
  type Deadline,
  type RecurrenceRule,
} from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { createPickerActions } from '../../components/pickerSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { t, useFormatter } from '../../i18n';
import { useAccount, useAccountQuery } from '../../store/hooks';
import { SPACING } from '../../theme';
import { describeRecurrence } from './describeRecurrence';
import type { FieldSheetProps } from './fieldSheet';
import { RecurrencePatternControls } from './RecurrencePatternControls';
import { RecurrenceRangeControls } from './RecurrenceRangeControls';

export const PREVIEW_DATE_COUNT = 3;

/** Fixed, so that the controls do not move when the frequency changes. */
const SHEET_HEIGHT = 680;

type RecurrenceSheetProps = FieldSheetProps<RecurrenceRule | null, RecurrenceRule> & {
  /** The start date and time of a new rule. The default is today, all day. */
  deadline?: Deadline | null;
  /** Adds "Stop repeating" while `value` is set. */
  onClear?: () => void;
};

function OpenRecurrenceSheet(props: RecurrenceSheetProps): ReactNode {
  const { title = t('recurrence.title'), value, deadline, onClose } = props;
  const { commitValue, clearValue } = createPickerActions({ ...props, title });
  const account = useAccount();
  const formatter = useFormatter();
  const { today, timeZone, formatShortDate } = formatter;
  const [controlsRule, setControlsRule] = useState(
    value ??
      createDailyRule({
        startDate: deadline?.date ?? today,
        time: deadline?.time ?? null,
        timeZone,
      }),
  );
  const [phrase, setPhrase] = useState('');
  const [phraseRule, setPhraseRule] = useState<RecurrenceRule | null>(null);
  const [hasPhraseError, setHasPhraseError] = useState(false);
  const rule = phraseRule
    ? { ...phraseRule, time: phraseRule.time ?? controlsRule.time }
    : controlsRule;
  const nextDates = useAccountQuery(({ now, settings }) => {
    const occurrence = getUpcomingOccurrence(rule, now, settings.dayStartHour);
    return occurrence ? listOccurrences(rule, PREVIEW_DATE_COUNT, occurrence.date) : [];
  });

  function changePhrase(text: string): void {
    setPhrase(text);
    setPhraseRule(parseRecurrencePhrase(text, getDatePhraseOptions(account.getContext())));
    setHasPhraseError(false);
  }

  function changeRule(nextRule: RecurrenceRule): void {
    changePhrase('');
    // A new frequency counts from the current deadline, not from the start of the series.
    const restartsSeries =
      getFrequency(nextRule) !== getFrequency(rule) && rule.startDate === value?.startDate;
    const startDate = restartsSeries && deadline ? deadline.date : nextRule.startDate;
    setControlsRule({ ...nextRule, startDate, sourceText: '' });
  }

  function submitRule(): void {
    if (phrase.trim() && !phraseRule) setHasPhraseError(true);
    else if (rule === value) onClose();
    else if (nextDates.length > 0) commitValue(rule);
  }

  const footer = (
    <>
      <Card variant="raised" aria-live="polite" style={styles.summary}>
        <Text variant="row">{describeRecurrence(rule, formatter)}</Text>
        <Text variant="caption" color={nextDates.length > 0 ? 'textSecondary' : 'warning'}>
          {nextDates.length > 0
            ? t('recurrence.nextDates', {
                dates: nextDates.map(formatShortDate).join(t('format.listSeparator')),
              })
            : t('recurrence.noDates')}
        </Text>
      </Card>
      <View style={styles.buttons}>
        {clearValue && (
          <Button
            variant="secondary"
            label={t('recurrence.stop')}
            onPress={clearValue}
            style={styles.button}
          />
        )}
        <Button
          label={t('common.done')}
          disabled={nextDates.length === 0}
          onPress={submitRule}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Sheet
      visible
      title={title}
      height={SHEET_HEIGHT}
      onClose={onClose}
      contentStyle={styles.content}
      footer={footer}
    >
      <TextField
        label={t('recurrence.phrase')}
        labelHidden
        placeholder={t('recurrence.phrasePlaceholder')}
        icon="repeat"
        autoCapitalize="none"
        enterKeyHint="done"
        error={hasPhraseError ? t('recurrence.phraseError') : undefined}
        value={phrase}
        onChangeText={changePhrase}
        onSubmitEditing={submitRule}
      />
      <RecurrencePatternControls rule={rule} onChange={changeRule} />
      <RecurrenceRangeControls rule={rule} onChange={changeRule} />
    </Sheet>
  );
}

/** Edits a rule by phrase or by controls. Done commits it. */
export function RecurrenceSheet(props: RecurrenceSheetProps): ReactNode {
  return props.visible ? <OpenRecurrenceSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  summary: { gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
