// Calendar arithmetic uses UTC fields only, so no result depends on the host's time zone.
import { DAY_MS } from './units';

/** `YYYY-MM-DD`. Values compare correctly as strings. */
export type LocalDate = string;

/** `HH:mm`. Values compare correctly as strings. */
export type LocalTime = string;

/** `month` is 1 to 12. */
export type DateParts = { year: number; month: number; day: number };

export const MIN_DATE: LocalDate = '0001-01-01';
export const MAX_DATE: LocalDate = '9999-12-31';

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): LocalDate {
  const date = new Date(epochDay * DAY_MS);
  return `${padNumber(date.getUTCFullYear(), 4)}-${padNumber(date.getUTCMonth() + 1, 2)}-${padNumber(date.getUTCDate(), 2)}`;
}

/** A `month` or `day` outside its range carries into the next larger unit. */
export function createLocalDate(year: number, month: number, day: number): LocalDate {
  return fromEpochDay(Date.UTC(year, month - 1, day) / DAY_MS);
}

export function getDateParts(date: LocalDate): DateParts {
  return {
    year: Number(date.slice(0, -6)),
    month: Number(date.slice(-5, -3)),
    day: Number(date.slice(-2)),
  };
}

export function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const { year, month, day } = getDateParts(date);
  const targetMonth = month + monthCount;
  return createLocalDate(year, targetMonth, Math.min(day, getDaysInMonth(year, targetMonth)));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  return `${padNumber(Math.floor(minuteOfDay / 60), 2)}:${padNumber(minuteOfDay % 60, 2)}`;
}
