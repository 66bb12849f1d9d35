import {
  listEventsInRange,
  type CachedCalendar,
  type CalendarEvent,
  type LocalDate,
  type ZoneContext,
} from '@nowlane/core';
import type { DeviceValue } from '../../store/deviceValues';

/** The connected calendars and their events, kept for offline use. */
export const CALENDAR_CACHE: DeviceValue<readonly CachedCalendar[]> = {
  key: 'calendarCache',
  defaultValue: [],
};

/** @param calendars The value of `CALENDAR_CACHE`. */
export function listCachedEvents(
  calendars: readonly CachedCalendar[],
  firstDate: LocalDate,
  lastDate: LocalDate,
  context: ZoneContext,
): CalendarEvent[] {
  const events = calendars.flatMap((calendar) => calendar.events);
  return listEventsInRange(events, { firstDate, lastDate }, context);
}
