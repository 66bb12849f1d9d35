import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MemoryStorage } from '../../../../test/fakes/memoryStorage';
import { openAccountStore } from '../accountStore';
import { createSyncScheduler } from './syncScheduler';

const EMPTY_PAGE = {
  rows: {},
  removals: [],
  cursor: '1',
  hasMore: false,
  serverTime: '2027-01-11T08:00:00.000Z',
};

const pullRows = vi.fn();
let store;
let scheduler;

beforeEach(async () => {
  ({ store } = await openAccountStore(new MemoryStorage(), randomUUID()));
  vi.useFakeTimers();
  pullRows.mockReset().mockResolvedValue(EMPTY_PAGE);
  scheduler = createSyncScheduler({
    store,
    api: { pullRows, pushMutations: vi.fn() },
    environment: { getTimeMs: Date.now, createId: randomUUID },
  });
});

afterEach(() => {
  scheduler.stopSync();
  vi.useRealTimers();
});

function delayNextPull(delayMs: number) {
  pullRows.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, EMPTY_PAGE)),
  );
}

it('coalesces the requests made during a round into one more round', async () => {
  delayNextPull(1_000);
  scheduler.requestSync();
  await vi.advanceTimersByTimeAsync(1);
  const requests = [scheduler.requestSync(), scheduler.requestSync()];
  expect(pullRows).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1_000);
  expect(await Promise.all(requests)).toEqual([true, true]);
  expect(pullRows).toHaveBeenCalledTimes(2);
});

it('retries with growing delays and reports offline until a round succeeds', async () => {
  pullRows.mockRejectedValue(new Error('Network Error'));
  expect(await scheduler.requestSync()).toBe(false);
  await vi.advanceTimersByTimeAsync(31_000);
  expect(pullRows).toHaveBeenCalledTimes(6);
  expect(store.getState().status.isOffline).toBe(true);

  pullRows.mockResolvedValue(EMPTY_PAGE);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(store.getState().status.isOffline).toBe(false);
});

it('reports offline while a request is slow', async () => {
  delayNextPull(10_000);
  scheduler.requestSync();
  await vi.advanceTimersByTimeAsync(9_000);
  expect(store.getState().status.isOffline).toBe(true);
  await vi.advanceTimersByTimeAsync(1_000);
  expect(store.getState().status.isOffline).toBe(false);
});
