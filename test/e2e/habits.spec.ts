import { createTask, isOpen, listHabits, listSeriesTasks } from '@nowlane/core';
import { buildRule } from '@nowlane/core/testing';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const NOW = '2026-03-11T10:00:00Z';

function addHabit(user) {
  const recurrence = buildRule({ startDate: '2026-03-08', timeZone: 'Europe/London' });
  return user.commitAndSync((context) =>
    createTask(context, { title: 'Stretch', dueDate: '2026-03-08', recurrence, isHabit: true }),
  );
}

function getDay(page, label) {
  return page.getByRole('button', { name: `, ${label}` });
}

test.beforeEach(({ page }) => page.clock.setFixedTime(NOW));

test('creates a habit, checks it in and clears the check-in', async ({ page, user, openApp }) => {
  await openApp(page, user, '/more/habits');
  await expect(page.getByText('Start a small habit')).toBeVisible();
  await page.getByRole('button', { name: 'New habit' }).click();
  await page.getByRole('textbox', { name: 'Task' }).fill('Stretch');
  await page.getByRole('button', { name: 'Save' }).click();

  const checkbox = page.getByRole('checkbox', { name: 'Complete Stretch' });
  await checkbox.click();
  await expect(page.getByText('1 in a row')).toBeVisible();
  await expect(getDay(page, '11 March: Done')).toBeVisible();
  await expect(getDay(page, '12 March')).toBeDisabled();
  await expectAccessible(page);
  await checkbox.click();
  await expect(page.getByText('0 of 1 done')).toBeVisible();
});

test('corrects past days, and a skip keeps the streak', async ({ page, user, openApp }) => {
  await addHabit(user);
  await openApp(page, user, '/more/habits');
  await getDay(page, '8 March: Not done').click();
  await getDay(page, '10 March: Not done').click();
  await expect(page.getByTestId('currentStreak')).toHaveText('Streak1');
  await expect(page.getByTestId('completionRate')).toHaveText('Rate in Mar67%');
  await expect(page.getByText('2 of 3 days')).toBeVisible();

  await page.getByRole('button', { name: 'Skipped', exact: true }).click();
  await getDay(page, '9 March: Not done').click();
  await page.getByRole('button', { name: 'Skip Stretch today' }).click();
  await expect(page.getByTestId('currentStreak')).toHaveText('Streak2');
  await page.getByRole('checkbox', { name: 'Complete Stretch' }).click();
  await expect(page.getByTestId('bestStreak')).toHaveText('Best3');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getDay(page, '11 March: Skipped')).toBeVisible();
});

test('two offline devices that correct the same day converge on one completion', async ({
  page,
  user,
  openApp,
  createDevice,
}) => {
  await addHabit(user);
  const [habit] = listHabits(user.getContext());
  const secondPage = await createDevice();
  await secondPage.clock.setFixedTime(NOW);
  const pages = [page, secondPage];
  for (const device of pages) {
    await openApp(device, user, '/more/habits');
    await expect(getDay(device, '10 March: Not done')).toBeVisible();
    await device.context().setOffline(true);
    await getDay(device, '10 March: Not done').click();
  }
  await getDay(secondPage, '9 March: Not done').click();
  for (const device of pages) await device.context().setOffline(false);
  for (const device of pages)
    await expect(device.getByTestId('currentStreak')).toHaveText('Streak2');

  await user.requireSync();
  const instances = listSeriesTasks(user.getContext().rows, habit.seriesId);
  expect(instances.map(({ occurrenceDate }) => occurrenceDate)).toEqual([
    '2026-03-08',
    '2026-03-09',
    '2026-03-10',
  ]);
  expect(instances.filter(isOpen)).toEqual([habit]);
  await getDay(page, '10 March: Done').click();
  await expect(getDay(secondPage, '10 March: Not done')).toBeVisible();
});
