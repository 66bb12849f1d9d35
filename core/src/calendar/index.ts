export * from './calendarEvents';
export * from './calendarTasks';
export * from './gridLayout';
export * from './timeSpan';
