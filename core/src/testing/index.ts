export * from './importHelpers';
export * from './taskBuilders';
export * from './testAccount';
