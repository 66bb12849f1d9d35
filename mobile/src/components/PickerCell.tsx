import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, playHaptic, RADII, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const FOREGROUNDS = {
  default: 'text',
  muted: 'textSecondary',
  tinted: 'accent',
  filled: 'onAccent',
} as const;

export type PickerCellVariant = keyof typeof FOREGROUNDS;

type PickerCellProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant: PickerCellVariant;
};

/** A day, an hour or a minute in a picker's grid. */
export function PickerCell({
  label,
  variant,
  onPress,
  style,
  ...props
}: PickerCellProps): ReactNode {
  const { colors } = useTheme();
  const hasBackground = variant === 'filled' || variant === 'tinted';
  const backgroundColor = variant === 'filled' ? colors.accent : colors.accentBackground;

  function selectCell(): void {
    playHaptic('selection');
    onPress?.();
  }

  return (
    <Touchable
      {...props}
      feedback={hasBackground ? 'opacity' : 'highlight'}
      onPress={selectCell}
      style={[styles.cell, style]}
    >
      {hasBackground && <View style={[styles.background, { backgroundColor }]} />}
      <Text
        weight={hasBackground ? 'bold' : 'medium'}
        color={FOREGROUNDS[variant]}
        maxFontSizeMultiplier={1.6}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  background: { position: 'absolute', inset: 3, borderRadius: RADII.input - 2 },
});
