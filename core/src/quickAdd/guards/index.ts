export * from './names';
export * from './position';
export * from './quantities';
export * from './role';
export * from './matchContext';
