export * from './testAccount';
