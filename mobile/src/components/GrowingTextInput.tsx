import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from './TextInput';

export type GrowingTextInputProps = TextInputProps & {
  /** Makes Enter submit, with the keyboard kept open, instead of starting a new line. */
  onSubmit?: () => void;
};

/** A `TextInput` that wraps its text and grows with it. */
export function GrowingTextInput({ onSubmit, ...props }: GrowingTextInputProps): ReactNode {
  return (
    <TextInput
      multiline
      textAlignVertical="top"
      submitBehavior={onSubmit ? 'submit' : 'newline'}
      onSubmitEditing={onSubmit}
      {...props}
    />
  );
}
