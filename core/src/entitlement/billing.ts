import * as z from 'zod';
import { clampNumber } from '../math';
import { DAY_MS, toEpochMs, type InstantInput } from '../time';
import { hasProAccess, TRIAL_DAYS, type Plan, type PlanPeriod } from './entitlement';

export const PAID_PLANS = ['monthly', 'yearly', 'lifetime'] as const satisfies Plan[];

export const MONTHS_PER_YEAR = 12;

export const receiptRequestSchema = z.object({ receipt: z.string().min(1) });

export type PaidPlan = (typeof PAID_PLANS)[number];

/** `price` is in whole units of the ISO 4217 `currency`. */
export type PlanOffer = { id: PaidPlan; price: number; currency: string };

export function isPaidPlan(plan: Plan): plan is PaidPlan {
  return plan !== 'trial' && plan !== 'none';
}

/** Returns `none` for a trial or subscription that has elapsed. */
export function getActivePlan(period: PlanPeriod, now: InstantInput): Plan {
  return hasProAccess(period, now) ? period.plan : 'none';
}

/** A started day counts as a whole one. The upper bound absorbs a device clock that is behind. */
export function countTrialDaysLeft({ plan, activeUntil }: PlanPeriod, now: InstantInput): number {
  if (plan !== 'trial' || activeUntil === null) return 0;
  const dayCount = Math.ceil((toEpochMs(activeUntil) - toEpochMs(now)) / DAY_MS);
  return clampNumber(dayCount, 0, TRIAL_DAYS);
}

/** Reports whether `purchase` gives more than `current`; an older receipt never shortens access. */
export function isUpgrade(current: PlanPeriod, purchase: PlanPeriod): boolean {
  if (current.plan === 'lifetime') return false;
  return purchase.plan === 'lifetime' || (purchase.activeUntil ?? '') > (current.activeUntil ?? '');
}

/** Returns the saving of the yearly plan over twelve monthly payments, rounded down. */
export function getYearlySavingPercent(offers: readonly PlanOffer[]): number {
  const monthly = offers.find(({ id }) => id === 'monthly');
  const yearly = offers.find(({ id }) => id === 'yearly');
  if (!monthly || !yearly) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly.price) / (monthly.price * MONTHS_PER_YEAR)));
}
