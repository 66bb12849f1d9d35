import { getRow, setTimeZone } from '@nowlane/core';
import { buildRule } from '@nowlane/core/testing';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test, type TestUser } from './support/fixtures';
import { selectTab } from './support/tabBar';
import { createTasks, getProjectId } from './support/taskData';

async function selectOption(page: Page, name: string, option: string) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog', { name }).getByRole('radio', { name: option }).click();
}

async function fetchContext(user: TestUser) {
  await user.requireSync();
  return user.getContext();
}

test('the name and the preferences reach the account', async ({ page, user, openApp }) => {
  await openApp(page, user, '/settings');
  await expect(page.getByText('Tracking tasks there is coming later')).toBeVisible();
  await expect(page.getByText(/^\d+\.\d+\.\d+$/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('  ');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Zoë Adams');
  await page.getByRole('button', { name: 'Save' }).click();
  await selectOption(page, 'Default project', 'Work');

  await page.getByRole('button', { name: 'Date and time' }).click();
  await selectOption(page, 'Week starts on', 'Sunday');
  await selectOption(page, 'Date order', 'Month first');
  await selectOption(page, 'Clock', '12-hour');

  await expect
    .poll(async () => (await fetchContext(user)).settings)
    .toMatchObject({
      defaultProjectId: getProjectId(user, 'Work'),
      weekStart: 0,
      dateOrder: 'mdy',
      clockFormat: '12h',
    });
  expect(getRow(user.getContext().rows, 'user', user.userId)?.displayName).toBe('Zoë Adams');
});

test('the theme overrides the system and survives a reload', async ({ page, user, openApp }) => {
  const heading = page.getByRole('heading', { name: 'Settings' });
  await openApp(page, user, '/settings');
  await expect(heading).toHaveCSS('color', 'rgb(15, 23, 32)');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expectAccessible(page);
  await page.reload();
  await expect(heading).toHaveCSS('color', 'rgb(243, 246, 248)');
});

test('a time zone is found by a city, and the change can be undone', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(page, user, '/settings/time');
  await page.getByRole('button', { name: 'Time zone London' }).click();
  await page.getByRole('searchbox').fill('osaka');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Tokyo/ }).click();
  await expect.poll(async () => (await fetchContext(user)).timeZone).toBe('Asia/Tokyo');

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: 'Time zone London' })).toBeVisible();
});

test.describe('a device in Berlin, on an account in Bangkok', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test.beforeEach(async ({ page, user, openApp }) => {
    const timeZone = 'Asia/Bangkok';
    await user.commitAndSync((context) => setTimeZone(context, timeZone));
    await createTasks(user, [
      { title: 'Flight', dueDate: '2026-01-20', dueTime: '16:00', reminderOffsetMin: [] },
      {
        title: 'Vitamins',
        dueDate: '2026-01-12',
        reminderOffsetMin: [],
        recurrence: buildRule({ startDate: '2026-01-12', time: '08:00', timeZone }),
      },
    ]);
    await page.clock.install({ time: '2026-01-11T09:00Z' });
    await openApp(page, user);
    await expect(page.getByText('This device is on Berlin time')).toBeVisible();
  });

  test('after the switch, a one-off task keeps its instant and a daily task its time', async ({
    page,
  }) => {
    await page.getByRole('button', { name: 'Switch' }).click();
    await expect(page.getByText('This device is on Berlin time')).toBeHidden();
    await selectTab(page, 'Views');
    await expect(page.getByRole('button', { name: /^Flight/ })).toContainText('10:00');
    await expect(page.getByRole('button', { name: /^Vitamins/ })).toContainText('08:00');
  });

  test('a dismissed suggestion changes nothing and does not return', async ({ page, user }) => {
    await page.getByRole('button', { name: 'Dismiss' }).click();
    await selectTab(page, 'Views');
    await expect(page.getByRole('button', { name: /^Flight/ })).toContainText('16:00');
    expect((await fetchContext(user)).timeZone).toBe('Asia/Bangkok');

    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
    await expect(page.getByText('This device is on Berlin time')).toBeHidden();
  });
});
