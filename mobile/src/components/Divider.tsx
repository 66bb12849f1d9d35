import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { BORDER_WIDTH, useTheme } from '../theme';

type DividerProps = { inset?: number; style?: StyleProp<ViewStyle> };

export function Divider({ inset = 0, style }: DividerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { height: BORDER_WIDTH, marginHorizontal: inset, backgroundColor: colors.border },
        style,
      ]}
    />
  );
}
