import type { AccountContext } from '@nowlane/core';
import { getCalendars, getLocales } from 'expo-localization';
import { createFormatter, type Formatter, type FormatterOptions } from './formatter';

export type DeviceFormatterOptions = Omit<FormatterOptions, 'locale'> & { locale?: string };

function getDeviceClockFormat(): FormatterOptions['clockFormat'] {
  const { uses24hourClock } = getCalendars()[0];
  if (typeof uses24hourClock !== 'boolean') return 'system';
  return uses24hourClock ? '24h' : '12h';
}

/** Takes the default `locale`, and the meaning of `clockFormat: 'system'`, from the device. */
export function createDeviceFormatter(options: DeviceFormatterOptions): Formatter {
  return createFormatter({
    ...options,
    locale: options.locale ?? getLocales()[0].languageTag,
    clockFormat: options.clockFormat === 'system' ? getDeviceClockFormat() : options.clockFormat,
  });
}

/** For code outside React. Components use `useFormatter`. */
export function createAccountFormatter({ timeZone, today, settings }: AccountContext): Formatter {
  const { clockFormat, weekStart } = settings;
  return createDeviceFormatter({ timeZone, today, clockFormat, weekStart });
}
