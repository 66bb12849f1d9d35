import {
  listBoardTasks,
  RECENT_COMPLETION_DAYS,
  type Task,
  type TaskFilter,
  type TaskStatus,
} from '@nowlane/core';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Draggable } from '../../components/drag/Draggable';
import type { Point } from '../../components/drag/geometry';
import { SectionHeader } from '../../components/SectionHeader';
import { SectionIconButton } from '../../components/SectionIconButton';
import { Text } from '../../components/Text';
import { usePagedList } from '../../components/usePagedList';
import { useScrollContentStyle } from '../../components/useScrollContentStyle';
import { VirtualList } from '../../components/VirtualList';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { BORDER_WIDTH, RADII, SPACING, useTheme } from '../../theme';
import { useQuickAdd, type QuickAddDefaults } from '../quickAdd/useQuickAdd';
import { BoardCard } from './BoardCard';
import type { BoardDrag } from './boardDrag';
import { CARD_GAP, CARD_RADIUS } from './boardGeometry';

type BoardColumnProps = {
  status: TaskStatus;
  filter: TaskFilter;
  quickAddDefaults: QuickAddDefaults;
  width: number;
  drag: BoardDrag;
  pointer: SharedValue<Point>;
  onMovePress: (taskId: string) => void;
};

function TargetHighlight({ status, drag }: Pick<BoardColumnProps, 'status' | 'drag'>): ReactNode {
  const { colors } = useTheme();
  const isTarget = useSyncExternalStore(drag.subscribe, () => drag.getTargetStatus() === status);
  return (
    isTarget && <View style={[styles.highlight, { backgroundColor: colors.accentBackground }]} />
  );
}

export const BoardColumn = memo(function BoardColumn({
  status,
  filter,
  quickAddDefaults,
  width,
  drag,
  pointer,
  onMovePress,
}: BoardColumnProps): ReactNode {
  const { colors } = useTheme();
  const { openQuickAdd } = useQuickAdd();
  const { paddingBottom } = useScrollContentStyle();
  const viewRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<Task>>(null);
  const tasks = useAccountQuery((context) => listBoardTasks(context, status, filter), Object.is);
  const { maxItemCount, loadMoreItems } = usePagedList();
  const loadedTasks = useMemo(() => tasks.slice(0, maxItemCount), [tasks, maxItemCount]);
  useLayoutEffect(
    () => drag.registerColumn({ status, tasks, viewRef, listRef }),
    [drag, status, tasks],
  );

  const renderCard = useCallback(
    ({ item }: ListRenderItemInfo<Task>) => (
      <BoardCard task={item} drag={drag} onMovePress={onMovePress} />
    ),
    [drag, onMovePress],
  );

  const title = t(`board.statuses.${status}`);
  const isRecentOnly = status === 'done' && !filter.showCompleted;
  return (
    <View role="group" aria-label={title} style={{ width }}>
      <SectionHeader
        title={title}
        count={tasks.length}
        detail={isRecentOnly ? t('board.recentDays', { count: RECENT_COMPLETION_DAYS }) : undefined}
        trailing={
          status !== 'done' && (
            <SectionIconButton
              icon="plus"
              label={t('board.addTo', { column: title })}
              onPress={() => openQuickAdd({ ...quickAddDefaults, status })}
            />
          )
        }
        style={styles.header}
      />
      <View ref={viewRef} collapsable={false} style={styles.fill}>
        <TargetHighlight status={status} drag={drag} />
        {/* The gesture belongs to the column because auto-scroll recycles the dragged card. */}
        <Draggable
          pointer={pointer}
          onDragStart={drag.onDragStart}
          onDragMove={drag.onDragMove}
          onDragEnd={drag.onDragEnd}
          style={styles.fill}
        >
          <VirtualList
            ref={listRef}
            data={loadedTasks}
            renderItem={renderCard}
            keyExtractor={({ id }) => id}
            onEndReached={() => loadMoreItems(loadedTasks.length)}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ paddingBottom }}
            ListEmptyComponent={
              <View style={[styles.empty, { borderColor: colors.border }]}>
                <Text variant="caption" color="textSecondary" align="center">
                  {t(`board.empty.${status}`)}
                </Text>
              </View>
            }
          />
        </Draggable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { marginTop: 0, marginBottom: -SPACING.sm, zIndex: 1 },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SPACING.xs,
    right: -SPACING.xs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  empty: {
    minHeight: 72,
    justifyContent: 'center',
    marginTop: CARD_GAP / 2,
    padding: SPACING.lg,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderRadius: CARD_RADIUS,
  },
});
