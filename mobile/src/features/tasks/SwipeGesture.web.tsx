import {
  useRef,
  type CSSProperties,
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';
import { DURATIONS_MS } from '../../theme';
import {
  ACTIVATION_DISTANCE,
  getSwipeState,
  hasSwipeStateChanged,
  type SwipeGestureProps,
} from './swipeState';

const CONTAINER_STYLE: CSSProperties = {
  position: 'relative',
  touchAction: 'pan-y pinch-zoom',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

type Press = { pointerId: number; startX: number; startY: number; offsetX: number };

/** Pointer events keep Reanimated and Gesture Handler out of the start bundle. */
export function SwipeGesture({
  disabled,
  background,
  onStateChange,
  onRelease,
  children,
}: SwipeGestureProps): ReactNode {
  const contentRef = useRef<HTMLDivElement>(null);
  const pressRef = useRef<Press | null>(null);
  const hasSwipedRef = useRef(false);

  function moveContent(offsetX: number, durationMs = 0): void {
    contentRef.current?.style.setProperty('transition', `transform ${durationMs}ms ease-out`);
    contentRef.current?.style.setProperty('transform', `translateX(${offsetX}px)`);
  }

  function startPress({ pointerId, isPrimary, button, clientX, clientY }: PointerEvent): void {
    if (!isPrimary) return;
    hasSwipedRef.current = false;
    pressRef.current =
      disabled || button !== 0 ? null : { pointerId, startX: clientX, startY: clientY, offsetX: 0 };
  }

  function trackPointer({
    pointerId,
    buttons,
    clientX,
    clientY,
    currentTarget,
  }: PointerEvent): void {
    const press = pressRef.current;
    if (press?.pointerId !== pointerId) return;
    const offsetX = clientX - press.startX;
    if (!hasSwipedRef.current) {
      if (buttons === 0 || Math.abs(clientY - press.startY) > ACTIVATION_DISTANCE)
        pressRef.current = null;
      if (!pressRef.current || Math.abs(offsetX) <= ACTIVATION_DISTANCE) return;
      hasSwipedRef.current = true;
      currentTarget.setPointerCapture(pointerId);
    }
    if (hasSwipeStateChanged(press.offsetX, offsetX)) onStateChange(getSwipeState(offsetX));
    press.offsetX = offsetX;
    moveContent(offsetX);
  }

  function endPress({ type, pointerId }: PointerEvent): void {
    const press = pressRef.current;
    if (press?.pointerId !== pointerId) return;
    pressRef.current = null;
    if (press.offsetX === 0) return onStateChange(null);
    moveContent(0, DURATIONS_MS.short);
    if (type === 'pointerup') onRelease(getSwipeState(press.offsetX));
  }

  function suppressClick(event: MouseEvent): void {
    // `detail` is 0 for a click from the keyboard or assistive technology.
    if (hasSwipedRef.current && event.detail > 0) event.stopPropagation();
  }

  return (
    <div
      onPointerDown={startPress}
      onPointerMove={trackPointer}
      onPointerUp={endPress}
      onPointerCancel={endPress}
      onClickCapture={suppressClick}
      style={CONTAINER_STYLE}
    >
      {background}
      <div
        ref={contentRef}
        onTransitionEnd={({ target }) => target === contentRef.current && onStateChange(null)}
      >
        {children}
      </div>
    </div>
  );
}
