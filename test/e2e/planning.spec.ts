import { randomUUID } from 'node:crypto';
import { buildUpdate, createTask, HOUR_MS } from '@nowlane/core';
import { expectAccessible } from './support/accessibility';
import { expect } from './support/fixtures';
import { dragByTouch, getCenter } from './support/gestures';
import { getButton, getHeading } from './support/locators';
import { fetchTasksByTitle, test, TODAY, TOMORROW } from './support/today';

const MONDAY = '2024-03-04';
const NO_PLAN = { plannedDate: null, scheduledStart: null };

test('the defaults plan a day in four taps, and one Undo reverts all of it', async ({
  page,
  user,
  openToday,
}) => {
  await openToday('08:00', [
    { title: 'Return books', dueDate: MONDAY, estimateMin: 20 },
    { title: 'File expenses', dueDate: MONDAY },
    { title: 'Stand-up', dueDate: TODAY, dueTime: '09:30', estimateMin: 30 },
    { title: 'Book flights', dueDate: TOMORROW, estimateMin: 45 },
  ]);
  for (const name of ['Plan my day', 'Spread both over this week', 'Continue', 'Start my day']) {
    await getButton(page, name).waitFor();
    await expectAccessible(page);
    await getButton(page, name).tap();
  }
  await expect(page.getByTestId('now-card')).toContainText('Return books');
  await expect
    .poll(() => fetchTasksByTitle(user))
    .toMatchObject({
      'Return books': { dueDate: MONDAY, scheduledStart: `${TODAY}T09:00:00.000Z` },
      'File expenses': { dueDate: MONDAY, plannedDate: TOMORROW },
      'Stand-up': NO_PLAN,
      'Book flights': { dueDate: TOMORROW, scheduledStart: `${TODAY}T10:05:00.000Z` },
    });

  await getButton(page, 'Undo').tap();
  await expect(getHeading(page, 'Overdue · 2')).toBeVisible();
  await expect
    .poll(() => fetchTasksByTitle(user))
    .toMatchObject({
      'Return books': NO_PLAN,
      'File expenses': { ...NO_PLAN, deferCount: 0 },
      'Book flights': NO_PLAN,
    });
});

