import { addDays, getLogicalDate, type Instant, type InstantInput, type LocalDate } from '../time';
import type { AccountContext } from './accountContext';
import type { RowIndex } from './rowIndex';
import type { Rows } from './rowTables';

/** The part of an `AccountContext` that converts between instants and dates. */
export type ZoneContext = Pick<AccountContext, 'timeZone' | 'settings'>;

/** Returns the logical date of `instant` for the account. */
export function getAccountDate(instant: InstantInput, context: ZoneContext): LocalDate {
  return getLogicalDate(instant, context.timeZone, context.settings.dayStartHour);
}

/** `firstDate` and `lastDate` are inclusive. */
export function isDateBetween(
  date: LocalDate | null,
  firstDate: LocalDate,
  lastDate: LocalDate,
): boolean {
  return date !== null && date >= firstDate && date <= lastDate;
}

/** An index key cannot depend on the account's time zone, so an instant's key is its UTC date. */
export function getDateKey(value: Instant | LocalDate): string {
  return value.slice(0, 10);
}

/**
 * Returns a superset of the rows in an inclusive logical date range, from an index that is keyed by
 * `getDateKey`: a UTC date differs from the logical date by at most one day.
 */
export function listDateCandidates<R>(
  index: RowIndex<R>,
  rows: Rows,
  firstDate: LocalDate,
  lastDate: LocalDate,
): R[] {
  const firstKey = addDays(firstDate, -1);
  const lastKey = addDays(lastDate, 1);
  const keys = index.getKeys(rows).filter((key) => isDateBetween(key, firstKey, lastKey));
  return Array.from(new Set(keys.flatMap((key) => index.getRows(rows, key))));
}
