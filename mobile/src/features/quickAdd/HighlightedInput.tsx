import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from '../../components/TextInput';
import {
  INPUT_PADDING,
  INPUT_TEXT_STYLE,
  MAX_INPUT_HEIGHT,
  type HighlightedInputProps,
} from './highlightedInputProps';
import { HighlightedText } from './HighlightedText';

/** The native input takes styled text as its children, so the platform lays out the highlights. */
export function HighlightedInput({
  text,
  tokens,
  onSubmit,
  ...props
}: HighlightedInputProps): ReactNode {
  return (
    <TextInput
      {...props}
      multiline
      submitBehavior="submit"
      onSubmitEditing={() => onSubmit()}
      style={styles.input}
    >
      <HighlightedText text={text} tokens={tokens} style={INPUT_TEXT_STYLE} />
    </TextInput>
  );
}

const styles = StyleSheet.create({
  input: {
    ...INPUT_TEXT_STYLE,
    minHeight: INPUT_TEXT_STYLE.lineHeight + 2 * INPUT_PADDING,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 0,
    paddingVertical: INPUT_PADDING,
    verticalAlign: 'top',
  },
});
