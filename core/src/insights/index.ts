export * from './completions';
export * from './focusStatistics';
export * from './insights';
