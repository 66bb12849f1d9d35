import { readFile } from 'node:fs/promises';
import { getRow } from '@nowlane/core';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { downloadExport } from './support/files';
import { expect, test } from './support/fixtures';
import { createSharedProject } from './support/sharing';

async function readBrowserStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('deleting the account erases its devices and transfers a shared project', async ({
  page,
  user,
  createUser,
  createDevice,
  openApp,
}) => {
  const member = await createUser();
  const projectId = await createSharedProject(user, member);
  const tablet = await createDevice();
  await openApp(tablet, user);
  await openApp(page, user, '/settings');
  expect(await readBrowserStorage(tablet)).toContain(projectId);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('becomes the owner of Garden')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  const backup = await downloadExport(page, 'Export my data first');
  expect(await readFile(await backup.path(), 'utf8')).toContain(projectId);
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  for (const device of [page, tablet]) {
    await expect(device.getByText('Your account and its data are deleted')).toBeVisible();
    await expect.poll(() => readBrowserStorage(device)).not.toContain(user.userId);
  }
  await member.requireSync();
  expect(getRow(member.getContext().rows, 'project', projectId).ownerId).toBe(member.userId);
});

test('a deletion that fails keeps the session', async ({ page, user, openApp }) => {
  await openApp(page, user, '/settings');
  await page.route('/account', (route) => route.abort());
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Nowlane cannot be reached')).toBeVisible();
  await page.reload();
  await expect(page.getByText(user.email)).toBeVisible();
});
