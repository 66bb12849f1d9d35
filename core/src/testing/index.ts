export * from './taskBuilders';
export * from './testAccount';
