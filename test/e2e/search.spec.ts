import { completeTask } from '@nowlane/core';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { createTasks, fetchTask, getProjectId } from './support/taskData';

test('search covers every field and completed tasks, offline, ignoring case and accents', async ({
  page,
  context,
  user,
  openApp,
}) => {
  await createTasks(user, [
    'Café with Ana',
    { title: 'Plan the trip', notes: 'Meet at the CAFE by the station' },
    { title: 'Groceries', subtasks: ['Milk', 'Cafetière filters'] },
    { title: 'Loyalty card', tags: ['cafés'] },
    'Book the café',
    'Unrelated',
  ]);
  const { id } = await fetchTask(user, 'Book the café');
  await user.commitAndSync((actionContext) => completeTask(actionContext, id));
  await openApp(page, user, '/views');
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await context.setOffline(true);

  await page.keyboard.type('cafe');
  await expect(page.getByRole('heading', { name: 'Open · 4' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Completed · 1' })).toBeVisible();
  const highlights = page.getByTestId('search-result').getByTestId('highlight');
  expect((await highlights.allTextContents()).sort()).toEqual([
    'CAFE',
    'Cafe',
    'Café',
    'café',
    'café',
  ]);
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Complete Groceries' }).click();
  await expect(page.getByRole('heading', { name: 'Completed · 2' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Complete Book the café', checked: true }).click();
  await expect(page.getByRole('heading', { name: 'Open · 4' })).toBeVisible();

  await page.getByRole('searchbox').fill('cafe station');
  await expect(page.getByTestId('search-result')).toHaveText([/^Plan the trip/]);
  await page.keyboard.type('s');
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('a result opens its task, and the query becomes a recent search', async ({
  page,
  user,
  openApp,
}) => {
  await createTasks(user, ['Renew passport']);
  await openApp(page, user, '/search');
  await page.getByRole('searchbox').fill('pass');
  await page.getByTestId('search-result').click();
  await expect(page).toHaveURL(`/task/${(await fetchTask(user, 'Renew passport')).id}`);

  await page.goBack();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('button', { name: 'pass', exact: true }).click();
  await expect(page.getByTestId('search-result')).toHaveText([/^Renew passport/]);
});

test('search finds a project by its name', async ({ page, user, openApp }) => {
  await openApp(page, user, '/search');
  await page.getByRole('searchbox').fill('wor');
  await page.getByRole('button', { name: /^Work/ }).click();
  await expect(page).toHaveURL(`/project/${getProjectId(user, 'Work')}`);
});
