import { getDateParts, getWeekday, type LocalDate } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { t, useFormatter } from '../../i18n';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../theme';
import { useGrid } from './grid/gridContext';
import { GridText } from './grid/GridText';

const MIN_INLINE_WIDTH = 72;

type DayHeadersProps = { dates: readonly LocalDate[]; onPress: (date: LocalDate) => void };

export function DayHeaders({ dates, onPress }: DayHeadersProps): ReactNode {
  const { colors } = useTheme();
  const { gutterWidth, columnWidth, scale } = useGrid();
  const { today, formatWeekday, formatMonth, formatLongDate } = useFormatter();
  const isStacked = columnWidth < MIN_INLINE_WIDTH * scale;

  return (
    <View style={[styles.row, { marginLeft: gutterWidth }]}>
      {dates.map((date) => {
        const { day, month } = getDateParts(date);
        const weekday = formatWeekday(getWeekday(date), 'short');
        const isToday = date === today;
        const color = isToday ? 'accent' : 'textSecondary';
        if (dates.length === 1) {
          return (
            <View key={date} style={styles.day}>
              <GridText variant="label" color={color}>
                {formatLongDate(date)}
              </GridText>
            </View>
          );
        }
        return (
          <Touchable
            key={date}
            aria-label={t('calendar.showDay', { weekday, day, month: formatMonth(month) })}
            feedback="highlight"
            style={[
              styles.day,
              isStacked && styles.stackedDay,
              isStacked && isToday && { backgroundColor: colors.accentBackground },
            ]}
            onPress={() => onPress(date)}
          >
            <GridText variant={isStacked ? 'small' : 'label'} color={color}>
              {weekday}
            </GridText>
            <GridText variant="label" color={isStacked && !isToday ? 'text' : color}>
              {day}
            </GridText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    marginRight: 2,
    borderRadius: RADII.input,
  },
  stackedDay: { flexDirection: 'column', marginBottom: SPACING.xs },
});
