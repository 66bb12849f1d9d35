import type { SessionDraft } from '@nowlane/core';
import { createContext, useContext } from 'react';

export type FocusRequest = Omit<SessionDraft, 'kind'>;
export type StartFocus = (request?: FocusRequest) => void;

export const StartFocusContext = createContext<StartFocus | null>(null);

/**
 * Returns the stable function that starts a work session and opens Focus. It asks first if that
 * would stop another work session.
 */
export function useStartFocus(): StartFocus {
  const startFocus = useContext(StartFocusContext);
  if (!startFocus) throw new Error('useStartFocus requires a StartFocusProvider');
  return startFocus;
}
