export * from './agenda';
export { toInterval, toTimeSpan, type Interval } from './intervals';
export * from './learnedEstimates';
export { applySchedule, computeReplan } from './replan';
export * from './scheduleDay';
