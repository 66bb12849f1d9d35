export * from './habitActions';
export * from './habitHistory';
export * from './habitQueries';
