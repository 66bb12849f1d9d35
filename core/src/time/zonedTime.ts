import {
  addDays,
  fromEpochDay,
  fromMinuteOfDay,
  toEpochDay,
  toMinuteOfDay,
  type LocalDate,
  type LocalTime,
} from './calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './units';
import { getZoneOffsetMs } from './zoneOffset';

/** The output of `Date.prototype.toISOString`. Values compare correctly as strings. */
export type Instant = string;

/** A `Date`, an `Instant` or epoch milliseconds. */
export type InstantInput = Date | Instant | number;

export type LocalDateTime = { date: LocalDate; time: LocalTime };

export function toEpochMs(instant: InstantInput): number {
  return typeof instant === 'string' ? Date.parse(instant) : Number(instant);
}

export function toInstant(instant: InstantInput): Instant {
  return new Date(instant).toISOString();
}

function getWallClockMs(instant: InstantInput, timeZone: string): number {
  const epochMs = toEpochMs(instant);
  return epochMs + getZoneOffsetMs(epochMs, timeZone);
}

export function toLocalDateTime(instant: InstantInput, timeZone: string): LocalDateTime {
  const wallClockMs = getWallClockMs(instant, timeZone);
  const epochDay = Math.floor(wallClockMs / DAY_MS);
  const minuteOfDay = Math.floor((wallClockMs - epochDay * DAY_MS) / MINUTE_MS);
  return { date: fromEpochDay(epochDay), time: fromMinuteOfDay(minuteOfDay) };
}

/** A nonexistent `time` moves forward by the gap; an ambiguous `time` resolves to the first. */
export function fromLocalDateTime(date: LocalDate, time: LocalTime, timeZone: string): Instant {
  const wallClockMs = toEpochDay(date) * DAY_MS + toMinuteOfDay(time) * MINUTE_MS;
  const earlierOffsetMs = getZoneOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getZoneOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getZoneOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return toInstant(wallClockMs - (validOffsetMs ?? earlierOffsetMs));
}

/** The only definition of "today": a logical day runs from `dayStartHour` to `dayStartHour`. */
export function getLogicalDate(
  instant: InstantInput,
  timeZone: string,
  dayStartHour: number,
): LocalDate {
  return fromEpochDay(
    Math.floor((getWallClockMs(instant, timeZone) - dayStartHour * HOUR_MS) / DAY_MS),
  );
}

/** Returns the instant of `time` within the logical day `date`. */
export function fromLogicalDateTime(
  date: LocalDate,
  time: LocalTime,
  timeZone: string,
  dayStartHour: number,
): Instant {
  const isAfterMidnight = toMinuteOfDay(time) < dayStartHour * 60;
  return fromLocalDateTime(isAfterMidnight ? addDays(date, 1) : date, time, timeZone);
}

/** Returns the bounds of the logical day `date`; `endAt` is exclusive. */
export function getLogicalDayRange(
  date: LocalDate,
  timeZone: string,
  dayStartHour: number,
): { startAt: Instant; endAt: Instant } {
  const startTime = fromMinuteOfDay(dayStartHour * 60);
  return {
    startAt: fromLocalDateTime(date, startTime, timeZone),
    endAt: fromLocalDateTime(addDays(date, 1), startTime, timeZone),
  };
}
