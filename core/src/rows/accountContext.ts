import { DEFAULT_SETTINGS, type Change, type SettingsFields } from '../model';
import { getLogicalDate, type LocalDate } from '../time';
import { getRow, type Rows } from './rowTables';

/** The input of a query: the state of one account at one instant. */
export type AccountContext = {
  rows: Rows;
  userId: string;
  now: Date;
  timeZone: string;
  /** The logical date of `now`. */
  today: LocalDate;
  settings: SettingsFields;
};

export type ActionContext = AccountContext & { createId: () => string };

/** A user action: a pure function from the current rows to the changes of one mutation. */
export type Action = (context: ActionContext) => Change[];

export function createAccountContext(rows: Rows, userId: string, now: Date): AccountContext {
  const timeZone = getRow(rows, 'user', userId)?.timezone ?? 'UTC';
  const settings = getRow(rows, 'settings', userId) ?? DEFAULT_SETTINGS;
  return {
    rows,
    userId,
    now,
    timeZone,
    settings,
    today: getLogicalDate(now, timeZone, settings.dayStartHour),
  };
}
