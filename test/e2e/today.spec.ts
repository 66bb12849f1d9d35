import { createTask, listProjects } from '@nowlane/core';
import { expectAccessible } from './support/accessibility';
import { expect } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { test, TODAY, TOMORROW } from './support/today';

const DAY_TASKS = [
  {
    title: 'Draft the proposal',
    plannedDate: TODAY,
    priority: 3,
    estimateMin: 50,
    subtasks: ['Outline'],
  },
  { title: 'Tidy the desk', plannedDate: TODAY },
  { title: 'Call the dentist', dueDate: TODAY, dueTime: '15:30', estimateMin: 10 },
];

test('acceptance 1: a new account shows the empty state and the projects Personal and Work', async ({
  page,
  openToday,
}) => {
  await openToday('09:00');
  await expect(getHeading(page, 'Nothing planned — add a task')).toBeVisible();
  await expect(getButton(page, 'Personal')).toBeVisible();
  await expect(getButton(page, 'Work')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expectAccessible(page);
});

test('the empty day leads to search, reminders, checklists and a filled-in Quick add', async ({
  page,
  openToday,
}) => {
  await openToday('09:00');
  for (const [name, url] of [
    ['Search', /search/],
    ['Reminders', /reminders/],
    ['Start from a checklist', /templates/],
  ]) {
    await getButton(page, name).tap();
    await expect(page).toHaveURL(url);
    await getButton(page, 'Back').tap();
  }
  await getButton(page, 'Stretch every weekday for 10m').tap();
  await expect(page.getByRole('textbox', { name: 'Task' })).toHaveValue(
    /^Stretch every weekday for 10m/,
  );
  await getButton(page, 'Save').tap();
  await expect(page.getByTestId('now-card')).toContainText('Stretch');
});

test('the Now card leads through the day to the all-done state', async ({ page, openToday }) => {
  await openToday('09:00', DAY_TASKS);
  const nowCard = page.getByTestId('now-card');
  await expect(nowCard).toContainText('Next: Outline');
  await expect(nowCard).toContainText(/6 h \d+ min until Call the dentist/);
  await expect(page.getByText('Personal · 15:30 · 10m')).toBeVisible();
  await expect(page.getByText('Done by 15:40')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Not now').tap();
  for (const title of ['Tidy the desk', 'Call the dentist', 'Draft the proposal']) {
    await nowCard.getByRole('checkbox', { name: `Complete ${title}` }).tap();
  }
  await expect(getHeading(page, 'All done for today')).toBeVisible();
  await expect(page.getByTestId('progress-rings')).toContainText('3/3');
  await expect(getHeading(page, 'Completed · 3')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await getButton(page, 'Undo').tap();
  await getButton(page, 'Just 5 min').tap();
  await expect(page.getByText(/Ends at 09:0[56]/)).toBeVisible();
});

test('shows three overdue tasks, and the other and the undated ones on request', async ({
  page,
  openToday,
}) => {
  const overdueTasks = [1, 2, 3, 4, 5].map((day) => ({
    title: `Bill ${day}`,
    dueDate: `2024-03-0${day}`,
  }));
  await openToday('09:00', [
    { title: 'Read', dueDate: TODAY },
    { title: 'Learn Welsh' },
    ...overdueTasks,
  ]);
  const overdueRows = page.getByRole('checkbox', { name: 'Complete Bill' });
  await expect(getHeading(page, 'Overdue · 5')).toBeVisible();
  await expect(overdueRows).toHaveCount(3);
  await getButton(page, '2 more').tap();
  await expect(overdueRows).toHaveCount(5);
  await getButton(page, '1 task without a date').tap();
  await expect(page.getByRole('checkbox', { name: 'Complete Learn Welsh' })).toBeVisible();
});

test('a project chip filters the day, and an option leaves only the Now card', async ({
  page,
  user,
  openToday,
}) => {
  const projectId = listProjects(user.getContext().rows).find(({ name }) => name === 'Work')?.id;
  await user.commitAndSync((context) =>
    createTask(context, { title: 'Send the invoice', dueDate: TODAY, projectId }),
  );
  await openToday('09:00', DAY_TASKS);
  await getButton(page, 'Work').tap();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByTestId('now-card')).toContainText('Send the invoice');
  await getButton(page, 'All').tap();
  await expect(page.getByRole('checkbox')).toHaveCount(4);

  await getButton(page, 'Show only Now').tap();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await getButton(page, 'Show the whole day').tap();
  await expect(page.getByRole('checkbox')).toHaveCount(4);
});

test('the day rolls over without a restart, at the hour from Settings', async ({
  page,
  openToday,
}) => {
  const drafts = [
    { title: 'Post the letter', dueDate: TODAY },
    { title: 'Water the plants', dueDate: TOMORROW },
  ];
  await openToday('23:30', drafts, '/settings/planning');
  await getButton(page, /^New day starts at/).tap();
  await page.getByRole('dialog').getByText('04:00').tap();
  await getButton(page, 'Back').tap();

  await page.clock.fastForward('02:00:00');
  await expect(page.getByText('Wednesday, 6 March')).toBeVisible();
  await expect(page.getByTestId('now-card')).toContainText('Post the letter');

  await page.clock.fastForward('02:30:00');
  await expect(page.getByText('Thursday, 7 March')).toBeVisible();
  await expect(page.getByTestId('now-card')).toContainText('Water the plants');
  await expect(getHeading(page, 'Overdue · 1')).toBeVisible();
  await expect(page.getByText('Post the letter')).toBeVisible();
});
