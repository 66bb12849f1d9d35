import type { PersistState } from 'redux-persist';
import type { KeyValueStorage } from './keyValueStorage';
import { decodeState, getAccountPrefix, planWrites, type StoredState } from './storageFormat';

/** A redux-persist storage engine that takes the state unserialized and writes only its changes. */
export type StorageEngine = {
  getItem: () => Promise<StoredState & { _persist: PersistState }>;
  setItem: (key: string, state: StoredState) => Promise<void>;
  removeItem: () => Promise<void>;
  /** Waits for the writes in progress and ignores later ones. */
  closeStorage: () => Promise<void>;
};

type StorageEngineOptions = {
  storage: KeyValueStorage;
  userId: string;
  onWriteSettled: (hasFailed: boolean) => void;
};

export async function listAccountKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  const prefix = getAccountPrefix(userId);
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export function createStorageEngine({
  storage,
  userId,
  onWriteSettled,
}: StorageEngineOptions): StorageEngine {
  const prefix = getAccountPrefix(userId);
  /** `null` blocks writes: before a successful read they would overwrite unread data. */
  let storedState: StoredState | null = null;
  let pendingState: StoredState | null = null;
  let writeQueue = Promise.resolve();

  async function writePendingState(): Promise<void> {
    const nextState = pendingState;
    pendingState = null;
    if (!storedState || !nextState) return;
    try {
      for (const step of planWrites(storedState, nextState)) {
        await ('entries' in step
          ? storage.multiSet(
              step.entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]),
            )
          : storage.multiRemove(step.removedKeys.map((key) => prefix + key)));
      }
      storedState = nextState;
      onWriteSettled(false);
    } catch {
      // `storedState` is unchanged, so the next write repeats these steps.
      onWriteSettled(true);
    }
  }

  return {
    async getItem() {
      const entries = await storage.multiGet(await listAccountKeys(storage, userId));
      const { version, ...state } = decodeState(
        entries.map(([key, json]) => {
          if (json === null) throw new Error(`Storage returned no value for the listed key ${key}`);
          return [key.slice(prefix.length), JSON.parse(json)];
        }),
      );
      storedState = state;
      return { ...state, _persist: { version, rehydrated: false } };
    },
    setItem(_key, { replica, deviceValues }) {
      pendingState = { replica, deviceValues };
      return (writeQueue = writeQueue.then(writePendingState));
    },
    async removeItem() {
      await storage.multiRemove(await listAccountKeys(storage, userId));
    },
    closeStorage() {
      return (writeQueue = writeQueue.then(() => {
        storedState = null;
      }));
    },
  };
}
