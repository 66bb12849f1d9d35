import { useLayoutEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import type { SceneProps } from './Scene';

const VISIBLE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};
const HIDDEN_STYLE: CSSProperties = { ...VISIBLE_STYLE, visibility: 'hidden' };

/**
 * Hides a covered screen and keeps its layout, scroll position and keyboard focus. Under
 * `display: none`, a virtualised list would measure rows of zero height and mount all of them.
 */
export function Scene({ isVisible, children }: SceneProps): ReactNode {
  const focusedButtonRef = useRef<HTMLElement | null>(null);

  useLayoutEffect(() => {
    if (isVisible && document.activeElement === document.body)
      focusedButtonRef.current?.focus({ preventScroll: true });
  }, [isVisible]);

  return (
    <div
      inert={!isVisible}
      onFocus={({ target }) => {
        // Focusing a text field again would open the on-screen keyboard.
        focusedButtonRef.current = target.matches('button:focus-visible') ? target : null;
      }}
      style={isVisible ? VISIBLE_STYLE : HIDDEN_STYLE}
    >
      {children}
    </div>
  );
}
