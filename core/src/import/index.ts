// A separate package export, so that the CSV and ZIP libraries stay out of the app's start bundle.
export { exportJson } from './backup/backupFile';
export { exportCsv } from './formats/nowlaneCsv';
export { MAPPED_FIELDS, type ColumnMapping } from './formats/notionMapping';
export * from './importError';
export type * from './importPlan';
export * from './notionApi';
export * from './planImport';
export * from './readImportFile';
export type { Table } from './table';
