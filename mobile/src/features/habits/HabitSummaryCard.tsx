import { addDays, getHabitProgress, listDates } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Dot } from '../../components/Dot';
import { Text } from '../../components/Text';
import { useToday } from '../../store/hooks';
import { RADII, SPACING, useTheme } from '../../theme';
import { getDayAppearance } from './dayAppearance';
import { formatHabitProgress } from './formatHabitProgress';
import type { HabitEntry } from './useHabits';

const WEEK_COUNT = 3;
const CELL_GAP = 6;

/** The last weeks of a habit, read-only. An unscheduled day is a dot, so it cannot look missed. */
export function HabitSummaryCard({ habit, history }: HabitEntry): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const [firstDate = today] = history.days.keys();
  const weeks = Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    listDates(addDays(today, (weekIndex - WEEK_COUNT) * 7 + 1), 7),
  ).filter((dates) => dates.some((date) => date >= firstDate || date === today));

  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <Text variant="button" numberOfLines={1} style={styles.title}>
          {habit.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatHabitProgress(getHabitProgress(history, weeks.flat()))}
        </Text>
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.cell}>
              <View style={[styles.day, getDayAppearance(colors, history.days.get(date)).style]}>
                {!history.days.has(date) && <Dot color={colors.border} size={6} />}
              </View>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: CELL_GAP },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginBottom: CELL_GAP,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  week: { flexDirection: 'row', gap: CELL_GAP },
  cell: { flex: 1 },
  day: { height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.checkbox },
});
