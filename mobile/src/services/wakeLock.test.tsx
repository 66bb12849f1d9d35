import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { acquireWakeLock } from './wakeLock';

const mockActiveTags = new Set();

// As documented, the screen stays on while any tag is active, and an inactive tag is an error.
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async (tag) => {
    await Promise.resolve();
    mockActiveTags.add(tag);
  }),
  deactivateKeepAwake: async (tag) => {
    if (!mockActiveTags.delete(tag)) throw new Error(`Tag ${tag} is not active`);
  },
}));

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => mockActiveTags.clear());

test('keeps the screen on until the last lock is released', async () => {
  const releaseFirstLock = acquireWakeLock();
  const releaseSecondLock = acquireWakeLock();
  releaseFirstLock();
  await flushPromises();
  expect(mockActiveTags.size).toBe(1);
  releaseSecondLock();
  await flushPromises();
  expect(mockActiveTags.size).toBe(0);
});

test('requests a refused lock again when the app returns to the foreground', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No current activity'));
  const releaseLock = acquireWakeLock();
  await flushPromises();
  expect(mockActiveTags.size).toBe(0);

  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');
  await flushPromises();
  expect(mockActiveTags.size).toBe(1);
  releaseLock();
  await flushPromises();
  expect(mockActiveTags.size).toBe(0);
});
