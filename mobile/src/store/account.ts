import { createAccountContext, type AccountContext, type Action } from '@nowlane/core';
import { createHttpClient, type HttpClient } from '../api/httpClient';
import { createLiveChannel, type LiveChannel } from '../api/liveChannel';
import { createSyncApi } from '../api/sync';
import { openAccountStore, type AccountStore } from './accountStore';
import { commitAction, type Commit, type DeviceEnvironment } from './commitAction';
import { deviceValueChanged, readDeviceValue, type DeviceValue } from './deviceValues';
import type { KeyValueStorage } from './persistence/keyValueStorage';
import { createSyncScheduler } from './sync/syncScheduler';

/** Lets the frame that shows an edit paint before the request is built. */
const PUSH_DELAY_MS = 40;

export type Credentials = { userId: string; token: string };

/** A signed-in account on this device. It needs no React, so background tasks can use it. */
export type Account = {
  userId: string;
  store: AccountStore;
  /** Sends the bearer token with each request. */
  http: HttpClient;
  liveChannel: LiveChannel;
  /** Returns the context at the exact current time. */
  getContext: () => AccountContext;
  commit: (action: Action) => Commit;
  getDeviceValue: <T>(definition: DeviceValue<T>) => T;
  /** Setting `definition.defaultValue` removes the stored value. */
  setDeviceValue: <T>(definition: DeviceValue<T>, value: T) => void;
  requestSync: () => Promise<boolean>;
  /** A background task awaits this before it returns. */
  flushStore: () => Promise<void>;
  closeAccount: () => Promise<void>;
};

export type AccountOptions = {
  apiUrl: string;
  storage: KeyValueStorage;
  environment: DeviceEnvironment;
  credentials: Credentials;
  onUnauthorized?: () => void;
};

export async function openAccount({
  apiUrl,
  storage,
  environment,
  credentials,
  onUnauthorized,
}: AccountOptions): Promise<Account> {
  const { userId, token } = credentials;
  const { store, flushStore, closeStore } = await openAccountStore(storage, userId);
  const http = createHttpClient(apiUrl, { token, onUnauthorized });
  const { requestSync, stopSync } = createSyncScheduler({
    store,
    api: createSyncApi(http),
    environment,
  });
  const liveChannel = createLiveChannel(apiUrl, { token, onUnauthorized });
  liveChannel.subscribe(() => void requestSync());

  return {
    userId,
    store,
    http,
    liveChannel,
    getContext: () =>
      createAccountContext(
        store.getState().replica.rows,
        userId,
        new Date(environment.getTimeMs()),
      ),
    commit(action) {
      const commit = commitAction(store, environment, action);
      if (commit.changes.length > 0) setTimeout(requestSync, PUSH_DELAY_MS);
      return commit;
    },
    getDeviceValue: (definition) => readDeviceValue(store.getState().deviceValues, definition),
    setDeviceValue({ key, defaultValue }, value) {
      store.dispatch(
        deviceValueChanged({ key, value: value === defaultValue ? undefined : value }),
      );
    },
    requestSync,
    flushStore,
    closeAccount() {
      stopSync();
      liveChannel.disconnect();
      return closeStore();
    },
  };
}
