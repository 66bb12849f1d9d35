export * from './alert';
export * from './alertActions';
export * from './planAlerts';
export * from './push';
export { FOLLOW_UP_DELAYS_MIN, MAX_FOLLOW_UPS_PER_DAY } from './reminderAlerts';
