export * from './auth';
export * from './entitlement';
export * from './model';
export * from './rows';
export * from './sync';
export * from './time';
