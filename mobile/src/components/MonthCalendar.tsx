import { addMonths, createLocalDate, getDateParts, type LocalDate } from '@nowlane/core';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useFormatter } from '../i18n';
import { MonthHeader } from './MonthHeader';
import { PickerCell, type PickerCellVariant } from './PickerCell';

export type MonthCalendarProps = {
  value: LocalDate | null;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange: (date: LocalDate) => void;
};

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// `dayComponent` must keep its identity between renders, so it reads the selection from context.
const SelectionContext = createContext<MonthCalendarProps | null>(null);

function getMonthStart(date: LocalDate): LocalDate {
  const { year, month } = getDateParts(date);
  return createLocalDate(year, month, 1);
}

function CalendarDay({ date, state }: { date?: DateData; state?: string }): ReactNode {
  const { today, formatLongDate } = useFormatter();
  const selection = useContext(SelectionContext);
  if (!date || !selection) return null;

  const { dateString, day } = date;
  const { value, minDate = dateString, maxDate = dateString, onChange } = selection;

  function getVariant(): PickerCellVariant {
    if (dateString === value) return 'filled';
    if (dateString === today) return 'tinted';
    // The library reports the days of adjacent months as disabled.
    return state === 'disabled' ? 'muted' : 'default';
  }

  return (
    <PickerCell
      label={String(day)}
      aria-label={formatLongDate(dateString)}
      variant={getVariant()}
      selected={dateString === value}
      disabled={dateString < minDate || dateString > maxDate}
      onPress={() => onChange(dateString)}
    />
  );
}

/** `MonthHeader` replaces the library's header, which ignores the app's locale. */
function EmptyHeader(): null {
  return null;
}

/** Import `DatePicker` instead: it loads this module, and react-native-calendars, on demand. */
export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { value, minDate, maxDate } = props;
  const { today, weekStart } = useFormatter();
  const [month, setMonth] = useState(
    getMonthStart(value ?? (minDate && minDate > today ? minDate : today)),
  );
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value) setMonth(getMonthStart(value));
  }

  const nextMonth = addMonths(month, 1);
  return (
    <SelectionContext value={props}>
      <MonthHeader
        month={month}
        onPrevious={minDate && minDate >= month ? undefined : () => setMonth(addMonths(month, -1))}
        onNext={maxDate && maxDate < nextMonth ? undefined : () => setMonth(nextMonth)}
      />
      <Calendar
        initialDate={month}
        firstDay={weekStart}
        showSixWeeks
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </SelectionContext>
  );
}

const styles = StyleSheet.create({ calendar: { paddingLeft: 0, paddingRight: 0 } });
