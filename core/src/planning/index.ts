export * from './agenda';
export * from './dayPlan';
export { getPlanningWindow, isAfterWorkingHours } from './dayTime';
export { getIntervalMin, toTimeSpan, type Interval } from './intervals';
export * from './learnedEstimates';
export * from './leftovers';
export { applySchedule, computeReplan } from './replan';
export * from './scheduleDay';
export * from './suggestions';
