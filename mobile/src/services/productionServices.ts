import { randomUUID } from 'expo-crypto';
import { getConfiguredApiUrl, validateApiUrl } from '../config/apiUrl';
import { credentialStore } from './credentialStore';
import type { Services } from './services';
import { storage, storageLock } from './storage';

export function createProductionServices(apiUrl = validateApiUrl(getConfiguredApiUrl())): Services {
  return {
    apiUrl,
    storage,
    storageLock,
    credentialStore,
    environment: { getTimeMs: () => Date.now(), createId: randomUUID },
    slots: {},
  };
}
