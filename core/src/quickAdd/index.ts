export * from './caretMarker';
export * from './parseAccountText';
export * from './parsePhrase';
export * from './parseQuickAdd';
export * from './pastedText';
export { createSuppressedPhrase } from './suppression';
export type * from './types';
