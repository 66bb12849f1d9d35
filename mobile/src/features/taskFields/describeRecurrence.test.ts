import { parseRecurrencePhrase } from '@nowlane/core';
import { expect, it } from 'vitest';
import { createFormatter } from '../../i18n/formatter';
import { describeRecurrence, describeRecurrenceShort } from './describeRecurrence';

const timeZone = 'Europe/London';
const now = new Date('2027-03-10T10:00Z');
const formatter = createFormatter({
  locale: 'en-GB',
  timeZone,
  clockFormat: '24h',
  weekStart: 1,
  today: '2027-03-10',
});

it.each([
  ['every day', 'Daily', 'Every day'],
  ['every weekday at 9', 'Weekdays', 'Every weekday at 09:00'],
  ['every Monday at 8 AM', 'Weekly', 'Every Monday at 08:00'],
  ['every week', 'Weekly', 'Every Wednesday'],
  ['every weekend', 'Weekly', 'Every Saturday and Sunday'],
  ['every mon, wed and fri', 'Weekly', 'Every Mon, Wed and Fri'],
  ['every other Friday', 'Every 2 weeks', 'Every 2 weeks on Friday'],
  ['monthly on the 31st', 'Monthly', 'Every month on the 31st'],
  ['every 1st and 15th', 'Monthly', 'Every month on the 1st and 15th'],
  ['last day of every month', 'Monthly', 'Every month on the last day'],
  ['second Tuesday of every month', 'Monthly', 'Every month on the 2nd Tuesday'],
  ['last weekday of every month', 'Monthly', 'Every month on the last weekday'],
  ['quarterly', 'Every 3 months', 'Every 3 months on the 10th'],
  ['every year on Aug 4', 'Yearly', 'Every year on the 4th of August'],
  ['every! week', 'Weekly', 'Every week, counted from completion'],
  ['every 3 days until 30 June', 'Every 3 days', 'Every 3 days, until 30 Jun'],
])('describes %j', (phrase, expectedShortText, expectedText) => {
  const rule = parseRecurrencePhrase(phrase, { now, timeZone, dateOrder: 'dmy' })!;
  expect(describeRecurrenceShort(rule)).toBe(expectedShortText);
  expect(describeRecurrence(rule, formatter)).toBe(expectedText);
});
