// AsyncStorage uses localStorage in the browser, which is full at about 8,000 tasks.
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { StorageLock } from '../store/accountManager';
import type { KeyValueStorage } from '../store/persistence/keyValueStorage';

const LOCK_NAME = 'nowlane-storage';

/** After a reload, the previous document can hold the lock briefly. */
const LOCK_TIMEOUT_MS = 1_500;

const objectStore = createStore('nowlane', 'state');

export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(objectStore),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys, objectStore);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries, objectStore),
  multiRemove: (removedKeys) => delMany(removedKeys, objectStore),
};

function requestLock(options: LockOptions, onLost: () => void): Promise<boolean> {
  return new Promise((resolve) => {
    let isHeld = false;
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        isHeld = lock !== null;
        resolve(isHeld);
        // The lock is held until this promise settles, which is never.
        return isHeld ? new Promise(() => undefined) : undefined;
      })
      .catch(() => (isHeld ? onLost() : resolve(false)));
  });
}

export const storageLock: StorageLock | null = {
  // The first request has no timeout, which a slow start could exceed although the lock is free.
  acquireLock: async ({ steal, onLost }) =>
    (await requestLock(steal ? { steal } : { ifAvailable: true }, onLost)) ||
    requestLock({ signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, onLost),
};
