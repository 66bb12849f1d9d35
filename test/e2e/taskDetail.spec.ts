import { randomUUID } from 'node:crypto';
import { deleteTask, listRows, setNotes, updateTask, type TaskDraft } from '@nowlane/core';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { test as base, expect } from './support/fixtures';
import { dragByMouse, dragByTouch, getCenter } from './support/gestures';
import { getButton } from './support/locators';
import { createTasks, fetchTask, getProjectId } from './support/taskData';

const TITLE = 'Plan the trip';

const test = base.extend<{ openTask: (draft?: Partial<TaskDraft>) => Promise<string> }>({
  async openTask({ page, user, openApp }, use) {
    await use(async (draft) => {
      const id = randomUUID();
      await createTasks(user, [{ id, title: TITLE, ...draft }]);
      await openApp(page, user, `/task/${id}`);
      return id;
    });
  },
});

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).click();
}

async function chooseOption(page: Page, chipName: string, optionName: string) {
  await pressButtons(page, chipName);
  await page.getByRole('radio', { name: optionName }).click();
}

async function expectSubtasks(page: Page, titles: string[]) {
  await expect(page.getByTestId('subtask')).toHaveText(titles.map((title) => new RegExp(title)));
}

test('acceptance 4: Move Down swaps the first two subtasks', async ({ page, openTask }) => {
  await openTask({ subtasks: ['Step 1', 'Step 2', 'Step 3'] });
  await pressButtons(page, 'Move Down Step 1');
  await expectSubtasks(page, ['Step 2', 'Step 1', 'Step 3']);
  await expect(getButton(page, 'Move Up Step 2')).toBeDisabled();
  await expect(getButton(page, 'Move Up Step 1')).toBeEnabled();
  await expect(getButton(page, 'Move Down Step 3')).toBeDisabled();
  await expectAccessible(page);
});

test('acceptance 5: a link in the notes opens and the notes stay in read mode', async ({
  page,
  context,
  openTask,
}) => {
  const url = 'https://example.com/tickets';
  await context.route('https://example.com/**', (route) => route.fulfill({ body: 'Tickets' }));
  await openTask({ notes: `Book at ${url}.` });
  const [openedPage] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('link', { name: url }).tap(),
  ]);
  await expect(openedPage).toHaveURL(url);
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getField(page, 'Notes')).toBeHidden();
});

test('a pull must not discard the notes draft', async ({ page, user, openTask }) => {
  const id = await openTask();
  await pressButtons(page, 'Edit');
  await getField(page, 'Notes').fill('draft');
  await user.commitAndSync((context) => updateTask(context, id, { priority: 3 }));
  await expect(getButton(page, 'Priority: High')).toBeVisible();
  await expect(getField(page, 'Notes')).toHaveValue('draft');
  await pressButtons(page, 'Save');
  await expect.poll(() => fetchTask(user, TITLE)).toMatchObject({ notes: 'draft', priority: 3 });
});

test('a notes draft survives a restart, and saving it keeps a concurrent edit', async ({
  page,
  user,
  openTask,
}) => {
  const id = await openTask({ notes: 'Gate' });
  await pressButtons(page, 'Edit');
  await page.keyboard.type(' 4');
  await pressButtons(page, 'Cancel', 'Undo', 'Back');
  await user.commitAndSync((context) => setNotes(context, id, 'Terminal B'));

  await page.goto(`/task/${id}`);
  await expect(page.getByText('These notes changed while you were writing')).toBeVisible();
  await expectAccessible(page);
  await pressButtons(page, 'Save');
  await expect.poll(() => fetchTask(user, TITLE)).toMatchObject({ notes: 'Gate 4' });
  expect(JSON.stringify(listRows(user.getContext().rows, 'notification'))).toContain('Terminal B');
});

