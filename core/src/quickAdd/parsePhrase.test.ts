import { expect, test } from 'vitest';
import { parseDatePhrase, parseRecurrencePhrase } from './parsePhrase';

const options = { now: new Date('2027-03-10T10:00Z'), timeZone: 'Europe/London', dateOrder: 'dmy' };

test.each([
  ['4 Jan', '2028-01-04', null],
  ['Oct 5 2026', '2026-10-05', null],
  ['5 Oct 2026 14:00', '2026-10-05', '14:00'],
  ['October 5, 2026 2:00 PM', '2026-10-05', '14:00'],
  ['2026-10-05', '2026-10-05', null],
  ['today at 05:30', '2027-03-10', '05:30'],
  ['Sat', '2027-03-13', null],
  ['24/7', '2027-07-24', null],
  ['30 May - 5 June', '2027-05-30', null],
  ['27th', '2027-03-27', null],
  ['every monday', '2027-03-15', null],
])('parseDatePhrase reads %s', (text, dueDate, dueTime) => {
  expect(parseDatePhrase(text, options)).toMatchObject({ dueDate, dueTime });
});

test.each(['', 'someday', 'call tomorrow', 'tomorrow !1', '31 Feb', 'every 2 hours'])(
  'parseDatePhrase rejects "%s"',
  (text) => {
    expect(parseDatePhrase(text, options)).toBeNull();
  },
);

test.each([
  ['every workday at 9', { rule: 'weekdays', time: '09:00' }],
  ['every! 3 days', { rule: 'daily', interval: 3, fromCompletion: true }],
  ['ev mon, fri', { rule: 'weekly', byWeekday: [1, 5] }],
  ['2 weeks', { rule: 'weekly', interval: 2 }],
  ['last Friday', { rule: 'custom', byWeekday: [5], bySetPositions: [-1] }],
  ['Monthly on the 15th', { rule: 'monthly', byMonthDay: 15 }],
])('parseRecurrencePhrase reads %s', (text, expected) => {
  expect(parseRecurrencePhrase(text, options)).toMatchObject(expected);
});

test.each(['', 'tomorrow', 'every', 'every 0 days', 'every other weekday', 'swim every day'])(
  'parseRecurrencePhrase rejects "%s"',
  (text) => {
    expect(parseRecurrencePhrase(text, options)).toBeNull();
  },
);
