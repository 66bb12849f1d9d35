export * from './deletedProjects';
export * from './projectActions';
export * from './projectQueries';
