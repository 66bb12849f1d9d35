import { describe, expect, it } from 'vitest';
import { buildRule } from '../testing';
import { listOccurrences } from './occurrences';
import {
  getRuleEndDate,
  listMonthlyPatterns,
  setFrequency,
  setRuleEndDate,
  toggleRuleWeekday,
} from './ruleEditing';

describe('rule editing', () => {
  it('takes the days of a new frequency from the start date', () => {
    const rule = buildRule({ rule: 'custom', interval: 3, byWeekday: [5], bySetPositions: [-1] });
    expect(listOccurrences(setFrequency(rule, 'weekly'), 2)).toEqual(['2027-01-11', '2027-01-18']);
    expect(setFrequency(rule, 'monthly')).toBe(rule);
  });

  it('toggles weekdays and keeps at least one', () => {
    const rule = buildRule({ rule: 'weekly' });
    expect(toggleRuleWeekday(rule, 0).byWeekday).toEqual([0, 1]);
    expect(toggleRuleWeekday(toggleRuleWeekday(rule, 5), 1).byWeekday).toEqual([5]);
    expect(toggleRuleWeekday(rule, 1)).toBe(rule);
  });

  it.each([
    ['2027-01-11', ['2027-03-11', '2027-03-08', '2027-03-31']],
    ['2027-01-25', ['2027-03-25', '2027-03-22', '2027-03-29', '2027-03-31']],
    ['2027-01-29', ['2027-03-29', '2027-03-26', '2027-03-31']],
  ])('offers the monthly patterns of %s', (startDate, expectedThirdDates) => {
    const rules = listMonthlyPatterns(startDate).map((pattern) =>
      buildRule({ ...pattern, startDate }),
    );
    expect(rules.map((rule) => listOccurrences(rule, 3)[2])).toEqual(expectedThirdDates);
  });

  it('includes the end date in the zone of the rule', () => {
    const rule = setRuleEndDate(
      buildRule({ time: '23:30', timeZone: 'America/Los_Angeles' }),
      '2027-01-12',
    );
    expect(listOccurrences(rule, 5)).toEqual(['2027-01-11', '2027-01-12']);
    expect(getRuleEndDate(rule)).toBe('2027-01-12');
  });
});
