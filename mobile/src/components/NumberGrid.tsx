import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../theme';
import { PickerCell } from './PickerCell';
import { Text } from './Text';

type NumberGridProps = {
  label: string;
  options: readonly number[];
  value: number | null;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
};

/** A single choice among numbers, six to a row. */
export function NumberGrid({
  label,
  options,
  value,
  formatValue,
  onChange,
}: NumberGridProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Text aria-hidden variant="overline" color="textSecondary">
        {label}
      </Text>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.grid, { backgroundColor: colors.surfaceRaised }]}
      >
        {options.map((option) => (
          <PickerCell
            key={option}
            role="radio"
            aria-checked={option === value}
            label={formatValue(option)}
            variant={option === value ? 'filled' : 'default'}
            onPress={() => onChange(option)}
            style={styles.cell}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.input },
  cell: { flexBasis: '16%', flexGrow: 1 },
});
