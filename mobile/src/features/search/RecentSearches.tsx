import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { t } from '../../i18n';

type RecentSearchesProps = {
  queries: readonly string[];
  onSelect: (query: string) => void;
  onClear: () => void;
};

/** The content of Search before anything is typed. */
export function RecentSearches({ queries, onSelect, onClear }: RecentSearchesProps): ReactNode {
  if (queries.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('search.promptTitle')}
        message={t('search.promptMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('search.recent')}
        actionLabel={t('common.clear')}
        onAction={onClear}
      />
      <ListCard>
        {queries.map((query) => (
          <ListRow
            key={query}
            icon="clock"
            title={query}
            chevron={false}
            onPress={() => onSelect(query)}
          />
        ))}
      </ListCard>
    </>
  );
}
