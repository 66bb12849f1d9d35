export * from './invite';
export * from './membership';
