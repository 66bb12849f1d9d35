import { randomUUID } from 'node:crypto';
import {
  getRow,
  toEpochMs,
  type Action,
  type ErrorDetail,
  type PullResponse,
  type PushResponse,
  type SignInResponse,
} from '@nowlane/core';
import { ApiError } from '@nowlane/mobile/src/api/httpClient';
import type { SyncApi } from '@nowlane/mobile/src/api/sync';
import { openAccountStore, type PersistedStore } from '@nowlane/mobile/src/store/accountStore';
import { commitAction } from '@nowlane/mobile/src/store/commitAction';
import { runSyncRound } from '@nowlane/mobile/src/store/sync/syncRound';
import { MemoryStorage } from '../fakes/memoryStorage';
import type { Backend } from '../support/backends';
import { createEmail } from '../support/email';

/** Wraps the API to observe, delay, repeat or fail requests. */
export type Network = (api: SyncApi) => SyncApi;

/** The app's store and sync round, with a controllable clock, network and storage. */
export class SimulatedDevice {
  clockSkewMs = 0;
  private persistedStore!: PersistedStore;

  private constructor(
    private readonly backend: Pick<Backend, 'clock' | 'sendRequest'>,
    readonly session: SignInResponse,
    readonly storage: MemoryStorage,
  ) {}

  /** Signs in as `email` and pulls the account. */
  static async signIn(
    backend: Pick<Backend, 'clock' | 'sendRequest' | 'signIn'>,
    email: string,
    storage = new MemoryStorage(),
  ) {
    const device = new SimulatedDevice(backend, await backend.signIn(email, 'UTC'), storage);
    device.persistedStore = await openAccountStore(storage, device.userId);
    await device.runSync();
    return device;
  }

  readonly environment = {
    getTimeMs: () => toEpochMs(this.backend.clock.getNow()) + this.clockSkewMs,
    createId: randomUUID,
  };

  get userId() {
    return this.session.user.id;
  }

  get store() {
    return this.persistedStore.store;
  }

  get replica() {
    return this.store.getState().replica;
  }

  get rows() {
    return this.replica.rows;
  }

  getTask(taskId: string) {
    return getRow(this.rows, 'task', taskId);
  }

  /** Advances the shared clock by one second, so that consecutive edits have an order. */
  async commit(action: Action) {
    this.backend.clock.advance(1_000);
    const commit = commitAction(this.store, this.environment, action);
    await this.flushStore();
    return commit;
  }

  async runSync(network: Network = (api) => api) {
    this.backend.clock.advance(1_000);
    const api: SyncApi = {
      pushMutations: (request) => this.sendRequest<PushResponse>('POST', '/sync', request),
      pullRows: (cursor) =>
        this.sendRequest<PullResponse>(
          'GET',
          cursor ? `/sync?since=${encodeURIComponent(cursor)}` : '/sync',
        ),
    };
    try {
      await runSyncRound({ store: this.store, environment: this.environment, api: network(api) });
    } finally {
      await this.flushStore();
    }
  }

  flushStore() {
    return this.persistedStore.flushStore();
  }

  /** Discards the state in memory and loads what storage holds. */
  async restart() {
    await this.persistedStore.closeStore();
    this.storage.remainingWriteCount = Infinity;
    this.persistedStore = await openAccountStore(this.storage, this.userId);
  }

  private async sendRequest<T>(method: string, path: string, requestBody?: unknown): Promise<T> {
    const { status, body } = await this.backend.sendRequest({
      method,
      path,
      token: this.session.token,
      body: requestBody,
    });
    if (status !== 200) throw new ApiError(status, (body as { error: ErrorDetail }).error);
    return body as T;
  }
}

/** Returns `count` devices of one new account. */
export async function createDevices(
  backend: Parameters<typeof SimulatedDevice.signIn>[0],
  count = 2,
) {
  const email = createEmail();
  const devices: SimulatedDevice[] = [];
  while (devices.length < count) devices.push(await SimulatedDevice.signIn(backend, email));
  return devices;
}

/** Two passes, so that the first device receives what the last one pushed. */
export async function syncDevices(
  devices: SimulatedDevice[],
  getNetwork?: (device: SimulatedDevice) => Network,
) {
  for (const device of [...devices, ...devices]) await device.runSync(getNetwork?.(device));
}
