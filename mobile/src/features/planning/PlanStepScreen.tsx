import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineButton } from '../../components/InlineButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { RADII, SPACING, useTheme } from '../../theme';

const PLAN_STEPS = ['leftovers', 'choose', 'schedule'] as const;

export type PlanStep = (typeof PLAN_STEPS)[number];

type PlanStepScreenProps = {
  step: PlanStep;
  onSkip?: () => void;
  footer: ReactNode;
  scrollable?: boolean;
  children: ReactNode;
};

/** The frame of one step of Plan my day. */
export function PlanStepScreen({ step, onSkip, ...screenProps }: PlanStepScreenProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const stepIndex = PLAN_STEPS.indexOf(step);
  const header = (
    <ScreenHeader
      backIcon="x"
      backLabel={t('common.close')}
      onBack={() => navigation.goBack()}
      actions={onSkip && <InlineButton label={t('planning.skipStep')} onPress={onSkip} />}
    >
      <View style={styles.progress}>
        {PLAN_STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.accent : colors.surfaceRaised },
            ]}
          />
        ))}
        <Text variant="caption" color="textSecondary" style={styles.count}>
          {t('planning.stepCount', { stepNumber: stepIndex + 1, stepCount: PLAN_STEPS.length })}
        </Text>
      </View>
    </ScreenHeader>
  );
  return <Screen {...screenProps} testID="plan-day-screen" header={header} />;
}

export function StepTitle({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <View style={styles.title}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADII.full },
  count: { marginLeft: SPACING.sm },
  title: { gap: SPACING.xs, marginTop: SPACING.sm, marginBottom: SPACING.md },
});
