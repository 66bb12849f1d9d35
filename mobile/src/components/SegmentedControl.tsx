import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Segment<Value> = { value: Value; label: string; icon?: IconName };

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a value. */
  role?: 'tab' | 'radio';
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        const state =
          role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            {...state}
            role={role}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && (
              <View style={[styles.selection, { backgroundColor: colors.accentBackground }]} />
            )}
            {option.icon && <Icon name={option.icon} size={14} color={color} />}
            <Text
              weight={isSelected ? 'bold' : 'semibold'}
              color={color}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: BORDER_WIDTH, borderRadius: RADII.input },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADII.input,
  },
  selection: { position: 'absolute', inset: SPACING.xs, borderRadius: RADII.input - SPACING.xs },
  label: { flexShrink: 1, fontSize: 14, lineHeight: 20 },
});
