import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  FONT_WEIGHTS,
  MAX_HEADING_FONT_SCALE,
  TYPOGRAPHY,
  useTheme,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '../theme';

export type TextProps = NativeTextProps & {
  /** `inherit` keeps the font of the enclosing `Text`. */
  variant?: TextVariant | 'inherit';
  color?: ColorToken;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = variant === 'inherit' ? undefined : 'text',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : undefined}
      {...props}
      style={[
        variant !== 'inherit' && TYPOGRAPHY[variant],
        color && { color: colors[color] },
        weight && FONT_WEIGHTS[weight],
        align && styles[align],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
