import type { SignInResponse, User } from '@nowlane/core';
import type { KeyValueStorage } from './keyValueStorage';
import { listAccountKeys } from './storageEngine';
import {
  getAccountPrefix,
  METADATA_KEY,
  OUTBOX_PREFIX,
  REFUSAL_PREFIX,
  ROWS_PREFIX,
  VALUE_PREFIX,
} from './storageFormat';

const RETAINED_PREFIXES = {
  nothing: [],
  unsentChanges: [OUTBOX_PREFIX, REFUSAL_PREFIX],
  unsentChangesAndDeviceValues: [OUTBOX_PREFIX, REFUSAL_PREFIX, VALUE_PREFIX],
};

export type Retention = keyof typeof RETAINED_PREFIXES;

function isValidJson(json: string | null): json is string {
  try {
    JSON.parse(json ?? '');
    return true;
  } catch {
    return false;
  }
}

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
    if (!isValidJson(json)) await storage.multiRemove([key]);
  }
}

/** Returns the users whose rows are on this device. Unreadable values are skipped. */
async function listStoredUsers(storage: KeyValueStorage): Promise<User[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.includes(`/${ROWS_PREFIX}user/`));
  return (await storage.multiGet(keys)).flatMap(([, json]) =>
    isValidJson(json) ? (JSON.parse(json) as User[]) : [],
  );
}

/**
 * An account that is newer than a restored backup gets a new id at its next sign-in. Moves this
 * device's copy to that id, so that sync sends it to the server. No store may be open.
 */
export async function adoptLostAccountData(
  storage: KeyValueStorage,
  { user, restoredAt }: SignInResponse,
): Promise<void> {
  if (!restoredAt || user.createdAt < restoredAt) return;
  const lostUser = (await listStoredUsers(storage)).find(
    ({ email, createdAt }) => email === user.email && createdAt < restoredAt,
  );
  if (!lostUser || lostUser.id === user.id) return;

  const entries = await storage.multiGet(await listAccountKeys(storage, lostUser.id));
  await storage.multiSet(
    entries.map(([key, json]) => [
      key.replace(lostUser.id, user.id),
      (json ?? '').replaceAll(lostUser.id, user.id),
    ]),
  );
  await eraseAccountData(storage, lostUser.id, 'nothing');
}
