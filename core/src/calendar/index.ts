export * from './calendarEvents';
export * from './calendarRequests';
export * from './calendarTasks';
export * from './gridLayout';
export * from './timeSpan';