test('the title saves as it is typed, is never blank, and overflows to the notes', async ({
  page,
  user,
  openTask,
}) => {
  await openTask();
  const field = getField(page, 'Title');
  await field.fill('Plan Lisbon');
  await expect(() => fetchTask(user, 'Plan Lisbon')).toPass();

  await field.press('Enter');
  await field.clear();
  await expect(page.getByText('A task needs a title.')).toBeVisible();
  await field.press('Enter');
  await expect(field).toHaveValue('Plan Lisbon');

  await field.fill(`${'a'.repeat(200)} and the rest`);
  await field.press('Enter');
  await expect(field).toHaveValue('a'.repeat(200));
  await expect(page.getByText('and the rest', { exact: true })).toBeVisible();
});

test('each chip saves its field', async ({ page, user, openTask }) => {
  await page.clock.setSystemTime('2026-03-04T10:00:00Z');
  await openTask();
  await pressButtons(
    page,
    'Due date',
    'Next week',
    'Estimate',
    '45m',
    'Plan',
    'Tomorrow',
    'Plan: Tomorrow',
  );
  await page.getByText('Add a time').click();
  await pressButtons(page, '15:00', 'Tags');
  await page.getByLabel('Find or add a tag').fill('travel');
  await page.keyboard.press('Enter');
  await pressButtons(page, 'Done');
  await chooseOption(page, 'Project: Personal', 'Work');
  await chooseOption(page, 'Priority', 'Medium');
  await chooseOption(page, 'Assign', '(you)');
  await chooseOption(page, 'Status: To do', 'Doing');

  await expect(getButton(page, 'Plan: Tomorrow 15:00')).toBeVisible();
  await expect
    .poll(() => fetchTask(user, TITLE))
    .toMatchObject({
      dueDate: '2026-03-09',
      plannedDate: '2026-03-05',
      scheduledStart: '2026-03-05T15:00:00.000Z',
      estimateMin: 45,
      tags: ['travel'],
      projectId: getProjectId(user, 'Work'),
      priority: 2,
      assigneeId: user.userId,
      status: 'doing',
    });
});

test('a task becomes a habit, is skipped, is completed and stops repeating', async ({
  page,
  openTask,
}) => {
  await page.clock.setSystemTime('2026-03-04T10:00:00Z');
  await openTask();
  await pressButtons(page, 'Repeat');
  await page.getByRole('dialog').getByRole('textbox').first().fill('every day');
  await page.keyboard.press('Enter');
  await pressButtons(page, 'Habit', 'More actions', 'Skip this time');
  await expect(getButton(page, 'Due tomorrow')).toBeVisible();

  await page.getByRole('checkbox', { name: `Complete ${TITLE}` }).click();
  await expect(getButton(page, 'Reopen task')).toBeVisible();
  await pressButtons(page, 'Open next');
  await expect(getButton(page, 'Due Friday')).toBeVisible();
  await expect(getButton(page, 'Habit')).toHaveAttribute('aria-pressed', 'true');

  await pressButtons(page, 'More actions', 'Stop repeating');
  await expect(getButton(page, 'Repeat')).toBeVisible();
  await expect(getButton(page, 'Habit')).toBeHidden();
});

test('subtasks are added in a row, renamed, deleted and checked', async ({ page, openTask }) => {
  await openTask();
  await getField(page, 'Add a subtask').pressSequentially('Flights\nHotel\n');
  await getField(page, 'Add a subtask').fill('- Visa\n- Bags\n');
  await pressButtons(page, 'Add subtask', 'Hotel');
  await page.keyboard.type(' room\n');
  await pressButtons(page, 'Flights');
  await page.keyboard.type(' home');
  await pressButtons(page, 'Visa', 'Delete Visa');
  await expectSubtasks(page, ['Flights home', 'Hotel room', 'Bags']);
  await pressButtons(page, 'Undo');
  await expectSubtasks(page, ['Flights home', 'Hotel room', 'Visa', 'Bags']);

  for (const checkbox of await page.getByTestId('subtask').getByRole('checkbox').all())
    await checkbox.tap();
  await expect(getButton(page, 'Complete task')).toBeVisible();
  await pressButtons(page, 'More actions', 'Uncheck all subtasks');
  await expect(page.getByText('0 of 4')).toBeVisible();
});

