import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StorageLock } from '../store/accountManager';
import type { KeyValueStorage } from '../store/persistence/keyValueStorage';

export const storage: KeyValueStorage = AsyncStorage;

/** A phone runs one instance of the app. */
export const storageLock: StorageLock | null = null;
