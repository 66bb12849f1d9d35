export * from './sessionTime';
