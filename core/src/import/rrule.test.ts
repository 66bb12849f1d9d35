import { rrulestr } from 'rrule';
import { expect, test } from 'vitest';
import { listOccurrences } from '../recurrence';
import { formatRrule, parseRrule } from './rrule';

const DUE = { dueAt: null, dueDate: '2027-01-15' };
const DATE_COUNT = 12;

test.each([
  'FREQ=DAILY;INTERVAL=3;COUNT=4',
  'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR;UNTIL=20270126',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,FR',
  'FREQ=MONTHLY',
  'FREQ=MONTHLY;BYMONTHDAY=15,-1',
  'FREQ=MONTHLY;BYDAY=-1FR',
  'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1',
  'FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=15',
])('%s has the dates that the rrule library computes, also after formatting', (text) => {
  const expected = rrulestr(`DTSTART:20270115T000000Z\nRRULE:${text}`)
    .all((_, index) => index < DATE_COUNT)
    .map((date) => date.toISOString().slice(0, 10));
  const rule = parseRrule(`RRULE:${text}`, DUE, 'UTC');
  expect(listOccurrences(rule, DATE_COUNT)).toEqual(expected);
  expect(listOccurrences(parseRrule(formatRrule(rule), DUE, 'UTC'), DATE_COUNT)).toEqual(expected);
});

test.each([
  'ERULE:NAME=FORGETTINGCURVE',
  'FREQ=HOURLY',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;UNTIL=soon',
  'FREQ=WEEKLY;BYDAY=XX',
  'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=SU,FR',
  'FREQ=MONTHLY;BYDAY=1MO,3TU',
  'FREQ=YEARLY;BYMONTH=5;BYDAY=2SU',
])('rejects %s', (text) => {
  expect(parseRrule(text, DUE, 'UTC')).toBeNull();
});
