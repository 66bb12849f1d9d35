import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  getToneColors,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  useTheme,
  type Colors,
  type ColorToken,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

type ButtonProps = Omit<TouchableProps, 'children' | 'feedback'> & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Reduces the horizontal padding, for several buttons in one row. */
  compact?: boolean;
};

function getVariantColors(
  colors: Colors,
  variant: ButtonVariant,
): { foreground: ColorToken; backgroundColor?: string } {
  switch (variant) {
    case 'primary':
      return { foreground: 'onAccent', backgroundColor: colors.accent };
    case 'secondary':
      return { foreground: 'text', backgroundColor: colors.surfaceRaised };
    case 'danger':
      return getToneColors(colors, 'danger');
    case 'text':
      return { foreground: 'accent' };
  }
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  compact = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, backgroundColor } = getVariantColors(colors, variant);
  return (
    <Touchable
      {...props}
      aria-busy={loading}
      feedback={variant === 'text' ? 'highlight' : 'opacity'}
      onPress={loading ? undefined : onPress}
      style={[
        styles.button,
        compact && styles.compact,
        variant === 'primary' && styles.primary,
        { backgroundColor },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
      <Text variant="button" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 6,
    borderRadius: RADII.full,
  },
  compact: { gap: 6, paddingHorizontal: 14 },
  // An inset focus ring would be invisible on the accent fill.
  primary: { outlineOffset: 2 },
  label: { flexShrink: 1 },
});
