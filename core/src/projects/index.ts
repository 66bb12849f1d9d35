export * from './projectActions';
export * from './projectQueries';
