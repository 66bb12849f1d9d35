export * from './relativeFireAt';
