import { randomUUID } from 'node:crypto';
import { createTask, listRows } from '@nowlane/core';
import { fetchSignInCode } from '../../dev/demo/inboxClient';
import { expect, test } from './support/fixtures';

async function signInByCode(page, baseURL, email) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(await fetchSignInCode(baseURL, email));
}

function getQuickAddField(page) {
  return page.getByRole('dialog', { name: 'Quick add' }).getByRole('textbox', { name: 'Task' });
}

async function fetchRows(user, entity) {
  await user.requestSync();
  return listRows(user.getContext().rows, entity);
}

test('a quick-add link fills in the sheet, saves only after a tap, and is used once', async ({
  page,
  user,
  openApp,
}) => {
  const text = 'Buy 50% cocoa & milk #Work';
  await openApp(page, user, `/quick-add?text=${encodeURIComponent(text)}&notes=Corner+shop`);
  await expect(getQuickAddField(page)).toHaveValue(text);
  await expect(page).toHaveURL('/');
  expect(await fetchRows(user, 'task')).toEqual([]);

  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => fetchRows(user, 'task'))
    .toMatchObject([{ title: 'Buy 50% cocoa & milk', notes: 'Corner shop' }]);
  await page.reload();
  await expect(page.getByTestId('today-screen')).toBeVisible();
  await expect(getQuickAddField(page)).toBeHidden();
});

test('a quick-add link survives sign-in', async ({ page, user, baseURL }) => {
  await page.goto('/quick-add?text=Water+the+plants');
  await signInByCode(page, baseURL, user.email);
  await expect(getQuickAddField(page)).toHaveValue('Water the plants');
});

test('a task link survives sign-in, and a focus link starts no timer', async ({
  page,
  user,
  baseURL,
}) => {
  const id = randomUUID();
  await user.commitAndSync((context) => createTask(context, { id, title: 'Renew passport' }));
  await page.goto(`/task/${id}`);
  await signInByCode(page, baseURL, user.email);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Renew passport');

  await page.goto(`/focus/${id}`);
  await expect(page.getByText('Ready when you are')).toBeVisible();
  expect(await fetchRows(user, 'focusSession')).toEqual([]);
});

test('a link to a missing task says so, and an unknown path opens Today', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(page, user, '/task/unknown');
  await expect(page.getByText('This task is not available')).toBeVisible();
  await page.goto('/unknown/path');
  await expect(page.getByTestId('today-screen')).toBeVisible();
});
