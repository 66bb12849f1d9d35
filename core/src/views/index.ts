export * from './boardColumns';
export * from './dateGroups';
export * from './projectGroups';
export * from './taskFilter';
