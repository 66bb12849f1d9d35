export * from './occurrences';
export * from './ruleEditing';
