export const SOUND_ASSETS = {
  start: require('../../assets/sounds/timer_start.wav'),
  end: require('../../assets/sounds/timer_end.wav'),
  chime: require('../../assets/sounds/timer_chime.wav'),
  complete: require('../../assets/sounds/task_complete.wav'),
};

export type SoundName = keyof typeof SOUND_ASSETS;

export type SoundPlayer = {
  /** Never rejects: a cue that cannot play must not fail the action that it accompanies. */
  playSound: (name: SoundName) => Promise<void>;
};
