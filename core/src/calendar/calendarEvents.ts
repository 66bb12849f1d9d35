import type { CalendarEvent, Integration } from '../model';
import { compareStrings, type ZoneContext } from '../rows';
import { getLogicalDayRange, type LocalDate } from '../time';
import { intersectsSpan, type TimeSpan } from './timeSpan';

export type TimedEvent = Extract<CalendarEvent, { isAllDay: false }>;

/** Logical dates; both are inclusive. */
export type CalendarRange = { firstDate: LocalDate; lastDate: LocalDate };

/** The result of reading one calendar. `events` is `null` if it could not be read. */
export type CalendarResult = { integration: Integration; events: readonly CalendarEvent[] | null };

export type CachedCalendar = { integration: Integration; events: readonly CalendarEvent[] };

export function getRangeSpan(
  { firstDate, lastDate }: CalendarRange,
  { timeZone, settings }: ZoneContext,
): TimeSpan {
  return {
    startAt: getLogicalDayRange(firstDate, timeZone, settings.dayStartHour).startAt,
    endAt: getLogicalDayRange(lastDate, timeZone, settings.dayStartHour).endAt,
  };
}

function createRangePredicate(
  range: CalendarRange,
  context: ZoneContext,
): (event: CalendarEvent) => boolean {
  const rangeSpan = getRangeSpan(range, context);
  return (event) =>
    event.isAllDay
      ? event.startDate <= range.lastDate && event.endDate > range.firstDate
      : intersectsSpan(event, rangeSpan);
}

function compareEvents(a: CalendarEvent, b: CalendarEvent): number {
  return (
    compareStrings(a.isAllDay ? '' : a.startAt, b.isAllDay ? '' : b.startAt) ||
    compareStrings(a.id, b.id)
  );
}

/** Returns the events that intersect `range`: all-day events first, then by start. */
export function listEventsInRange(
  events: readonly CalendarEvent[],
  range: CalendarRange,
  context: ZoneContext,
): CalendarEvent[] {
  return events.filter(createRangePredicate(range, context)).sort(compareEvents);
}

export function listEventsOnDate(
  events: readonly CalendarEvent[],
  date: LocalDate,
  context: ZoneContext,
): CalendarEvent[] {
  return listEventsInRange(events, { firstDate: date, lastDate: date }, context);
}

/** Whether the event takes time that cannot be planned. All-day and free events do not. */
export function isBlockingEvent(event: CalendarEvent): event is TimedEvent {
  return event.isBusy && !event.isAllDay;
}

/** Returns the calendars of `results`; one that could not be read keeps its events from `cache`. */
export function mergeCalendarResults(
  cache: readonly CachedCalendar[],
  results: readonly CalendarResult[],
): CachedCalendar[] {
  return results.map(({ integration, events }) => ({
    integration,
    events:
      events ?? cache.find((calendar) => calendar.integration.id === integration.id)?.events ?? [],
  }));
}
