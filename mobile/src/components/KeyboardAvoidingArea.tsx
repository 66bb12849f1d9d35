import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

type KeyboardAvoidingAreaProps = Omit<ViewProps, 'onLayout'> & {
  /** Bottom padding in the children that the keyboard may cover. */
  bottomInset: number;
};

// Android draws edge to edge and does not resize the window, so both platforms need padding.
export function KeyboardAvoidingArea({
  bottomInset,
  ...props
}: KeyboardAvoidingAreaProps): ReactNode {
  // `KeyboardAvoidingView` assumes that its parent starts at the top of the window, which is false
  // under a banner. The area ends at the bottom of the window, so its layout gives that distance.
  const windowHeight = useSafeAreaFrame().height;
  const [bottomEdge, setBottomEdge] = useState(windowHeight);
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      keyboardVerticalOffset={Math.max(0, windowHeight - bottomEdge) - bottomInset}
      onLayout={({ nativeEvent: { layout } }) => setBottomEdge(layout.y + layout.height)}
    />
  );
}
