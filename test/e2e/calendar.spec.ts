import { randomUUID } from 'node:crypto';
import { createTask, getRow } from '@nowlane/core';
import { buildRule } from '@nowlane/core/testing';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { dragByMouse, dragByTouch, getCenter } from './support/gestures';
import { getButton } from './support/locators';
import { fetchRows } from './support/taskData';

/** A Wednesday on which London time equals UTC. */
const NOW = '2026-01-14T10:00:00Z';

async function addTask(user, draft) {
  const id = randomUUID();
  await user.commitAndSync((context) => createTask(context, { id, estimateMin: 60, ...draft }));
  return id;
}

/** Returns the window position of `hour`, which can be fractional, in the column of `day`. */
async function getGridPoint(page, day, hour) {
  const column = page.getByRole('button', { name: `Add to ${day}` });
  const { x, y, width, height } = await column.boundingBox();
  return { x: x + width / 2, y: y + (height * hour) / 24 };
}

function getScrollOffset(page) {
  return page.getByTestId('time-grid').evaluate(({ scrollTop }) => scrollTop);
}

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

for (const [input, drag] of Object.entries({ touch: dragByTouch, mouse: dragByMouse })) {
  test(`schedules, moves, resizes and unschedules by ${input}`, async ({ page, user, openApp }) => {
    const taskId = await addTask(user, { title: 'Report' });
    await openApp(page, user, '/calendar');

    await drag(
      page,
      await getCenter(page.getByLabel('Schedule Report')),
      await getGridPoint(page, 'Thursday', 11.1),
      {
        beforeRelease: () => expect(page.getByTestId('drag-preview')).toContainText('11:00–12:00'),
      },
    );
    await drag(
      page,
      await getCenter(getButton(page, 'Report, 11:00–12:00, Thu 15 Jan')),
      await getGridPoint(page, 'Saturday', 10.8),
    );
    await expect(getButton(page, 'Report, 10:15–11:15, Sat 17 Jan')).toBeVisible();

    await drag(
      page,
      await getCenter(page.getByTestId(`resize-${taskId}`)),
      await getGridPoint(page, 'Saturday', 11.75),
    );
    const resizedBlock = getButton(page, 'Report, 10:15–11:45, Sat 17 Jan');
    await drag(
      page,
      await getCenter(resizedBlock),
      await getCenter(page.getByTestId('unscheduled-tray')),
    );
    await expect(page.getByLabel('Schedule Report')).toContainText('1h 30m');
    await expect(resizedBlock).toBeHidden();
    await expect(page.getByRole('dialog')).toBeHidden();

    await getButton(page, 'Undo').click();
    await expect(resizedBlock).toBeVisible();
    await expect
      .poll(async () => {
        return getRow(await fetchRows(user), 'task', taskId);
      })
      .toMatchObject({ scheduledStart: '2026-01-17T10:15:00.000Z', estimateMin: 90 });
  });

  test(`scrolls while a block is held at the edge by ${input}`, async ({ page, user, openApp }) => {
    await addTask(user, { title: 'Report', scheduledStart: '2026-01-14T11:00:00.000Z' });
    await openApp(page, user, '/calendar');
    const start = await getCenter(getButton(page, 'Report, 11:00–12:00, Wed 14 Jan'));
    const { y } = await page.getByTestId('time-grid').boundingBox();
    await drag(
      page,
      start,
      { x: start.x, y: y + 4 },
      { beforeRelease: () => expect.poll(() => getScrollOffset(page)).toBe(0) },
    );
    await expect(page.getByRole('button', { name: /^Report, 0?0:00–/ })).toBeVisible();
  });
}

test('a horizontal swipe changes the period, and a vertical swipe on a block scrolls', async ({
  page,
  user,
  openApp,
}) => {
  await addTask(user, { title: 'Report', scheduledStart: '2026-01-16T11:00:00.000Z' });
  await openApp(page, user, '/calendar');
  const block = getButton(page, 'Report, 11:00–12:00, Fri 16 Jan');
  const start = await getCenter(block);
  const initialOffset = await getScrollOffset(page);

  const emptySlot = await getGridPoint(page, 'Saturday', 11);
  await dragByTouch(page, emptySlot, { ...emptySlot, x: 80 }, { holdMs: 0 });
  await expect(getButton(page, 'Show Mon 19 January')).toBeVisible();
  await getButton(page, 'Previous week').click();
  await expect(block).toBeVisible();

  // With timers paused, a delay between the input events cannot turn the swipe into a long press.
  await page.clock.pauseAt('2026-01-14T10:10:00Z');
  await dragByTouch(page, start, { ...start, y: start.y - 150 }, { holdMs: 0 });
  await page.clock.resume();
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(initialOffset);
  await expect(block).toBeAttached();
});

test('every drag has an alternative that needs taps only', async ({ page, user, openApp }) => {
  await addTask(user, { title: 'Report' });
  await openApp(page, user, '/calendar');
  const slot = await getGridPoint(page, 'Thursday', 11.2);
  await page.touchscreen.tap(slot.x, slot.y);
  await page.getByRole('dialog').getByRole('button', { name: 'Report' }).tap();

  await getButton(page, 'Report, 11:00–12:00, Thu 15 Jan').tap();
  await getButton(page, 'Change length').tap();
  await page.getByRole('dialog').getByText('30m', { exact: true }).tap();

  await getButton(page, 'Report, 11:00–11:30, Thu 15 Jan').tap();
  await getButton(page, 'Move to another time').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Today/ })
    .first()
    .tap();

  await getButton(page, 'Report, 11:00–11:30, Wed 14 Jan').tap();
  await getButton(page, 'Unschedule').tap();
  await expect(getButton(page, 'Report, Wed 14 Jan, All day')).toBeVisible();
  await expect(page.getByLabel('Schedule Report')).toBeVisible();
});

test('adds a task in an empty slot', async ({ page, user, openApp }) => {
  await openApp(page, user, '/calendar');
  const slot = await getGridPoint(page, 'Friday', 11.7);
  await page.mouse.click(slot.x, slot.y);
  await getButton(page, 'New task').click();
  await page.getByRole('textbox', { name: 'Task', exact: true }).fill('Call the bank');
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Call the bank, 11:30–11:55, Fri 16 Jan')).toBeVisible();
});

test('shows the present, overlaps and future repeats, and persists the period', async ({
  page,
  user,
  openApp,
}) => {
  await addTask(user, { title: 'Report', scheduledStart: '2026-01-14T10:30:00.000Z' });
  const recurrence = buildRule({
    startDate: '2026-01-14',
    time: '11:00',
    timeZone: 'Europe/London',
  });
  await addTask(user, { title: 'Stretch', dueDate: '2026-01-14', recurrence });
  await openApp(page, user, '/calendar');

  await expect(page.getByTestId('current-time')).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Stretch, .* future repeat$/ })).toHaveCount(4);
  const left = await getButton(page, 'Report, 10:30–11:30, Wed 14 Jan').boundingBox();
  const right = await getButton(page, 'Stretch, 11:00–12:00, Wed 14 Jan').boundingBox();
  expect(left.x + left.width).toBeLessThanOrEqual(right.x);
  await expectAccessible(page);

  await getButton(page, '3 days').click();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Add to ' })).toHaveCount(3);
});
