import {
  addDays,
  listDates,
  type CalendarEvent,
  type Instant,
  type LocalDate,
} from '@nowlane/core';
import { useState, type ReactNode, type Ref } from 'react';
import { useToday } from '../../store/hooks';
import { SCREEN_PADDING, SPACING, useLayout } from '../../theme';
import { useOpenTask } from '../tasks/useOpenTask';
import { AllDayRow } from './AllDayRow';
import { BlockSheets } from './BlockSheets';
import { DayHeaders } from './DayHeaders';
import { EventSheet } from './EventSheet';
import { SlotSheet } from './SlotSheet';
import { TimeGrid, type TimeGridHandle } from './TimeGrid';
import { UnscheduledTray } from './UnscheduledTray';
import { useBlockActions } from './useBlockActions';
import { useCalendarEntries } from './useCalendarEntries';
import { useCalendarEvents } from './useCalendarEvents';

const MARGINS = { marginLeft: SCREEN_PADDING, marginRight: SCREEN_PADDING };
/** Seven columns need the whole width of a phone. */
const NARROW_MARGINS = { marginLeft: SPACING.sm, marginRight: 2 };

type SheetTarget = { taskId: string } | { event: CalendarEvent } | { startAt: Instant };

type CalendarGridProps = {
  firstDate: LocalDate;
  dayCount: number;
  onSwipe: (direction: -1 | 1) => void;
  onPressDate: (date: LocalDate) => void;
  ref: Ref<TimeGridHandle>;
};

/** Connects a `TimeGrid` to the account's tasks and events. */
export function CalendarGrid({
  firstDate,
  dayCount,
  onSwipe,
  onPressDate,
  ref,
}: CalendarGridProps): ReactNode {
  const dates = listDates(firstDate, dayCount);
  const lastDate = addDays(firstDate, dayCount - 1);
  const entries = useCalendarEntries(firstDate, lastDate);
  const events = useCalendarEvents(firstDate, lastDate);
  const today = useToday();
  const isCompact = !useLayout().isWide && dayCount > 3;
  const openTask = useOpenTask();
  const { moveBlock, resizeBlock, removeBlock } = useBlockActions();
  // The target outlives its sheet's visibility, so that the content stays during the exit animation.
  const [target, setTarget] = useState<SheetTarget | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sheetProps = { visible: isSheetVisible, onClose: () => setIsSheetVisible(false) };
  const blocks = entries.flatMap(({ id, task, span, color, state }) =>
    span ? [{ ...span, id, title: task.title, color, variant: state }] : [],
  );

  function openSheet(nextTarget: SheetTarget): void {
    setTarget(nextTarget);
    setIsSheetVisible(true);
  }

  function openEntry(entryId: string): void {
    const entry = entries.find(({ id }) => id === entryId);
    if (entry?.state === 'open') openSheet({ taskId: entry.task.id });
    else if (entry) openTask(entry.task.id);
  }

  function openEvent(eventId: string): void {
    const event = events.find(({ id }) => id === eventId);
    if (event) openSheet({ event });
  }

  return (
    <>
      <TimeGrid
        ref={ref}
        dates={dates}
        blocks={blocks}
        events={events}
        isCompact={isCompact}
        margins={isCompact ? NARROW_MARGINS : MARGINS}
        onMove={moveBlock}
        onResize={resizeBlock}
        onRemove={removeBlock}
        onPress={openEntry}
        onPressEvent={openEvent}
        onPressSlot={(startAt) => openSheet({ startAt })}
        onSwipe={onSwipe}
        header={
          <>
            <DayHeaders dates={dates} onPress={onPressDate} />
            <AllDayRow
              dates={dates}
              entries={entries}
              events={events}
              onPress={openEntry}
              onPressEvent={openEvent}
            />
          </>
        }
        footer={<UnscheduledTray onPress={(taskId) => openSheet({ taskId })} />}
      />
      {target && 'taskId' in target && (
        <BlockSheets
          {...sheetProps}
          {...target}
          defaultDate={firstDate > today ? firstDate : today}
        />
      )}
      {target && 'event' in target && <EventSheet {...sheetProps} {...target} />}
      {target && 'startAt' in target && <SlotSheet {...sheetProps} {...target} />}
    </>
  );
}
