import type { View } from 'react-native';

export type Point = { x: number; y: number };
export type Rect = Point & { width: number; height: number };

const EMPTY_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };

/** Returns the bounds of `view` in window coordinates, in which drag events are also given. */
export function measureView(view: View | null): Rect {
  if (!view) return EMPTY_RECT;
  const { x, y, width, height } = view.getBoundingClientRect();
  return { x, y, width, height };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
}
