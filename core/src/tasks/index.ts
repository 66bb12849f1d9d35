// An action on a missing or deleted row returns no change, so a stale id is a no-op.
export * from './accountTime';
export * from './createTask';
export * from './dateQueries';
export * from './editTask';
export { advanceTask, getOccurrenceBlockStart, getOccurrenceFireAt } from './nextInstance';
export * from './rescheduleTask';
export * from './subtaskActions';
export * from './taskAssignment';
export { getOccurrenceDueFields } from './taskFields';
export * from './taskOccurrences';
export * from './taskOrder';
export * from './taskProperties';
export * from './taskQueries';
export * from './taskSchedule';
export * from './taskStatus';
