export * from './draftState';
export * from './editDraft';
export * from './resolveDraft';
export * from './saveDraft';
export * from './suggestions';
export type { DraftTask } from './mergeValues';
