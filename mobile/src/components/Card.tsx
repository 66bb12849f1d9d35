import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BORDER_WIDTH, RADII, SPACING, useTheme } from '../theme';

export type CardProps = ViewProps & {
  /** `accent` outlines the screen's main card; `raised` is a note inside another card. */
  variant?: 'default' | 'accent' | 'raised';
  padded?: boolean;
};

export function Card({
  variant = 'default',
  padded = true,
  style,
  ...props
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle =
    variant === 'raised'
      ? [styles.raised, { backgroundColor: colors.surfaceRaised }]
      : [
          styles.outlined,
          {
            backgroundColor: colors.surface,
            borderColor: variant === 'accent' ? colors.accentBorder : colors.border,
          },
        ];
  return <View {...props} style={[variantStyle, !padded && styles.unpadded, style]} />;
}

const styles = StyleSheet.create({
  outlined: { padding: SPACING.lg, borderWidth: BORDER_WIDTH, borderRadius: RADII.card },
  raised: { padding: SPACING.md, borderRadius: RADII.input },
  unpadded: { padding: 0, overflow: 'hidden' },
});
