export * from './foldText';
export * from './highlighting';
export * from './searchTasks';
