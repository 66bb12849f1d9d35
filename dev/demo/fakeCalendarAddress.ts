export const FAKE_CALENDAR_NAME = 'Sample calendar';
export const FAKE_CALENDAR_ORIGIN = 'https://calendar.nowlane.test';

export function getFakeCalendarAddress(token: string): string {
  return `${FAKE_CALENDAR_ORIGIN}/${token}.ics`;
}
