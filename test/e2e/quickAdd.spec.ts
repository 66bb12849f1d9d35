import { randomUUID } from 'node:crypto';
import {
  createDailyRule,
  createTask,
  getRow,
  listOpenTasks,
  listProjects,
  listReminders,
  listSubtasks,
} from '@nowlane/core';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test, type TestUser } from './support/fixtures';
import { dragByTouch, getCenter } from './support/gestures';
import { createSharedProject } from './support/sharing';

/** A Wednesday. */
const NOW = new Date('2024-03-06T10:00:00Z');

function getField(page: Page) {
  return page.getByRole('textbox', { name: 'Task', exact: true });
}

function getChips(page: Page) {
  return page.getByTestId('draft-chip').getByText(/\w/);
}

async function openQuickAdd(page: Page) {
  await page.getByRole('button', { name: 'Add task', exact: true }).tap();
  await expect(getField(page)).toBeFocused();
}

async function tapInSheet(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
}

async function fetchOpenTasks(user: TestUser) {
  await user.requireSync();
  const { rows } = user.getContext();
  return listOpenTasks(rows).map((task) => ({
    ...task,
    projectName: getRow(rows, 'project', task.projectId)?.name,
    recurrence: getRow(rows, 'recurrence', task.recurrenceId),
    subtaskTitles: listSubtasks(rows, task.id).map(({ title }) => title),
    reminderTimes: listReminders(rows, task.id).map(({ fireAt }) => fireAt),
  }));
}

