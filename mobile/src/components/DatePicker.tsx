import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, ROW_PADDING } from '../theme';
import { LoadingState } from './LoadingState';
import type { MonthCalendarProps } from './MonthCalendar';

const WEEKDAY_ROW_HEIGHT = 23;

const MonthCalendar = lazy(async () => ({
  default: (await import('./MonthCalendar')).MonthCalendar,
}));

export function DatePicker(props: MonthCalendarProps): ReactNode {
  return (
    <View style={styles.picker}>
      <Suspense fallback={<LoadingState />}>
        <MonthCalendar {...props} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    // The title and six weeks, so that loading and paging never resize the enclosing sheet.
    minHeight: 7 * MIN_TOUCH_SIZE + WEEKDAY_ROW_HEIGHT,
    // Seven full touch targets need part of the screen padding at a width of 320.
    marginHorizontal: -ROW_PADDING,
  },
});
