import { CURSOR_INVALID, EMPTY_ROWS, type Mutation, type PullResponse } from '@nowlane/core';
import { ApiError } from '../../api/httpClient';
import type { SyncApi } from '../../api/sync';
import type { AccountState, AccountStore } from '../accountStore';
import type { DeviceEnvironment } from '../commitAction';
import { epochChanged, mergePage, pagePulled, pushAnswered } from '../replica';
import { takePushBatch } from './batching';
import { buildRecoveryMutations } from './recovery';

export type SyncDependencies = {
  store: AccountStore;
  api: SyncApi;
  environment: DeviceEnvironment;
};

export function selectUnsentMutations({ replica }: AccountState): Mutation[] {
  return replica.outbox.filter(({ isAccepted }) => !isAccepted).map(({ mutation }) => mutation);
}

/** Sends what was queued when the round began, so continuous editing cannot postpone the pull. */
async function pushOutbox({ store, api, environment }: SyncDependencies): Promise<void> {
  const queue = selectUnsentMutations(store.getState());
  while (queue.length > 0) {
    const mutations = queue.splice(0, takePushBatch(queue).length);
    const response = await api.pushMutations({
      cursor: store.getState().replica.cursor,
      mutations,
    });
    store.dispatch(pushAnswered({ ...response, deviceTimeMs: environment.getTimeMs() }));
  }
}

/** Returns the cursor after the last page. */
async function pullPages(
  api: SyncApi,
  startCursor: string | null,
  onPage: (page: PullResponse) => void,
): Promise<string> {
  let page = await api.pullRows(startCursor);
  onPage(page);
  while (page.hasMore) {
    page = await api.pullRows(page.cursor);
    onPage(page);
  }
  return page.cursor;
}

async function exchangeChanges(dependencies: SyncDependencies): Promise<void> {
  const { store, api, environment } = dependencies;
  await pushOutbox(dependencies);
  await pullPages(api, store.getState().replica.cursor, (page) =>
    store.dispatch(pagePulled({ ...page, deviceTimeMs: environment.getTimeMs() })),
  );
}

/** The local rows stay in the store until the restored database has been read completely. */
async function adoptNewEpoch({ store, api, environment }: SyncDependencies): Promise<void> {
  let pulledRows = EMPTY_ROWS;
  const cursor = await pullPages(api, null, (page) => {
    pulledRows = mergePage(pulledRows, page);
  });
  const { replica, userId } = store.getState();
  const recoveryMutations = buildRecoveryMutations(
    { localRows: replica.pulledRows, serverRows: pulledRows, userId },
    environment.createId,
  );
  store.dispatch(epochChanged({ pulledRows, cursor, recoveryMutations }));
}

/** Pushes the outbox, then pulls every page. Rounds on one store must not overlap. */
export async function runSyncRound(dependencies: SyncDependencies): Promise<void> {
  try {
    await exchangeChanges(dependencies);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === CURSOR_INVALID)) throw error;
    await adoptNewEpoch(dependencies);
    await exchangeChanges(dependencies);
  }
}
