import { randomUUID } from 'node:crypto';
import {
  buildUpdate,
  createTask,
  getRunningSession,
  listOpenTasks,
  listTaskSessions,
} from '@nowlane/core';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { fetchRows } from './support/taskData';

const START_TIME = '2026-03-11T10:00:00Z';
const TITLE = 'Draft the proposal';

async function addTask(user, draft = {}) {
  const id = randomUUID();
  await user.commitAndSync((context) =>
    createTask(context, { id, title: TITLE, plannedDate: START_TIME.slice(0, 10), ...draft }),
  );
  return id;
}

/** Sets the browser's clock to `time` (UTC) on the day of `START_TIME`, without running timeouts. */
function setClock(page, time) {
  return page.clock.setFixedTime(`${START_TIME.slice(0, 10)}T${time}Z`);
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

function pollRows(user, selectValue) {
  return expect.poll(async () => {
    return selectValue(await fetchRows(user));
  });
}

test.describe('with a fixed clock', () => {
  test.beforeEach(({ page }) => page.clock.setFixedTime(START_TIME));

  test('acceptance 6: a 1-minute session shows 0:30 of overtime after 90 seconds in the background', async ({
    page,
    user,
    openApp,
  }) => {
    await addTask(user);
    await openApp(page, user, '/settings/focus');
    await page.getByRole('button', { name: 'Focus length' }).click();
    await getButton(page, '1m').click();
    await getButton(page, 'Back').click();
    await page.getByRole('button', { name: `Focus on ${TITLE}` }).click();
    await expect(page.getByRole('timer')).toHaveText('1:00');

    await setVisibility(page, 'hidden');
    await setClock(page, '10:01:30');
    await setVisibility(page, 'visible');
    await expect(page.getByRole('timer')).toHaveText('+0:30');
    await expect(page.getByRole('timer')).toHaveCSS('color', 'rgb(198, 40, 40)');
    await expect(page.getByText('Overtime', { exact: true })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('timer')).toHaveText('+0:30');
    await expectAccessible(page);
  });

  test('pauses, extends and minimises, and the recorded session can be corrected', async ({
    page,
    user,
    openApp,
  }) => {
    const taskId = await addTask(user, { estimateMin: 50 });
    await openApp(page, user, `/focus/${taskId}`);
    await getButton(page, 'Start focus').click();
    await setClock(page, '10:10');
    await getButton(page, 'Minimise timer').click();
    await expect(getButton(page, new RegExp(`^Open timer: .+ ${TITLE}$`))).toContainText('15:00');
    await getButton(page, 'Pause timer').click();
    await pollRows(user, (rows) => getRunningSession(rows)?.pausedAt).toBeTruthy();

    await setClock(page, '11:00');
    await page.reload();
    await getButton(page, new RegExp(`^Open timer: .+ ${TITLE}$`)).click();
    await expect(page.getByRole('timer')).toHaveText('15:00');
    await getButton(page, 'Resume').click();
    await getButton(page, '+5 min').click();
    await expect(page.getByText('Ends at 11:20')).toBeVisible();
    await setClock(page, '11:22');
    await expect(page.getByRole('timer')).toHaveText('+2:00');
    await getButton(page, 'Stop').click();
    await expect(page.getByText('Saved 32 min of focus')).toBeVisible();

    await page.getByRole('heading', { name: TITLE }).click();
    await getButton(page, '1 session').click();
    await page.getByRole('button', { name: '32 min, with 2 min overtime' }).click();
    await page.getByLabel('Minutes').fill('20');
    await getButton(page, 'Done').click();
    await pollRows(user, (rows) => listTaskSessions(rows, taskId)).toMatchObject([
      { actualSec: 1200, overtimeSec: 0 },
    ]);
    await page.getByRole('button', { name: 'Delete session' }).click();
    await pollRows(user, (rows) => listTaskSessions(rows, taskId)).toEqual([]);
  });

  test('runs offline from "Just 5 min" to the summary, a break and the next task', async ({
    page,
    context,
    user,
    openApp,
  }) => {
    const taskId = await addTask(user, { estimateMin: 30, subtasks: ['Read', 'Outline', 'Price'] });
    await addTask(user, { title: 'Send the invoice' });
    await openApp(page, user, `/focus/${taskId}`);
    await expect(page.getByRole('timer')).toHaveText('25:00');
    await context.setOffline(true);
    await getButton(page, 'Just 5 min').click();
    await page.getByRole('checkbox', { name: 'Complete Read' }).click();
    await expect(page.getByText('2 of 3')).toBeVisible();
    await page.getByLabel('Park a thought').fill('Buy stamps tomorrow');
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('Park a thought')).toHaveValue('');

    await setClock(page, '10:06');
    await getButton(page, 'Keep going for 20 min').click();
    await expect(page.getByRole('timer')).toHaveText('20:00');
    await setClock(page, '10:18');
    await getButton(page, 'Complete task').click();
    await expect(page.getByText('Planned30 min')).toBeVisible();
    await expect(page.getByText('Actual18 min')).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Take a 5 min break').click();
    await expect(page.getByRole('timer')).toHaveText('5:00');
    await setClock(page, '10:23');
    await getButton(page, 'Back to focus').click();
    await expect(page.getByRole('heading', { name: 'Send the invoice' })).toBeVisible();
    await expect(page.getByText('Focus · 2 of 4')).toBeVisible();

    await context.setOffline(false);
    await pollRows(user, listOpenTasks).toMatchObject([
      { title: 'Send the invoice' },
      { title: 'Buy stamps', dueDate: '2026-03-12' },
    ]);
    await pollRows(user, (rows) => listTaskSessions(rows, taskId)).toMatchObject([
      { actualSec: 18 * 60 },
    ]);
  });

  test('runs without a task and offers the long break after four sessions', async ({
    page,
    user,
    openApp,
  }) => {
    await openApp(page, user, '/more');
    await getButton(page, 'Focus timer').click();
    await getButton(page, 'Start focus').click();
    for (const hour of [10, 11, 12]) {
      await setClock(page, `${hour}:20`);
      await getButton(page, 'Take a 5 min break').click();
      await setClock(page, `${hour + 1}:00`);
      await getButton(page, 'Back to focus').click();
    }
    await setClock(page, '13:20');
    await getButton(page, 'Take a 15 min break').click();
    await expect(page.getByRole('heading', { name: 'Long break' })).toBeVisible();
  });

  test('a second device shows and controls the timer, and asks before it starts another', async ({
    page,
    user,
    openApp,
    createDevice,
  }) => {
    const taskId = await addTask(user);
    await addTask(user, { title: 'Send the invoice' });
    await openApp(page, user, `/focus/${taskId}`);
    await getButton(page, 'Start focus').click();
    const secondPage = await createDevice();
    await Promise.all([setClock(page, '10:23'), setClock(secondPage, '10:23')]);
    await openApp(secondPage, user);
    await getButton(secondPage, 'Pause timer').click();
    await getButton(page, 'Resume').click();
    await expect(getButton(secondPage, 'Pause timer')).toBeVisible();

    await getButton(secondPage, 'Focus on Send the invoice').click();
    await expect(secondPage.getByText('A timer is running on another device')).toBeVisible();
    await getButton(secondPage, 'Keep it running').click();
    await expect(getButton(secondPage, new RegExp(`^Open timer: .+ ${TITLE}$`))).toContainText(
      '2:00',
    );
    await getButton(secondPage, 'Focus on Send the invoice').click();
    await getButton(secondPage, 'Stop and start').click();
    await expect(page.getByRole('heading', { name: 'Send the invoice' })).toBeVisible();
    await expect(page.getByText('Ends at 10:48')).toBeVisible();
    await pollRows(user, (rows) => listTaskSessions(rows, taskId)).toMatchObject([
      { actualSec: 23 * 60 },
    ]);
  });

  test('a forgotten timer asks for its end and defaults to the planned length', async ({
    page,
    user,
    openApp,
  }) => {
    const taskId = await addTask(user);
    await openApp(page, user, `/focus/${taskId}`);
    await getButton(page, 'Start focus').click();
    await getButton(page, 'Minimise timer').click();
    await setClock(page, '19:00');
    await setVisibility(page, 'visible');
    await getButton(page, 'Open timer: When did you stop?').click();
    await expectAccessible(page);

    await getButton(page, 'Pick a time').click();
    await page.getByRole('dialog').getByText('10:25').click();
    await getButton(page, '12:00').click();
    await expect(page.getByText('Saved 2 hours of focus')).toBeVisible();
    await getButton(page, 'Undo').click();
    await getButton(page, 'After 25 min, as planned').click();
    await pollRows(user, (rows) => listTaskSessions(rows, taskId)).toMatchObject([
      { actualSec: 1500, overtimeSec: 0 },
    ]);
  });
});

