import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

type KeyboardAvoidingAreaProps = ViewProps & {
  /** Bottom padding in the children that the keyboard may cover. */
  bottomInset: number;
};

// Android draws edge to edge and does not resize the window, so both platforms need padding.
export function KeyboardAvoidingArea({
  bottomInset,
  ...props
}: KeyboardAvoidingAreaProps): ReactNode {
  return (
    <KeyboardAvoidingView {...props} behavior="padding" keyboardVerticalOffset={-bottomInset} />
  );
}
