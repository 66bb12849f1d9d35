import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type {
  ReorderableListProps,
  ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS } from '../../theme';

const DROP_DURATION_MS = DURATIONS_MS.short;
const REORDER_TIMEOUT_MS = 2 * DROP_DURATION_MS;

type Drop = ReorderableListReorderEvent;

type ReorderHandlers = {
  isDragging: SharedValue<boolean>;
  /** Part of every cell's key. */
  cellVersion: number;
  listHandlers: Pick<
    ReorderableListProps<unknown>,
    'animationDuration' | 'onDragStart' | 'onDragEnd' | 'onReorder'
  >;
};

/**
 * Calls `onDrop` once per drop. react-native-reorderable-list 0.18 omits `onReorder`, and leaves its
 * cells translated, when a row is released exactly at its new offset. That drop is applied after a
 * timeout, and a new `cellVersion` resets the cells.
 */
export function useReorderHandlers(onDrop: (drop: Drop) => void): ReorderHandlers {
  const isDragging = useSharedValue(false);
  const [cellVersion, setCellVersion] = useState(0);
  const [lastDrop, setLastDrop] = useState<Drop | null>(null);
  const isDropPendingRef = useRef(false);

  function applyDrop(drop: Drop): void {
    if (isDropPendingRef.current) onDrop(drop);
    isDropPendingRef.current = false;
  }

  const applyOmittedDrop = useEffectEvent((drop: Drop) => {
    if (isDropPendingRef.current) setCellVersion(cellVersion + 1);
    applyDrop(drop);
  });

  useEffect(() => {
    if (!lastDrop) return;
    const timeout = setTimeout(() => applyOmittedDrop(lastDrop), REORDER_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [lastDrop]);

  const recordDrop = useCallback((drop: Drop) => {
    isDropPendingRef.current = true;
    setLastDrop(drop);
  }, []);

  const onDragStart = useCallback(() => {
    'worklet';
    isDragging.set(true);
  }, [isDragging]);

  const onDragEnd = useCallback(
    (drop: Drop) => {
      'worklet';
      isDragging.set(false);
      if (drop.from !== drop.to) scheduleOnRN(recordDrop, drop);
    },
    [isDragging, recordDrop],
  );

  return {
    isDragging,
    cellVersion,
    listHandlers: {
      animationDuration: DROP_DURATION_MS,
      onDragStart,
      onDragEnd,
      onReorder: applyDrop,
    },
  };
}
