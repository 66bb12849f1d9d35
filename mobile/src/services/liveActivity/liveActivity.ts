import type { LiveActivity } from './types';

/** A browser has no lock screen. iOS and Android each have their own file. */
export const liveActivity: LiveActivity | null = null;
