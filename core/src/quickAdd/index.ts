export * from './caretMarker';
export * from './draft';
export { isScheduleType } from './findPhrases';
export * from './parseAccountText';
export * from './parsePhrase';
export * from './parseQuickAdd';
export { splitPastedText, type PastedLine, type PastedTask } from './pastedText';
export type * from './types';
