import { HOUR_MS } from '@nowlane/core';

const PATTERNS = {
  localeHour: { hour: 'numeric' },
  hour12: { hour: 'numeric', hourCycle: 'h12' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  shortDayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  longDayMonth: { day: 'numeric', month: 'long' },
  longDayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  longMonth: { month: 'long' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DatePattern = keyof typeof PATTERNS;

type PatternCache = { dateTimeFormat: Intl.DateTimeFormat; results: Map<number, string> };

const patternCaches = new Map<string, PatternCache>();

function getPatternCache(locale: string, pattern: DatePattern): PatternCache {
  const key = `${locale} ${pattern}`;
  let cache = patternCaches.get(key);
  if (!cache) {
    const options = { ...PATTERNS[pattern], timeZone: 'UTC', calendar: 'gregory' };
    cache = { dateTimeFormat: new Intl.DateTimeFormat(locale, options), results: new Map() };
    patternCaches.set(key, cache);
  }
  return cache;
}

/**
 * Formats the UTC fields of `wallClockMs`. Results are cached because every Intl call crosses into
 * native code on Hermes, and list rows repeat the same few dates and times.
 */
export function formatPattern(locale: string, pattern: DatePattern, wallClockMs: number): string {
  const { dateTimeFormat, results } = getPatternCache(locale, pattern);
  let result = results.get(wallClockMs);
  if (result === undefined) {
    // ICU versions disagree on the space before AM and PM (U+0020 or U+202F).
    result = dateTimeFormat.format(wallClockMs).replaceAll('\u202f', ' ');
    results.set(wallClockMs, result);
  }
  return result;
}

export function isLocale24Hour(locale: string): boolean {
  const afternoonMs = 13 * HOUR_MS;
  return (
    formatPattern(locale, 'localeHour', afternoonMs) !==
    formatPattern(locale, 'hour12', afternoonMs)
  );
}
