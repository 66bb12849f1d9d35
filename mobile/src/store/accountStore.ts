import { createAccountContext, type AccountContext } from '@nowlane/core';
import { combineReducers, configureStore, lruMemoize, type Store } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  persistStore,
  REHYDRATE,
  type PersistConfig,
  type Persistor,
} from 'redux-persist';
import { deviceValuesReducer } from './deviceValues';
import type { KeyValueStorage } from './persistence/keyValueStorage';
import { createStorageEngine } from './persistence/storageEngine';
import { FORMAT_VERSION, MIGRATIONS, type StoredState } from './persistence/storageFormat';
import { createReplicaReducer, replayOutbox } from './replica';
import { statusChanged, statusReducer, type StatusState } from './status';

export type AccountState = StoredState & { userId: string; status: StatusState };
export type AccountStore = Store<AccountState>;

export type PersistedStore = {
  store: AccountStore;
  /** Writes the current state; `status.hasWriteFailure` reports the outcome. */
  flushStore: () => Promise<void>;
  /** Stops persisting without a final write. */
  closeStore: () => Promise<void>;
};

const getMemoizedContext = lruMemoize(
  (rows: AccountContext['rows'], userId: string, nowMs: number) =>
    createAccountContext(rows, userId, new Date(nowMs)),
);

export function selectAccountContext({ replica, userId, status }: AccountState): AccountContext {
  return getMemoizedContext(replica.rows, userId, status.nowMs);
}

/** Loads an account's store. Rejects, and leaves `storage` untouched, if it cannot be read. */
export function openAccountStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<PersistedStore> {
  const engine = createStorageEngine({
    storage,
    userId,
    onWriteSettled: (hasWriteFailure) => store.dispatch(statusChanged({ hasWriteFailure })),
  });
  const config: PersistConfig<AccountState> & { deserialize: boolean } = {
    key: userId,
    storage: engine,
    whitelist: ['replica', 'deviceValues'],
    version: FORMAT_VERSION,
    migrate: createMigrate(MIGRATIONS),
    serialize: false,
    deserialize: false,
    // The default timeout would continue with empty state while a slow read is in progress.
    timeout: 0,
    stateReconciler: ({ replica, deviceValues }: StoredState, _original, reduced) => ({
      ...reduced,
      replica: { ...replica, rows: replayOutbox(replica.pulledRows, replica.outbox, userId) },
      deviceValues,
    }),
  };
  const reducer = combineReducers({
    userId: () => userId,
    replica: createReplicaReducer(userId),
    deviceValues: deviceValuesReducer,
    status: statusReducer,
  });
  let readError: unknown;
  const store = configureStore({
    reducer: persistReducer(config, (state, action) => {
      if (action.type === REHYDRATE && 'err' in action) readError = action.err;
      return reducer(state, action);
    }),
    // The default development checks traverse every row on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: false, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

  return new Promise((resolve, reject) => {
    const persistor: Persistor = persistStore(store, null, () => {
      if (readError) return reject(readError);
      resolve({
        store,
        async flushStore() {
          await persistor.flush();
          if (store.getState().status.hasWriteFailure)
            await engine.setItem(userId, store.getState());
        },
        closeStore: engine.closeStorage,
      });
    });
  });
}
