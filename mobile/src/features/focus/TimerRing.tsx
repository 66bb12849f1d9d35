import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { clampProgress } from '../../components/progress';
import { Text } from '../../components/Text';
import { DURATIONS_MS, TYPOGRAPHY, useLayout, useTheme, type ColorToken } from '../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 12;
const SIZES = { min: 190, phone: 264, wide: 340 };
const MAX_WINDOW_HEIGHT_FRACTION = 0.34;
/** The number of characters that fit in a ring of `SIZES.phone` at the timer's font size. */
const MAX_FULL_SIZE_LENGTH = 6;

type TimerRingProps = {
  digits: string;
  /** 0 to 1, drawn clockwise from the top. */
  progress: number;
  color?: ColorToken;
  digitColor?: ColorToken;
  /** Shown below the digits. */
  children: ReactNode;
};

export function TimerRing({
  digits,
  progress,
  color = 'accent',
  digitColor,
  children,
}: TimerRingProps): ReactNode {
  const { colors } = useTheme();
  const { height, isWide } = useLayout();
  const size = Math.max(
    SIZES.min,
    Math.min(isWide ? SIZES.wide : SIZES.phone, Math.round(height * MAX_WINDOW_HEIGHT_FRACTION)),
  );
  const textScale = (size / SIZES.phone) * Math.min(1, MAX_FULL_SIZE_LENGTH / digits.length);
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  const fraction = useSharedValue(clampProgress(progress));
  useEffect(() => {
    fraction.set(
      withTiming(clampProgress(progress), {
        duration: DURATIONS_MS.long,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [fraction, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceRaised} />
          <AnimatedCircle
            {...circle}
            animatedProps={animatedProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
          />
        </Svg>
      </View>
      <Text
        role="timer"
        variant="timer"
        color={digitColor}
        allowFontScaling={false}
        style={{
          fontSize: TYPOGRAPHY.timer.fontSize * textScale,
          lineHeight: TYPOGRAPHY.timer.lineHeight * textScale,
        }}
      >
        {digits}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 14,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
