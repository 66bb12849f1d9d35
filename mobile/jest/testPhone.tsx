import { randomUUID } from 'node:crypto';
import type { Action, LiveServerMessage } from '@nowlane/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import axios, { type InternalAxiosRequestConfig } from 'axios';
import type { ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { Provider } from 'react-redux';
import { FakeApi } from '../../test/fakes/fakeApi';
import { fakePlaces } from '../../test/fakes/fakePlaces';
import { MemoryStorage } from '../../test/fakes/memoryStorage';
import { openHeadlessAccount, type HeadlessAccount } from '../../test/support/headlessAccount';
import { startRuntime } from '../src/root/startRuntime';
import { backgroundSync } from '../src/services/backgroundSync';
import { createApiBilling } from '../src/services/billing';
import { listenForEntries } from '../src/services/entryListener';
import { geofencing } from '../src/services/location/geofencing';
import { locator } from '../src/services/location/locator';
import { createNotifier } from '../src/services/notifications/notifier';
import { createLivePush } from '../src/services/push';
import { ServicesContext, type Services } from '../src/services/services';
import type { Account, Credentials } from '../src/store/account';
import type { AccountManager } from '../src/store/accountManager';
import { CurrentAccountContext } from '../src/store/hooks';
import { locationManager } from './mocks/expoLocation';
import { notificationCenter } from './mocks/expoNotifications';
import { taskExecutors, taskRegistrations } from './mocks/expoTaskManager';
import { entrySource } from './mocks/externalEntries';
import { renderComponent } from './renderComponent';

const API_URL = 'https://api.invalid';
const EMAIL = 'user@example.com';

/** A live channel that connects to nothing and carries only what a test emits. */
class FakeWebSocket {
  static CONNECTING = 0;
  static latest: FakeWebSocket;
  onmessage?: (event: { data: string }) => void;
  close = jest.fn();

  constructor() {
    FakeWebSocket.latest = this;
  }
}

/** @param time `HH:mm` on 2027-01-11, or `MM-DDTHH:mm`, in UTC. */
function parseTime(time: string) {
  return Date.parse(`2027-${time.includes('T') ? time : `01-11T${time}`}Z`);
}

/** Runs `operation`, then the timers and promises that follow from it. */
export async function runUntilIdle(operation?: () => unknown, durationMs = 500) {
  await act(async () => {
    await operation?.();
  });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * The app's store, runtime and Expo adapters on the mocked OS, with fake timers and the
 * in-memory API. Storage and the state of the OS survive `terminateApp`.
 */
export class TestPhone {
  readonly api = new FakeApi();
  account!: Account;
  accountManager!: AccountManager;
  /** Another device of the same user. */
  tablet!: HeadlessAccount;
  services!: Services;
  private serviceOverrides: Partial<Services> = {};
  private readonly appStateListeners = new Set<(appState: AppStateStatus) => void>();
  private credentials: Credentials | null = null;
  private readonly storage = new MemoryStorage();

  /** Starts at 08:00 UTC on 2027-01-11. `services` overrides the default services. */
  static async signIn({ notificationPermission = 'granted', services = {} } = {}) {
    jest.useFakeTimers({ now: parseTime('08:00') });
    notificationCenter.resetState();
    notificationCenter.permission = notificationPermission;
    locationManager.resetState();
    entrySource.resetState();
    taskRegistrations.clear();

    const phone = new TestPhone();
    phone.serviceOverrides = services;
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
      phone.appStateListeners.add(listener);
      return { remove: () => phone.appStateListeners.delete(listener) };
    });
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
    axios.defaults.adapter = (config) => phone.sendRequest(config);
    const { token, user } = await phone.api.signIn(EMAIL);
    phone.credentials = { token, userId: user.id };
    phone.tablet = await openHeadlessAccount(API_URL, await phone.api.signIn(EMAIL), () =>
      Date.now(),
    );
    await phone.launchApp();
    return phone;
  }

  async launchApp(appState: AppStateStatus = 'active') {
    AppState.currentState = appState;
    this.services = {
      apiUrl: API_URL,
      storage: this.storage,
      storageLock: null,
      credentialStore: {
        readCredentials: async () => this.credentials,
        writeCredentials: async (credentials) => void (this.credentials = credentials),
      },
      environment: { getTimeMs: () => Date.now(), createId: randomUUID },
      notifier: createNotifier(),
      createPush: createLivePush,
      backgroundSync,
      places: fakePlaces,
      locator,
      geofencing,
      soundPlayer: { playSound: jest.fn() },
      acquireWakeLock: () => jest.fn(),
      signInSheets: { apple: null, google: null },
      createBilling: createApiBilling,
      files: { pickFile: jest.fn(), saveFile: jest.fn() },
      homeWidgets: null,
      liveActivity: null,
      listenForEntries,
      slots: {},
      ...this.serviceOverrides,
    } as Services;
    this.accountManager = startRuntime(this.services);
    await this.waitForFirstSync();
  }

  async signInAgain() {
    await act(async () => this.accountManager.signIn(await this.api.signIn(EMAIL)));
    await this.waitForFirstSync();
  }

  setAppState(appState: AppStateStatus) {
    AppState.currentState = appState;
    return runUntilIdle(() => this.appStateListeners.forEach((listener) => listener(appState)));
  }

  /** Ends the process as the OS does, without running any cleanup. */
  async terminateApp() {
    await this.account.closeAccount();
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    notificationCenter.endProcess();
    taskExecutors.clear();
    this.appStateListeners.clear();
    entrySource.resetState();
    AppState.currentState = 'background';
  }

  syncRows() {
    return runUntilIdle(this.account.requestSync);
  }

  commitAction(action: Action) {
    return runUntilIdle(() => this.account.commit(action));
  }

  emitLiveMessage(message: LiveServerMessage) {
    return runUntilIdle(() => FakeWebSocket.latest.onmessage?.({ data: JSON.stringify(message) }));
  }

  /** With `isPoweredOff`, the notifications that become due are discarded, as on Android. */
  async advanceTo(time: string, { isPoweredOff = false } = {}) {
    jest.setSystemTime(parseTime(time));
    for (const request of notificationCenter.takeDueRequests()) {
      if (!isPoweredOff) await notificationCenter.deliverRequest(request);
    }
  }

  async renderElement(element: ReactNode) {
    renderComponent(
      <ServicesContext value={this.services}>
        <CurrentAccountContext value={this.account}>
          <Provider store={this.account.store}>
            <QueryClientProvider client={new QueryClient()}>{element}</QueryClientProvider>
          </Provider>
        </CurrentAccountContext>
      </ServicesContext>,
      { today: '2027-01-11', timeZone: 'UTC' },
    );
    await runUntilIdle();
  }

  private async waitForFirstSync() {
    this.account = (await this.accountManager.waitForAccount())!;
    await this.syncRows();
  }

  private async sendRequest(config: InternalAxiosRequestConfig) {
    const { status, body } = await this.api.sendRequest({
      method: config.method!,
      path: axios.getUri(config),
      token: String(config.headers.Authorization).replace('Bearer ', ''),
      body: JSON.parse(config.data ?? 'null'),
    });
    if (status >= 400) throw new Error(`${config.url} failed: ${JSON.stringify(body)}`);
    return { status, statusText: '', data: body, headers: {}, config };
  }
}
