import { DAY_MS, toEpochMs, toInstant, type Instant, type InstantInput } from '../time';

export const TRIAL_DAYS = 7;
export const PLANS = ['trial', 'monthly', 'yearly', 'lifetime', 'none'] as const;

export const PRO_FEATURES = [
  'board',
  'integrations',
  'locationReminders',
  'collaboration',
  'insightsHistory',
  'customTemplates',
] as const;

export type Plan = (typeof PLANS)[number];
export type ProFeature = (typeof PRO_FEATURES)[number];
export type PlanPeriod = { plan: Plan; activeUntil: Instant | null };
export type Entitlement = PlanPeriod & { userId: string; source: string };

export function getTrialEnd(createdAt: InstantInput): Instant {
  return toInstant(toEpochMs(createdAt) + TRIAL_DAYS * DAY_MS);
}

/** Decides access to every entry of `PRO_FEATURES`, in the app and on the server. */
export function hasProAccess({ plan, activeUntil }: PlanPeriod, now: InstantInput): boolean {
  if (plan === 'lifetime') return true;
  return plan !== 'none' && activeUntil !== null && toEpochMs(now) < toEpochMs(activeUntil);
}
