import { randomUUID } from 'node:crypto';
import {
  buildCreate,
  getRow,
  getRunningSession,
  HOUR_MS,
  listReminders,
  MINUTE_MS,
  setNotes,
  toInstant,
} from '@nowlane/core';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test, type TestUser } from './support/fixtures';
import { fetchRows } from './support/taskData';

const TITLE = 'Call the dentist';

async function createTaskWithReminder(user: TestUser, fireAtMs: number) {
  const taskId = randomUUID();
  const fireAt = toInstant(fireAtMs);
  await user.commitAndSync(({ settings }) => [
    buildCreate('task', taskId, {
      projectId: settings.defaultProjectId!,
      title: TITLE,
      dueAt: fireAt,
    }),
    buildCreate('reminder', randomUUID(), { taskId, fireAt, offsetMin: 0 }),
  ]);
  return taskId;
}

function getBanner(page: Page) {
  return page.getByRole('alert', { name: 'Notification' });
}

/** Headless Chromium shows no system notifications, so this records the requests for them. */
async function recordSystemNotifications(page: Page) {
  const titles: string[] = [];
  await page.exposeFunction('recordNotification', (title: string) => titles.push(title));
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    constructor(title) { recordNotification(title); }
    close() {}
  }`);
  return titles;
}

/** Lets the reconciler schedule what is pending, then advances the clock. */
async function advanceClock(page: Page, durationMs: number) {
  await page.clock.runFor(1_000);
  await page.clock.fastForward(durationMs);
}

test('a reminder fires once on each device, although it is also pushed', async ({
  page,
  user,
  openApp,
  createDevice,
}) => {
  const tablet = await createDevice();
  const systemTitles = await recordSystemNotifications(page);
  let pushCount = 0;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      if (JSON.parse(String(payload)).type === 'push') pushCount++;
    }),
  );
  await openApp(page, user, '/reminders');
  await openApp(tablet, user, '/reminders');

  const taskId = await createTaskWithReminder(user, Date.now() + 6_000);
  await expect(getBanner(page)).toContainText(TITLE);
  await expect(getBanner(tablet)).toContainText('Due now');
  await expect.poll(() => pushCount).toBe(1);
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Missed' })).toBeVisible();
  await page.getByRole('checkbox', { name: `Complete ${TITLE}` }).click();
  await expect(getBanner(tablet)).toBeHidden();
  expect(getRow(await fetchRows(user), 'task', taskId)?.status).toBe('done');
  expect(systemTitles).toEqual([TITLE]);
});

test('the banner snoozes a reminder and starts its timer', async ({ page, user, openApp }) => {
  const taskId = await createTaskWithReminder(user, Date.now() + HOUR_MS);
  await page.clock.install();
  await openApp(page, user, '/reminders');
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();

  await advanceClock(page, HOUR_MS);
  await getBanner(page).getByRole('button', { name: 'Snooze' }).click();
  await expect(page.getByTestId('snackbar')).toContainText('Snoozed');
  await advanceClock(page, 8 * MINUTE_MS);
  await expect(getBanner(page)).toBeHidden();

  await advanceClock(page, 2 * MINUTE_MS);
  await getBanner(page).getByRole('button', { name: 'Start focus' }).click();
  await expect(page).toHaveURL(/\/focus/);
  await expect.poll(async () => getRunningSession(await fetchRows(user))?.taskId).toBe(taskId);
});

test('a reminder that fired while the app was closed is listed under the bell', async ({
  page,
  user,
  openApp,
}) => {
  await createTaskWithReminder(user, Date.now() - 20 * MINUTE_MS);
  await openApp(page, user);

  await page.getByRole('button', { name: 'Reminders, new items' }).click();
  await expect(getBanner(page)).toBeHidden();
  await page.getByRole('button', { name: `Snooze ${TITLE}` }).click();
  await page.getByRole('button', { name: /^1 hour/ }).click();
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Missed' })).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Reminders', exact: true })).toBeVisible();
});

test('Task detail adds and removes reminders, and keeps the picker open on a refused time', async ({
  page,
  user,
  openApp,
}) => {
  const taskId = await createTaskWithReminder(user, Date.now() + 5 * HOUR_MS);
  await openApp(page, user, `/task/${taskId}`);

  await page.getByRole('button', { name: 'Reminders: At due time' }).click();
  await page.getByRole('button', { name: /^1 hour before/ }).click();
  await page.getByRole('switch', { name: /Keep reminding me/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Remove reminder: At due time' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('button', { name: 'Reminders: 1 hour before' })).toBeVisible();
  await expect
    .poll(async () => listReminders(await fetchRows(user), taskId))
    .toMatchObject([{ offsetMin: 60, followUpEnabled: true }]);

  await page.getByRole('button', { name: 'Reminders: 1 hour before' }).click();
  const picker = page.getByRole('dialog', { name: 'Remind me' });
  await page.getByRole('button', { name: 'Pick a date and time' }).click();
  await picker.getByRole('button', { name: 'Next week' }).click();
  await picker.getByRole('button', { name: '18:00', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Remove reminder/ })).toHaveCount(2);
  await page.getByRole('button', { name: 'Pick a date and time' }).click();
  await picker.getByRole('button', { name: 'Next week' }).click();
  await picker.getByRole('button', { name: '18:00', exact: true }).click();
  await expect(picker).toContainText('already has a reminder at that time');
});

test('notes that lost a conflict can be restored from the inbox', async ({
  page,
  user,
  createUser,
  openApp,
}) => {
  const taskId = await createTaskWithReminder(user, Date.now() + 5 * HOUR_MS);
  const tablet = await createUser(user.email);
  await user.commitAndSync((context) => setNotes(context, taskId, 'Ask about the crown'));
  await tablet.commitAndSync((context) => setNotes(context, taskId, 'Bring the card', ''));
  await openApp(page, user, '/reminders');

  await page.getByRole('button', { name: /New · Your notes were replaced/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Ask about the crown');
  await page.getByRole('button', { name: 'Keep both' }).click();
  await expect
    .poll(async () => getRow(await fetchRows(user), 'task', taskId)?.notes)
    .toBe('Bring the card\n\nAsk about the crown');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeHidden();
});

test('Settings shows the permission and the next reminder, and sends a test', async ({
  page,
  user,
  openApp,
}) => {
  const systemTitles = await recordSystemNotifications(page);
  await createTaskWithReminder(user, Date.now() + 5 * HOUR_MS);
  await openApp(page, user, '/settings/reminders');

  await expect(page.getByText('Allowed')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Next reminder/ })).toContainText(TITLE);
  await page.getByRole('button', { name: 'Send a test' }).click();
  await expect(getBanner(page)).toContainText('Reminders are working');
  await expect.poll(() => systemTitles).toEqual(['Reminders are working']);
});

test('a scripted push without a row is shown from its payload, also over a sheet', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(page, user, '/more');
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: 'Receive an assignment' }).click();
  await expect(page.getByTestId('snackbar')).toContainText('Assigned to you');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(getBanner(page)).toContainText('Assigned to you');
  await page.getByRole('button', { name: 'Dismiss notification' }).click();
  await expect(getBanner(page)).toBeHidden();
});
