import { afterAll, beforeAll, describe } from 'vitest';
import { startFakeBackend, startServerBackend, type Backend } from '../support/backends';
import { defineAccountTests } from './account.contract';
import { defineConcurrencyTests } from './concurrency.contract';
import { createContractTest } from './fixtures';
import { defineLimitTests } from './limits.contract';
import { defineMergeTests } from './merge.contract';
import { definePlanTests } from './plan.contract';
import { definePullTests } from './pull.contract';
import { defineRecurrenceTests } from './recurrence.contract';
import { defineSharingTests } from './sharing.contract';
import { defineTimerTests } from './timers.contract';

describe.each([
  ['fake API', startFakeBackend],
  ['one server', () => startServerBackend(1)],
  ['two instances', () => startServerBackend(2)],
])('%s', (_name, startBackend) => {
  let backend: Backend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  const test = createContractTest(() => backend);
  describe('account', () => defineAccountTests(test));
  describe('merge', () => defineMergeTests(test));
  describe('pull', () => definePullTests(test));
  describe('sharing', () => defineSharingTests(test));
  describe('recurrence', () => defineRecurrenceTests(test));
  describe('reminders and focus', () => defineTimerTests(test));
  describe('plan', () => definePlanTests(test));
  describe('limits', () => defineLimitTests(test));
  describe('concurrency', () => defineConcurrencyTests(test));
});
