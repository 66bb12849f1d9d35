import {
  addDays,
  DAY_MS,
  deriveId,
  getRangeSpan,
  LIMITS,
  listEventsInRange,
  sanitizeText,
  SECOND_MS,
  toEpochMs,
  toInstant,
  type CalendarEvent,
} from '@nowlane/core';
import ICAL from 'ical.js';
import type { CalendarContent, CalendarQuery } from './calendarProvider';
import { listEventStarts, MAX_EVENT_COUNT, type ExpansionBounds } from './feedSeries';
import {
  findTimeZone,
  getFeedDate,
  getFeedEpochMs,
  getOccurrenceKey,
  listFeedTimes,
  type FeedTime,
} from './feedTime';

const USED_LINE_PATTERN =
  /^(BEGIN|END|UID|SUMMARY|STATUS|TRANSP|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TZ\w+|X-WR-\w+|X-MICROSOFT-CDO-\w+)[:;]/i;

const SERIES_PROPERTIES = ['rrule', 'rdate', 'recurrence-id'];

// Accepts a date that lacks its VALUE=DATE parameter.
ICAL.design.strict = false;

export type FeedParseRequest = CalendarQuery & { text: string };

/** A failure is a value because an error loses its class on the way out of a worker thread. */
export type FeedParseResult =
  CalendarContent | { errorCode: 'CALENDAR_INVALID' | 'CALENDAR_TOO_LARGE' };

type Expansion = ExpansionBounds & {
  /** The recurring components and their exceptions. */
  seriesByUid: Map<string, ICAL.Component[]>;
};

function getText(component: ICAL.Component, propertyName: string, maxLength?: number): string {
  return sanitizeText(
    String(component.getFirstPropertyValue(propertyName) ?? '')
      .trim()
      .slice(0, maxLength),
  );
}

function getDurationMs(event: ICAL.Component, start: FeedTime, defaultTimeZone: string): number {
  const [end] = listFeedTimes(event, 'dtend', defaultTimeZone);
  if (end) return Math.max(0, getFeedEpochMs(end) - getFeedEpochMs(start));
  const duration = event.getFirstPropertyValue('duration');
  return duration instanceof ICAL.Duration ? Math.max(0, duration.toSeconds() * SECOND_MS) : 0;
}

/** Returns a superset of the event's occurrences within the expansion's bounds. */
function expandEvent(event: ICAL.Component, expansion: Expansion): CalendarEvent[] {
  const [first] = listFeedTimes(event, 'dtstart', expansion.defaultTimeZone);
  if (!first || getText(event, 'status').toUpperCase() === 'CANCELLED') return [];
  const durationMs = getDurationMs(event, first, expansion.defaultTimeZone);
  // The extra days cover all-day events, whose dates belong to no zone.
  const startMs = expansion.startMs - durationMs - 2 * DAY_MS;
  const endMs = expansion.endMs + DAY_MS;
  const series = expansion.seriesByUid.get(getText(event, 'uid')) ?? [];
  const starts = listEventStarts(event, first, series, { ...expansion, startMs, endMs });
  const title = getText(event, 'summary', LIMITS.titleLength);
  const isAllDay = first.time.isDate || getText(event, 'x-microsoft-cdo-alldayevent') === 'TRUE';
  const isBusy =
    getText(event, 'transp').toUpperCase() !== 'TRANSPARENT' &&
    getText(event, 'x-microsoft-cdo-busystatus') !== 'FREE';

  return starts.flatMap((start): CalendarEvent[] => {
    const epochMs = getFeedEpochMs(start);
    if (epochMs < startMs || epochMs >= endMs) return [];
    const id = deriveId(getText(event, 'uid') || title, getOccurrenceKey(start));
    if (!isAllDay) {
      return [
        {
          id,
          title,
          isBusy,
          isAllDay,
          startAt: toInstant(epochMs),
          endAt: toInstant(epochMs + durationMs),
        },
      ];
    }
    const startDate = getFeedDate(start);
    const endDate = addDays(startDate, Math.max(1, Math.round(durationMs / DAY_MS)));
    return [{ id, title, isBusy, isAllDay, startDate, endDate }];
  });
}

/** One malformed event must not hide the rest of a calendar. ical.js throws when a value is read. */
function expandEventIfValid(event: ICAL.Component, expansion: Expansion): CalendarEvent[] {
  try {
    return expandEvent(event, expansion);
  } catch {
    return [];
  }
}

/** Drops unused properties first: they are most of a feed, and iCloud writes invalid ones. */
function parseCalendar(text: string): ICAL.Component | null {
  const lines = text
    .trim()
    .split(/\r?\n(?![ \t])/)
    .filter((line) => USED_LINE_PATTERN.test(line));
  try {
    const calendar = ICAL.Component.fromString(lines.join('\n'));
    return calendar.name === 'vcalendar' ? calendar : null;
  } catch {
    return null;
  }
}

/** Has no bound on its running time: ical.js never returns from some rules. Run it in a worker. */
export function parseFeed({ text, range, zone }: FeedParseRequest): FeedParseResult {
  const calendar = parseCalendar(text);
  if (!calendar) return { errorCode: 'CALENDAR_INVALID' };
  const components = calendar.getAllSubcomponents('vevent');
  const { startAt, endAt } = getRangeSpan(range, zone);
  const expansion: Expansion = {
    defaultTimeZone: findTimeZone(getText(calendar, 'x-wr-timezone')) ?? zone.timeZone,
    startMs: toEpochMs(startAt),
    endMs: toEpochMs(endAt),
    seriesByUid: new Map(),
  };
  for (const component of components) {
    if (!SERIES_PROPERTIES.some((name) => component.hasProperty(name))) continue;
    const uid = getText(component, 'uid');
    expansion.seriesByUid.set(uid, [...(expansion.seriesByUid.get(uid) ?? []), component]);
  }

  const eventsById = new Map<string, CalendarEvent>();
  for (const component of components) {
    for (const event of expandEventIfValid(component, expansion)) eventsById.set(event.id, event);
    if (eventsById.size > MAX_EVENT_COUNT) return { errorCode: 'CALENDAR_TOO_LARGE' };
  }
  return {
    // ical.js leaves the escapes in the value of a non-standard property.
    name: getText(calendar, 'x-wr-calname', LIMITS.nameLength).replace(/\\(.)/g, '$1') || null,
    events: listEventsInRange([...eventsById.values()], range, zone),
  };
}
