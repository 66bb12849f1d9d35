import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme, type ColorToken } from '../theme';
import { Icon } from './Icon';

export const CHECKBOX_SIZE = 24;

export type CheckboxIndicatorProps = {
  checked: boolean;
  /** The outline while unchecked. */
  color?: ColorToken;
  size?: number;
};

/** Draws the state of a checkbox; an enclosing element is the control. */
export function CheckboxIndicator({
  checked,
  color = 'textSecondary',
  size = CHECKBOX_SIZE,
}: CheckboxIndicatorProps): ReactNode {
  const { colors } = useTheme();
  const fill = checked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors[color] };
  return (
    <View style={[styles.box, fill, { width: size, height: size }]}>
      {checked && <Icon name="check" size={Math.round(size * 0.64)} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.checkbox,
  },
});
