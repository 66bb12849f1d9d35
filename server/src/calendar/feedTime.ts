import {
  createLocalDate,
  fromLocalDateTime,
  fromMinuteOfDay,
  isValidTimeZone,
  SECOND_MS,
  toEpochMs,
  type LocalDate,
} from '@nowlane/core';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';

/** A wall-clock time. `timeZone` is `null` if `time` carries its zone: UTC or a VTIMEZONE. */
export type FeedTime = { time: ICAL.Time; timeZone: string | null };

/** Outlook names zones as Windows does, and omits the VTIMEZONE of some. */
export function findTimeZone(name: unknown): string | null {
  if (typeof name !== 'string') return null;
  return isValidTimeZone(name) ? name : (findIana(name, '001')[0] ?? null);
}

/** A known zone name takes precedence over its VTIMEZONE, which often holds outdated rules. */
export function listFeedTimes(
  event: ICAL.Component,
  propertyName: string,
  defaultTimeZone: string,
): FeedTime[] {
  return event.getAllProperties(propertyName).flatMap((property) => {
    const namedZone = findTimeZone(property.getParameter('tzid'));
    return property.getValues().map((value: ICAL.Time | ICAL.Period) => {
      const time = value instanceof ICAL.Period ? value.start : value;
      if (time.zone === ICAL.Timezone.utcTimezone) return { time, timeZone: null };
      const isFloating = time.zone === ICAL.Timezone.localTimezone;
      return { time, timeZone: namedZone ?? (isFloating ? defaultTimeZone : null) };
    });
  });
}

export function getFeedDate({ time }: FeedTime): LocalDate {
  return createLocalDate(time.year, time.month, time.day);
}

export function getFeedEpochMs(feedTime: FeedTime): number {
  const { time, timeZone } = feedTime;
  if (!timeZone) return time.toUnixTime() * SECOND_MS;
  const localTime = fromMinuteOfDay(time.hour * 60 + time.minute);
  return (
    toEpochMs(fromLocalDateTime(getFeedDate(feedTime), localTime, timeZone)) +
    time.second * SECOND_MS
  );
}

/** Identifies an occurrence within its series, as EXDATE and RECURRENCE-ID do. */
export function getOccurrenceKey(feedTime: FeedTime): string {
  return feedTime.time.isDate ? getFeedDate(feedTime) : String(getFeedEpochMs(feedTime));
}
