import { randomUUID } from 'expo-crypto';
import { getConfiguredApiUrl, validateApiUrl } from '../config/apiUrl';
import { createApiBilling } from './billing';
import { backgroundSync } from './backgroundSync';
import { credentialStore } from './credentialStore';
import { deviceFiles } from './deviceFiles';
import { listenForEntries } from './entryListener';
import { liveActivity } from './liveActivity/liveActivity';
import { geofencing } from './location/geofencing';
import { locator } from './location/locator';
import { bundledPlaces } from './location/places';
import { createNotifier } from './notifications/notifier';
import { createLivePush } from './push';
import type { Services } from './services';
import { signInSheets } from './signInSheets';
import { createSoundPlayer } from './soundPlayer';
import { storage, storageLock } from './storage';
import { acquireWakeLock } from './wakeLock';
import { homeWidgets } from './widgets/homeWidgets';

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
    notifier: createNotifier(),
    createPush: createLivePush,
    backgroundSync,
    places: bundledPlaces,
    locator,
    geofencing,
    files: deviceFiles,
    homeWidgets,
    liveActivity,
    listenForEntries,
    slots: {},
  };
}
