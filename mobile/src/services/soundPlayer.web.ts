import { Asset } from 'expo-asset';
import { SOUND_ASSETS, type SoundPlayer } from './sounds';

// expo-audio leaves the rejection of a blocked autoplay unhandled, so this uses the element itself.
export function createSoundPlayer(): SoundPlayer {
  let elements: Record<string, HTMLAudioElement> | undefined;

  return {
    async playSound(name) {
      // The first cue loads all sounds, so the later ones also play offline.
      elements ??= Object.fromEntries(
        Object.entries(SOUND_ASSETS).map(([key, asset]) => [
          key,
          new Audio(Asset.fromModule(asset).uri),
        ]),
      );
      await elements[name]?.play().catch(() => undefined);
    },
  };
}
