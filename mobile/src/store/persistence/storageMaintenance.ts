import type { KeyValueStorage } from './keyValueStorage';
import { listAccountKeys } from './storageEngine';
import {
  getAccountPrefix,
  METADATA_KEY,
  OUTBOX_PREFIX,
  REFUSAL_PREFIX,
  VALUE_PREFIX,
} from './storageFormat';

const RETAINED_PREFIXES = {
  nothing: [],
  unsentChanges: [OUTBOX_PREFIX, REFUSAL_PREFIX],
  unsentChangesAndDeviceValues: [OUTBOX_PREFIX, REFUSAL_PREFIX, VALUE_PREFIX],
};

export type Retention = keyof typeof RETAINED_PREFIXES;

/** Erases an account's data from the device. Its store must be closed. */
export async function eraseAccountData(
  storage: KeyValueStorage,
  userId: string,
  retention: Retention,
): Promise<void> {
  const prefix = getAccountPrefix(userId);
  const retainedPrefixes = RETAINED_PREFIXES[retention].map((section) => prefix + section);
  // The cursor goes first: after a crash it must not describe rows that are already erased.
  await storage.multiRemove([prefix + METADATA_KEY]);
  const keys = await listAccountKeys(storage, userId);
  const erasedKeys = keys.filter(
    (key) => !retainedPrefixes.some((retained) => key.startsWith(retained)),
  );
  if (erasedKeys.length > 0) await storage.multiRemove(erasedKeys);
}

/**
 * Makes unreadable storage usable: erases what the server can send again, and of the rest only the
 * values that are not valid JSON. A read error propagates, because it may be temporary.
 */
export async function repairAccountData(storage: KeyValueStorage, userId: string): Promise<void> {
  await eraseAccountData(storage, userId, 'unsentChangesAndDeviceValues');
  for (const [key, json] of await storage.multiGet(await listAccountKeys(storage, userId))) {
    try {
      JSON.parse(json ?? '');
    } catch {
      await storage.multiRemove([key]);
    }
  }
}
