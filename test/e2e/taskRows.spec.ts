import { listOpenTasks } from '@nowlane/core';
import { buildRule } from '@nowlane/core/testing';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test, type TestUser } from './support/fixtures';
import { dragByMouse, dragByTouch, getCenter } from './support/gestures';
import { getButton } from './support/locators';
import { selectTab } from './support/tabBar';
import { createTasks, fetchRows, fetchTask } from './support/taskData';

function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title} `) });
}

function getCheckbox(page: Page, title: string) {
  return page.getByRole('checkbox', { name: `Complete ${title}`, exact: true });
}

async function swipeRow(page: Page, title: string, distance: number, drag = dragByTouch) {
  const start = await getCenter(getRow(page, title));
  await drag(page, start, { x: start.x + distance, y: start.y }, { holdMs: 0 });
}

async function selectRows(page: Page, [firstTitle, ...otherTitles]: string[]) {
  await getRow(page, firstTitle!).click({ button: 'right' });
  await getButton(page, 'Select').click();
  for (const title of otherTitles)
    await page.getByRole('checkbox', { name: `Select ${title}` }).tap();
}

async function fetchOpenTasks(user: TestUser) {
  return listOpenTasks(await fetchRows(user));
}

test('acceptance 3: completing a weekdays task due Friday creates one due Monday', async ({
  page,
  user,
  openApp,
}) => {
  const recurrence = buildRule({
    rule: 'weekdays',
    startDate: '2026-03-06',
    timeZone: 'Europe/London',
  });
  await createTasks(user, [{ title: 'Stand-up notes', dueDate: '2026-03-06', recurrence }]);
  await page.clock.setSystemTime('2026-03-06T10:00:00Z');
  await openApp(page, user, '/views');

  await getCheckbox(page, 'Stand-up notes').tap();
  await expect(page.getByTestId('snackbar')).toContainText('Next: Monday');
  await expect(getCheckbox(page, 'Stand-up notes')).not.toBeChecked();
  await expect.poll(() => fetchOpenTasks(user)).toMatchObject([{ dueDate: '2026-03-09' }]);
  await getRow(page, 'Stand-up notes').tap();
  await expect(getButton(page, 'Due Monday')).toBeVisible();
});

test.describe('with three undated tasks', () => {
  test.beforeEach(async ({ page, user, openApp }) => {
    await createTasks(user, ['Pay rent', 'Call Sam', 'Buy milk']);
    await openApp(page, user);
    // react-native-web logs a warning if the first click on a page is a right click.
    await selectTab(page, 'Views');
  });

  test('the checkmark shows in the next frame, then the row leaves, and Undo returns it', async ({
    page,
  }) => {
    const nextFrameState = await getCheckbox(page, 'Pay rent').evaluate(
      async (checkbox: HTMLElement) => {
        checkbox.click();
        await new Promise(requestAnimationFrame);
        return { isConnected: checkbox.isConnected, ariaChecked: checkbox.ariaChecked };
      },
    );
    expect(nextFrameState).toEqual({ isConnected: true, ariaChecked: 'true' });
    await expect(getRow(page, 'Pay rent')).toHaveCount(0);

    await getButton(page, 'Undo').tap();
    await expect(getCheckbox(page, 'Pay rent')).not.toBeChecked();
    await expectAccessible(page);
  });

  test('a double tap completes exactly one task', async ({ page, user }) => {
    await getCheckbox(page, 'Pay rent').dblclick();
    await expect(getRow(page, 'Pay rent')).toHaveCount(0);
    await expect
      .poll(() => fetchOpenTasks(user))
      .toMatchObject([{ title: 'Call Sam' }, { title: 'Buy milk' }]);
  });

  test('a swipe completes or reschedules, and a short one does nothing', async ({ page, user }) => {
    await swipeRow(page, 'Buy milk', 50);
    await swipeRow(page, 'Buy milk', -50, dragByMouse);
    await swipeRow(page, 'Pay rent', 150);
    await expect(getRow(page, 'Pay rent')).toHaveCount(0);
    await expect(getCheckbox(page, 'Buy milk')).not.toBeChecked();

    await swipeRow(page, 'Call Sam', -150);
    await page
      .getByRole('dialog', { name: 'Reschedule' })
      .getByRole('button', { name: 'Tomorrow' })
      .tap();
    await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
    await getButton(page, 'Undo').tap();
    await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeHidden();
    await expect.poll(() => fetchTask(user, 'Pay rent')).toMatchObject({ status: 'done' });
  });

  test('a long press opens the menu and not the task', async ({ page }) => {
    const point = await getCenter(getRow(page, 'Buy milk'));
    const menu = page.getByRole('dialog', { name: 'Buy milk' });
    await dragByTouch(page, point, point, { beforeRelease: () => menu.waitFor() });
    await expectAccessible(page);
    await menu.getByRole('button', { name: 'Priority' }).tap();
    await page.getByRole('radio', { name: 'High' }).tap();
    await expect(getRow(page, 'Buy milk').getByLabel('High priority')).toBeVisible();
  });

  test('selected tasks are moved and rescheduled together', async ({ page }) => {
    const toolbar = page.getByRole('toolbar', { name: 'Selected tasks' });
    await selectRows(page, ['Pay rent', 'Buy milk']);
    await expect(toolbar).toContainText('2 selected');
    await expectAccessible(page);
    await getButton(page, 'Move').tap();
    await page.getByRole('radio', { name: 'Work' }).tap();
    await expect(toolbar).toBeHidden();
    await expect(
      page.getByRole('button', { name: /^(Pay rent|Call Sam|Buy milk) Work/ }),
    ).toHaveCount(2);

    await selectRows(page, ['Call Sam']);
    await getButton(page, 'Select all').tap();
    await getButton(page, 'Reschedule').tap();
    await getButton(page, 'Tomorrow').tap();
    await expect(page.getByTestId('snackbar')).toContainText('Moved 3 tasks to tomorrow');

    await selectRows(page, ['Call Sam']);
    await page.keyboard.press('Escape');
    await expect(toolbar).toBeHidden();
  });

  for (const command of ['Complete', 'Delete']) {
    test(`one Undo reverts ${command} for all selected tasks`, async ({ page }) => {
      const checkboxes = page.getByRole('checkbox', { name: /^Complete / });
      await selectRows(page, ['Pay rent', 'Buy milk']);
      await getButton(page, command).tap();
      await expect(checkboxes).toHaveCount(1);
      await getButton(page, 'Undo').tap();
      await expect(checkboxes).toHaveCount(3);
    });
  }
});

test('a long list scrolls by touch to its last task and mounts few rows', async ({
  page,
  user,
  openApp,
}) => {
  await createTasks(
    user,
    Array.from({ length: 250 }, (_, index) => `Chore ${index + 1}`),
  );
  await openApp(page, user, '/views');
  const start = await getCenter(getRow(page, 'Chore 8'));
  await dragByTouch(page, start, { x: start.x, y: start.y - 400 }, { holdMs: 0 });
  await expect(getRow(page, 'Chore 1')).not.toBeInViewport();

  await page.mouse.move(start.x, start.y);
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getRow(page, 'Chore 250')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});
