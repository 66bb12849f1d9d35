import { randomUUID } from 'node:crypto';
import type { Action, Change, SignInResponse } from '@nowlane/core';
import { openAccount, type Account } from '@nowlane/mobile/src/store/account';
import { MemoryStorage } from '../fakes/memoryStorage';

export type HeadlessAccount = Account & {
  /** Rejects if the round fails or the server refuses a mutation. */
  requireSync: () => Promise<void>;
  /** Pulls, commits `action` and pushes it. */
  commitAndSync: (action: Action) => Promise<Change[]>;
};

/** Runs the app's store and sync engine under Node, as one more device of the signed-in user. */
export async function openHeadlessAccount(
  apiUrl: string,
  { token, user }: SignInResponse,
  getTimeMs = Date.now,
): Promise<HeadlessAccount> {
  const account = await openAccount({
    apiUrl,
    storage: new MemoryStorage(),
    environment: { getTimeMs, createId: randomUUID },
    credentials: { token, userId: user.id },
  });

  async function requireSync(): Promise<void> {
    if (!(await account.requestSync())) throw new Error(`Sync with ${apiUrl} failed`);
    const [refusal] = account.store.getState().replica.refusals;
    if (refusal) throw new Error(`The server refused a mutation: ${JSON.stringify(refusal.error)}`);
  }

  await requireSync();
  return {
    ...account,
    requireSync,
    async commitAndSync(action) {
      await requireSync();
      const { changes } = account.commit(action);
      await requireSync();
      return changes;
    },
  };
}
