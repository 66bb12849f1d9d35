import fc from 'fast-check';
import { RRule } from 'rrule';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { RecurrenceRule } from '../model';
import { buildRule } from '../testing';
import { addDays } from '../time';
import {
  getFirstOccurrence,
  getNextOccurrence,
  listOccurrences,
  listOccurrencesBetween,
} from './occurrences';

describe('listOccurrences', () => {
  it.each<[string, Partial<RecurrenceRule>, string[]]>([
    [
      'clamps day 31 without drift',
      { rule: 'monthly', startDate: '2027-01-31' },
      ['2027-01-31', '2027-02-28', '2027-03-31'],
    ],
    [
      'clamps to 29 February in a leap year',
      { rule: 'monthly', byMonthDay: 30, startDate: '2028-01-01' },
      ['2028-01-30', '2028-02-29', '2028-03-30'],
    ],
    [
      'uses 28 February for a yearly leap day',
      { rule: 'yearly', interval: 2, startDate: '2028-02-29' },
      ['2028-02-29', '2030-02-28', '2032-02-29'],
    ],
    [
      'merges month days that clamp to one date',
      { rule: 'custom', byMonthDays: [31, 30], startDate: '2027-02-01' },
      ['2027-02-28', '2027-03-30', '2027-03-31'],
    ],
    [
      'includes an occurrence at until',
      { time: '09:00', until: '2027-01-12T09:00:00.000Z' },
      ['2027-01-11', '2027-01-12'],
    ],
    [
      'excludes an occurrence later on the day of until',
      { time: '09:00', until: '2027-01-12T08:59:00.000Z' },
      ['2027-01-11'],
    ],
    [
      'reads until in the zone of an all-day rule',
      { timeZone: 'America/New_York', until: '2027-01-13T04:59:00.000Z' },
      ['2027-01-11', '2027-01-12'],
    ],
    ['terminates on a custom rule without days', { rule: 'custom' }, []],
    [
      'terminates on a sixth Monday',
      { rule: 'custom', interval: 999, byWeekday: [1], bySetPositions: [6] },
      [],
    ],
    [
      'finds a fifth Monday in February',
      {
        rule: 'custom',
        interval: 12,
        byWeekday: [1],
        bySetPositions: [5],
        startDate: '2027-02-01',
      },
      ['2044-02-29', '2072-02-29', '2112-02-29'],
    ],
    [
      'ends with the year 9999',
      { rule: 'yearly', interval: 999, startDate: '9000-01-01' },
      ['9000-01-01', '9999-01-01'],
    ],
  ])('%s', (_, fields, expectedDates) => {
    expect(listOccurrences(buildRule(fields), 3)).toEqual(expectedDates);
  });
});

describe('getNextOccurrence after the occurrence of 2027-01-11', () => {
  it.each<[string, Partial<RecurrenceRule>, string, number, string | undefined]>([
    ['advances after an early completion', {}, '01-05T10:00', 0, '2027-01-12'],
    ['counts today for a late all-day task', {}, '01-14T23:00', 0, '2027-01-14'],
    ['counts the logical day after midnight', {}, '01-15T01:00', 4, '2027-01-14'],
    ['excludes a time equal to the completion', { time: '19:00' }, '01-13T19:00', 0, '2027-01-14'],
    ['ends after until', { until: '2027-01-11T23:59:00.000Z' }, '01-11T10:00', 0, undefined],
    [
      'counts days from the completion',
      { fromCompletion: true, interval: 3 },
      '01-13T10:00',
      0,
      '2027-01-16',
    ],
    [
      'counts weeks from the completion',
      { fromCompletion: true, rule: 'weekly', interval: 4 },
      '01-17T10:00',
      0,
      '2027-02-14',
    ],
    [
      'clamps months from the completion',
      { fromCompletion: true, rule: 'monthly' },
      '01-31T10:00',
      0,
      '2027-02-28',
    ],
    [
      'passes the occurrence when counting from an early completion',
      { fromCompletion: true, interval: 3 },
      '01-05T10:00',
      0,
      '2027-01-14',
    ],
    [
      'keeps the interval of a time before the day start',
      { fromCompletion: true, interval: 3, time: '02:00' },
      '01-11T02:10',
      5,
      '2027-01-14',
    ],
  ])('%s', (_, fields, completionTime, dayStartHour, expectedDate) => {
    const completedAt = new Date(`2027-${completionTime}Z`);
    const completion = { occurrenceDate: '2027-01-11', completedAt, dayStartHour };
    expect(getNextOccurrence(buildRule(fields), completion)?.date).toBe(expectedDate);
  });
});

// Days 29 to 31 are left out, because rrule skips a month that lacks the day and the engine clamps.
const monthDay = fc.integer({ min: 1, max: 28 });
const weekdays = fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 1 });

