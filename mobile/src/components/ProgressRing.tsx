import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme';
import { clampProgress, getProgressAriaProps } from './progress';

type ProgressRingProps = {
  /** 0 to 1, drawn clockwise from the top. */
  progress: number;
  size?: number;
  strokeWidth?: number;
  /** A colour value; the default is the accent. */
  color?: string;
  /** The accessible name. */
  label?: string;
  /** Centred inside the ring. */
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  size = 34,
  strokeWidth = 4,
  color,
  label,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const fraction = clampProgress(progress);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View {...getProgressAriaProps(progress, label)} style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceRaised} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={color ?? colors.accent}
              strokeLinecap="round"
              strokeDasharray={`${circumference * fraction} ${circumference}`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
