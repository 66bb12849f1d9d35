import type { ReactNode } from 'react';

export const ACTIVATION_DISTANCE = 12;
export const TRIGGER_DISTANCE = 88;

export type SwipeDirection = 'left' | 'right';

/** `isPastThreshold` is true while releasing would run the action. */
export type SwipeState = { direction: SwipeDirection; isPastThreshold: boolean };

export type SwipeGestureProps = {
  disabled: boolean;
  /** Shown beneath `children`, which follow the pointer. */
  background: ReactNode;
  /** Receives `null` once the row is back at rest. */
  onStateChange: (state: SwipeState | null) => void;
  onRelease: (state: SwipeState) => void;
  children: ReactNode;
};

export function getSwipeState(offsetX: number): SwipeState {
  'worklet';
  return {
    direction: offsetX > 0 ? 'right' : 'left',
    isPastThreshold: Math.abs(offsetX) >= TRIGGER_DISTANCE,
  };
}

export function hasSwipeStateChanged(previousOffsetX: number, offsetX: number): boolean {
  'worklet';
  if (previousOffsetX === 0) return true;
  const previous = getSwipeState(previousOffsetX);
  const next = getSwipeState(offsetX);
  return next.direction !== previous.direction || next.isPastThreshold !== previous.isPastThreshold;
}
