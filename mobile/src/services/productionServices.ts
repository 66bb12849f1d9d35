import { randomUUID } from 'expo-crypto';
import { getConfiguredApiUrl, validateApiUrl } from '../config/apiUrl';
import { createApiBilling } from './billing';
import { credentialStore } from './credentialStore';
import type { Services } from './services';
import { signInSheets } from './signInSheets';
import { createSoundPlayer } from './soundPlayer';
import { storage, storageLock } from './storage';
import { acquireWakeLock } from './wakeLock';

export function createProductionServices(apiUrl = validateApiUrl(getConfiguredApiUrl())): Services {
  return {
    apiUrl,
    storage,
    storageLock,
    credentialStore,
    environment: { getTimeMs: () => Date.now(), createId: randomUUID },
    soundPlayer: createSoundPlayer(),
    acquireWakeLock,
    signInSheets,
    createBilling: createApiBilling,
    slots: {},
  };
}
