import {
  addDays,
  addMonths,
  createLocalDate,
  getDateParts,
  getDaysInMonth,
  getWeekday,
  getWeekStart,
  MONDAY,
  WORKDAYS,
  type LocalDate,
} from '../time';
import type { Period } from './vocabulary/calendar';

/** The longest gap between two leap years. */
const MAX_LEAP_GAP_YEARS = 8;

function addWorkdays(date: LocalDate, count: number): LocalDate {
  const workdayIndex = Math.min((getWeekday(date) + 6) % 7, WORKDAYS.length - 1) + count;
  const weekCount = Math.floor(workdayIndex / WORKDAYS.length);
  return addDays(getWeekStart(date, MONDAY), weekCount * 7 + (workdayIndex % WORKDAYS.length));
}

export function addPeriod(date: LocalDate, { unit, count }: Period): LocalDate {
  switch (unit) {
    case 'day':
      return addDays(date, count);
    case 'workday':
      return addWorkdays(date, count);
    case 'week':
      return addDays(date, count * 7);
    case 'month':
      return addMonths(date, count);
    case 'year':
      return addMonths(date, count * 12);
  }
}

/** Returns the first `weekday` on or after `fromDate`. */
export function findNextWeekday(fromDate: LocalDate, weekday: number): LocalDate {
  return addDays(fromDate, (weekday - getWeekday(fromDate) + 7) % 7);
}

/** Returns `weekday` in the Monday-based week that is `weekOffset` weeks after that of `date`. */
export function getDateInWeek(date: LocalDate, weekOffset: number, weekday: number): LocalDate {
  return addDays(getWeekStart(date, MONDAY), weekOffset * 7 + ((weekday + 6) % 7));
}

/** Returns `null` if the date does not exist. */
export function createValidDate(year: number, month: number, day: number): LocalDate | null {
  const isValid = month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(year, month);
  return isValid ? createLocalDate(year, month, day) : null;
}

/** Returns the first `day` of `month` on or after `fromDate`, or `null` if no year has one. */
export function findNextAnnualDate(
  fromDate: LocalDate,
  month: number,
  day: number,
): LocalDate | null {
  const { year } = getDateParts(fromDate);
  for (let yearOffset = 0; yearOffset <= MAX_LEAP_GAP_YEARS; yearOffset++) {
    const date = createValidDate(year + yearOffset, month, day);
    if (date && date >= fromDate) return date;
  }
  return null;
}

/** Returns the first date on or after `fromDate` whose day of the month is `day`, 1 to 31. */
export function findNextMonthDay(fromDate: LocalDate, day: number): LocalDate {
  const from = getDateParts(fromDate);
  const month = day < from.day ? from.month + 1 : from.month;
  return createLocalDate(
    from.year,
    day > getDaysInMonth(from.year, month) ? month + 1 : month,
    day,
  );
}

/** Returns the first day of the month, quarter or year that is `offset` after that of `date`. */
export function getPeriodStart(date: LocalDate, monthCount: number, offset: number): LocalDate {
  const { year, month } = getDateParts(date);
  return createLocalDate(year, month - ((month - 1) % monthCount) + offset * monthCount, 1);
}

export function getPeriodEnd(date: LocalDate, monthCount: number, offset: number): LocalDate {
  return addDays(getPeriodStart(date, monthCount, offset + 1), -1);
}
