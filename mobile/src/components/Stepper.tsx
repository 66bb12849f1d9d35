import { clampNumber } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { playHaptic, RADII, SPACING, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

type StepperProps = {
  /** Names the buttons "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  /** The buttons move to the adjacent multiple of `step`, within `min` and `max`. */
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactNode {
  const { colors } = useTheme();

  function selectMultiple(multiple: number): void {
    playHaptic('selection');
    onChange(clampNumber(multiple * step, min, max));
  }

  return (
    <View style={styles.stepper}>
      <View style={[styles.background, { backgroundColor: colors.surfaceRaised }]} />
      <IconButton
        variant="plain"
        icon="minus"
        iconSize={16}
        color="text"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => selectMultiple(Math.ceil(value / step) - 1)}
      />
      <Text aria-live="polite" variant="row" align="center" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        variant="plain"
        icon="plus"
        iconSize={16}
        color="text"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => selectMultiple(Math.floor(value / step) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  background: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADII.full,
  },
  value: { minWidth: 50, flexGrow: 1, fontVariant: ['tabular-nums'] },
});
