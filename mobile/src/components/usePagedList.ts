import { useCallback, useState } from 'react';

const INITIAL_ITEM_COUNT = 100;

/** FlashList props for a list that is paged with `usePagedList`. */
export const PAGED_LIST_PROPS = {
  onEndReachedThreshold: 3,
  // Anchoring would hide an item that is inserted above the first visible one.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
} as const;

type PagedList = {
  maxItemCount: number;
  /** For `onEndReached`. Raises `maxItemCount` if the `loadedCount` items have reached it. */
  loadMoreItems: (loadedCount: number) => void;
};

/** FlashList lays out all of `data` on every change, so a long list passes only its first items. */
export function usePagedList(): PagedList {
  const [maxItemCount, setMaxItemCount] = useState(INITIAL_ITEM_COUNT);
  const loadMoreItems = useCallback(
    (loadedCount: number) => setMaxItemCount((count) => (loadedCount >= count ? count * 2 : count)),
    [],
  );
  return { maxItemCount, loadMoreItems };
}
