import type { Instant, LocalDate } from '../time';

export type Integration = {
  id: string;
  userId: string;
  provider: 'gcal' | 'notion';
  status: 'connected' | 'expired' | 'error';
  /** The calendar name or the Notion database id; never a credential. */
  externalTarget: string;
  lastSyncAt: Instant | null;
};

/** One occurrence of a read-only event from a connected calendar. The end is exclusive. */
export type CalendarEvent = { id: string; title: string; isBusy: boolean } & (
  | { isAllDay: false; startAt: Instant; endAt: Instant }
  | { isAllDay: true; startDate: LocalDate; endDate: LocalDate }
);
