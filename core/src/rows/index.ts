export * from './accountContext';
export * from './applyChanges';
export * from './invertChanges';
export * from './ordering';
export * from './prepareChanges';
export * from './queries';
export * from './rowIndex';
export * from './rowTables';
