import { countDaysBetween, getWeekStart, type HabitHistory, type LocalDate } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t, useFormatter } from '../../i18n';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { getDayAppearance } from './dayAppearance';

type HabitMonthGridProps = {
  /** The first day of the month. */
  firstDate: LocalDate;
  /** Every day of the month. */
  dates: readonly LocalDate[];
  days: HabitHistory['days'];
  onPressDay: (date: LocalDate) => void;
};

export function HabitMonthGrid({
  firstDate,
  dates,
  days,
  onPressDay,
}: HabitMonthGridProps): ReactNode {
  const { colors } = useTheme();
  const { today, weekStart, formatLongDate } = useFormatter();
  const leadingCellCount = countDaysBetween(getWeekStart(firstDate, weekStart), firstDate);
  const cells = [...Array<null>(leadingCellCount).fill(null), ...dates];

  function renderCell(index: number): ReactNode {
    const date = cells[index];
    if (!date) return <View key={index} style={styles.cell} />;
    const state = days.get(date);
    const { style, textColor } = getDayAppearance(colors, state);
    const isFuture = date > today && !state;
    return (
      <Touchable
        key={index}
        aria-label={
          isFuture
            ? formatLongDate(date)
            : t('habits.day', {
                date: formatLongDate(date),
                state: t(`habits.states.${state ?? 'unscheduled'}`),
              })
        }
        disabled={isFuture || state === 'doneByMember'}
        onPress={() => onPressDay(date)}
        style={styles.cell}
      >
        <View style={[styles.day, style]}>
          <Text
            variant="label"
            weight={date === today ? 'bold' : undefined}
            color={textColor}
            maxFontSizeMultiplier={1.4}
          >
            {index - leadingCellCount + 1}
          </Text>
          {date === today && (
            <View style={[styles.todayMarker, { backgroundColor: colors[textColor] }]} />
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      {Array.from({ length: Math.ceil(cells.length / 7) }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {Array.from({ length: 7 }, (_, dayIndex) => renderCell(weekIndex * 7 + dayIndex))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, padding: 3, borderRadius: 13 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  todayMarker: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: 2 },
});
