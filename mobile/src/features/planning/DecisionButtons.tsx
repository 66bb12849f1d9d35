import { addDays, type LeftoverDecision, type LocalDate, type Task } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DateSheet } from '../../components/DateSheet';
import { t, useFormatter } from '../../i18n';
import { SPACING } from '../../theme';

type DecisionButtonsProps = {
  task: Task;
  /** The day that is being planned. */
  date: LocalDate;
  onDecide: (decision: LeftoverDecision) => void;
};

export function DecisionButtons({ task, date, onDecide }: DecisionButtonsProps): ReactNode {
  const { today, formatRelativeDay } = useFormatter();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const nextDate = addDays(date, 1);
  const dismissalType = task.recurrenceId ? 'skip' : 'someday';
  const secondaryProps = { variant: 'secondary', compact: true, style: styles.button } as const;

  return (
    <>
      <Button
        icon="sun"
        label={t(date === today ? 'planning.decisions.today' : 'planning.decisions.doTomorrow')}
        onPress={() => onDecide({ type: 'plan', date })}
      />
      <View style={styles.row}>
        <Button
          {...secondaryProps}
          label={formatRelativeDay(nextDate)}
          onPress={() => onDecide({ type: 'plan', date: nextDate })}
        />
        <Button
          {...secondaryProps}
          label={t('planning.decisions.pickDay')}
          onPress={() => setIsDateSheetOpen(true)}
        />
      </View>
      <View style={styles.row}>
        <Button
          {...secondaryProps}
          label={t('planning.decisions.complete')}
          onPress={() => onDecide({ type: 'complete' })}
        />
        <Button
          {...secondaryProps}
          label={t(`planning.decisions.${dismissalType}`)}
          onPress={() => onDecide({ type: dismissalType })}
        />
      </View>
      <DateSheet
        visible={isDateSheetOpen}
        title={t('planning.decisions.pickDay')}
        value={null}
        minDate={date}
        onChange={(pickedDate) => onDecide({ type: 'plan', date: pickedDate })}
        onClose={() => setIsDateSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