test('a subtask is dragged by touch and by mouse, also after Move Down', async ({
  page,
  openTask,
}) => {
  await openTask({ subtasks: ['Step 1', 'Step 2', 'Step 3'] });
  const top = await getCenter(getButton(page, 'Step 1'));
  const bottom = await getCenter(getButton(page, 'Step 3'));
  await dragByTouch(page, top, bottom);
  await expectSubtasks(page, ['Step 2', 'Step 3', 'Step 1']);
  await pressButtons(page, 'Move Down Step 2');
  await dragByMouse(page, bottom, top, { holdMs: 600 });
  await expectSubtasks(page, ['Step 1', 'Step 3', 'Step 2']);
  await expect(getField(page, 'Subtask name')).toBeHidden();
});

test('a 40-item list scrolls by touch, hides done items and keeps the add field in view', async ({
  page,
  openTask,
}) => {
  await openTask({ subtasks: Array.from({ length: 40 }, (_, index) => `Item ${index + 1}`) });
  await page.getByRole('checkbox', { name: 'Complete Item 1', exact: true }).tap();
  await pressButtons(page, 'Hide done');
  await expect(page.getByTestId('subtask')).toHaveCount(39);

  const start = await getCenter(getButton(page, 'Item 9'));
  await dragByTouch(page, start, { x: start.x, y: start.y - 450 }, { holdMs: 0 });
  await expect(getButton(page, 'Item 2')).not.toBeInViewport();

  await pressButtons(page, 'New subtask');
  await page.keyboard.type('Eggs\nTea\nRice\n');
  await expect(page.getByTestId('subtask')).toHaveCount(42);
  await expect(getField(page, 'Add a subtask')).toBeInViewport({ ratio: 1 });
});

test('Duplicate opens the copy, and Delete asks first', async ({ page, openTask }) => {
  const id = await openTask({ subtasks: ['Flights'] });
  await pressButtons(page, 'More actions', 'Duplicate');
  await expect(page).not.toHaveURL(new RegExp(id));
  await expectSubtasks(page, ['Flights']);

  await pressButtons(
    page,
    'More actions',
    'Delete',
    'Cancel',
    'More actions',
    'Delete',
    'Delete',
    'Views',
  );
  await expect(page.getByRole('checkbox', { name: `Complete ${TITLE}` })).toHaveCount(1);
  await pressButtons(page, 'Undo');
  await expect(page.getByRole('checkbox', { name: `Complete ${TITLE}` })).toHaveCount(2);
});

test('Save as template stores the title and the subtasks', async ({ page, user, openTask }) => {
  await openTask({ subtasks: ['Flights', 'Hotel'] });
  await pressButtons(page, 'More actions', 'Save as template');
  await expect
    .poll(() => user.requireSync().then(() => listRows(user.getContext().rows, 'template')))
    .toMatchObject([{ name: TITLE, items: ['Flights', 'Hotel'] }]);
});

test('a task deleted on another device is restored with its notes draft', async ({
  page,
  user,
  openTask,
}) => {
  const id = await openTask();
  await pressButtons(page, 'Edit');
  await getField(page, 'Notes').fill('Window seat');
  await user.commitAndSync((context) => deleteTask(context, id));
  await expect(page.getByRole('heading', { name: 'This task was deleted' })).toBeVisible();
  await expect(page.getByText('Window seat')).toBeVisible();
  await pressButtons(page, 'Restore task');
  await expect(getField(page, 'Notes')).toHaveValue('Window seat');
});

test('a link to a task that is not shared with the user says so', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(page, user, `/task/${randomUUID()}`);
  await expect(page.getByRole('heading', { name: 'This task is not available' })).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(page.getByTestId('today-screen')).toBeVisible();
});
