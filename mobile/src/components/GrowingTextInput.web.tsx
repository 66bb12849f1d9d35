import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';
import type { TextInputKeyPressEvent, TextStyle } from 'react-native';
import type { GrowingTextInputProps } from './GrowingTextInput';
import { TextInput, type TextInputHandle } from './TextInput';

const CONTENT_SIZING = { fieldSizing: 'content' } as TextStyle;

/** react-native-web implements neither automatic height nor `submitBehavior`. */
export function GrowingTextInput({
  onSubmit,
  style,
  ref,
  ...props
}: GrowingTextInputProps): ReactNode {
  const inputRef = useRef<TextInputHandle & HTMLTextAreaElement>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInputHandle, []);

  // A text area starts with the caret before its text; native inputs start after it.
  useLayoutEffect(() => {
    const input = inputRef.current;
    input?.setSelectionRange(input.textLength, input.textLength);
  }, []);

  function submitOnEnter(event: TextInputKeyPressEvent): void {
    const { key, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (!onSubmit || key !== 'Enter' || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <TextInput
      ref={inputRef}
      multiline
      onKeyPress={submitOnEnter}
      {...props}
      style={[CONTENT_SIZING, style]}
    />
  );
}
