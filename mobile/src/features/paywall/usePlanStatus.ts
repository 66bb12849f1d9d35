import { countTrialDaysLeft, getActivePlan, toLocalDateTime, type Plan } from '@nowlane/core';
import { shallowEqual } from 'react-redux';
import { t, useFormatter } from '../../i18n';
import { useAccountState } from '../../store/hooks';
import { selectEntitlement } from '../entitlement/entitlementCache';

export type PlanStatus = { plan: Plan; trialDaysLeft: number; label: string };

export function usePlanStatus(): PlanStatus {
  const { formatDayMonth, timeZone } = useFormatter();
  const period = useAccountState(selectEntitlement, shallowEqual);
  const nowMs = useAccountState(({ status }) => status.nowMs);
  const plan = getActivePlan(period, nowMs);
  const trialDaysLeft = countTrialDaysLeft(period, nowMs);

  function getLabel(): string {
    if (plan === 'trial') return t('paywall.daysLeft', { count: trialDaysLeft });
    if (plan === 'none')
      return t(period.source === 'trial' ? 'paywall.trialEnded' : 'paywall.planEnded');
    const { date } = toLocalDateTime(period.activeUntil ?? nowMs, timeZone);
    return t(`paywall.activePlan.${plan}`, { date: formatDayMonth(date) });
  }

  return { plan, trialDaysLeft, label: getLabel() };
}
