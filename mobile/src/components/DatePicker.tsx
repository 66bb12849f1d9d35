import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { MIN_TOUCH_SIZE, ROW_PADDING } from '../theme';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import type { MonthCalendarProps } from './MonthCalendar';

const WEEKDAY_ROW_HEIGHT = 23;

// Not `React.lazy`: it caches a rejected import, so a picker opened offline could never recover.
let MonthCalendar: ComponentType<MonthCalendarProps> | null = null;

/**
 * Loads the calendar's bundle and resolves to whether that succeeded. Call it after start-up, so
 * that the browser has the bundle before it goes offline.
 */
export async function preloadDatePicker(): Promise<boolean> {
  try {
    MonthCalendar ??= (await import('./MonthCalendar')).MonthCalendar;
    return true;
  } catch {
    return false;
  }
}

export function DatePicker(props: MonthCalendarProps): ReactNode {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    MonthCalendar ? 'loaded' : 'loading',
  );

  useEffect(() => {
    if (status !== 'loading') return;
    void preloadDatePicker().then((isLoaded) => setStatus(isLoaded ? 'loaded' : 'failed'));
  }, [status]);

  return (
    <View style={styles.picker}>
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && (
        <ErrorState
          message={t('pickers.calendarUnavailable')}
          onRetry={() => setStatus('loading')}
        />
      )}
      {status === 'loaded' && MonthCalendar && <MonthCalendar {...props} />}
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
