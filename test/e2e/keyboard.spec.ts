import { expectAccessible } from './support/accessibility';
import { expect } from './support/fixtures';
import { getButton, getTaskRow } from './support/locators';
import { fetchTasksByTitle, test, TODAY } from './support/today';

const TITLES = ['Draft proposal', 'Send invoice', 'Call dentist'];
const DRAFTS = TITLES.map((title) => ({ title, plannedDate: TODAY }));

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

test('keys move through the rows, complete, undo and start focus', async ({ page, openToday }) => {
  await openToday('09:00', DRAFTS);
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await getTaskRow(page, 'Call dentist').waitFor();
  for (const [key, title] of [
    ['j', 'Draft proposal'],
    ['j', 'Send invoice'],
    ['ArrowDown', 'Call dentist'],
    ['k', 'Send invoice'],
  ]) {
    await page.keyboard.press(key);
    await expect(getTaskRow(page, title)).toBeFocused();
    await expect(titleField).toHaveValue(title);
  }

  await page.keyboard.press('x');
  await expect(getTaskRow(page, 'Send invoice')).toBeHidden();
  await expect(titleField).toHaveValue('Call dentist');
  await page.keyboard.press('ControlOrMeta+z');
  await expect(page.getByRole('checkbox', { name: 'Complete Send invoice' })).not.toBeChecked();
  await page.keyboard.press('z');
  await expect(page.getByText('Nothing to undo')).toBeVisible();

  await page.keyboard.press('f');
  await expect(page).toHaveURL(/\/focus/);
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByText('Call dentist').filter({ visible: true })).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(titleField).toHaveValue('Call dentist');
  await page.keyboard.press('Escape');
  await expect(page).toHaveURL('/');
});

test('in a narrow window, keys follow a long list and focus returns to the opened row', async ({
  page,
  openToday,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const titles = Array.from({ length: 30 }, (_, index) => `Errand ${index + 10}`);
  await openToday(
    '09:00',
    titles.map((title) => ({ title, plannedDate: TODAY })),
    '/views',
  );
  await getTaskRow(page, titles[0]).waitFor();
  for (const title of titles) {
    await page.keyboard.press('j');
    await expect(getTaskRow(page, title)).toBeFocused();
  }

  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Errand 39');
  await page.keyboard.press('Escape');
  await expect(getTaskRow(page, 'Errand 39')).toBeFocused();
});

test('keys open Quick add, Search and screens, but never while typing', async ({
  page,
  user,
  openToday,
}) => {
  await openToday('09:00', DRAFTS);
  const text = 'fix gv jazz?';
  await page.keyboard.press('n');
  await expect(page.getByRole('textbox', { name: 'Task', exact: true })).toBeFocused();
  await page.keyboard.type(text);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  for (const [key, title] of [
    ['c', 'Calendar'],
    ['h', 'Habits'],
    ['t', 'Today'],
  ]) {
    await page.keyboard.type(`g${key}`);
    await expect(page).toHaveTitle(`${title} · Nowlane`);
  }

  await page.keyboard.press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type(text);
  await expect(page.getByRole('searchbox')).toHaveValue(text);
  await expect
    .poll(async () => Object.keys(await fetchTasksByTitle(user)).sort())
    .toEqual([...TITLES, text].sort());
});

test('? lists the shortcuts and can turn the single-key ones off', async ({ page, openToday }) => {
  await openToday('09:00', DRAFTS);
  await page.keyboard.press('Shift+?');
  const sheet = page.getByRole('dialog', { name: 'Keyboard shortcuts' });
  await expect(sheet.getByRole('listitem').first()).toHaveText('Add a taskN');
  await expectAccessible(page);
  await page.keyboard.press('x');

  await sheet.getByRole('switch', { name: 'Single-key shortcuts' }).click();
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await page.keyboard.press('x');
  await page.keyboard.press('ControlOrMeta+z');
  await expect(page.getByText('Nothing to undo')).toBeVisible();
  await expect(page.getByTestId('now-card')).toContainText('Draft proposal');
});
