import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BORDER_WIDTH, useTheme } from '../theme';

type DividerProps = { inset?: number };

export function Divider({ inset = 0 }: DividerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ height: BORDER_WIDTH, marginHorizontal: inset, backgroundColor: colors.border }}
    />
  );
}
