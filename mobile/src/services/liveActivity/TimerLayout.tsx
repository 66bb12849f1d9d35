import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { JSX } from 'react';
import type { Colors } from '../../theme';
import type { TimerContent } from './types';

/** Runs in the widget extension: it can use only its arguments and the exports of `@expo/ui`. */
export function TimerLayout(
  content: TimerContent,
  { colorScheme, isStale }: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { clock, palettes } = content;
  const isOvertime = content.isOvertime || isStale === true;
  const tone = isOvertime ? 'danger' : 'accent';

  function renderDigits(colors: Colors, size: number): JSX.Element {
    const modifiers = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(colors[tone]),
      multilineTextAlignment('trailing'),
      lineLimit(1),
      minimumScaleFactor(0.6),
      // A timer text takes all the width that it is offered.
      frame({ width: size * 3.2, alignment: 'trailing' }),
    ];
    return 'digits' in clock ? (
      <Text modifiers={modifiers}>{clock.digits}</Text>
    ) : (
      <Text date={new Date(clock.endMs)} dateStyle="timer" modifiers={modifiers} />
    );
  }

  function renderProgress(colors: Colors): JSX.Element {
    const modifiers = [tint(colors[tone]), labelsHidden()];
    if ('digits' in clock) return <ProgressView value={clock.progress} modifiers={modifiers} />;
    const interval = { lower: new Date(clock.startMs), upper: new Date(clock.endMs) };
    return <ProgressView timerInterval={interval} countsDown={false} modifiers={modifiers} />;
  }

  function renderSummary(colors: Colors, digitSize: number, inset: number): JSX.Element {
    return (
      <VStack
        spacing={8}
        modifiers={[padding({ all: inset }), activityBackgroundTint(colors.surface)]}
      >
        <HStack spacing={4}>
          <VStack alignment="leading" spacing={2} modifiers={[lineLimit(1)]}>
            <Text modifiers={[font({ size: 16, weight: 'bold' }), foregroundStyle(colors.text)]}>
              {content.title}
            </Text>
            <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.textSecondary)]}>
              {isOvertime ? content.overtimeStatus : content.status}
            </Text>
          </VStack>
          <Spacer minLength={0} />
          {renderDigits(colors, digitSize)}
        </HStack>
        {renderProgress(colors)}
      </VStack>
    );
  }

  // The Dynamic Island and the watch are black in both themes.
  const icon = (
    <Image systemName={'digits' in clock ? 'pause.fill' : 'timer'} color={palettes.dark[tone]} />
  );
  return {
    banner: renderSummary(palettes[colorScheme], 34, 16),
    bannerSmall: renderSummary(palettes.dark, 18, 8),
    compactLeading: icon,
    compactTrailing: renderDigits(palettes.dark, 14),
    minimal: icon,
    expandedBottom: renderSummary(palettes.dark, 34, 8),
  };
}