test('leftovers are decided one card at a time, and closing keeps the decisions', async ({
  page,
  user,
  openToday,
}) => {
  const id = randomUUID();
  await user.commitAndSync((context) =>
    createTask(context, { id, title: 'Tax return', dueDate: MONDAY }),
  );
  await user.commitAndSync(() => [buildUpdate('task', id, { deferCount: 3 })]);
  await openToday(
    '08:00',
    ['Paint', 'Parcel', 'Bike', 'Gutter'].map((title) => ({ title, dueDate: MONDAY })),
  );
  await getButton(page, 'Sort them out').tap();
  const card = page.getByTestId('leftover-card');
  await expect(card).toContainText('Moved 3 times');
  await getButton(page, 'Break it down').tap();
  await page.getByRole('textbox', { name: 'Small step' }).fill('Find the login');
  await getButton(page, 'Done').tap();
  await expect(card).toContainText('First step: Find the login');
  await getButton(page, 'Do today').tap();

  await getButton(page, 'Already done').tap();
  await getButton(page, 'Undo').tap();
  await getButton(page, 'Someday').tap();
  await expect(page.getByText('“Paint” is for someday. Its dates are cleared.')).toBeVisible();
  await getButton(page, 'Already done').tap();
  await getButton(page, 'Pick a day').tap();
  await getButton(page, /^Next week/).tap();
  await getButton(page, 'Tomorrow').tap();
  await expect(getHeading(page, 'What matters today?')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(1);

  await getButton(page, 'Close').tap();
  await expect(page.getByText('Your choices are saved')).toBeVisible();
  await expect(getHeading(page, 'Replanned · 2')).toBeVisible();
  await expect(getHeading(page, 'Completed · 1')).toBeVisible();
  await expect
    .poll(() => fetchTasksByTitle(user))
    .toMatchObject({
      'Tax return': { dueDate: MONDAY, plannedDate: TODAY },
      Paint: { dueDate: null, plannedDate: null },
      Bike: { dueDate: MONDAY, plannedDate: '2024-03-11' },
      Gutter: { dueDate: MONDAY, plannedDate: TOMORROW },
    });
});

test('warns of an overfull day and plans around calendar events, offline', async ({
  page,
  context,
  user,
  openToday,
}) => {
  const drafts = [
    { title: 'Slides', plannedDate: TODAY },
    { title: 'Report', plannedDate: TODAY, estimateMin: 180 },
    { title: 'Garage', plannedDate: TODAY, estimateMin: 240 },
  ];
  await openToday('08:00', drafts, '/more/integrations');
  await getButton(page, 'Use the sample calendar').tap();
  await getButton(page, 'Back').tap();
  await expect(page.getByTestId('now-card')).toContainText('until Team sync');

  await context.setOffline(true);
  await getButton(page, 'Plan my day').tap();
  await getButton(page, '1h for Slides').tap();
  await expect(page.getByTestId('capacity')).toContainText('8h of 7h 30m freeToo much');
  await getButton(page, 'Use the evening too').tap();
  await expect(page.getByTestId('capacity')).toContainText('8h of 11h 30m freeFits well');
  await getButton(page, 'Keep the evening free').tap();
  await page.getByRole('checkbox', { name: 'Garage' }).tap();
  await expect(page.getByTestId('capacity')).toContainText('4h of 7h 30m freeFits well');
  await getButton(page, 'Continue').tap();
  await expect(getButton(page, /^Report, .*12:50–15:50/)).toBeVisible();

  // A tap on a block is the alternative to dragging it.
  await getButton(page, /^Slides, .*09:00–10:00/).tap();
  await getButton(page, '18:00').tap();
  await getButton(page, 'Start my day').tap();
  await context.setOffline(false);
  await expect
    .poll(() => fetchTasksByTitle(user))
    .toMatchObject({
      Slides: { estimateMin: 60, scheduledStart: `${TODAY}T18:00:00.000Z`, isAutoScheduled: false },
      Report: { blockMin: 180, isAutoScheduled: true },
      Garage: { plannedDate: TOMORROW },
    });
});

test('late in the evening, the plan is for tomorrow', async ({ page, user, openToday }) => {
  await openToday('22:30', [{ title: 'Pack', plannedDate: TODAY }]);
  for (const name of ['Plan my day', 'Do tomorrow', 'Continue', 'Save the plan']) {
    await getButton(page, name).tap();
  }
  await expect(page.getByText('Tomorrow is planned')).toBeVisible();
  await expect
    .poll(() => fetchTasksByTitle(user))
    .toMatchObject({ Pack: { scheduledStart: `${TOMORROW}T09:00:00.000Z` } });
});

test('with nothing to plan, a task can be added on the spot', async ({ page, openToday }) => {
  await openToday('08:00', [], '/plan');
  await expect(getHeading(page, 'Nothing to plan')).toBeVisible();
  await getButton(page, 'Add a task').tap();
  await page.getByRole('textbox', { name: 'Task' }).fill('Sketch for 40m');
  await getButton(page, 'Save').tap();
  await expect(page.getByTestId('capacity')).toContainText('40m of 9h free');
});

test('a replan lists what no longer fits, and one Undo restores the blocks', async ({
  page,
  openToday,
}) => {
  await openToday('16:31', [
    { title: 'Essay', scheduledStart: `${TODAY}T10:00:00.000Z`, estimateMin: 60 },
    { title: 'Laundry', scheduledStart: `${TODAY}T11:00:00.000Z`, estimateMin: 60 },
  ]);
  await getButton(page, 'Replan the rest').tap();
  await expect(page.getByRole('dialog', { name: '1 task no longer fits' })).toContainText(
    'Laundry',
  );
  await getButton(page, 'Move to tomorrow').tap();
  await expect(page.getByTestId('now-card')).toContainText('16:35');
  await expect(page.getByText('Running late?')).toBeHidden();

  await getButton(page, 'Undo').tap();
  await expect(page.getByTestId('now-card')).toContainText('10:00');
  await expect(page.getByText('Personal · 11:00 · 1h')).toBeVisible();
});

test('Wrap up takes a decision per task and is undone in one step', async ({
  page,
  user,
  openToday,
}) => {
  await openToday(
    '17:00',
    ['Essay', 'Laundry'].map((title) => ({ title, dueDate: TODAY })),
  );
  await getButton(page, 'Wrap up').tap();
  await getButton(page, 'Laundry: Tomorrow').tap();
  await page.getByRole('dialog').getByText('Someday').tap();
  await expectAccessible(page);
  await getButton(page, 'Finish the day').tap();
  await expect
    .poll(() => fetchTasksByTitle(user))
    .toMatchObject({
      Essay: { dueDate: TODAY, plannedDate: TOMORROW },
      Laundry: { dueDate: null },
    });
  await getButton(page, 'Undo').tap();
  await expect(page.getByTestId('progress-rings')).toContainText('0/2');
});

test('a whole day: capture, plan, drag, focus, overrun, replan, wrap up, return days later', async ({
  page,
  user,
  openToday,
}) => {
  test.slow();
  const nowCard = page.getByTestId('now-card');
  await openToday('08:50');

  await test.step('capture ten tasks', async () => {
    await getButton(page, 'Add task').tap();
    const field = page.getByRole('textbox', { name: 'Task' });
    for (const text of [
      'Draft the proposal #Work !1 for 25m',
      'Answer Priya #Work for 15m',
      'Book flights for 45m',
      'Send the invoice #Work for 15m',
      'Call the dentist at 15:30 for 10m',
      'Return the books for 20m',
      'Review the budget #Work for 30m',
      'Order ink',
      'Fix the tap',
    ]) {
      await field.fill(text);
      await field.press('Enter');
      await expect(field).toHaveValue('');
    }
    await field.fill('Buy oat milk');
    await getButton(page, 'Save').tap();
    await expect(page.getByTestId('progress-rings')).toContainText('0/10');
  });

  await test.step('plan, and drag a block by touch', async () => {
    await getButton(page, 'Plan my day').tap();
    await getButton(page, 'Continue').tap();
    const start = await getCenter(getButton(page, /^Book flights, .*09:50–10:35/));
    const hourHeight = 72;
    await dragByTouch(page, start, { x: start.x, y: start.y + (130 / 60) * hourHeight });
    await expect(getButton(page, /^Book flights, .*12:00–12:45/)).toBeVisible();
    const { id } = (await fetchTasksByTitle(user))['Book flights'];
    const handle = await getCenter(page.getByTestId(`resize-${id}`));
    await dragByTouch(page, handle, { ...handle, y: handle.y + hourHeight / 2 });
    await expect(getButton(page, /^Book flights, .*12:00–13:15/)).toBeVisible();
    await getButton(page, 'Start my day').tap();
    await expect(nowCard).toContainText('Draft the proposal');
  });

  await test.step('focus, run over and replan', async () => {
    await page.clock.fastForward('10:00');
    await getButton(page, 'Start focus on Draft the proposal').tap();
    await getButton(page, 'Pause').waitFor();
    await page.clock.fastForward('40:00');
    await expect(page.getByText('Overtime', { exact: true })).toBeVisible();
    await getButton(page, 'Minimise timer').tap();
    await getButton(page, 'Replan the rest').tap();
    await expect(page.getByText('Running late?')).toBeHidden();
    await expect
      .poll(() => fetchTasksByTitle(user))
      .toMatchObject({
        'Answer Priya': { scheduledStart: expect.stringMatching(/T(09:55|10:00)/) },
        'Book flights': { scheduledStart: `${TODAY}T12:00:00.000Z` },
      });
    await nowCard.getByRole('checkbox', { name: 'Complete Draft the proposal' }).tap();
    await nowCard.getByRole('checkbox', { name: 'Complete Answer Priya' }).tap();
  });

  await test.step('wrap up', async () => {
    await page.clock.fastForward('09:00:00');
    await expect(page.getByText('Done for today?')).toBeVisible();
    await getButton(page, 'Wrap up').tap();
    await expect(page.getByText(/You finished 2 tasks and focused for 4\d min/)).toBeVisible();
    await getButton(page, 'Move all 8 to tomorrow').tap();
    await expect(getHeading(page, 'All done for today')).toBeVisible();
  });

  await test.step('return five days later to a calm screen', async () => {
    await page.clock.fastForward((4 * 24 + 14) * HOUR_MS);
    await expect(page.getByText('Monday, 11 March')).toBeVisible();
    await expect(getHeading(page, 'A new day')).toBeVisible();
    await expect(getHeading(page, 'Overdue · 1')).toBeVisible();
    await expect(getHeading(page, 'Left over · 7')).toBeVisible();
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await expect(page.getByText('Running late?')).toBeHidden();

    for (const name of ['Plan my day', 'Spread all 8 over this week', 'Continue', 'Start my day']) {
      await getButton(page, name).tap();
    }
    await expect(nowCard).toContainText('Call the dentist');
    await expect(getHeading(page, /Overdue|Left over/)).toHaveCount(0);
  });
});