test.describe('on Today', () => {
  test.beforeEach(async ({ page, user, openApp }) => {
    await page.clock.install({ time: NOW });
    await openApp(page, user);
    await openQuickAdd(page);
  });

  test('acceptance 2: a weekly phrase shows the next Monday at 08:00 with a repeat chip', async ({
    page,
    user,
  }) => {
    await page.keyboard.type('Review weekly goals every Monday at 8 AM');
    await expect(page.getByRole('dialog').getByTestId('highlight')).toHaveText(
      'every Monday at 8 AM',
    );
    await expect(getChips(page)).toHaveText(['Mon 11 Mar', '08:00', 'Weekly']);
    await expect(page.getByText('Then 18 Mar, 25 Mar, 1 Apr')).toBeVisible();
    await expectAccessible(page);
    await tapInSheet(page, 'Save');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByTestId('snackbar')).toContainText(
      /Added “Review weekly goals”.*Mon 11 Mar.*08:00.*Weekly/,
    );
    await expect
      .poll(() => fetchOpenTasks(user))
      .toMatchObject([
        {
          title: 'Review weekly goals',
          dueAt: '2024-03-11T08:00:00.000Z',
          plannedDate: null,
          recurrence: { rule: 'weekly', byWeekday: [1], time: '08:00' },
        },
      ]);
  });

  test('ten tasks take two taps, and are planned for today', async ({ page, user }) => {
    const titles = Array.from('ABCDEFGHIJ', (letter) => `Pack box ${letter}`);
    await page.keyboard.type(titles.join('\n'));
    await tapInSheet(page, 'Save');

    await expect(page.getByRole('checkbox', { name: 'Complete Pack box B' })).toBeVisible();
    await expect
      .poll(() => fetchOpenTasks(user))
      .toMatchObject(titles.map((title) => ({ title, plannedDate: '2024-03-06' })));
  });

  test('Undo removes a saved task, and returns its text to an open sheet', async ({
    page,
    user,
  }) => {
    await page.keyboard.type('Buy oat milk tomorrow\n');
    await expect(page.getByTestId('save-confirmation')).toContainText(
      /Added “Buy oat milk”.*Tomorrow.*Personal/,
    );
    await expect.poll(() => fetchOpenTasks(user)).toHaveLength(1);
    await tapInSheet(page, 'Undo');
    await expect(getField(page)).toHaveValue('Buy oat milk tomorrow');
    await expect.poll(() => fetchOpenTasks(user)).toEqual([]);

    await tapInSheet(page, 'Save');
    await expect.poll(() => fetchOpenTasks(user)).toHaveLength(1);
    await page.getByRole('button', { name: 'Undo' }).tap();
    await expect.poll(() => fetchOpenTasks(user)).toEqual([]);
  });

  test('refuses an empty title', async ({ page }) => {
    await tapInSheet(page, 'Save');
    await expect(page.getByText('Give the task a title first.')).toBeVisible();
    await expect(getField(page)).toBeFocused();
    await page.keyboard.type('tomorrow');
    await expect(page.getByText('Give the task a title first.')).toBeHidden();
    await page.keyboard.press('Enter');
    await expect(page.getByText('Give the task a title first.')).toBeVisible();
    await expect(getField(page)).toHaveValue('tomorrow');
  });

  test('a draft and its removed chips survive dragging the sheet closed and a reload', async ({
    page,
    user,
  }) => {
    await page.keyboard.type('Book a table on Friday');
    await tapInSheet(page, 'Remove Fri 8 Mar');
    await tapInSheet(page, 'Remove Planned today');
    await expect(getField(page)).toBeFocused();
    const start = await getCenter(page.getByRole('heading', { name: 'Quick add' }));
    await dragByTouch(page, start, { x: start.x, y: start.y + 130 }, { holdMs: 0 });
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.reload();

    await openQuickAdd(page);
    await page.keyboard.type(' !1');
    await expect(getChips(page)).toHaveText(['High']);
    await tapInSheet(page, 'Save');
    await expect
      .poll(() => fetchOpenTasks(user))
      .toMatchObject([
        { title: 'Book a table on Friday', dueDate: null, plannedDate: null, priority: 3 },
      ]);
  });

  test('chips and the toolbar open pickers, which replace typed phrases', async ({
    page,
    user,
  }) => {
    await page.keyboard.type('Send report friday at 5pm !3');
    await tapInSheet(page, 'Low');
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'High' }).tap();
    await tapInSheet(page, 'Fri 8 Mar');
    await tapInSheet(page, 'Tomorrow');
    await tapInSheet(page, 'Reminder');
    await page.getByRole('radio', { name: '30 min before' }).tap();
    await tapInSheet(page, 'Project');
    await page.getByRole('radio', { name: 'Work' }).tap();
    await tapInSheet(page, 'Tags');
    await page.getByLabel('Find or add a tag').fill('finance');
    await tapInSheet(page, 'Done');

    await expect(getField(page)).toBeFocused();
    await page.keyboard.type('to Priya\n');
    await expect
      .poll(() => fetchOpenTasks(user))
      .toMatchObject([
        {
          title: 'Send report to Priya',
          dueAt: '2024-03-07T17:00:00.000Z',
          reminderTimes: ['2024-03-07T16:30:00.000Z'],
          projectName: 'Work',
          priority: 3,
          tags: ['finance'],
        },
      ]);
  });

  test('suggests projects and tags, and creates a project', async ({ page, user }) => {
    await user.commitAndSync((context) =>
      createTask(context, { title: 'Post', tags: ['errands'] }),
    );
    await page.keyboard.type('Buy paper #wo\n@er');
    await tapInSheet(page, 'errands');
    await expect(getField(page)).toHaveValue('Buy paper #Work @errands ');

    await expect(getField(page)).toBeFocused();
    await page.keyboard.type('\nSow seeds #Garden');
    await tapInSheet(page, 'New project “Garden”');
    await tapInSheet(page, 'Save');
    await expect
      .poll(() => fetchOpenTasks(user))
      .toMatchObject([
        { title: 'Post' },
        { title: 'Buy paper', projectName: 'Work', tags: ['errands'] },
        { title: 'Sow seeds', projectName: 'Garden' },
      ]);
  });

  test('pasted lines become tasks and subtasks', async ({ page, user }) => {
    await page.keyboard.insertText(
      '• Book flights friday\n    - Compare prices\n\n2. Water plants #work\n',
    );
    await expect(page.getByTestId('task-preview')).toHaveText([
      /^Book flights.*Fri 8 Mar.*1 subtask/,
      /^Water plants.*Work/,
    ]);
    await tapInSheet(page, 'Save');

    await expect(page.getByTestId('snackbar')).toContainText('Added 2 tasks');
    await expect
      .poll(() => fetchOpenTasks(user))
      .toMatchObject([
        { title: 'Book flights', dueDate: '2024-03-08', subtaskTitles: ['Compare prices'] },
        { title: 'Water plants', projectName: 'Work', plannedDate: '2024-03-06' },
      ]);
  });

  test('the field and its highlights wrap and scroll together', async ({ page }) => {
    await page.keyboard.insertText('A rather long line of words, '.repeat(12));
    await page.keyboard.type('tomorrow');

    await expect(page.getByRole('dialog').getByTestId('highlight')).toBeInViewport();
    await expect(page.getByText('goes to the notes')).toBeVisible();
    expect(
      await getField(page).evaluate((field) => [
        field.scrollTop,
        field.scrollHeight - field.clientHeight,
      ]),
    ).toEqual([0, 0]);
  });

  test('the recurrence editor takes a phrase or controls', async ({ page, user }) => {
    await page.keyboard.type('Water plants every day at 9');
    await tapInSheet(page, 'Daily');
    await page.getByLabel('Repeat phrase').fill('now and then');
    await tapInSheet(page, 'Done');
    await expect(page.getByText('That is not a repeat we know')).toBeVisible();

    await page.getByLabel('Repeat phrase').fill('every other friday until 30 April');
    await tapInSheet(page, 'Sunday');
    await expect(
      page.getByText('Every 2 weeks on Friday and Sunday at 09:00, until 30 Apr'),
    ).toBeVisible();
    await expect(page.getByText('Next: Fri 8 Mar, Sun 10 Mar, Fri 22 Mar')).toBeVisible();
    await page.getByRole('switch', { name: 'Repeat from completion' }).tap();
    await tapInSheet(page, 'Done');
    await tapInSheet(page, 'Save');

    await expect
      .poll(() => fetchOpenTasks(user))
      .toMatchObject([
        {
          title: 'Water plants',
          dueAt: '2024-03-08T09:00:00.000Z',
          recurrence: {
            rule: 'weekly',
            interval: 2,
            byWeekday: [0, 5],
            fromCompletion: true,
            until: '2024-04-30T22:59:00.000Z',
          },
        },
      ]);
  });

  test('Stop repeating keeps the first date', async ({ page }) => {
    await page.keyboard.type('Swim every friday at 7am');
    await tapInSheet(page, 'Weekly');
    await tapInSheet(page, 'Stop repeating');
    await expect(getChips(page)).toHaveText(['Fri 8 Mar', '07:00']);
  });
});

