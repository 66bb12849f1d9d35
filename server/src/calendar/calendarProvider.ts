import type { CalendarEvent, CalendarRange, ZoneContext } from '@nowlane/core';

export type CalendarQuery = { range: CalendarRange; zone: ZoneContext };

/** Event ids are stable, and unique within the calendar. */
export type CalendarContent = { name: string | null; events: CalendarEvent[] };

export type CalendarProvider = {
  /** Rejects with a `ServiceError`; `INTEGRATION_REFUSED` means that `address` is no longer valid. */
  readCalendar: (address: string, query: CalendarQuery) => Promise<CalendarContent>;
  close: () => Promise<void>;
};
