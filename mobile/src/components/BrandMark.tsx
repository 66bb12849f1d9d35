import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

/** The geometry matches assets/mark.svg. */
export function BrandMark({ size = 64 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={colors.accent} />
        <G fill={colors.onAccent}>
          <Rect x={26.5} y={16.5} width={19} height={5} rx={2.5} opacity={0.4} />
          <Circle cx={17} cy={32} r={5.5} />
          <Rect x={26.5} y={28.5} width={27} height={7} rx={3.5} />
          <Rect x={26.5} y={42.5} width={16} height={5} rx={2.5} opacity={0.4} />
        </G>
      </Svg>
    </View>
  );
}
