import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  addMonths,
  fromLocalDateTime,
  getLogicalDate,
  getWeekStart,
  isValidTimeZone,
  toLocalDateTime,
} from '.';

const TIME_ZONES = [
  'UTC',
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'America/Santiago',
];

describe.each(TIME_ZONES)('with host time zone %s', (hostTimeZone) => {
  beforeAll(() => void vi.stubEnv('TZ', hostTimeZone));
  afterAll(() => void vi.unstubAllEnvs());

  it.each([
    ['2027-03-13', '09:00', 'America/New_York', '2027-03-13T14:00:00.000Z'],
    ['2027-03-14', '09:00', 'America/New_York', '2027-03-14T13:00:00.000Z'],
    ['2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
    ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
    ['2027-03-14', '02:30', 'Europe/Berlin', '2027-03-14T01:30:00.000Z'],
    ['2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45:00.000Z'],
  ])('resolves %s %s in %s', (date, time, timeZone, expected) => {
    expect(fromLocalDateTime(date, time, timeZone)).toBe(expected);
  });

  it('agrees with Intl on random instants', () => {
    const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2037, 0) });
    fc.assert(
      fc.property(instants, fc.constantFrom(...TIME_ZONES), (epochMs, timeZone) => {
        const { date, time } = toLocalDateTime(epochMs, timeZone);
        const expected = new Date(epochMs).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
        expect(`${date} ${time}`).toBe(expected);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('changes the logical date at dayStartHour', () => {
    expect(getLogicalDate('2027-01-12T08:59:59.999Z', 'America/New_York', 4)).toBe('2027-01-11');
    expect(getLogicalDate('2027-01-12T09:00:00.000Z', 'America/New_York', 4)).toBe('2027-01-12');
  });

  it('clamps month arithmetic and finds the week start', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
    expect(addMonths('2027-12-31', 2)).toBe('2028-02-29');
    expect(getWeekStart('2027-01-10', 1)).toBe('2027-01-04');
  });
});

it.each([
  ['Europe/Berlin', true],
  ['UTC', true],
  ['Etc/GMT+2', true],
  ['Mars/Base', false],
  ['+02:00', false],
  ['', false],
])('validates the time zone %j', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});
