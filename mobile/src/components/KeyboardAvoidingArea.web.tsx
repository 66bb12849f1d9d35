import { useSyncExternalStore, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

let keyboardHeight = 0;

/** Mobile browsers shrink the visual viewport, but not the layout viewport, for the keyboard. */
function subscribeToViewport(onChange: () => void): () => void {
  const viewport = window.visualViewport;

  function measureKeyboard(): void {
    // Pinch zoom shrinks the visual viewport too.
    keyboardHeight =
      viewport?.scale === 1
        ? Math.floor(window.innerHeight - viewport.height - viewport.offsetTop)
        : 0;
    onChange();
  }

  viewport?.addEventListener('resize', measureKeyboard);
  viewport?.addEventListener('scroll', measureKeyboard);
  return () => {
    viewport?.removeEventListener('resize', measureKeyboard);
    viewport?.removeEventListener('scroll', measureKeyboard);
  };
}

export function KeyboardAvoidingArea({
  bottomInset,
  style,
  ...props
}: ViewProps & { bottomInset: number }): ReactNode {
  const coveredHeight = useSyncExternalStore(subscribeToViewport, () => keyboardHeight);
  return (
    <View {...props} style={[style, { paddingBottom: Math.max(0, coveredHeight - bottomInset) }]} />
  );
}
