import { expect, test } from 'vitest';
import { formatZoneOffset } from './timeZoneLabels';
import { getZoneOption, searchTimeZones } from './timeZoneSearch';

test.each([
  ['new york', 'America/New_York'],
  ['MUNICH', 'Europe/Berlin'],
  ['são paulo', 'America/Sao_Paulo'],
  ['thailand', 'Asia/Bangkok'],
  ['Europe/Lisbon', 'Europe/Lisbon'],
])('"%s" finds %s first', (query, timeZone) => {
  expect(searchTimeZones(query)[0]?.timeZone).toBe(timeZone);
});

test('an alias outside the list still has a city', () => {
  expect(getZoneOption('Asia/Calcutta').city).toBe('Calcutta');
});

test.each([
  ['Asia/Kolkata', '2027-01-11', 'GMT+05:30'],
  ['America/New_York', '2027-01-11', 'GMT−05:00'],
  ['America/New_York', '2027-07-11', 'GMT−04:00'],
])('the offset of %s on %s is %s', (timeZone, date, expected) => {
  expect(formatZoneOffset(timeZone, Date.parse(date))).toBe(expected);
});
