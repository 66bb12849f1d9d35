import { addDays, countHabitDays, listDates } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useToday } from '../../store/hooks';
import { RADII, SPACING, useTheme } from '../../theme';
import { getDayAppearance } from './dayAppearance';
import type { HabitEntry } from './useHabits';

const WEEK_COUNT = 3;
const CELL_GAP = 6;

/** The last three weeks of a habit, read-only. */
export function HabitSummaryCard({ habit, history }: HabitEntry): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const weeks = Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    listDates(addDays(today, (weekIndex - WEEK_COUNT) * 7 + 1), 7).map((date) =>
      history.days.get(date),
    ),
  );
  const { doneCount, dueCount } = countHabitDays(weeks.flat());

  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <Text variant="button" numberOfLines={1} style={styles.title}>
          {habit.title}
        </Text>
        {dueCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('habits.doneOfDue', { doneCount, count: dueCount })}
          </Text>
        )}
      </View>
      {weeks.map((states, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {states.map((state, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              <View style={[styles.day, getDayAppearance(colors, state).style]} />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: CELL_GAP },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: CELL_GAP },
  title: { flex: 1 },
  week: { flexDirection: 'row', gap: CELL_GAP },
  cell: { flex: 1 },
  day: { height: 28, borderRadius: RADII.checkbox },
});
