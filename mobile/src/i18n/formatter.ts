import {
  addDays,
  countDaysBetween,
  createLocalDate,
  getDateParts,
  HOUR_MS,
  MINUTE_MS,
  toEpochMs,
  toLocalDateTime,
  toMinuteOfDay,
  type InstantInput,
  type LocalDate,
  type LocalTime,
  type SettingsFields,
} from '@nowlane/core';
import { formatPattern, isLocale24Hour, type DatePattern } from './datePatterns';
import { t } from './i18n';
import {
  formatDuration,
  formatList,
  formatLongDuration,
  formatOrdinal,
  formatPercent,
  formatTimer,
} from './textFormats';

export type FormatterOptions = {
  locale: string;
  timeZone: string;
  clockFormat: SettingsFields['clockFormat'];
  /** 0 for Sunday to 6 for Saturday. */
  weekStart: number;
  today: LocalDate;
};

type NameWidth = 'long' | 'short' | 'narrow';
type Direction = 'future' | 'past';
type TimeInput = LocalTime | InstantInput;

/** Every date format includes the year when it differs from the year of `today`. */
export type Formatter = Omit<FormatterOptions, 'clockFormat'> & {
  is24Hour: boolean;
  /** Weekday numbers in display order, starting at `weekStart`. */
  weekdays: readonly number[];
  /** "14:30" or "2:30 PM" */
  formatTime: (time: TimeInput) => string;
  /** "09:40–10:45" */
  formatTimeRange: (start: TimeInput, end: TimeInput) => string;
  /** "14:00" or "2 PM" */
  formatHour: (hour: number) => string;
  /** "15 Mar" */
  formatDayMonth: (date: LocalDate) => string;
  /** "15 Mar", in any year. */
  formatAxisDate: (date: LocalDate) => string;
  /** "Mon 15 Mar" */
  formatShortDate: (date: LocalDate) => string;
  /** "Monday, 15 March" */
  formatLongDate: (date: LocalDate) => string;
  /**
   * "Yesterday", "Today", "Tomorrow", "Monday" or "Mon 15 Mar". A bare weekday name is used for six
   * days in `direction` only (the future by default), so that it never names two dates.
   */
  formatRelativeDay: (date: LocalDate, direction?: Direction) => string;
  /** "Today 09:40" or "Fri 19 Mar, 17:00" */
  formatDateTime: (instant: InstantInput) => string;
  /** "March 2027" */
  formatMonthYear: (date: LocalDate) => string;
  /** `month` is 1 to 12. */
  formatMonth: (month: number, width?: NameWidth) => string;
  /** `weekday` is 0 for Sunday to 6 for Saturday. */
  formatWeekday: (weekday: number, width?: NameWidth) => string;
  formatDuration: typeof formatDuration;
  formatLongDuration: typeof formatLongDuration;
  formatTimer: typeof formatTimer;
  formatList: typeof formatList;
  formatOrdinal: typeof formatOrdinal;
  formatPercent: typeof formatPercent;
};

const REFERENCE_SUNDAY = '2023-01-01';
const LOCAL_TIME_LENGTH = 'HH:mm'.length;

export function createFormatter({ clockFormat, ...options }: FormatterOptions): Formatter {
  const { locale, timeZone, weekStart, today } = options;
  const is24Hour = clockFormat === 'system' ? isLocale24Hour(locale) : clockFormat === '24h';
  const currentYear = getDateParts(today).year;

  function formatDate(pattern: DatePattern, date: LocalDate): string {
    return formatPattern(locale, pattern, toEpochMs(date));
  }

  function formatTime(input: TimeInput): string {
    const isLocalTime = typeof input === 'string' && input.length === LOCAL_TIME_LENGTH;
    const time = isLocalTime ? input : toLocalDateTime(input, timeZone).time;
    return formatPattern(locale, is24Hour ? 'time24' : 'time12', toMinuteOfDay(time) * MINUTE_MS);
  }

  function formatDayMonth(date: LocalDate, width: 'long' | 'short'): string {
    const isCurrentYear = getDateParts(date).year === currentYear;
    return formatDate(isCurrentYear ? `${width}DayMonth` : `${width}DayMonthYear`, date);
  }

  function formatFullDate(date: LocalDate, width: 'long' | 'short'): string {
    return t(`format.${width}Date`, {
      weekday: formatDate(`${width}Weekday`, date),
      date: formatDayMonth(date, width),
    });
  }

  function getDayName(date: LocalDate, direction: Direction = 'future'): string | null {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === -1) return t('format.yesterday');
    if (dayOffset === 0) return t('format.today');
    if (dayOffset === 1) return t('format.tomorrow');
    const distance = direction === 'past' ? -dayOffset : dayOffset;
    return distance > 1 && distance < 7 ? formatDate('longWeekday', date) : null;
  }

  function formatDateTime(instant: InstantInput): string {
    const local = toLocalDateTime(instant, timeZone);
    const day = getDayName(local.date);
    const time = formatTime(local.time);
    return day
      ? t('format.dayWithTime', { day, time })
      : t('format.dateWithTime', { date: formatFullDate(local.date, 'short'), time });
  }

  return {
    ...options,
    is24Hour,
    weekdays: Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7),
    formatTime,
    formatTimeRange: (start, end) =>
      t('format.range', { start: formatTime(start), end: formatTime(end) }),
    formatHour: (hour) => formatPattern(locale, is24Hour ? 'time24' : 'hour12', hour * HOUR_MS),
    formatDayMonth: (date) => formatDayMonth(date, 'short'),
    formatAxisDate: (date) => formatDate('shortDayMonth', date),
    formatShortDate: (date) => formatFullDate(date, 'short'),
    formatLongDate: (date) => formatFullDate(date, 'long'),
    formatRelativeDay: (date, direction) =>
      getDayName(date, direction) ?? formatFullDate(date, 'short'),
    formatDateTime,
    formatMonthYear: (date) => formatDate('monthYear', date),
    formatMonth: (month, width = 'long') =>
      formatDate(`${width}Month`, createLocalDate(currentYear, month, 1)),
    formatWeekday: (weekday, width = 'long') =>
      formatDate(`${width}Weekday`, addDays(REFERENCE_SUNDAY, weekday)),
    formatDuration,
    formatLongDuration,
    formatTimer,
    formatList,
    formatOrdinal,
    formatPercent,
  };
}
