import { t } from './i18n';

const ORDINAL_CATEGORIES = ['other', 'one', 'two', 'few'] as const;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function splitDuration(durationMin: number): { hours: number; minutes: number } {
  const roundedMin = Math.max(0, Math.round(durationMin));
  return { hours: Math.floor(roundedMin / 60), minutes: roundedMin % 60 };
}

/** Returns "50m", "1h" or "1h 05m". */
export function formatDuration(durationMin: number): string {
  const { hours, minutes } = splitDuration(durationMin);
  if (hours === 0) return t('format.minutesShort', { minutes });
  if (minutes === 0) return t('format.hoursShort', { hours });
  return t('format.hoursMinutesShort', { hours, minutes: padTwoDigits(minutes) });
}

/** Returns "50 min", "1 hour" or "1 h 5 min". */
export function formatLongDuration(durationMin: number): string {
  const { hours, minutes } = splitDuration(durationMin);
  if (hours === 0) return t('format.minutesLong', { minutes });
  if (minutes === 0) return t('format.hoursLong', { count: hours });
  return t('format.hoursMinutesLong', { hours, minutes });
}

/** Returns "0:30", "18:04" or "1:02:03". */
export function formatTimer(durationSec: number): string {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  const { hours, minutes } = splitDuration(Math.floor(wholeSec / 60));
  const seconds = padTwoDigits(wholeSec % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}

/** Returns "Mon, Wed and Fri". */
export function formatList(items: readonly string[]): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length < 2) return lastItem;
  return t('format.listEnd', {
    items: items.slice(0, -1).join(t('format.listSeparator')),
    lastItem,
  });
}

/** Returns "1st", "12th" or "23rd". */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const category = isTeen ? 'other' : (ORDINAL_CATEGORIES[value % 10] ?? 'other');
  return t(`format.ordinal.${category}`, { value });
}

/** Returns "82%" for 0.82, and a dash for `null`. */
export function formatPercent(fraction: number | null): string {
  return fraction === null
    ? t('format.noValue')
    : t('format.percent', { value: Math.round(fraction * 100) });
}
