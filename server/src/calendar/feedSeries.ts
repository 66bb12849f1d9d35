// The start times of a recurring event and its exceptions.
import { DAY_MS, SECOND_MS } from '@nowlane/core';
import ICAL from 'ical.js';
import {
  getFeedDate,
  getFeedEpochMs,
  getOccurrenceKey,
  listFeedTimes,
  type FeedTime,
} from './feedTime';

export const MAX_EVENT_COUNT = 2_000;

export type ExpansionBounds = { defaultTimeZone: string; startMs: number; endMs: number };

/** Returns the starts that `rule` yields from `startMs` to before `endMs`, up to one too many. */
function listRuleStarts(
  rule: ICAL.Recur,
  first: FeedTime,
  { startMs, endMs, defaultTimeZone }: ExpansionBounds,
): FeedTime[] {
  // ical.js would compare UNTIL with a time whose zone may be unregistered.
  const unboundedRule = rule.clone();
  unboundedRule.until = null;
  const { until } = rule;
  const untilZone =
    until?.zone === ICAL.Timezone.utcTimezone ? null : (first.timeZone ?? defaultTimeZone);
  const untilMs = until
    ? getFeedEpochMs({ time: until, timeZone: untilZone }) + (until.isDate ? DAY_MS - 1 : 0)
    : Infinity;
  if (untilMs < startMs) return [];

  const starts: FeedTime[] = [];
  const iterator = unboundedRule.iterator(first.time);
  for (
    let time = iterator.next();
    time && starts.length <= MAX_EVENT_COUNT;
    time = iterator.next()
  ) {
    const epochMs = getFeedEpochMs({ ...first, time });
    if (epochMs >= endMs || epochMs > untilMs) break;
    if (epochMs >= startMs) starts.push({ ...first, time: time.clone() });
  }
  return starts;
}

/** Returns the starts of `master` that neither an EXDATE nor an exception in `series` names. */
function listMasterStarts(
  master: ICAL.Component,
  series: readonly ICAL.Component[],
  bounds: ExpansionBounds,
): FeedTime[] {
  const [first] = listFeedTimes(master, 'dtstart', bounds.defaultTimeZone);
  if (!first) return [];
  const timeZone = first.timeZone ?? bounds.defaultTimeZone;
  const exclusions = [
    ...listFeedTimes(master, 'exdate', timeZone),
    ...series.flatMap((event) => listFeedTimes(event, 'recurrence-id', timeZone)),
  ];
  // Outlook excludes an occurrence of an all-day series by its local midnight.
  const excludedKeys = new Set(exclusions.map(first.time.isDate ? getFeedDate : getOccurrenceKey));
  const rule = master.getFirstPropertyValue('rrule');
  return [
    first,
    ...listFeedTimes(master, 'rdate', timeZone),
    ...(rule instanceof ICAL.Recur ? listRuleStarts(rule, first, bounds) : []),
  ].filter(
    (start) => !excludedKeys.has(getOccurrenceKey(start)) && !excludedKeys.has(getFeedDate(start)),
  );
}

function isRangeException(event: ICAL.Component): boolean {
  return event.getFirstProperty('recurrence-id')?.getParameter('range') === 'THISANDFUTURE';
}

/** Within one zone the shift is in wall-clock time, which a daylight-saving change does not alter. */
function getShift(original: FeedTime, moved: FeedTime): ICAL.Duration {
  return original.timeZone === moved.timeZone && original.time.zone === moved.time.zone
    ? moved.time.subtractDate(original.time)
    : ICAL.Duration.fromSeconds((getFeedEpochMs(moved) - getFeedEpochMs(original)) / SECOND_MS);
}

function shiftTime(start: FeedTime, shift: ICAL.Duration): FeedTime {
  const time = start.time.clone();
  time.addDuration(shift);
  return { ...start, time };
}

/**
 * Returns the starts of the occurrences that `event` describes. An exception with
 * RANGE=THISANDFUTURE describes and shifts those up to the next such exception.
 *
 * @param series The recurring component and the exceptions with the UID of `event`.
 */
export function listEventStarts(
  event: ICAL.Component,
  first: FeedTime,
  series: readonly ICAL.Component[],
  bounds: ExpansionBounds,
): FeedTime[] {
  const timeZone = first.timeZone ?? bounds.defaultTimeZone;

  function filterToRange(starts: FeedTime[], rangeStartMs: number): FeedTime[] {
    const rangeEndMs = Math.min(
      ...series
        .filter(isRangeException)
        .flatMap((exception) => listFeedTimes(exception, 'recurrence-id', timeZone))
        .map(getFeedEpochMs)
        .filter((epochMs) => epochMs > rangeStartMs),
    );
    return starts.filter((start) => {
      const epochMs = getFeedEpochMs(start);
      return epochMs > rangeStartMs && epochMs < rangeEndMs;
    });
  }

  const [original] = listFeedTimes(event, 'recurrence-id', timeZone);
  if (!original) return filterToRange(listMasterStarts(event, series, bounds), -Infinity);
  const master = series.find((component) => !component.hasProperty('recurrence-id'));
  if (!master || !isRangeException(event)) return [first];

  const shift = getShift(original, first);
  const shiftMs = shift.toSeconds() * SECOND_MS;
  const starts = listMasterStarts(master, series, {
    ...bounds,
    startMs: bounds.startMs - shiftMs,
    endMs: bounds.endMs - shiftMs,
  });
  return [
    first,
    ...filterToRange(starts, getFeedEpochMs(original)).map((start) => shiftTime(start, shift)),
  ];
}
