import {
  clampNumber,
  fromGridMinute,
  GRID_STEP_MIN,
  LIMITS,
  MINUTES_PER_DAY,
  snapToGrid,
  type Instant,
  type LocalDate,
  type ZoneContext,
} from '@nowlane/core';
import type { ScrollView, View } from 'react-native';
import type { DragStart } from '../../../components/drag/Draggable';
import { createEdgeAutoScroll } from '../../../components/drag/edgeAutoScroll';
import { containsPoint, measureView, type Point } from '../../../components/drag/geometry';
import { createEmitter } from '../../../services/emitter';
import { playHaptic } from '../../../theme';
import { GRID_PADDING, type GridMetrics } from './gridMetrics';
import type { GridDropHandlers } from './gridTypes';

/** A long press that moves less than this is released without a change. */
const MIN_DRAG_DISTANCE = 6;
/** How far below its top edge an item from outside the grid is held. */
const EXTERNAL_GRAB_OFFSET = 8;

export type DragItem = {
  id: string;
  title: string;
  durationMin: number;
  mode: 'move' | 'resize';
  /** The current position; absent for an item outside the grid. */
  origin?: Omit<DropSlot, 'durationMin'>;
};

/** `startMin` is a grid minute of the day at `dateIndex`; it is negative for an earlier start. */
export type DropSlot = {
  dateIndex: number;
  startMin: number;
  startAt: Instant;
  durationMin: number;
};

export type DragState = {
  item: DragItem;
  /** Subtracted from the pointer, it gives the preview's position in the root view. */
  previewOffset: Point;
  slot: DropSlot | null;
  isOverFooter: boolean;
};

export type GridOptions = GridDropHandlers &
  GridMetrics & { dates: readonly LocalDate[]; columnWidth: number; zone: ZoneContext };

type Gesture = DragStart & { pointer: Point; initialMinute: number; hasMoved: boolean };

/** Holds the scroll position and the drag outside React, so that neither renders the grid. */
export class GridController {
  private rootView: View | null = null;
  private viewportView: View | null = null;
  private scrollView: ScrollView | null = null;
  private scrollOffset = 0;
  private gesture: Gesture | null = null;
  private state: DragState | null = null;
  private readonly emitter = createEmitter();
  private readonly autoScroll = createEdgeAutoScroll((distance) => {
    this.scrollToOffset(this.scrollOffset + distance);
    if (this.gesture) this.moveDrag(this.gesture.pointer);
  });
  private options: GridOptions;

  constructor(options: GridOptions) {
    this.options = options;
  }

  /** A new `minuteHeight` keeps the time at the top of the viewport. */
  setOptions(options: GridOptions): void {
    const heightRatio = options.minuteHeight / this.options.minuteHeight;
    this.options = options;
    if (heightRatio !== 1) this.scrollToOffset(this.scrollOffset * heightRatio);
  }

  attachViews(root: View | null, viewport: View | null, scrollView: ScrollView | null): void {
    this.rootView = root;
    this.viewportView = viewport;
    this.scrollView = scrollView;
  }

  /** During a drag only auto-scroll moves the grid, and its scroll events arrive late. */
  recordScrollOffset(offset: number): void {
    if (!this.gesture) this.scrollOffset = offset;
  }

  scrollToMinute(gridMinute: number): void {
    this.scrollToOffset(gridMinute * this.options.minuteHeight);
  }

  getMinuteAt(windowY: number): number {
    const contentY = windowY - measureView(this.viewportView).y + this.scrollOffset;
    return (contentY - GRID_PADDING) / this.options.minuteHeight;
  }

  getState(): DragState | null {
    return this.state;
  }

  subscribe = this.emitter.subscribe;

  startDrag(item: DragItem, start: DragStart): void {
    const { point } = start;
    const grabOffset = item.origin
      ? start.grabOffset
      : { x: this.options.columnWidth / 2, y: EXTERNAL_GRAB_OFFSET };
    const root = measureView(this.rootView);
    const previewOffset = { x: root.x + grabOffset.x, y: root.y + grabOffset.y };
    const initialMinute = this.getMinuteAt(point.y);
    this.gesture = { point, grabOffset, pointer: point, initialMinute, hasMoved: false };
    this.setState({ item, previewOffset, slot: null, isOverFooter: false });
    playHaptic('medium');
  }

  moveDrag = (pointer: Point): void => {
    const { gesture, state } = this;
    if (!gesture || !state) return;
    gesture.pointer = pointer;
    gesture.hasMoved ||=
      Math.hypot(pointer.x - gesture.point.x, pointer.y - gesture.point.y) >= MIN_DRAG_DISTANCE;
    if (!gesture.hasMoved) return;

    const { item } = state;
    const viewport = measureView(this.viewportView);
    const viewportEnd = viewport.y + viewport.height;
    const isOverFooter = item.mode === 'move' && pointer.y >= viewportEnd;
    const slot =
      item.mode === 'resize'
        ? this.findResizeSlot(item, gesture)
        : this.findMoveSlot(item, gesture);
    if (slot) this.autoScroll.updatePointer(pointer.y, viewport.y, viewportEnd);
    else this.autoScroll.stopScrolling();

    const isSameSlot =
      slot?.startAt === state.slot?.startAt && slot?.durationMin === state.slot?.durationMin;
    if (isSameSlot && isOverFooter === state.isOverFooter) return;
    this.setState({ ...state, slot, isOverFooter });
    playHaptic('selection');
  };

  /** Drops the item at `pointer`, or cancels the drag if it is `null`. */
  endDrag = (pointer: Point | null): void => {
    if (pointer) this.moveDrag(pointer);
    const { state, options } = this;
    this.autoScroll.stopScrolling();
    this.gesture = null;
    this.setState(null);
    if (!pointer || !state) return;

    const { item, slot, isOverFooter } = state;
    if (slot && item.mode === 'resize') options.onResize?.(item.id, slot.durationMin);
    else if (slot) options.onMove(item.id, slot.startAt);
    else if (isOverFooter && item.origin) options.onRemove?.(item.id);
    playHaptic('light');
  };

  private findMoveSlot(
    { durationMin }: DragItem,
    { pointer, grabOffset }: Gesture,
  ): DropSlot | null {
    const { dates, columnWidth, gutterWidth, zone } = this.options;
    const viewport = measureView(this.viewportView);
    const dateIndex = Math.max(0, Math.floor((pointer.x - viewport.x - gutterWidth) / columnWidth));
    const date = dates[dateIndex];
    if (!date || !containsPoint(viewport, pointer)) return null;
    const startMin = snapToGrid(this.getMinuteAt(pointer.y - grabOffset.y));
    return { dateIndex, startMin, startAt: fromGridMinute(date, startMin, zone), durationMin };
  }

  private findResizeSlot(
    { origin, durationMin }: DragItem,
    { pointer, initialMinute }: Gesture,
  ): DropSlot | null {
    if (!origin) return null;
    const exactMin = durationMin + this.getMinuteAt(pointer.y) - initialMinute;
    return { ...origin, durationMin: snapToGrid(exactMin, GRID_STEP_MIN, LIMITS.estimateMin) };
  }

  private scrollToOffset(offset: number): void {
    const contentHeight = MINUTES_PER_DAY * this.options.minuteHeight + 2 * GRID_PADDING;
    const maxOffset = contentHeight - measureView(this.viewportView).height;
    this.scrollOffset = clampNumber(offset, 0, maxOffset);
    this.scrollView?.scrollTo({ y: this.scrollOffset, animated: false });
  }

  private setState(state: DragState | null): void {
    this.state = state;
    this.emitter.emitEvent();
  }
}
