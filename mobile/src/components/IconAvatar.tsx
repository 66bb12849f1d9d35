import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneColors, RADII, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

type IconAvatarProps = { icon: IconName; tone?: Tone; size?: number };

/** An icon in a tinted circle. At the default size it aligns with `Avatar`. */
export function IconAvatar({ icon, tone = 'accent', size = 32 }: IconAvatarProps): ReactNode {
  const { foreground, backgroundColor } = getToneColors(useTheme().colors, tone);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
