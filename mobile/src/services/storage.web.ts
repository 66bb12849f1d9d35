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

export const storageLock: StorageLock | null = {
  acquireLock: ({ steal, onLost }) =>
    new Promise((resolve) => {
      let isHeld = false;
      const options = steal ? { steal } : { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) };
      navigator.locks
        .request(LOCK_NAME, options, () => {
          isHeld = true;
          resolve(true);
          // The lock is held until this promise settles, which is never.
          return new Promise(() => undefined);
        })
        .catch(() => (isHeld ? onLost() : resolve(false)));
    }),
};
