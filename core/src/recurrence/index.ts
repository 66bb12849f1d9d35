export * from './occurrences';
