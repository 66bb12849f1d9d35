import { describe, expect, test } from 'vitest';
import { createFormatter, type FormatterOptions } from './formatter';

function buildFormatter(options?: Partial<FormatterOptions>) {
  return createFormatter({
    locale: 'en-GB',
    timeZone: 'Europe/London',
    clockFormat: 'system',
    weekStart: 1,
    today: '2027-03-10',
    ...options,
  });
}

const formatter = buildFormatter();

describe('times', () => {
  test.each([
    ['en-GB', 'system', '08:05', '08:05'],
    ['de-DE', 'system', '14:30', '14:30'],
    ['en-US', 'system', '14:30', '2:30 PM'],
    ['en-US', '24h', '00:15', '00:15'],
    ['en-GB', '12h', '00:15', '12:15 am'],
  ] as const)('%s with the %s clock formats %s as %s', (locale, clockFormat, time, expected) => {
    expect(buildFormatter({ locale, clockFormat }).formatTime(time)).toBe(expected);
  });

  test('an instant is shown in the time zone, across a daylight-saving change', () => {
    expect(
      formatter.formatTimeRange('2027-03-28T00:30:00.000Z', new Date('2027-03-28T01:30:00Z')),
    ).toBe('00:30–02:30');
  });

  test('an hour label omits the minutes on the 12-hour clock', () => {
    expect(formatter.formatHour(9)).toBe('09:00');
    expect(buildFormatter({ locale: 'en-US' }).formatHour(13)).toBe('1 PM');
  });
});

describe('dates', () => {
  test.each([
    ['2027-03-08', 'Mon 8 Mar'],
    ['2027-03-09', 'Yesterday'],
    ['2027-03-10', 'Today'],
    ['2027-03-11', 'Tomorrow'],
    ['2027-03-16', 'Tuesday'],
    ['2027-03-17', 'Wed 17 Mar'],
    ['2028-01-03', 'Mon 3 Jan 2028'],
  ])('the relative day of %s is %s', (date, expected) => {
    expect(formatter.formatRelativeDay(date)).toBe(expected);
  });

  test.each([
    ['2027-03-03', 'Wed 3 Mar'],
    ['2027-03-08', 'Monday'],
    ['2027-03-09', 'Yesterday'],
    ['2027-03-15', 'Mon 15 Mar'],
  ])('the relative day of %s in a past context is %s', (date, expected) => {
    expect(formatter.formatRelativeDay(date, 'past')).toBe(expected);
  });

  test('the order of day and month follows the locale', () => {
    expect(formatter.formatLongDate('2027-03-10')).toBe('Wednesday, 10 March');
    expect(buildFormatter({ locale: 'en-US' }).formatLongDate('2027-03-10')).toBe(
      'Wednesday, March 10',
    );
  });

  test('a date with a time uses the day in the time zone', () => {
    const { formatDateTime } = buildFormatter({ timeZone: 'Asia/Tokyo' });
    expect(formatDateTime('2027-03-10T16:00:00.000Z')).toBe('Tomorrow 01:00');
    expect(formatDateTime('2027-03-19T08:00:00.000Z')).toBe('Fri 19 Mar, 17:00');
  });

  test('month and weekday names', () => {
    expect(formatter.formatMonthYear('2027-03-01')).toBe('March 2027');
    expect(formatter.formatMonth(12, 'short')).toBe('Dec');
    expect(
      formatter.weekdays.map((weekday) => formatter.formatWeekday(weekday, 'narrow')).join(''),
    ).toBe('MTWTFSS');
  });
});

test.each([
  [0, '0m', '0 min'],
  [50, '50m', '50 min'],
  [59.6, '1h', '1 hour'],
  [65, '1h 05m', '1 h 5 min'],
  [120, '2h', '2 hours'],
])('%d minutes are %s or %s', (durationMin, expectedShort, expectedLong) => {
  expect(formatter.formatDuration(durationMin)).toBe(expectedShort);
  expect(formatter.formatLongDuration(durationMin)).toBe(expectedLong);
});

test.each([
  [-1, '0:00'],
  [30.9, '0:30'],
  [1084, '18:04'],
  [3723, '1:02:03'],
])('a timer at %d seconds reads %s', (durationSec, expected) => {
  expect(formatter.formatTimer(durationSec)).toBe(expected);
});

test.each([
  [[], ''],
  [['Mon'], 'Mon'],
  [['Mon', 'Wed', 'Fri'], 'Mon, Wed and Fri'],
])('the list %j reads "%s"', (items, expected) => {
  expect(formatter.formatList(items)).toBe(expected);
});

test('ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 30, 112].map(formatter.formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 30th 112th',
  );
});
