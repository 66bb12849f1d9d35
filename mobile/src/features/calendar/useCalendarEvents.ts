import type { AccountContext, CalendarEvent, LocalDate } from '@nowlane/core';
import { useCallback } from 'react';
import { useAccountQuery, useDeviceValue } from '../../store/hooks';
import { CALENDAR_CACHE, listCachedEvents } from './calendarCache';

/** Returns the cached events of an inclusive range of logical dates. */
export function useCalendarEvents(
  firstDate: LocalDate,
  lastDate: LocalDate = firstDate,
): readonly CalendarEvent[] {
  const [calendars] = useDeviceValue(CALENDAR_CACHE);
  return useAccountQuery(
    useCallback(
      (context: AccountContext) => listCachedEvents(calendars, firstDate, lastDate, context),
      [calendars, firstDate, lastDate],
    ),
  );
}
