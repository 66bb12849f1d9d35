import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { SOUND_ASSETS, type SoundName, type SoundPlayer } from './sounds';

export function createSoundPlayer(): SoundPlayer {
  const players: Partial<Record<SoundName, AudioPlayer>> = {};

  async function startPlayback(name: SoundName): Promise<void> {
    // A cue follows the silent switch and does not interrupt the user's music.
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
    const player = (players[name] ??= createAudioPlayer(SOUND_ASSETS[name]));
    // A player stays at the end of its sound after playing it.
    await player.seekTo(0);
    player.play();
  }

  return { playSound: (name) => startPlayback(name).catch(() => undefined) };
}
