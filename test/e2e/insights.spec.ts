import { buildCreate, createTask, endSessionAt, listProjects } from '@nowlane/core';
import { DEMO_ACCOUNTS } from '../../dev/demo/demoAccounts';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

/** Europe/London changes to summer time on 2026-03-29. */
const NOW = '2026-03-31T10:00:00Z';

function buildHistory({ rows, createId }) {
  const projectId = listProjects(rows).find(({ name }) => name === 'Work').id;
  const timedTaskId = createId();
  const clock = {
    startedAt: '2026-03-30T08:00:00.000Z',
    plannedSec: 1500,
    pausedAt: null,
    pausedSec: 0,
  };
  function buildCompletion(time, fields = {}, id = createId()) {
    return buildCreate('task', id, {
      projectId,
      title: 'Task',
      status: 'done',
      completedAt: `2026-${time}:00.000Z`,
      ...fields,
    });
  }
  return [
    buildCompletion('03-10T12:00'),
    buildCompletion('03-29T22:30', { dueDate: '2026-03-29' }),
    buildCompletion('03-29T23:30', { dueDate: '2026-03-29' }),
    buildCompletion('03-30T08:45', { estimateMin: 30 }, timedTaskId),
    buildCreate('focusSession', createId(), {
      taskId: timedTaskId,
      ...clock,
      ...endSessionAt(clock, '2026-03-30T08:45:00Z'),
    }),
  ];
}

test('shows the empty state until a task is completed', async ({ page, user, openApp }) => {
  await page.clock.setFixedTime(NOW);
  await user.commitAndSync((context) =>
    createTask(context, { title: 'Pay rent', dueDate: '2026-03-31' }),
  );
  await openApp(page, user, '/more/insights');
  await expect(page.getByText('Complete a task to see insights')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('checkbox', { name: 'Complete Pay rent' }).click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('button', { name: 'Insights' }).click();
  await expect(page.getByTestId('statistic-completed')).toHaveText(/Completed1$/);
  await expect(page.getByTestId('statistic-onTime')).toContainText('100%');
});

test('shows the statistics of 7 and 30 days across a daylight-saving change', async ({
  page,
  user,
  openApp,
}) => {
  await page.clock.setFixedTime(NOW);
  await user.commitAndSync(buildHistory);
  await openApp(page, user, '/more/insights');
  await expect(page.getByTestId(/^statistic-/)).toHaveText([
    /Completed3$/,
    /Focus45m$/,
    /Streak2 days$/,
    /On time50%$/,
  ]);
  await page.getByRole('button', { name: 'Yesterday: 2 tasks' }).click();
  await expect(page.getByText('Yesterday: 2 tasks')).toBeVisible();
  await expect(page.getByText('Includes 20m of overtime')).toBeVisible();
  await expect(page.getByText('Work45m')).toBeVisible();
  await expect(page.getByText('You focus most between 09:00 and 10:00.')).toBeVisible();
  await expect(page.getByText('The work took 1.5× your estimate.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: '30 days' }).click();
  await expect(page.getByTestId('statistic-completed')).toHaveText(/Completed4$/);
  await page.getByRole('button', { name: 'Completed per day: earlier' }).click();
  await expect(page.getByText('Yesterday: 2 tasks')).toBeVisible();
});

test('the 30-day range opens the paywall after the trial', async ({ page, openApp }) => {
  await openApp(page, DEMO_ACCOUNTS.expiredTrial, '/more/insights');
  await page.getByRole('button', { name: '30 days' }).click();
  await expect(page).toHaveURL(/\/pro\?feature=insightsHistory/);
});
