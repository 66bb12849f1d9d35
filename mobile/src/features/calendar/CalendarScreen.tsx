import { addDays, getWeekStart, type LocalDate } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { t, useFormatter } from '../../i18n';
import { useDeviceValue } from '../../store/hooks';
import { useQuickAddDefaults } from '../quickAdd/useQuickAdd';
import { CalendarGrid } from './CalendarGrid';
import { CalendarNotice } from './CalendarNotice';
import { CalendarOptions } from './CalendarOptions';
import { CALENDAR_PREFERENCES, PERIOD_DAY_COUNTS, type Period } from './calendarPreferences';
import { PeriodBar } from './PeriodBar';
import type { TimeGridHandle } from './TimeGrid';

export function CalendarScreen(): ReactNode {
  const navigation = useNavigation();
  const { today, weekStart, formatMonthYear } = useFormatter();
  const [preferences, setPreferences] = useDeviceValue(CALENDAR_PREFERENCES);
  // `null` follows the current day when it rolls over.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const gridRef = useRef<TimeGridHandle>(null);
  const { period } = preferences;
  const date = selectedDate ?? today;
  const dayCount = PERIOD_DAY_COUNTS[period];
  const firstDate = period === 'week' ? getWeekStart(date, weekStart) : date;
  useQuickAddDefaults(
    useMemo(() => (period === 'day' ? { plannedDate: date } : {}), [period, date]),
  );

  function setPeriod(nextPeriod: Period): void {
    setPreferences({ ...preferences, period: nextPeriod });
  }

  function stepPeriod(direction: -1 | 1): void {
    setSelectedDate(addDays(date, direction * dayCount));
  }

  function showToday(): void {
    setSelectedDate(null);
    gridRef.current?.scrollToInstant(Date.now());
  }

  function showDay(nextDate: LocalDate): void {
    setSelectedDate(nextDate);
    setPeriod('day');
  }

  const header = (
    <>
      <ScreenHeader
        eyebrow={formatMonthYear(date)}
        title={t('navigation.Calendar')}
        actions={
          <>
            <IconButton
              icon="zap"
              label={t('planning.title')}
              onPress={() => navigation.navigate('PlanDay')}
            />
            <CalendarOptions date={date} onChangeDate={setSelectedDate} />
          </>
        }
      />
      <CalendarNotice firstDate={firstDate} lastDate={addDays(firstDate, dayCount - 1)} />
      <PeriodBar
        period={period}
        onChangePeriod={setPeriod}
        onStep={stepPeriod}
        onToday={showToday}
      />
    </>
  );

  return (
    <Screen header={header} scrollable={false} padded={false} fullWidth>
      <CalendarGrid
        ref={gridRef}
        firstDate={firstDate}
        dayCount={dayCount}
        onSwipe={stepPeriod}
        onPressDate={showDay}
      />
    </Screen>
  );
}
