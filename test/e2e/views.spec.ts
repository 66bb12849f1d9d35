import { completeTask, deleteProject } from '@nowlane/core';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { createTasks, fetchTask, getProjectId } from './support/taskData';

/** Compares the section headings, as `# Heading`, and the task titles from top to bottom. */
async function expectOutline(page: Page, expectedLines: string[]) {
  const items = page
    .getByRole('heading', { level: 2 })
    .or(page.getByRole('checkbox', { name: /^Complete / }));
  await expect
    .poll(() =>
      items.evaluateAll((elements) =>
        elements
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map(
            (element) => element.ariaLabel?.replace('Complete ', '') ?? `# ${element.textContent}`,
          ),
      ),
    )
    .toEqual(expectedLines);
}

async function selectFilter(page: Page, name: string, option: string) {
  await page.getByRole('button', { name, exact: true }).click();
  const sheet = page.getByRole('dialog', { name });
  await sheet.getByRole('checkbox', { name: option }).click();
  await sheet.getByRole('button', { name: 'Done' }).click();
}

test('List groups by date and Project by project, and the view is remembered', async ({
  page,
  user,
  openApp,
}) => {
  const projectId = getProjectId(user, 'Work');
  await createTasks(user, [
    'Read a book',
    { title: 'Tax return', dueDate: '2026-04-05' },
    { title: 'Send invoice', plannedDate: '2026-03-11', projectId },
    { title: 'Call Mum', dueDate: '2026-03-10' },
    { title: 'File expenses', dueDate: '2026-03-08', projectId },
  ]);
  await page.clock.install({ time: '2026-03-10T09:00Z' });
  await openApp(page, user, '/views');

  await expect(page.getByText('5 open tasks')).toBeVisible();
  await expectOutline(page, [
    '# Overdue · 1',
    'File expenses',
    '# Today',
    'Call Mum',
    '# Tomorrow',
    'Send invoice',
    '# April 2026',
    'Tax return',
    '# No date · 1',
    'Read a book',
  ]);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Project' }).click();
  const projectOutline = [
    '# Personal · 3',
    'Read a book',
    'Tax return',
    'Call Mum',
    '# Work · 2',
    'Send invoice',
    'File expenses',
  ];
  await expectOutline(page, projectOutline);
  await expectAccessible(page);

  await page.reload();
  await expectOutline(page, projectOutline);
  await page.getByRole('button', { name: 'Open Work' }).click();
  await expect(page).toHaveURL(`/project/${projectId}`);
});

test('filters combine, are remembered and can be cleared', async ({ page, user, openApp }) => {
  const projectId = getProjectId(user, 'Work');
  await createTasks(user, [
    { title: 'Call Mum', tags: ['calls'] },
    { title: 'Call client', tags: ['calls'], projectId, assigneeId: user.userId },
    { title: 'Call supplier', tags: ['calls'], projectId },
    { title: 'Write report', projectId },
  ]);
  await openApp(page, user, '/views');

  await expect(page.getByRole('button', { name: 'Work', exact: true })).toBeInViewport({
    ratio: 1,
  });
  await page.getByRole('button', { name: 'Personal', exact: true }).click();
  await expectOutline(page, ['# No date · 1', 'Call Mum']);
  await selectFilter(page, 'Project', 'Work');
  await expectOutline(page, ['# No date · 3', 'Call client', 'Call supplier', 'Write report']);
  await selectFilter(page, 'Tag', 'calls');
  await expectOutline(page, ['# No date · 2', 'Call client', 'Call supplier']);
  await page.getByRole('button', { name: 'Add task', exact: true }).click();
  await page.getByRole('textbox', { name: 'Task', exact: true }).fill('Call bank');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expectOutline(page, ['# No date · 3', 'Call client', 'Call supplier', 'Call bank']);
  await selectFilter(page, 'Assignee', '(you)');
  await expectOutline(page, ['# No date · 1', 'Call client']);
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole('button', { name: 'Project: Work' })).toBeVisible();
  await expectOutline(page, ['# No date · 1', 'Call client']);
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByText('5 open tasks')).toBeVisible();
});

test('"Show completed" lists a completed task, which can be reopened', async ({
  page,
  user,
  openApp,
}) => {
  await createTasks(user, ['Water plants']);
  const { id } = await fetchTask(user, 'Water plants');
  await user.commitAndSync((context) => completeTask(context, id));
  await openApp(page, user, '/views');
  await expectOutline(page, ['# No open tasks']);

  await page.getByRole('button', { name: 'Show completed' }).click();
  await page.getByRole('checkbox', { name: 'Complete Water plants', checked: true }).click();
  await expectOutline(page, ['# No date · 1', 'Water plants']);
});

test('a filter on a project that is then deleted hides nothing', async ({
  page,
  user,
  openApp,
}) => {
  await createTasks(user, ['Call Mum']);
  await openApp(page, user, '/views');
  await selectFilter(page, 'Project', 'Work');
  await expectOutline(page, ['# No tasks match']);

  await user.commitAndSync((context) => deleteProject(context, getProjectId(user, 'Work')));
  await expectOutline(page, ['# No date · 1', 'Call Mum']);
});

test('a long list renders few rows and scrolls to its end', async ({ page, user, openApp }) => {
  await createTasks(
    user,
    Array.from({ length: 300 }, (_, index) => `Task ${index + 1}`),
  );
  await openApp(page, user, '/views');
  await page.getByText('Task 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('Task 300')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});
