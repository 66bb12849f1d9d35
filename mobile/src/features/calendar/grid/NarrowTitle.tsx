import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextProps } from '../../../components/Text';
import { useGrid } from './gridContext';
import { GridText } from './GridText';

export const NARROW_LINE_HEIGHT = 13;

/** Below this width a line holds about five letters. */
const MIN_HORIZONTAL_WIDTH = 28;
const MAX_WORDS_PER_LINE = 3;

type NarrowTitleProps = TextProps & { title: string; width: number; height: number };

/**
 * A title in a narrow block. A truncated word is easier to recognise than one that is broken across
 * lines, so each word shows only its first line, which also ends on a whole letter.
 */
export function NarrowTitle({
  title,
  width,
  height,
  style,
  ...textProps
}: NarrowTitleProps): ReactNode {
  const { scale } = useGrid();
  const lineHeight = NARROW_LINE_HEIGHT * scale;
  const isVertical = width < MIN_HORIZONTAL_WIDTH * scale && height > width * 1.5;
  const lineCount = isVertical ? 1 : Math.max(1, Math.floor(height / lineHeight));
  const words =
    lineCount > 1
      ? title.split(' ', lineCount * MAX_WORDS_PER_LINE)
      : [title.replaceAll(' ', '\u00a0')];
  const verticalStyle = {
    width: height,
    left: (width - height) / 2,
    top: (height - lineHeight) / 2,
    transform: [{ rotate: '90deg' }],
  };

  return (
    <View
      style={[styles.words, { maxHeight: lineCount * lineHeight }, isVertical && verticalStyle]}
    >
      {words.map((word, index) => (
        <View key={index} style={[styles.firstLine, { height: lineHeight }]}>
          <GridText
            {...textProps}
            numberOfLines={2}
            style={[styles.word, { height: 2 * lineHeight }, style]}
          >
            {word}
          </GridText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2, overflow: 'hidden' },
  firstLine: { maxWidth: '100%', overflow: 'hidden' },
  word: { fontSize: 10, lineHeight: NARROW_LINE_HEIGHT, letterSpacing: -0.2 },
});
