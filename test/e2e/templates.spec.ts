import { randomUUID } from 'node:crypto';
import {
  createTask,
  createTemplate,
  getRow,
  listOpenTasks,
  listSubtasks,
  listTemplates,
} from '@nowlane/core';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { fetchRows } from './support/taskData';

test('applies a built-in template to a project and a day', async ({ page, user, openApp }) => {
  await page.clock.install({ time: new Date('2024-03-06T10:00:00Z') });
  await openApp(page, user, '/more/templates');
  await expect(page.getByRole('button', { name: /\d+ steps/ })).toContainText([
    'Project kickoff',
    'Morning routine',
    'Weekly review',
    'Grocery run',
    'Household chores',
  ]);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Project kickoff' }).tap();
  await page.getByRole('checkbox', { name: 'Write the goal in one sentence' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Personal' }).tap();
  await page.getByRole('radio', { name: 'Work' }).tap();
  await page.getByRole('button', { name: 'Planned today' }).tap();
  await page.getByRole('button', { name: 'Tomorrow', exact: true }).tap();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Add to my tasks' }).tap();

  await expect(page.getByTestId('snackbar')).toContainText('Work · Planned tomorrow');
  await expect
    .poll(async () => listOpenTasks(await fetchRows(user)))
    .toMatchObject([{ title: 'Project kickoff', plannedDate: '2024-03-07' }]);
  const { rows } = user.getContext();
  const task = listOpenTasks(rows)[0]!;
  expect(getRow(rows, 'project', task.projectId)?.name).toBe('Work');
  expect(listSubtasks(rows, task.id)).toHaveLength(8);
  expect(listSubtasks(rows, task.id)[0]?.title).toBe('Describe what “done” looks like');
});

test('writes, edits, deletes and restores a template', async ({ page, user, openApp }) => {
  await openApp(page, user, '/more/templates');
  await page.getByRole('button', { name: 'New template' }).tap();
  await page.getByLabel('Steps, one per line').fill('- Passport\n\n- Charger');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByText('Give the template a name.')).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'New template' }).tap();
  await page.getByLabel('Name').fill('Weekend trip');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await page.getByRole('button', { name: 'Weekend trip 2 steps' }).tap();
  await page.getByRole('button', { name: 'Edit template' }).tap();
  await expect(page.getByLabel('Steps, one per line')).toHaveValue('Passport\nCharger');
  await page.getByLabel('Steps, one per line').fill('x'.repeat(201));
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByText('up to 200 characters each')).toBeVisible();
  await page.getByLabel('Steps, one per line').fill('Tickets');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await page.getByRole('button', { name: 'Weekend trip 1 step' }).tap();
  await page.getByRole('button', { name: 'Delete template' }).tap();
  await expect(page.getByRole('button', { name: 'Weekend trip' })).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(page.getByRole('button', { name: 'Weekend trip' })).toBeVisible();
  await expect
    .poll(async () => listTemplates(await fetchRows(user)))
    .toMatchObject([{ name: 'Weekend trip', items: ['Tickets'] }]);
});

test('saves a task as a template', async ({ page, user, openApp }) => {
  const id = randomUUID();
  await user.commitAndSync((context) =>
    createTask(context, { id, title: 'Publish a post', subtasks: ['Draft', 'Proofread'] }),
  );
  await openApp(page, user, `/task/${id}`);
  await page.getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('button', { name: 'Save as template' }).tap();

  await expect
    .poll(async () => listTemplates(await fetchRows(user)))
    .toMatchObject([{ name: 'Publish a post', items: ['Draft', 'Proofread'] }]);
});

test('after the trial, existing templates stay available and a new one opens the paywall', async ({
  page,
  user,
  openApp,
}) => {
  await user.commitAndSync((context) =>
    createTemplate(context, { name: 'Packing', items: ['Passport'] }),
  );
  await user.http.post('/dev/expire-plan');
  await openApp(page, user, '/more/templates');
  const lockedButton = page.getByRole('button', { name: /^New template.*Pro$/ });
  await expect(lockedButton).toBeVisible();
  await page.getByRole('button', { name: 'Grocery run' }).tap();
  await expect(page.getByRole('button', { name: 'Add to my tasks' })).toBeEnabled();
  await page.getByRole('button', { name: 'Close' }).tap();

  await page.getByRole('button', { name: 'Packing' }).tap();
  await page.getByRole('button', { name: 'Edit template' }).tap();
  await page.getByLabel('Steps, one per line').fill('Tickets');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect
    .poll(async () => listTemplates(await fetchRows(user)))
    .toMatchObject([{ name: 'Packing', items: ['Tickets'] }]);

  await lockedButton.tap();
  await expect(page).toHaveURL(/\/pro\?feature=customTemplates/);
});