function createOrdinalsArbitrary(max: number) {
  return fc.uniqueArray(fc.oneof(fc.integer({ min: 1, max }), fc.constant(-1)), {
    minLength: 1,
    maxLength: 3,
  });
}

const ruleArbitrary = fc
  .tuple(
    fc.oneof(
      fc.record({ rule: fc.constantFrom('daily', 'weekdays', 'weekly', 'monthly', 'yearly') }),
      fc.record({ rule: fc.constant('weekly'), byWeekday: weekdays }),
      fc.record({ rule: fc.constantFrom('monthly', 'yearly'), byMonthDay: monthDay }),
      fc.record({ rule: fc.constant('custom'), byMonthDays: createOrdinalsArbitrary(28) }),
      fc.record({
        rule: fc.constant('custom'),
        byWeekday: weekdays,
        bySetPositions: createOrdinalsArbitrary(4),
      }),
    ),
    fc.integer({ min: 1, max: 7 }),
    fc.integer({ min: 0, max: 120 }),
    monthDay,
  )
  .map(([pattern, interval, monthIndex, day]) =>
    buildRule({
      ...pattern,
      interval,
      startDate: formatUtcDate(new Date(Date.UTC(2020, monthIndex, day))),
    }),
  );

function formatUtcDate(date: Date) {
  return date.toISOString().slice(0, 10);
}

function listOracleDates(rule: RecurrenceRule, firstDate: string, lastDate: string) {
  const { DAILY, WEEKLY, MONTHLY, YEARLY, SU, MO, TU, WE, TH, FR, SA } = RRule;
  const frequencies = {
    daily: DAILY,
    weekdays: WEEKLY,
    weekly: WEEKLY,
    monthly: MONTHLY,
    custom: MONTHLY,
    yearly: YEARLY,
  };
  const options = {
    freq: frequencies[rule.rule],
    interval: rule.interval,
    dtstart: new Date(rule.startDate),
    byweekday:
      rule.rule === 'weekdays'
        ? [MO, TU, WE, TH, FR]
        : rule.byWeekday.map((weekday) => [SU, MO, TU, WE, TH, FR, SA][weekday]!),
    bymonthday: rule.byMonthDay ?? rule.byMonthDays,
    bymonth: rule.rule === 'yearly' ? Number(rule.startDate.slice(5, 7)) : null,
    bysetpos: rule.bySetPositions,
  };
  // An empty list would disable the defaults that rrule takes from dtstart.
  const oracle = new RRule(
    Object.fromEntries(Object.entries(options).filter(([, value]) => value?.length !== 0)),
  );
  // rrule repeats a date that two set positions select.
  return [
    ...new Set(oracle.between(new Date(firstDate), new Date(lastDate), true).map(formatUtcDate)),
  ];
}

describe.each(['UTC', 'America/Los_Angeles', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
  'with the host in %s',
  (hostZone) => {
    beforeEach(() => {
      vi.stubEnv('TZ', hostZone);
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(hostZone);
    });
    afterEach(() => vi.unstubAllEnvs());

    it('agrees with rrule on random rules and ranges', () => {
      fc.assert(
        fc.property(ruleArbitrary, fc.integer({ min: -60, max: 2500 }), (rule, offsetDays) => {
          const firstDate = addDays(rule.startDate, offsetDays);
          const lastDate = addDays(firstDate, rule.rule === 'yearly' ? 6000 : 450);
          const expectedDates = listOracleDates(rule, firstDate, lastDate);
          expect(listOccurrencesBetween(rule, firstDate, lastDate)).toEqual(expectedDates);
          expect(listOccurrences(rule, expectedDates.length, firstDate)).toEqual(expectedDates);
          expect(getFirstOccurrence(rule, firstDate)?.date).toBe(expectedDates[0]);
        }),
        { seed: 20270111, numRuns: 400 },
      );
    });

    it.each([
      ['09:00', '2027-03-13', '2027-03-14T13:00:00.000Z'],
      ['02:30', '2027-03-13', '2027-03-14T07:30:00.000Z'],
      ['02:30', '2027-03-14', '2027-03-15T06:30:00.000Z'],
      ['01:30', '2027-11-06', '2027-11-07T05:30:00.000Z'],
      ['01:30', '2027-11-07', '2027-11-08T06:30:00.000Z'],
    ])(
      'keeps %s in New York across the transition near %s',
      (time, occurrenceDate, expectedDueAt) => {
        const rule = buildRule({ time, timeZone: 'America/New_York' });
        const completedAt = new Date(`${occurrenceDate}T05:45Z`);
        expect(getNextOccurrence(rule, { occurrenceDate, completedAt })?.dueAt).toBe(expectedDueAt);
      },
    );
  },
);
