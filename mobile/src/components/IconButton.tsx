import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  BORDER_WIDTH,
  MIN_TOUCH_SIZE,
  RADII,
  useTheme,
  type Colors,
  type ColorToken,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'circled' | 'plain' | 'filled';

type IconButtonProps = Omit<TouchableProps, 'children' | 'feedback'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `filled` has the height and fill of a secondary `Button`. */
  variant?: IconButtonVariant;
  color?: ColorToken;
  iconSize?: number;
  /** Shows an unread indicator; describe it in `label` too. */
  hasIndicator?: boolean;
};

function getVariantStyle(colors: Colors, variant: IconButtonVariant): ViewStyle | null {
  switch (variant) {
    case 'circled':
      return {
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderWidth: BORDER_WIDTH,
      };
    case 'filled':
      return { backgroundColor: colors.surfaceRaised, width: 48, height: 48 };
    case 'plain':
      return null;
  }
}

export function IconButton({
  icon,
  label,
  variant = 'circled',
  color = variant === 'plain' ? 'textSecondary' : 'text',
  iconSize,
  hasIndicator = false,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={label}
      feedback={variant === 'plain' ? 'highlight' : 'opacity'}
      style={[styles.button, getVariantStyle(colors, variant), style]}
    >
      <Icon name={icon} size={iconSize} color={props.selected ? 'accent' : color} />
      {hasIndicator && (
        <View
          style={[
            styles.indicator,
            { backgroundColor: colors.accent, borderColor: colors.surface },
          ]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  indicator: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});
