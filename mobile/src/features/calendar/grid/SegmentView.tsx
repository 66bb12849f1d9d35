import {
  fromGridMinute,
  getSpanDurationMin,
  type GridSegment,
  type LocalDate,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { RADII, useTheme } from '../../../theme';
import { BlockCard } from './BlockCard';
import { useGrid } from './gridContext';
import { GridDraggable } from './GridDraggable';
import type { GridBlock } from './gridTypes';

const LANE_GAP = 2;
const ROW_GAP = 1;
const MAX_HANDLE_INSET = 14;
/** The part of the resize handle below the block; the next block covers it. */
const HANDLE_OUTSET = 12;
const MIN_HEIGHT_WITH_GRIP = 28;

type SegmentViewProps = {
  segment: GridSegment<GridBlock>;
  date: LocalDate;
  dateIndex: number;
  isResizable: boolean;
  onPress?: () => void;
};

export function SegmentView({
  segment: { item: block, startMin, endMin, laneIndex, laneCount, includesEnd },
  date,
  dateIndex,
  isResizable,
  onPress,
}: SegmentViewProps): ReactNode {
  const { columnWidth, minuteHeight, zone } = useGrid();
  const { formatTimeRange, formatShortDate } = useFormatter();
  const { colors } = useTheme();
  const { id, title, color, detail, startAt, endAt, variant = 'open' } = block;
  const laneWidth = columnWidth / laneCount;
  const top = startMin * minuteHeight;
  const left = laneIndex * laneWidth;
  const width = laneWidth - LANE_GAP;
  const height = (endMin - startMin) * minuteHeight - ROW_GAP;
  const timeRange = formatTimeRange(startAt, endAt);
  const caption = detail ? `${timeRange} · ${detail}` : timeRange;
  const positionStyle = [styles.positioned, { top, left }];

  const card = (
    <BlockCard
      title={title}
      color={color}
      variant={variant}
      width={width}
      height={height}
      caption={caption}
      timeLabel={`${caption}, ${formatShortDate(date)}`}
      onPress={onPress}
    />
  );
  if (variant !== 'open') return <View style={positionStyle}>{card}</View>;

  const elapsedMin = getSpanDurationMin({ startAt, endAt: fromGridMinute(date, startMin, zone) });
  const origin = { dateIndex, startMin: startMin - elapsedMin, startAt };
  const item = { id, title, durationMin: getSpanDurationMin(block), origin };
  const handleInset = Math.min(MAX_HANDLE_INSET, height / 4);
  return (
    <>
      <GridDraggable item={{ ...item, mode: 'move' }} style={positionStyle}>
        {card}
      </GridDraggable>
      {isResizable && includesEnd && (
        <GridDraggable
          item={{ ...item, mode: 'resize' }}
          testID={`resize-${id}`}
          style={[
            styles.positioned,
            { top: top + height - handleInset, left, width, height: handleInset + HANDLE_OUTSET },
          ]}
        >
          <Pressable aria-hidden tabIndex={-1} style={styles.handle} onPress={onPress}>
            {height >= MIN_HEIGHT_WITH_GRIP && (
              <View style={[styles.grip, { backgroundColor: color ?? colors.accent }]} />
            )}
          </Pressable>
        </GridDraggable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  handle: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  grip: { width: 14, height: 3, marginBottom: HANDLE_OUTSET - 1, borderRadius: RADII.full },
});
