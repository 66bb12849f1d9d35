import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { Platform } from 'react-native';

/** FlashList's defaults for the distance beyond the viewport within which rows are mounted. */
const DRAW_DISTANCE = Platform.OS === 'web' ? 500 : 250;
const OFFSCREEN_DELAY_MS = 150;

/** Anchoring would hide an item that is inserted above the first visible one. */
const NO_POSITION_ANCHOR = { disabled: true };

/** Each batch of the first render costs a layout pass. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A FlashList that paints its visible rows first and mounts the offscreen ones afterwards. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const hasItems = Boolean(props.data?.length);
  const [drawDistance, setDrawDistance] = useState(0);

  useEffect(() => {
    if (!hasItems) return setDrawDistance(0);
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), OFFSCREEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasItems]);

  return (
    <FlashList
      drawDistance={drawDistance}
      overrideProps={OVERRIDE_PROPS}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      onEndReachedThreshold={3}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