test('takes the project from Project detail', async ({ page, user, openApp }) => {
  const project = listProjects(user.getContext().rows).find(({ name }) => name === 'Work')!;
  await openApp(page, user, `/project/${project.id}`);
  await openQuickAdd(page);
  await expect(getChips(page)).toHaveText(['Work']);
});

test('a new frequency counts from the current deadline of a series', async ({
  page,
  user,
  openApp,
}) => {
  const id = randomUUID();
  const recurrence = createDailyRule({
    startDate: '2024-01-01',
    time: null,
    timeZone: 'Europe/London',
  });
  await user.commitAndSync((context) =>
    createTask(context, { id, title: 'Swim', recurrence, dueDate: '2024-03-08' }),
  );
  await page.clock.install({ time: NOW });
  await openApp(page, user, `/task/${id}`);
  await page
    .getByTestId('task-detail')
    .getByRole('button', { name: /Daily|Every day/ })
    .tap();
  await tapInSheet(page, 'Weekly');
  await expect(page.getByText('Next: Fri 8 Mar, Fri 15 Mar, Fri 22 Mar')).toBeVisible();
  await expectAccessible(page);
});

test('suggests members, and after the trial keeps the draft while the owner buys Pro', async ({
  page,
  user,
  createUser,
  openApp,
}) => {
  const member = await createUser();
  const { displayName } = getRow(member.getContext().rows, 'user', member.userId)!;
  await createSharedProject(user, member);
  await user.http.post('/dev/expire-plan');
  await openApp(page, user, '/more');
  await expect(page.getByText('Your trial has ended')).toBeVisible();
  await openQuickAdd(page);
  await page.keyboard.type('Fix the tap #Garden +');
  await tapInSheet(page, displayName);
  await tapInSheet(page, 'Save');

  await page.getByRole('button', { name: 'Purchase' }).click();
  await expect(getChips(page)).toHaveText(['Garden', displayName]);
  await tapInSheet(page, 'Save');
  await expect.poll(() => fetchOpenTasks(user)).toMatchObject([{ assigneeId: member.userId }]);
});
