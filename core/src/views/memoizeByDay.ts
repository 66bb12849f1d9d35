import type { AccountContext, ZoneContext } from '../rows';

export type DayContext = ZoneContext & Pick<AccountContext, 'today'>;

/** Keeps the result of `createValue`, such as a row index, until the logical day or its zone changes. */
export function memoizeByDay<T>(
  createValue: (context: DayContext) => T,
): (context: DayContext) => T {
  let entry: { key: string; value: T } | undefined;
  return ({ today, timeZone, settings }) => {
    const key = `${today} ${timeZone} ${settings.dayStartHour}`;
    if (entry?.key !== key) entry = { key, value: createValue({ today, timeZone, settings }) };
    return entry.value;
  };
}
