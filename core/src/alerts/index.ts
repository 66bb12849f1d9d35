export * from './alert';
export * from './alertActions';
export * from './planAlerts';
export * from './push';
export * from './upcomingAlerts';
