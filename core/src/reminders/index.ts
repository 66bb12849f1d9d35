export * from './coordinates';
export * from './inbox';
export * from './locationReminders';
export * from './relativeFireAt';
export * from './reminderActions';
export * from './reminderChanges';
export * from './reminderPresets';
export * from './reminderQueries';
