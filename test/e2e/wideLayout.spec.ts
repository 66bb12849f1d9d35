import { updateTask } from '@nowlane/core';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect } from './support/fixtures';
import { getButton, getHeading, getTaskRow } from './support/locators';
import { selectTab } from './support/tabBar';
import { fetchTask, getProjectId } from './support/taskData';
import { test, TODAY } from './support/today';

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };
const DRAFTS = ['Draft proposal', 'Send invoice', 'Call dentist'].map((title) => ({
  title,
  plannedDate: TODAY,
}));

function getTitleField(page: Page) {
  return page.getByRole('textbox', { name: 'Title' });
}

function getSidebarItem(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('button', { name, exact: true });
}

test.use({ viewport: LANDSCAPE });

test('Today shows the Now task beside the list, and a row opens in the same pane', async ({
  page,
  openToday,
}) => {
  await openToday('09:00', DRAFTS);
  await expect(getTitleField(page)).toHaveValue('Draft proposal');
  await expect(page).toHaveTitle('Today · Nowlane');

  await getTaskRow(page, 'Send invoice').click();
  await expect(getTitleField(page)).toHaveValue('Send invoice');
  await getTaskRow(page, 'Call dentist').click();
  await expect(getTitleField(page)).toHaveValue('Call dentist');
  await expect(page.locator('[aria-current=true]')).toHaveText(/^Call dentist/);
  await expect(getSidebarItem(page, 'Today')).toHaveAttribute('aria-pressed', 'true');
  await expect(page).toHaveTitle('Call dentist · Nowlane');
  const list = (await page.getByTestId('today-screen').boundingBox())!;
  const detail = (await page.getByTestId('task-detail').boundingBox())!;
  expect(list.x + list.width).toBeLessThanOrEqual(detail.x);
  await expectAccessible(page);

  await page.goBack();
  await expect(getTitleField(page)).toHaveValue('Draft proposal');
  await page.goForward();
  await page.reload();
  await expect(getTitleField(page)).toHaveValue('Call dentist');
  await expect(getHeading(page, 'Today')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page).toHaveURL('/');
});

test('the pane keeps the task being edited when the Now task changes', async ({
  page,
  user,
  openToday,
}) => {
  await openToday('09:00', DRAFTS);
  await getTitleField(page).click();
  const { id } = await fetchTask(user, 'Draft proposal');
  await user.commitAndSync((context) => updateTask(context, id, { plannedDate: null }));
  await expect(page.getByTestId('now-card')).toContainText('Send invoice');
  await expect(getTitleField(page)).toHaveValue('Draft proposal');
});

test('the sidebar opens each screen, and browser back retraces the steps', async ({
  page,
  openToday,
}) => {
  await openToday('09:00', DRAFTS);
  await getTaskRow(page, 'Send invoice').click();
  const names = ['Views', 'Calendar', 'Habits', 'Personal', 'Work', 'Templates', 'Settings'];
  for (const name of names) {
    await getSidebarItem(page, name).click();
    await expect(getHeading(page, name)).toBeVisible();
    await expect(getSidebarItem(page, name)).toHaveAttribute('aria-pressed', 'true');
    await expect(getButton(page, 'Back')).toBeHidden();
  }
  for (const name of ['Today', ...names.slice(0, -1)].reverse()) {
    await page.goBack();
    await expect(page).toHaveTitle(`${name} · Nowlane`);
  }

  await getSidebarItem(page, 'Focus timer').click();
  await expect(page).toHaveURL('/focus');
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('Add task uses the project whose list is beside the open task', async ({
  page,
  user,
  openToday,
}) => {
  const projectId = getProjectId(user, 'Work');
  await openToday('09:00', [{ title: 'Send invoice', projectId }], `/project/${projectId}`);
  await getTaskRow(page, 'Send invoice').click();
  await getSidebarItem(page, 'Add task').click();
  await page.getByRole('textbox', { name: 'Task', exact: true }).fill('Book a room');
  await getButton(page, 'Save').click();
  await expect(async () =>
    expect(await fetchTask(user, 'Book a room')).toMatchObject({ projectId }),
  ).toPass();
});

test('Board uses the full width', async ({ page, openToday }) => {
  await openToday('09:00', DRAFTS, '/views');
  await expect(page.getByText('One thing at a time')).toBeVisible();
  await page.getByRole('tab', { name: 'Board' }).click();
  await expect(page.getByText('One thing at a time')).toBeHidden();
  expect((await getButton(page, 'Search').boundingBox())!.x).toBeGreaterThan(1100);
});

test('rotating keeps the open task, its text and the search beneath it', async ({
  page,
  openToday,
}) => {
  await openToday('09:00', DRAFTS, '/search');
  await page.getByRole('searchbox').fill('invoice');
  await getTaskRow(page, 'Send invoice').click();
  await getTitleField(page).fill('Send invoice 42');

  await page.setViewportSize(PORTRAIT);
  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(getTitleField(page)).toHaveValue('Send invoice 42');
  await expect(getTitleField(page)).toBeFocused();
  expect((await getButton(page, 'Back').boundingBox())!.x).toBe((PORTRAIT.width - 720) / 2);

  await page.setViewportSize(LANDSCAPE);
  await expect(page.getByRole('searchbox')).toHaveValue('invoice');
  await expect(getTaskRow(page, 'Send invoice 42')).toBeVisible();
});

test('a covered list is unreachable, mounts no further rows and keeps its scroll position', async ({
  page,
  openToday,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const drafts = Array.from({ length: 150 }, (_, index) => ({
    title: `Errand ${index}`,
    plannedDate: TODAY,
  }));
  await openToday('09:00', drafts, '/views');
  await getTaskRow(page, 'Errand 1').first().hover();
  await page.mouse.wheel(0, 2200);
  const row = getTaskRow(page, 'Errand 40');
  await expect(row).toBeInViewport();

  await getButton(page, 'Search').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expectAccessible(page);
  expect(await page.locator('[data-task-id]').count()).toBeLessThan(50);
  await page.goBack();
  await expect(row).toBeInViewport();

  await selectTab(page, 'More');
  await expect(page.getByText('Errand 40')).toBeHidden();
  await selectTab(page, 'Views');
  await expect(row).toBeInViewport();
});
