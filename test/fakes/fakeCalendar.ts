import {
  addDays,
  countDaysBetween,
  createSpan,
  fromLocalDateTime,
  getWeekday,
  listDates,
  ServiceError,
  type CalendarEvent,
  type LocalDate,
} from '@nowlane/core';
import type { CalendarProvider } from '@nowlane/server';
import {
  FAKE_CALENDAR_NAME,
  FAKE_CALENDAR_ORIGIN,
  getFakeCalendarAddress,
} from '../../dev/demo/fakeCalendarAddress';

const WEEKLY_EVENTS = [
  { title: 'Team sync', weekdays: [1, 3, 5], time: '11:00', durationMin: 45 },
  { title: 'Lunch', weekdays: [0, 1, 2, 3, 4, 5, 6], time: '12:00', durationMin: 45 },
  { title: 'Design review', weekdays: [2, 4], time: '09:00', durationMin: 60 },
  { title: '1:1 with Priya', weekdays: [5], time: '14:00', durationMin: 60 },
  { title: 'Farmers’ market', weekdays: [6], time: '10:00', durationMin: 90 },
  { title: 'Bin day', weekdays: [2], time: null, durationMin: 0 },
];

export type FakeCalendar = CalendarProvider & {
  setRefused: (token: string, isRefused: boolean) => void;
};

function listCannedEvents(date: LocalDate, timeZone: string): CalendarEvent[] {
  return WEEKLY_EVENTS.filter(({ weekdays }) => weekdays.includes(getWeekday(date))).map(
    ({ title, time, durationMin }) => ({
      id: `${date} ${title}`,
      title,
      isBusy: time !== null,
      ...(time
        ? { isAllDay: false, ...createSpan(fromLocalDateTime(date, time, timeZone), durationMin) }
        : { isAllDay: true, startDate: date, endDate: addDays(date, 1) }),
    }),
  );
}

/** Serves canned events at every `getFakeCalendarAddress`, and passes other addresses to `provider`. */
export function createFakeCalendar(provider: CalendarProvider): FakeCalendar {
  const refusals = new Map<string, boolean>();
  return {
    async readCalendar(address, query) {
      if (new URL(address).origin !== FAKE_CALENDAR_ORIGIN)
        return provider.readCalendar(address, query);
      if (refusals.get(address))
        throw new ServiceError('INTEGRATION_REFUSED', 'The token is refused');
      const { firstDate, lastDate } = query.range;
      const dates = listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1);
      const events = dates.flatMap((date) => listCannedEvents(date, query.zone.timeZone));
      return { name: FAKE_CALENDAR_NAME, events };
    },
    setRefused: (token, isRefused) => void refusals.set(getFakeCalendarAddress(token), isRefused),
    close: provider.close,
  };
}
