import {
  MINUTES_PER_DAY,
  toGridMinute,
  type CalendarEvent,
  type Instant,
  type InstantInput,
  type LocalDate,
} from '@nowlane/core';
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { t } from '../../i18n';
import { useAccount, useAccountQuery } from '../../store/hooks';
import { DayColumn } from './grid/DayColumn';
import { DragPreview, DropIndicator } from './grid/DragFeedback';
import { GridContext } from './grid/gridContext';
import { GridController } from './grid/gridController';
import { GRID_PADDING, useGridMetrics } from './grid/gridMetrics';
import type { GridBlock, GridDropHandlers } from './grid/gridTypes';
import { HourLines } from './grid/HourLines';
import { SwipeArea } from './grid/SwipeArea';

export type { GridBlock };

/** The minimum time that stays visible above an instant that the grid scrolls to. */
const SCROLL_MARGIN_MIN = 30;

export type TimeGridHandle = { scrollToInstant: (instant: InstantInput) => void };

type TimeGridProps = GridDropHandlers & {
  /** One column per logical date. */
  dates: readonly LocalDate[];
  blocks: readonly GridBlock[];
  /** Drawn grey and read-only. All-day events are omitted. */
  events: readonly CalendarEvent[];
  onPress?: (blockId: string) => void;
  onPressEvent?: (eventId: string) => void;
  onPressSlot?: (startAt: Instant) => void;
  onSwipe?: (direction: -1 | 1) => void;
  /** The default is the current time. */
  initialScrollAt?: Instant;
  /** Lowers the hours, so that a working day fits on a phone. */
  isCompact?: boolean;
  /** Horizontal margins of the header and the hours; the footer has the full width. */
  margins?: { marginLeft: number; marginRight: number };
  /** The header and the footer do not scroll, and can contain a `GridDraggable`. */
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<TimeGridHandle>;
};

function toEventBlocks(events: readonly CalendarEvent[], detail?: string): GridBlock[] {
  return events
    .filter((event) => !event.isAllDay)
    .map((event) => ({
      ...event,
      title: event.title || t('calendar.untitledEvent'),
      variant: 'event',
      detail,
    }));
}

/** A controlled, scrolling grid of hours that fills its parent. */
export function TimeGrid({
  dates,
  blocks,
  events,
  onMove,
  onResize,
  onRemove,
  onSwipe,
  initialScrollAt,
  isCompact = false,
  margins,
  header,
  footer,
  ref,
  ...pressHandlers
}: TimeGridProps): ReactNode {
  const account = useAccount();
  const zone = useAccountQuery(({ timeZone, settings }) => ({ timeZone, settings }));
  const { scale, minuteHeight, minLengthMin, gutterWidth } = useGridMetrics(isCompact);
  const rootRef = useRef<View>(null);
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const [width, setWidth] = useState(0);
  const isMeasured = width > 0;
  const columnWidth = Math.max(0, width - gutterWidth) / dates.length;
  const layout = useMemo(
    () => ({ scale, minuteHeight, minLengthMin, gutterWidth, width, columnWidth, zone }),
    [scale, minuteHeight, minLengthMin, gutterWidth, width, columnWidth, zone],
  );
  const options = { ...layout, dates, onMove, onResize, onRemove };
  const [controller] = useState(() => new GridController(options));
  const grid = useMemo(() => ({ ...layout, controller, pointer }), [layout, controller, pointer]);
  const eventDetail = dates.length === 1 ? t('calendar.eventSource') : undefined;
  const allBlocks = [...toEventBlocks(events, eventDetail), ...blocks];

  function scrollToInstant(instant: InstantInput): void {
    // Starting at a full hour shows that hour's label, and the titles of the blocks that start at it.
    const firstHour = Math.floor((toGridMinute(instant, zone) - SCROLL_MARGIN_MIN) / 60);
    controller.scrollToMinute(firstHour * 60);
  }

  const scrollToStart = useEffectEvent(() =>
    scrollToInstant(initialScrollAt ?? account.getContext().now),
  );
  useLayoutEffect(() => {
    controller.setOptions(options);
    controller.attachViews(rootRef.current, viewportRef.current, scrollRef.current);
  });
  const hasScrolledRef = useRef(false);
  useLayoutEffect(() => {
    if (!isMeasured || hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollToStart();
  }, [isMeasured]);
  useImperativeHandle(ref, () => ({ scrollToInstant }));

  return (
    <GridContext value={grid}>
      <View ref={rootRef} collapsable={false} style={styles.fill}>
        <View style={margins}>{isMeasured && header}</View>
        <View ref={viewportRef} collapsable={false} style={[styles.fill, margins]}>
          <ScrollView
            ref={scrollRef}
            testID="time-grid"
            role="group"
            aria-label={t('calendar.grid')}
            tabIndex={0}
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={16}
            contentContainerStyle={styles.content}
            onScroll={({ nativeEvent }) =>
              controller.recordScrollOffset(nativeEvent.contentOffset.y)
            }
            // A hidden screen reports a width of 0 in the browser.
            onContentSizeChange={(contentWidth) => setWidth((current) => contentWidth || current)}
          >
            <View style={{ height: MINUTES_PER_DAY * minuteHeight }}>
              <HourLines />
              <SwipeArea onSwipe={onSwipe}>
                <View style={{ width: gutterWidth }} />
                {isMeasured &&
                  dates.map((date, dateIndex) => (
                    <DayColumn
                      key={date}
                      {...pressHandlers}
                      date={date}
                      dateIndex={dateIndex}
                      blocks={allBlocks}
                      isResizable={onResize !== undefined}
                    />
                  ))}
              </SwipeArea>
              <DropIndicator />
            </View>
          </ScrollView>
        </View>
        {footer}
        <DragPreview />
      </View>
    </GridContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingVertical: GRID_PADDING },
});
