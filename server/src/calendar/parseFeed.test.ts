import { readFileSync } from 'node:fs';
import { DEFAULT_SETTINGS } from '@nowlane/core';
import { expect, test } from 'vitest';
import { parseFeed } from './parseFeed';

function readFixture(name) {
  return readFileSync(new URL(`fixtures/${name}.ics`, import.meta.url), 'utf8');
}

function parseText(text, timeZone = 'UTC') {
  const range = { firstDate: '2027-03-08', lastDate: '2027-03-28' };
  return parseFeed({ text, range, zone: { timeZone, settings: DEFAULT_SETTINGS } });
}

function parseEvent(...lines) {
  return parseText(
    [
      'BEGIN:VCALENDAR',
      'BEGIN:VEVENT',
      'SUMMARY:Event',
      ...lines,
      'END:VEVENT',
      'END:VCALENDAR',
    ].join('\r\n'),
  );
}

function describeEvents({ events }) {
  return events.map(({ title, isBusy, isAllDay, startDate, endDate, startAt, endAt }) => {
    const time = isAllDay
      ? `${startDate}/${endDate}`
      : `${startAt.slice(5, 16)}/${endAt.slice(11, 16)}`;
    return `${time} ${title}${isBusy ? '' : ' (free)'}`;
  });
}

test('expands a Google series across a daylight-saving change, without a VTIMEZONE', () => {
  const result = parseText(readFixture('google'));
  expect(result.name).toBe('Work, shared');
  expect(describeEvents(result)).toEqual([
    "2027-03-13/2027-03-14 Zoë's birthday",
    '03-08T14:00/14:30 Stand-up',
    "03-11T17:00/18:00 One occurrence, of another person's series (free)",
    '03-12T14:00/14:30 Stand-up',
    '03-15T13:00/13:30 Stand-up',
    '03-17T19:00/20:00 Stand-up (moved)',
    '03-22T13:00/13:30 Stand-up',
  ]);
});

test('reads the zone names, all-day events and free status of Outlook', () => {
  expect(describeEvents(parseText(readFixture('outlook'))).sort()).toEqual([
    '03-09T08:00/09:00 Custom zone (free)',
    '03-10T09:00/10:00 Windows zone',
    '2027-03-15/2027-03-17 Conference',
    '2027-03-19/2027-03-20 Home office',
  ]);
});

test('reads floating times in the account zone and skips a malformed event', () => {
  expect(describeEvents(parseText(readFixture('icloud'), 'America/Sao_Paulo'))).toEqual([
    '03-07T23:00/10:00 Flight',
    '03-09T10:00/10:20 Floating',
    '03-10T10:00/10:20 Floating',
    '03-20T11:00/11:20 Floating',
  ]);
});

test('a byte order mark and CRLF line ends do not change the result', () => {
  const text = readFixture('google');
  expect(parseText(`\uFEFF${text.replaceAll('\n', '\r\n')}`)).toEqual(parseText(text));
});

test('reads an iCloud event whose location contains an unfolded line break', () => {
  const result = parseEvent(
    'X-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-TITLE=1 High Street\nLeeds:geo:1.0,2.0',
    'DTSTART:20270309T090000Z',
  );
  expect(describeEvents(result)).toEqual(['03-09T09:00/09:00 Event']);
});

test('reads a date without VALUE=DATE as an all-day event', () => {
  expect(describeEvents(parseEvent('DTSTART:20270309'))).toEqual(['2027-03-09/2027-03-10 Event']);
});

test('an UNTIL date includes the occurrence on that date', () => {
  const { events } = parseEvent('DTSTART:20270309T090000Z', 'RRULE:FREQ=DAILY;UNTIL=20270310');
  expect(events).toHaveLength(2);
});

test('a THISANDFUTURE exception applies until the next one, except to other exceptions', () => {
  const nextEventLines = ['END:VEVENT', 'BEGIN:VEVENT', 'UID:series'];
  const result = parseEvent(
    'UID:series',
    'DTSTART;TZID=America/New_York:20270309T090000',
    'RRULE:FREQ=DAILY;INTERVAL=2',
    ...nextEventLines,
    // The shift crosses the daylight-saving change of 14 March.
    'RECURRENCE-ID;RANGE=THISANDFUTURE;TZID=America/New_York:20270313T090000',
    'DTSTART;TZID=America/New_York:20270314T100000',
    'DURATION:PT30M',
    'SUMMARY:Shifted',
    ...nextEventLines,
    'RECURRENCE-ID:20270317T130000Z',
    'DTSTART:20270317T200000Z',
    'SUMMARY:Single',
    ...nextEventLines,
    'RECURRENCE-ID;RANGE=THISANDFUTURE:20270321T130000Z',
    'DTSTART:20270321T130000Z',
    'STATUS:CANCELLED',
  );
  expect(describeEvents(result)).toEqual([
    '03-09T14:00/14:00 Event',
    '03-11T14:00/14:00 Event',
    '03-14T14:00/14:30 Shifted',
    '03-16T14:00/14:30 Shifted',
    '03-17T20:00/20:00 Single',
    '03-20T14:00/14:30 Shifted',
  ]);
});

test('refuses a rule with too many occurrences', () => {
  expect(parseEvent('DTSTART:20270309T090000Z', 'RRULE:FREQ=SECONDLY')).toEqual({
    errorCode: 'CALENDAR_TOO_LARGE',
  });
});

test.each([
  '',
  '<!doctype html><title>Sign in</title>',
  'BEGIN:VCARD\nEND:VCARD',
  'BEGIN:VCALENDAR\nBEGIN:VEVENT',
])('refuses %j', (text) => {
  expect(parseText(text)).toEqual({ errorCode: 'CALENDAR_INVALID' });
});
