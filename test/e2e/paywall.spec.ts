import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

async function openPaywallWithCommand(page: Page, command: string) {
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('radio', { name: command }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Nowlane Pro' }).click();
}

test('acceptance 9: after the trial, Board opens the paywall, and a purchase returns to it', async ({
  page,
  user,
  openApp,
  createDevice,
}) => {
  await user.http.post('/dev/expire-plan');
  const tablet = await createDevice();
  await openApp(tablet, user, '/more');
  await expect(tablet.getByText('Your trial has ended')).toBeVisible();

  await openApp(page, user, '/views');
  await page.getByRole('tab', { name: 'Board' }).click();
  await expect(page.getByRole('heading', { name: 'The board is part of Pro' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/Monthly/, /Yearly/, /Lifetime/]);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'List', selected: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Board' }).click();
  await page.getByRole('button', { name: 'Purchase' }).click();
  await expect(page.getByRole('tab', { name: 'Board', selected: true })).toBeVisible();
  await expect(tablet.getByText('Yearly plan, active until')).toBeVisible();
});

test('acceptance 12: a lifetime purchase on one device is restored on another', async ({
  page,
  user,
  openApp,
  createDevice,
}) => {
  const tablet = await createDevice();
  // Without the live channel, only Restore can tell this device about the purchase.
  await tablet.routeWebSocket(/live/, () => undefined);
  await openApp(tablet, user, '/pro');

  await openApp(page, user, '/pro');
  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await page.getByRole('button', { name: 'Purchase' }).click();
  await expect(page.getByText('Lifetime plan')).toBeVisible();
  expect((await user.http.get('/entitlement')).data).toMatchObject({
    plan: 'lifetime',
    activeUntil: null,
  });

  await expect(tablet.getByText('7 days left in your trial')).toBeVisible();
  await tablet.getByRole('button', { name: 'Restore' }).click();
  await expect(tablet.getByText('Lifetime plan')).toBeVisible();
  await expect(tablet.getByRole('button', { name: 'Purchase' })).toBeHidden();
});

test('the paywall stays and explains a failed, cancelled or unavailable purchase', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(page, user, '/more');
  for (const [command, message] of [
    ['Fail', 'The payment did not go through'],
    ['Cancel', 'Purchase cancelled'],
  ]) {
    await openPaywallWithCommand(page, command);
    await page.getByRole('button', { name: 'Purchase' }).click();
    await expect(page.getByText(message)).toBeVisible();
    await page.getByRole('button', { name: 'Close', exact: true }).click();
  }
  expect((await user.http.get('/entitlement')).data.plan).toBe('trial');

  await openPaywallWithCommand(page, 'Off');
  await expect(page.getByText('Purchases are not available here')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Purchase' })).toBeDisabled();
});

test('a slow purchase shows progress and can be retried', async ({ page, user, openApp }) => {
  await page.clock.install();
  await openApp(page, user, '/more');
  await openPaywallWithCommand(page, 'Slow');
  await page.getByRole('button', { name: 'Purchase' }).click();
  await expect(page.getByRole('button', { name: 'Purchasing' })).toBeVisible();

  await page.clock.fastForward(9_000);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('taking longer than usual')).toBeHidden();
  await page.clock.fastForward(21_000);
  await expect(page.getByText('You have Nowlane Pro')).toBeVisible();
});

test('a paid plan holds after a restart without the API', async ({ page, user, openApp }) => {
  await user.http.post('/dev/expire-plan');
  await openApp(page, user, '/pro');
  await page.getByRole('button', { name: 'Purchase' }).click();
  await expect(page.getByText('Yearly plan')).toBeVisible();

  await page.route(/\/(entitlement|sync)/, (route) => route.abort());
  await page.goto('/views');
  await page.getByRole('tab', { name: 'Board' }).click();
  await expect(page.getByRole('tab', { name: 'Board', selected: true })).toBeVisible();
});
