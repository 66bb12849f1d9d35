import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { CardSegment } from './CardSegment';
import { SectionHeader } from './SectionHeader';
import { getSegmentPosition, type SegmentPosition } from './segmentPosition';
import { useScrollContentStyle } from './useScrollContentStyle';
import { VirtualList } from './VirtualList';

export type CardSection<Row> = { title?: string; count?: number; rows: readonly Row[] };

type ListItem<Row> = { key: string } & (
  | { type: 'header'; title: string; count?: number }
  | { type: 'row'; row: Row; position: SegmentPosition }
);

type CardSectionListProps<Row> = {
  /** Sections without rows are omitted. */
  sections: readonly CardSection<Row>[];
  renderRow: (row: Row) => ReactNode;
  header?: ReactElement | null;
  empty?: ReactElement | null;
  /** The list scrolls to its start whenever this value changes. */
  scrollResetKey?: string;
  onEndReached?: () => void;
};

function buildSectionItems<Row extends { id: string }>({
  title,
  count,
  rows,
}: CardSection<Row>): ListItem<Row>[] {
  const items = rows.map((row, index): ListItem<Row> => ({
    type: 'row',
    key: row.id,
    row,
    position: getSegmentPosition(index, rows.length),
  }));
  return title && rows.length > 0
    ? [{ type: 'header', key: title, title, count }, ...items]
    : items;
}

/** A virtualised list of one card per section, for `<Screen scrollable={false} padded={false}>`. */
export function CardSectionList<Row extends { id: string }>({
  sections,
  renderRow,
  header,
  empty,
  scrollResetKey,
  onEndReached,
}: CardSectionListProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<ListItem<Row>>>(null);
  const contentStyle = useScrollContentStyle();
  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  return (
    <VirtualList
      ref={listRef}
      data={sections.flatMap(buildSectionItems)}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <SectionHeader title={item.title} count={item.count} />
        ) : (
          <CardSegment position={item.position}>{renderRow(item.row)}</CardSegment>
        )
      }
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      contentContainerStyle={contentStyle}
    />
  );
}
