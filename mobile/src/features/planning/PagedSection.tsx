import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { t } from '../../i18n';

const PAGE_SIZE = 20;

type PagedSectionProps<Item> = {
  title?: string;
  items: readonly Item[];
  initialRowCount?: number;
  /** Returns an element with a `key`. */
  renderRow: (item: Item) => ReactElement;
};

/** A card that adds a page of rows on "N more", for content that scrolls as a whole. */
export function PagedSection<Item>({
  title,
  items,
  initialRowCount = PAGE_SIZE,
  renderRow,
}: PagedSectionProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(initialRowCount);
  if (items.length === 0) return null;
  return (
    <>
      {title ? <SectionHeader title={title} count={items.length} /> : null}
      <ListCard>
        {items.slice(0, rowCount).map(renderRow)}
        {items.length > rowCount && (
          <Button
            variant="text"
            label={t('tasks.showMore', { count: items.length - rowCount })}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </>
  );
}
