import { sumValues } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, useTheme } from '../theme';
import { clampProgress, getProgressAriaProps } from './progress';

/** `progress` is a fraction of the whole bar. `color` is a colour value; the default is the accent. */
export type ProgressSegment = { progress: number; color?: string };

type ProgressBarProps = (ProgressSegment | { segments: readonly ProgressSegment[] }) & {
  /** The accessible name. */
  label?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

/** Segments whose sum exceeds 1 shrink to fit. */
export function ProgressBar({ label, height = 8, style, ...value }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const segments = ('segments' in value ? value.segments : [value]).filter(
    ({ progress }) => progress > 0,
  );
  const total = sumValues(segments, ({ progress }) => progress);

  return (
    <View
      {...getProgressAriaProps(total, label)}
      style={[styles.track, { height, backgroundColor: colors.surfaceRaised }, style]}
    >
      {segments.map(({ progress, color = colors.accent }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { width: `${clampProgress(progress) * 100}%`, backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2, borderRadius: RADII.full, overflow: 'hidden' },
  segment: { flexShrink: 1 },
});
