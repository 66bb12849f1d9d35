import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { DAY_MS } from '@nowlane/core';
import { describe, expect } from 'vitest';
import { fakeReceiptVerifier } from '../../dev/server/fakeReceiptVerifier';
import { createContractTest } from '../contract/fixtures';
import { buildErrorResponse } from '../support/expectedErrors';
import { setUpServerBackend } from './fixtures';

function buildReceipt({ backend, userId }, plan) {
  return `fake:${plan}:${Date.parse(backend.clock.getNow())}:${userId}`;
}

function redeemReceipt(client, receipt) {
  return client.sendRequest('POST', '/entitlement/receipts', { receipt });
}

async function fetchPlan(client) {
  return (await client.sendRequest('GET', '/entitlement')).body.plan;
}

describe('with a receipt verifier', () => {
  const test = createContractTest(setUpServerBackend({}, { receiptVerifier: fakeReceiptVerifier }));

  test('a receipt grants its period once', async ({ backend, phone }) => {
    const receipt = buildReceipt(phone, 'monthly');
    const { body: entitlement } = await redeemReceipt(phone, receipt);
    expect(entitlement.plan).toBe('monthly');

    backend.clock.advance(31 * DAY_MS);
    expect((await redeemReceipt(phone, receipt)).body).toEqual({ ...entitlement, plan: 'none' });
  });

  test('a receipt serves one account', async ({ phone, nonMember }) => {
    const receipt = buildReceipt(phone, 'yearly');
    const clients = [phone, nonMember];
    const responses = await Promise.all(clients.map((client) => redeemReceipt(client, receipt)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await Promise.all(clients.map(fetchPlan))).sort()).toEqual(['trial', 'yearly']);
  });

  test('neither time nor a later receipt ends a lifetime plan', async ({ backend, phone }) => {
    await redeemReceipt(phone, buildReceipt(phone, 'lifetime'));
    await redeemReceipt(phone, buildReceipt(phone, 'monthly'));
    backend.clock.advance(4_000 * DAY_MS);
    expect(await fetchPlan(phone)).toBe('lifetime');
  });

  test('an unconfirmed receipt changes nothing', async ({ phone }) => {
    expect(await redeemReceipt(phone, 'lifetime')).toMatchObject(
      buildErrorResponse(400, 'RECEIPT_INVALID'),
    );
    expect(await fetchPlan(phone)).toBe('trial');
  });
});

describe('without a store', () => {
  const test = createContractTest(setUpServerBackend({ LOG_LEVEL: 'silent' }));

  test('accepts no receipt of the fake', async ({ phone }) => {
    expect(await redeemReceipt(phone, buildReceipt(phone, 'lifetime'))).toMatchObject(
      buildErrorResponse(503, 'BILLING_UNAVAILABLE'),
    );
    expect(await fetchPlan(phone)).toBe('trial');
  });

  test(
    'the operator grants a plan with a command',
    { timeout: 60_000 },
    async ({ backend, phone }) => {
      const env = { ...process.env, DATABASE_URL: backend.servers[0].context.config.DATABASE_URL };
      function runCommand(...commandArguments) {
        const script = ['--import', 'tsx', 'server/src/commands/grantPlan.ts'];
        return promisify(execFile)(process.execPath, [...script, ...commandArguments], { env });
      }

      await runCommand(phone.email.toUpperCase(), 'yearly');
      expect(await fetchPlan(phone)).toBe('yearly');
      await expect(runCommand('nobody@example.com', 'yearly')).rejects.toThrow('No account has');
    },
  );
});

describe('with NEW_ACCOUNT_PLAN', () => {
  const test = createContractTest(setUpServerBackend({ NEW_ACCOUNT_PLAN: 'lifetime' }));

  test('a new account starts with that plan', async ({ phone }) => {
    expect(await fetchPlan(phone)).toBe('lifetime');
  });
});
