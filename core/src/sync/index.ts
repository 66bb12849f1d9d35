// The server's side of sync. It is a separate package export, so the app does not bundle it.
export * from './accountDeletion';
export * from './applyMutation';
export * from './cursor';
export * from './draft';
export * from './membership';
export * from './parsePush';
export * from './planWrite';
export * from './pullPage';
export * from './reminderDispatch';
export * from './serverWrites';
export * from './snapshot';
export * from './storedRows';
