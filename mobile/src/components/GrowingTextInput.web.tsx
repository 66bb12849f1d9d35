import type { ReactNode } from 'react';
import type { TextInputKeyPressEvent, TextStyle } from 'react-native';
import type { GrowingTextInputProps } from './GrowingTextInput';
import { TextInput } from './TextInput';

const CONTENT_SIZING = { fieldSizing: 'content' } as TextStyle;

/** react-native-web implements neither automatic height nor `submitBehavior`. */
export function GrowingTextInput({ onSubmit, style, ...props }: GrowingTextInputProps): ReactNode {
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    const { key, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (!onSubmit || key !== 'Enter' || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <TextInput multiline onKeyPress={submitOnEnter} {...props} style={[CONTENT_SIZING, style]} />
  );
}