test('plays its cues until sound is turned off, and shows a banner while minimised', async ({
  page,
  user,
  openApp,
}) => {
  const playedNames = [];
  await page.exposeFunction('recordSound', (url) =>
    playedNames.push(/timer_[a-z]+/.exec(url)?.[0] ?? url),
  );
  await page.addInitScript(() => {
    HTMLMediaElement.prototype.play = function () {
      return window.recordSound(this.src);
    };
  });
  await user.commitAndSync(({ userId }) => [
    buildUpdate('settings', userId, { workMin: 5, overtimeChimeMin: 5 }),
  ]);
  await page.clock.install({ time: START_TIME });
  await openApp(page, user, '/focus');
  await getButton(page, 'Start focus').click();
  await page.clock.fastForward('05:00');
  await page.clock.fastForward('05:00');
  await getButton(page, 'Turn sound off').click();
  await page.clock.fastForward('05:00');
  await expect(page.getByRole('timer')).toHaveText(/^\+10:/);
  expect(playedNames).toEqual(['timer_start', 'timer_end', 'timer_chime']);

  const banner = page.getByRole('alert', { name: 'Notification' });
  await getButton(page, 'Minimise timer').click();
  await expect(getButton(page, 'Pause timer')).toBeVisible();
  await expect(banner).toBeHidden();
  await page.clock.fastForward('05:00');
  await banner.getByText('15 min of overtime').click();
  await expect(page).toHaveURL(/\/focus/);
});
