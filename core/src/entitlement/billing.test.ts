import { expect, test } from 'vitest';
import { countTrialDaysLeft, getActivePlan, getYearlySavingPercent, isUpgrade } from './billing';

const TRIAL = { plan: 'trial', activeUntil: '2027-03-17T10:00:00.000Z' };
const MONTHLY = { plan: 'monthly', activeUntil: '2027-04-10T10:00:00.000Z' };
const YEARLY = { plan: 'yearly', activeUntil: '2028-03-10T10:00:00.000Z' };
const LIFETIME = { plan: 'lifetime', activeUntil: null };

test.each([
  ['2027-03-10T09:58:00Z', 7, 'trial'],
  ['2027-03-11T10:00:00Z', 6, 'trial'],
  ['2027-03-17T09:59:59Z', 1, 'trial'],
  ['2027-03-17T10:00:00Z', 0, 'none'],
  ['2027-05-01T00:00:00Z', 0, 'none'],
])('at %s the trial has %i days left and the plan is %s', (now, dayCount, plan) => {
  expect(countTrialDaysLeft(TRIAL, now)).toBe(dayCount);
  expect(getActivePlan(TRIAL, now)).toBe(plan);
});

test('a lifetime plan never expires', () => {
  expect(getActivePlan(LIFETIME, '2127-01-01T00:00:00Z')).toBe('lifetime');
});

test('only a longer period is an upgrade', () => {
  const periods = [TRIAL, MONTHLY, YEARLY, LIFETIME];
  for (const [currentIndex, current] of periods.entries()) {
    for (const [purchaseIndex, purchase] of periods.entries()) {
      expect(isUpgrade(current, purchase)).toBe(purchaseIndex > currentIndex);
    }
  }
});

test.each([
  [29.99, 37],
  [60, 0],
])('a yearly price of %d saves %i percent', (price, expectedPercent) => {
  const offers = [
    { id: 'monthly', price: 3.99 },
    { id: 'yearly', price },
  ];
  expect(getYearlySavingPercent(offers)).toBe(expectedPercent);
});
