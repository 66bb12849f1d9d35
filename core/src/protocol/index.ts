export * from './messages';
export * from './serviceError';
