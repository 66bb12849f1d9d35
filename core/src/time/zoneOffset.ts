// Offsets come from Intl directly: date-fns-tz 3.2 returns host-dependent values within a day of a
// daylight-saving transition.
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { MINUTE_MS, WEEK_MS } from './units';

/** The offsets during one week, which contains at most one transition. */
type WeekOffsets = { beforeMs: number; afterMs: number; transitionMs: number };
type ZoneCache = { formatter: Intl.DateTimeFormat; weeks: Map<number, WeekOffsets> };

const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (!cache) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    cache = { formatter, weeks: new Map() };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

function readOffsetMs(formatter: Intl.DateTimeFormat, epochMs: number): number {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = formatter
    .format(epochMs)
    .split(/\D+/)
    .map(Number);
  return Date.UTC(year, month - 1, day, hour, minute) - epochMs;
}

function readWeekOffsets(formatter: Intl.DateTimeFormat, weekIndex: number): WeekOffsets {
  let lowMs = weekIndex * WEEK_MS;
  let highMs = lowMs + WEEK_MS;
  const beforeMs = readOffsetMs(formatter, lowMs);
  const afterMs = readOffsetMs(formatter, highMs);
  while (beforeMs !== afterMs && highMs - lowMs > MINUTE_MS) {
    const middleMs = Math.floor((lowMs + highMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffsetMs(formatter, middleMs) === beforeMs) lowMs = middleMs;
    else highMs = middleMs;
  }
  return { beforeMs, afterMs, transitionMs: highMs };
}

/** Returns wall-clock time minus UTC in `timeZone` at `epochMs`. */
export function getZoneOffsetMs(epochMs: number, timeZone: string): number {
  const { formatter, weeks } = getZoneCache(timeZone);
  const weekIndex = Math.floor(epochMs / WEEK_MS);
  let week = weeks.get(weekIndex);
  if (!week) {
    week = readWeekOffsets(formatter, weekIndex);
    weeks.set(weekIndex, week);
  }
  return epochMs < week.transitionMs ? week.beforeMs : week.afterMs;
}

/** Accepts IANA names and rejects fixed offsets such as `+02:00`. */
export function isValidTimeZone(timeZone: string): boolean {
  // date-fns-tz caches zones in a plain object, and throws for a name such as "constructor".
  if (timeZone in Object.prototype) return false;
  return /^[A-Za-z][\w+\-/]{1,63}$/.test(timeZone) && !Number.isNaN(getTimezoneOffset(timeZone));
}

/** Whether two zones, such as a name and its alias, have equal offsets in each season from `epochMs`. */
export function areZonesEquivalent(
  firstZone: string,
  secondZone: string,
  epochMs: number,
): boolean {
  return [0, 13, 26, 39].every((weekCount) => {
    const sampleMs = epochMs + weekCount * WEEK_MS;
    return getZoneOffsetMs(sampleMs, firstZone) === getZoneOffsetMs(sampleMs, secondZone);
  });
}
