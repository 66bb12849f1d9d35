export * from './calendarEvents';
export * from './timeSpan';
