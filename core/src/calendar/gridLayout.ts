// A grid minute counts wall-clock minutes from the start of a logical day, so a block stays beside
// its hour label on the day of a daylight-saving change.
import { clampNumber } from '../math';
import type { ZoneContext } from '../rows';
import {
  fromLogicalDateTime,
  fromMinuteOfDay,
  getLogicalDayRange,
  MINUTES_PER_DAY,
  toLocalDateTime,
  toMinuteOfDay,
  type Instant,
  type InstantInput,
  type LocalDate,
} from '../time';
import { intersectsSpan, type TimeSpan } from './timeSpan';

/** The step of a drag. */
export const GRID_STEP_MIN = 15;

/** The part of `item` within one day. Overlapping segments share the width as `laneCount` lanes. */
export type GridSegment<T> = {
  item: T;
  startMin: number;
  endMin: number;
  laneIndex: number;
  laneCount: number;
  /** False if the item continues on the next day. */
  includesEnd: boolean;
};

export function toGridMinute(instant: InstantInput, { timeZone, settings }: ZoneContext): number {
  const minuteOfDay = toMinuteOfDay(toLocalDateTime(instant, timeZone).time);
  return (minuteOfDay - settings.dayStartHour * 60 + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function fromGridMinute(
  date: LocalDate,
  gridMinute: number,
  { timeZone, settings: { dayStartHour } }: ZoneContext,
): Instant {
  const time = fromMinuteOfDay((gridMinute + dayStartHour * 60) % MINUTES_PER_DAY);
  return fromLogicalDateTime(date, time, timeZone, dayStartHour);
}

/** Returns the multiple of `GRID_STEP_MIN` nearest to `minutes`, clamped to `min` and `max`. */
export function snapToGrid(
  minutes: number,
  min = 0,
  max: number = MINUTES_PER_DAY - GRID_STEP_MIN,
): number {
  return clampNumber(Math.round(minutes / GRID_STEP_MIN) * GRID_STEP_MIN, min, max);
}

/** `segments` must be sorted by start. */
function assignLanes(segments: readonly GridSegment<unknown>[]): void {
  let cluster: GridSegment<unknown>[] = [];
  let laneEnds: number[] = [];
  for (const segment of segments) {
    if (laneEnds.every((endMin) => endMin <= segment.startMin)) {
      cluster = [];
      laneEnds = [];
    }
    const freeIndex = laneEnds.findIndex((endMin) => endMin <= segment.startMin);
    segment.laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
    laneEnds[segment.laneIndex] = segment.endMin;
    cluster.push(segment);
    for (const member of cluster) member.laneCount = laneEnds.length;
  }
}

/**
 * Extends each segment to `minLengthMin`. A segment that starts within the extension of the previous
 * one is drawn after it, up to `minLengthMin` late, so consecutive short items keep the full width.
 */
function extendShortSegments(
  segments: readonly GridSegment<unknown>[],
  minLengthMin: number,
): void {
  let previous = { exactEndMin: 0, endMin: 0 };
  for (const segment of segments) {
    const { startMin, endMin } = segment;
    const delayMin = previous.exactEndMin <= startMin ? Math.max(0, previous.endMin - startMin) : 0;
    segment.startMin = Math.min(
      startMin + (delayMin <= minLengthMin ? delayMin : 0),
      MINUTES_PER_DAY - minLengthMin,
    );
    segment.endMin = Math.max(endMin, segment.startMin + minLengthMin);
    previous = { exactEndMin: endMin, endMin: segment.endMin };
  }
}

function compareSegments(a: GridSegment<unknown>, b: GridSegment<unknown>): number {
  return a.startMin - b.startMin || b.endMin - a.endMin;
}

/** Returns the segments of `items` on the logical day `date`, by start. */
export function layOutDay<T extends TimeSpan>(
  items: readonly T[],
  date: LocalDate,
  context: ZoneContext,
  minLengthMin: number = GRID_STEP_MIN,
): GridSegment<T>[] {
  const day = getLogicalDayRange(date, context.timeZone, context.settings.dayStartHour);
  const segments = items
    .filter((item) => intersectsSpan(item, day))
    .map((item) => ({
      item,
      startMin: item.startAt <= day.startAt ? 0 : toGridMinute(item.startAt, context),
      endMin: item.endAt >= day.endAt ? MINUTES_PER_DAY : toGridMinute(item.endAt, context),
      laneIndex: 0,
      laneCount: 1,
      includesEnd: item.endAt <= day.endAt,
    }))
    .sort(compareSegments);
  extendShortSegments(segments, minLengthMin);
  assignLanes(segments.sort(compareSegments));
  return segments;
}
