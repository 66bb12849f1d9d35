import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { ILLUSTRATION_PATHS } from './illustrationPaths';

export type IllustrationName = keyof typeof ILLUSTRATION_PATHS;

type IllustrationProps = { name: IllustrationName };

export function Illustration({ name }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const { filled, stroked, faint } = ILLUSTRATION_PATHS[name];
  return (
    <View aria-hidden>
      <Svg width={180} height={120} viewBox="0 0 180 120">
        <G
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={faint} strokeOpacity={0.45} />
          <Path d={filled} fill={colors.accentBackground} />
          <Path d={stroked} />
        </G>
      </Svg>
    </View>
  );
}
