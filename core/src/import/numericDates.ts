import type { SettingsFields } from '../model';
import { createLocalDate, getDateParts, type LocalDate } from '../time';
import type { AmbiguousDate } from './importPlan';

export type DateOrder = SettingsFields['dateOrder'];

type NumericDate = { text: string; first: number; second: number; year: number | null };

/** Without a year only a slash counts, because "9.30" and "9-11" are times. */
const NUMERIC_DATE_PATTERN =
  /(?<![\d:./-])(?:\d\d?([/.-])\d\d?\1(?:\d{4}|\d\d)|\d\d?\/\d\d?)(?![\d/])/;

export function expandYear(year: number): number {
  return year < 100 ? year + 2000 : year;
}

function findNumericDate(cell: string): NumericDate | null {
  const text = NUMERIC_DATE_PATTERN.exec(cell)?.[0];
  if (!text) return null;
  const [first = 0, second = 0, year] = text.split(/\D/).map(Number);
  return { text, first, second, year: year === undefined ? null : expandYear(year) };
}

/** Rewrites a day-first or month-first date that has a year as `Y-M-D`. */
export function reorderNumericDate(cell: string, dateOrder: DateOrder): string {
  const date = findNumericDate(cell);
  if (!date?.year) return cell;
  const { text, first, second, year } = date;
  return cell.replace(
    text,
    (dateOrder === 'dmy' ? [year, second, first] : [year, first, second]).join('-'),
  );
}

/**
 * A number above 12 proves the order for all `cells`. Without such proof, or with proof of both
 * orders, the first date that has two readings is returned for the user to decide.
 */
export function detectDateOrder(
  cells: readonly string[],
  today: LocalDate,
): { dateOrder: DateOrder; ambiguousDate: AmbiguousDate | null } {
  const dates = cells.flatMap((cell) => findNumericDate(cell) ?? []);
  const isDayFirst = dates.some(({ first, second }) => first > 12 && second <= 12);
  const isMonthFirst = dates.some(({ first, second }) => second > 12 && first <= 12);
  const dateOrder = isMonthFirst ? 'mdy' : 'dmy';
  const date = dates.find(({ first, second }) => first !== second && first <= 12 && second <= 12);
  if (!date || isDayFirst !== isMonthFirst) return { dateOrder, ambiguousDate: null };

  const { text, first, second } = date;
  const year = date.year ?? getDateParts(today).year;
  return {
    dateOrder,
    ambiguousDate: {
      text,
      dmy: createLocalDate(year, second, first),
      mdy: createLocalDate(year, first, second),
    },
  };
}
