import type { TimeSpan } from '../calendar';
import { sumValues } from '../math';
import { MINUTE_MS, toEpochMs, toInstant } from '../time';

/** A `TimeSpan` in epoch milliseconds, for arithmetic. `endMs` is exclusive. */
export type Interval = { startMs: number; endMs: number };

export function toInterval({ startAt, endAt }: TimeSpan): Interval {
  return { startMs: toEpochMs(startAt), endMs: toEpochMs(endAt) };
}

export function toTimeSpan({ startMs, endMs }: Interval): TimeSpan {
  return { startAt: toInstant(startMs), endAt: toInstant(endMs) };
}

export function getIntervalMin({ startMs, endMs }: Interval): number {
  return Math.max(0, (endMs - startMs) / MINUTE_MS);
}

/** Returns the parts of `window`, in order, that are at least `bufferMin` from every busy interval. */
export function listFreeIntervals(
  window: Interval,
  busyIntervals: readonly Interval[],
  bufferMin = 0,
): Interval[] {
  const bufferMs = bufferMin * MINUTE_MS;
  const freeIntervals: Interval[] = [];
  let { startMs } = window;
  for (const busyInterval of [...busyIntervals].sort((a, b) => a.startMs - b.startMs)) {
    const endMs = Math.min(busyInterval.startMs - bufferMs, window.endMs);
    if (endMs > startMs) freeIntervals.push({ startMs, endMs });
    startMs = Math.max(startMs, busyInterval.endMs + bufferMs);
  }
  if (window.endMs > startMs) freeIntervals.push({ startMs, endMs: window.endMs });
  return freeIntervals;
}

export function sumFreeMin(window: Interval, busyIntervals: readonly Interval[]): number {
  return Math.floor(sumValues(listFreeIntervals(window, busyIntervals), getIntervalMin));
}
