import type { CalendarConnection, CalendarRange, CalendarResult, Integration } from '@nowlane/core';
import type { HttpClient } from './httpClient';

export async function fetchCalendars(
  http: HttpClient,
  range: CalendarRange,
  signal: AbortSignal,
): Promise<CalendarResult[]> {
  return (await http.get<CalendarResult[]>('/calendar/events', { params: range, signal })).data;
}

export async function connectCalendar(
  http: HttpClient,
  connection: CalendarConnection,
): Promise<Integration> {
  return (await http.post<Integration>('/calendar/connections', connection)).data;
}
