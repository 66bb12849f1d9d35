import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useTheme, type ColorToken } from '../theme';

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
};

/** Decorative: the enclosing control carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
  style,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[{ lineHeight: size }, style]}
    />
  );
});
