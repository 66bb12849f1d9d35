import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, RADII, useTheme } from '../theme';
import { Text } from './Text';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/, 2);
  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}

export function Avatar({ name, size = 32 }: { name: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.accentBackground, borderColor: colors.accentBorder };
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.avatar, fill, { width: size, height: size }]}
    >
      <Text
        allowFontScaling={false}
        weight="bold"
        color="accent"
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.full,
  },
});
