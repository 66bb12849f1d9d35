import type { SessionDraft } from '@nowlane/core';
import { useCallback } from 'react';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useAccount } from '../../store/hooks';
import { playHaptic } from '../../theme';
import { startLocalSession } from './localSession';
import { usePlaySound } from './usePlaySound';

/** Returns a stable function that starts a work session or a break, with its cue, without asking. */
export function useStartSession(): (draft: SessionDraft) => void {
  const account = useAccount();
  const playSound = usePlaySound();
  const { hideSnackbar } = useSnackbar();
  return useCallback(
    (draft) => {
      if (!startLocalSession(account, draft)) return;
      // An Undo that is still offered would restart the previous session beside the new one.
      hideSnackbar();
      playHaptic('medium');
      playSound('start');
    },
    [account, hideSnackbar, playSound],
  );
}
