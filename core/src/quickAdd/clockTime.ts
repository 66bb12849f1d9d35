import { MINUTES_PER_DAY } from '../time';
import type { ClockTime } from './grammar/phrase';
import type { DayPart } from './vocabulary/calendar';

export const HALF_DAY_MIN = MINUTES_PER_DAY / 2;

/** Without a day part, 7 to 11 is am and 12 to 6 is pm. */
const DEFAULT_FIRST_HOUR = 7;

/** Returns minutes from the start of the day; "1 at night" is on the next day, at 25 hours. */
export function resolveClockTime(
  { minuteOfDay, isAmbiguous }: ClockTime,
  dayPart?: DayPart,
): number {
  const firstMinute = (dayPart?.firstHour ?? DEFAULT_FIRST_HOUR) * 60;
  if (isAmbiguous)
    return firstMinute + ((minuteOfDay - firstMinute + MINUTES_PER_DAY) % HALF_DAY_MIN);
  const isAfterMidnight = minuteOfDay < firstMinute - HALF_DAY_MIN;
  return isAfterMidnight ? minuteOfDay + MINUTES_PER_DAY : minuteOfDay;
}

/** Returns the start and length of the shortest range that both bounds allow. */
export function resolveTimeRange(
  start: ClockTime,
  end: ClockTime,
): { time: ClockTime; rangeMin: number } | null {
  const cycleMin = start.isAmbiguous || end.isAmbiguous ? HALF_DAY_MIN : MINUTES_PER_DAY;
  const rangeMin = (end.minuteOfDay - start.minuteOfDay + MINUTES_PER_DAY) % cycleMin;
  if (rangeMin === 0) return null;
  if (end.isAmbiguous) return { time: start, rangeMin };
  const minuteOfDay = (end.minuteOfDay - rangeMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return { time: { minuteOfDay, isAmbiguous: false }, rangeMin };
}
