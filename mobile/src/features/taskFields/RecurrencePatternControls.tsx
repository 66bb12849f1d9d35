import {
  getFrequency,
  listMonthlyPatterns,
  listRuleWeekdays,
  MAX_RECURRENCE_INTERVAL,
  RECURRENCE_FREQUENCIES,
  setFrequency,
  toggleRuleWeekday,
  type RecurrenceRule,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { PickerCell } from '../../components/PickerCell';
import { SheetRow } from '../../components/SheetRow';
import { Stepper } from '../../components/Stepper';
import { t, useFormatter } from '../../i18n';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { describeInterval, describeMonthDays } from './describeRecurrence';

export type RuleControlProps = { rule: RecurrenceRule; onChange: (rule: RecurrenceRule) => void };

function WeekdayControl({ rule, onChange }: RuleControlProps): ReactNode {
  const { weekdays, formatWeekday } = useFormatter();
  const selectedWeekdays = listRuleWeekdays(rule);
  return (
    <View role="group" aria-label={t('recurrence.weekdays')} style={styles.weekdays}>
      {weekdays.map((weekday) => (
        <PickerCell
          key={weekday}
          label={formatWeekday(weekday, 'narrow')}
          aria-label={formatWeekday(weekday)}
          selected={selectedWeekdays.includes(weekday)}
          variant={selectedWeekdays.includes(weekday) ? 'filled' : 'default'}
          onPress={() => onChange(toggleRuleWeekday(rule, weekday))}
          style={styles.weekday}
        />
      ))}
    </View>
  );
}

function MonthDayControl({ rule, onChange }: RuleControlProps): ReactNode {
  const formatter = useFormatter();
  const rules = listMonthlyPatterns(rule.startDate).map((pattern) => ({ ...rule, ...pattern }));
  // `rule` replaces the equivalent pattern, or is appended if a phrase produced another one.
  const rulesByDays = new Map(
    [...rules, rule].map((option) => [describeMonthDays(option, formatter), option]),
  );
  return (
    <ChipRow>
      {[...rulesByDays].map(([days, option]) => (
        <Chip
          key={days}
          label={t('recurrence.monthlyPattern', { days })}
          selected={option === rule}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}

export function RecurrencePatternControls({ rule, onChange }: RuleControlProps): ReactNode {
  const selectedFrequency = getFrequency(rule);
  return (
    <View style={styles.controls}>
      <ChipRow scrollable>
        {RECURRENCE_FREQUENCIES.map((frequency) => (
          <Chip
            key={frequency}
            label={t(`recurrence.frequency.${frequency}`)}
            selected={frequency === selectedFrequency}
            onPress={() => onChange(setFrequency(rule, frequency))}
          />
        ))}
      </ChipRow>
      <SheetRow
        title={describeInterval(rule)}
        trailing={
          <Stepper
            label={t('recurrence.interval')}
            value={rule.interval}
            min={1}
            max={MAX_RECURRENCE_INTERVAL}
            onChange={(interval) => onChange({ ...rule, interval })}
          />
        }
      />
      {selectedFrequency === 'weekly' && <WeekdayControl rule={rule} onChange={onChange} />}
      {selectedFrequency === 'monthly' && <MonthDayControl rule={rule} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
  // Seven full touch targets need part of the screen padding at a width of 320.
  weekdays: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * MIN_TOUCH_SIZE,
  },
  weekday: { flex: 1 },
});
