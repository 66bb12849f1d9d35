import { useCallback, useState } from 'react';

const INITIAL_ITEM_COUNT = 100;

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
