export * from './invite';
export * from './nextOwner';
