import { AccessoryWidgetBackground, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { WidgetContent } from '../types';

/** Runs in the widget extension: it can use only its arguments and the exports of `@expo/ui`. */
export function QuickAddLayout(
  { content }: { content?: WidgetContent },
  { colorScheme, widgetFamily }: WidgetEnvironment,
): JSX.Element {
  'widget';
  // WidgetKit renders its placeholder without props.
  if (!content)
    return <Image systemName="plus" modifiers={[containerBackground('clear', 'widget')]} />;

  const colors = content.palettes[colorScheme ?? 'light'];
  const { url, label, hint } = content.addLink;
  if (widgetFamily === 'accessoryCircular') {
    return (
      <ZStack
        modifiers={[
          accessibilityLabel(label),
          containerBackground('clear', 'widget'),
          widgetURL(url),
        ]}
      >
        <AccessoryWidgetBackground />
        <Image systemName="plus" size={24} />
      </ZStack>
    );
  }

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        padding({ all: 16 }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(url),
      ]}
    >
      <Image systemName="plus.circle.fill" size={48} color={colors.accent} />
      <Spacer minLength={0} />
      <Text modifiers={[font({ size: 20, weight: 'bold' }), foregroundStyle(colors.text)]}>
        {label}
      </Text>
      <Text
        modifiers={[font({ size: 12, weight: 'medium' }), foregroundStyle(colors.textSecondary)]}
      >
        {hint}
      </Text>
    </VStack>
  );
}
