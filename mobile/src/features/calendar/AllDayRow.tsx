import {
  getTaskDurationMin,
  listEventsOnDate,
  type CalendarEvent,
  type LocalDate,
} from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { t, useFormatter } from '../../i18n';
import { BORDER_WIDTH, SPACING, useTheme } from '../../theme';
import { BlockCard } from './grid/BlockCard';
import { useGrid } from './grid/gridContext';
import { GridDraggable } from './grid/GridDraggable';
import { GridText } from './grid/GridText';
import type { ColoredEntry } from './useCalendarEntries';

const ITEM_HEIGHT = 24;
const ITEM_GAP = 2;
const COLLAPSED_ROW_COUNT = 2;
const MAX_EXPANDED_HEIGHT = 200;

type AllDayRowProps = {
  dates: readonly LocalDate[];
  entries: readonly ColoredEntry[];
  events: readonly CalendarEvent[];
  onPress: (entryId: string) => void;
  onPressEvent: (eventId: string) => void;
};

/** Shows all-day events and the tasks that have a day but no time. */
export function AllDayRow({
  dates,
  entries,
  events,
  onPress,
  onPressEvent,
}: AllDayRowProps): ReactNode {
  const { colors } = useTheme();
  const { formatShortDate } = useFormatter();
  const { gutterWidth, columnWidth, scale, zone } = useGrid();
  const [isExpanded, setIsExpanded] = useState(false);
  const size = { width: columnWidth - ITEM_GAP, height: ITEM_HEIGHT * scale };

  function renderColumn(date: LocalDate): ReactNode {
    const dayEvents = listEventsOnDate(events, date, zone).filter(({ isAllDay }) => isAllDay);
    const items = [...dayEvents, ...entries.filter((entry) => entry.date === date)];
    const isComplete = isExpanded || items.length <= COLLAPSED_ROW_COUNT;
    const shownItems = isComplete ? items : items.slice(0, COLLAPSED_ROW_COUNT - 1);
    const count = items.length - shownItems.length;
    const cardProps = { ...size, timeLabel: `${formatShortDate(date)}, ${t('calendar.allDay')}` };

    return (
      <View key={date} style={styles.column}>
        {shownItems.map((item) =>
          'task' in item ? (
            <GridDraggable
              key={item.id}
              disabled={item.state !== 'open'}
              item={{
                id: item.id,
                title: item.task.title,
                durationMin: getTaskDurationMin(item.task, zone),
                mode: 'move',
              }}
            >
              <BlockCard
                {...cardProps}
                title={item.task.title}
                color={item.color}
                variant={item.state}
                onPress={() => onPress(item.id)}
              />
            </GridDraggable>
          ) : (
            <BlockCard
              key={item.id}
              {...cardProps}
              title={item.title || t('calendar.untitledEvent')}
              variant="event"
              onPress={() => onPressEvent(item.id)}
            />
          ),
        )}
        {count > 0 && (
          <Touchable
            aria-label={t('calendar.expandAllDay', { count, date: formatShortDate(date) })}
            style={[styles.moreButton, size]}
            onPress={() => setIsExpanded(true)}
          >
            <GridText color="accent" weight="bold">
              {t('calendar.moreItems', { count })}
            </GridText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      style={[styles.frame, { borderColor: colors.border }]}
      contentContainerStyle={styles.row}
    >
      <View style={{ width: gutterWidth }}>
        <GridText color="textSecondary" style={styles.label}>
          {t('calendar.allDay')}
        </GridText>
        {isExpanded && (
          <Touchable
            aria-label={t('calendar.collapseAllDay')}
            style={styles.collapseButton}
            onPress={() => setIsExpanded(false)}
          >
            <Icon name="chevron-up" size={18} color="accent" />
          </Touchable>
        )}
      </View>
      {dates.map(renderColumn)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { maxHeight: MAX_EXPANDED_HEIGHT, borderBottomWidth: BORDER_WIDTH },
  row: { flexDirection: 'row', paddingBottom: SPACING.xs },
  label: { lineHeight: ITEM_HEIGHT },
  column: { flex: 1, gap: ITEM_GAP },
  moreButton: { alignItems: 'center', justifyContent: 'center' },
  collapseButton: { flexGrow: 1, paddingLeft: SPACING.sm },
});
