import type { CalendarRange, CalendarResult } from '@nowlane/core';
import type { HttpClient } from './httpClient';

export async function fetchCalendars(
  http: HttpClient,
  range: CalendarRange,
): Promise<CalendarResult[]> {
  return (await http.get<CalendarResult[]>('/calendar/events', { params: range })).data;
}
