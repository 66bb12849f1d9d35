import { Circle, HStack, Image, Link, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  multilineTextAlignment,
  padding,
  shapes,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { WidgetContent, WidgetLink, WidgetTask } from '../types';

/** Runs in the widget extension: it can use only its arguments and the exports of `@expo/ui`. */
export function TodayLayout(
  { content }: { content?: WidgetContent },
  { colorScheme, widgetFamily }: WidgetEnvironment,
): JSX.Element {
  'widget';
  // WidgetKit renders its placeholder without props.
  if (!content)
    return <Image systemName="sun.max" modifiers={[containerBackground('clear', 'widget')]} />;

  const colors = content.palettes[colorScheme ?? 'light'];
  const isLarge = widgetFamily === 'systemLarge';
  const fullWidth = frame({ maxWidth: Infinity, alignment: 'leading' });
  const { now } = content;

  function renderText(text: string, size: number, color: string, lineCount: number): JSX.Element {
    return (
      <Text
        modifiers={[
          font({ size, weight: color === colors.textSecondary ? 'medium' : 'semibold' }),
          foregroundStyle(color),
          lineLimit(lineCount),
          multilineTextAlignment('leading'),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderIconLink(
    link: WidgetLink,
    name: 'plus.circle.fill' | 'play',
    size: number,
  ): JSX.Element {
    return (
      <Link destination={link.url} modifiers={[accessibilityLabel(link.label)]}>
        <Image
          systemName={name}
          size={size}
          color={colors.accent}
          modifiers={[frame({ width: 44, height: 44 })]}
        />
      </Link>
    );
  }

  function renderTask(task: WidgetTask, titleSize: number, lineCount: number): JSX.Element {
    return (
      <Link key={task.id} destination={task.url}>
        <VStack
          alignment="leading"
          spacing={1}
          modifiers={[fullWidth, frame({ minHeight: isLarge ? 44 : 38 })]}
        >
          {renderText(task.title, titleSize, colors.text, lineCount)}
          <HStack spacing={5}>
            <Circle
              modifiers={[foregroundStyle(task.projectColor), frame({ width: 7, height: 7 })]}
            />
            {renderText(task.detail, 12, task.isOverdue ? colors.warning : colors.textSecondary, 1)}
          </HStack>
        </VStack>
      </Link>
    );
  }

  const nowCard = (
    <HStack
      spacing={0}
      modifiers={[
        padding({ horizontal: 10, vertical: isLarge ? 8 : 4 }),
        frame(isLarge ? { minHeight: 72 } : { maxHeight: Infinity }),
        background(colors.accentBackground, shapes.roundedRectangle({ cornerRadius: 14 })),
      ]}
    >
      <VStack alignment="leading" spacing={0} modifiers={[fullWidth]}>
        {now && renderText(now.label, 11, colors.accent, 1)}
        {now
          ? renderTask(now.task, isLarge ? 18 : 15, 2)
          : renderText(content.message, 15, colors.text, 3)}
      </VStack>
      {now && isLarge && renderIconLink(now.focusLink, 'play', 20)}
    </HStack>
  );
  const nextTasks = content.nextTasks.slice(0, isLarge ? 4 : 2);
  const taskList = nextTasks.length > 0 && (
    <VStack spacing={0} modifiers={[padding({ leading: 10 })]}>
      {nextTasks.map((task) => renderTask(task, 14, 1))}
    </VStack>
  );

  return (
    <VStack
      spacing={4}
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'top' }),
        padding({ horizontal: 12, top: 8, bottom: 12 }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(content.todayUrl),
      ]}
    >
      <HStack spacing={8} modifiers={[padding({ leading: 10 })]}>
        <VStack alignment="leading" spacing={0}>
          {renderText(content.title, 17, colors.text, 1)}
          {content.subtitle !== '' && renderText(content.subtitle, 12, colors.textSecondary, 1)}
        </VStack>
        <Spacer />
        <ProgressView
          value={content.progress}
          modifiers={[tint(colors.accent), frame({ width: 48 })]}
        />
        {renderIconLink(content.addLink, 'plus.circle.fill', 32)}
      </HStack>
      {isLarge ? (
        <VStack spacing={6}>
          {nowCard}
          {taskList}
        </VStack>
      ) : (
        <HStack alignment="top" spacing={0}>
          {nowCard}
          {taskList}
        </HStack>
      )}
    </VStack>
  );
}
