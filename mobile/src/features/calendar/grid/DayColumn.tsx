import {
  fromGridMinute,
  fromLogicalDateTime,
  layOutDay,
  snapToGrid,
  toGridMinute,
  type Instant,
  type LocalDate,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { t, useFormatter } from '../../../i18n';
import { useAccountQuery } from '../../../store/hooks';
import { RADII, useTheme } from '../../../theme';
import { useGrid } from './gridContext';
import type { GridBlock } from './gridTypes';
import { SegmentView } from './SegmentView';

const TAP_SLOT_MIN = 30;

type DayColumnProps = {
  date: LocalDate;
  dateIndex: number;
  blocks: readonly GridBlock[];
  isResizable: boolean;
  onPress?: (blockId: string) => void;
  onPressEvent?: (eventId: string) => void;
  onPressSlot?: (startAt: Instant) => void;
};

function CurrentTimeLine(): ReactNode {
  const { minuteHeight } = useGrid();
  const fillStyle = { backgroundColor: useTheme().colors.accent };
  const gridMinute = useAccountQuery((context) => toGridMinute(context.now, context));
  return (
    <View
      testID="current-time"
      style={[styles.line, fillStyle, { top: gridMinute * minuteHeight - 1 }]}
    >
      <View style={[styles.dot, fillStyle]} />
    </View>
  );
}

export function DayColumn({
  date,
  dateIndex,
  blocks,
  isResizable,
  onPress,
  onPressEvent,
  onPressSlot,
}: DayColumnProps): ReactNode {
  const { controller, zone, minLengthMin } = useGrid();
  const { colors } = useTheme();
  const { formatLongDate, today } = useFormatter();

  function getPressedInstant({ nativeEvent: { pageY } }: GestureResponderEvent): Instant {
    const { workStartTime, dayStartHour } = zone.settings;
    // A press from the keyboard or a screen reader has no position.
    if (!pageY) return fromLogicalDateTime(date, workStartTime, zone.timeZone, dayStartHour);
    const slotIndex = Math.floor(controller.getMinuteAt(pageY) / TAP_SLOT_MIN);
    return fromGridMinute(date, snapToGrid(slotIndex * TAP_SLOT_MIN), zone);
  }

  return (
    <View style={styles.column}>
      {onPressSlot && (
        <Pressable
          role="button"
          aria-label={t('calendar.addOnDay', { date: formatLongDate(date) })}
          style={({ pressed }) => [styles.column, pressed && { backgroundColor: colors.hovered }]}
          onPress={(event) => onPressSlot(getPressedInstant(event))}
        />
      )}
      {layOutDay(blocks, date, zone, minLengthMin).map((segment) => {
        const { id, variant } = segment.item;
        const handlePress = variant === 'event' ? onPressEvent : onPress;
        return (
          <SegmentView
            key={id}
            segment={segment}
            date={date}
            dateIndex={dateIndex}
            isResizable={isResizable}
            onPress={handlePress && (() => handlePress(id))}
          />
        );
      })}
      {date === today && <CurrentTimeLine />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  line: { position: 'absolute', left: 0, right: 2, height: 2, pointerEvents: 'none' },
  dot: { width: 8, height: 8, marginTop: -3, marginLeft: -5, borderRadius: RADII.full },
});
