import { getVisibleTask, TASK_STATUSES, type TaskFilter } from '@nowlane/core';
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useBottomInset } from '../../components/BottomInsetContext';
import { measureView } from '../../components/drag/geometry';
import { useAccountQuery } from '../../store/hooks';
import { SCREEN_PADDING } from '../../theme';
import type { QuickAddDefaults } from '../quickAdd/useQuickAdd';
import { BoardColumn } from './BoardColumn';
import { createBoardDrag } from './boardDrag';
import { COLUMN_GAP, getColumnWidth } from './boardGeometry';
import { DragOverlay } from './DragOverlay';
import { MoveSheet } from './MoveSheet';
import { useMoveTask } from './useMoveTask';

type BoardViewProps = { filter: TaskFilter; quickAddDefaults: QuickAddDefaults };

export function BoardView({ filter, quickAddDefaults }: BoardViewProps): ReactNode {
  const boardRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const bottomInset = useBottomInset();
  const moveTask = useMoveTask();
  const [menuTaskId, setMenuTaskId] = useState<string | null>(null);
  const menuTask = useAccountQuery(({ rows }) => getVisibleTask(rows, menuTaskId));

  const [boardWidth, setBoardWidth] = useState(0);
  // `onLayout` reports the first width only after a frame has been painted.
  useLayoutEffect(() => setBoardWidth(measureView(boardRef.current).width), []);
  const columnWidth = getColumnWidth(boardWidth, TASK_STATUSES.length);

  const pointer = useSharedValue({ x: 0, y: 0 });
  const dropPoint = useSharedValue({ x: 0, y: 0 });
  const drag = useMemo(
    () =>
      createBoardDrag({
        boardRef,
        scrollRef,
        bottomInset,
        onTargetMove: (point) => dropPoint.set(point),
        onDrop: moveTask,
      }),
    [bottomInset, dropPoint, moveTask],
  );
  useEffect(() => () => drag.onDragEnd(null), [drag]);

  return (
    <View
      ref={boardRef}
      onLayout={({ nativeEvent }) => setBoardWidth(nativeEvent.layout.width)}
      style={styles.board}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        snapToInterval={columnWidth + COLUMN_GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}
      >
        {TASK_STATUSES.map((status) => (
          <BoardColumn
            key={status}
            status={status}
            filter={filter}
            quickAddDefaults={quickAddDefaults}
            width={columnWidth}
            drag={drag}
            pointer={pointer}
            onMovePress={setMenuTaskId}
          />
        ))}
      </ScrollView>
      <DragOverlay drag={drag} pointer={pointer} dropPoint={dropPoint} />
      {menuTask && (
        <MoveSheet
          task={menuTask}
          filter={filter}
          onMove={moveTask}
          onClose={() => setMenuTaskId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: SCREEN_PADDING },
});
