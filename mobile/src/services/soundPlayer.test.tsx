import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createSoundPlayer } from './soundPlayer';

const mockAudibleSources = [];

jest.mock('./sounds', () => ({ SOUND_ASSETS: { end: 'end.wav', chime: 'chime.wav' } }));

// As documented, a player that has reached its end is silent until it seeks.
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn((source) => {
    let isAtEnd = false;
    return {
      async seekTo(positionSec) {
        await Promise.resolve();
        isAtEnd = positionSec > 0;
      },
      play() {
        if (!isAtEnd) mockAudibleSources.push(source);
        isAtEnd = true;
      },
    };
  }),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockAudibleSources.length = 0;
});

test('replays a cue with one native player per sound', async () => {
  const { playSound } = createSoundPlayer();
  for (const name of ['end', 'chime', 'chime']) await playSound(name);
  expect(mockAudibleSources).toEqual(['end.wav', 'chime.wav', 'chime.wav']);
  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});

test("leaves other apps' audio playing and follows the silent switch", async () => {
  const { playSound } = createSoundPlayer();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  await playSound('end');
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

test('plays the next cue after the audio session was unavailable', async () => {
  const { playSound } = createSoundPlayer();
  setAudioModeAsync.mockRejectedValueOnce(new Error('Session activation failed'));
  await playSound('end');
  await playSound('chime');
  expect(mockAudibleSources).toEqual(['chime.wav']);
});
