import { useCallback } from 'react';
import { useServices } from '../../services/services';
import type { SoundName } from '../../services/sounds';
import { useAccount } from '../../store/hooks';

/** Returns a stable function that plays a cue unless the user has turned sound off. */
export function usePlaySound(): (name: SoundName) => void {
  const account = useAccount();
  const { soundPlayer } = useServices();
  return useCallback(
    (name) => {
      if (account.getContext().settings.soundEnabled) void soundPlayer.playSound(name);
    },
    [account, soundPlayer],
  );
}
