export * from './calendar';
export * from './units';
export * from './weekdays';
export * from './zonedTime';
export * from './zoneOffset';
