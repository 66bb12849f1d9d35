import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, DURATIONS_MS, RADII, useTheme } from '../theme';

/** react-native-web's `Switch` renders a focusable input, which cannot be nested in a control. */
export function SwitchIndicator({ value }: { value: boolean }): ReactNode {
  const { colors, reduceMotion } = useTheme();
  const trackStyle = {
    backgroundColor: value ? colors.accent : colors.surfaceRaised,
    borderColor: value ? colors.accent : colors.textSecondary,
  };
  const thumbStyle = {
    backgroundColor: value ? colors.onAccent : colors.textSecondary,
    transform: [{ translateX: value ? 18 : 0 }, { scale: value ? 1 : 0.8 }],
  };
  return (
    <View style={[styles.track, trackStyle]}>
      <View style={[styles.thumb, !reduceMotion && styles.animated, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderWidth: BORDER_WIDTH, borderRadius: RADII.full },
  thumb: { width: 20, height: 20, borderRadius: RADII.full },
  animated: { transitionProperty: 'transform', transitionDuration: `${DURATIONS_MS.short}ms` },
});
