export * from './billing';
export * from './entitlement';
