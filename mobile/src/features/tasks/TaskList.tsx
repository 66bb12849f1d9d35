import type { ListRenderItemInfo } from '@shopify/flash-list';
import {
  useCallback,
  useContext,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { Text } from '../../components/Text';
import { usePagedList } from '../../components/usePagedList';
import { useScrollContentStyle } from '../../components/useScrollContentStyle';
import { VirtualList } from '../../components/VirtualList';
import { t } from '../../i18n';
import { ROW_PADDING } from '../../theme';
import { SELECTION_BAR_HEIGHT } from './SelectionBar';
import { TaskSelectionContext } from './taskActionsContext';
import { TaskCell } from './TaskCell';
import {
  buildListItems,
  type SectionState,
  type SectionStates,
  type TaskListItem,
  type TaskSection,
} from './taskListItems';
import { TaskSectionHeader } from './TaskSectionHeader';
import { useRetainedItems } from './useRetainedItems';

export type { TaskSection } from './taskListItems';

type TaskListProps = {
  sections: readonly TaskSection[];
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Shown between the header and the footer when no section has content. */
  empty?: ReactElement | null;
};

function getItemKey({ key }: TaskListItem): string {
  return key;
}

function getItemType({ type }: TaskListItem): string {
  return type;
}

/** A virtualised list of task sections, for `<Screen scrollable={false} padded={false}>`. */
export function TaskList({ sections, header, footer, empty }: TaskListProps): ReactNode {
  const contentStyle = useScrollContentStyle();
  const selectionInset = useContext(TaskSelectionContext).size > 0 ? SELECTION_BAR_HEIGHT : 0;
  const [sectionStates, setSectionStates] = useState<SectionStates>({});
  const { maxItemCount, loadMoreItems } = usePagedList();
  const liveItems = useMemo(
    () => buildListItems(sections, sectionStates, maxItemCount),
    [sections, sectionStates, maxItemCount],
  );
  const { items, retainItems } = useRetainedItems(liveItems);
  // A row's checkmark paints before the totals and cards around the rows.
  const slots = useMemo(() => ({ header, footer }), [header, footer]);
  const deferredSlots = useDeferredValue(slots);
  const renderedSlots = items === liveItems ? slots : deferredSlots;

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<TaskListItem>): ReactElement => {
      const { section } = item;
      function updateSection(update: SectionState): void {
        setSectionStates((states) => ({
          ...states,
          [section.key]: { ...states[section.key], ...update },
        }));
      }

      switch (item.type) {
        case 'header':
          return (
            <TaskSectionHeader
              section={section}
              isCollapsed={item.isCollapsed}
              onToggle={() => updateSection({ isCollapsed: !item.isCollapsed })}
            />
          );
        case 'task':
          return (
            <TaskCell
              position={item.position}
              isExiting={item.isExiting ?? false}
              onBeforeToggle={retainItems}
              taskId={item.taskId}
              impliedDate={section.impliedDate}
              hideProjectName={section.hideProjectName}
            />
          );
        case 'limit':
          return (
            <CardSegment position="last">
              <Button
                variant="text"
                label={
                  item.hiddenCount > 0
                    ? t('tasks.showMore', { count: item.hiddenCount })
                    : t('tasks.showFewer')
                }
                onPress={() => updateSection({ isUnlimited: item.hiddenCount > 0 })}
                style={styles.limitButton}
              />
            </CardSegment>
          );
        case 'empty':
          return (
            <CardSegment position="only" style={styles.emptySection}>
              <Text color="textSecondary">{section.emptyText}</Text>
            </CardSegment>
          );
      }
    },
    [retainItems],
  );

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={renderedSlots.header}
      ListFooterComponent={renderedSlots.footer}
      ListEmptyComponent={empty}
      onEndReached={() => loadMoreItems(items.length)}
      contentContainerStyle={{
        ...contentStyle,
        paddingBottom: contentStyle.paddingBottom + selectionInset,
      }}
    />
  );
}

const styles = StyleSheet.create({
  limitButton: { borderRadius: 0 },
  emptySection: { padding: ROW_PADDING },
});
