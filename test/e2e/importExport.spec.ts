import { readFile } from 'node:fs/promises';
import { listVisibleTasks } from '@nowlane/core/testing';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { chooseFile, downloadExport, IMPORT_FIXTURE_DIRECTORY } from './support/files';
import { createTasks, fetchRows, fetchTask } from './support/taskData';

function buildCsvFile(content, encoding = 'utf8') {
  return { name: 'Errands.csv', mimeType: 'text/csv', buffer: Buffer.from(content, encoding) };
}

async function fetchTaskCount(user) {
  return listVisibleTasks(await fetchRows(user)).length;
}

test('previews a Todoist file, imports it, and adds nothing the second time', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(page, user, '/more/data');
  await getButton(page, 'Choose a file').waitFor();
  await expectAccessible(page);
  await chooseFile(page, `${IMPORT_FIXTURE_DIRECTORY}/todoist.csv`);
  await page.getByRole('button', { name: 'Details kept in notes' }).click();
  await expect(page.getByText('Row 12 · Book the café')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByText('Row 12 · Book the café')).toBeHidden();
  await expectAccessible(page);
  expect(await fetchTaskCount(user)).toBe(0);

  await getButton(page, 'Import 4 tasks').click();
  await expect(page.getByText('Imported 4 tasks')).toBeVisible();
  await expect.poll(() => fetchTaskCount(user)).toBe(4);

  await chooseFile(page, `${IMPORT_FIXTURE_DIRECTORY}/todoist.csv`);
  await expect(page.getByTestId('import-count-existingTasks')).toHaveText('4Already here');
  await expect(getButton(page, 'Import')).toBeDisabled();
});

test('one Undo reverts an import of several steps', async ({ page, user, openApp }) => {
  await openApp(page, user, '/more/data');
  const titles = Array.from({ length: 600 }, (_, index) => `Task ${index}`);
  await chooseFile(page, buildCsvFile(['Name', ...titles].join('\n')));
  await getButton(page, 'Import 600 tasks').click();
  await expect.poll(() => fetchTaskCount(user)).toBe(600);
  await getButton(page, 'Undo').click();
  await expect.poll(() => fetchTaskCount(user)).toBe(0);
});

test('names the cause of a refusal, persists a changed mapping, and asks about ambiguous dates', async ({
  page,
  user,
  openApp,
}) => {
  const content = 'Name;Fällig\nCafé;03/04/2031';
  await openApp(page, user, '/more/data');
  await chooseFile(page, buildCsvFile(content, 'latin1'));
  await expect(page.getByText('It is not saved as UTF-8 text.')).toBeVisible();

  await chooseFile(page, buildCsvFile(content));
  await page.getByRole('button', { name: 'Deadline' }).click();
  await page.getByRole('dialog', { name: 'Deadline' }).getByText('Fällig').click();
  await expect(page.getByText('Which day is 03/04/2031?')).toBeVisible();
  await expect(getButton(page, 'Import 1 task')).toBeDisabled();
  await page.getByText('4 Mar').click();
  await getButton(page, 'Import 1 task').click();
  await expect.poll(() => fetchTaskCount(user)).toBe(1);
  expect(await fetchTask(user, 'Café')).toMatchObject({ dueDate: '2031-03-04', notes: '' });

  await chooseFile(page, buildCsvFile(content));
  await expect(page.getByRole('button', { name: 'Deadline' })).toContainText('Fällig');
});

test('exports both formats, and an account without a plan restores the backup', async ({
  page,
  user,
  createUser,
  openApp,
}) => {
  await createTasks(user, [{ title: '=1+1', subtasks: ['Step'] }]);
  await openApp(page, user, '/more/data');
  const spreadsheet = await downloadExport(page, 'Spreadsheet');
  expect(await readFile(await spreadsheet.path(), 'utf8')).toContain(`"'=1+1","Personal"`);
  const backup = await downloadExport(page, 'Full backup');
  expect(backup.suggestedFilename()).toMatch(/^nowlane-[\d-]{10}\.json$/);

  const other = await createUser();
  await other.http.post('/dev/expire-plan');
  await openApp(page, other, '/more/data');
  await chooseFile(page, await backup.path());
  await getButton(page, 'Import 1 task').click();
  await expect.poll(() => fetchTaskCount(other)).toBe(1);
  expect((await fetchTask(other, '=1+1')).id).not.toBe((await fetchTask(user, '=1+1')).id);
});
