export * from './focusCycle';
export * from './sessionActions';
export * from './sessionQueries';
export * from './sessionTime';
export * from './taskFocusTime';
export * from './timerCues';
export * from './timerState';
