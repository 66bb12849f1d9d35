import { deleteProject, deleteTask, listProjects, runForEach } from '@nowlane/core';
import type { Page } from '@playwright/test';
import { DEMO_ACCOUNTS } from '../../dev/demo/demoAccounts';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { selectTab } from './support/tabBar';
import { createTasks, fetchRows, fetchTask, getProjectId } from './support/taskData';

async function selectProjectAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'More actions', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function addTask(page: Page, title: string) {
  await page.getByRole('button', { name: 'Add task', exact: true }).click();
  await page.getByRole('textbox', { name: 'Task', exact: true }).fill(title);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('a project is created, filled and edited', async ({ page, user, openApp }) => {
  await openApp(page, user, '/more');
  await page.getByRole('button', { name: 'Projects' }).click();
  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('button', { name: 'Create project' }).click();
  await expect(page.getByText('Give the project a name.')).toBeVisible();
  await expectAccessible(page);

  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill('Thesis');
  await page.getByRole('radio', { name: 'Purple' }).click();
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'New project' }).click();
  await expect(nameField).toHaveValue('Thesis');
  await page.getByRole('radio', { name: 'Work' }).click();
  await page.getByRole('button', { name: 'Create project' }).click();
  await expect(page.getByRole('heading', { name: 'Thesis' })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 member' })).toBeVisible();

  await addTask(page, 'Outline');
  await addTask(page, 'Sources');
  await page.getByRole('checkbox', { name: 'Complete Outline' }).click();
  await expect(page.getByText('1 of 2 done')).toBeVisible();
  await expectAccessible(page);

  await selectProjectAction(page, 'Edit project');
  await nameField.fill('Dissertation');
  await nameField.press('Enter');
  await expect(page.getByRole('heading', { name: 'Dissertation' })).toBeVisible();
  await selectProjectAction(page, 'Edit project');
  await expect(nameField).toHaveValue('Dissertation');
  await page.keyboard.press('Escape');
  await expect
    .poll(async () => {
      return listProjects(await fetchRows(user)).at(-1);
    })
    .toMatchObject({ name: 'Dissertation', colour: '#b088e8', kind: 'work' });

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Dissertation 1 open task' })).toBeVisible();
  await page.getByRole('button', { name: 'New project' }).click();
  await expect(nameField).toHaveValue('');
});

test('an archived project leaves Today until it is restored', async ({ page, user, openApp }) => {
  const projectId = getProjectId(user, 'Work');
  await createTasks(user, [{ title: 'Send invoice', projectId, dueDate: user.getContext().today }]);
  const checkbox = page.getByRole('checkbox', { name: 'Complete Send invoice' });
  await openApp(page, user, `/project/${projectId}`);

  await selectProjectAction(page, 'Archive');
  await expect(page.getByText('This project is archived')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Nothing planned — add a task')).toBeVisible();

  await selectTab(page, 'More');
  await page.getByRole('button', { name: 'Projects' }).click();
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await page.getByRole('button', { name: /^Work/ }).click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await selectTab(page, 'Today');
  await expect(checkbox).toBeVisible();
});

test('Recently deleted restores a project with its tasks, and a task', async ({
  page,
  user,
  openApp,
}) => {
  const projectId = getProjectId(user, 'Work');
  await createTasks(user, ['Call Mum', { title: 'Send invoice', projectId }]);
  const { id: taskId } = await fetchTask(user, 'Call Mum');
  await user.commitAndSync((context) => deleteTask(context, taskId));
  await openApp(page, user, `/project/${projectId}`);

  await selectProjectAction(page, 'Delete');
  await expect(page.getByText('Delete “Work”?')).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await selectTab(page, 'More');
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await expect(page.getByText('1 task · 30 days left')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Restore Work' }).click();
  await page.getByRole('button', { name: 'Restore Call Mum' }).click();
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await selectTab(page, 'Views');
  await expect(page.getByText('2 open tasks')).toBeVisible();
});

test('Quick add works after the last project is deleted', async ({ page, user, openApp }) => {
  const projectIds = listProjects(user.getContext().rows).map(({ id }) => id);
  await user.commitAndSync((context) => runForEach(context, projectIds, deleteProject));
  await openApp(page, user, `/project/${projectIds[0]}`);
  await expect(page.getByText('This project is no longer here')).toBeVisible();
  await page.getByRole('button', { name: 'See your projects' }).click();
  await expect(page.getByText('No projects')).toBeVisible();

  await page.goto('/views');
  await addTask(page, 'Start again');
  await expect(page.getByRole('checkbox', { name: 'Complete Start again' })).toBeVisible();
});

test('a member who is not the owner has no project actions', async ({ page, openApp }) => {
  await openApp(page, DEMO_ACCOUNTS.collaborator, '/more/projects');
  await page.getByRole('button', { name: /^Home/ }).click();
  await expect(page.getByRole('button', { name: '2 members', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'More actions', exact: true })).toHaveCount(0);
});
