export * from './relativeFireAt';
export * from './reminderChanges';
