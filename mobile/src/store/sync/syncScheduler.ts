import { MINUTE_MS } from '@nowlane/core';
import { getRetryDelayMs } from '../../api/backoff';
import { statusChanged } from '../status';
import { runSyncRound, type SyncDependencies } from './syncRound';

/** Covers a lost live-channel hint. */
const POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** A request that takes longer shows the offline banner while it continues. */
const SLOW_REQUEST_MS = 6_000;

export type SyncScheduler = {
  /** Resolves with whether a round that began after this call succeeded. Never rejects. */
  requestSync: () => Promise<boolean>;
  stopSync: () => void;
};

/** Runs one round at a time, and schedules a retry or a poll after each. */
export function createSyncScheduler({ store, api, environment }: SyncDependencies): SyncScheduler {
  let lastRound = Promise.resolve(true);
  let isRoundQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let nextRoundTimer: ReturnType<typeof setTimeout> | undefined;

  function setOffline(isOffline: boolean): void {
    store.dispatch(statusChanged({ isOffline }));
  }

  function monitorLatency<T>(request: Promise<T>): Promise<T> {
    const timer = setTimeout(() => setOffline(true), SLOW_REQUEST_MS);
    return request.finally(() => clearTimeout(timer));
  }

  async function runQueuedRound(): Promise<boolean> {
    isRoundQueued = false;
    if (isStopped) return false;
    clearTimeout(nextRoundTimer);
    try {
      await runSyncRound({
        store,
        environment,
        api: {
          pushMutations: (request) => monitorLatency(api.pushMutations(request)),
          pullRows: (cursor) => monitorLatency(api.pullRows(cursor)),
        },
      });
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    const hasFailed = failureCount > 0;
    setOffline(hasFailed);
    if (!isStopped)
      nextRoundTimer = setTimeout(
        requestSync,
        hasFailed ? getRetryDelayMs(failureCount) : POLL_INTERVAL_MS,
      );
    return !hasFailed;
  }

  function requestSync(): Promise<boolean> {
    if (!isRoundQueued) {
      isRoundQueued = true;
      lastRound = lastRound.then(runQueuedRound);
    }
    return lastRound;
  }

  return {
    requestSync,
    stopSync() {
      isStopped = true;
      clearTimeout(nextRoundTimer);
    },
  };
}
