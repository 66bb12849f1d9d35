import type { BoardPosition, Task, TaskStatus } from '@nowlane/core';
import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import type { DragHandlers } from '../../components/drag/Draggable';
import { createEdgeAutoScroll } from '../../components/drag/edgeAutoScroll';
import { measureView, type Point, type Rect } from '../../components/drag/geometry';
import { createEmitter } from '../../services/emitter';
import { playHaptic, SCREEN_PADDING } from '../../theme';
import { COLUMN_GAP, findNearestGap } from './boardGeometry';

export type ColumnHandle = {
  status: TaskStatus;
  tasks: readonly Task[];
  viewRef: RefObject<View | null>;
  listRef: RefObject<FlashListRef<Task> | null>;
};

/** `grabOffset` is the pointer's position within the card, and `origin` the board's in the window. */
export type DraggedCard = { task: Task; width: number; grabOffset: Point; origin: Point };

export type BoardDrag = Omit<DragHandlers, 'pointer'> & {
  /** Returns the function that removes the registration. */
  registerColumn: (column: ColumnHandle) => () => void;
  subscribe: (listener: () => void) => () => void;
  getDraggedCard: () => DraggedCard | null;
  getTargetStatus: () => TaskStatus | null;
};

type BoardDragOptions = {
  boardRef: RefObject<View | null>;
  scrollRef: RefObject<ScrollView | null>;
  /** The height that floating bars cover at the bottom of the board. */
  bottomInset: number;
  /** Takes the left end of the drop position, relative to the board. */
  onTargetMove: (point: Point) => void;
  onDrop: (task: Task, position: BoardPosition) => void;
};

/** `contentY` is the top of the first card in the window. */
type Location = {
  column: ColumnHandle;
  rect: Rect;
  contentY: number;
  gap: { index: number; y: number };
};

/** Keeps the state of a drag outside React, so that the lists do not render while a card moves. */
export function createBoardDrag({
  boardRef,
  scrollRef,
  bottomInset,
  onTargetMove,
  onDrop,
}: BoardDragOptions): BoardDrag {
  const columns = new Set<ColumnHandle>();
  const emitter = createEmitter();
  let draggedCard: DraggedCard | null = null;
  let target: Location | null = null;
  let pointer: Point = { x: 0, y: 0 };

  function measureColumns(): Pick<Location, 'column' | 'rect'>[] {
    return Array.from(columns, (column) => ({
      column,
      rect: measureView(column.viewRef.current),
    })).sort((a, b) => a.rect.x - b.rect.x);
  }

  function locatePoint({ x, y }: Point): Location | null {
    const candidates = measureColumns();
    const nearest =
      candidates.find(({ rect }) => x < rect.x + rect.width + COLUMN_GAP / 2) ?? candidates.at(-1);
    const list = nearest?.column.listRef.current;
    if (!nearest || !list) return null;
    const contentY =
      nearest.rect.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
    return { ...nearest, contentY, gap: findNearestGap(list.getLayout, y - contentY) };
  }

  function scrollBoardBy(distance: number, animated = false): void {
    const contentX = (measureColumns()[0]?.rect.x ?? 0) - SCREEN_PADDING;
    const x = Math.max(0, measureView(boardRef.current).x - contentX + distance);
    scrollRef.current?.scrollTo({ x, animated });
  }

  function updateTarget(): void {
    const previousTarget = target;
    target = locatePoint(pointer);
    if (!target) return;
    const { column, rect, contentY, gap } = target;
    const board = measureView(boardRef.current);
    onTargetMove({ x: rect.x - board.x, y: Math.max(rect.y, contentY + gap.y) - board.y });
    if (column.status !== previousTarget?.column.status) emitter.emitEvent();
  }

  const horizontalScroll = createEdgeAutoScroll((distance) => {
    scrollBoardBy(distance);
    updateTarget();
  });

  const verticalScroll = createEdgeAutoScroll((distance) => {
    const list = target?.column.listRef.current;
    list?.scrollToOffset({
      offset: Math.max(0, list.getAbsoluteLastScrollOffset() + distance),
      animated: false,
    });
    updateTarget();
  });

  function dropCard(task: Task, { column, rect, gap }: Location): void {
    const { status, tasks } = column;
    const sourceIndex = tasks.findIndex(({ id }) => id === task.id);
    const index = sourceIndex >= 0 && sourceIndex < gap.index ? gap.index - 1 : gap.index;
    onDrop(task, { status, tasks, index });

    const board = measureView(boardRef.current);
    const isClipped = rect.x < board.x || rect.x + rect.width > board.x + board.width;
    if (isClipped) scrollBoardBy(rect.x - board.x - SCREEN_PADDING, true);
  }

  return {
    registerColumn(column) {
      columns.add(column);
      return () => columns.delete(column);
    },
    subscribe: emitter.subscribe,
    getDraggedCard: () => draggedCard,
    getTargetStatus: () => target?.column.status ?? null,

    onDragStart({ point }) {
      const location = locatePoint(point);
      if (!location) return;
      const { column, rect, contentY, gap } = location;
      const index = point.y - contentY < gap.y ? gap.index - 1 : gap.index;
      const task = column.tasks[index];
      const bounds = task && column.listRef.current?.getLayout(index);
      if (!task || !bounds) return;

      const grabOffset = { x: point.x - rect.x, y: point.y - contentY - bounds.y };
      draggedCard = { task, width: rect.width, grabOffset, origin: measureView(boardRef.current) };
      pointer = point;
      playHaptic('medium');
      updateTarget();
    },

    onDragMove(point) {
      if (!draggedCard) return;
      pointer = point;
      updateTarget();
      const board = measureView(boardRef.current);
      horizontalScroll.updatePointer(point.x, board.x, board.x + board.width);
      verticalScroll.updatePointer(
        point.y,
        target?.rect.y ?? board.y,
        board.y + board.height - bottomInset,
      );
    },

    onDragEnd(point) {
      horizontalScroll.stopScrolling();
      verticalScroll.stopScrolling();
      const location = point && locatePoint(point);
      if (draggedCard && location) dropCard(draggedCard.task, location);
      draggedCard = null;
      target = null;
      emitter.emitEvent();
    },
  };
}
