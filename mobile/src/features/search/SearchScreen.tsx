import {
  LIMITS,
  parseSearchTerms,
  prepareSearch,
  searchTasks,
  type AccountContext,
  type Project,
  type Task,
} from '@nowlane/core';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { CardSectionList } from '../../components/CardSectionList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { usePagedList } from '../../components/usePagedList';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import type { DeviceValue } from '../../store/deviceValues';
import { useAccount, useAccountQuery, useDeviceValue } from '../../store/hooks';
import { ProjectRow } from '../projects/ProjectRow';
import { useOpenTask } from '../tasks/useOpenTask';
import { RecentSearches } from './RecentSearches';
import { SearchResultRow } from './SearchResultRow';

const RECENT_QUERIES: DeviceValue<string[]> = { key: 'recentSearches', defaultValue: [] };
const MAX_RECENT_QUERY_COUNT = 5;

/** Keeps the first tasks above the keyboard. */
const MAX_PROJECT_COUNT = 2;

/** Lets the screen paint before the text is folded. */
const PREPARATION_DELAY_MS = 50;

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const account = useAccount();
  const openTask = useOpenTask();
  const [query, setQuery] = useState('');
  const [recentQueries, setRecentQueries] = useDeviceValue(RECENT_QUERIES);
  const { maxItemCount, loadMoreItems } = usePagedList();
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const { projects, open, completed } = useAccountQuery(
    useCallback(
      ({ rows }: AccountContext) => searchTasks(rows, terms, maxItemCount),
      [terms, maxItemCount],
    ),
  );

  useEffect(() => {
    const timer = setTimeout(() => prepareSearch(account.getContext().rows), PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [account]);

  function openResult(taskId: string): void {
    Keyboard.dismiss();
    setRecentQueries(
      Array.from(new Set([query.trim(), ...recentQueries])).slice(0, MAX_RECENT_QUERY_COUNT),
    );
    openTask(taskId);
  }

  return (
    <Screen
      scrollable={false}
      padded={false}
      header={
        <ScreenHeader onBack={navigation.goBack}>
          <SearchField
            autoFocus
            placeholder={t('search.placeholder')}
            maxLength={LIMITS.titleLength}
            value={query}
            onChangeText={setQuery}
          />
        </ScreenHeader>
      }
    >
      <CardSectionList<Project | Task>
        sections={[
          { title: t('navigation.Projects'), rows: projects.slice(0, MAX_PROJECT_COUNT) },
          { title: t('search.open'), count: open.totalCount, rows: open.tasks },
          // Completed tasks follow the last open one, so a further page never inserts above them.
          {
            title: t('search.completed'),
            count: completed.totalCount,
            rows: open.totalCount > maxItemCount ? [] : completed.tasks,
          },
        ]}
        renderRow={(row) =>
          'title' in row ? (
            <SearchResultRow task={row} terms={terms} onPress={openResult} />
          ) : (
            <ProjectRow project={row} />
          )
        }
        scrollResetKey={query}
        onEndReached={() => loadMoreItems(Math.max(open.tasks.length, completed.tasks.length))}
        empty={
          terms.length === 0 ? (
            <RecentSearches
              queries={recentQueries}
              onSelect={setQuery}
              onClear={() => setRecentQueries([])}
            />
          ) : (
            <EmptyState
              illustration="search"
              title={t('search.noMatchTitle')}
              message={t('search.noMatchMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
