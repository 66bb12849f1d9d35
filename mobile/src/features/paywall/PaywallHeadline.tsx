import { isPaidPlan, type Plan, type ProFeature } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { usePlanStatus } from './usePlanStatus';

function getHeadline(plan: Plan, feature: ProFeature | undefined): string {
  if (isPaidPlan(plan)) return t('paywall.paidHeadline');
  return t(
    plan === 'none' && feature ? `entitlement.features.${feature}.locked` : 'paywall.headline',
  );
}

export function PaywallHeadline({ feature }: { feature?: ProFeature }): ReactNode {
  const { plan, label } = usePlanStatus();
  const color = isPaidPlan(plan) ? 'success' : 'accent';
  return (
    <View style={styles.headline}>
      <Text role="heading" aria-level={2} variant="title">
        {getHeadline(plan, feature)}
      </Text>
      <View style={styles.status}>
        <Icon name={isPaidPlan(plan) ? 'check-circle' : 'clock'} size={16} color={color} />
        <Text variant="row" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
