import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SPACING, useTheme } from '../theme';

const GRADIENT_HEIGHT = 44;

type BottomFadeProps = { inset: number; style?: ViewStyle };

/** Fades content out behind the floating bars, which cover `inset` at the bottom of the window. */
export function BottomFade({ inset, style }: BottomFadeProps): ReactNode {
  const { background } = useTheme().colors;
  const gradientId = useId();
  const height = inset + SPACING.lg;
  return (
    <View aria-hidden style={[styles.fade, { height }, style]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={GRADIENT_HEIGHT / height} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
