export * from './foldText';
