import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { EXIT_DURATION_MS } from './ExitTransition';
import { markExitingItems, type TaskListItem } from './taskListItems';

type RetainedItems = { items: readonly TaskListItem[]; retainItems: () => void };

/**
 * After `retainItems`, keeps the current items for one exit transition and marks those that
 * `liveItems` no longer has. An edit is therefore committed at once and never waits for its motion.
 */
export function useRetainedItems(liveItems: readonly TaskListItem[]): RetainedItems {
  // A wrapper, so that each `retainItems` call is a new state and restarts the timeout.
  const [retained, setRetained] = useState<{ items: readonly TaskListItem[] } | null>(null);
  const liveItemsRef = useRef(liveItems);
  useLayoutEffect(() => {
    liveItemsRef.current = liveItems;
  }, [liveItems]);

  const retainItems = useCallback(() => {
    const items = liveItemsRef.current;
    setRetained((current) => ({ items: current?.items ?? items }));
  }, []);

  useEffect(() => {
    if (!retained) return;
    const timeout = setTimeout(() => setRetained(null), EXIT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [retained]);

  const items = useMemo(
    () => (retained ? markExitingItems(retained.items, liveItems) : liveItems),
    [retained, liveItems],
  );
  return { items, retainItems };
}
