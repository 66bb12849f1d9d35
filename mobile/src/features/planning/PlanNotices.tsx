import { addDays, isAfterWorkingHours } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n';
import { useAccountQuery, useToday } from '../../store/hooks';
import { SPACING } from '../../theme';
import type { PlanFlow } from './usePlanFlow';

/** The choice of day after working hours, and the result of the last decision with its Undo. */
export function PlanNotices({ flow }: { flow: PlanFlow }): ReactNode {
  const today = useToday();
  const isEvening = useAccountQuery(isAfterWorkingHours);
  return (
    <>
      {isEvening && (
        <SegmentedControl
          label={t('planning.afterHours')}
          options={[
            { value: today, label: t('planning.thisEvening') },
            { value: addDays(today, 1), label: t('format.tomorrow') },
          ]}
          value={flow.date}
          onChange={flow.setDate}
          style={styles.notice}
        />
      )}
      {flow.lastDecision && (
        <Banner
          icon="check"
          message={flow.lastDecision.message}
          detail={flow.lastDecision.detail}
          actionLabel={t('common.undo')}
          onAction={flow.undoLastDecision}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});
