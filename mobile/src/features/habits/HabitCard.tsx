import {
  addMonths,
  countDaysBetween,
  createLocalDate,
  getDateParts,
  getHabitProgress,
  getSeriesId,
  listDates,
  type HabitMark,
  type LocalDate,
} from '@nowlane/core';
import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ListRow } from '../../components/ListRow';
import { MonthHeader } from '../../components/MonthHeader';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { useRow } from '../../store/hooks';
import { playHaptic, ROW_PADDING, SPACING } from '../../theme';
import { describeRecurrence } from '../taskFields/describeRecurrence';
import { useOpenTask } from '../tasks/useOpenTask';
import { formatHabitProgress } from './formatHabitProgress';
import { HabitMonthGrid } from './HabitMonthGrid';
import type { HabitEntry } from './useHabits';
import { useSetHabitDay } from './useSetHabitDay';

const MARKS = ['done', 'skipped'] as const;

type StatisticProps = {
  name: 'currentStreak' | 'bestStreak' | 'completionRate';
  value: string | number;
  /** The month name in the label of `completionRate`. */
  month?: string;
};

function Statistic({ name, value, month = '' }: StatisticProps): ReactNode {
  return (
    <Card accessible variant="raised" testID={name} style={styles.statistic}>
      <Text variant="caption" color="textSecondary">
        {t(`habits.statistics.${name}`, { month })}
      </Text>
      <Text variant="heading">{value}</Text>
    </Card>
  );
}

/** A habit's statistics and its month grid, in which days can be corrected. */
export const HabitCard = memo(function HabitCard({ habit, history }: HabitEntry): ReactNode {
  const formatter = useFormatter();
  const openTask = useOpenTask();
  const setHabitDay = useSetHabitDay(habit);
  const rule = useRow('recurrence', habit.recurrenceId);
  const [monthOffset, setMonthOffset] = useRecyclingState(0, [getSeriesId(habit)]);
  const [selectedMark, setSelectedMark] = useRecyclingState<HabitMark>('done', [
    getSeriesId(habit),
  ]);
  const { year, month } = getDateParts(formatter.today);
  const firstDate = createLocalDate(year, month + monthOffset, 1);
  const dates = listDates(firstDate, countDaysBetween(firstDate, addMonths(firstDate, 1)));
  const progress = getHabitProgress(history, dates);
  const progressLabel = formatHabitProgress(progress);

  function toggleDay(date: LocalDate): void {
    const isCleared = date > formatter.today || history.days.get(date) === selectedMark;
    playHaptic('light');
    setHabitDay(date, isCleared ? null : selectedMark);
  }

  return (
    <Card padded={false} role="group" aria-label={habit.title} style={styles.card}>
      <ListRow
        title={habit.title}
        subtitle={rule && describeRecurrence(rule, formatter)}
        onPress={() => openTask(habit.id)}
      />
      <View style={styles.body}>
        <View style={styles.statistics}>
          <Statistic name="currentStreak" value={history.currentStreak} />
          <Statistic name="bestStreak" value={history.bestStreak} />
          <Statistic
            name="completionRate"
            month={formatter.formatMonth(getDateParts(firstDate).month, 'short')}
            value={formatter.formatPercent(progress.completionRate)}
          />
        </View>
        <MonthHeader
          month={firstDate}
          onPrevious={() => setMonthOffset(monthOffset - 1)}
          onNext={monthOffset < 0 ? () => setMonthOffset(monthOffset + 1) : undefined}
        />
        <HabitMonthGrid
          firstDate={firstDate}
          dates={dates}
          days={history.days}
          onPressDay={toggleDay}
        />
        <View style={styles.marks}>
          <View style={styles.hint}>
            {progressLabel ? <Text variant="label">{progressLabel}</Text> : null}
            <Text variant="caption" color="textSecondary">
              {t('habits.markAs')}
            </Text>
          </View>
          <ChipRow>
            {MARKS.map((mark) => (
              <Chip
                key={mark}
                label={t(`habits.states.${mark}`)}
                selected={mark === selectedMark}
                onPress={() => setSelectedMark(mark)}
              />
            ))}
          </ChipRow>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  body: { gap: SPACING.xs, paddingHorizontal: ROW_PADDING, paddingBottom: SPACING.sm },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  statistic: {
    flexGrow: 1,
    minWidth: '28%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  hint: { flex: 1, minWidth: 120 },
});
