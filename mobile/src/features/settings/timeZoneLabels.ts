import { fromMinuteOfDay, getZoneOffsetMs, MINUTE_MS } from '@nowlane/core';
import { t } from '../../i18n/i18n';

/** Returns "New York" for `America/New_York`. */
export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns "GMT+05:30". */
export function formatZoneOffset(timeZone: string, epochMs: number): string {
  const offsetMin = getZoneOffsetMs(epochMs, timeZone) / MINUTE_MS;
  const sign = offsetMin < 0 ? '−' : '+';
  return t('settings.utcOffset', { offset: sign + fromMinuteOfDay(Math.abs(offsetMin)) });
}
