import type { SignInResponse } from '@nowlane/core';
import { deleteAccount, revokeToken } from '../api/auth';
import { createEmitter } from '../services/emitter';
import { openAccount, type Account, type AccountOptions, type Credentials } from './account';
import {
  adoptLostAccountData,
  eraseAccountData,
  repairAccountData,
  type Retention,
} from './persistence/storageMaintenance';

export type CredentialStore = {
  readCredentials: () => Promise<Credentials | null>;
  writeCredentials: (credentials: Credentials | null) => Promise<void>;
};

/** Exclusive access to storage where several instances of the app can run, such as browser tabs. */
export type StorageLock = {
  /** Resolves with whether the lock is now held. `onLost` runs when another instance steals it. */
  acquireLock: (options: { steal: boolean; onLost: () => void }) => Promise<boolean>;
};

export type AccountManagerOptions = Pick<AccountOptions, 'apiUrl' | 'storage' | 'environment'> & {
  credentialStore: CredentialStore;
  storageLock: StorageLock | null;
};

/** Why a session ended, unless the user signed out. */
export type SignOutReason = 'expired' | 'deleted';

export type SessionState =
  | { status: 'loading' | 'storageLocked' | 'storageUnreadable' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; account: Account };

/** Runs when an account opens. The returned function runs when it closes, such as at sign-out. */
export type AccountEffect = (account: Account) => () => void;

/** Owns the session. Transitions run one at a time, in call order. */
export class AccountManager {
  private state: SessionState = { status: 'loading' };
  private lastTransition: Promise<unknown> = Promise.resolve();
  private cleanups: (() => void)[] = [];
  private readonly effects: AccountEffect[] = [];
  private readonly emitter = createEmitter();

  constructor(private readonly options: AccountManagerOptions) {}

  readonly getState = (): SessionState => this.state;

  readonly subscribe = this.emitter.subscribe;

  /** Must be called before `restoreSession` completes. */
  addAccountEffect(effect: AccountEffect): void {
    this.effects.push(effect);
  }

  /** Waits for transitions in progress. Background tasks start with this. */
  async waitForAccount(): Promise<Account | null> {
    // The event that launched the app can arrive just before `restoreSession` is called.
    const transition = this.lastTransition;
    await transition;
    return transition === this.lastTransition ? this.getAccount() : this.waitForAccount();
  }

  restoreSession({ stealLock = false } = {}): Promise<void> {
    return this.enqueueTransition(async () => {
      const hasLock = await this.options.storageLock?.acquireLock({
        steal: stealLock,
        onLost: () =>
          void this.enqueueTransition(() => this.closeAccount({ status: 'storageLocked' })),
      });
      if (hasLock === false) this.setState({ status: 'storageLocked' });
      else await this.loadAccount();
    });
  }

  /** Reads storage again after `storageUnreadable`, optionally after `repairAccountData`. */
  reloadAccount({ repair }: { repair: boolean }): Promise<void> {
    return this.enqueueTransition(() => this.loadAccount(repair));
  }

  signIn(response: SignInResponse): Promise<void> {
    const { token, user } = response;
    return this.enqueueTransition(async () => {
      // Before the credentials are written, so that an interrupted move is repeated.
      await adoptLostAccountData(this.options.storage, response);
      await this.options.credentialStore.writeCredentials({ token, userId: user.id });
      await this.loadAccount();
    });
  }

  /** Works offline: a token that cannot be revoked is still removed from the device. */
  signOut(retention: Retention): Promise<void> {
    return this.enqueueTransition(async () => {
      const account = this.getAccount();
      if (!account) return;
      await this.endSession(account);
      revokeToken(account.http).catch(() => undefined);
      await eraseAccountData(this.options.storage, account.userId, retention);
    });
  }

  /** Rejects, and changes nothing on the device, unless the server confirms the deletion. */
  deleteAccount(): Promise<void> {
    return this.enqueueTransition(async () => {
      const account = this.getAccount();
      if (!account) return;
      // Queued edits to shared projects outlive the account.
      await account.requestSync();
      await deleteAccount(account.http);
      await this.eraseDeletedAccount(account);
    });
  }

  private getAccount(): Account | null {
    return this.state.status === 'signedIn' ? this.state.account : null;
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.emitter.emitEvent();
  }

  private enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    const transition = this.lastTransition.then(runTransition);
    this.lastTransition = transition.catch(() => undefined);
    return transition;
  }

  private async loadAccount(shouldRepair = false): Promise<void> {
    if (this.getAccount()) await this.closeAccount({ status: 'loading' });
    let account: Account;
    try {
      const credentials = await this.options.credentialStore.readCredentials();
      if (!credentials) return this.setState({ status: 'signedOut' });
      if (shouldRepair) await repairAccountData(this.options.storage, credentials.userId);
      account = await openAccount({
        ...this.options,
        credentials,
        onUnauthorized: () => this.expireSession(account),
      });
    } catch {
      return this.setState({ status: 'storageUnreadable' });
    }
    account.liveChannel.subscribe(({ type }) => {
      if (type !== 'accountDeleted') return;
      void this.enqueueTransition(() => this.eraseDeletedAccount(account));
    });
    this.setState({ status: 'signedIn', account });
    this.cleanups = this.effects.map((runEffect) => runEffect(account));
  }

  /** Erases nothing: after a database restore, this device may hold the only copy of some rows. */
  private expireSession(account: Account): void {
    void this.enqueueTransition(async () => {
      if (account === this.getAccount()) await this.endSession(account, 'expired');
    });
  }

  private async eraseDeletedAccount(account: Account): Promise<void> {
    if (account !== this.getAccount()) return;
    await this.endSession(account, 'deleted');
    await eraseAccountData(this.options.storage, account.userId, 'nothing');
  }

  private async endSession(account: Account, reason?: SignOutReason): Promise<void> {
    await account.flushStore();
    await this.options.credentialStore.writeCredentials(null);
    await this.closeAccount({ status: 'signedOut', reason });
  }

  private async closeAccount(nextState: SessionState): Promise<void> {
    const account = this.getAccount();
    for (const runCleanup of this.cleanups.splice(0)) runCleanup();
    this.setState(nextState);
    await account?.closeAccount();
  }
}
