import { isPaidPlan, TRIAL_DAYS } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { navigationRef } from '../../config/navigationRef';
import { t } from '../../i18n';
import { ROW_PADDING, SPACING } from '../../theme';
import { usePlanStatus } from './usePlanStatus';

/** The state of the trial or plan, and the way to the paywall. */
export function PlanCard(): ReactNode {
  const { plan, trialDaysLeft, label } = usePlanStatus();
  return (
    <Card variant={isPaidPlan(plan) ? 'default' : 'accent'} padded={false}>
      <ListRow
        leading={<BrandMark size={40} />}
        title={t('paywall.title')}
        subtitle={label}
        onPress={() => navigationRef.navigate('Paywall')}
        style={styles.row}
      />
      {plan === 'trial' && (
        <ProgressBar progress={trialDaysLeft / TRIAL_DAYS} height={4} style={styles.progress} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  progress: { marginHorizontal: ROW_PADDING, marginBottom: ROW_PADDING },
});
