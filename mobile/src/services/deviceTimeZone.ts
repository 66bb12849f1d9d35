import { isValidTimeZone } from '@nowlane/core';
import { getCalendars } from 'expo-localization';

/** Reads the OS setting; the zone in Hermes's `Intl` is stale after travel. */
export function getDeviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone && isValidTimeZone(timeZone) ? timeZone : 'UTC';
}
