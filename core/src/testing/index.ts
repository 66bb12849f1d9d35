export * from './importHelpers';
export * from './taskBuilders';
export * from './taskLists';
export * from './testAccount';
