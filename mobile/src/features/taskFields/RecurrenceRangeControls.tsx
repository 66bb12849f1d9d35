import { getRuleEndDate, setRuleEndDate } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { DateSheet } from '../../components/DateSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeSheet } from '../../components/TimeSheet';
import { t, useFormatter } from '../../i18n';
import type { RuleControlProps } from './RecurrencePatternControls';

export function RecurrenceRangeControls({ rule, onChange }: RuleControlProps): ReactNode {
  const { today, formatShortDate, formatTime } = useFormatter();
  const [picker, setPicker] = useState<'startDate' | 'time' | 'endDate' | null>(null);
  const endDate = getRuleEndDate(rule);

  function closePicker(): void {
    setPicker(null);
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={t('recurrence.startDate')}
          value={formatShortDate(rule.startDate)}
          onPress={() => setPicker('startDate')}
        />
        <ListRow
          title={t('recurrence.time')}
          value={rule.time ? formatTime(rule.time) : t('recurrence.anyTime')}
          onPress={() => setPicker('time')}
        />
        <ListRow
          title={t('recurrence.endDate')}
          value={endDate ? formatShortDate(endDate) : t('recurrence.never')}
          onPress={() => setPicker('endDate')}
        />
        <SwitchRow
          title={t('recurrence.fromCompletion')}
          subtitle={t('recurrence.fromCompletionHint')}
          value={rule.fromCompletion}
          onChange={(fromCompletion) => onChange({ ...rule, fromCompletion })}
        />
      </ListCard>
      <DateSheet
        visible={picker === 'startDate'}
        title={t('recurrence.startDate')}
        value={rule.startDate}
        onChange={(startDate) => onChange({ ...rule, startDate })}
        onClose={closePicker}
      />
      <TimeSheet
        visible={picker === 'time'}
        title={t('recurrence.time')}
        value={rule.time}
        onChange={(time) => onChange({ ...rule, time })}
        onClear={() => onChange({ ...rule, time: null })}
        onClose={closePicker}
      />
      <DateSheet
        visible={picker === 'endDate'}
        title={t('recurrence.endDate')}
        value={endDate}
        presets={[]}
        minDate={rule.startDate > today ? rule.startDate : today}
        onChange={(date) => onChange(setRuleEndDate(rule, date))}
        onClear={() => onChange(setRuleEndDate(rule, null))}
        onClose={closePicker}
      />
    </>
  );
}
