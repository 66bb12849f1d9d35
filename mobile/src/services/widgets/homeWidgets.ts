import type { HomeWidgets } from './types';

/** A browser has no widgets. iOS and Android each have their own file. */
export const homeWidgets: HomeWidgets | null = null;
