import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { TextInput } from '../../components/TextInput';
import { SPACING } from '../../theme';
import {
  INPUT_PADDING,
  INPUT_TEXT_STYLE,
  MAX_INPUT_HEIGHT,
  type HighlightedInputProps,
} from './highlightedInputProps';
import { HighlightedText } from './HighlightedText';

const ZERO_WIDTH_SPACE = '\u200B';

/** Separates adjacent highlights. */
const WORD_SPACING_STYLE = { wordSpacing: 3 };

/**
 * A textarea cannot style parts of its text, so a transparent one covers a highlighted copy. The
 * copy sets the size of both and they scroll together, which keeps their line breaks identical.
 */
export function HighlightedInput({
  text,
  tokens,
  onSubmit,
  ...props
}: HighlightedInputProps): ReactNode {
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: Partial<KeyboardEvent> = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <ScrollView style={styles.scrollView}>
      <HighlightedText
        aria-hidden
        // The last character gives an empty last line its height.
        text={text + ZERO_WIDTH_SPACE}
        tokens={tokens}
        style={styles.text}
      />
      <TextInput
        {...props}
        multiline
        value={text}
        onKeyPress={handleKeyPress}
        style={[styles.text, StyleSheet.absoluteFill, styles.input]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: MAX_INPUT_HEIGHT,
    marginHorizontal: -SPACING.xs,
  },
  text: {
    ...INPUT_TEXT_STYLE,
    ...WORD_SPACING_STYLE,
    paddingHorizontal: SPACING.xs,
    paddingVertical: INPUT_PADDING,
  },
  input: { color: 'transparent', overflow: 'hidden' },
});
