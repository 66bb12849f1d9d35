import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorToken } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type InlineButtonProps = Omit<TouchableProps, 'children'> & { label: string; color?: ColorToken };

/** A caption-sized text action that aligns with adjacent text and keeps a full touch target. */
export function InlineButton({
  label,
  color = 'accent',
  style,
  ...props
}: InlineButtonProps): ReactNode {
  return (
    <Touchable {...props} style={[styles.button, style]}>
      <Text variant="label" weight="bold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
  },
});
