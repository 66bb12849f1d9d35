export * from './calendar';
export * from './units';
export * from './zonedTime';
export * from './zoneOffset';
