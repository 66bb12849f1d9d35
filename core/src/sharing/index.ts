export * from './accountDeletion';
export * from './invite';
export * from './membership';
